#include "io/EventEmitter.h"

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

}  // namespace sirocco
