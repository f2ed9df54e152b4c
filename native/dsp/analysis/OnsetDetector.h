#pragma once

#include <vector>

#include "dsp/Sample.h"

namespace sirocco {

// Returns the onsets in ascending time, at least kMinOnsetIntervalSeconds apart. Loader thread.
std::vector<Onset> detectOnsets(const Sample& sample);

}  // namespace sirocco
