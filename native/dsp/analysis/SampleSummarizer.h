#pragma once

#include <optional>

#include "dsp/Sample.h"

// Both read all of the sample but its summary. Loader thread.
namespace sirocco {

// `declaredRoot` is the MIDI note that the file names.
SampleSummary summarizeSample(const Sample& sample, std::optional<float> declaredRoot);

// For a sample made by repeatCycle.
SampleSummary summarizeSingleCycle(const Sample& sample);

}  // namespace sirocco
