#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "dsp/ControlRate.h"

namespace sirocco {

// A stereo-linked peak limiter. The gain is exactly 1 until a peak passes -3 dBFS; above that a
// soft knee keeps the output below full scale. The signal is delayed, so that the gain can fall
// smoothly before a peak instead of bending its rising edge. Audio thread.
class Limiter {
 public:
  // Returns the delay, about 1.33 ms, which is all the latency that the engine has. Any thread.
  static int getLatencyFrames(double sampleRate);

  // `sampleRate` is at most 768 kHz.
  void start(double sampleRate);
  void process(std::span<StereoVector> frames);

 private:
  static constexpr int kMaxLatencyFrames = 1024;

  // The mean of the last values. They are integers, so the sum returns to exactly 0.
  class MovingAverage {
   public:
    void start(int length);
    int32_t process(int32_t value);

   private:
    std::array<int32_t, kMaxLatencyFrames / 2 + 1> values_{};
    int length_ = 1;
    int index_ = 0;
    int64_t sum_ = 0;
  };

  void trackPeak(float level);
  float computeTargetGain() const;
  float smoothGain(float targetGain);

  int latencyFrames_ = 0;
  int holdFrames_ = 0;
  float releaseCoefficient_ = 0;
  float peak_ = 0;
  int remainingHoldFrames_ = 0;
  // The frames until the smoothers hold no reduction; they are skipped from then on.
  int remainingActiveFrames_ = 0;
  std::array<MovingAverage, 2> smoothers_;
  std::array<StereoVector, kMaxLatencyFrames> delayedFrames_{};
  int delayIndex_ = 0;
};

}  // namespace sirocco
