#pragma once

#include "engine/EngineLink.h"
#include "engine/voice/KeyTracker.h"

namespace sirocco {

// Applies the view's touches, wheels and Hold to the keys and the controllers. Audio thread.
class TouchReceiver {
 public:
  TouchReceiver(TouchQueue& events, MidiState& midi, KeyTracker& keys)
      : events_(events), midi_(midi), keys_(keys) {}

  void applyQueuedEvents(std::uint32_t appliedPanicCount);

 private:
  void applyEvent(const TouchEvent& event);

  TouchQueue& events_;
  MidiState& midi_;
  KeyTracker& keys_;
};

}  // namespace sirocco
