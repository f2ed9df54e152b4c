#pragma once

#include <optional>
#include <vector>

#include "dsp/Sample.h"
#include "dsp/analysis/BeatFinder.h"
#include "dsp/analysis/PitchStatistics.h"
#include "dsp/analysis/Spectrum.h"

// All for the loader thread.
namespace sirocco {

// What decides a sample's kind and pitch.
struct SampleFeatures {
  Spectrum spectrum;
  PitchStatistics pitch;
  // See findHeldPitch and findNotes.
  std::optional<double> heldPitch;
  std::vector<double> notesHz;
  BeatGrid grid;
};

// `strongSeconds` is SampleSummary's.
SampleFeatures measureFeatures(const Sample& sample, double strongSeconds);

SampleKind classifySample(const Sample& sample, const SampleFeatures& features);

// Each returns SampleSummary's field.
std::optional<double> choosePitch(SampleKind kind, const SampleFeatures& features);
bool isPitchVarying(const SampleFeatures& features);

}  // namespace sirocco
