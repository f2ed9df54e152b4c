#pragma once

#include <functional>
#include <memory>
#include <optional>
#include <span>

namespace sirocco {

// An input stream from the system's current microphone. One thread at a time.
class AudioInput {
 public:
  // Takes interleaved stereo frames, on the stream's thread. A mono input fills both channels.
  using CaptureCallback = std::function<void(std::span<const float> samples)>;

  virtual ~AudioInput() = default;

  // Opens a stopped stream and returns the input's own sample rate, or nothing on failure.
  virtual std::optional<double> open(CaptureCallback capture) = 0;

  virtual bool start() = 0;

  // Does nothing when closed. No callback runs after it returns.
  virtual void close() = 0;
};

// Core Audio on iOS, AAudio or OpenSL ES on Android, and timed silence on Linux.
std::unique_ptr<AudioInput> createMiniaudioInput();

}  // namespace sirocco
