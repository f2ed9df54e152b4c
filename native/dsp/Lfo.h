#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>

#include "dsp/ControlRate.h"

namespace sirocco {

// Every control is 0 to 1.
struct LfoShape {
  float phase = 0;    // Start offset in cycles.
  float shape = 0;    // Sine at 0, triangle at 0.5, square at 1.
  float skew = 0.5f;  // The rising share of the cycle: a triangle becomes a saw, a square a pulse.
  float warp = 0.5f;  // Bends the wave toward its bottom (0) or its top (1).
};

inline double wrapCycles(double cycles) { return cycles - std::floor(cycles); }

// Returns -1 to 1. With neutral controls a cycle starts at 0 and rises. Any thread.
inline float evaluateLfo(const LfoShape& lfo, double cycles) {
  constexpr float kMinEdgeShare = 0.005f;
  constexpr float kWarpDepth = 0.9f;
  constexpr float kPulseDepth = 0.9f;
  constexpr float kMinSquareSlope = 1e-4f;

  const float rise = interpolate(kMinEdgeShare, 1 - kMinEdgeShare, lfo.skew);
  const auto sinceTrough = static_cast<float>(wrapCycles(cycles + lfo.phase + rise / 2));
  const float ramp = sinceTrough < rise ? sinceTrough / rise : (1 - sinceTrough) / (1 - rise);
  const float triangle = 2 * ramp - 1;

  // A Moebius map: it keeps -1 and 1, and moves 0 to `bias`.
  const float bias = kWarpDepth * (2 * lfo.warp - 1);
  const float warped = (triangle + bias) / (1 + bias * triangle);

  if (lfo.shape <= 0.5f) {
    const float sine = std::sin(warped * std::numbers::pi_v<float> / 2);
    return interpolate(sine, warped, 2 * lfo.shape);
  }
  const float squareness = 2 * lfo.shape - 1;
  const float pulseOffset = kPulseDepth * squareness * (2 * lfo.skew - 1);
  return std::clamp((warped + pulseOffset) / std::max(1 - squareness, kMinSquareSlope), -1.0f,
                    1.0f);
}

}  // namespace sirocco
