#include "dsp/grains/ChordAlignment.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <cstdint>

#include "dsp/WaveRenderer.h"

namespace sirocco {

bool keepsChordInTune(std::span<const float> frequenciesHz, double fundamentalHz) {
  constexpr double kSemitone = 0.06;
  constexpr double kFourCents = 0.0023;
  // A fundamental above every note belongs to a part of the sample without the chord.
  if (frequenciesHz.empty() || fundamentalHz > (1 + kSemitone) * frequenciesHz.back()) {
    return true;
  }
  // The tracker wavers by several cents, so it only numbers the lowest note's harmonic.
  const double lowestHarmonic =
      fundamentalHz > 0 ? std::round(frequenciesHz[0] / fundamentalHz) : 0;
  if (lowestHarmonic == 0) {
    return false;
  }
  const double exactHz = frequenciesHz[0] / lowestHarmonic;
  const auto isHarmonic = [&](double frequencyHz) {
    return std::abs(std::remainder(frequencyHz, exactHz)) <= kFourCents * frequencyHz;
  };
  return std::abs(exactHz / fundamentalHz - 1) < kSemitone / 4 &&
         std::ranges::all_of(frequenciesHz, isHarmonic);
}

double findChordStart(std::span<const float> frequenciesHz, double referenceSeconds,
                      double nearSeconds, const SampleRange& starts) {
  constexpr int kCandidateCount = 128;
  constexpr double kCandidatesPerPeriod = 6;
  constexpr double kMaxSearchSeconds = 0.06;
  const double width = std::min({kCandidateCount / (kCandidatesPerPeriod * frequenciesHz.back()),
                                 kMaxSearchSeconds, starts.getLength()});
  const double first =
      std::max(starts.start, std::min(nearSeconds - width / 2, starts.end - width));
  const double step = width / kCandidateCount;

  std::array<float, kCandidateCount> squaredErrors{};
  for (const double frequencyHz : frequenciesHz) {
    // A phase that wraps at 2^32 is, as a signed number, the error from the nearest whole cycle.
    uint32_t phase = toFixedPhase(frequencyHz * (first - referenceSeconds));
    const uint32_t phaseStep = toFixedPhase(frequencyHz * step);
    for (float& squaredError : squaredErrors) {
      const auto error = static_cast<float>(static_cast<int32_t>(phase));
      squaredError += error * error;
      phase += phaseStep;
    }
  }
  const auto bestIndex = std::ranges::min_element(squaredErrors) - squaredErrors.begin();
  return first + step * static_cast<double>(bestIndex);
}

}  // namespace sirocco
