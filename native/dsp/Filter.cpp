#include "dsp/Filter.h"

#include <numbers>

namespace sirocco {
namespace {

constexpr float kTwoPoleDamping = std::numbers::sqrt2_v<float>;
constexpr std::array<float, 2> kFourPoleDampings = {0.7653669f, 1.8477591f};
// Full resonance divides the first stage's damping by 2^4.5, for a peak of +24 dB.
constexpr float kResonanceOctaves = 4.5f;
// 98% of the Nyquist frequency, where the tangent is still finite.
constexpr float kMaxCutoffRadians = 0.49f * std::numbers::pi_v<float>;
constexpr float kSilentFilterState = 1e-15f;

constexpr FilterMix kBypassMix;
// Indexed by FilterType.
constexpr std::array<FilterMix, 4> kFilterTypeMixes = {
    {{0, 0, 1}, {1, -1, -1}, {0, 1, 0}, {1, -1, 0}}};

Float4 swapIntegrators(Float4 vector) {
  return __builtin_shufflevector(vector, vector, 2, 3, 0, 1);
}

Float4 packIntegrators(float bandpass, float lowpass) {
  return Float4{bandpass, bandpass, lowpass, lowpass};
}

FilterMix moveMixToward(const FilterMix& mix, const FilterMix& target, float maxStep) {
  return {moveToward(mix.input, target.input, maxStep),
          moveToward(mix.bandpass, target.bandpass, maxStep),
          moveToward(mix.lowpass, target.lowpass, maxStep)};
}

}  // namespace

void FilterStage::setTarget(float gain, float damping, const FilterMix& mix) {
  // The coefficients give the change of the state, which keeps precision at a low cutoff.
  const float scale = 2 * gain / (1 + gain * (gain + damping));
  target_ = {packIntegrators(-(gain + damping), -gain) * scale, packIntegrators(-1, 1) * scale,
             packIntegrators(1, gain) * scale,
             packIntegrators(mix.bandpass * damping, mix.lowpass) * 0.5f,
             broadcastFloat4(mix.input)};
  const bool wasBypassed = isBypassed_;
  isBypassed_ = mix == kBypassMix;
  isRamping_ = true;
  if (wasBypassed && isBypassed_) {
    start();
  }
}

void FilterStage::start() {
  state_ = Float4{};
  current_ = target_;
  isRamping_ = false;
}

void FilterStage::process(TickBuffer& frames) {
  if (isRamping_) {
    processFrames<true>(frames);
    current_ = target_;
    isRamping_ = false;
  } else if (!isBypassed_) {
    processFrames<false>(frames);
  }
  if (isBypassed_ || sumLanes(state_ * state_) < kSilentFilterState * kSilentFilterState) {
    state_ = Float4{};
  }
}

template <bool kIsRamping>
void FilterStage::processFrames(TickBuffer& frames) {
  constexpr float kFrameFraction = 1.0f / kTickFrames;
  const Coefficients step = {(target_.state - current_.state) * kFrameFraction,
                             (target_.swappedState - current_.swappedState) * kFrameFraction,
                             (target_.input - current_.input) * kFrameFraction,
                             (target_.stateOutput - current_.stateOutput) * kFrameFraction,
                             (target_.inputOutput - current_.inputOutput) * kFrameFraction};
  Coefficients weights = current_;
  Float4 state = state_;
  for (StereoVector& frame : frames) {
    if constexpr (kIsRamping) {
      weights = {weights.state + step.state, weights.swappedState + step.swappedState,
                 weights.input + step.input, weights.stateOutput + step.stateOutput,
                 weights.inputOutput + step.inputOutput};
    }
    const Float4 nextState =
        (state + weights.input * frame) +
        (weights.state * state + weights.swappedState * swapIntegrators(state));
    // An integrator's output is the mean of its old and new state.
    const Float4 outputs = weights.stateOutput * (state + nextState);
    frame = weights.inputOutput * frame + (outputs + swapIntegrators(outputs));
    state = nextState;
  }
  state_ = state;
}

void Filter::start(const FilterParams& params, double sampleRate, float switchStep) {
  radiansPerHz_ = static_cast<float>(std::numbers::pi / sampleRate);
  switchStep_ = switchStep;
  updateStages(params, INFINITY);
  for (FilterStage& stage : stages_) {
    stage.start();
  }
}

void Filter::process(const FilterParams& params, TickBuffer& frames) {
  if (isSwitching_ || params != params_) {
    updateStages(params, switchStep_);
  }
  for (FilterStage& stage : stages_) {
    stage.process(frames);
  }
}

void Filter::updateStages(const FilterParams& params, float maxStep) {
  params_ = params;
  const FilterMix& mix =
      params.isEnabled ? kFilterTypeMixes[static_cast<int>(params.type)] : kBypassMix;
  const FilterMix& secondMix = params.hasFourPoles ? mix : kBypassMix;
  const float fourPoleTarget = params.hasFourPoles ? 1 : 0;
  mixes_ = {moveMixToward(mixes_[0], mix, maxStep), moveMixToward(mixes_[1], secondMix, maxStep)};
  fourPoleAmount_ = moveToward(fourPoleAmount_, fourPoleTarget, maxStep);
  isSwitching_ = mixes_[0] != mix || mixes_[1] != secondMix || fourPoleAmount_ != fourPoleTarget;

  const float gain = std::tan(std::min(params.cutoffHz * radiansPerHz_, kMaxCutoffRadians));
  const float damping = interpolate(kTwoPoleDamping, kFourPoleDampings[0], fourPoleAmount_) *
                        std::exp2(-kResonanceOctaves * params.resonance);
  stages_[0].setTarget(gain, damping, mixes_[0]);
  stages_[1].setTarget(gain, kFourPoleDampings[1], mixes_[1]);
}

}  // namespace sirocco
