#pragma once

#include <cstdint>

#include "dsp/grains/Grain.h"
#include "dsp/grains/OnsetLock.h"
#include "dsp/grains/PlaybackRun.h"

namespace sirocco {

// What a voice has played up to the first frame of a run, which aligned grains continue.
struct VoicePhase {
  // Of the sample's fundamental.
  double cycles = 0;
  // Of the sample, for the notes of a chord.
  double seconds = 0;
};

// A new grain's times, in seconds of output.
struct GrainTimes {
  // From the start of the run; negative for a grain that began before the note.
  double onset;
  double attack;
  double length;
};

// Decides where in the sample one run's grains start. Lives for that run, on the audio thread.
class GrainPlacer {
 public:
  GrainPlacer(const PlaybackRun& run, const OnsetLock& onsetLock, const VoicePhase& phase);

  // Returns how long, in seconds, a grain with `pitchFactor` can last within the region.
  double getMaxLength(float pitchFactor) const;

  // Sets where `grain` reads. `spreadFraction` is its random place in the spread, 0..1.
  void placeGrain(Grain& grain, const GrainTimes& times, double overlap,
                  float spreadFraction) const;

  // Returns the phase at the start of the next run.
  VoicePhase getNextPhase() const;

 private:
  enum class Alignment : uint8_t { kNone, kJitter, kPitch, kChord };

  double findAlignFrequency() const;
  Alignment chooseAlignment(const Grain& grain, const GrainTimes& times, double overlap) const;
  SampleRange getStartRange(double spanSeconds, float direction) const;
  double getStartCenter(const GrainTimes& times, double velocity) const;
  double getVoiceCycles(const Grain& grain, double delaySeconds) const;
  bool placeRetunedGrain(Grain& grain, const GrainTimes& times, float spreadFraction) const;
  double alignToPitch(Grain& grain, const GrainTimes& times, double start,
                      const SampleRange& starts) const;

  const PlaybackRun& run_;
  const OnsetLock& onsetLock_;
  VoicePhase phase_;
  double playbackRatio_;
  // Retune's factor at the playhead.
  double retuneFactor_ = 1;
  // The fundamental where the voice plays, after Retune; 0 if grains are not aligned to one.
  double alignFrequencyHz_ = 0;
};

}  // namespace sirocco
