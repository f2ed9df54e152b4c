#include "dsp/grains/GrainFactory.h"

#include <algorithm>
#include <cmath>

#include "dsp/grains/PitchScale.h"

namespace sirocco {
namespace {

constexpr double kMinGrainSeconds = 0.001;
constexpr double kMaxGrainSeconds = 1;
constexpr double kMaxLengthDeviation = 0.9;
constexpr double kWindowMean = 0.5;

// Returns the mean of a uniform value within `deviation` of `center`, once it is limited to `max`.
double getLimitedMean(double center, double deviation, double max) {
  if (center - deviation >= max) {
    return max;
  }
  const double excess = center + deviation - max;
  return excess > 0 ? center - excess * excess / (4 * deviation) : center;
}

float chooseDirection(GrainDirection direction, Random& random) {
  const bool isRandomlyReversed = random.nextBipolar() < 0;
  const bool isReversed = direction == GrainDirection::kReverse ||
                          (direction == GrainDirection::kRandom && isRandomlyReversed);
  return isReversed ? -1 : 1;
}

}  // namespace

GrainFactory::GrainFactory(const GrainParams& params, const GrainPlacer* placer, double sampleRate)
    : params_(params), placer_(placer), sampleRate_(sampleRate) {
  const double lengthSeconds = params.lengthMs / 1000.0;
  const double deviation = lengthSeconds * kMaxLengthDeviation * params.lengthRandom;
  const double maxLength = limitLength(kMaxGrainSeconds, 1);
  uncappedOverlap_ = params.getGrainRate() * getLimitedMean(lengthSeconds, deviation, maxLength);
}

Grain GrainFactory::createGrain(double onsetFrame, float id, Random& random) const {
  Grain grain;
  grain.id = id;
  const float semitones =
      quantizePitch(params_.pitchRandom * random.nextBipolar(), params_.pitchQuantizeScale);
  grain.pitchFactor = semitones == 0 ? 1 : std::exp2(semitones / 12);
  grain.head.direction = chooseDirection(params_.direction, random);

  const double lengthScale = 1 + kMaxLengthDeviation * params_.lengthRandom * random.nextBipolar();
  const double length = limitLength(params_.lengthMs / 1000.0 * lengthScale, grain.pitchFactor);
  const double attack = computeAttackSeconds(length, params_.shape);
  grain.window = {onsetFrame, attack * sampleRate_, (length - attack) * sampleRate_};

  grain.level = params_.grainLevel * (1 - params_.levelRandom * random.nextUnipolar());
  grain.overlapGain = 1 / static_cast<float>(std::max(1.0, kWindowMean * getOverlap()));
  // Constant power, with unity gain at the center.
  grain.pan = std::clamp(params_.pan + params_.panRandom * random.nextBipolar(), -1.0f, 1.0f);
  grain.leftGain = grain.level * grain.overlapGain * std::sqrt(1 - grain.pan);
  grain.rightGain = grain.level * grain.overlapGain * std::sqrt(1 + grain.pan);

  if (placer_ != nullptr) {
    placer_->placeGrain(grain, {onsetFrame / sampleRate_, attack, length}, getOverlap(),
                        random.nextUnipolar());
  }
  return grain;
}

double GrainFactory::limitLength(double lengthSeconds, float pitchFactor) const {
  const double length = std::clamp(lengthSeconds, kMinGrainSeconds, kMaxGrainSeconds);
  return placer_ == nullptr ? length : std::min(length, placer_->getMaxLength(pitchFactor));
}

}  // namespace sirocco
