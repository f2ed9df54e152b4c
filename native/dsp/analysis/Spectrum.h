#pragma once

#include <vector>

#include "dsp/Sample.h"

namespace sirocco {

struct Partial {
  double frequencyHz;
  // Relative to the strongest partial.
  double power;
};

// The sample's spectrum below 5 kHz, over its whole duration.
struct Spectrum {
  // The peaks that stand out from the bins around them, in ascending frequency.
  std::vector<Partial> partials;
  // The partials' share of the sample's power, 0..1: near 1 for notes, and near 0 for noise.
  double tonality = 0;
  // The mean similarity of a moment's spectrum to the whole, 0..1: near 1 for one held sound, and
  // lower for a sequence of different ones.
  double stationarity = 0;
};

// Loader thread.
Spectrum measureSpectrum(const Sample& sample);

}  // namespace sirocco
