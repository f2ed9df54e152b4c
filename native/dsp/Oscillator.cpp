#include "dsp/Oscillator.h"

#include <algorithm>
#include <cmath>

namespace sirocco {

void Oscillator::prepare(double sampleRate) {
  Wavetables::getInstance();
  secondsPerFrame_ = 1 / sampleRate;
}

void Oscillator::start() {
  phase_ = 0;
  hasRendered_ = false;
}

void Oscillator::render(double frequencyHz, const Waveform& waveform, float* output,
                        int frameCount) {
  const double cyclesPerFrame = std::min(frequencyHz * secondsPerFrame_, 0.5);
  WaveRenderer(hasRendered_ ? waveform_ : waveform, waveform)
      .render(phase_, cyclesPerFrame, {output, static_cast<size_t>(frameCount)});
  phase_ += cyclesPerFrame * frameCount;
  phase_ -= std::floor(phase_);
  waveform_ = waveform;
  hasRendered_ = true;
}

}  // namespace sirocco
