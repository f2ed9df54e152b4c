#pragma once

#include "dsp/WaveRenderer.h"

namespace sirocco {

// A morphing oscillator with no DC offset and a peak near 1 (up to 2 for a narrow pulse).
class Oscillator {
 public:
  // Control thread: the first call builds the shared constant wavetables.
  void prepare(double sampleRate);

  // Restarts at phase 0, a rising zero crossing. Audio thread.
  void start();

  // Overwrites `output`; `frameCount` is a multiple of 4. The waveform ramps from the previous
  // call's across this call, so call it on a fixed grid. Audio thread.
  void render(double frequencyHz, const Waveform& waveform, float* output, int frameCount);

 private:
  double secondsPerFrame_ = 0;
  double phase_ = 0;
  Waveform waveform_;
  bool hasRendered_ = false;
};

}  // namespace sirocco
