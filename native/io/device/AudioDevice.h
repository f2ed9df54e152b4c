#pragma once

#include <array>
#include <atomic>
#include <memory>

#include "io/device/AudioOutput.h"
#include "io/device/AudioSession.h"
#include "io/device/BufferTuner.h"

namespace sirocco {

// The state shown to the user. A stream that is reopening, or idle in the background, runs.
enum class AudioState { kRunning, kInterrupted, kFailed };

class AudioDeviceClient {
 public:
  virtual ~AudioDeviceClient() = default;

  // Called while no render runs. Returns false for an unusable rate.
  virtual bool prepareForDevice(double sampleRate) = 0;
  // Audio thread.
  virtual void renderForDevice(float* left, float* right, int frameCount) = 0;
  virtual bool isRecording() const = 0;
  virtual void handleAudioState(AudioState state) = 0;
};

// Decides when the standalone app's output stream opens and closes. One thread at a time.
class AudioDevice {
 public:
  static constexpr double kStallTimeoutSeconds = 2;
  static constexpr double kRetryIntervalSeconds = 0.25;
  static constexpr int kMaxOpenAttemptCount = 8;

  AudioDevice(AudioDeviceClient& client, std::shared_ptr<AudioSession> session,
              std::unique_ptr<AudioOutput> output, double backgroundSilenceTimeoutSeconds);
  ~AudioDevice() { release(); }
  AudioDevice(const AudioDevice&) = delete;
  AudioDevice& operator=(const AudioDevice&) = delete;

  // Opens the stream unless it runs. Also the user's retry after a failure or an interruption.
  bool start();

  void handleEvent(AudioSessionEvent event);

  // Restarts the background silence timeout, and a stream that it has stopped.
  void wake();

  // Advances the timeouts.
  void update(double elapsedSeconds);

 private:
  enum class Phase { kNotStarted, kRunning, kIdle, kReopening, kInterrupted, kFailed };
  static constexpr int kMaxBlockFrameCount = 1024;

  bool open();
  void release();
  void reopen();
  void attemptReopen();
  void monitorStream(double elapsedSeconds);
  bool isRouteFormatUnchanged() const;
  void tuneBuffer();
  void setPhase(Phase phase);
  void render(float* samples, int frameCount);

  AudioDeviceClient& client_;
  std::shared_ptr<AudioSession> session_;
  std::unique_ptr<AudioOutput> output_;
  const double backgroundSilenceTimeoutSeconds_;

  Phase phase_ = Phase::kNotStarted;
  std::optional<AudioState> reportedState_;
  std::optional<RouteFormat> openedRouteFormat_;
  BufferTuner bufferTuner_;
  bool isSessionActive_ = false;
  bool isInBackground_ = false;
  int openAttemptCount_ = 0;
  double retrySeconds_ = 0;
  double stalledSeconds_ = 0;
  double silentSeconds_ = 0;

  // Written on the audio thread.
  std::atomic<bool> hasRendered_ = false;
  std::atomic<bool> hasSounded_ = false;
  std::array<float, kMaxBlockFrameCount> left_{};
  std::array<float, kMaxBlockFrameCount> right_{};
};

}  // namespace sirocco
