#include "io/Recorder.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace sirocco {

FileResult<> Recorder::start(std::unique_ptr<ByteSink> sink, double sampleRate, double maxSeconds,
                             uint32_t bitDepth) {
  const std::lock_guard lock(mutex_);
  finish();
  sink_ = std::move(sink);
  writer_.emplace(*sink_,
                  WavWriter::Format{static_cast<uint32_t>(std::lround(sampleRate)), 2, bitDepth});
  if (!writer_->appendFrames({})) {
    closeFile();
    return createWriteError();
  }
  ring_.resize(size_t{2} * kRingFrameCount);
  sampleRate_ = sampleRate;
  maxFrameCount_ =
      std::min(static_cast<uint64_t>(maxSeconds * sampleRate), WavWriter::kMaxFrameCount);
  stopReason_.reset();
  durationSeconds_ = 0;
  readIndex_ = writeIndex_.load();
  hasOverflowed_ = false;
  isRecording_ = true;
  return {};
}

double Recorder::stop() {
  const std::lock_guard lock(mutex_);
  finish();
  return durationSeconds_;
}

void Recorder::capture(const float* left, const float* right, int frameCount) {
  if (!isRecording_ || hasOverflowed_) {
    return;
  }
  uint32_t writeIndex = writeIndex_;
  const uint32_t freeFrameCount = kRingFrameCount - (writeIndex - readIndex_);
  if (static_cast<uint32_t>(frameCount) > freeFrameCount) {
    hasOverflowed_ = true;
    return;
  }
  for (int frame = 0; frame < frameCount; ++frame, ++writeIndex) {
    const size_t index = size_t{2} * (writeIndex % kRingFrameCount);
    ring_[index] = left[frame];
    ring_[index + 1] = right != nullptr ? right[frame] : left[frame];
  }
  writeIndex_ = writeIndex;
}

std::optional<RecordingStopReason> Recorder::flush() {
  const std::lock_guard lock(mutex_);
  if (isRecording_) {
    stopReason_ = drainRing();
    if (stopReason_) {
      closeFile();
    }
  }
  return std::exchange(stopReason_, std::nullopt);
}

void Recorder::setSampleRate(double sampleRate) {
  const std::lock_guard lock(mutex_);
  if (isRecording_ && sampleRate != sampleRate_) {
    finish();
    stopReason_ = stopReason_.value_or(RecordingStopReason::kRateChanged);
  }
}

std::optional<RecordingStopReason> Recorder::drainRing() {
  // Read before writeIndex_, so that the frames captured before an overflow are all written.
  const bool hasOverflowed = hasOverflowed_;
  const uint32_t endIndex = writeIndex_;
  while (readIndex_ != endIndex) {
    const uint32_t position = readIndex_ % kRingFrameCount;
    const auto frameCount =
        static_cast<uint32_t>(std::min<uint64_t>({endIndex - readIndex_, kRingFrameCount - position,
                                                  maxFrameCount_ - writer_->getFrameCount()}));
    const bool isWritten = writer_->appendFrames(
        std::span(ring_).subspan(size_t{2} * position, size_t{2} * frameCount));
    readIndex_ += frameCount;
    durationSeconds_ = static_cast<double>(writer_->getFrameCount()) / sampleRate_;
    if (!isWritten) {
      return RecordingStopReason::kWriteFailed;
    }
    if (writer_->getFrameCount() == maxFrameCount_) {
      return RecordingStopReason::kLimit;
    }
  }
  return hasOverflowed ? std::optional(RecordingStopReason::kWriteFailed) : std::nullopt;
}

void Recorder::finish() {
  if (isRecording_.exchange(false)) {
    stopReason_ = drainRing();
    closeFile();
  }
}

void Recorder::closeFile() {
  isRecording_ = false;
  writer_.reset();
  sink_.reset();
}

}  // namespace sirocco
