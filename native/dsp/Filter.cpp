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

// Indexed by FilterType.
constexpr std::array<FilterMix, 4> kFilterTypeMixes = {
    {{0, 0, 1}, {1, -1, -1}, {0, 1, 0}, {1, -1, 0}}};

FilterMix moveMixToward(const FilterMix& mix, const FilterMix& target, float maxStep) {
  return {moveToward(mix.input, target.input, maxStep),
          moveToward(mix.bandpass, target.bandpass, maxStep),
          moveToward(mix.lowpass, target.lowpass, maxStep)};
}

}  // namespace

void Filter::start(const FilterParams& params, double sampleRate, float switchStep) {
  params_ = params;
  radiansPerHz_ = static_cast<float>(std::numbers::pi / sampleRate);
  switchStep_ = switchStep;
  moveSwitches(INFINITY);
  setStageTargets();
  for (FilterStage& stage : stages_) {
    stage.start();
  }
}

void Filter::update(const FilterParams& params) {
  if (!isSwitching_ && params == params_) {
    return;
  }
  const bool hasSwitched = params.isEnabled != params_.isEnabled || params.type != params_.type ||
                           params.hasFourPoles != params_.hasFourPoles;
  params_ = params;
  if (isSwitching_ || hasSwitched) {
    moveSwitches(switchStep_);
  }
  setStageTargets();
}

void Filter::moveSwitches(float maxStep) {
  const FilterMix& mix =
      params_.isEnabled ? kFilterTypeMixes[static_cast<int>(params_.type)] : kBypassMix;
  const FilterMix& secondMix = params_.hasFourPoles ? mix : kBypassMix;
  const float fourPoleTarget = params_.hasFourPoles ? 1 : 0;
  mixes_ = {moveMixToward(mixes_[0], mix, maxStep), moveMixToward(mixes_[1], secondMix, maxStep)};
  fourPoleAmount_ = moveToward(fourPoleAmount_, fourPoleTarget, maxStep);
  isSwitching_ = mixes_[0] != mix || mixes_[1] != secondMix || fourPoleAmount_ != fourPoleTarget;
}

void Filter::setStageTargets() {
  const float gain = std::tan(std::min(params_.cutoffHz * radiansPerHz_, kMaxCutoffRadians));
  const float damping = interpolate(kTwoPoleDamping, kFourPoleDampings[0], fourPoleAmount_) *
                        std::exp2(-kResonanceOctaves * params_.resonance);
  stages_[0].setTarget(gain, damping, mixes_[0]);
  stages_[1].setTarget(gain, kFourPoleDampings[1], mixes_[1]);
}

}  // namespace sirocco
