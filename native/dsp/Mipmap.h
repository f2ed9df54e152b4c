#pragma once

#include <span>

#include "dsp/Sample.h"

namespace sirocco {

// Fills level 0 from interleaved stereo at kSampleBaseRate, scaled by `gain`. Loader thread.
void fillFinestLevel(std::span<const float> baseFrames, float gain, const MipLevel& level);

// Fills every level after the first from the one before it. Loader thread.
void fillCoarserLevels(std::span<const MipLevel> levels);

}  // namespace sirocco
