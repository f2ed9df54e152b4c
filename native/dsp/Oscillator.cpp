#include "dsp/Oscillator.h"

#include <algorithm>
#include <cmath>

#include "dsp/Simd.h"
#include "dsp/Wavetables.h"

namespace sirocco {
namespace {

// A pulse is a saw minus a copy of it delayed by the pulse width, so every shape is a weighted sum
// of these waves, and of no more than two.
struct WaveWeights {
  float sine;
  float triangle;
  float saw;
  float delayedSaw;
};

WaveWeights getWaveWeights(float shape) {
  const auto getProgress = [&](float segment) {
    return std::clamp(3 * shape - segment, 0.0f, 1.0f);
  };
  return {1 - getProgress(0), getProgress(0) - getProgress(1), getProgress(1), -getProgress(2)};
}

// Interpolates `table` linearly at `phase` and at the three phases that follow by `step`.
Float4 readWavetable(const Wavetables::Table& table, uint32_t phase, uint32_t step) {
  constexpr int kFractionBits = 32 - Wavetables::kIndexBits;
  const auto getPair = [&](uint32_t lane) {
    return &table[(phase + lane * step) >> kFractionBits];
  };
  const Float4 low = loadFloatPairs(getPair(0), getPair(1));
  const Float4 high = loadFloatPairs(getPair(2), getPair(3));
  const Float4 before = __builtin_shufflevector(low, high, 0, 2, 4, 6);
  const Float4 after = __builtin_shufflevector(low, high, 1, 3, 5, 7);
  const Uint4 fractions = (phase + Uint4{0, 1, 2, 3} * step) % (1U << kFractionBits);
  return before + (after - before) * convertToFloat4(reinterpret_cast<Int4>(fractions)) /
                      (1 << kFractionBits);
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
    const float gainStep = (endGain - gain) / static_cast<float>(frameCount);
    const uint32_t step = toFixedPhase(cyclesPerFrame - double{endDelay - delay} / frameCount);
    uint32_t position = toFixedPhase(phase - delay);
    Float4 gains = gain + gainStep * Float4{0, 1, 2, 3};
    for (int frame = 0; frame < frameCount; frame += 4) {
      const Float4 values = gains * readWavetable(table, position, step);
      storeFloat4(output + frame, loadFloat4(output + frame) + values);
      position += 4 * step;
      gains += 4 * gainStep;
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
  std::fill_n(output, frameCount, 0.0f);
  addWaveform(hasRendered_ ? waveform_ : waveform, waveform, phase_, cyclesPerFrame, output,
              frameCount);
  phase_ += cyclesPerFrame * frameCount;
  phase_ -= std::floor(phase_);
  waveform_ = waveform;
  hasRendered_ = true;
}

}  // namespace sirocco
