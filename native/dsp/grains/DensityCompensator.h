#pragma once

#include <array>

#include "dsp/grains/Grain.h"

namespace sirocco {

using RunBuffer = std::array<float, kGrainRunFrames>;

struct StereoRun {
  RunBuffer left;
  RunBuffer right;
};

// Keeps a sum of grains at the level of its source. Each grain is already divided by the window
// sum, which is right when grains add in phase; grains that do not are up to sqrt(overlap)
// quieter. The loss is predicted from how the grains were placed, so the gain follows a change of
// settings without delay. How far grains really are in phase depends on the material, so a slow
// measurement corrects the prediction. Audio thread.
class DensityCompensator {
 public:
  void start(double sampleRate);

  // Counts `grain`, which reads a source of RMS `sourceAmplitude`, in the current run.
  void addGrain(const Grain& grain, float sourceAmplitude, Coherence coherence) {
    const float amplitude =
        sourceAmplitude * grain.level * grain.overlapGain * grain.window.getRunMean();
    const float weightedAmplitude = amplitude * grain.overlapGain * grain.window.getScale();
    sums_.amplitude += amplitude;
    sums_.power += amplitude * amplitude;
    sums_.weightedAmplitude += weightedAmplitude;
    if (coherence == Coherence::kUnknown || grain.pitchFactor != 1) {
      sums_.weightedIncoherentAmplitude += weightedAmplitude;
    } else {
      sums_.coherentAmplitude += amplitude;
      sums_.joinedAmplitude += coherence == Coherence::kJoined ? amplitude : 0;
    }
  }

  // Scales `run`, the sum of the counted grains, also by `outputGain`, and begins the next run.
  // The counted amplitudes are relative to a source with the mean square `sourcePower`.
  void process(StereoRun& run, float sourcePower, float outputGain);

 private:
  // Over the grains of one run. A weighted amplitude is multiplied by the grain's share of the
  // window sum; unlike the power, it does not ripple as grains come and go.
  struct Sums {
    float amplitude = 0;
    float power = 0;
    float weightedAmplitude = 0;
    float weightedIncoherentAmplitude = 0;
    float coherentAmplitude = 0;
    float joinedAmplitude = 0;
  };

  void updateCompensation(float measuredPower, float sourcePower);

  Sums sums_;
  // Leaky sums of the power as measured, as predicted, and as it would be at random phases.
  float measuredEnergy_ = 0;
  float predictedEnergy_ = 0;
  float incoherentEnergy_ = 0;
  float retention_ = 0;
  float compensation_ = 1;
  // At the end of the previous run; 0 until the first.
  float gain_ = 0;
};

// Returns the mean square of `values`. Any thread.
float measurePower(const RunBuffer& values);

}  // namespace sirocco
