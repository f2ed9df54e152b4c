#include "dsp/grains/GrainFactory.h"

#include <algorithm>
#include <cmath>

#include "dsp/grains/PitchScale.h"

namespace sirocco {
namespace {

constexpr double kMinPlaybackRatio = 1.0 / 1024;
constexpr double kMaxPlaybackRatio = 256;
constexpr double kMinGrainSeconds = 0.001;
constexpr double kMaxGrainSeconds = 1;
constexpr double kMaxLengthDeviation = 0.9;
// The shortest attack or decay, unless that would be over a fifth of the grain.
constexpr double kMinSlopeSeconds = 0.002;
constexpr double kMaxJitterSeconds = 0.03;
constexpr double kWindowMean = 0.5;

double computePlaybackRatio(const GrainParams& params) {
  const double semitones = 69.0 - params.rootNote - params.rootCents / 100.0 + params.grainPitch;
  return std::clamp(params.noteFrequencyHz / 440 * std::exp2(semitones / 12), kMinPlaybackRatio,
                    kMaxPlaybackRatio);
}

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

GrainFactory::GrainFactory(const GrainParams& params, const Sample* sample, double sampleRate,
                           const Playhead& playhead)
    : params_(params),
      sample_(sample),
      sampleRate_(sampleRate),
      playhead_(playhead),
      playbackRatio_(computePlaybackRatio(params)) {
  const double lengthSeconds = params.lengthMs / 1000.0;
  if (sample != nullptr && params.grainAlign) {
    alignFrequencyHz_ = findAlignFrequency();
  }
  const double deviation = lengthSeconds * kMaxLengthDeviation * params.lengthRandom;
  const double maxLength = limitLength(kMaxGrainSeconds, playbackRatio_);
  uncappedOverlap_ = params.grainRate * getLimitedMean(lengthSeconds, deviation, maxLength);
}

double GrainFactory::getPosition(double seconds) const {
  const double position = params_.position + getPlayhead(seconds).scanOffset;
  return position > 1 ? position - 1 : position;
}

Playhead GrainFactory::getPlayhead(double seconds) const {
  if (sample_ == nullptr) {
    return playhead_;
  }
  const double scanOffset =
      playhead_.scanOffset + params_.scanSpeed * seconds / sample_->getDurationSeconds();
  return {scanOffset - std::floor(scanOffset),
          playhead_.phase + alignFrequencyHz_ * playbackRatio_ * seconds};
}

Grain GrainFactory::createGrain(double onsetFrame, Random& random) const {
  Grain grain;
  const float semitones =
      quantizePitch(params_.pitchRandom * random.nextBipolar(), params_.pitchQuantizeScale);
  grain.pitchFactor = std::exp2(semitones / 12);
  grain.direction = chooseDirection(params_.direction, random);

  const double ratio = playbackRatio_ * grain.pitchFactor;
  const double lengthScale = 1 + kMaxLengthDeviation * params_.lengthRandom * random.nextBipolar();
  const double lengthSeconds = limitLength(params_.lengthMs / 1000.0 * lengthScale, ratio);
  const double attackSeconds = getAttackSeconds(lengthSeconds);
  grain.window = {onsetFrame, attackSeconds * sampleRate_,
                  (lengthSeconds - attackSeconds) * sampleRate_};

  const double overlap = std::min<double>(uncappedOverlap_, params_.grainCount);
  grain.level = params_.grainLevel * (1 - params_.levelRandom * random.nextUnipolar());
  grain.gain = grain.level / static_cast<float>(std::max(1.0, kWindowMean * overlap));
  // Constant power, with unity gain at the center.
  grain.pan = std::clamp(params_.pan + params_.panRandom * random.nextBipolar(), -1.0f, 1.0f);
  grain.leftGain = grain.gain * std::sqrt(1 - grain.pan);
  grain.rightGain = grain.gain * std::sqrt(1 + grain.pan);

  if (sample_ != nullptr) {
    const double onsetSeconds = onsetFrame / sampleRate_;
    grain.sourceSeconds =
        computeStartSeconds(grain, onsetSeconds, random) - grain.direction * ratio * onsetSeconds;
  }
  return grain;
}

// Returns the fundamental under the window's peak, for a grain with no random offsets.
double GrainFactory::findAlignFrequency() const {
  const float direction = params_.direction == GrainDirection::kReverse ? -1 : 1;
  const double lengthSeconds = limitLength(params_.lengthMs / 1000.0, playbackRatio_);
  const double span = lengthSeconds * playbackRatio_;
  const StartRange range = getStartRange(span, direction);
  const double start =
      std::clamp(getPosition(0) * sample_->getDurationSeconds(), range.min, range.max);
  return sample_->getSteadyFrequency(
      start + direction * playbackRatio_ * getAttackSeconds(lengthSeconds), span / 4);
}

// A grain lasts no longer than the sample does, at its own speed or at `ratio`.
double GrainFactory::limitLength(double lengthSeconds, double ratio) const {
  const double length = std::clamp(lengthSeconds, kMinGrainSeconds, kMaxGrainSeconds);
  if (sample_ == nullptr) {
    return length;
  }
  // Alignment needs a margin of one period.
  const double duration = sample_->getDurationSeconds();
  const double marginSeconds = alignFrequencyHz_ > 0 ? 1 / alignFrequencyHz_ : 0;
  return std::min({length, duration, (duration - marginSeconds) / ratio});
}

double GrainFactory::getAttackSeconds(double lengthSeconds) const {
  const double minSlope = std::min(kMinSlopeSeconds, lengthSeconds / 5);
  return minSlope + params_.shape * (lengthSeconds - 2 * minSlope);
}

GrainFactory::StartRange GrainFactory::getStartRange(double spanSeconds, float direction) const {
  const double min = direction > 0 ? 0 : spanSeconds;
  return {min, min + std::max(0.0, sample_->getDurationSeconds() - spanSeconds)};
}

// Returns the position, in seconds, that `grain` reads at its onset.
double GrainFactory::computeStartSeconds(const Grain& grain, double onsetSeconds,
                                         Random& random) const {
  const double duration = sample_->getDurationSeconds();
  const double ratio = playbackRatio_ * grain.pitchFactor;
  const double lengthSeconds = grain.window.getLengthFrames() / sampleRate_;
  const StartRange range = getStartRange(lengthSeconds * ratio, grain.direction);

  double spread = params_.positionRandom * duration;
  if (params_.grainAlign && alignFrequencyHz_ == 0) {
    // Jitter breaks up the comb, which vanishes anyway as the scan reaches the grains' own speed.
    const double slip = std::abs(1 - params_.scanSpeed / (grain.direction * ratio));
    spread = std::max(spread, kMaxJitterSeconds * std::min(1.0, 4 * slip));
  }
  // The spread slides to fit the range; clamping each grain would pile them up at its ends.
  spread = std::min(spread, range.max - range.min);
  const double lowest = getPosition(onsetSeconds) * duration - spread / 2;
  double start =
      std::max(range.min, std::min(lowest, range.max - spread)) + spread * random.nextUnipolar();

  // The phases are matched at the window's peak, where the grain is loudest.
  const double attackSeconds = grain.window.getAttackFrames() / sampleRate_;
  const double peak = start + grain.direction * ratio * attackSeconds;
  const double frequencyHz = sample_->getAnalysis(peak).frequencyHz;
  if (alignFrequencyHz_ > 0 && frequencyHz > 0) {
    const double voicePhase =
        grain.direction * grain.pitchFactor * getPlayhead(onsetSeconds + attackSeconds).phase;
    start += std::remainder(voicePhase - sample_->getPhase(peak), 1.0) / frequencyHz;
    if (start < range.min) {
      start += 1 / frequencyHz;
    } else if (start > range.max) {
      start -= 1 / frequencyHz;
    }
  }
  return std::clamp(start, range.min, range.max);
}

}  // namespace sirocco
