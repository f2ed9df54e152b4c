#pragma once

#include <algorithm>
#include <cmath>

#include "dsp/Sample.h"
#include "dsp/grains/GrainParams.h"
#include "dsp/grains/Scanner.h"
#include "dsp/grains/Transposer.h"

namespace sirocco {

// What stays constant while one voice plays one run of its sample. Audio thread.
struct PlaybackRun {
  SampleKind getKind() const { return params.sampleKind.value_or(sample.getSummary().kind); }

  double clampToSample(double seconds) const {
    return std::clamp(seconds, 0.0, sample.getDurationSeconds());
  }

  bool hasOnsetIn(const SampleRange& range) const {
    const std::span<const Onset> onsets = sample.getOnsets();
    const auto first = std::ranges::lower_bound(onsets, range.start, {}, &Onset::seconds);
    return first != onsets.end() && first->seconds < range.end;
  }

  // Returns the width of the random spread, in seconds.
  double getSpreadSeconds() const {
    return params.positionRandom * scanner.getRegion().getLength();
  }

  // Returns how much the playhead's speed differs from a grain's `velocity`, as a share of it.
  double getSlip(double velocity) const { return std::abs(1 - scanner.getSpeed() / velocity); }

  // Returns whether grains at `velocity` read the same frames without any alignment.
  bool areGrainsJoined(double velocity) const {
    constexpr double kMaxSlip = 1e-3;
    return params.positionRandom == 0 && getSlip(velocity) < kMaxSlip;
  }

  const GrainParams& params;
  const Sample& sample;
  const Scanner& scanner;
  const Transposer& transposer;
  double runSeconds;
};

}  // namespace sirocco
