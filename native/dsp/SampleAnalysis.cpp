#include "dsp/SampleAnalysis.h"

#include <algorithm>
#include <cmath>
#include <vector>

namespace sirocco {
namespace {

// A slice 30 dB below the peak counts as silence.
constexpr float kAudiblePeak = 0.03f;
// A default grain reads this far past its position.
constexpr double kDefaultGrainSeconds = 0.2;
// Points within this many semitones of a pitch count as that pitch.
constexpr double kRootToleranceSemitones = 0.5;
// The share of the sample, weighted by amplitude, that must have the root's pitch.
constexpr double kMinRootShare = 0.4;

struct WeightedPitch {
  double note;
  double weight;
  double seconds;
};

bool isNear(const WeightedPitch& pitch, double note) {
  return std::abs(pitch.note - note) <= kRootToleranceSemitones;
}

double sumWeightsNear(const std::vector<WeightedPitch>& pitches, double note) {
  double sum = 0;
  for (const WeightedPitch& pitch : pitches) {
    sum += isNear(pitch, note) ? pitch.weight : 0;
  }
  return sum;
}

// Returns the weighted median of the pitches near `note`. Real notes drift by a few cents, so the
// weights favor the part at `focusSeconds`, which is what plays after a load.
double refineNote(std::vector<WeightedPitch> pitches, double note, double focusSeconds) {
  std::erase_if(pitches, [&](const WeightedPitch& pitch) { return !isNear(pitch, note); });
  std::ranges::sort(pitches, {}, &WeightedPitch::note);
  for (WeightedPitch& pitch : pitches) {
    const double distance = (pitch.seconds - focusSeconds) / kDefaultGrainSeconds;
    pitch.weight /= 1 + distance * distance;
  }
  double remainingWeight = sumWeightsNear(pitches, note) / 2;
  for (const WeightedPitch& pitch : pitches) {
    remainingWeight -= pitch.weight;
    if (remainingWeight <= 0) {
      return pitch.note;
    }
  }
  return note;
}

}  // namespace

WaveformPeaks measurePeaks(std::span<const float> baseFrames) {
  const uint64_t frameCount = baseFrames.size() / 2;
  WaveformPeaks peaks{};
  for (uint64_t slice = 0; slice < kWaveformPeakCount; ++slice) {
    const auto first = static_cast<size_t>(slice * frameCount / kWaveformPeakCount);
    const auto end = static_cast<size_t>((slice + 1) * frameCount / kWaveformPeakCount);
    float peak = 0;
    for (const float value : baseFrames.subspan(2 * first, 2 * std::max<size_t>(end - first, 1))) {
      peak = std::max(peak, std::abs(value));
    }
    peaks[static_cast<size_t>(slice)] = peak;
  }
  return peaks;
}

float findAudiblePosition(const WaveformPeaks& normalizedPeaks, double durationSeconds) {
  const float defaultPosition = SampleSummary{}.audiblePosition;
  const int defaultSlice = static_cast<int>(defaultPosition * kWaveformPeakCount);
  const auto isAudible = [&](int slice) {
    return slice >= 0 && slice < kWaveformPeakCount && normalizedPeaks[slice] >= kAudiblePeak;
  };
  if (isAudible(defaultSlice)) {
    return defaultPosition;
  }
  const auto getPosition = [](int slice) {
    return (static_cast<float>(slice) + 0.5f) / kWaveformPeakCount;
  };
  for (int distance = 1; distance < kWaveformPeakCount; ++distance) {
    if (isAudible(defaultSlice + distance)) {
      return getPosition(defaultSlice + distance);
    }
    if (const int lastSlice = defaultSlice - distance; isAudible(lastSlice)) {
      // Grains read forward, so they have to start before the end of the sound.
      const double grainSlices = kDefaultGrainSeconds / durationSeconds * kWaveformPeakCount;
      int slice = lastSlice;
      while (lastSlice - slice < grainSlices && isAudible(slice - 1)) {
        --slice;
      }
      return getPosition(slice);
    }
  }
  return defaultPosition;
}

void measureAmplitudes(std::span<const float> baseFrames, float gain,
                       std::span<AnalysisPoint> points) {
  constexpr size_t kValuesPerPoint = 2 * kSampleBaseRate / kAnalysisRate;
  for (size_t index = 0; index * kValuesPerPoint < baseFrames.size(); ++index) {
    const size_t first = index * kValuesPerPoint;
    const size_t valueCount = std::min(kValuesPerPoint, baseFrames.size() - first);
    float energy = 0;
    for (const float value : baseFrames.subspan(first, valueCount)) {
      energy += value * value;
    }
    points[index].amplitude = gain * std::sqrt(energy / static_cast<float>(valueCount));
  }
}

void detectRoot(std::span<const AnalysisPoint> points, double durationSeconds,
                SampleSummary& summary) {
  std::vector<WeightedPitch> pitches;
  double totalWeight = 0;
  for (size_t index = 0; index < points.size(); ++index) {
    const AnalysisPoint& point = points[index];
    totalWeight += point.amplitude;
    if (point.frequencyHz > 0) {
      pitches.push_back({69 + 12 * std::log2(point.frequencyHz / 440), point.amplitude,
                         (static_cast<double>(index) + 0.5) / kAnalysisRate});
    }
  }

  double commonNote = 0;
  double commonWeight = 0;
  for (const WeightedPitch& pitch : pitches) {
    if (const double weight = sumWeightsNear(pitches, pitch.note); weight > commonWeight) {
      commonNote = pitch.note;
      commonWeight = weight;
    }
  }
  if (commonWeight <= kMinRootShare * totalWeight) {
    return;
  }
  const double focusSeconds = summary.audiblePosition * durationSeconds + kDefaultGrainSeconds / 2;
  const double note = refineNote(pitches, commonNote, focusSeconds);
  summary.hasRoot = true;
  summary.rootNote = static_cast<int>(std::lround(note));
  summary.rootCents = static_cast<float>(100 * (note - summary.rootNote));
}

}  // namespace sirocco
