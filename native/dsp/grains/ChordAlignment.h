#pragma once

#include <span>

#include "dsp/grains/Scanner.h"

namespace sirocco {

// Returns whether aligning to the tracked `fundamentalHz`, which moves every partial to its nearest
// harmonic, leaves the notes `frequenciesHz` in tune. It does for octaves and fifths. Any thread.
bool keepsChordInTune(std::span<const float> frequenciesHz, double fundamentalHz);

// Most chords have no period, but within a few periods of their notes there is a start at which all
// of them are nearly in phase with `referenceSeconds`. Returns the best one near `nearSeconds` and
// within `starts`. `frequenciesHz` is ascending and not empty. Any thread.
double findChordStart(std::span<const float> frequenciesHz, double referenceSeconds,
                      double nearSeconds, const SampleRange& starts);

}  // namespace sirocco
