#include "dsp/analysis/KindClassifier.h"

#include <algorithm>

#include "dsp/analysis/NoteFinder.h"
#include "dsp/analysis/Signal.h"

namespace sirocco {
namespace {

// Where the window of a default grain peaks.
constexpr double kDefaultGrainPeakSeconds = 0.1;
constexpr size_t kMinLoopOnsetCount = 4;

// In points of the envelope: the span after an onset, and the part of it in which a hit peaks.
constexpr size_t kEventPoints = 90;
constexpr int kMaxHitAttackPoints = 25;
constexpr double kMinPercussiveShare = 0.6;

// The thresholds of PitchStatistics.
constexpr double kMinVoiceGlideShare = 0.38;
constexpr double kMinVoiceClearShare = 0.35;
constexpr double kMinNoisyVoiceClearShare = 0.15;
constexpr double kMinNoisyVoiceGlideShare = 0.25;
constexpr double kMinNoteClarity = 0.9;
constexpr double kMinNoteHeldShare = 0.9;
constexpr double kMinVaryingShare = 0.1;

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

// True if the loudest tenth is 12 dB above the quietest fifth.
bool hasPauses(const Sample& sample) {
  constexpr float kMinPauseAmplitudeRatio = 4;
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

}  // namespace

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

SampleKind classifySample(const Sample& sample, const SampleFeatures& features) {
  const bool isPercussive = measurePercussiveShare(sample) > kMinPercussiveShare;
  const bool hasVoice = isVoice(sample, features.pitch);
  const bool hasPattern = sample.getOnsets().size() >= kMinLoopOnsetCount;
  const bool isCut = isCutToTempo(sample.getDurationSeconds());
  // Counting and singing keep time too.
  const bool isSpokenOrSung =
      hasVoice && features.pitch.glideShare >= kMinVoiceGlideShare && !isPercussive;
  if (hasPattern && features.grid.isSure() && (isCut || !isSpokenOrSung)) {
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
  if (hasPattern && isCut && !isSpokenOrSung) {
    return SampleKind::kLoop;
  }
  if (isPercussive && sample.getOnsets().size() == 1) {
    return features.heldPitch ? SampleKind::kNote : SampleKind::kTexture;
  }
  return hasVoice ? SampleKind::kVoice : SampleKind::kTexture;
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

bool isPitchVarying(const SampleFeatures& features) {
  return features.pitch.clarity > kMinNoteClarity && features.pitch.detunedShare > kMinVaryingShare;
}

}  // namespace sirocco
