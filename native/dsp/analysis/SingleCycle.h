#pragma once

#include <span>
#include <vector>

#include "dsp/Sample.h"

// A file of one cycle has no pitch of its own, so it becomes a steady tone at kCycleNote. `frames`
// is the whole file, as interleaved stereo. All for the loader thread.
namespace sirocco {

inline constexpr size_t kMaxCycleFrames = 4096;
// C2, low enough that 300 harmonics fit.
inline constexpr float kCycleNote = 36;

bool isSingleCycle(std::span<const float> frames);

// Returns the tone as interleaved stereo at kSampleBaseRate, without DC.
std::vector<float> repeatCycle(std::span<const float> frames);

// Sets the tone's exact pitch. A tracker could follow a strong harmonic instead.
void setCyclePitch(std::span<AnalysisPoint> points, std::span<PitchPoint> track);

}  // namespace sirocco
