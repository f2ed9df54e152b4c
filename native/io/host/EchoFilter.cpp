#include "io/host/EchoFilter.h"

#include <algorithm>

namespace sirocco {

void EchoFilter::expectEcho(const ParameterChange& change) {
  const std::lock_guard lock(mutex_);
  expectedEchoes_.push_back(change);
}

bool EchoFilter::takeEcho(const ParameterChange& change) {
  const std::lock_guard lock(mutex_);
  const auto echo = std::find(expectedEchoes_.begin(), expectedEchoes_.end(), change);
  const bool isEcho = echo != expectedEchoes_.end();

  // A host's edit ends every expectation for its address. A report that reaches the tree after it
  // is then applied, so the engine and the tree end with the same value.
  const auto rangeEnd = isEcho ? echo + 1 : expectedEchoes_.end();
  const auto hasSameAddress = [&](const ParameterChange& expected) {
    return expected.address == change.address;
  };
  expectedEchoes_.erase(std::remove_if(expectedEchoes_.begin(), rangeEnd, hasSameAddress),
                        rangeEnd);
  return isEcho;
}

}  // namespace sirocco
