#pragma once

#include <span>

#include "dsp/Noise.h"
#include "dsp/grains/DensityCompensator.h"
#include "dsp/grains/Grain.h"

namespace sirocco {

// Renders the oscillator and the noise through one voice's grains. A grain continues the voice's
// oscillator phase, so all grains with no pitch offset play the same signal, and that signal is
// computed once and multiplied by the sum of their windows. The noise is shared in the same way.
class GrainInjector {
 public:
  // Control thread, while no render runs.
  void prepare(double sampleRate);

  // Audio thread.
  void start(const GrainParams& params, uint64_t seed);

  // Adds one run to `output`. Audio thread.
  void addRun(const GrainParams& params, std::span<const Grain> grains, StereoRun& output);

 private:
  void addOscillator(const GrainParams& params, double cyclesPerFrame,
                     std::span<const Grain> grains, StereoRun& output);
  void addNoise(const GrainParams& params, std::span<const Grain> grains, StereoRun& output);

  double sampleRate_ = 0;
  // In cycles and never wrapped, since a grain multiplies it by its pitch factor.
  double phase_ = 0;
  // The previous run's values, which the current run ramps from.
  Waveform waveform_;
  float oscillatorGain_ = 0;
  float noiseGain_ = 0;
  Noise commonNoise_;
  Noise sideNoise_;
  DensityCompensator compensator_;
};

}  // namespace sirocco
