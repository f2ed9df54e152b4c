#include "engine/modulation/ModulatedValues.h"

#include <utility>

#include "engine/state/ParameterScale.h"

namespace sirocco {
namespace {

// In knob ranges. Large enough that a smoother reaches it before float rounding stalls it.
constexpr float kSettledDistance = 2e-5f;

float smoothPosition(float position, float target, float smoothing) {
  return std::abs(target - position) < kSettledDistance ? target
                                                        : interpolate(position, target, smoothing);
}

}  // namespace

void ModulatedValues::start(const RenderContext& context, const ModMatrix& matrix) {
  for (int address = 0; address < kParameterCount; ++address) {
    const float position = context.basePositions[address];
    smoothers_[address] = {position, position, 0, 0, position};
  }
  findMovingParameters(context, matrix);
  compiledPatchVersion_ = context.compiledPatchVersion;
  isStarting_ = true;
}

void ModulatedValues::setOwnPosition(const RenderContext& context, const ModMatrix& matrix,
                                     std::optional<float> position) {
  if (std::exchange(ownPosition_, position) != position) {
    findMovingParameters(context, matrix);
  }
}

float ModulatedValues::getKnobPosition(const RenderContext& context, int address) const {
  return address == param::kPosition && ownPosition_ ? *ownPosition_
                                                     : context.basePositions[address];
}

void ModulatedValues::resetTargets(const RenderContext& context, const ModMatrix& matrix) {
  if (baseVersion_ != context.baseVersion ||
      compiledPatchVersion_ != context.compiledPatchVersion) {
    findMovingParameters(context, matrix);
  }
  for (int index = 0; index < movingCount_; ++index) {
    const int address = movingAddresses_[index];
    smoothers_[address].knobTarget = getKnobPosition(context, address);
    smoothers_[address].modulatorTarget = 0;
  }
}

void ModulatedValues::approachTargets(const RenderContext& context, const ModMatrix& matrix) {
  const float knobSmoothing = isStarting_ ? 1 : context.timing.knobSmoothing;
  const float modulatorSmoothing = isStarting_ ? 1 : context.timing.modulatorSmoothing;
  const bool isJump = isJumpExpected_ || compiledPatchVersion_ != context.compiledPatchVersion;
  compiledPatchVersion_ = context.compiledPatchVersion;
  isStarting_ = false;
  isJumpExpected_ = false;

  for (int index = movingCount_ - 1; index >= 0; --index) {
    const int address = movingAddresses_[index];
    Smoother& smoother = smoothers_[address];
    if (isJump) {
      // A new amount or voice is a step like a knob's, so the slow smoother absorbs it.
      smoother.knob -= smoother.modulatorTarget - smoother.modulator;
      smoother.modulator = smoother.modulatorTarget;
    }
    smoother.knob = smoothPosition(smoother.knob, smoother.knobTarget, knobSmoothing);
    smoother.modulator =
        smoothPosition(smoother.modulator, smoother.modulatorTarget, modulatorSmoothing);

    const float position = std::clamp(smoother.knob + smoother.modulator, 0.0f, 1.0f);
    if (position == context.basePositions[address]) {
      values_[address] = context.baseValues[address];  // Exact, unlike the round trip.
    } else if (position != smoother.position) {
      values_[address] = denormalizeValue(kParameters[address], position);
    }
    smoother.position = position;
    if (!matrix.destinations[address] && smoother.knob == smoother.knobTarget) {
      movingAddresses_[index] = movingAddresses_[--movingCount_];
    }
  }
}

void ModulatedValues::findMovingParameters(const RenderContext& context, const ModMatrix& matrix) {
  baseVersion_ = context.baseVersion;
  movingCount_ = 0;
  for (int address = 0; address < kParameterCount; ++address) {
    const Smoother& smoother = smoothers_[address];
    if (smoother.position == context.basePositions[address]) {
      values_[address] = context.baseValues[address];
    }
    if (matrix.destinations[address] || smoother.knob != getKnobPosition(context, address) ||
        smoother.modulator != 0) {
      movingAddresses_[movingCount_++] = address;
    }
  }
}

}  // namespace sirocco
