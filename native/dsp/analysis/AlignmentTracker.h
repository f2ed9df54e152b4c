#pragma once

#include <span>

#include "dsp/Sample.h"

namespace sirocco {

// Sets each point's frequency (27 Hz to 5 kHz) and phase, which grains align to. Every saved sound
// depends on these values. Reads the points' amplitudes. Loader thread.
void trackAlignment(const Sample& sample, std::span<AnalysisPoint> points);

}  // namespace sirocco
