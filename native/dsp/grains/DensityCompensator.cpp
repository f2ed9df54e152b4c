#include "dsp/grains/DensityCompensator.h"

#include <algorithm>
#include <cmath>

#include "dsp/Simd.h"

namespace sirocco {
namespace {

constexpr double kDensityAverageSeconds = 0.4;
// Grains within 0.5 dB of the coherent level get a gain of exactly 1, and so no modulation.
constexpr float kCoherentPowerShare = 0.89f;
// The mean square of a window divided by its mean.
constexpr float kWindowPowerRatio = 0.75f;
// Keeps the sums normal and their ratios defined during silence.
constexpr float kDensityPowerFloor = 1e-15f;

}  // namespace

float measurePower(const RunBuffer& values) {
  Float4 sum{};
  for (int frame = 0; frame < kGrainRunFrames; frame += 4) {
    const Float4 vector = loadFloat4(&values[frame]);
    sum += vector * vector;
  }
  return sumLanes(sum) / kGrainRunFrames;
}

void DensityCompensator::start(double sampleRate) {
  *this = {};
  retention_ = static_cast<float>(1 - kGrainRunFrames / (kDensityAverageSeconds * sampleRate));
}

void DensityCompensator::process(StereoRun& run, float sourcePower, float outputGain) {
  updateCompensation((measurePower(run.left) + measurePower(run.right)) / 2, sourcePower);
  sums_ = {};
  const float target = compensation_ * outputGain;
  const float start = gain_ > 0 ? gain_ : target;
  const float step = (target - start) / kGrainRunFrames;
  Float4 gain = start + step * Float4{0, 1, 2, 3};
  for (int frame = 0; frame < kGrainRunFrames; frame += 4) {
    storeFloat4(&run.left[frame], gain * loadFloat4(&run.left[frame]));
    storeFloat4(&run.right[frame], gain * loadFloat4(&run.right[frame]));
    gain += 4 * step;
  }
  gain_ = target;
}

void DensityCompensator::updateCompensation(float measuredPower, float sourcePower) {
  const float coherentPower = sums_.amplitude * sums_.amplitude;
  const float predictedPower =
      sums_.coherentAmplitude * sums_.coherentAmplitude +
      kWindowPowerRatio * sums_.weightedIncoherentAmplitude * sums_.amplitude;
  const auto accumulate = [&](float& energy, float power) {
    energy = retention_ * energy + power + kDensityPowerFloor;
  };
  accumulate(measuredEnergy_, measuredPower);
  accumulate(predictedEnergy_, sourcePower * predictedPower);
  accumulate(incoherentEnergy_, sourcePower * sums_.power);
  if (predictedPower < kDensityPowerFloor) {
    return;
  }

  // Random phases bound the loss, so a lone grain or a silent source is never boosted.
  const float correction = std::max(measuredEnergy_, incoherentEnergy_) / predictedEnergy_;
  const float power = std::max({correction * predictedPower,
                                kWindowPowerRatio * sums_.weightedAmplitude * sums_.amplitude,
                                sums_.joinedAmplitude * sums_.joinedAmplitude});
  compensation_ = std::sqrt(std::max(1.0f, kCoherentPowerShare * coherentPower / power));
}

}  // namespace sirocco
