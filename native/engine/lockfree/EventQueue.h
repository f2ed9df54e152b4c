#pragma once

#include <atomic>
#include <cstdint>

#include "engine/lockfree/SpscQueue.h"

namespace sirocco {

// One producer's notes and controls on their way to the audio thread.
template <typename Event>
struct EventQueue {
  static constexpr std::uint32_t kCapacity = 1024;

  // Producer. After an overflow nothing is queued until the audio thread has emptied the queue
  // and released the notes, so a note can never outlive the lost event that ends it.
  void send(const Event& event) {
    if (!hasOverflowed && !queue.push(event)) {
      hasOverflowed = true;
    }
  }

  std::atomic<bool> hasOverflowed{false};
  SpscQueue<Event, kCapacity> queue;
};

}  // namespace sirocco
