#include "dsp/SampleBuilder.h"

#include <algorithm>
#include <cmath>

#include "dsp/Mipmap.h"
#include "dsp/SampleAnalysis.h"
#include "dsp/analysis/AlignmentTracker.h"
#include "dsp/analysis/BandPowers.h"
#include "dsp/analysis/OnsetDetector.h"
#include "dsp/analysis/PitchTracker.h"

namespace sirocco {
namespace {

constexpr size_t kReservedValueCount = size_t{2} * 61 * kSampleBaseRate;
// Normalization adds at most 60 dB, so that dither does not become full-scale noise.
constexpr float kMinNormalizedPeak = 1e-3f;

}  // namespace

SampleBuilder::SampleBuilder(int sourceRate) : resampler_(sourceRate, kSampleBaseRate) {
  // Growth would hold two copies at once, whereas unused capacity is never paged in.
  baseFrames_.reserve(kReservedValueCount);
}

void SampleBuilder::append(std::span<const float> frames) {
  for (const float value : frames) {
    sourcePeak_ = std::max(sourcePeak_, std::abs(value));
  }
  resampler_.process(frames, baseFrames_);
}

std::unique_ptr<Sample> SampleBuilder::finish() {
  resampler_.finish(baseFrames_);
  if (baseFrames_.empty()) {
    return nullptr;
  }
  auto sample = std::make_unique<Sample>(static_cast<int>(baseFrames_.size() / 2));
  SampleSummary& summary = *sample->summary_;

  summary.peaks = measurePeaks(baseFrames_);
  const float peak =
      std::max({*std::ranges::max_element(summary.peaks), sourcePeak_, kMinNormalizedPeak});
  for (float& slicePeak : summary.peaks) {
    slicePeak /= peak;
  }
  summary.audiblePosition = findAudiblePosition(summary.peaks, sample->getDurationSeconds());
  measureAmplitudes(baseFrames_, 1 / peak, sample->analysis_);

  fillFinestLevel(baseFrames_, kMipFullScale / peak, sample->levels_[0]);
  // Freed before the other levels are filled, so that it does not add to the peak memory.
  baseFrames_ = std::vector<float>();
  fillCoarserLevels(sample->levels_);

  trackAlignment(*sample, sample->analysis_);
  trackPitch(*sample, sample->pitchTrack_);
  const std::vector<Onset> onsets = detectOnsets(measureBandPowers(*sample));
  std::ranges::copy(onsets, sample->onsets_.begin());
  summary.onsetCount = static_cast<int>(onsets.size());
  detectRoot(sample->analysis_, sample->getDurationSeconds(), summary);
  return sample;
}

}  // namespace sirocco
