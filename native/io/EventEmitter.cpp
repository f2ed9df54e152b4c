#include "io/EventEmitter.h"

#include <utility>

namespace sirocco {

int EventEmitter::addListener(Listener listener) {
  const std::lock_guard lock(mutex_);
  listeners_[nextListenerId_] = std::move(listener);
  return nextListenerId_++;
}

void EventEmitter::removeListener(int listenerId) {
  const std::lock_guard lock(mutex_);
  listeners_.erase(listenerId);
}

void EventEmitter::emit(const InstrumentEvent& event) {
  const std::lock_guard lock(mutex_);
  const auto snapshot = listeners_;
  for (const auto& [listenerId, listener] : snapshot) {
    if (listeners_.contains(listenerId)) {
      listener(event);
    }
  }
}

void EventEmitter::enqueue(InstrumentEvent event) {
  const std::lock_guard lock(queueMutex_);
  queue_.push_back(std::move(event));
}

void EventEmitter::emitEnqueued() {
  std::unique_lock lock(queueMutex_);
  const std::vector<InstrumentEvent> events = std::exchange(queue_, {});
  lock.unlock();
  for (const InstrumentEvent& event : events) {
    emit(event);
  }
}

}  // namespace sirocco
