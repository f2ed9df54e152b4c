#pragma once

#include <span>

#include "dsp/Sample.h"

namespace sirocco {

// The range of trackPitch, which covers speech and singing.
inline constexpr double kMinTrackedHz = 50;
inline constexpr double kMaxTrackedHz = 1500;

// Fills `track` from the sample's mipmaps. Loader thread.
void trackPitch(const Sample& sample, std::span<PitchPoint> track);

// Fills `track` from the sample's analysis points, for a note outside the range of trackPitch.
void copyAlignmentPitch(const Sample& sample, std::span<PitchPoint> track);

}  // namespace sirocco
