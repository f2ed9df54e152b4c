#pragma once

#include <algorithm>
#include <vector>

namespace sirocco {

// A mono ring buffer. Read before each write: a delay of 1 is the last value written.
// Audio thread, except allocate.
class DelayLine {
 public:
  // Control thread.
  void allocate(int maxDelayFrames) {
    size_ = maxDelayFrames + kInterpolationFrames;
    buffer_.assign(size_, 0);
    clear();
  }

  // Takes constant time: frames that were not written since read as silence.
  void clear() {
    writeIndex_ = 0;
    hasWrapped_ = false;
  }

  void write(float value) {
    buffer_[writeIndex_] = value;
    if (++writeIndex_ == size_) {
      writeIndex_ = 0;
      hasWrapped_ = true;
    }
  }

  float read(int delayFrames) const {
    const int index = writeIndex_ - delayFrames;
    if (index >= 0) {
      return buffer_[index];
    }
    return hasWrapped_ ? buffer_[index + size_] : 0;
  }

  // Catmull-Rom interpolation, which dulls a feedback loop far less than linear interpolation.
  // `delayFrames` is at least 2.
  float readInterpolated(float delayFrames) const {
    const int wholeFrames = static_cast<int>(delayFrames);
    const float fraction = delayFrames - static_cast<float>(wholeFrames);
    const float before = read(wholeFrames - 1);
    const float from = read(wholeFrames);
    const float to = read(wholeFrames + 1);
    const float after = read(wholeFrames + 2);
    const float cubic = 3 * (from - to) + after - before;
    const float quadratic = 2 * before - 5 * from + 4 * to - after;
    return from + 0.5f * fraction * (to - before + fraction * (quadratic + fraction * cubic));
  }

 private:
  static constexpr int kInterpolationFrames = 3;

  std::vector<float> buffer_;
  int size_ = 0;
  int writeIndex_ = 0;
  bool hasWrapped_ = false;
};

}  // namespace sirocco
