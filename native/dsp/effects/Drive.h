#pragma once

#include <span>

#include "dsp/effects/HalfBandFilter.h"

namespace sirocco {

// Elliptic half-band designs with 99 dB of rejection. The first passes 0.42 of the engine's rate.
inline constexpr std::array kFirstOctaveCoefficients = {0.04063346f, 0.15050513f, 0.30075706f,
                                                        0.46077450f, 0.60952431f, 0.73850384f,
                                                        0.84922381f, 0.94974278f};
inline constexpr std::array kSecondOctaveCoefficients = {0.04955104f, 0.19357033f, 0.42673669f,
                                                         0.76707007f};

// Soft saturation at four times the engine's rate. The output keeps the input's power, so the
// amount changes the tone and not the level. At an amount of 0 it costs nothing and the signal is
// untouched. Audio thread.
class Drive {
 public:
  // Jumps to `amount`, 0 to 1. For use while the input is silent.
  void start(float amount, double sampleRate);
  // Call once per tick.
  void update(float amount);
  // `frames` lies within one tick.
  void process(std::span<StereoVector> frames);

 private:
  struct State {
    HalfBandFilter<kFirstOctaveCoefficients> firstUpsampler;
    HalfBandFilter<kSecondOctaveCoefficients> secondUpsampler;
    HalfBandFilter<kSecondOctaveCoefficients> secondDownsampler;
    HalfBandFilter<kFirstOctaveCoefficients> firstDownsampler;
    FramePair previousInput{};
    FramePair previousRoot{1, 1, 1, 1};
    // Sums over the running tick, and their averages.
    FramePair inputEnergy{};
    FramePair outputEnergy{};
    float inputPower = 0;
    float outputPower = 0;
  };

  FramePair saturate(FramePair input, float gain);
  StereoVector processFrame(StereoVector frame, float gain);

  State state_;
  TickRamp gain_;
  TickRamp makeupGain_{1};
  TickRamp mix_;
  float fadeStep_ = 1;
  float powerSmoothing_ = 1;
  bool isRunning_ = false;
};

}  // namespace sirocco
