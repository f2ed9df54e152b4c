#pragma once

#include <mutex>
#include <vector>

#include "io/InstrumentEvent.h"

namespace sirocco {

// An audio unit's parameter tree passes the view's own edits to the observer of the host's edits,
// with no originator and on an unspecified thread. Applying such an echo would undo a newer edit,
// so this class recognizes it by value. Any thread but the audio thread.
class EchoFilter {
 public:
  // Call it before writing `change` to the tree.
  void expectEcho(const ParameterChange& change);

  // Returns whether `change` is an expected echo, and stops expecting the ones that it follows.
  bool takeEcho(const ParameterChange& change);

 private:
  std::mutex mutex_;
  // Oldest first.
  std::vector<ParameterChange> expectedEchoes_;
};

}  // namespace sirocco
