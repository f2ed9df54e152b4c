#pragma once

#include <atomic>
#include <utility>
#include <vector>

#include "io/device/AudioInput.h"
#include "io/device/AudioOutput.h"
#include "io/device/AudioSession.h"

namespace sirocco {

struct FakeAudioSession final : AudioSession {
  bool activate() override {
    ++activationCount;
    isActive = isActive || canActivate;
    return canActivate;
  }
  void deactivate() override { isActive = false; }
  void setInputEnabled(bool isEnabled) override { isInputEnabled = isEnabled; }
  std::optional<RouteFormat> getRouteFormat() const override { return routeFormat; }

  std::atomic<bool> canActivate = true;
  std::atomic<bool> isActive = false;
  std::atomic<bool> isInputEnabled = false;
  std::atomic<int> activationCount = 0;
  // Empty, as on Android, unless a test sets it.
  std::optional<RouteFormat> routeFormat;
};

// A stream that renders only when the test pulls from it.
struct FakeAudioOutput final : AudioOutput {
  std::optional<double> open(RenderCallback callback) override {
    ++openCount;
    isRouteChanged = false;
    render = std::move(callback);
    return routeSampleRate;
  }
  bool start() override { return isRunning = canStart; }
  void close() override { isRunning = false; }
  bool takeRouteChange() override { return std::exchange(isRouteChanged, false); }
  std::optional<OutputBuffer> getBuffer() override { return buffer; }
  void resizeBuffer(int frameCount) override { bufferFrameCount = frameCount; }

  // Returns interleaved stereo, which is silent while stopped.
  std::vector<float> pull(int frameCount) const {
    std::vector<float> samples(size_t{2} * frameCount);
    if (isRunning) {
      render(samples.data(), frameCount);
    }
    return samples;
  }

  // Empty when the stream cannot open.
  std::optional<double> routeSampleRate = 48000;
  std::optional<OutputBuffer> buffer;
  int bufferFrameCount = 0;
  bool canStart = true;
  bool isRouteChanged = false;
  bool isRunning = false;
  int openCount = 0;
  RenderCallback render;
};

// A stream that captures only what the test pushes to it.
struct FakeAudioInput final : AudioInput {
  std::optional<double> open(CaptureCallback callback) override {
    push = std::move(callback);
    return sampleRate;
  }
  bool start() override { return isRunning = true; }
  void close() override { isRunning = false; }

  // Empty when there is no input.
  std::optional<double> sampleRate = 48000;
  std::atomic<bool> isRunning = false;
  CaptureCallback push;
};

}  // namespace sirocco
