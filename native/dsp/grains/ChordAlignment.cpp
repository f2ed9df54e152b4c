#include "dsp/grains/ChordAlignment.h"

#include <algorithm>
#include <array>
#include <cstdint>

#include "dsp/Oscillator.h"

namespace sirocco {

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
