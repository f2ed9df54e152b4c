#include "engine/voice/TouchReceiver.h"

namespace sirocco {
namespace {

Note createTouchNote(const Touch& touch) {
  Note note;
  note.number = touch.note;
  note.touchId = touch.id;
  note.position = touch.position;
  note.velocity = touch.velocity;
  note.pressure = touch.pressure;
  return note;
}

}  // namespace

void TouchReceiver::applyQueuedEvents(std::uint32_t appliedPanicCount) {
  const bool hasOverflowed = events_.hasOverflowed;
  // Bounded, so that a producer that keeps sending cannot hold up the block.
  for (std::uint32_t count = 0; count < TouchQueue::kCapacity; ++count) {
    const TouchEvent* event = events_.queue.peek();
    if (event == nullptr) {
      break;
    }
    if (event->panicCount > appliedPanicCount) {
      return;  // It follows a panic that the next block applies.
    }
    const bool isStale = hasOverflowed || event->panicCount < appliedPanicCount;
    if (!isStale || event->type != TouchEvent::Type::kStart) {
      applyEvent(*event);
    }
    events_.queue.pop();
  }
  if (hasOverflowed) {
    applyEvent({TouchEvent::Type::kViewClosed, {}});
    events_.hasOverflowed = false;
  }
}

void TouchReceiver::applyEvent(const TouchEvent& event) {
  const Touch& touch = event.touch;
  const auto hasTouchId = [&](const Note& note) { return note.touchId == touch.id; };
  switch (event.type) {
    case TouchEvent::Type::kStart:
      keys_.pressKey(createTouchNote(touch));
      break;
    case TouchEvent::Type::kMove:
      keys_.editNotes(hasTouchId, [&](Note& note) {
        note.number = touch.note;
        note.position = touch.position;
        note.pressure = touch.pressure;
      });
      break;
    case TouchEvent::Type::kEnd:
      keys_.releaseKeys(hasTouchId);
      break;
    case TouchEvent::Type::kCancel:
      keys_.cancelKeys(hasTouchId);
      break;
    case TouchEvent::Type::kHold:
      keys_.setHold(event.value != 0);
      break;
    case TouchEvent::Type::kPitchWheel:
      midi_.setPitchWheel(event.value);
      break;
    case TouchEvent::Type::kModWheel:
      midi_.setModWheel(event.value);
      break;
    case TouchEvent::Type::kViewClosed:
      keys_.cancelKeys([](const Note& note) { return note.isTouch(); });
      keys_.setHold(false);
      midi_.setPitchWheel(0);
      break;
  }
}

}  // namespace sirocco
