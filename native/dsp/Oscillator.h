#pragma once

#include <cmath>
#include <cstdint>

namespace sirocco {

struct Waveform {
  // Sine at 0, triangle at 1/3, saw at 2/3, pulse at 1.
  float shape = 0;
  // The fraction of a cycle in which the pulse is high.
  float pulseWidth = 0.5f;
};

// Converts cycles to a phase that wraps at 2^32. Any thread.
inline uint32_t toFixedPhase(double cycles) {
  return static_cast<uint32_t>(static_cast<int64_t>((cycles - std::floor(cycles)) * 0x1p32));
}

// Adds `frameCount` frames, a multiple of 4, of a band-limited waveform to `output`, morphing from
// `from` to `to`. `phase` is in cycles. At or above the Nyquist frequency it adds nothing. Audio
// thread, once any Oscillator has been prepared.
void addWaveform(const Waveform& from, const Waveform& to, double phase, double cyclesPerFrame,
                 float* output, int frameCount);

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
