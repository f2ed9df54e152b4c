#include "io/device/InputDevice.h"
#include "support/FakeAudio.h"
#include "support/InstrumentFixture.h"
#include "support/TestSignals.h"

namespace sirocco {
namespace {

struct InputDeviceFixture {
  InputState getState() const { return capture->getState(); }

  void recordHalfSecond() {
    device.open();
    REQUIRE(capture->startTake(std::make_unique<LimitedSink>(disk)).isOk());
    input->push(createStereoTone(0.5));
  }

  void checkTakeWasKept() const {
    CHECK(capture->getStatus().stopReason == TakeStopReason::kInterrupted);
    CHECK(decodeFrames(disk.getBytes()).size() == 48000);
  }

  MemorySink disk;
  std::unique_ptr<InputCapture> capture = std::make_unique<InputCapture>();
  std::shared_ptr<FakeAudioSession> session = std::make_shared<FakeAudioSession>();
  FakeAudioInput* input = new FakeAudioInput;
  InputDevice device{*capture, session, std::unique_ptr<AudioInput>(input)};
};

}  // namespace

TEST_CASE_FIXTURE(InputDeviceFixture, "the input and its session run only from open to close") {
  device.handleEvent(AudioSessionEvent::kEnteredForeground);
  device.handleEvent(AudioSessionEvent::kMediaServicesReset);
  CHECK_FALSE(input->isRunning);

  device.open();
  CHECK(input->isRunning);
  CHECK(session->isInputEnabled);

  device.close();
  CHECK_FALSE(input->isRunning);
  CHECK_FALSE(session->isInputEnabled);
  CHECK(session->isActive);
}

TEST_CASE_FIXTURE(InputDeviceFixture, "a missing input opens once it is connected") {
  input->sampleRate.reset();
  device.open();
  CHECK(getState() == InputState::kUnavailable);

  input->sampleRate = 48000;
  device.update(InputDevice::kRetryIntervalSeconds);
  CHECK(getState() == InputState::kOpen);
}

TEST_CASE_FIXTURE(InputDeviceFixture, "the input is interrupted while the session is refused") {
  session->canActivate = false;
  device.open();

  CHECK(getState() == InputState::kInterrupted);
}

TEST_CASE_FIXTURE(InputDeviceFixture, "an interruption keeps the take, and the input returns") {
  recordHalfSecond();

  device.handleEvent(AudioSessionEvent::kInterruptionBegan);
  CHECK(getState() == InputState::kInterrupted);
  device.handleEvent(AudioSessionEvent::kInterruptionEnded);

  CHECK(getState() == InputState::kOpen);
  checkTakeWasKept();
}

TEST_CASE_FIXTURE(InputDeviceFixture, "the background closes the input and keeps the take") {
  recordHalfSecond();

  device.handleEvent(AudioSessionEvent::kEnteredBackground);
  device.handleEvent(AudioSessionEvent::kInterruptionEnded);
  CHECK_FALSE(input->isRunning);
  CHECK_FALSE(session->isInputEnabled);

  device.handleEvent(AudioSessionEvent::kEnteredForeground);
  CHECK(input->isRunning);
  checkTakeWasKept();
}

TEST_CASE_FIXTURE(InputDeviceFixture, "an input that stops calling back keeps the take") {
  recordHalfSecond();
  device.update(0);

  device.update(InputDevice::kStallTimeoutSeconds);

  CHECK(getState() == InputState::kUnavailable);
  checkTakeWasKept();
}

TEST_CASE_FIXTURE(InputDeviceFixture, "a take continues through what leaves its stream running") {
  recordHalfSecond();

  device.open();
  device.handleEvent(AudioSessionEvent::kRouteChanged);
  device.handleEvent(AudioSessionEvent::kInterruptionEnded);

  CHECK(capture->isRecording());
}

TEST_CASE("miniaudio's capture device fills a take") {
  MemorySink disk;
  const auto capture = std::make_unique<InputCapture>();
  InputDevice device(*capture, std::make_shared<FakeAudioSession>(), createMiniaudioInput());
  device.open();
  REQUIRE(capture->startTake(std::make_unique<LimitedSink>(disk)).isOk());

  CHECK(waitUntil([&] {
    capture->update();
    return capture->getStatus().takeSeconds >= 0.05;
  }));
  device.close();

  CHECK(decodeFrames(disk.getBytes()).size() >= 4800);
}

}  // namespace sirocco
