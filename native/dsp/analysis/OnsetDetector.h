#pragma once

#include <vector>

#include "dsp/Sample.h"
#include "dsp/analysis/BandPowers.h"

namespace sirocco {

// Returns the onsets in ascending time, at least kMinOnsetIntervalSeconds apart. Loader thread.
std::vector<Onset> detectOnsets(const BandPowers& powers);

}  // namespace sirocco
