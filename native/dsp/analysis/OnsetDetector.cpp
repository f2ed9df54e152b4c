#include "dsp/analysis/OnsetDetector.h"

#include <algorithm>
#include <array>
#include <cmath>

#include "dsp/analysis/BandPowers.h"

// An onset is a millisecond after which some bands are louder than at any time just before it.
// Comparing with the recent maximum, not the mean, ignores the pulses of a low pitch.
namespace sirocco {
namespace {

struct OnsetBand {
  // The span over which the power is averaged. A narrower band needs longer to be steady.
  int windowMs;
  // The rise that steady noise can show.
  float toleranceDb;
  // Approximates the band's share in the loudness of a hit.
  float weight;
};

constexpr std::array<OnsetBand, 4> kOnsetBands{
    {{12, 4, 0.25f}, {6, 3.5f, 1}, {4, 2.5f, 2}, {3, 1.5f, 3}}};
constexpr int kHistoryMs = 24;
constexpr int kMinIntervalMs = static_cast<int>(kMinOnsetIntervalSeconds * kBandPowerRate);
// Powers below these shares of the band's and of all bands' maximum do not count.
constexpr float kBandFloorShare = 1e-4f;
constexpr float kOverallFloorShare = 1e-5f;
constexpr float kMinOnsetPower = 1e-9f;
constexpr float kMinNoveltyDb = 3;

// Returns the mean power of the window that starts at each millisecond, from `windowMs` before the
// sample: element i starts at i - windowMs.
std::vector<float> averageBand(const BandPowers& powers, int band) {
  const int windowMs = kOnsetBands[band].windowMs;
  std::vector<float> means(powers.size() + windowMs);
  for (size_t index = 0; index < powers.size(); ++index) {
    for (int offset = 1; offset <= windowMs; ++offset) {
      means[index + offset] += powers[index][band] / static_cast<float>(windowMs);
    }
  }
  return means;
}

// For each millisecond, how far the bands rise above their history.
struct Rises {
  std::vector<float> noveltyDb;
  std::vector<float> power;
};

void addBandRises(const BandPowers& powers, int band, float overallFloor, Rises& rises) {
  const auto [windowMs, toleranceDb, weight] = kOnsetBands[band];
  const std::vector<float> means = averageBand(powers, band);
  const float floor = std::max(overallFloor, kBandFloorShare * std::ranges::max(means));
  const float toleratedRatio = std::pow(10.0f, toleranceDb / 10);
  for (int index = 0; index < std::ssize(powers); ++index) {
    const float after = means[index + windowMs];
    // Most milliseconds fail against the nearest window alone, which saves the search.
    if (after <= toleratedRatio * (means[index] + floor)) {
      continue;
    }
    const float before =
        *std::max_element(&means[std::max(0, index - kHistoryMs)], &means[index + 1]);
    rises.noveltyDb[index] +=
        std::max(0.0f, 10 * std::log10(after / (before + floor)) - toleranceDb);
    rises.power[index] += weight * std::max(0.0f, after - before);
  }
}

}  // namespace

std::vector<Onset> detectOnsets(const Sample& sample) {
  const BandPowers powers = measureBandPowers(sample);
  const int count = static_cast<int>(powers.size());
  float maxPower = 0;
  for (const Float4& power : powers) {
    maxPower = std::max(maxPower, sumLanes(power));
  }
  Rises rises{std::vector<float>(count), std::vector<float>(count)};
  for (int band = 0; band < std::ssize(kOnsetBands); ++band) {
    addBandRises(powers, band, std::max(kMinOnsetPower, kOverallFloorShare * maxPower), rises);
  }

  std::vector<Onset> onsets;
  const auto getRange = [&](const std::vector<float>& values, int first, int end) {
    return std::span(values).first(std::min(end, count)).subspan(std::max(first, 0));
  };
  for (int index = 0; index < count; ++index) {
    if (rises.noveltyDb[index] < kMinNoveltyDb) {
      continue;
    }
    const auto neighbors =
        getRange(rises.noveltyDb, index - kMinIntervalMs, index + kMinIntervalMs + 1);
    if (&*std::ranges::max_element(neighbors) == &rises.noveltyDb[index]) {
      const float power = std::ranges::max(getRange(rises.power, index, index + kMinIntervalMs));
      onsets.push_back({static_cast<double>(index) / kBandPowerRate, std::sqrt(power)});
    }
  }
  if (!onsets.empty()) {
    const float maxStrength = std::ranges::max(onsets, {}, &Onset::strength).strength;
    for (Onset& onset : onsets) {
      onset.strength /= maxStrength;
    }
  }
  return onsets;
}

}  // namespace sirocco
