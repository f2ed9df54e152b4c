#include "dsp/analysis/BeatFinder.h"

#include <algorithm>
#include <array>
#include <bit>
#include <cmath>
#include <complex>
#include <numbers>
#include <vector>

// Each onset is a unit vector whose angle is its time within a step of the grid. The length of
// their mean is the fit: 1 on the grid, and about 0 at random. Rayleigh's test gives the evidence.
namespace sirocco {
namespace {

constexpr double kMinTempoBpm = 75;
constexpr double kMaxTempoBpm = 185;
// A pattern fits double its tempo as well, so one above this is taken as half of it.
constexpr double kMaxLikelyTempoBpm = 170;
constexpr double kCommonTempoBpm = 115;
constexpr int kMaxBeatCount = 256;
constexpr int kBeatsPerBar = 4;
// Bounds the cost of the search.
constexpr size_t kMaxPatternOnsetCount = 160;
// The priors, in the unit of BeatGrid::evidence.
constexpr double kTempoCostPerSquaredOctave = 4;
constexpr double kUncommonMeterCost = 2.5;
constexpr double kIrregularMeterCost = 5;
constexpr double kTripletCost = 2;
constexpr double kUncutCost = 3;
constexpr double kWholeTempoBonus = 1.5;
// The cost of 1 to 8 steps in a beat.
constexpr std::array<double, 8> kDivisionCosts{
    0, 0, kTripletCost, 0, INFINITY, kTripletCost, INFINITY, kTripletCost};
// Two tempos can share their steps, but more onsets are on the beats and half beats of the true
// one.
constexpr double kAccentWeight = 0.5;
// The whole duration is kept if it has this evidence, and this share of the best tempo's fit.
constexpr double kMinWholeEvidence = 10;
constexpr double kMinWholeFitShare = 0.6;
// Bounds the evidence of one onset, since a few can fit exactly by chance.
constexpr double kMaxFit = 0.99;
// Swing lowers the true grid's fit to this, while an unlikely grid may happen to fit exactly.
constexpr double kSwingFit = 0.72;
constexpr double kMaxLeadSeconds = 0.03;
constexpr float kMinDownbeatStrength = 0.25f;

struct TempoFit {
  double tempoBpm = kCommonTempoBpm;
  double fit = 0;
  double evidence = -INFINITY;
};

// The strongest onsets of a sample.
class OnsetPattern {
 public:
  explicit OnsetPattern(std::span<const Onset> onsets) : onsets_(onsets.begin(), onsets.end()) {
    std::ranges::stable_sort(onsets_, std::greater(), &Onset::strength);
    onsets_.resize(std::min(onsets_.size(), kMaxPatternOnsetCount));
    double squareSum = 0;
    for (const Onset& onset : onsets_) {
      weightSum_ += getWeight(onset);
      squareSum += onset.strength;
    }
    // The first onset only sets the grid's phase.
    freeOnsetCount_ = onsets_.empty() ? 0 : weightSum_ * weightSum_ / squareSum - 1;
  }

  // Returns the fit of the best division of the beat. A fit above `maxFit` adds no evidence.
  TempoFit fitTempo(double tempoBpm, double maxFit = kMaxFit) const {
    std::array<std::complex<double>, kDivisionCosts.size()> sums{};
    for (const Onset& onset : onsets_) {
      const auto beatVector = std::polar(1.0, 2 * std::numbers::pi * onset.seconds * tempoBpm / 60);
      std::complex<double> stepVector = getWeight(onset) / weightSum_;
      for (std::complex<double>& sum : sums) {
        stepVector *= beatVector;
        sum += stepVector;
      }
    }
    const double octaves = std::log2(tempoBpm / kCommonTempoBpm);
    const double accentFit = std::norm(sums[0]) + std::norm(sums[1]);
    const double tempoEvidence = kAccentWeight * std::max(0.0, freeOnsetCount_ * accentFit - 2) -
                                 kTempoCostPerSquaredOctave * octaves * octaves;
    TempoFit best;
    for (size_t index = 0; index < sums.size(); ++index) {
      const double fit = std::min(std::abs(sums[index]), maxFit);
      const double evidence =
          tempoEvidence - kDivisionCosts[index] - freeOnsetCount_ * std::log(1 - fit * fit);
      if (evidence > best.evidence) {
        best = {tempoBpm, std::abs(sums[index]), evidence};
      }
    }
    return best;
  }

 private:
  static double getWeight(const Onset& onset) { return std::sqrt(onset.strength); }

  std::vector<Onset> onsets_;
  double weightSum_ = 0;
  double freeOnsetCount_ = 0;
};

double getMeterCost(unsigned beatCount) {
  if (std::has_single_bit(beatCount)) {
    return 0;
  }
  const bool isTriple = beatCount % 3 == 0 && std::has_single_bit(beatCount / 3);
  return isTriple || beatCount % kBeatsPerBar == 0 ? kUncommonMeterCost : kIrregularMeterCost;
}

bool hasWholeTempo(double durationSeconds, int beatCount) {
  // A few frames.
  constexpr double kToleranceSeconds = 1e-4;
  const double tempoBpm = std::round(60 * beatCount / durationSeconds);
  return std::abs(60 * beatCount / tempoBpm - durationSeconds) < kToleranceSeconds;
}

TempoFit fitWholeDuration(const OnsetPattern& pattern, double durationSeconds) {
  const int minCount = static_cast<int>(std::ceil(durationSeconds * kMinTempoBpm / 60));
  const int maxCount = std::max(minCount, static_cast<int>(durationSeconds * kMaxTempoBpm / 60));
  const auto fitBeatCount = [&](int beatCount, double maxFit) {
    TempoFit tempo = pattern.fitTempo(60 * beatCount / durationSeconds, maxFit);
    tempo.evidence += (hasWholeTempo(durationSeconds, beatCount) ? kWholeTempoBonus : 0) -
                      getMeterCost(beatCount);
    return tempo;
  };
  int bestCount = minCount;
  for (int beatCount = minCount + 1; beatCount <= maxCount; ++beatCount) {
    if (fitBeatCount(beatCount, kSwingFit).evidence > fitBeatCount(bestCount, kSwingFit).evidence) {
      bestCount = beatCount;
    }
  }
  return fitBeatCount(bestCount, kMaxFit);
}

TempoFit fitAnyTempo(const OnsetPattern& pattern, double durationSeconds) {
  // Neighboring tempos drift apart by a quarter of a sixteenth note over the sample.
  const double stepBpm = 60 / (16 * durationSeconds);
  const int stepCount = static_cast<int>((kMaxTempoBpm - kMinTempoBpm) / stepBpm) + 1;
  TempoFit best;
  for (int step = 0; step < stepCount; ++step) {
    best = std::ranges::max(best, pattern.fitTempo(kMinTempoBpm + step * stepBpm, kSwingFit), {},
                            &TempoFit::evidence);
  }
  best = pattern.fitTempo(best.tempoBpm);
  constexpr int kRefinementCount = 6;
  for (int refinement = 0; refinement <= kRefinementCount; ++refinement) {
    const double offsetBpm = std::ldexp(stepBpm, -refinement);
    const TempoFit slower = pattern.fitTempo(best.tempoBpm - offsetBpm);
    const TempoFit faster = pattern.fitTempo(best.tempoBpm + offsetBpm);
    best = std::ranges::max(std::array{best, slower, faster}, {}, &TempoFit::fit);
  }
  // The best of many tempos fits well by chance.
  best.evidence -= std::log(stepCount) + kUncutCost;
  return best;
}

// Returns the bars from the first strong onset to the last, or the most that the sample holds.
BeatGrid findWholeBeats(std::span<const Onset> onsets, double durationSeconds,
                        const TempoFit& tempo) {
  const auto isStrong = [](const Onset& onset) { return onset.strength >= kMinDownbeatStrength; };
  const double startSeconds = std::ranges::find_if(onsets, isStrong)->seconds;
  const double lastSeconds = std::find_if(onsets.rbegin(), onsets.rend(), isStrong)->seconds;
  const double beatSeconds = 60 / tempo.tempoBpm;
  // A last hit on a downbeat ends the pattern, and starts no bar.
  const double playedBars = ((lastSeconds - startSeconds) / beatSeconds - 0.125) / kBeatsPerBar;
  const int heldCount = static_cast<int>((durationSeconds - startSeconds) / beatSeconds);
  const int barCount = std::min(static_cast<int>(std::ceil(playedBars)), heldCount / kBeatsPerBar);
  const int beatCount = std::max(1, barCount > 0 ? barCount * kBeatsPerBar : heldCount);
  return {startSeconds, std::min(startSeconds + beatCount * beatSeconds, durationSeconds),
          beatCount, tempo.evidence};
}

}  // namespace

BeatGrid findBeatGrid(std::span<const Onset> onsets, double durationSeconds) {
  const OnsetPattern pattern(onsets);
  const TempoFit whole = fitWholeDuration(pattern, durationSeconds);
  const TempoFit uncut = fitAnyTempo(pattern, durationSeconds);
  const auto beatCount = static_cast<int>(std::lround(whole.tempoBpm * durationSeconds / 60));
  // Any length is close to some odd number of beats, but a loop of them starts with a hit.
  const bool isIrregular = getMeterCost(beatCount) == kIrregularMeterCost && !onsets.empty() &&
                           onsets.front().seconds > kMaxLeadSeconds;
  const bool isWholeConvincing =
      whole.evidence >= kMinWholeEvidence && whole.fit >= kMinWholeFitShare * uncut.fit;
  const bool isUncut = uncut.evidence > 0 &&
                       (isIrregular || (!isWholeConvincing && uncut.evidence > whole.evidence));
  BeatGrid grid = isUncut ? findWholeBeats(onsets, durationSeconds, uncut)
                          : BeatGrid{0, durationSeconds, beatCount, whole.evidence};
  if ((isUncut ? uncut : whole).tempoBpm > kMaxLikelyTempoBpm && grid.beatCount % 2 == 0) {
    grid.beatCount /= 2;
  }
  return grid;
}

int estimateBeatCount(double seconds) {
  const double beatCount = std::exp2(std::round(std::log2(seconds * kCommonTempoBpm / 60)));
  return static_cast<int>(std::clamp<double>(beatCount, 1, kMaxBeatCount));
}

bool isCutToTempo(double durationSeconds) {
  const bool isRoundTime = std::abs(std::remainder(durationSeconds, 0.01)) < 1e-4;
  const int beatCount = estimateBeatCount(durationSeconds);
  // An odd tempo may be whole only at twice the count.
  return !isRoundTime && beatCount >= kBeatsPerBar && hasWholeTempo(durationSeconds, 2 * beatCount);
}

}  // namespace sirocco
