#pragma once

#include <vector>

#include "dsp/Sample.h"
#include "dsp/Simd.h"

namespace sirocco {

inline constexpr int kBandPowerRate = 1000;

// The mean square of each millisecond, relative to the sample's peak. The lanes are four bands:
// below 200 Hz, around 600 Hz, around 2 kHz and above 5 kHz.
using BandPowers = std::vector<Float4>;

// Loader thread.
BandPowers measureBandPowers(const Sample& sample);

}  // namespace sirocco
