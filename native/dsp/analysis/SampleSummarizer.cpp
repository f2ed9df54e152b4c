#include "dsp/analysis/SampleSummarizer.h"

#include <algorithm>
#include <cmath>

#include "dsp/analysis/KindClassifier.h"
#include "dsp/analysis/Loudness.h"
#include "dsp/analysis/Signal.h"
#include "dsp/analysis/SingleCycle.h"
#include "dsp/analysis/WaveformLevels.h"

namespace sirocco {
namespace {

// A millisecond whose peak is 46 dB below the sample's is silence.
constexpr float kMinSoundPeak = 0.005f;
// The consonants before the first vowel and after the last.
constexpr double kVoiceLeadSeconds = 0.15;
constexpr double kVoiceTailSeconds = 0.3;
// What most programs write when no root was set, and how far the sound may be from it.
constexpr float kDefaultDeclaredRoot = 60;
constexpr float kMaxDefaultRootErrorSemitones = 0.75f;

std::optional<float> chooseRoot(const SampleSummary& summary, std::optional<float> declaredRoot) {
  const bool isPitched = summary.kind != SampleKind::kLoop && summary.kind != SampleKind::kTexture;
  const std::optional<float> measuredRoot = isPitched ? summary.pitch : std::nullopt;
  const bool isDefaultWrong = declaredRoot == kDefaultDeclaredRoot &&
                              (!measuredRoot || std::abs(*measuredRoot - kDefaultDeclaredRoot) >
                                                    kMaxDefaultRootErrorSemitones);
  return declaredRoot && !isDefaultWrong ? declaredRoot : measuredRoot;
}

// Sets the start and the end to those of the sound, or of the sample if it is silent.
void trimSilence(const Sample& sample, SampleSummary& summary) {
  const std::span<const WaveformLevels> envelope = sample.getEnvelope();
  const auto isSound = [](const WaveformLevels& point) { return point.peak >= kMinSoundPeak; };
  const auto first = std::ranges::find_if(envelope, isSound);
  summary.endSeconds = sample.getDurationSeconds();
  if (first != envelope.end()) {
    const auto end = std::find_if(envelope.rbegin(), envelope.rend(), isSound).base();
    summary.startSeconds = static_cast<double>(first - envelope.begin()) / kEnvelopeRate;
    summary.endSeconds =
        std::min(summary.endSeconds, static_cast<double>(end - envelope.begin()) / kEnvelopeRate);
  }
}

// Returns what does not depend on the kind.
SampleSummary summarizeLevels(const Sample& sample) {
  SampleSummary summary;
  measureColumns(sample, 0, sample.getDurationSeconds(), summary.peaks, summary.rmsLevels);
  trimSilence(sample, summary);
  const Loudness loudness(sample);
  summary.strongSeconds = loudness.findStrongStart(summary.startSeconds, summary.endSeconds);
  summary.loudnessLufs = loudness.measureIntegrated();
  summary.strongLoudnessLufs = loudness.measureGrain(summary.strongSeconds);
  return summary;
}

}  // namespace

SampleSummary summarizeSample(const Sample& sample, std::optional<float> declaredRoot) {
  SampleSummary summary = summarizeLevels(sample);
  const SampleFeatures features = measureFeatures(sample, summary.strongSeconds);
  const PitchStatistics& pitch = features.pitch;
  summary.kind = classifySample(sample, features);
  summary.pitch = choosePitch(summary.kind, features);
  summary.root = chooseRoot(summary, declaredRoot);
  summary.isPitchVarying = isPitchVarying(features);
  const size_t noteCount = std::min(features.notesHz.size(), summary.chordFrequenciesHz.size());
  std::copy_n(features.notesHz.begin(), noteCount, summary.chordFrequenciesHz.begin());

  if (summary.kind == SampleKind::kVoice) {
    // Room noise is above the threshold of silence.
    summary.startSeconds = std::max(summary.startSeconds, pitch.firstSeconds - kVoiceLeadSeconds);
    summary.endSeconds = std::min(summary.endSeconds, pitch.lastSeconds + kVoiceTailSeconds);
  }
  summary.beatCount = estimateBeatCount(summary.endSeconds - summary.startSeconds);
  if (summary.kind == SampleKind::kLoop) {
    const bool isGridSure = features.grid.isSure();
    summary.startSeconds = isGridSure ? features.grid.startSeconds : 0;
    summary.endSeconds = isGridSure ? features.grid.endSeconds : sample.getDurationSeconds();
    summary.beatCount =
        isGridSure ? features.grid.beatCount : estimateBeatCount(summary.endSeconds);
  }
  return summary;
}

SampleSummary summarizeSingleCycle(const Sample& sample) {
  SampleSummary summary = summarizeLevels(sample);
  summary.kind = SampleKind::kNote;
  summary.isSingleCycle = true;
  summary.pitch = kCycleNote;
  summary.root = kCycleNote;
  summary.chordFrequenciesHz = {static_cast<float>(convertNoteToHz(kCycleNote))};
  return summary;
}

}  // namespace sirocco
