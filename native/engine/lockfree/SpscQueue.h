#pragma once

#include <array>
#include <atomic>
#include <cstdint>

namespace sirocco {

// A bounded, wait-free queue for one producer thread and one consumer thread.
template <typename Item, std::uint32_t kCapacity>
class SpscQueue {
  static_assert((kCapacity & (kCapacity - 1)) == 0, "The indexes wrap at a power of two");

 public:
  // Producer. Returns false when the queue is full.
  bool push(const Item& item) {
    const std::uint32_t writeIndex = writeIndex_.load(std::memory_order_relaxed);
    if (writeIndex - readIndex_.load(std::memory_order_acquire) == kCapacity) {
      return false;
    }
    items_[writeIndex % kCapacity] = item;
    writeIndex_.store(writeIndex + 1, std::memory_order_release);
    return true;
  }

  // Consumer. Returns null when the queue is empty.
  const Item* peek() const {
    const std::uint32_t readIndex = readIndex_.load(std::memory_order_relaxed);
    const bool isEmpty = readIndex == writeIndex_.load(std::memory_order_acquire);
    return isEmpty ? nullptr : &items_[readIndex % kCapacity];
  }

  // Consumer, after peek has returned an item.
  void pop() { readIndex_.fetch_add(1, std::memory_order_release); }

 private:
  std::atomic<std::uint32_t> readIndex_{0};
  std::atomic<std::uint32_t> writeIndex_{0};
  std::array<Item, kCapacity> items_{};
};

}  // namespace sirocco
