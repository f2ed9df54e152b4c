#pragma once

#include <algorithm>
#include <atomic>
#include <cstdint>

namespace sirocco {

// Maps clock time to the engine's frame time with a constant latency of one block, so that MIDI
// events keep their spacing instead of collecting at block boundaries. Lock-free.
class FrameClock {
 public:
  // Audio thread, before each block.
  void beginBlock(double clockSeconds, uint64_t frameTime, int frameCount, double sampleRate) {
    const auto endFrame = static_cast<double>(frameTime) + frameCount;
    sampleRate_ = sampleRate;
    frameAtClockZero_ = endFrame - clockSeconds * sampleRate;
    latestFrame_ = endFrame + frameCount;
  }

  // Any thread. Returns the frame time of an event due `delaySeconds` after `clockSeconds`.
  uint64_t getFrameTime(double clockSeconds, double delaySeconds) const {
    // The bound applies while the stream is stopped, when clock time advances and frames do not.
    const double presentFrame =
        std::min(frameAtClockZero_ + clockSeconds * sampleRate_, latestFrame_.load());
    const double frame = presentFrame + std::min(kMaxDelaySeconds, delaySeconds) * sampleRate_;
    return static_cast<uint64_t>(std::max(0.0, frame + 0.5));
  }

 private:
  // A port's queue is first in, first out, so one wrong timestamp must not block it for long.
  static constexpr double kMaxDelaySeconds = 1;

  std::atomic<double> sampleRate_ = 0;
  std::atomic<double> frameAtClockZero_ = 0;
  std::atomic<double> latestFrame_ = 0;
};

}  // namespace sirocco
