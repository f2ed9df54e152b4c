#pragma once

#include "dsp/Random.h"
#include "dsp/grains/Grain.h"
#include "dsp/grains/GrainParams.h"
#include "dsp/grains/GrainPlacer.h"

namespace sirocco {

// Turns one run's parameters into grains. Lives for that run, on the audio thread.
class GrainFactory {
 public:
  // `placer` is null when there is no sample.
  GrainFactory(const GrainParams& params, const GrainPlacer* placer, double sampleRate);

  // Returns the mean number of simultaneous grains.
  double getOverlap() const { return std::min<double>(uncappedOverlap_, params_.grainCount); }

  // Returns that number if grainCount skipped none.
  double getUncappedOverlap() const { return uncappedOverlap_; }

  // Returns a grain whose onset is `onsetFrame` frames into the run, or before it if negative.
  Grain createGrain(double onsetFrame, float id, Random& random) const;

 private:
  double limitLength(double lengthSeconds, float pitchFactor) const;

  const GrainParams& params_;
  const GrainPlacer* placer_;
  double sampleRate_;
  double uncappedOverlap_ = 0;
};

}  // namespace sirocco
