#pragma once

#include <span>

#include "dsp/Sample.h"

namespace sirocco {

// The mip level that trackPitch expects: 24 kHz, with content up to 5 kHz.
inline constexpr int kPitchLevelIndex = 4;

// Sets each point's frequency (27 Hz to 5 kHz) and phase. Reads the points' amplitudes. Loader
// thread.
void trackPitch(const MipLevel& level, std::span<AnalysisPoint> points);

}  // namespace sirocco
