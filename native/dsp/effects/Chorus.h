#pragma once

#include <span>

#include "dsp/ControlRate.h"
#include "dsp/effects/DelayLine.h"

namespace sirocco {

// Two swept delays on each side, a quarter of a cycle apart. It outputs only the delayed copies.
// Audio thread, except prepare.
class Chorus {
 public:
  struct Params {
    float rateHz = 0.6f;
    float depth = 0.5f;
  };

  // Control thread.
  void prepare(double sampleRate);

  // Empties the chorus and jumps to `params`.
  void start(const Params& params);
  // Call once per tick.
  void update(const Params& params);
  void process(std::span<StereoVector> frames);

  // Returns how long the output can be silent while more is still to come.
  int getMaxSilenceFrames() const { return maxDelayFrames_; }

 private:
  Float4 computeDelayFrames() const;

  float sampleRate_ = 0;
  float sweepSmoothing_ = 1;
  int maxDelayFrames_ = 0;

  DelayLine line_;
  double phaseCycles_ = 0;
  float sweepSeconds_ = 0;
  Float4 delayFrames_{};
  Float4 delayStep_{};  // Per frame.
};

}  // namespace sirocco
