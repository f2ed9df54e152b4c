#pragma once

#include "dsp/Random.h"
#include "dsp/Sample.h"
#include "dsp/grains/Grain.h"
#include "dsp/grains/GrainParams.h"

namespace sirocco {

// Where a voice is in its sample at the first frame of a run.
struct Playhead {
  // The distance that scanSpeed has covered, as a fraction of the sample.
  double scanOffset = 0;
  // The cycles of the sample's fundamental that the voice has played.
  double phase = 0;
};

// Turns one run's parameters into grains. Lives for that run, on the audio thread.
class GrainFactory {
 public:
  // `sample` may be null.
  GrainFactory(const GrainParams& params, const Sample* sample, double sampleRate,
               const Playhead& playhead);

  // Returns the seconds of the sample that a grain with no pitch offset reads per second.
  double getPlaybackRatio() const { return playbackRatio_; }

  // Returns the mean number of simultaneous grains if grainCount skipped none.
  double getUncappedOverlap() const { return uncappedOverlap_; }

  // Returns the position with scan, 0..1, `seconds` after the start of the run.
  double getPosition(double seconds) const;

  // Returns the playhead `seconds` after the start of the run.
  Playhead getPlayhead(double seconds) const;

  // Returns a grain whose onset is `onsetFrame` frames into the run, or before it if negative.
  Grain createGrain(double onsetFrame, Random& random) const;

 private:
  // The positions, in seconds, at which a grain can start and stay inside the sample.
  struct StartRange {
    double min;
    double max;
  };

  double findAlignFrequency() const;
  double limitLength(double lengthSeconds, double ratio) const;
  double getAttackSeconds(double lengthSeconds) const;
  StartRange getStartRange(double spanSeconds, float direction) const;
  double computeStartSeconds(const Grain& grain, double onsetSeconds, Random& random) const;

  const GrainParams& params_;
  const Sample* sample_;
  double sampleRate_;
  Playhead playhead_;
  double playbackRatio_;
  // The sample's fundamental where the voice plays; 0 if it has none or grainAlign is off.
  double alignFrequencyHz_ = 0;
  double uncappedOverlap_ = 0;
};

}  // namespace sirocco
