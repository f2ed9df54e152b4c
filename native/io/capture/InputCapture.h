#pragma once

#include <atomic>
#include <memory>
#include <mutex>
#include <optional>
#include <span>

#include "engine/lockfree/SpscQueue.h"
#include "io/Recorder.h"
#include "io/capture/InputMonitor.h"

namespace sirocco {

enum class InputState { kClosed, kOpen, kUnavailable, kInterrupted };
enum class TakeStopReason { kNone, kLimit, kWriteFailed, kInterrupted };

struct InputStatus {
  InputState state = InputState::kClosed;
  InputLevels levels;
  // Of the take in progress; else 0.
  double takeSeconds = 0;
  // Why the last take ended by itself.
  TakeStopReason stopReason = TakeStopReason::kNone;
};

// Meters an input stream and records takes from it. It has no path to the output. A take's file is
// valid after every update, so the take outlives the stream and the process. Except for
// `pushFrames`, functions run on any thread but an audio thread.
class InputCapture {
 public:
  // Follows the start of a stream.
  void beginStream(double sampleRate);
  // Follows the last frames of a stream, or its failure to open. `state` gives the cause.
  void endStream(InputState state);

  // The stream's thread. Takes interleaved stereo.
  void pushFrames(std::span<const float> samples);

  // Meters and writes the frames that have arrived.
  void update();

  // Records to the empty `sink`, for as long as a sample may last. The stream must be open.
  FileResult<> startTake(std::unique_ptr<ByteSink> sink);
  // Also returns the reason of a take that has already ended by itself.
  TakeStopReason stopTake();

  bool isRecording() const { return recorder_.isRecording(); }
  InputState getState() const { return state_; }
  // Never waits for the disk.
  InputStatus getStatus() const;

 private:
  struct Frame {
    float left;
    float right;
  };

  void drainFrames();
  void publishStatus();

  std::atomic<InputState> state_ = InputState::kClosed;
  Recorder recorder_;
  // An overflow costs the meter some frames, and the take none.
  SpscQueue<Frame, 1 << 15> monitorQueue_;

  std::mutex mutex_;
  double sampleRate_ = 0;
  TakeStopReason stopReason_ = TakeStopReason::kNone;
  std::optional<InputMonitor> monitor_;

  mutable std::mutex statusMutex_;
  InputStatus status_;
};

}  // namespace sirocco
