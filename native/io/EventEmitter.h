#pragma once

#include <functional>
#include <map>
#include <mutex>
#include <vector>

#include "io/InstrumentEvent.h"

namespace sirocco {

// Any thread but the audio thread.
class EventEmitter {
 public:
  using Listener = std::function<void(const InstrumentEvent&)>;

  // Returns the id for removeListener. A listener must return promptly: dispatch, never wait.
  int addListener(Listener listener);

  // Once this returns, the listener is not running on another thread and never runs again.
  void removeListener(int listenerId);

  void emit(const InstrumentEvent& event);

  // Keeps the event for emitEnqueued, so the caller may hold a lock that listeners take.
  void enqueue(InstrumentEvent event);
  void emitEnqueued();

 private:
  // Recursive, so that a listener may add and remove listeners.
  std::recursive_mutex mutex_;
  std::map<int, Listener> listeners_;
  int nextListenerId_ = 1;

  std::mutex queueMutex_;
  std::vector<InstrumentEvent> queue_;
};

}  // namespace sirocco
