#pragma once

#include <vector>

#include "dsp/Simd.h"

namespace sirocco {

// A ring buffer of four channels, each read at its own delay. Read before each write: a delay of 1
// is the last frame written. Audio thread, except allocate.
class DelayLine {
 public:
  // Control thread.
  void allocate(int maxDelayFrames) {
    size_ = maxDelayFrames + kInterpolationFrames;
    buffer_.assign(size_, Float4{});
    clear();
  }

  // Takes constant time: frames that were not written since read as silence.
  void clear() {
    writeIndex_ = 0;
    hasWrapped_ = false;
  }

  void write(Float4 frame) {
    buffer_[writeIndex_] = frame;
    if (++writeIndex_ == size_) {
      writeIndex_ = 0;
      hasWrapped_ = true;
    }
  }

  Float4 read(Int4 delayFrames) const {
    const Int4 isWrapped = delayFrames > writeIndex_;
    const Int4 index = writeIndex_ - delayFrames + (isWrapped & size_);
    const Float4 frame{buffer_[index[0]][0], buffer_[index[1]][1], buffer_[index[2]][2],
                       buffer_[index[3]][3]};
    return hasWrapped_ ? frame : keepLanes(frame, ~isWrapped);
  }

  // Catmull-Rom interpolation, which dulls a feedback loop far less than linear interpolation.
  // Each delay is at least 2.
  Float4 readInterpolated(Float4 delayFrames) const {
    const Int4 wholeFrames = __builtin_convertvector(delayFrames, Int4);
    const Float4 fraction = delayFrames - convertToFloat4(wholeFrames);
    const Float4 before = read(wholeFrames - 1);
    const Float4 from = read(wholeFrames);
    const Float4 to = read(wholeFrames + 1);
    const Float4 after = read(wholeFrames + 2);
    const Float4 cubic = 3 * (from - to) + after - before;
    const Float4 quadratic = 2 * before - 5 * from + 4 * to - after;
    return from + 0.5f * fraction * (to - before + fraction * (quadratic + fraction * cubic));
  }

 private:
  static constexpr int kInterpolationFrames = 3;

  std::vector<Float4> buffer_;
  int size_ = 0;
  int writeIndex_ = 0;
  bool hasWrapped_ = false;
};

}  // namespace sirocco
