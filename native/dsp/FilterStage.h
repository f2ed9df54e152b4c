#pragma once

#include <initializer_list>

#include "dsp/ControlRate.h"

namespace sirocco {

// How much of the input, the bandpass and the lowpass make up a stage's output.
struct FilterMix {
  float input = 1;
  float bandpass = 0;
  float lowpass = 0;

  bool operator==(const FilterMix&) const = default;
};

inline constexpr FilterMix kBypassMix;

// A stereo 2-pole trapezoidal state-variable filter in state-space form, with both integrators
// of both channels in one vector. Its state matrix never lengthens the state, and neither does a
// blend of two such matrices, so it is stable under any modulation. Audio thread.
class FilterStage {
 public:
  // Runs one tick through `stages` in series, skipping those that are bypassed.
  static void processCascade(std::initializer_list<FilterStage*> stages, TickBuffer& frames);

  // Sets what the next tick ramps to. `gain` is tan(pi * cutoff / rate); `damping` is 1 / Q.
  void setTarget(float gain, float damping, const FilterMix& mix);
  // Clears the state and skips the ramp.
  void start();

 private:
  struct Coefficients {
    Float4 state;
    Float4 swappedState;
    Float4 input;
    Float4 stateOutput;
    Float4 inputOutput;
  };

  struct Kernel;

  Kernel beginTick() const;
  void endTick(Float4 state);

  Float4 state_{};  // {bandpass left, bandpass right, lowpass left, lowpass right}
  Coefficients current_{};
  Coefficients target_{};
  bool isActive_ = false;
  bool isTargetBypass_ = true;
};

}  // namespace sirocco
