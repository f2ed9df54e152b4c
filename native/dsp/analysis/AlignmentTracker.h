#pragma once

#include <span>

#include "dsp/Sample.h"

namespace sirocco {

// Sets each point's frequency (27 Hz to 5 kHz) and phase, which grains align to. Every saved sound
// depends on these values. Reads the points' amplitudes. Loader thread.
void trackAlignment(const Sample& sample, std::span<AnalysisPoint> points);

// Returns the period in frames of a mono signal that holds three periods or more, or 0 if it is not
// periodic. It reads at most 2,688 frames. Not on the audio thread.
double findPeriodFrames(std::span<const float> signal);

}  // namespace sirocco
