#pragma once

#include <cmath>
#include <vector>

#include "dsp/Sample.h"
#include "dsp/Simd.h"

// What the analyses share. All for the loader thread.
namespace sirocco {

// A local minimum of a difference function.
struct Dip {
  double lag;
  double depth;
};

// Returns the vertex of the parabola through a local minimum at `lag` and its neighbors.
inline Dip interpolateDip(int lag, double before, double center, double after) {
  const double curvature = before - 2 * center + after;
  const double offset = curvature > 0 ? 0.5 * (before - after) / curvature : 0;
  return {lag + offset, center - 0.25 * (before - after) * offset};
}

// Returns the local minimum of `measure(lag)` within `radius` of `startLag` and up to `maxLag`,
// else `startLag`.
template <typename Measure>
double descendToDip(double startLag, double radius, int maxLag, Measure measure) {
  int lag = static_cast<int>(std::lround(startLag));
  while (std::abs(lag - startLag) <= radius && lag <= maxLag) {
    const double before = measure(lag - 1);
    const double center = measure(lag);
    const double after = measure(lag + 1);
    if (center <= before && center <= after) {
      return interpolateDip(lag, before, center, after).lag;
    }
    lag += before < after ? -1 : 1;
  }
  return startLag;
}

// `count` is a multiple of 4.
inline float sumSquaredDifferences(const float* first, const float* second, int count) {
  const auto getSquares = [&](int index) {
    const Float4 difference = loadFloat4(first + index) - loadFloat4(second + index);
    return difference * difference;
  };
  // Two sums halve the chain of dependent additions.
  Float4 lowSum{};
  Float4 highSum{};
  int index = 0;
  for (; index + 8 <= count; index += 8) {
    lowSum += getSquares(index);
    highSum += getSquares(index + 4);
  }
  return sumLanes(index < count ? lowSum + highSum + getSquares(index) : lowSum + highSum);
}

inline double convertHzToNote(double frequencyHz) { return 69 + 12 * std::log2(frequencyHz / 440); }

inline double convertNoteToHz(double note) { return 440 * std::exp2((note - 69) / 12); }

// Returns the channel with the greater mean magnitude.
int findLouderChannel(const MipLevel& level);

// Returns every `step`th frame as mono, relative to the sample's peak: the mean of the channels,
// or the louder one if they cancel. `paddingCount` zeros precede and follow them.
std::vector<float> readMono(const MipLevel& level, int step, int paddingCount = 0);

}  // namespace sirocco
