#pragma once

#include <span>

#include "dsp/grains/Scanner.h"

namespace sirocco {

// A chord has no period, but within a few periods of its notes there is a start at which all of
// them are nearly in phase with `referenceSeconds`. Returns the best one near `nearSeconds` and
// within `starts`. `frequenciesHz` is ascending and not empty. Any thread.
double findChordStart(std::span<const float> frequenciesHz, double referenceSeconds,
                      double nearSeconds, const SampleRange& starts);

}  // namespace sirocco
