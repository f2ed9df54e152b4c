#pragma once

#include <cstdint>

#include "dsp/Random.h"
#include "dsp/Simd.h"

namespace sirocco {

// Noise with a tilted spectrum, at the same RMS (kRms at 48 kHz) for every color.
class Noise {
 public:
  static constexpr float kRms = 0.4f;

  // Any thread, while no render runs.
  void prepare(double sampleRate);

  // Restarts the sequence from `seed`. Audio thread.
  void start(uint64_t seed);

  // Overwrites `output`. `color` runs from dark (-1) through white (0) to bright (1), and ramps
  // from the previous call's across this call, so call it on a fixed grid. Audio thread.
  void render(float color, float* output, int frameCount);

 private:
  // The output is a weighted sum of white noise and four lowpassed copies of it.
  struct Weights {
    Float4 lowpass;
    float white;
  };

  Weights computeWeights(float color) const;

  Random random_;
  Float4 coefficients_{};
  // The weights are normalized at 48 kHz, so that the audible band is the same at every rate.
  Float4 referenceCoefficients_{};
  Float4 state_{};
  Weights weights_{};
  float densityGain_ = 1;
  float color_ = 0;
  bool hasRendered_ = false;
};

}  // namespace sirocco
