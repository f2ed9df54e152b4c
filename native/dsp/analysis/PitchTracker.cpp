#include "dsp/analysis/PitchTracker.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>
#include <vector>

#include "dsp/analysis/Signal.h"

// Each point's candidates are the dips of YIN's aperiodicity (de Cheveigné and Kawahara, 2002). A
// Viterbi search picks the path through them that is most periodic and jumps least (Boersma, 1993).
namespace sirocco {
namespace {

// 12 kHz, with content up to 2.5 kHz.
constexpr int kTrackLevelIndex = 6;
constexpr int kTrackLevelRate = 12000;
constexpr int kHopFrames = kTrackLevelRate / kPitchTrackRate;
// Covers speech and singing.
constexpr double kMinTrackedHz = 50;
constexpr double kMaxTrackedHz = 1500;
constexpr int kMinLag = static_cast<int>(kTrackLevelRate / kMaxTrackedHz);
constexpr int kMaxLag = static_cast<int>(kTrackLevelRate / kMinTrackedHz);
// The comparison window is 25 ms: a point's own hop, and this many on each side.
constexpr int kSideHopCount = 2;
constexpr int kPaddingFrames = 3 * kMaxLag;
constexpr float kMinVoicedAmplitude = 0.001f;
constexpr float kMiddleCHz = 261.626f;
constexpr float kRumbleHz = 35;
constexpr float kTiltHz = 700;

// The costs of a path, in units of aperiodicity per point.
constexpr float kUnvoicedCost = 0.5f;
constexpr float kVoicingChangeCost = 0.5f;
constexpr float kOctaveJumpCost = 1.2f;
// Every multiple of the period is as periodic, so longer lags cost more.
constexpr float kCostPerLagOctave = 0.03f;
// The octaves from a voice's usual pitch within which no candidate is doubted.
constexpr float kUsualRangeOctaves = 0.8f;
constexpr float kDoubtPerOctave = 2;
constexpr float kMaxClearAperiodicity = 0.15f;

struct PitchCandidate {
  // In frames; 0 for the unvoiced candidate.
  float lag = 0;
  float lagOctaves = 0;
  float aperiodicity = 1;
  // Its own cost at first; after the search, that of the best path that ends at it.
  float cost = kUnvoicedCost;
  int previousIndex = 0;
};

// The first is unvoiced, and so are those that no dip fills.
using PitchCandidates = std::array<PitchCandidate, 7>;
using LagValues = std::array<float, kMaxLag + 2>;

template <typename Iterator>
void filterBand(Iterator first, Iterator end) {
  constexpr float kRadiansPerHz = 2 * std::numbers::pi_v<float> / kTrackLevelRate;
  // Keeps the states from decaying into subnormal numbers.
  constexpr float kOffset = 1e-6f;
  float tilted = 0;
  float rumble = 0;
  std::for_each(first, end, [&](float& value) {
    tilted += kRadiansPerHz * kTiltHz * (value + kOffset - tilted);
    rumble += kRadiansPerHz * kRumbleHz * (tilted - rumble);
    value = tilted - rumble;
  });
}

// The mono signal between silent margins. It is filtered, since rumble hides a period, and a
// formant that rings would pass for one.
class PitchSignal {
 public:
  explicit PitchSignal(const Sample& sample)
      : values_(readMono(sample.getLevel(kTrackLevelIndex), 1, kPaddingFrames)) {
    // Filtering in both directions shifts no phase, which the track's cycles would inherit.
    filterBand(values_.begin(), values_.end());
    filterBand(values_.rbegin(), values_.rend());
  }

  // Compares `frameCount` frames across `lag`, centered on the middle of hop `hopIndex`.
  float measureDifference(int hopIndex, int lag, int frameCount) const {
    const float* first = getHop(hopIndex) + (kHopFrames - frameCount) / 2 - lag / 2;
    return sumSquaredDifferences(first, first + lag, frameCount);
  }

  // Measures `lag` again over about two periods, so that it follows fast glides.
  double refineLag(int hopIndex, double lag) const {
    // A short period is measured over several, since the interpolation's error is fixed.
    const double periodCount = std::ceil(kHopFrames / lag);
    const double startLag = periodCount * lag;
    const double windowFrames = std::max(2.0 * kHopFrames, startLag);
    const int frameCount = 4 * static_cast<int>(std::lround(windowFrames / 4));
    const float* window = getHop(hopIndex) + (kHopFrames - frameCount) / 2;
    const auto measure = [&](int step) {
      // An odd lag has two centerings, and both count.
      const float* early = window - (step + 1) / 2;
      const float* late = window - step / 2;
      return sumSquaredDifferences(early, early + step, frameCount) +
             sumSquaredDifferences(late, late + step, frameCount);
    };
    const double radius = std::min(0.05 * startLag, lag / 4) + 1;
    return descendToDip(startLag, radius, kMaxLag, measure) / periodCount;
  }

 private:
  const float* getHop(int hopIndex) const {
    return values_.data() + kPaddingFrames + hopIndex * kHopFrames;
  }

  std::vector<float> values_;
};

PitchCandidates findCandidates(const LagValues& differences) {
  constexpr int kWindowFrames = (2 * kSideHopCount + 1) * kHopFrames;
  // The mean difference of a signal is twice its energy.
  constexpr float kMinMeanDifference =
      2 * kWindowFrames * kMinVoicedAmplitude * kMinVoicedAmplitude;
  PitchCandidates candidates;
  float sum = 0;
  for (int lag = 1; lag <= kMaxLag; ++lag) {
    sum += differences[lag];
    const float center = differences[lag];
    const bool isDip = center < differences[lag - 1] && center <= differences[lag + 1];
    const float mean = sum / static_cast<float>(lag);
    if (!isDip || lag < kMinLag || center > mean || mean < kMinMeanDifference) {
      continue;
    }
    const Dip dip = interpolateDip(lag, differences[lag - 1], center, differences[lag + 1]);
    const float lagOctaves = std::log2(static_cast<float>(dip.lag) / kHopFrames);
    const float aperiodicity = std::max(0.0f, static_cast<float>(dip.depth) / mean);
    const float cost = aperiodicity + kCostPerLagOctave * lagOctaves;
    const auto getRank = [](const PitchCandidate& candidate) {
      return candidate.lag > 0 ? candidate.cost : INFINITY;
    };
    PitchCandidate& worst =
        *std::ranges::max_element(std::span(candidates).subspan(1), {}, getRank);
    if (cost < getRank(worst)) {
      worst = {static_cast<float>(dip.lag), lagOctaves, aperiodicity, cost};
    }
  }
  return candidates;
}

std::vector<PitchCandidates> findAllCandidates(const PitchSignal& signal, int pointCount) {
  // Each hop's differences are measured once, and summed into the windows that hold it.
  std::array<LagValues, 2 * kSideHopCount + 1> recentHops{};
  std::vector<PitchCandidates> candidates;
  candidates.reserve(pointCount);
  for (int hopIndex = 0; hopIndex < pointCount + kSideHopCount; ++hopIndex) {
    LagValues& newest = recentHops[hopIndex % recentHops.size()];
    for (int lag = 1; lag < std::ssize(newest); ++lag) {
      newest[lag] = signal.measureDifference(hopIndex, lag, kHopFrames);
    }
    if (hopIndex >= kSideHopCount) {
      LagValues differences{};
      for (const LagValues& hop : recentHops) {
        std::ranges::transform(differences, hop, differences.begin(), std::plus());
      }
      candidates.push_back(findCandidates(differences));
    }
  }
  return candidates;
}

// Weights the aperiodicity of candidates far from the median of the clear ones. They are usually a
// ringing formant or a multiple of the period, but a clear leap still wins.
void doubtOutliers(std::vector<PitchCandidates>& points) {
  std::vector<float> clearOctaves;
  for (const PitchCandidates& candidates : points) {
    const PitchCandidate& best = *std::ranges::min_element(candidates, {}, &PitchCandidate::cost);
    if (best.aperiodicity < kMaxClearAperiodicity) {
      clearOctaves.push_back(best.lagOctaves);
    }
  }
  if (clearOctaves.empty()) {
    return;
  }
  const auto median = clearOctaves.begin() + std::ssize(clearOctaves) / 2;
  std::ranges::nth_element(clearOctaves, median);
  for (PitchCandidates& candidates : points) {
    for (PitchCandidate& candidate : candidates) {
      const float excessOctaves = std::abs(candidate.lagOctaves - *median) - kUsualRangeOctaves;
      if (candidate.lag > 0 && excessOctaves > 0) {
        candidate.cost += kDoubtPerOctave * excessOctaves * candidate.aperiodicity;
      }
    }
  }
}

float getTransitionCost(const PitchCandidate& from, const PitchCandidate& to) {
  if ((from.lag > 0) != (to.lag > 0)) {
    return kVoicingChangeCost;
  }
  return kOctaveJumpCost * std::abs(from.lagOctaves - to.lagOctaves);
}

// Returns the candidate of each point on the cheapest path.
std::vector<PitchCandidate> findCheapestPath(std::vector<PitchCandidates> points) {
  for (size_t index = 1; index < points.size(); ++index) {
    const PitchCandidates& previous = points[index - 1];
    // Subtracted at each step, so that the sums keep their precision.
    const float baseCost = previous[0].cost;
    for (PitchCandidate& candidate : points[index]) {
      float lowestCost = INFINITY;
      for (int fromIndex = 0; fromIndex < std::ssize(previous); ++fromIndex) {
        const float cost =
            previous[fromIndex].cost + getTransitionCost(previous[fromIndex], candidate);
        if (cost < lowestCost) {
          lowestCost = cost;
          candidate.previousIndex = fromIndex;
        }
      }
      candidate.cost += lowestCost - baseCost;
    }
  }
  std::vector<PitchCandidate> path(points.size());
  path.back() = std::ranges::min(points.back(), {}, &PitchCandidate::cost);
  for (size_t index = points.size() - 1; index > 0; --index) {
    path[index - 1] = points[index - 1][path[index].previousIndex];
  }
  return path;
}

// Gives the unvoiced points frequencies that glide between their voiced neighbors.
void bridgeUnvoicedPoints(std::span<PitchPoint> track) {
  const auto isVoiced = [](const PitchPoint& point) { return point.voicing > 0; };
  for (auto first = track.begin(); first != track.end();) {
    const auto end = std::find_if(first, track.end(), isVoiced);
    const float nextHz = end != track.end() ? end->frequencyHz : 0;
    const float fromHz = first != track.begin() ? first[-1].frequencyHz
                         : nextHz > 0           ? nextHz
                                                : kMiddleCHz;
    const float toHz = nextHz > 0 ? nextHz : fromHz;
    for (auto point = first; point != end; ++point) {
      const auto share =
          static_cast<float>(point - first + 1) / static_cast<float>(end - first + 1);
      point->frequencyHz = std::lerp(fromHz, toHz, share);
    }
    first = std::find_if_not(end, track.end(), isVoiced);
  }
}

void followCheapestPath(const Sample& sample, std::span<PitchPoint> track) {
  const PitchSignal signal(sample);
  const int pointCount = static_cast<int>(track.size());
  std::vector<PitchCandidates> candidates = findAllCandidates(signal, pointCount);
  doubtOutliers(candidates);
  const std::vector<PitchCandidate> path = findCheapestPath(std::move(candidates));
  for (int index = 0; index < pointCount; ++index) {
    if (const PitchCandidate& candidate = path[index]; candidate.lag > 0) {
      constexpr float kMinVoicing = 0.01f;
      const double lag = signal.refineLag(index, candidate.lag);
      track[index] = {.frequencyHz = static_cast<float>(kTrackLevelRate / lag),
                      .voicing = std::max(kMinVoicing, 1 - candidate.aperiodicity)};
    }
  }
}

void copyAlignmentPitch(const Sample& sample, std::span<PitchPoint> track) {
  for (size_t index = 0; index < track.size(); ++index) {
    const double seconds = (static_cast<double>(index) + 0.5) / kPitchTrackRate;
    const double frequencyHz =
        sample.getAnalysis(std::min(seconds, sample.getDurationSeconds())).frequencyHz;
    track[index] = {.frequencyHz = static_cast<float>(frequencyHz),
                    .voicing = frequencyHz > 0 ? 1.0f : 0.0f};
  }
}

// True for a note too low or too high for the lags, which the alignment track covers.
bool isPitchOutOfRange(const Sample& sample) {
  float balance = 0;
  for (const auto& [frequencyHz, phase, amplitude] : sample.getAnalysisPoints()) {
    const bool isOutside =
        frequencyHz > kMaxTrackedHz || (frequencyHz > 0 && frequencyHz < kMinTrackedHz);
    balance += isOutside ? amplitude : -amplitude;
  }
  return balance > 0;
}

}  // namespace

void trackPitch(const Sample& sample, std::span<PitchPoint> track) {
  if (isPitchOutOfRange(sample)) {
    copyAlignmentPitch(sample, track);
  } else {
    followCheapestPath(sample, track);
  }
  bridgeUnvoicedPoints(track);
  double cycles = 0;
  for (PitchPoint& point : track) {
    point.cycles = cycles;
    cycles += static_cast<double>(point.frequencyHz) / kPitchTrackRate;
  }
}

}  // namespace sirocco
