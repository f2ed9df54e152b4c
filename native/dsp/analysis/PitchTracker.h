#pragma once

#include <span>

#include "dsp/Sample.h"

namespace sirocco {

// Fills `track` from the sample's mipmaps and analysis points. Loader thread.
void trackPitch(const Sample& sample, std::span<PitchPoint> track);

}  // namespace sirocco
