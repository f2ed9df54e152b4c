#pragma once

#include <span>
#include <vector>

#include "dsp/Sample.h"

// `baseFrames` is interleaved stereo at kSampleBaseRate. None is for the audio thread.
namespace sirocco {

WaveformLevels measureLevels(std::span<const float> values);

// Sets each point to the levels up to the next point, after `gain`.
void measureEnvelope(std::span<const float> baseFrames, float gain,
                     std::span<WaveformLevels> envelope);

// Sets each point's amplitude to the RMS up to the next point, times `gain`.
void measureAmplitudes(std::span<const float> baseFrames, float gain,
                       std::span<AnalysisPoint> points);

// Divides the time from `startSeconds` to `endSeconds` into as many equal columns as `peaks` and
// `rmsLevels` each have, and sets their levels, 0..1. A column outside the sample is silent. The
// cost is bounded by the column count and the envelope's size.
void measureColumns(const Sample& sample, double startSeconds, double endSeconds,
                    std::span<float> peaks, std::span<float> rmsLevels);

}  // namespace sirocco
