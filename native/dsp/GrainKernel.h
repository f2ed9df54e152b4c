#pragma once

#include <cstdint>

#include "dsp/Simd.h"

// The 4-tap interpolator that reads a mip level.
namespace sirocco {

/// The kernel's gain at DC.
inline constexpr float kKernelGain = 32768;

/// Returns the kernel's relative gain at `frequency`, in cycles per frame of a level. Any thread.
double getKernelResponse(double frequency);

/// Adds `frameCount` interpolated frames to `mix`, whose lanes are {left, right, left, right} and
/// still have to be summed per channel. `position` and `step` are 32.32 fixed-point frames. `gain`
/// grows by `gainStep` per frame. Audio thread.
void addInterpolatedFrames(const int16_t* frames, int64_t position, int64_t step, Float4 gain,
                           Float4 gainStep, Float4* mix, int frameCount);

}  // namespace sirocco
