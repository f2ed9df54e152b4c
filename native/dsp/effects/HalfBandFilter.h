#pragma once

#include "dsp/ControlRate.h"

namespace sirocco {

// Two consecutive stereo frames, as {left 0, right 0, left 1, right 1}.
using FramePair = Float4;

// Doubles or halves a sample rate with two parallel allpass chains, which delay the signal by only
// a few frames. `kCoefficients` alternates between the chains. Use an instance in one direction.
// Audio thread.
template <const auto& kCoefficients>
class HalfBandFilter {
 public:
  FramePair upsample(StereoVector frame) { return applyChains(frame); }

  StereoVector downsample(FramePair frames) {
    const Float4 chains = applyChains(swapFrames(frames));
    return 0.5f * (chains + swapFrames(chains));
  }

 private:
  static constexpr size_t kSectionCount = kCoefficients.size() / 2;

  static FramePair swapFrames(FramePair frames) {
    return FramePair{frames[2], frames[3], frames[0], frames[1]};
  }

  Float4 applyChains(Float4 input) {
    for (size_t section = 0; section < kSectionCount; ++section) {
      const float first = kCoefficients[2 * section];
      const float second = kCoefficients[2 * section + 1];
      const Float4 output = (input - history_[section + 1]) * Float4{first, first, second, second} +
                            history_[section];
      history_[section] = input;
      input = output;
    }
    history_.back() = input;
    return input;
  }

  // The previous input of each section, then the previous output of the last.
  std::array<Float4, kSectionCount + 1> history_{};
};

}  // namespace sirocco
