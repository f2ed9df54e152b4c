#include "dsp/analysis/PitchStatistics.h"

#include <algorithm>
#include <cmath>
#include <vector>

#include "dsp/analysis/Signal.h"

namespace sirocco {
namespace {

// Wide enough for vibrato.
constexpr double kHeldSemitones = 1;
constexpr double kMinHeldShare = 0.4;
constexpr double kSteadySemitones = 0.1;
constexpr double kMinSteadyShare = 0.7;
constexpr double kFocusRadiusSeconds = 0.2;
constexpr float kMinClearVoicing = 0.75f;
constexpr double kMinDetunedSemitones = 0.2;
constexpr double kMaxDetunedSemitones = 3;
// A glide moves between these distances across kGlidePoints.
constexpr int kGlidePoints = 8;
constexpr double kMinGlideSemitones = 0.12;
constexpr double kMaxGlideStepSemitones = 0.6;

struct WeightedPitch {
  double note;
  double weight;
  double seconds;
};

using WeightedPitches = std::vector<WeightedPitch>;

template <typename Predicate>
double sumWeights(const WeightedPitches& pitches, Predicate isCounted) {
  double sum = 0;
  for (const WeightedPitch& pitch : pitches) {
    sum += isCounted(pitch.note) ? pitch.weight : 0;
  }
  return sum;
}

double findMedianNote(WeightedPitches pitches) {
  std::ranges::sort(pitches, {}, &WeightedPitch::note);
  double remainingWeight = sumWeights(pitches, [](double) { return true; }) / 2;
  for (const WeightedPitch& pitch : pitches) {
    remainingWeight -= pitch.weight;
    if (remainingWeight <= 0) {
      return pitch.note;
    }
  }
  return pitches.back().note;
}

// Returns the center of the pitches near `note`, weighted toward `focusSeconds`.
double findCenterNote(WeightedPitches pitches, double note, double focusSeconds) {
  std::erase_if(pitches, [&](const WeightedPitch& pitch) {
    return std::abs(pitch.note - note) > kHeldSemitones;
  });
  double noteSum = 0;
  double weightSum = 0;
  for (WeightedPitch& pitch : pitches) {
    const double distance = (pitch.seconds - focusSeconds) / kFocusRadiusSeconds;
    pitch.weight /= 1 + distance * distance;
    noteSum += pitch.weight * pitch.note;
    weightSum += pitch.weight;
  }
  // The median ignores the scoop into a steady note, but only the mean is the center of a vibrato.
  const double median = findMedianNote(pitches);
  const double steadyWeight = sumWeights(
      pitches, [&](double other) { return std::abs(other - median) <= kSteadySemitones; });
  return steadyWeight > kMinSteadyShare * weightSum ? median : noteSum / weightSum;
}

bool isGliding(std::span<const WeightedPitch> pitches) {
  const auto isBreak = [](const WeightedPitch& first, const WeightedPitch& second) {
    return (second.seconds - first.seconds) * kPitchTrackRate > 1.5 ||
           std::abs(second.note - first.note) > kMaxGlideStepSemitones;
  };
  return std::ranges::adjacent_find(pitches, isBreak) == pitches.end() &&
         std::abs(pitches.back().note - pitches.front().note) >= kMinGlideSemitones;
}

}  // namespace

std::optional<double> findHeldPitch(const Sample& sample, double focusSeconds) {
  WeightedPitches pitches;
  double totalWeight = 0;
  const std::span<const AnalysisPoint> points = sample.getAnalysisPoints();
  for (size_t index = 0; index < points.size(); ++index) {
    const AnalysisPoint& point = points[index];
    const double seconds = (static_cast<double>(index) + 0.5) / kAnalysisRate;
    totalWeight += point.amplitude;
    if (point.frequencyHz > 0 && point.amplitude > 0) {
      pitches.push_back({convertHzToNote(point.frequencyHz), point.amplitude, seconds});
    }
  }
  double note = 0;
  double heldWeight = 0;
  for (const WeightedPitch& pitch : pitches) {
    const double weight = sumWeights(
        pitches, [&](double other) { return std::abs(other - pitch.note) <= kHeldSemitones; });
    if (weight > heldWeight) {
      note = pitch.note;
      heldWeight = weight;
    }
  }
  if (heldWeight <= kMinHeldShare * totalWeight) {
    return std::nullopt;
  }
  // The first result centers the range for the second.
  return findCenterNote(pitches, findCenterNote(pitches, note, focusSeconds), focusSeconds);
}

PitchStatistics measurePitchStatistics(const Sample& sample) {
  const std::span<const PitchPoint> track = sample.getPitchTrack();
  WeightedPitches pitches;
  double totalWeight = 0;
  double clarityWeight = 0;
  double clearWeight = 0;
  for (int index = 0; index < sample.getDurationSeconds() * kPitchTrackRate; ++index) {
    const double seconds = static_cast<double>(index) / kPitchTrackRate;
    const double weight = sample.getAnalysis(seconds).amplitude;
    totalWeight += weight;
    clarityWeight += weight * track[index].voicing;
    clearWeight += track[index].voicing >= kMinClearVoicing ? weight : 0;
    if (track[index].voicing > 0 && weight > 0) {
      pitches.push_back({convertHzToNote(track[index].frequencyHz), weight, seconds});
    }
  }
  if (pitches.empty()) {
    return {};
  }
  double glideWeight = 0;
  for (size_t first = 0; first + kGlidePoints < pitches.size(); ++first) {
    const bool isGlide = isGliding(std::span(pitches).subspan(first, kGlidePoints + 1));
    glideWeight += isGlide ? pitches[first + kGlidePoints / 2].weight : 0;
  }
  const double median = findMedianNote(pitches);
  const double voicedWeight = sumWeights(pitches, [](double) { return true; });
  const auto isHeld = [&](double note) {
    return std::abs(std::remainder(note - median, 12)) <= kHeldSemitones;
  };
  const auto isDetuned = [&](double note) {
    const double distance = std::abs(note - median);
    return distance > kMinDetunedSemitones && distance < kMaxDetunedSemitones;
  };
  return {.median = median,
          .voicedShare = voicedWeight / totalWeight,
          .clearShare = clearWeight / totalWeight,
          .clarity = clarityWeight / voicedWeight,
          .heldShare = sumWeights(pitches, isHeld) / voicedWeight,
          .detunedShare = sumWeights(pitches, isDetuned) / voicedWeight,
          .glideShare = glideWeight / voicedWeight,
          .firstSeconds = pitches.front().seconds,
          .lastSeconds = pitches.back().seconds};
}

}  // namespace sirocco
