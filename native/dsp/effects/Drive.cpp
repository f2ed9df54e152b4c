#include "dsp/effects/Drive.h"

#include <utility>

namespace sirocco {
namespace {

constexpr double kDriveFadeSeconds = 0.01;
// Long enough that the makeup gain does not follow the cycles of a bass note.
constexpr double kDrivePowerSeconds = 0.1;
// Makes the makeup gain 1 in silence.
constexpr float kDriveEnergyFloor = 1e-12f;

// From 0, which is linear, to 32.
float computeDriveGain(float amount) { return 2 * (std::pow(17.0f, amount) - 1); }

// Returns the second frame of `previous`, then the first of `current`.
FramePair delayByOneFrame(FramePair previous, FramePair current) {
  return FramePair{previous[2], previous[3], current[0], current[1]};
}

}  // namespace

void Drive::start(float amount, double sampleRate) {
  fadeStep_ = static_cast<float>(kTickFrames / (sampleRate * kDriveFadeSeconds));
  powerSmoothing_ = computeSmoothing(kTickFrames / sampleRate, kDrivePowerSeconds);
  isRunning_ = amount > 0;
  state_ = {};
  gain_.jumpTo(computeDriveGain(amount));
  makeupGain_.jumpTo(1);
  mix_.jumpTo(isRunning_ ? 1 : 0);
}

void Drive::update(float amount) {
  const bool wasRunning = isRunning_;
  isRunning_ = amount > 0 || mix_.getTarget() > 0;
  if (!isRunning_) {
    return;
  }
  if (!wasRunning) {
    state_ = {};
  }
  const auto averagePower = [this](float power, FramePair& energy) {
    return interpolate(power, sumLanes(std::exchange(energy, FramePair{})) + kDriveEnergyFloor,
                       powerSmoothing_);
  };
  state_.inputPower = averagePower(state_.inputPower, state_.inputEnergy);
  state_.outputPower = averagePower(state_.outputPower, state_.outputEnergy);
  makeupGain_.rampTo(std::sqrt(state_.inputPower / state_.outputPower));
  gain_.rampTo(computeDriveGain(amount));
  mix_.rampTo(moveToward(mix_.getTarget(), amount > 0 ? 1 : 0, fadeStep_));
}

void Drive::process(std::span<StereoVector> frames) {
  if (!isRunning_) {
    return;
  }
  for (StereoVector& frame : frames) {
    const StereoVector saturated = processFrame(frame + kAntiDenormal, gain_.advance());
    frame = interpolate(frame, saturated * makeupGain_.advance(), mix_.advance());
  }
}

// The curve is x / sqrt(1 + (gain x)^2). This returns its mean between consecutive inputs, which
// aliases less than its value at each.
inline FramePair Drive::saturate(FramePair input, float gain) {
  const Float4 square = 1 + gain * gain * input * input;
  const Float4 root{std::sqrt(square[0]), std::sqrt(square[1]), std::sqrt(square[2]),
                    std::sqrt(square[3])};
  const FramePair output = (input + delayByOneFrame(state_.previousInput, input)) /
                           (root + delayByOneFrame(state_.previousRoot, root));
  // Summed here, where both have the same delay. Across the half-band filters, the input of a
  // note's first tick would precede its output, and the makeup gain would overshoot.
  state_.inputEnergy += input * input;
  state_.outputEnergy += output * output;
  state_.previousInput = input;
  state_.previousRoot = root;
  return output;
}

inline StereoVector Drive::processFrame(StereoVector frame, float gain) {
  const auto processAtDoubleRate = [&](float left, float right) {
    const FramePair frames = state_.secondUpsampler.upsample(createStereoVector(left, right));
    return state_.secondDownsampler.downsample(saturate(frames, gain));
  };
  const FramePair frames = state_.firstUpsampler.upsample(frame);
  const StereoVector first = processAtDoubleRate(frames[0], frames[1]);
  const StereoVector second = processAtDoubleRate(frames[2], frames[3]);
  return state_.firstDownsampler.downsample(FramePair{first[0], first[1], second[0], second[1]});
}

}  // namespace sirocco
