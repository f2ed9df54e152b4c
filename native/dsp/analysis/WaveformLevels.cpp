#include "dsp/analysis/WaveformLevels.h"

#include <algorithm>
#include <cmath>

#include "dsp/Simd.h"

namespace sirocco {
namespace {

// Narrower columns are measured on the frames themselves.
constexpr double kMinEnvelopePointsPerColumn = 2;

// Calls `useLevels(index, levels)` for each 1 / `rate` seconds of `baseFrames`.
template <typename UseLevels>
void forEachBlockLevels(std::span<const float> baseFrames, int rate, UseLevels useLevels) {
  const size_t blockSize = 2 * kSampleBaseRate / rate;
  for (size_t first = 0; first < baseFrames.size(); first += blockSize) {
    const size_t valueCount = std::min(blockSize, baseFrames.size() - first);
    useLevels(first / blockSize, measureLevels(baseFrames.subspan(first, valueCount)));
  }
}

// Combines `getLevels(index)` over the points, at `rate` per second, of a column.
template <typename GetLevels>
WaveformLevels combineLevels(double startSeconds, double endSeconds, double rate,
                             GetLevels getLevels) {
  const auto first = static_cast<int>(startSeconds * rate);
  const int end = std::max(first + 1, static_cast<int>(endSeconds * rate));
  WaveformLevels column;
  for (int index = first; index < end; ++index) {
    const WaveformLevels levels = getLevels(index);
    column.peak = std::max(column.peak, levels.peak);
    column.meanSquare += levels.meanSquare;
  }
  column.meanSquare /= static_cast<float>(end - first);
  return column;
}

WaveformLevels measureColumn(const Sample& sample, double startSeconds, double columnSeconds) {
  const double endSeconds = std::min(startSeconds + columnSeconds, sample.getDurationSeconds());
  startSeconds = std::max(startSeconds, 0.0);
  if (!(startSeconds < endSeconds)) {
    return {};
  }
  if (columnSeconds * kEnvelopeRate >= kMinEnvelopePointsPerColumn) {
    return combineLevels(startSeconds, endSeconds, kEnvelopeRate,
                         [&](int index) { return sample.getEnvelope()[index]; });
  }
  // Every second frame of the finest level is at kSampleBaseRate.
  const int16_t* frames = sample.getLevel(0).frames;
  return combineLevels(startSeconds, endSeconds, kSampleBaseRate, [&](int index) {
    const float left = frames[4 * index] / kMipFullScale;
    const float right = frames[4 * index + 1] / kMipFullScale;
    return WaveformLevels{std::max(std::abs(left), std::abs(right)),
                          (left * left + right * right) / 2};
  });
}

}  // namespace

WaveformLevels measureLevels(std::span<const float> values) {
  Float4 peakSquares{};
  Float4 energy{};
  const auto addValues = [&](Float4 vector) {
    const Float4 squares = vector * vector;
    const Int4 isHigher = squares > peakSquares;
    peakSquares = keepLanes(squares, isHigher) + keepLanes(peakSquares, ~isHigher);
    energy += squares;
  };
  size_t index = 0;
  for (; index + 4 <= values.size(); index += 4) {
    addValues(loadFloat4(&values[index]));
  }
  for (; index < values.size(); ++index) {
    addValues(Float4{values[index]});
  }
  return {std::sqrt(std::max({peakSquares[0], peakSquares[1], peakSquares[2], peakSquares[3]})),
          sumLanes(energy) / static_cast<float>(std::max<size_t>(values.size(), 1))};
}

void measureEnvelope(std::span<const float> baseFrames, float gain,
                     std::span<WaveformLevels> envelope) {
  forEachBlockLevels(baseFrames, kEnvelopeRate, [&](size_t index, WaveformLevels levels) {
    envelope[index] = {gain * levels.peak, gain * gain * levels.meanSquare};
  });
}

void measureAmplitudes(std::span<const float> baseFrames, float gain,
                       std::span<AnalysisPoint> points) {
  forEachBlockLevels(baseFrames, kAnalysisRate, [&](size_t index, WaveformLevels levels) {
    points[index].amplitude = gain * std::sqrt(levels.meanSquare);
  });
}

void measureColumns(const Sample& sample, double startSeconds, double endSeconds,
                    std::span<float> peaks, std::span<float> rmsLevels) {
  const double columnSeconds = (endSeconds - startSeconds) / static_cast<double>(peaks.size());
  for (size_t index = 0; index < peaks.size(); ++index) {
    const WaveformLevels levels = measureColumn(
        sample, startSeconds + columnSeconds * static_cast<double>(index), columnSeconds);
    // The finest level's treble boost can exceed the sample's peak.
    peaks[index] = std::min(1.0f, levels.peak);
    rmsLevels[index] = std::min(1.0f, std::sqrt(levels.meanSquare));
  }
}

}  // namespace sirocco
