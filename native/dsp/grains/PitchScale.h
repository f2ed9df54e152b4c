#pragma once

#include "dsp/grains/GrainParams.h"

namespace sirocco {

// Returns the degree of `scale` nearest to `semitones`, in semitones from the root. Any thread.
float quantizePitch(float semitones, PitchScale scale);

}  // namespace sirocco
