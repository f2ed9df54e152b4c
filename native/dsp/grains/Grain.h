#pragma once

#include "dsp/grains/GrainWindow.h"

namespace sirocco {

// One grain's state at the first frame of the current run.
struct Grain {
  GrainWindow window;
  // The read position in the sample.
  double sourceSeconds = 0;
  // The random pitch offset, as a ratio.
  float pitchFactor = 1;
  // 1 forward, -1 in reverse.
  float direction = 1;
  // grainLevel with its random amount, and that divided by the mean window sum.
  float level = 0;
  float gain = 0;
  float pan = 0;
  float leftGain = 0;
  float rightGain = 0;
  // 0..1, evenly spread over consecutive grains.
  float id = 0;
  // The mip level of the previous run, or -1.
  int levelIndex = -1;
};

}  // namespace sirocco
