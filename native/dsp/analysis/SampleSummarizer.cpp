#include "dsp/analysis/SampleSummarizer.h"

#include <algorithm>
#include <cmath>
#include <vector>

#include "dsp/analysis/BeatFinder.h"
#include "dsp/analysis/Loudness.h"
#include "dsp/analysis/NoteFinder.h"
#include "dsp/analysis/PitchStatistics.h"
#include "dsp/analysis/Signal.h"
#include "dsp/analysis/SingleCycle.h"
#include "dsp/analysis/Spectrum.h"
#include "dsp/analysis/WaveformLevels.h"

namespace sirocco {
namespace {

// A millisecond whose peak is 46 dB below the sample's is silence.
constexpr float kMinSoundPeak = 0.005f;
// The consonants before the first vowel and after the last.
constexpr double kVoiceLeadSeconds = 0.15;
constexpr double kVoiceTailSeconds = 0.3;
// Where the window of a default grain peaks.
constexpr double kDefaultGrainPeakSeconds = 0.1;
// What most programs write when no root was set, and how far the sound may be from it.
constexpr float kDefaultDeclaredRoot = 60;
constexpr float kMaxDefaultRootErrorSemitones = 0.75f;

constexpr double kMinGridEvidence = 7;
constexpr size_t kMinLoopOnsetCount = 4;
// Speech and singing glide for more of their time than this; instruments, for less.
constexpr double kMinVoiceGlideShare = 0.38;
// In points of the envelope: the span after an onset, and the part of it in which a hit peaks.
constexpr size_t kEventPoints = 90;
constexpr int kMaxHitAttackPoints = 25;
constexpr double kMinPercussiveShare = 0.6;
constexpr double kMinVoiceClearShare = 0.35;
constexpr double kMinNoisyVoiceClearShare = 0.15;
constexpr double kMinNoisyVoiceGlideShare = 0.25;
constexpr float kMinPauseAmplitudeRatio = 4;
constexpr double kMinNoteClarity = 0.9;
constexpr double kMinNoteHeldShare = 0.9;
constexpr double kMinVaryingShare = 0.1;

// What decides a sample's kind.
struct SampleFeatures {
  Spectrum spectrum;
  PitchStatistics pitch;
  std::optional<double> heldPitch;
  std::vector<double> notesHz;
  BeatGrid grid;
};

// True if the same partials sound throughout. The more tonal, the more a sound may change.
bool hasSteadyPartials(const Spectrum& spectrum) {
  return (spectrum.tonality > 0.6 && spectrum.stationarity > 0.83) ||
         (spectrum.tonality > 0.95 && spectrum.stationarity > 0.75);
}

// True for one pitch, even if wide vibrato smears its partials.
bool hasOnePitch(const SampleFeatures& features) {
  const PitchStatistics& pitch = features.pitch;
  return features.heldPitch && pitch.heldShare > kMinNoteHeldShare &&
         pitch.voicedShare * pitch.clarity > kMinNoteClarity;
}

bool isPeriodSubharmonic(const SampleFeatures& features) {
  constexpr double kMinSemitones = 2;
  return features.heldPitch && !features.notesHz.empty() &&
         *features.heldPitch < convertHzToNote(features.notesHz.front()) - kMinSemitones;
}

// Returns the share of the onsets, by strength, that peak at once, as hits do and syllables do not.
double measurePercussiveShare(const Sample& sample) {
  const std::span<const WaveformLevels> envelope = sample.getEnvelope();
  double totalStrength = 0;
  double percussiveStrength = 0;
  for (const Onset& onset : sample.getOnsets()) {
    const auto rest = envelope.subspan(static_cast<size_t>(onset.seconds * kEnvelopeRate));
    const auto event = rest.first(std::min(rest.size(), kEventPoints));
    const auto attackPoints =
        std::ranges::max_element(event, {}, &WaveformLevels::peak) - event.begin();
    totalStrength += onset.strength;
    percussiveStrength += attackPoints < kMaxHitAttackPoints ? onset.strength : 0;
  }
  return totalStrength > 0 ? percussiveStrength / totalStrength : 0;
}

bool hasPauses(const Sample& sample) {
  std::vector<float> amplitudes;
  for (const AnalysisPoint& point : sample.getAnalysisPoints()) {
    amplitudes.push_back(point.amplitude);
  }
  std::ranges::sort(amplitudes);
  const size_t tenthCount = amplitudes.size() / 10;
  return amplitudes[amplitudes.size() - 1 - tenthCount] >
         kMinPauseAmplitudeRatio * amplitudes[2 * tenthCount];
}

// A voice in noise is less clear, but unlike a crowd it glides, and it pauses.
bool isVoice(const Sample& sample, const PitchStatistics& pitch) {
  return pitch.clearShare >= kMinVoiceClearShare ||
         (pitch.clearShare >= kMinNoisyVoiceClearShare &&
          pitch.glideShare >= kMinNoisyVoiceGlideShare && hasPauses(sample));
}

SampleKind classifySample(const Sample& sample, const SampleFeatures& features) {
  const bool isPercussive = measurePercussiveShare(sample) > kMinPercussiveShare;
  const bool isSpokenOrSung = features.pitch.glideShare >= kMinVoiceGlideShare && !isPercussive;
  // Counting and singing keep time too.
  const bool canBeLoop = sample.getOnsets().size() >= kMinLoopOnsetCount && !isSpokenOrSung;
  if (canBeLoop && features.grid.evidence >= kMinGridEvidence) {
    return SampleKind::kLoop;
  }
  if (hasSteadyPartials(features.spectrum)) {
    // Wide vibrato splits a partial in two, but a chord repeats only at a subharmonic.
    if (features.notesHz.size() > 1 && (!hasOnePitch(features) || isPeriodSubharmonic(features))) {
      return SampleKind::kChord;
    }
    if (features.heldPitch || !features.notesHz.empty()) {
      return SampleKind::kNote;
    }
  }
  if (hasOnePitch(features)) {
    return SampleKind::kNote;
  }
  if (canBeLoop && isCutToTempo(sample.getDurationSeconds())) {
    return SampleKind::kLoop;
  }
  if (isPercussive && sample.getOnsets().size() == 1) {
    return features.heldPitch ? SampleKind::kNote : SampleKind::kTexture;
  }
  return isVoice(sample, features.pitch) ? SampleKind::kVoice : SampleKind::kTexture;
}

std::optional<double> choosePitch(SampleKind kind, const SampleFeatures& features) {
  if (kind == SampleKind::kVoice) {
    return features.pitch.median;
  }
  // The period is more exact than a partial, where it is the note's own.
  const bool isPeriodTheNote =
      features.heldPitch && kind != SampleKind::kChord &&
      !(isPeriodSubharmonic(features) && hasSteadyPartials(features.spectrum));
  if (isPeriodTheNote || features.notesHz.empty()) {
    return features.heldPitch;
  }
  return convertHzToNote(features.notesHz.front());
}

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

SampleFeatures measureFeatures(const Sample& sample, double strongSeconds) {
  SampleFeatures features{
      .spectrum = measureSpectrum(sample),
      .pitch = measurePitchStatistics(sample),
      .heldPitch = findHeldPitch(sample, strongSeconds + kDefaultGrainPeakSeconds),
      .notesHz = {},
      .grid = findBeatGrid(sample.getOnsets(), sample.getDurationSeconds())};
  const std::optional<double> periodHz =
      features.heldPitch ? std::optional(convertNoteToHz(*features.heldPitch)) : std::nullopt;
  features.notesHz = findNotes(features.spectrum.partials, periodHz);
  return features;
}

}  // namespace

SampleSummary summarizeSample(const Sample& sample, std::optional<float> declaredRoot) {
  SampleSummary summary = summarizeLevels(sample);
  const SampleFeatures features = measureFeatures(sample, summary.strongSeconds);
  const PitchStatistics& pitch = features.pitch;
  summary.kind = classifySample(sample, features);
  summary.pitch = choosePitch(summary.kind, features);
  summary.root = chooseRoot(summary, declaredRoot);
  summary.isPitchVarying = pitch.clarity > kMinNoteClarity && pitch.detunedShare > kMinVaryingShare;
  const size_t noteCount = std::min(features.notesHz.size(), summary.chordFrequenciesHz.size());
  std::copy_n(features.notesHz.begin(), noteCount, summary.chordFrequenciesHz.begin());

  if (summary.kind == SampleKind::kVoice) {
    // Room noise is above the threshold of silence.
    summary.startSeconds = std::max(summary.startSeconds, pitch.firstSeconds - kVoiceLeadSeconds);
    summary.endSeconds = std::min(summary.endSeconds, pitch.lastSeconds + kVoiceTailSeconds);
  }
  summary.beatCount = estimateBeatCount(summary.endSeconds - summary.startSeconds);
  if (summary.kind == SampleKind::kLoop) {
    const bool isGridSure = features.grid.evidence >= kMinGridEvidence;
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
