#pragma once

#include <cstdint>

namespace sirocco::test {

// Returns how often the calling thread has allocated, freed, locked a mutex or opened a file.
int getBlockingCallCount();

// Returns the bytes that operator new has handed out and operator delete has not taken back.
std::int64_t getLiveByteCount();

template <typename Action>
int countBlockingCalls(Action run) {
  const int countBefore = getBlockingCallCount();
  run();
  return getBlockingCallCount() - countBefore;
}

}  // namespace sirocco::test
