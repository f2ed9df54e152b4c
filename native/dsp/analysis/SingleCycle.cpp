#include "dsp/analysis/SingleCycle.h"

#include <array>
#include <bit>
#include <cmath>
#include <complex>
#include <numbers>

#include "dsp/Resampler.h"
#include "dsp/analysis/WaveformLevels.h"

namespace sirocco {
namespace {

constexpr size_t kMinCycleFrames = 256;
// The length of the Adventure Kid waveforms; other collections use powers of two.
constexpr size_t kCommonCycleFrames = 600;
constexpr int kLowHarmonicCount = 4;
constexpr double kMinLowHarmonicShare = 0.1;
constexpr double kMinEndingPowerShare = 0.1;
// kCycleNote, to a hundredth of a cent.
constexpr double kCycleHz = 65.406;
// Lets a default grain play whole four octaves up.
constexpr double kCycleToneSeconds = 4;

std::vector<float> removeDc(std::span<const float> frames) {
  std::array<double, 2> sums{};
  for (size_t index = 0; index < frames.size(); ++index) {
    sums[index % 2] += frames[index];
  }
  std::vector<float> values(frames.begin(), frames.end());
  for (size_t index = 0; index < values.size(); ++index) {
    values[index] -= static_cast<float>(2 * sums[index % 2] / static_cast<double>(values.size()));
  }
  return values;
}

// Returns the energy of the lowest harmonics of the file's length, in both channels.
double measureLowHarmonicEnergy(std::span<const float> values) {
  const size_t frameCount = values.size() / 2;
  double energy = 0;
  for (int harmonic = 1; harmonic <= kLowHarmonicCount; ++harmonic) {
    const double step = 2 * std::numbers::pi * harmonic / static_cast<double>(frameCount);
    std::complex<double> left;
    std::complex<double> right;
    for (size_t frame = 0; frame < frameCount; ++frame) {
      const std::complex<double> phasor = std::polar(1.0, step * static_cast<double>(frame));
      left += phasor * static_cast<double>(values[2 * frame]);
      right += phasor * static_cast<double>(values[2 * frame + 1]);
    }
    energy += 2 * (std::norm(left) + std::norm(right)) / static_cast<double>(frameCount);
  }
  return energy;
}

}  // namespace

bool isSingleCycle(std::span<const float> frames) {
  const size_t frameCount = frames.size() / 2;
  if (frameCount < kMinCycleFrames || frameCount > kMaxCycleFrames) {
    return false;
  }
  const std::vector<float> values = removeDc(frames);
  const double meanSquare = measureLevels(values).meanSquare;
  if (std::has_single_bit(frameCount) || frameCount == kCommonCycleFrames) {
    return meanSquare > 0;
  }
  // A click or an excerpt as short oscillates many times, and a thump dies away.
  const double energy = meanSquare * static_cast<double>(values.size());
  return measureLowHarmonicEnergy(values) > kMinLowHarmonicShare * energy &&
         measureLevels(std::span(values).last(values.size() / 3)).meanSquare >
             kMinEndingPowerShare * meanSquare;
}

std::vector<float> repeatCycle(std::span<const float> frames) {
  const std::vector<float> cycle = removeDc(frames);
  const double cycleRate = kCycleHz * static_cast<double>(cycle.size()) / 2;
  Resampler resampler(static_cast<int>(std::lround(cycleRate)), kSampleBaseRate);
  std::vector<float> tone;
  while (static_cast<double>(tone.size()) < 2 * kCycleToneSeconds * kSampleBaseRate) {
    resampler.process(cycle, tone);
  }
  tone.resize(static_cast<size_t>(2 * kCycleToneSeconds * kSampleBaseRate));
  return tone;
}

void setCyclePitch(std::span<AnalysisPoint> points, std::span<PitchPoint> track) {
  for (size_t index = 0; index < points.size(); ++index) {
    const double cycles = kCycleHz * static_cast<double>(index) / kAnalysisRate;
    points[index].frequencyHz = kCycleHz;
    points[index].phase = static_cast<float>(cycles - std::floor(cycles));
  }
  for (size_t index = 0; index < track.size(); ++index) {
    track[index] = {kCycleHz * static_cast<double>(index) / kPitchTrackRate,
                    static_cast<float>(kCycleHz), 1};
  }
}

}  // namespace sirocco
