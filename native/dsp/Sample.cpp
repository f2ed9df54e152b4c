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

// Constructs `count` values at `address`, and advances it past them.
template <typename Value>
std::span<Value> constructValues(std::byte*& address, size_t count) {
  const std::span values(reinterpret_cast<Value*>(address), count);
  std::uninitialized_value_construct(values.begin(), values.end());
  address += values.size_bytes();
  return values;
}

}  // namespace

Sample::Sample(int frameCount) : frameCount_(frameCount) {
  // One point more than the duration needs absorbs rounding at the end of the sample.
  const auto countPoints = [&](double rate) {
    return static_cast<size_t>(getDurationSeconds() * rate) + 2;
  };
  const size_t analysisCount = countPoints(kAnalysisRate);
  const size_t pitchCount = countPoints(kPitchTrackRate);
  const size_t maxOnsetCount = countPoints(1 / kMinOnsetIntervalSeconds);
  const size_t envelopeCount = countPoints(kEnvelopeRate);
  storageSize_ = analysisCount * sizeof(AnalysisPoint) + pitchCount * sizeof(PitchPoint) +
                 maxOnsetCount * sizeof(Onset) + sizeof(SampleSummary) +
                 envelopeCount * sizeof(WaveformLevels) + sizeof(int);
  for (int index = 0; index < kMipLevelCount; ++index) {
    MipLevel& level = levels_[index];
    level.rate = getLevelRate(index);
    level.frameCount = static_cast<int>(std::ceil(frameCount * level.rate / kSampleBaseRate));
    storageSize_ += getGuardedValueCount(level) * sizeof(int16_t);
  }
  // Left uninitialized, so that a page takes memory only once it is filled.
  storage_.reset(new std::byte[storageSize_]);

  // The parts are in descending order of alignment.
  std::byte* address = storage_.get();
  analysis_ = constructValues<AnalysisPoint>(address, analysisCount);
  pitchTrack_ = constructValues<PitchPoint>(address, pitchCount);
  onsets_ = constructValues<Onset>(address, maxOnsetCount);
  summary_ = constructValues<SampleSummary>(address, 1).data();
  envelope_ = constructValues<WaveformLevels>(address, envelopeCount);
  onsetCount_ = constructValues<int>(address, 1).data();
  auto* values = reinterpret_cast<int16_t*>(address);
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

double Sample::getCycles(double seconds) const {
  const size_t index = getPitchIndex(seconds);
  const PitchPoint& point = pitchTrack_[index];
  return point.cycles +
         point.frequencyHz * (seconds - static_cast<double>(index) / kPitchTrackRate);
}

double Sample::findSecondsAtCycles(double cycles, double nearSeconds) const {
  size_t index = getPitchIndex(nearSeconds);
  while (index > 0 && pitchTrack_[index].cycles > cycles) {
    --index;
  }
  while (index + 1 < pitchTrack_.size() && pitchTrack_[index + 1].cycles <= cycles) {
    ++index;
  }
  const PitchPoint& point = pitchTrack_[index];
  return static_cast<double>(index) / kPitchTrackRate + (cycles - point.cycles) / point.frequencyHz;
}

}  // namespace sirocco
