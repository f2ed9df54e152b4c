#include "dsp/Sample.h"

#include <algorithm>
#include <cmath>
#include <memory>

namespace sirocco {
namespace {

// 68/96 is within 3 cents of half an octave, and keeps the ratios between levels small rationals.
double getLevelRate(int levelIndex) {
  return std::ldexp(levelIndex % 2 == 0 ? 96000.0 : 68000.0, -(levelIndex / 2));
}

size_t getGuardedValueCount(const MipLevel& level) {
  return 2 * static_cast<size_t>(level.frameCount + 2 * kMipGuardFrames);
}

}  // namespace

Sample::Sample(int frameCount) : frameCount_(frameCount) {
  // One point more than the duration needs absorbs rounding at the end of the sample.
  const auto pointCount = static_cast<size_t>(getDurationSeconds() * kAnalysisRate) + 2;
  storageSize_ = pointCount * sizeof(AnalysisPoint) + sizeof(SampleSummary);
  for (int index = 0; index < kMipLevelCount; ++index) {
    MipLevel& level = levels_[index];
    level.rate = getLevelRate(index);
    level.frameCount = static_cast<int>(std::ceil(frameCount * level.rate / kSampleBaseRate));
    storageSize_ += getGuardedValueCount(level) * sizeof(int16_t);
  }
  // Left uninitialized, so that a page takes memory only once it is filled.
  storage_.reset(new std::byte[storageSize_]);

  // The parts are in descending order of alignment.
  analysis_ = {reinterpret_cast<AnalysisPoint*>(storage_.get()), pointCount};
  std::uninitialized_value_construct(analysis_.begin(), analysis_.end());
  summary_ = new (analysis_.data() + pointCount) SampleSummary;
  auto* values = reinterpret_cast<int16_t*>(summary_ + 1);
  for (MipLevel& level : levels_) {
    level.frames = values + ptrdiff_t{2} * kMipGuardFrames;
    values += getGuardedValueCount(level);
  }
}

double Sample::getPhase(double seconds) const {
  const AnalysisPoint& point = getAnalysis(seconds);
  const double pointSeconds = std::trunc(seconds * kAnalysisRate) / kAnalysisRate;
  return point.phase + point.frequencyHz * (seconds - pointSeconds);
}

double Sample::getSteadyFrequency(double seconds, double radiusSeconds) const {
  constexpr int kProbesPerSide = 4;
  constexpr double kHalfSemitone = 0.03;
  const double centerHz = getAnalysis(seconds).frequencyHz;
  std::array<double, 2 * kProbesPerSide + 1> frequencies{};
  int matchCount = 0;
  for (int probe = -kProbesPerSide; probe <= kProbesPerSide; ++probe) {
    const double probeSeconds = seconds + radiusSeconds * probe / kProbesPerSide;
    const double hz = getAnalysis(std::clamp(probeSeconds, 0.0, getDurationSeconds())).frequencyHz;
    if (std::abs(hz - centerHz) <= kHalfSemitone * centerHz) {
      frequencies[matchCount++] = hz;
    }
  }
  const auto median = frequencies.begin() + matchCount / 2;
  std::nth_element(frequencies.begin(), median, frequencies.begin() + matchCount);
  return *median;
}

}  // namespace sirocco
