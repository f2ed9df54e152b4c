#pragma once

#include <functional>
#include <memory>
#include <optional>

namespace sirocco {

// A stereo output stream on the system's current route. One thread at a time.
class AudioOutput {
 public:
  // Fills interleaved stereo frames, on the audio thread.
  using RenderCallback = std::function<void(float* samples, int frameCount)>;

  virtual ~AudioOutput() = default;

  // Opens a stopped stream and returns the route's own sample rate, or nothing on failure.
  virtual std::optional<double> open(RenderCallback render) = 0;

  virtual bool start() = 0;

  // Does nothing when closed. No callback runs after it returns.
  virtual void close() = 0;

  // Whether the system has moved the open stream to another route, whose rate may differ.
  virtual bool isRerouted() const = 0;
};

// Core Audio on iOS, AAudio or OpenSL ES on Android, and a silent timer on Linux.
std::unique_ptr<AudioOutput> createMiniaudioOutput();

}  // namespace sirocco
