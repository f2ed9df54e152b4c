// The part of AudioEngine that the on-screen keys, surface, wheels and Hold button call.
#include "engine/AudioEngine.h"
#include "engine/EngineLink.h"
#include "engine/state/Validation.h"

namespace sirocco {

Result AudioEngine::startTouch(const Touch& touch) {
  return sendTouch(TouchEvent::Type::kStart, touch);
}

Result AudioEngine::moveTouch(const Touch& touch) {
  return sendTouch(TouchEvent::Type::kMove, touch);
}

void AudioEngine::endTouch(int id) { sendTouchEvent(TouchEvent::Type::kEnd, {.id = id}); }
void AudioEngine::cancelTouch(int id) { sendTouchEvent(TouchEvent::Type::kCancel, {.id = id}); }
void AudioEngine::setHold(bool isOn) { sendTouchEvent(TouchEvent::Type::kHold, {}, isOn ? 1 : 0); }
void AudioEngine::releaseViewControls() { sendTouchEvent(TouchEvent::Type::kViewClosed, {}); }

Result AudioEngine::setPitchWheel(float bend) {
  Result result = validateRange("bend", bend, -1, 1);
  if (result.isOk()) {
    sendTouchEvent(TouchEvent::Type::kPitchWheel, {}, bend);
  }
  return result;
}

Result AudioEngine::setModWheel(float value) {
  Result result = validateRange("value", value, 0, 1);
  if (result.isOk()) {
    sendTouchEvent(TouchEvent::Type::kModWheel, {}, value);
  }
  return result;
}

Result AudioEngine::sendTouch(TouchEvent::Type type, const Touch& touch) {
  Result result = combineResults({validateRange("id", touch.id, 0, INT32_MAX),
                                  validateRange("note", touch.note, 0, kMidiNoteCount - 1),
                                  validateRange("position", touch.position.value_or(0), 0, 1),
                                  validateRange("pressure", touch.pressure, 0, 1),
                                  validateRange("velocity", touch.velocity, 0, 1)});
  if (result.isOk()) {
    sendTouchEvent(type, touch);
  }
  return result;
}

void AudioEngine::sendTouchEvent(TouchEvent::Type type, const Touch& touch, float value) {
  link_->touches.send({type, touch, value, link_->panicCount});
}

}  // namespace sirocco
