#pragma once

#include <array>
#include <span>

#include "dsp/Sample.h"

// `baseFrames` is interleaved stereo at kSampleBaseRate, not empty. All for the loader thread.
namespace sirocco {

using WaveformPeaks = std::array<float, kWaveformPeakCount>;

// Returns the largest magnitude in each equal slice.
WaveformPeaks measurePeaks(std::span<const float> baseFrames);

// Returns the default position, or the nearest one that is not silence.
float findAudiblePosition(const WaveformPeaks& normalizedPeaks, double durationSeconds);

// Sets each point's amplitude to the RMS up to the next point, times `gain`.
void measureAmplitudes(std::span<const float> baseFrames, float gain,
                       std::span<AnalysisPoint> points);

// Sets the root in `summary` if most of the sample has one pitch. Reads summary.audiblePosition.
void detectRoot(std::span<const AnalysisPoint> points, double durationSeconds,
                SampleSummary& summary);

}  // namespace sirocco
