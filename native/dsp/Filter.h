#pragma once

#include "dsp/ControlRate.h"

namespace sirocco {

// In the option order of parameters.json.
enum class FilterType { kLowpass, kHighpass, kBandpass, kNotch };

struct FilterParams {
  bool isEnabled = true;
  FilterType type = FilterType::kLowpass;
  bool hasFourPoles = false;
  float cutoffHz = 20000;
  float resonance = 0;

  bool operator==(const FilterParams&) const = default;
};

// How much of the input, the bandpass and the lowpass make up a stage's output.
struct FilterMix {
  float input = 1;
  float bandpass = 0;
  float lowpass = 0;

  bool operator==(const FilterMix&) const = default;
};

// A stereo 2-pole trapezoidal state-variable filter in state-space form, with both integrators
// of both channels in one vector. Its state matrix never lengthens the state, and neither does a
// blend of two such matrices, so it is stable under any modulation. Audio thread.
class FilterStage {
 public:
  // Sets what the next tick ramps to. `gain` is tan(pi * cutoff / rate); `damping` is 1 / Q.
  void setTarget(float gain, float damping, const FilterMix& mix);
  // Clears the state and skips the ramp.
  void start();
  void process(TickBuffer& frames);

 private:
  struct Coefficients {
    Float4 state;
    Float4 swappedState;
    Float4 input;
    Float4 stateOutput;
    Float4 inputOutput;
  };

  template <bool kIsRamping>
  void processFrames(TickBuffer& frames);

  Float4 state_{};  // {bandpass left, bandpass right, lowpass left, lowpass right}
  Coefficients current_{};
  Coefficients target_{};
  bool isRamping_ = false;
  bool isBypassed_ = true;
};

// A 2- or 4-pole multimode filter, Butterworth at zero resonance. Changes of type, pole count
// and isEnabled crossfade. Audio thread.
class Filter {
 public:
  // `switchStep` is the fraction of a crossfade that one tick covers.
  void start(const FilterParams& params, double sampleRate, float switchStep);
  void process(const FilterParams& params, TickBuffer& frames);

 private:
  void updateStages(const FilterParams& params, float maxStep);

  FilterParams params_;
  float radiansPerHz_ = 0;
  float switchStep_ = 1;
  bool isSwitching_ = false;
  float fourPoleAmount_ = 0;
  std::array<FilterMix, 2> mixes_;
  std::array<FilterStage, 2> stages_;
};

}  // namespace sirocco
