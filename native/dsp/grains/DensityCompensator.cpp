#include "dsp/grains/DensityCompensator.h"

#include <algorithm>
#include <cmath>

#include "dsp/Simd.h"

namespace sirocco {
namespace {

constexpr double kDensityAverageSeconds = 0.4;
// Grains within 0.5 dB of the coherent level get a gain of exactly 1, and so no modulation.
constexpr float kCoherentPowerShare = 0.89f;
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

void DensityCompensator::process(StereoRun& run, float sourcePower) {
  const auto accumulate = [&](float& energy, float power) {
    energy = retention_ * energy + power + kDensityPowerFloor;
  };
  accumulate(measuredEnergy_, (measurePower(run.left) + measurePower(run.right)) / 2);
  accumulate(coherentEnergy_, sourcePower * amplitudeSum_ * amplitudeSum_);
  accumulate(incoherentEnergy_, sourcePower * powerSum_);
  amplitudeSum_ = 0;
  powerSum_ = 0;

  // The two predictions bound the gain, so a lone grain or a silent source is never boosted.
  const float energy = std::max(measuredEnergy_, incoherentEnergy_);
  const float target = std::sqrt(std::max(1.0f, kCoherentPowerShare * coherentEnergy_ / energy));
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

}  // namespace sirocco
