#include "io/device/AudioDevice.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace sirocco {
namespace {

// -90 dBFS.
constexpr float kSilenceThreshold = 3e-5f;

}  // namespace

AudioDevice::AudioDevice(AudioDeviceClient& client, std::shared_ptr<AudioSession> session,
                         std::unique_ptr<AudioOutput> output,
                         double backgroundSilenceTimeoutSeconds)
    : client_(client),
      session_(std::move(session)),
      output_(std::move(output)),
      backgroundSilenceTimeoutSeconds_(backgroundSilenceTimeoutSeconds) {}

bool AudioDevice::start() {
  if (phase_ == Phase::kRunning || open()) {
    return true;
  }
  if (phase_ != Phase::kInterrupted) {
    release();
    setPhase(Phase::kFailed);
  }
  return false;
}

void AudioDevice::handleEvent(AudioSessionEvent event) {
  const bool isStreamNeeded = phase_ != Phase::kNotStarted && phase_ != Phase::kIdle;
  switch (event) {
    case AudioSessionEvent::kInterruptionBegan:
      // The session stays claimed: Android reports the end only to the holder of audio focus.
      if (isStreamNeeded) {
        output_->close();
        setPhase(Phase::kInterrupted);
      }
      break;
    case AudioSessionEvent::kInterruptionEnded:
      if (isStreamNeeded && phase_ != Phase::kRunning) {
        reopen();
      }
      break;
    case AudioSessionEvent::kRouteChanged:
      if (phase_ == Phase::kRunning && isRouteFormatUnchanged()) {
        break;
      }
      if (isStreamNeeded && phase_ != Phase::kInterrupted) {
        reopen();
      }
      break;
    case AudioSessionEvent::kMediaServicesReset:
      if (isStreamNeeded) {
        reopen();
      }
      break;
    case AudioSessionEvent::kEnteredBackground:
      isInBackground_ = true;
      break;
    case AudioSessionEvent::kEnteredForeground:
      isInBackground_ = false;
      if (phase_ == Phase::kInterrupted) {
        // iOS does not report the end of every interruption. If it continues, this fails.
        open();
      } else if (phase_ == Phase::kIdle || phase_ == Phase::kFailed) {
        reopen();
      }
      break;
  }
}

void AudioDevice::wake() {
  silentSeconds_ = 0;
  if (phase_ == Phase::kIdle) {
    reopen();
  }
}

void AudioDevice::update(double elapsedSeconds) {
  if (phase_ == Phase::kRunning) {
    monitorStream(elapsedSeconds);
  } else if (phase_ == Phase::kReopening) {
    retrySeconds_ += elapsedSeconds;
    if (retrySeconds_ >= kRetryIntervalSeconds) {
      attemptReopen();
    }
  }
}

bool AudioDevice::open() {
  output_->close();
  if (!session_->activate()) {
    return false;
  }
  isSessionActive_ = true;
  openedRouteFormat_ = session_->getRouteFormat();
  const auto sampleRate =
      output_->open([this](float* samples, int frameCount) { render(samples, frameCount); });
  if (!sampleRate || !client_.prepareForDevice(*sampleRate) || !output_->start()) {
    output_->close();
    return false;
  }
  bufferTuner_ = {};
  stalledSeconds_ = 0;
  silentSeconds_ = 0;
  setPhase(Phase::kRunning);
  return true;
}

void AudioDevice::release() {
  output_->close();
  if (std::exchange(isSessionActive_, false)) {
    session_->deactivate();
  }
}

// A route that has just changed often refuses the first attempts.
void AudioDevice::reopen() {
  phase_ = Phase::kReopening;
  openAttemptCount_ = 0;
  attemptReopen();
}

void AudioDevice::attemptReopen() {
  retrySeconds_ = 0;
  ++openAttemptCount_;
  if (!open() && openAttemptCount_ == kMaxOpenAttemptCount) {
    release();
    setPhase(Phase::kFailed);
  }
}

// A lost stream is detected by its missing callbacks, since not every loss is reported.
void AudioDevice::monitorStream(double elapsedSeconds) {
  const bool isInUse = hasSounded_.exchange(false) || !isInBackground_ || client_.isRecording();
  silentSeconds_ = isInUse ? 0 : silentSeconds_ + elapsedSeconds;
  stalledSeconds_ = hasRendered_.exchange(false) ? 0 : stalledSeconds_ + elapsedSeconds;
  if (silentSeconds_ >= backgroundSilenceTimeoutSeconds_) {
    release();
    phase_ = Phase::kIdle;
  } else if (stalledSeconds_ >= kStallTimeoutSeconds ||
             (output_->takeRouteChange() && !isRouteFormatUnchanged())) {
    reopen();
  } else {
    tuneBuffer();
  }
}

// iOS moves a running stream to the new route itself, and reopening it would leave a gap.
bool AudioDevice::isRouteFormatUnchanged() const {
  return openedRouteFormat_ && openedRouteFormat_ == session_->getRouteFormat();
}

void AudioDevice::tuneBuffer() {
  const auto buffer = output_->getBuffer();
  if (const auto frameCount = buffer ? bufferTuner_.update(*buffer) : std::nullopt) {
    output_->resizeBuffer(*frameCount);
  }
}

void AudioDevice::setPhase(Phase phase) {
  phase_ = phase;
  AudioState state = AudioState::kRunning;
  if (phase == Phase::kInterrupted) {
    state = AudioState::kInterrupted;
  } else if (phase == Phase::kFailed) {
    state = AudioState::kFailed;
  }
  if (std::exchange(reportedState_, state) != state) {
    client_.handleAudioState(state);
  }
}

void AudioDevice::render(float* samples, int frameCount) {
  float peak = 0;
  for (int start = 0; start < frameCount; start += kMaxBlockFrameCount) {
    const int blockFrameCount = std::min(kMaxBlockFrameCount, frameCount - start);
    client_.renderForDevice(left_.data(), right_.data(), blockFrameCount);
    for (int frame = 0; frame < blockFrameCount; ++frame) {
      *samples++ = left_[frame];
      *samples++ = right_[frame];
      peak = std::max({peak, std::abs(left_[frame]), std::abs(right_[frame])});
    }
  }
  hasRendered_ = true;
  if (peak > kSilenceThreshold) {
    hasSounded_ = true;
  }
}

}  // namespace sirocco
