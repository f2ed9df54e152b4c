#include "io/device/InputDevice.h"

#include <utility>

namespace sirocco {

InputDevice::InputDevice(InputCapture& capture, std::shared_ptr<AudioSession> session,
                         std::unique_ptr<AudioInput> input)
    : capture_(capture), session_(std::move(session)), input_(std::move(input)) {}

void InputDevice::open() {
  isRequested_ = true;
  startStream();
}

void InputDevice::close() {
  isRequested_ = false;
  stopStream(InputState::kClosed);
  setInputEnabled(false);
}

void InputDevice::handleEvent(AudioSessionEvent event) {
  switch (event) {
    case AudioSessionEvent::kInterruptionBegan:
      if (isRequested_) {
        stopStream(InputState::kInterrupted);
      }
      break;
    case AudioSessionEvent::kInterruptionEnded:
      startStream();
      break;
    case AudioSessionEvent::kRouteChanged:
      // A take continues for as long as its stream does.
      if (capture_.getState() == InputState::kOpen && !capture_.isRecording()) {
        stopStream(InputState::kClosed);
        startStream();
      }
      break;
    case AudioSessionEvent::kMediaServicesReset:
      stopStream(InputState::kClosed);
      startStream();
      break;
    case AudioSessionEvent::kEnteredBackground:
      isInBackground_ = true;
      stopStream(InputState::kClosed);
      setInputEnabled(false);
      break;
    case AudioSessionEvent::kEnteredForeground:
      isInBackground_ = false;
      startStream();
      break;
  }
}

// A lost stream is detected by its missing callbacks, since not every loss is reported.
void InputDevice::update(double elapsedSeconds) {
  idleSeconds_ = hasCaptured_.exchange(false) ? 0 : idleSeconds_ + elapsedSeconds;
  const InputState state = capture_.getState();
  if (state == InputState::kOpen && idleSeconds_ >= kStallTimeoutSeconds) {
    stopStream(InputState::kUnavailable);
  } else if (state == InputState::kUnavailable && idleSeconds_ >= kRetryIntervalSeconds) {
    startStream();
  }
}

void InputDevice::startStream() {
  if (!isRequested_ || isInBackground_ || capture_.getState() == InputState::kOpen) {
    return;
  }
  setInputEnabled(true);
  if (!session_->activate()) {
    stopStream(InputState::kInterrupted);
    return;
  }
  const auto sampleRate = input_->open([this](std::span<const float> samples) {
    capture_.pushFrames(samples);
    hasCaptured_ = true;
  });
  if (sampleRate && input_->start()) {
    capture_.beginStream(*sampleRate);
    idleSeconds_ = 0;
  } else {
    stopStream(InputState::kUnavailable);
  }
}

void InputDevice::stopStream(InputState state) {
  input_->close();
  capture_.endStream(state);
  idleSeconds_ = 0;
}

void InputDevice::setInputEnabled(bool isEnabled) {
  if (std::exchange(isSessionInputEnabled_, isEnabled) != isEnabled) {
    session_->setInputEnabled(isEnabled);
  }
}

}  // namespace sirocco
