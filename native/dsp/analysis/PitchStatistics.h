#pragma once

#include <optional>

#include "dsp/Sample.h"

// Pitches are MIDI notes, and shares are weighted by amplitude. All for the loader thread.
namespace sirocco {

// Returns the pitch that much of the sample holds, with any vibrato averaged. Real notes drift by a
// few cents, so the part at `focusSeconds` counts most.
std::optional<double> findHeldPitch(const Sample& sample, double focusSeconds);

// Describes the voiced points of the pitch track.
struct PitchStatistics {
  double median = 0;
  // The share of the sample that is voiced.
  double voicedShare = 0;
  // The share of the sample that is voiced, and clearly so.
  double clearShare = 0;
  // The mean periodicity.
  double clarity = 0;
  // The share within a semitone of the median, in any octave.
  double heldShare = 0;
  // The share that is audibly off the median, but within three semitones of it.
  double detunedShare = 0;
  // The share that glides as a voice does: neither level, like most instruments, nor jumping.
  double glideShare = 0;
  double firstSeconds = 0;
  double lastSeconds = 0;
};

PitchStatistics measurePitchStatistics(const Sample& sample);

}  // namespace sirocco
