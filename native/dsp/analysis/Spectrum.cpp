#include "dsp/analysis/Spectrum.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <numeric>

#include "dsp/Fft.h"
#include "dsp/analysis/Signal.h"

namespace sirocco {
namespace {

// Every second frame of this level is at 12 kHz, with content up to 5 kHz.
constexpr int kSpectrumLevelIndex = 4;
// 341 ms, which separates the partials of a low chord.
constexpr int kSpectrumFrames = 4096;
constexpr double kBinHz = 12000.0 / kSpectrumFrames;
constexpr int kFirstBin = static_cast<int>(25 / kBinHz);
constexpr int kBinCount = static_cast<int>(5000 / kBinHz);
// A partial spans the window's main lobe, or 60 cents on each side, which holds most vibrato.
constexpr int kMinPartialRadiusBins = 2;
constexpr double kPartialRadiusShare = 0.035;
// A partial is 10 dB above the median of the bins around it.
constexpr int kMinFloorRadiusBins = 16;
constexpr double kFloorRadiusShare = 0.15;
constexpr float kMinProminence = 10;

using BinValues = std::vector<float>;

double computeNorm(const BinValues& values) {
  return std::sqrt(std::inner_product(values.begin(), values.end(), values.begin(), 0.0f));
}

// The magnitude spectra of Hann windows that overlap by half.
struct SpectrumSums {
  BinValues magnitudes = BinValues(kBinCount);
  double norm = 0;
};

SpectrumSums sumSpectra(const std::vector<float>& signal) {
  constexpr int kHopFrames = kSpectrumFrames / 2;
  std::vector<float> window(kSpectrumFrames);
  for (int index = 0; index < kSpectrumFrames; ++index) {
    window[index] = 1 - std::cos(2 * std::numbers::pi_v<float> * index / kSpectrumFrames);
  }
  Fft fft(kSpectrumFrames);
  std::vector<Complex4> values(kSpectrumFrames);
  BinValues magnitudes(kBinCount);
  SpectrumSums sums;
  // The first window starts early, so that it holds the attack.
  for (int first = -kHopFrames / 2; first < std::ssize(signal); first += 4 * kHopFrames) {
    for (int index = 0; index < kSpectrumFrames; ++index) {
      const auto readLane = [&](int lane) {
        const int frame = first + lane * kHopFrames + index;
        return frame >= 0 && frame < std::ssize(signal) ? signal[frame] : 0;
      };
      values[index] = {window[index] * Float4{readLane(0), readLane(1), readLane(2), readLane(3)},
                       Float4{}};
    }
    fft.transform(values);
    for (int lane = 0; lane < 4; ++lane) {
      for (int bin = kFirstBin; bin < kBinCount; ++bin) {
        const auto [real, imaginary] = values[bin];
        magnitudes[bin] = std::sqrt((real * real + imaginary * imaginary)[lane]);
        sums.magnitudes[bin] += magnitudes[bin];
      }
      sums.norm += computeNorm(magnitudes);
    }
  }
  return sums;
}

std::span<const float> getBinsAround(const BinValues& powers, int bin, int minRadius,
                                     double radiusShare) {
  const int radius = std::max(minRadius, static_cast<int>(radiusShare * bin));
  return std::span(powers)
      .first(std::min(bin + radius + 1, kBinCount))
      .subspan(std::max(bin - radius, kFirstBin));
}

// The partials' powers are absolute.
std::vector<Partial> findPartials(const BinValues& powers) {
  std::vector<Partial> partials;
  for (int bin = kFirstBin + 1; bin + 1 < kBinCount; ++bin) {
    const auto lobe = getBinsAround(powers, bin, kMinPartialRadiusBins, kPartialRadiusShare);
    if (&*std::ranges::max_element(lobe) != &powers[bin]) {
      continue;
    }
    const auto around = getBinsAround(powers, bin, kMinFloorRadiusBins, kFloorRadiusShare);
    BinValues sorted(around.begin(), around.end());
    const auto median = sorted.begin() + std::ssize(sorted) / 2;
    std::ranges::nth_element(sorted, median);
    if (powers[bin] <= kMinProminence * *median) {
      continue;
    }
    double power = 0;
    double moment = 0;
    for (const float& binPower : lobe) {
      const double excess = std::max(0.0f, binPower - *median);
      power += excess;
      moment += excess * static_cast<double>(&binPower - powers.data());
    }
    partials.push_back({kBinHz * moment / power, power});
  }
  return partials;
}

// Returns the share of the sample's power that `level` holds.
double measureBandShare(const Sample& sample, const MipLevel& level) {
  int64_t levelEnergy = 0;
  for (const int value : std::span(level.frames, size_t{2} * level.frameCount)) {
    levelEnergy += value * value;
  }
  double energy = 0;
  for (const WaveformLevels& point : sample.getEnvelope()) {
    energy += point.meanSquare * (2 * level.rate / kEnvelopeRate * kMipFullScale * kMipFullScale);
  }
  return std::min(1.0, static_cast<double>(levelEnergy) / energy);
}

}  // namespace

Spectrum measureSpectrum(const Sample& sample) {
  const MipLevel& level = sample.getLevel(kSpectrumLevelIndex);
  const SpectrumSums sums = sumSpectra(readMono(level, 2));
  const double norm = computeNorm(sums.magnitudes);
  if (norm == 0) {
    return {};
  }
  BinValues powers(kBinCount);
  std::ranges::transform(sums.magnitudes, sums.magnitudes, powers.begin(), std::multiplies());

  // The norm of a sum equals the sum of the norms only if all terms point the same way.
  Spectrum spectrum{.partials = findPartials(powers), .stationarity = norm / sums.norm};
  const double bandShare = measureBandShare(sample, level);
  double maxPower = 0;
  for (const Partial& partial : spectrum.partials) {
    spectrum.tonality += bandShare * partial.power / (norm * norm);
    maxPower = std::max(maxPower, partial.power);
  }
  for (Partial& partial : spectrum.partials) {
    partial.power /= maxPower;
  }
  return spectrum;
}

}  // namespace sirocco
