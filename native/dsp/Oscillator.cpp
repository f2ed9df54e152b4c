#include "dsp/Oscillator.h"

#include <algorithm>
#include <cmath>

#include "dsp/Wavetables.h"

namespace sirocco {
namespace {

/// A pulse is a saw minus a copy of it delayed by the pulse width, so every shape is a weighted sum
/// of these waves, and of no more than two.
struct WaveWeights {
  float sine;
  float triangle;
  float saw;
  float delayedSaw;
};

WaveWeights getWaveWeights(float shape) {
  const auto getProgress = [&](float segment) { return std::clamp(3 * shape - segment, 0.F, 1.F); };
  return {1 - getProgress(0), getProgress(0) - getProgress(1), getProgress(1), -getProgress(2)};
}

/// Converts cycles to a phase that wraps at 2^32.
uint32_t toFixedPhase(double cycles) {
  return static_cast<uint32_t>(static_cast<int64_t>((cycles - std::floor(cycles)) * 0x1p32));
}

}  // namespace

void addWaveform(const Waveform& from, const Waveform& to, double phase, double cyclesPerFrame,
                 float* output, int frameCount) {
  if (cyclesPerFrame >= 0.5) {
    return;
  }
  const auto addTable = [&](const Wavetables::Table& table, float gain, float endGain, float delay,
                            float endDelay) {
    if (gain == 0 && endGain == 0) {
      return;
    }
    constexpr int kFractionBits = 32 - Wavetables::kIndexBits;
    const float gainStep = (endGain - gain) / static_cast<float>(frameCount);
    const uint32_t step = toFixedPhase(cyclesPerFrame - double{endDelay - delay} / frameCount);
    uint32_t position = toFixedPhase(phase - delay);
    for (int frame = 0; frame < frameCount; ++frame) {
      const float* pair = &table[position >> kFractionBits];
      const float fraction =
          static_cast<float>(position % (1U << kFractionBits)) / (1 << kFractionBits);
      output[frame] += gain * (pair[0] + fraction * (pair[1] - pair[0]));
      position += step;
      gain += gainStep;
    }
  };

  const Wavetables& tables = Wavetables::getInstance();
  const Wavetables::Band& band = tables.getBand(cyclesPerFrame);
  const WaveWeights start = getWaveWeights(from.shape);
  const WaveWeights end = getWaveWeights(to.shape);
  addTable(tables.getSine(), start.sine, end.sine, 0, 0);
  addTable(band.triangle, start.triangle, end.triangle, 0, 0);
  addTable(band.saw, start.saw, end.saw, 0, 0);
  addTable(band.saw, start.delayedSaw, end.delayedSaw, from.pulseWidth, to.pulseWidth);
}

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
  std::fill_n(output, frameCount, 0.0F);
  addWaveform(hasRendered_ ? waveform_ : waveform, waveform, phase_, cyclesPerFrame, output,
              frameCount);
  phase_ += cyclesPerFrame * frameCount;
  phase_ -= std::floor(phase_);
  waveform_ = waveform;
  hasRendered_ = true;
}

}  // namespace sirocco
