#pragma once

#include <span>

#include "dsp/Sample.h"

namespace sirocco {

// About one chance in a thousand.
inline constexpr double kMinGridEvidence = 7;

// A span of whole beats.
struct BeatGrid {
  double startSeconds = 0;
  double endSeconds = 0;
  int beatCount = 1;
  // About the negative natural logarithm of the probability that random onsets fit as well.
  double evidence = 0;

  bool isSure() const { return evidence >= kMinGridEvidence; }
};

// Returns the grid that the onsets fit best: the whole duration, unless the sample is clearly not
// cut to whole beats. Loader thread.
BeatGrid findBeatGrid(std::span<const Onset> onsets, double durationSeconds);

// Returns the likeliest length in beats of `seconds` of sound that has no rhythm.
int estimateBeatCount(double seconds);

// True if the duration is exactly a power of two of beats at a whole tempo, and is not a round
// time. That happens by chance to about one recording in a hundred.
bool isCutToTempo(double durationSeconds);

}  // namespace sirocco
