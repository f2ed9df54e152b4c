#pragma once

#include <cstdint>
#include <optional>

#include "dsp/Sample.h"
#include "dsp/WaveRenderer.h"

namespace sirocco {

inline constexpr int kMaxGrainCount = 100;
// Grains that end during a run keep their slot until the run is rendered.
inline constexpr int kMaxPooledGrainCount = kMaxGrainCount + 28;
// Grains are rendered in runs of this many frames, counted from GrainCloud::start.
inline constexpr int kGrainRunFrames = 128;

// The enums follow the option order of parameters.json.
enum class GrainDirection : uint8_t { kForward, kReverse, kRandom };
enum class ScanMode : uint8_t { kLoop, kBounce, kOnce };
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
  // Returns the onsets per second.
  double getGrainRate() const {
    return grainIntervalBeats > 0 ? beatTime.beatsPerSecond / grainIntervalBeats : grainRate;
  }

  // The note's frequency with tuning, bend and fineTuneCents, without grainPitch or oscPitch.
  double noteFrequencyHz = 440;
  float rootNote = 60;
  float rootCents = 0;
  float grainPitch = 0;
  float retune = 0;

  float regionStart = 0;
  float regionEnd = 1;
  ScanMode scanMode = ScanMode::kLoop;
  float sampleGainDb = 0;
  // Replaces the analyzed kind.
  std::optional<SampleKind> sampleKind;

  BeatTime beatTime;
  // The beats that the region lasts at a scanSpeed of 1; 0 without scanSync.
  double regionBeats = 0;
  // The beats from one onset to the next; 0 without grainRateSync.
  double grainIntervalBeats = 0;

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
