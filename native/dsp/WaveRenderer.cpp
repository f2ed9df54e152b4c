#include "dsp/WaveRenderer.h"

#include <algorithm>

#include "dsp/Simd.h"

namespace sirocco {
namespace {

constexpr int kWaveFractionBits = 32 - Wavetables::kIndexBits;

// For each of four frames, the table values on either side of its phase.
struct WavePairs {
  Float4 firstTwo;
  Float4 lastTwo;
};

WavePairs readWavePairs(const float* table, uint32_t phase, uint32_t step) {
  const auto getPair = [&](uint32_t lane) {
    return &table[(phase + lane * step) >> kWaveFractionBits];
  };
  return {loadFloatPairs(getPair(0), getPair(1)), loadFloatPairs(getPair(2), getPair(3))};
}

Float4 interpolateWavePairs(const WavePairs& pairs, Uint4 phases) {
  const Float4 before = __builtin_shufflevector(pairs.firstTwo, pairs.lastTwo, 0, 2, 4, 6);
  const Float4 after = __builtin_shufflevector(pairs.firstTwo, pairs.lastTwo, 1, 3, 5, 7);
  const Uint4 fractions = phases % (1U << kWaveFractionBits);
  return before + (after - before) * convertToFloat4(reinterpret_cast<Int4>(fractions)) /
                      (1 << kWaveFractionBits);
}

// Sets each four frames of `output` to `getFrames(frame, phase, phases)`: the first one's index and
// phase, and the phases of all four.
template <typename GetFrames>
void writeFrames(uint32_t phase, uint32_t step, std::span<float> output, GetFrames getFrames) {
  Uint4 phases = phase + Uint4{0, 1, 2, 3} * step;
  for (size_t frame = 0; frame < output.size(); frame += 4) {
    storeFloat4(&output[frame], getFrames(frame, phase, phases));
    phase += 4 * step;
    phases += 4 * step;
  }
}

}  // namespace

WaveRenderer::WaveRenderer(const Waveform& from, const Waveform& to)
    : from_(from),
      to_(to),
      startWeights_(computeWeights(from.shape)),
      endWeights_(computeWeights(to.shape)) {}

void WaveRenderer::render(double phase, double cyclesPerFrame, std::span<float> output) const {
  if (cyclesPerFrame >= 0.5) {
    std::ranges::fill(output, 0.0f);
    return;
  }
  const Wavetables::Band& band = tables_.getBand(cyclesPerFrame);
  const Waves waves{tables_.getSine().data(), band.triangle.data(), band.saw.data(),
                    band.saw.data()};
  if (from_ == to_) {
    renderSteady(waves, phase, cyclesPerFrame, output);
  } else {
    renderMorphing(waves, phase, cyclesPerFrame, output);
  }
}

WaveRenderer::Weights WaveRenderer::computeWeights(float shape) {
  const auto getProgress = [&](float segment) {
    return std::clamp(3 * shape - segment, 0.0f, 1.0f);
  };
  return {1 - getProgress(0), getProgress(0) - getProgress(1), getProgress(1), -getProgress(2)};
}

// Both waves are read at one index and share its interpolation, which truncates the pulse width to
// a step of the table.
void WaveRenderer::renderSteady(const Waves& waves, double phase, double cyclesPerFrame,
                                std::span<float> output) const {
  const auto index = std::ranges::find_if(endWeights_, [](float weight) { return weight > 0; }) -
                     endWeights_.begin();
  const int delayOffset =
      index == kSaw ? static_cast<int>((1 - to_.pulseWidth) * Wavetables::kFrameCount) : 0;
  const float* firstWave = waves[index];
  const float* secondWave = waves[index + 1] + delayOffset;
  const float firstWeight = endWeights_[index];
  const float secondWeight = endWeights_[index + 1];
  const uint32_t step = toFixedPhase(cyclesPerFrame);

  const auto readFirstWave = [&](size_t /*frame*/, uint32_t position, Uint4 phases) {
    return interpolateWavePairs(readWavePairs(firstWave, position, step), phases);
  };
  const auto readBothWaves = [&](size_t /*frame*/, uint32_t position, Uint4 phases) {
    const WavePairs first = readWavePairs(firstWave, position, step);
    const WavePairs second = readWavePairs(secondWave, position, step);
    return interpolateWavePairs({firstWeight * first.firstTwo + secondWeight * second.firstTwo,
                                 firstWeight * first.lastTwo + secondWeight * second.lastTwo},
                                phases);
  };
  if (secondWeight == 0) {
    writeFrames(toFixedPhase(phase), step, output, readFirstWave);
  } else {
    writeFrames(toFixedPhase(phase), step, output, readBothWaves);
  }
}

void WaveRenderer::renderMorphing(const Waves& waves, double phase, double cyclesPerFrame,
                                  std::span<float> output) const {
  const auto frameCount = static_cast<float>(output.size());
  std::ranges::fill(output, 0.0f);
  for (int index = 0; index < kWaveCount; ++index) {
    if (startWeights_[index] == 0 && endWeights_[index] == 0) {
      continue;
    }
    const double delay = index == kDelayedSaw ? from_.pulseWidth : 0;
    const double endDelay = index == kDelayedSaw ? to_.pulseWidth : 0;
    const uint32_t step = toFixedPhase(cyclesPerFrame - (endDelay - delay) / frameCount);
    const float weightStep = (endWeights_[index] - startWeights_[index]) / frameCount;
    Float4 weights = startWeights_[index] + weightStep * Float4{0, 1, 2, 3};
    const auto addWave = [&](size_t frame, uint32_t position, Uint4 phases) {
      const Float4 values =
          weights * interpolateWavePairs(readWavePairs(waves[index], position, step), phases);
      weights += 4 * weightStep;
      return loadFloat4(&output[frame]) + values;
    };
    writeFrames(toFixedPhase(phase - delay), step, output, addWave);
  }
}

}  // namespace sirocco
