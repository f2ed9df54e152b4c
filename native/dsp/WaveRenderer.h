#pragma once

#include <array>
#include <cmath>
#include <cstdint>
#include <span>

#include "dsp/Wavetables.h"

namespace sirocco {

struct Waveform {
  // Sine at 0, triangle at 1/3, saw at 2/3, pulse at 1.
  float shape = 0;
  // The fraction of a cycle in which the pulse is high.
  float pulseWidth = 0.5f;

  bool operator==(const Waveform&) const = default;
};

// Converts cycles to a phase that wraps at 2^32. Any thread.
inline uint32_t toFixedPhase(double cycles) {
  return static_cast<uint32_t>(static_cast<int64_t>((cycles - std::floor(cycles)) * 0x1p32));
}

// Renders one block of a band-limited waveform, at any number of pitches. Audio thread, once
// Wavetables::getInstance has been called.
class WaveRenderer {
 public:
  // The waveform morphs from `from` to `to` across the block.
  WaveRenderer(const Waveform& from, const Waveform& to);

  // Fills `output`, a multiple of 4 frames. `phase` is in cycles. At or above the Nyquist frequency
  // the output is silent.
  void render(double phase, double cyclesPerFrame, std::span<float> output) const;

 private:
  // A pulse is a saw minus a copy of it delayed by the pulse width, so every shape is a weighted
  // sum of these waves, and of no more than two neighbors.
  enum WaveIndex : uint8_t { kSine, kTriangle, kSaw, kDelayedSaw, kWaveCount };
  using Weights = std::array<float, kWaveCount>;
  using Waves = std::array<const float*, kWaveCount>;

  static Weights computeWeights(float shape);
  void renderSteady(const Waves& waves, double phase, double cyclesPerFrame,
                    std::span<float> output) const;
  void renderMorphing(const Waves& waves, double phase, double cyclesPerFrame,
                      std::span<float> output) const;

  const Wavetables& tables_ = Wavetables::getInstance();
  Waveform from_;
  Waveform to_;
  Weights startWeights_;
  Weights endWeights_;
};

}  // namespace sirocco
