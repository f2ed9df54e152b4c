#pragma once

#include <atomic>
#include <memory>

#include "io/capture/InputCapture.h"
#include "io/device/AudioInput.h"
#include "io/device/AudioSession.h"

namespace sirocco {

// Decides when the standalone app's input stream opens and closes: it runs only between `open` and
// `close`, and never in the background. One thread at a time.
class InputDevice {
 public:
  static constexpr double kStallTimeoutSeconds = 2;
  static constexpr double kRetryIntervalSeconds = 1;

  InputDevice(InputCapture& capture, std::shared_ptr<AudioSession> session,
              std::unique_ptr<AudioInput> input);
  ~InputDevice() { close(); }
  InputDevice(const InputDevice&) = delete;
  InputDevice& operator=(const InputDevice&) = delete;

  // Does nothing to a running stream. Also the user's retry after an interruption.
  void open();
  void close();

  void handleEvent(AudioSessionEvent event);

  // Advances the timeouts.
  void update(double elapsedSeconds);

 private:
  void startStream();
  void stopStream(InputState state);
  void setInputEnabled(bool isEnabled);

  InputCapture& capture_;
  std::shared_ptr<AudioSession> session_;
  std::unique_ptr<AudioInput> input_;

  bool isRequested_ = false;
  bool isInBackground_ = false;
  bool isSessionInputEnabled_ = false;
  // Since the last frames, or the last attempt to open.
  double idleSeconds_ = 0;
  // Written on the stream's thread.
  std::atomic<bool> hasCaptured_ = false;
};

}  // namespace sirocco
