#pragma once

#include <span>

#include "dsp/ControlRate.h"
#include "dsp/effects/DelayLine.h"

namespace sirocco {

// A stereo delay whose repeats change sides and darken. A new time crossfades to another tap,
// so it does not bend the pitch. It outputs only the echoes. Audio thread, except prepare.
class Delay {
 public:
  static constexpr double kMaxSeconds = 4;

  struct Params {
    // A longer time than kMaxSeconds is halved until it fits, which keeps it on the beat.
    double seconds = 0.375;
    float feedback = 0;
  };

  // Control thread.
  void prepare(double sampleRate);

  // Empties the delay and jumps to `params`.
  void start(const Params& params);
  // Call once per tick.
  void update(const Params& params);
  void process(std::span<StereoVector> frames);

  // Returns how long the output can be silent while more is still to come.
  int getMaxSilenceFrames() const { return std::max(delayFrames_, nextDelayFrames_); }

 private:
  int computeDelayFrames(double seconds) const;
  StereoVector readTap(int delayFrames) const;

  double sampleRate_ = 0;
  float crossfadeStep_ = 0;
  float lowpassCoefficient_ = 0;

  DelayLine line_;
  int delayFrames_ = 1;
  int nextDelayFrames_ = 1;
  float crossfade_ = 0;
  TickRamp feedback_;
  StereoVector lowpass_{};
};

}  // namespace sirocco
