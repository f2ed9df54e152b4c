#pragma once

#include <functional>
#include <memory>
#include <optional>

namespace sirocco {

struct OutputBuffer {
  // The number of frames that the hardware reads at once.
  int burstFrameCount = 0;
  int capacityFrameCount = 0;
  // Since the stream opened.
  int underrunCount = 0;
};

// A stereo output stream on the system's current route. One thread at a time.
class AudioOutput {
 public:
  // Fills interleaved stereo frames, on the audio thread.
  using RenderCallback = std::function<void(float* samples, int frameCount)>;

  virtual ~AudioOutput() = default;

  // Opens a stopped stream and returns the route's own sample rate, or nothing on failure.
  virtual std::optional<double> open(RenderCallback render) = 0;

  virtual bool start() = 0;

  // Does nothing when closed. No callback runs after it returns.
  virtual void close() = 0;

  // Whether the system has reported a route change since the stream opened or the last call.
  virtual bool takeRouteChange() = 0;

  // Empty where the system chooses the buffer size: everywhere but on AAudio.
  virtual std::optional<OutputBuffer> getBuffer() = 0;

  virtual void resizeBuffer(int frameCount) = 0;
};

// Core Audio on iOS, AAudio or OpenSL ES on Android, and a silent timer on Linux.
std::unique_ptr<AudioOutput> createMiniaudioOutput();

}  // namespace sirocco
