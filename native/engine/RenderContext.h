#pragma once

#include "dsp/ControlRate.h"
#include "dsp/Lfo.h"
#include "engine/midi/MidiState.h"
#include "engine/modulation/CompiledPatch.h"
#include "engine/modulation/MusicalClock.h"

namespace sirocco {

class Sample;

// The per-tick constants of one sample rate.
struct TickTiming {
  explicit TickTiming(double rate)
      : sampleRate(rate),
        tickSeconds(kTickFrames / rate),
        knobSmoothing(computeSmoothing(tickSeconds, kKnobSeconds)),
        modulatorSmoothing(computeSmoothing(tickSeconds, kModulatorSeconds)),
        // A fade starts with the voice's next tick, so it gets one tick less.
        fadeTickCount(std::max(1, static_cast<int>(kFadeSeconds / tickSeconds) - 1)) {}

  static constexpr double kKnobSeconds = 0.005;
  static constexpr double kModulatorSeconds = 0.0007;
  static constexpr double kFadeSeconds = 0.005;

  double sampleRate;
  double tickSeconds;
  float knobSmoothing;
  float modulatorSmoothing;
  int fadeTickCount;
};

struct FreeLfo {
  double cycles = 0;
  LfoShape shape;
};

// What all voices read and none writes. It belongs to the audio thread.
struct RenderContext {
  TickTiming timing{48000};
  Settings settings;
  float pressureSmoothing = 1;

  // The parameters before modulation, and the knob positions of the destinations among them.
  ParameterValues baseValues{};
  ParameterValues basePositions{};
  std::uint32_t baseVersion = 0;

  const CompiledPatch* compiledPatch = nullptr;
  std::uint32_t compiledPatchVersion = 0;
  const Sample* sample = nullptr;

  MidiState midi;
  MusicalClock clock;
  std::array<FreeLfo, limits::kLfoCount> freeLfos;
};

}  // namespace sirocco
