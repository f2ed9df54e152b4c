#pragma once

#include <cstdint>

#include "dsp/Oscillator.h"

namespace sirocco {

inline constexpr int kMaxGrainCount = 100;
// Grains are rendered in runs of this many frames, counted from GrainCloud::start.
inline constexpr int kGrainRunFrames = 128;

// Both enums follow the option order of parameters.json.
enum class GrainDirection : uint8_t { kForward, kReverse, kRandom };
enum class PitchScale : uint8_t {
  kOff,
  kOctaves,
  kFifths,
  kMajor,
  kMinor,
  kPentatonic,
  kChromatic
};

// The musical time at the first frame that is rendered next.
struct BeatTime {
  double position = 0;
  double beatsPerSecond = 2;
  // If false, a synced voice counts its beats from note-on instead of following `position`.
  bool isHostPlaying = false;
};

// One voice's modulated grain controls, in the units and within the ranges of parameters.json.
struct GrainParams {
  // The note's frequency with tuning, bend and fineTuneCents, without grainPitch or oscPitch.
  double noteFrequencyHz = 440;
  float rootNote = 60;
  float rootCents = 0;
  float grainPitch = 0;

  BeatTime beatTime;

  float grainRate = 20;
  float lengthMs = 200;
  float position = 0.25f;
  float scanSpeed = 0;
  float shape = 0.5f;
  float pan = 0;
  float grainLevel = 0.8f;
  int grainCount = kMaxGrainCount;
  GrainDirection direction = GrainDirection::kForward;
  bool grainAlign = true;

  float positionRandom = 0;
  float lengthRandom = 0;
  float rateRandom = 0;
  float panRandom = 0;
  float levelRandom = 0;
  float pitchRandom = 0;
  PitchScale pitchQuantizeScale = PitchScale::kOff;

  Waveform oscWaveform;
  float oscPitch = 0;
  float oscToGrain = 0;
  float noiseColor = 0;
  float noiseToGrain = 0;
};

}  // namespace sirocco
