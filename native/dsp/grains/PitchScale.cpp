#include "dsp/grains/PitchScale.h"

#include <array>
#include <cmath>
#include <initializer_list>

namespace sirocco {
namespace {

constexpr unsigned createDegreeMask(std::initializer_list<int> degrees) {
  unsigned mask = 0;
  for (const int degree : degrees) {
    mask |= 1U << degree;
  }
  return mask;
}

// Indexed by PitchScale.
constexpr std::array kDegreeMasks{
    createDegreeMask({}),
    createDegreeMask({0}),
    createDegreeMask({0, 7}),
    createDegreeMask({0, 2, 4, 5, 7, 9, 11}),
    createDegreeMask({0, 2, 3, 5, 7, 8, 10}),
    createDegreeMask({0, 2, 4, 7, 9}),
    createDegreeMask({0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11}),
};

}  // namespace

float quantizePitch(float semitones, PitchScale scale) {
  if (scale == PitchScale::kOff) {
    return semitones;
  }
  const unsigned mask = kDegreeMasks[static_cast<size_t>(scale)];
  const float octaveRoot = 12 * std::floor(semitones / 12);
  float nearest = octaveRoot + 12;
  for (int degree = 0; degree < 12; ++degree) {
    const float candidate = octaveRoot + static_cast<float>(degree);
    if ((mask >> degree & 1U) != 0 &&
        std::abs(candidate - semitones) < std::abs(nearest - semitones)) {
      nearest = candidate;
    }
  }
  return nearest;
}

}  // namespace sirocco
