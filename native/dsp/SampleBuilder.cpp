#include "dsp/SampleBuilder.h"

#include <algorithm>
#include <cmath>

#include "dsp/Mipmap.h"
#include "dsp/analysis/AlignmentTracker.h"
#include "dsp/analysis/OnsetDetector.h"
#include "dsp/analysis/PitchTracker.h"
#include "dsp/analysis/SampleSummarizer.h"
#include "dsp/analysis/SingleCycle.h"
#include "dsp/analysis/WaveformLevels.h"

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
  sourcePeak_ = std::max(sourcePeak_, measureLevels(frames).peak);
  if (firstFrames_.size() / 2 <= kMaxCycleFrames) {
    firstFrames_.insert(firstFrames_.end(), frames.begin(), frames.end());
  }
  resampler_.process(frames, baseFrames_);
}

std::unique_ptr<Sample> SampleBuilder::finish(std::optional<float> declaredRoot) {
  if (isSingleCycle(firstFrames_)) {
    return createSingleCycleSample();
  }
  resampler_.finish(baseFrames_);
  if (baseFrames_.empty()) {
    return nullptr;
  }
  std::unique_ptr<Sample> sample = createUnanalyzedSample();
  trackAlignment(*sample, sample->analysis_);
  trackPitch(*sample, sample->pitchTrack_);
  const std::vector<Onset> onsets = detectOnsets(*sample);
  std::ranges::copy(onsets, sample->onsets_.begin());
  *sample->onsetCount_ = static_cast<int>(onsets.size());
  *sample->summary_ = summarizeSample(*sample, declaredRoot);
  return sample;
}

// Returns a sample with the mipmaps, envelope and amplitudes of baseFrames_, which it frees.
std::unique_ptr<Sample> SampleBuilder::createUnanalyzedSample() {
  auto sample = std::make_unique<Sample>(static_cast<int>(baseFrames_.size() / 2));
  const float peak = std::max({measureLevels(baseFrames_).peak, sourcePeak_, kMinNormalizedPeak});
  measureEnvelope(baseFrames_, 1 / peak, sample->envelope_);
  measureAmplitudes(baseFrames_, 1 / peak, sample->analysis_);
  fillFinestLevel(baseFrames_, kMipFullScale / peak, sample->levels_[0]);
  // Freed before the other levels are filled, so that it does not add to the peak memory.
  baseFrames_ = std::vector<float>();
  fillCoarserLevels(sample->levels_);
  return sample;
}

std::unique_ptr<Sample> SampleBuilder::createSingleCycleSample() {
  baseFrames_ = repeatCycle(firstFrames_);
  sourcePeak_ = 0;
  std::unique_ptr<Sample> sample = createUnanalyzedSample();
  setCyclePitch(sample->analysis_, sample->pitchTrack_);
  *sample->summary_ = summarizeSingleCycle(*sample);
  return sample;
}

}  // namespace sirocco
