#include "dsp/FilterStage.h"

namespace sirocco {
namespace {

constexpr float kSilentFilterState = 1e-15f;

Float4 swapIntegrators(Float4 vector) {
  return __builtin_shufflevector(vector, vector, 2, 3, 0, 1);
}

Float4 packIntegrators(float bandpass, float lowpass) {
  return Float4{bandpass, bandpass, lowpass, lowpass};
}

}  // namespace

// A stage during one tick, as a local value that the compiler can keep in registers.
struct FilterStage::Kernel {
  StereoVector processFrame(StereoVector frame) {
    weights = {weights.state + step.state, weights.swappedState + step.swappedState,
               weights.input + step.input, weights.stateOutput + step.stateOutput,
               weights.inputOutput + step.inputOutput};
    const Float4 previous = state;
    state = (previous + weights.input * frame) +
            (weights.state * previous + weights.swappedState * swapIntegrators(previous));
    // An integrator's output is the mean of its old and new state.
    const Float4 outputs = weights.stateOutput * (previous + state);
    return weights.inputOutput * frame + (outputs + swapIntegrators(outputs));
  }

  Float4 state;
  Coefficients weights;
  Coefficients step;
};

inline FilterStage::Kernel FilterStage::beginTick() const {
  constexpr float kFrameFraction = 1.0f / kTickFrames;
  return {state_,
          current_,
          {(target_.state - current_.state) * kFrameFraction,
           (target_.swappedState - current_.swappedState) * kFrameFraction,
           (target_.input - current_.input) * kFrameFraction,
           (target_.stateOutput - current_.stateOutput) * kFrameFraction,
           (target_.inputOutput - current_.inputOutput) * kFrameFraction}};
}

inline void FilterStage::endTick(Float4 state) {
  current_ = target_;
  isActive_ = !isTargetBypass_;
  const bool isSilent = sumLanes(state * state) < kSilentFilterState * kSilentFilterState;
  state_ = isActive_ && !isSilent ? state : Float4{};
}

// A stage alone waits on its own feedback for most of each frame, so two share a loop.
void FilterStage::processCascade(std::initializer_list<FilterStage*> stages, TickBuffer& frames) {
  FilterStage* unpaired = nullptr;
  for (FilterStage* stage : stages) {
    if (stage->isActive_ && unpaired == nullptr) {
      unpaired = stage;
    } else if (stage->isActive_) {
      Kernel first = unpaired->beginTick();
      Kernel second = stage->beginTick();
      for (StereoVector& frame : frames) {
        frame = second.processFrame(first.processFrame(frame));
      }
      unpaired->endTick(first.state);
      stage->endTick(second.state);
      unpaired = nullptr;
    }
  }
  if (unpaired != nullptr) {
    Kernel kernel = unpaired->beginTick();
    for (StereoVector& frame : frames) {
      frame = kernel.processFrame(frame);
    }
    unpaired->endTick(kernel.state);
  }
}

void FilterStage::setTarget(float gain, float damping, const FilterMix& mix) {
  isTargetBypass_ = mix == kBypassMix;
  if (isTargetBypass_ && !isActive_) {
    return;
  }
  // The coefficients give the change of the state, which keeps precision at a low cutoff.
  const float scale = 2 * gain / (1 + gain * (gain + damping));
  target_ = {packIntegrators(-(gain + damping), -gain) * scale, packIntegrators(-1, 1) * scale,
             packIntegrators(1, gain) * scale,
             packIntegrators(mix.bandpass * damping, mix.lowpass) * 0.5f,
             broadcastFloat4(mix.input)};
  if (!isActive_) {
    // Leaves the bypass at the target's cutoff, so that only the mix ramps.
    current_ = target_;
    current_.stateOutput = Float4{};
    current_.inputOutput = broadcastFloat4(1);
    isActive_ = true;
  }
}

void FilterStage::start() { endTick(Float4{}); }

}  // namespace sirocco
