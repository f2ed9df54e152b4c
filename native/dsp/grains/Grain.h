#pragma once

#include <cstdint>
#include <optional>

#include "dsp/grains/GrainWindow.h"

namespace sirocco {

// A read position in the sample, at the first frame of the current run.
struct ReadHead {
  double seconds = 0;
  // 1 forward, -1 in reverse.
  float direction = 1;
};

// How a grain adds to the others of its pitch.
enum class Coherence : uint8_t {
  kUnknown,
  // It continues the voice's phase.
  kAligned,
  // It reads the same frames as they do.
  kJoined
};

// One grain's state at the first frame of the current run.
struct Grain {
  // Returns the grain's speed relative to the voice's playback ratio.
  double getSpeedFactor() const { return double{pitchFactor} * retuneFactor; }

  // Returns whether the grain reads forward at the voice's playback ratio.
  bool isUnison() const { return pitchFactor == 1 && !isRetuned && head.direction > 0; }

  GrainWindow window;
  ReadHead head;
  // Set for the run in which `head` jumps; the run crossfades from it.
  std::optional<ReadHead> previousHead;
  // The random pitch offset, as a ratio.
  float pitchFactor = 1;
  // Retune's correction where the grain reads, as a ratio.
  float retuneFactor = 1;
  // grainLevel with its random amount.
  float level = 0;
  // The inverse of the mean window sum, at most 1.
  float overlapGain = 1;
  float pan = 0;
  // The product of level, overlapGain and the pan law.
  float leftGain = 0;
  float rightGain = 0;
  // 0..1, evenly spread over consecutive grains.
  float id = 0;
  // The mip level of the previous run, or -1.
  int levelIndex = -1;
  Coherence coherence = Coherence::kUnknown;
  // Whether the start is random, so that moving it by part of a frame changes nothing.
  bool isStartRandom = false;
  bool isRetuned = false;
  // Whether OnsetLock keeps the grain inside the sample.
  bool isSteered = false;
};

}  // namespace sirocco
