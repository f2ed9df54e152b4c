#include "io/capture/InputCapture.h"

#include <utility>

#include "io/capture/TakeTrimmer.h"

namespace sirocco {

void InputCapture::beginStream(double sampleRate) {
  const std::lock_guard lock(mutex_);
  state_ = InputState::kOpen;
  sampleRate_ = sampleRate;
  monitor_.emplace(sampleRate);
  publishStatus();
}

void InputCapture::endStream(InputState state) {
  const std::lock_guard lock(mutex_);
  drainFrames();
  if (recorder_.isRecording()) {
    recorder_.stop();
    stopReason_ = TakeStopReason::kInterrupted;
  }
  state_ = state;
  monitor_.reset();
  publishStatus();
}

void InputCapture::pushFrames(std::span<const float> samples) {
  for (size_t index = 0; index + 1 < samples.size(); index += 2) {
    recorder_.capture(&samples[index], &samples[index + 1], 1);
    monitorQueue_.push({samples[index], samples[index + 1]});
  }
}

void InputCapture::update() {
  const std::lock_guard lock(mutex_);
  drainFrames();
  publishStatus();
}

FileResult<> InputCapture::startTake(std::unique_ptr<ByteSink> sink) {
  const std::lock_guard lock(mutex_);
  drainFrames();
  if (!monitor_) {
    return FileError{FileErrorCode::kUnreadable, "The microphone isn't available."};
  }
  monitor_->clearWaveform();
  stopReason_ = TakeStopReason::kNone;
  FileResult<> result =
      recorder_.start(std::move(sink), sampleRate_, limits::kMaxSampleSeconds, kTakeBitDepth);
  publishStatus();
  return result;
}

TakeStopReason InputCapture::stopTake() {
  const std::lock_guard lock(mutex_);
  recorder_.stop();
  drainFrames();
  publishStatus();
  return stopReason_;
}

InputStatus InputCapture::getStatus() const {
  const std::lock_guard lock(statusMutex_);
  return status_;
}

void InputCapture::drainFrames() {
  for (; monitorQueue_.peek() != nullptr; monitorQueue_.pop()) {
    if (monitor_) {
      monitor_->addFrame(monitorQueue_.peek()->left, monitorQueue_.peek()->right);
    }
  }
  if (const auto reason = recorder_.flush()) {
    stopReason_ = reason == RecordingStopReason::kLimit ? TakeStopReason::kLimit
                                                        : TakeStopReason::kWriteFailed;
  }
}

void InputCapture::publishStatus() {
  const std::lock_guard lock(statusMutex_);
  status_ = {state_, monitor_ ? monitor_->getLevels() : InputLevels(),
             recorder_.getRecordedSeconds(), stopReason_};
}

}  // namespace sirocco
