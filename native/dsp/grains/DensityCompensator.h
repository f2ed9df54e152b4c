#pragma once

#include <array>

#include "dsp/grains/GrainParams.h"

namespace sirocco {

using RunBuffer = std::array<float, kGrainRunFrames>;

struct StereoRun {
  RunBuffer left;
  RunBuffer right;
};

// Keeps a sum of grains at the level of its source. Each grain is already divided by the window
// sum, which is right when grains add in phase; grains that do not are up to sqrt(overlap)
// quieter. How far they are in phase depends on the material, so this measures it. Audio thread.
class DensityCompensator {
 public:
  void start(double sampleRate);

  // Counts one grain's RMS amplitude in the current run.
  void addGrain(float amplitude) {
    amplitudeSum_ += amplitude;
    powerSum_ += amplitude * amplitude;
  }

  // Scales `run`, the sum of the counted grains, and begins the next run. The counted amplitudes
  // are relative to a source with the mean square `sourcePower`.
  void process(StereoRun& run, float sourcePower);

 private:
  float amplitudeSum_ = 0;
  float powerSum_ = 0;
  // Leaky sums of the power as measured, and as predicted for grains in phase and at random phases.
  float measuredEnergy_ = 0;
  float coherentEnergy_ = 0;
  float incoherentEnergy_ = 0;
  float retention_ = 0;
  // 0 until the first run.
  float gain_ = 0;
};

// Returns the mean square of `values`. Any thread.
float measurePower(const RunBuffer& values);

}  // namespace sirocco
