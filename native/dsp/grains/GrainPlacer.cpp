#include "dsp/grains/GrainPlacer.h"

#include <algorithm>
#include <cmath>

#include "dsp/grains/ChordAlignment.h"

namespace sirocco {
namespace {

constexpr double kMaxJitterSeconds = 0.03;
constexpr double kMinRandomSpreadSeconds = 0.005;
// Below this rate the repeats of an attack are heard as a rhythm, not as a pitch.
constexpr double kMinPitchedGrainRate = 20;
// Aligned grains add their amplitudes and jittered ones their powers, so aligning this many times
// the root of the overlap keeps a chord's notes within a few decibels of its other partials.
constexpr double kChordAlignedCountFactor = 2;

// Returns no notes unless the sample is a chord.
std::span<const float> getChordNotes(const PlaybackRun& run) {
  if (run.getKind() != SampleKind::kChord) {
    return {};
  }
  const auto& frequenciesHz = run.sample.getSummary().chordFrequenciesHz;
  return {frequenciesHz.begin(), std::ranges::find(frequenciesHz, 0.0f)};
}

// Returns the point at `fraction` of a spread around `center`. The spread slides to fit `range`;
// clamping each point would pile them up at its ends.
double spreadInRange(double center, double spread, float fraction, const SampleRange& range) {
  spread = std::min(spread, range.getLength());
  return std::max(range.start, std::min(center - spread / 2, range.end - spread)) +
         spread * fraction;
}

}  // namespace

GrainPlacer::GrainPlacer(const PlaybackRun& run, const OnsetLock& onsetLock,
                         const VoicePhase& phase)
    : run_(run),
      onsetLock_(onsetLock),
      phase_(phase),
      playbackRatio_(run.transposer.getPlaybackRatio()) {
  if (run.params.retune > 0) {
    const double playhead = run.scanner.getSeconds(0);
    retuneFactor_ = run.transposer.getRetuneFactor(playhead);
    alignFrequencyHz_ = run.transposer.getRetunedFrequency(playhead);
  } else if (run.params.grainAlign) {
    const double frequencyHz = findAlignFrequency();
    alignFrequencyHz_ = keepsChordInTune(getChordNotes(run), frequencyHz) ? frequencyHz : 0;
  }
}

// A grain lasts no longer than the region does, at the sample's speed or at its own.
double GrainPlacer::getMaxLength(float pitchFactor) const {
  const double regionSeconds = run_.scanner.getRegion().getLength();
  // Alignment needs a margin of one period.
  const double period = alignFrequencyHz_ > 0 ? retuneFactor_ / alignFrequencyHz_ : 0;
  const double readableSeconds = regionSeconds - std::min(period, regionSeconds / 2);
  return std::min(regionSeconds,
                  readableSeconds / (playbackRatio_ * pitchFactor * std::max(retuneFactor_, 1.0)));
}

void GrainPlacer::placeGrain(Grain& grain, const GrainTimes& times, double overlap,
                             float spreadFraction) const {
  if (const std::optional<ReadHead>& sharedHead = onsetLock_.getSharedHead()) {
    grain.head = *sharedHead;
    grain.coherence = Coherence::kJoined;
    return;
  }
  if (run_.params.retune > 0 && placeRetunedGrain(grain, times, spreadFraction)) {
    return;
  }
  const double ratio = playbackRatio_ * grain.pitchFactor;
  const double velocity = grain.head.direction * ratio;
  const SampleRange starts =
      onsetLock_.getStartRange(ratio, times.onset, times.length)
          .value_or(getStartRange(times.length * ratio, grain.head.direction));
  const Alignment alignment = chooseAlignment(grain, times, overlap);

  double spread = run_.getSpreadSeconds();
  if (alignment == Alignment::kJitter || alignment == Alignment::kChord) {
    // Jitter breaks up the comb, which vanishes anyway as the scan reaches the grains' own speed.
    spread = std::max(spread, kMaxJitterSeconds * std::min(1.0, 4 * run_.getSlip(velocity)));
  }
  double start = spreadInRange(getStartCenter(times, velocity), spread, spreadFraction, starts);
  if (alignment == Alignment::kPitch) {
    start = alignToPitch(grain, times, start, starts);
  } else if (alignment == Alignment::kChord) {
    const double playedSeconds = phase_.seconds + playbackRatio_ * times.onset;
    start = findChordStart(getChordNotes(run_), velocity / playbackRatio_ * playedSeconds, start,
                           starts);
  } else if (run_.areGrainsJoined(velocity)) {
    grain.coherence = Coherence::kJoined;
  } else {
    grain.isStartRandom = std::min(spread, starts.getLength()) >= kMinRandomSpreadSeconds;
  }
  grain.head.seconds = std::clamp(start, starts.start, starts.end) - velocity * times.onset;
}

VoicePhase GrainPlacer::getNextPhase() const {
  const double stepSeconds = playbackRatio_ * run_.runSeconds;
  VoicePhase phase = phase_;
  // The grains that follow the shared head continue its phase.
  if (const std::optional<ReadHead>& sharedHead = onsetLock_.getSharedHead()) {
    phase = {run_.sample.getPhase(run_.clampToSample(sharedHead->seconds)), sharedHead->seconds};
  }
  return {phase.cycles + alignFrequencyHz_ * stepSeconds, phase.seconds + stepSeconds};
}

// Returns the fundamental under the window's peak, for a grain with no random offsets.
double GrainPlacer::findAlignFrequency() const {
  const float direction = run_.params.direction == GrainDirection::kReverse ? -1 : 1;
  const double lengthSeconds = std::min(run_.params.lengthMs / 1000.0, getMaxLength(1));
  const double span = lengthSeconds * playbackRatio_;
  const SampleRange starts = getStartRange(span, direction);
  const double start = std::clamp(run_.scanner.getSeconds(0), starts.start, starts.end);
  const double attackSeconds = computeAttackSeconds(lengthSeconds, run_.params.shape);
  return run_.sample.getSteadyFrequency(
      run_.clampToSample(start + direction * playbackRatio_ * attackSeconds), span / 4);
}

GrainPlacer::Alignment GrainPlacer::chooseAlignment(const Grain& grain, const GrainTimes& times,
                                                    double overlap) const {
  const double velocity = grain.head.direction * playbackRatio_ * grain.pitchFactor;
  if (!run_.params.grainAlign || run_.areGrainsJoined(velocity)) {
    return Alignment::kNone;
  }
  const bool isPitched = alignFrequencyHz_ > 0 && run_.params.retune == 0;
  if (run_.params.getGrainRate() < kMinPitchedGrainRate) {
    // Moving the start would move the repeats of an attack, or cut it off.
    const double start = run_.scanner.getSeconds(times.onset);
    const auto [first, last] = std::minmax({start, start + velocity * times.length});
    const bool hasAttack = run_.hasOnsetIn({first - kMaxJitterSeconds / 2, last});
    const bool isSeparate = overlap <= 1;
    if (isPitched ? hasAttack && isSeparate : hasAttack || isSeparate) {
      return Alignment::kNone;
    }
  }
  if (isPitched) {
    return Alignment::kPitch;
  }
  const bool isChord = !getChordNotes(run_).empty();
  return isChord && grain.id < kChordAlignedCountFactor / std::sqrt(overlap) ? Alignment::kChord
                                                                             : Alignment::kJitter;
}

// Returns the starts from which a grain that reads `spanSeconds` stays inside the region.
SampleRange GrainPlacer::getStartRange(double spanSeconds, float direction) const {
  const SampleRange& region = run_.scanner.getRegion();
  const double first = region.start + (direction > 0 ? 0 : spanSeconds);
  return {first, first + std::max(0.0, region.getLength() - spanSeconds)};
}

// A grain starts at the playhead. Retune moves it so that its peak is there instead: grains read
// at different speeds, and the words must keep their timing.
double GrainPlacer::getStartCenter(const GrainTimes& times, double velocity) const {
  const double peakError = (velocity - run_.scanner.getSpeed()) * times.attack;
  return run_.scanner.getSeconds(times.onset) - run_.params.retune * peakError;
}

// Returns the voice's phase as `grain` plays it, `delaySeconds` after the start of the run.
double GrainPlacer::getVoiceCycles(const Grain& grain, double delaySeconds) const {
  const double cycles = phase_.cycles + alignFrequencyHz_ * playbackRatio_ * delaySeconds;
  return grain.head.direction * grain.pitchFactor * cycles;
}

// A retuned grain passes the cycles of the pitch track at a constant rate, so it is placed in
// cycles. Returns false if the grain would read nothing voiced.
bool GrainPlacer::placeRetunedGrain(Grain& grain, const GrainTimes& times,
                                    float spreadFraction) const {
  const Sample& sample = run_.sample;
  const SampleRange& region = run_.scanner.getRegion();
  const double plainVelocity = grain.head.direction * playbackRatio_ * grain.pitchFactor;
  const double velocity = plainVelocity * retuneFactor_;
  const double peak = spreadInRange(getStartCenter(times, velocity) + velocity * times.attack,
                                    run_.getSpreadSeconds(), spreadFraction, region);
  const auto isVoiced = [&](double delaySeconds) {
    return sample.getPitchPoint(peak + plainVelocity * delaySeconds).voicing > 0;
  };
  const double decay = times.length - times.attack;
  if (!isVoiced(0) && !isVoiced(-2 * times.attack / 3) && !isVoiced(2 * decay / 3)) {
    return false;
  }

  const double cyclesPerSecond = plainVelocity * run_.transposer.getRetunedFrequency(peak);
  const double spanCycles = cyclesPerSecond * times.length;
  const double minCycles = sample.getCycles(region.start) - std::min(spanCycles, 0.0);
  const double maxCycles = sample.getCycles(region.end) - std::max(spanCycles, 0.0);
  const double attackCycles = cyclesPerSecond * times.attack;
  double startCycles = sample.getCycles(peak) - attackCycles;
  startCycles = std::max(minCycles + 0.5, std::min(startCycles, maxCycles - 0.5));
  if (run_.params.grainAlign) {
    const double voiceCycles = getVoiceCycles(grain, times.onset + times.attack);
    startCycles += std::remainder(voiceCycles - attackCycles - startCycles, 1.0);
    grain.coherence = Coherence::kAligned;
  }
  grain.head.seconds =
      sample.findSecondsAtCycles(startCycles - cyclesPerSecond * times.onset, peak);
  grain.retuneFactor = run_.transposer.getRetuneFactor(grain.head.seconds);
  grain.isRetuned = true;
  return true;
}

// Returns `start` moved by less than a period. The phases are matched at the window's peak, where
// the grain is loudest.
double GrainPlacer::alignToPitch(Grain& grain, const GrainTimes& times, double start,
                                 const SampleRange& starts) const {
  const double velocity = grain.head.direction * playbackRatio_ * grain.pitchFactor;
  const double peak = run_.clampToSample(start + velocity * times.attack);
  const double frequencyHz = run_.sample.getAnalysis(peak).frequencyHz;
  if (frequencyHz == 0) {
    return start;
  }
  grain.coherence = Coherence::kAligned;
  const double voiceCycles = getVoiceCycles(grain, times.onset + times.attack);
  start += std::remainder(voiceCycles - run_.sample.getPhase(peak), 1.0) / frequencyHz;
  if (start < starts.start) {
    return start + 1 / frequencyHz;
  }
  return start > starts.end ? start - 1 / frequencyHz : start;
}

}  // namespace sirocco
