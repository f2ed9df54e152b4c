#pragma once

#include <atomic>
#include <memory>
#include <mutex>
#include <optional>
#include <vector>

#include "engine/state/ParameterTable.h"
#include "io/bytes/FileResult.h"
#include "io/codec/WavWriter.h"

namespace sirocco {

enum class RecordingStopReason { kLimit, kWriteFailed, kRateChanged };

// Records a stream to stereo WAV through a lock-free ring buffer. Except for `capture`, functions
// run on any thread but the audio thread.
class Recorder {
 public:
  // Ends any recording in progress, then records to the empty `sink`.
  FileResult<> start(std::unique_ptr<ByteSink> sink, double sampleRate,
                     double maxSeconds = limits::kMaxRecordingSeconds, uint32_t bitDepth = 32);

  // Returns the duration in seconds of this recording, or of the last if it has ended.
  double stop();

  // Audio thread. A null `right` selects mono.
  void capture(const float* left, const float* right, int frameCount);

  // Writes the captured frames. Returns the reason, once, if the recording ended by itself.
  std::optional<RecordingStopReason> flush();

  // Ends a recording that has another rate: a WAV file has only one.
  void setSampleRate(double sampleRate);

  bool isRecording() const { return isRecording_; }

  // Returns 0 unless recording. Never waits for the disk.
  double getRecordedSeconds() const { return isRecording_ ? durationSeconds_.load() : 0; }

 private:
  // 11 s at 48 kHz, which outlasts a stalled disk.
  static constexpr uint32_t kRingFrameCount = 1 << 19;

  std::optional<RecordingStopReason> drainRing();
  void finish();
  void closeFile();

  // Allocated by the first start and kept, since the audio thread may still be writing after stop.
  std::vector<float> ring_;
  std::atomic<uint32_t> writeIndex_ = 0;
  std::atomic<uint32_t> readIndex_ = 0;
  std::atomic<bool> hasOverflowed_ = false;
  std::atomic<bool> isRecording_ = false;
  std::atomic<double> durationSeconds_ = 0;

  std::mutex mutex_;
  std::unique_ptr<ByteSink> sink_;
  std::optional<WavWriter> writer_;
  double sampleRate_ = 0;
  uint64_t maxFrameCount_ = 0;
  std::optional<RecordingStopReason> stopReason_;
};

}  // namespace sirocco
