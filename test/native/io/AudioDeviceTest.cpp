#include <doctest/doctest.h>

#include <algorithm>

#include "io/device/AudioDevice.h"
#include "support/FakeAudio.h"

namespace sirocco {
namespace {

using enum AudioSessionEvent;
using AudioStates = std::vector<AudioState>;

constexpr double kSilenceTimeoutSeconds = 120;
constexpr double kIdleSeconds = kSilenceTimeoutSeconds + 1;
constexpr double kAllRetriesSeconds =
    AudioDevice::kMaxOpenAttemptCount * AudioDevice::kRetryIntervalSeconds;

struct DeviceFixture : AudioDeviceClient {
  bool prepareForDevice(double sampleRate) override {
    CHECK_FALSE(output->isRunning);
    preparedRate = sampleRate;
    return true;
  }
  void renderForDevice(float* left, float* right, int frameCount) override {
    std::fill_n(left, frameCount, level);
    std::fill_n(right, frameCount, -level);
  }
  bool isRecording() const override { return isRecorderActive; }
  void handleAudioState(AudioState state) override { states.push_back(state); }

  void runFor(double seconds) {
    const auto stepCount = static_cast<int>(seconds / AudioDevice::kRetryIntervalSeconds);
    for (int step = 0; step < stepCount; ++step) {
      output->pull(1);
      device.update(AudioDevice::kRetryIntervalSeconds);
    }
  }

  double preparedRate = 0;
  float level = 0;
  bool isRecorderActive = false;
  AudioStates states;
  std::shared_ptr<FakeAudioSession> session = std::make_shared<FakeAudioSession>();
  FakeAudioOutput* output = new FakeAudioOutput();
  AudioDevice device{*this, session, std::unique_ptr<AudioOutput>(output), kSilenceTimeoutSeconds};
};

struct RunningDeviceFixture : DeviceFixture {
  RunningDeviceFixture() {
    REQUIRE(device.start());
    states.clear();
  }
};

// As on iOS, the session reports the route's format.
struct KnownRouteFixture : DeviceFixture {
  KnownRouteFixture() {
    session->routeFormat = {.sampleRate = 48000, .channelCount = 2};
    REQUIRE(device.start());
  }

  // Both the shell and the back end report a change.
  void changeRoute(RouteFormat format) {
    session->routeFormat = format;
    output->isRouteChanged = true;
    SUBCASE("the shell reports first") { device.handleEvent(kRouteChanged); }
    SUBCASE("the back end reports first") { runFor(1); }
    device.handleEvent(kRouteChanged);
    runFor(1);
  }
};

// As on AAudio, the buffer can be resized. The stream's start has caused underruns.
struct ResizableBufferFixture : RunningDeviceFixture {
  static constexpr int kBurstFrameCount = 96;
  static constexpr int kCapacityFrameCount = 1000;

  ResizableBufferFixture() {
    addUnderruns(3);
    runFor(1);
  }

  void addUnderruns(int count) {
    underrunCount += count;
    output->buffer = {kBurstFrameCount, kCapacityFrameCount, underrunCount};
  }

  int underrunCount = 0;
};

}  // namespace

TEST_CASE_FIXTURE(DeviceFixture, "a device stays closed until it is started") {
  for (const auto event : {kInterruptionBegan, kInterruptionEnded, kRouteChanged,
                           kMediaServicesReset, kEnteredBackground, kEnteredForeground}) {
    device.handleEvent(event);
  }
  device.wake();

  CHECK(output->openCount == 0);
}

TEST_CASE_FIXTURE(DeviceFixture, "a failed start is reported and gives up the session") {
  SUBCASE("the session is refused") { session->canActivate = false; }
  SUBCASE("the stream cannot open") { output->routeSampleRate.reset(); }
  SUBCASE("the stream cannot start") { output->canStart = false; }

  CHECK_FALSE(device.start());
  CHECK(states == AudioStates{AudioState::kFailed});
  CHECK_FALSE(session->isActive.load());
}

TEST_CASE_FIXTURE(DeviceFixture, "a start can succeed after a failed one") {
  output->canStart = false;
  REQUIRE_FALSE(device.start());
  output->canStart = true;

  CHECK(device.start());
  CHECK(states == AudioStates{AudioState::kFailed, AudioState::kRunning});
}

TEST_CASE_FIXTURE(RunningDeviceFixture,
                  "a callback of any size is filled with interleaved frames") {
  level = 0.5f;

  const std::vector<float> samples = output->pull(4500);

  CHECK(std::count(samples.begin(), samples.end(), 0.5f) == 4500);
  CHECK(samples[8998] == 0.5f);
  CHECK(samples[8999] == -0.5f);
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "the stream stays closed during an interruption") {
  device.handleEvent(kInterruptionBegan);
  device.handleEvent(kRouteChanged);
  device.wake();
  runFor(10);

  CHECK_FALSE(output->isRunning);
  CHECK(states == AudioStates{AudioState::kInterrupted});
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "an interrupted stream restarts at the route's new rate") {
  device.handleEvent(kInterruptionBegan);
  output->routeSampleRate = 44100;

  SUBCASE("when the interruption ends") { device.handleEvent(kInterruptionEnded); }
  SUBCASE("in the foreground") { device.handleEvent(kEnteredForeground); }
  SUBCASE("on request") { device.start(); }

  CHECK(output->isRunning);
  CHECK(preparedRate == 44100);
  CHECK(states == AudioStates{AudioState::kInterrupted, AudioState::kRunning});
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "a refused restart during a call is not a failure") {
  device.handleEvent(kInterruptionBegan);
  session->canActivate = false;

  device.handleEvent(kEnteredForeground);
  CHECK_FALSE(device.start());
  CHECK(states == AudioStates{AudioState::kInterrupted});
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "a changed or lost stream reopens with no notice") {
  output->routeSampleRate = 96000;

  SUBCASE("route change") { device.handleEvent(kRouteChanged); }
  SUBCASE("media-services reset") { device.handleEvent(kMediaServicesReset); }
  SUBCASE("missing callbacks") { device.update(AudioDevice::kStallTimeoutSeconds); }
  SUBCASE("rerouting by the back end") {
    output->isRouteChanged = true;
    runFor(1);
  }

  CHECK(output->openCount == 2);
  CHECK(preparedRate == 96000);
  CHECK(states.empty());
}

TEST_CASE_FIXTURE(KnownRouteFixture, "a route with the same format keeps the stream open") {
  changeRoute({.sampleRate = 48000, .channelCount = 2});

  CHECK(output->openCount == 1);
}

TEST_CASE_FIXTURE(KnownRouteFixture, "a route with another sample rate reopens the stream once") {
  changeRoute({.sampleRate = 44100, .channelCount = 2});

  CHECK(output->openCount == 2);
}

TEST_CASE_FIXTURE(KnownRouteFixture, "a route with another channel count reopens the stream once") {
  changeRoute({.sampleRate = 48000, .channelCount = 1});

  CHECK(output->openCount == 2);
}

TEST_CASE_FIXTURE(ResizableBufferFixture, "the buffer starts at two bursts") {
  CHECK(output->bufferFrameCount == 2 * kBurstFrameCount);
}

TEST_CASE_FIXTURE(ResizableBufferFixture, "underruns between two updates add one burst") {
  addUnderruns(5);
  runFor(10);

  CHECK(output->bufferFrameCount == 3 * kBurstFrameCount);
}

TEST_CASE_FIXTURE(ResizableBufferFixture, "the buffer grows no further than its capacity") {
  for (int step = 0; step < 20; ++step) {
    addUnderruns(1);
    runFor(1);
  }

  CHECK(output->bufferFrameCount == kCapacityFrameCount);
}

TEST_CASE_FIXTURE(ResizableBufferFixture, "a reopened stream starts at two bursts again") {
  addUnderruns(1);
  runFor(1);

  device.handleEvent(kRouteChanged);
  runFor(1);

  CHECK(output->bufferFrameCount == 2 * kBurstFrameCount);
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "a route that is not ready at first is tried again") {
  output->routeSampleRate.reset();
  device.handleEvent(kRouteChanged);
  runFor(kAllRetriesSeconds / 2);
  output->routeSampleRate = 44100;
  runFor(kAllRetriesSeconds);

  CHECK(output->isRunning);
  CHECK(states.empty());
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "a stream that never reopens is reported as failed") {
  output->routeSampleRate.reset();
  device.handleEvent(kRouteChanged);
  runFor(10 * kAllRetriesSeconds);

  CHECK(states == AudioStates{AudioState::kFailed});
  CHECK(output->openCount == 1 + AudioDevice::kMaxOpenAttemptCount);
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "silence in the background stops the device") {
  device.handleEvent(kEnteredBackground);
  runFor(kIdleSeconds);

  CHECK_FALSE(output->isRunning);
  CHECK_FALSE(session->isActive.load());
  CHECK(states.empty());
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "a device in use never stops") {
  device.handleEvent(kEnteredBackground);
  SUBCASE("sounding") { level = 0.001f; }
  SUBCASE("recording") { isRecorderActive = true; }
  SUBCASE("in the foreground") { device.handleEvent(kEnteredForeground); }

  runFor(kIdleSeconds);

  CHECK(output->isRunning);
  CHECK(output->openCount == 1);
}

TEST_CASE_FIXTURE(RunningDeviceFixture, "a device stopped for silence restarts on demand") {
  device.handleEvent(kEnteredBackground);
  runFor(kIdleSeconds);

  SUBCASE("on MIDI") { device.wake(); }
  SUBCASE("in the foreground") { device.handleEvent(kEnteredForeground); }

  CHECK(output->isRunning);
  CHECK(session->isActive.load());
}

}  // namespace sirocco
