#pragma once

#include <optional>
#include <vector>

#include "dsp/analysis/Spectrum.h"

namespace sirocco {

// Returns the fundamentals, in Hz and ascending, of the notes that sound together; none if the
// partials are not mostly the harmonics of some notes, as with a cymbal. An octave or a
// twelfth above a note counts as its harmonic. `periodHz` is the frequency at which the whole sound
// repeats, if it does: a note's weak fundamental, or the common subharmonic of a chord.
std::vector<double> findNotes(const std::vector<Partial>& partials, std::optional<double> periodHz);

}  // namespace sirocco
