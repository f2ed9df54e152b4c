#pragma once

#include <algorithm>
#include <optional>

#include "io/device/AudioOutput.h"

namespace sirocco {

// Finds the smallest output buffer that a stream sustains. One for each opened stream.
class BufferTuner {
 public:
  // One burst plays while the next is rendered.
  static constexpr int kInitialBurstCount = 2;

  // Returns the buffer size to request, in frames, or nothing to keep the current one.
  std::optional<int> update(const OutputBuffer& buffer) {
    // Underruns before the first update come from the stream's start, not from its size.
    if (burstCount_ == 0) {
      burstCount_ = kInitialBurstCount;
    } else if (buffer.underrunCount > underrunCount_ &&
               burstCount_ * buffer.burstFrameCount < buffer.capacityFrameCount) {
      ++burstCount_;
    } else {
      return std::nullopt;
    }
    underrunCount_ = buffer.underrunCount;
    return std::min(burstCount_ * buffer.burstFrameCount, buffer.capacityFrameCount);
  }

 private:
  int burstCount_ = 0;
  int underrunCount_ = 0;
};

}  // namespace sirocco
