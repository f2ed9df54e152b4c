#pragma once

#include <array>
#include <atomic>

namespace sirocco {

// Passes the latest snapshot from one writer thread to one reader thread; neither waits.
template <typename Snapshot>
class TripleBuffer {
 public:
  // Writer.
  void write(const Snapshot& snapshot) {
    buffers_[writeIndex_] = snapshot;
    writeIndex_ = sharedIndex_.exchange(writeIndex_ | kUnreadFlag) & ~kUnreadFlag;
  }

  // Reader.
  const Snapshot& read() {
    if ((sharedIndex_.load() & kUnreadFlag) != 0) {
      readIndex_ = sharedIndex_.exchange(readIndex_) & ~kUnreadFlag;
    }
    return buffers_[readIndex_];
  }

 private:
  static constexpr int kUnreadFlag = 4;

  std::array<Snapshot, 3> buffers_{};
  int writeIndex_ = 0;
  std::atomic<int> sharedIndex_{1};
  int readIndex_ = 2;
};

}  // namespace sirocco
