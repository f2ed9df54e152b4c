#include "io/capture/InputCapture.h"
#include "support/TestFiles.h"
#include "support/TestSignals.h"

namespace sirocco {
namespace {

struct CaptureFixture {
  // Low, so that a minute is cheap.
  static constexpr int kRate = 12000;

  CaptureFixture() { capture->beginStream(kRate); }

  bool startTake(size_t capacity = SIZE_MAX) {
    return capture->startTake(std::make_unique<LimitedSink>(disk, capacity)).isOk();
  }

  // `seconds` must fit the meter's queue.
  void pushTone(double seconds, float amplitude = 0.5f, double frequencyHz = 440) const {
    capture->pushFrames(createStereoTone(seconds, amplitude, frequencyHz, kRate));
    capture->update();
  }

  double getFileSeconds() const {
    return static_cast<double>(decodeFrames(disk.getBytes()).size()) / (2 * kRate);
  }

  MemorySink disk;
  std::unique_ptr<InputCapture> capture = std::make_unique<InputCapture>();
};

}  // namespace

TEST_CASE_FIXTURE(CaptureFixture, "the input's status has its level and waveform") {
  pushTone(1, 0.25f);

  const InputLevels levels = capture->getStatus().levels;
  CHECK(levels.level == doctest::Approx(0.25).epsilon(0.01));
  CHECK(levels.peaks.size() == 50);
  CHECK(levels.rmsLevels.back() == doctest::Approx(0.25 / std::numbers::sqrt2).epsilon(0.01));
}

TEST_CASE_FIXTURE(CaptureFixture, "the input's status names the note that is sung") {
  for (const int note : {36, 45, 60, 81}) {
    pushTone(0.4, 0.01f, 440 * std::exp2((note - 69) / 12.0));
    CHECK(capture->getStatus().levels.note == note);
  }
  pushTone(1, 0);
  CHECK(capture->getStatus().levels.note == -1);
}

TEST_CASE_FIXTURE(CaptureFixture, "the clip warning outlasts the clip, and then clears") {
  pushTone(0.02, 1);
  pushTone(1);
  CHECK(capture->getStatus().levels.isClipping);

  pushTone(1);
  CHECK_FALSE(capture->getStatus().levels.isClipping);
}

TEST_CASE_FIXTURE(CaptureFixture, "the input counts as silent after two seconds without sound") {
  pushTone(1.9, 0);
  CHECK_FALSE(capture->getStatus().levels.isSilent);

  pushTone(0.2, 0);
  CHECK(capture->getStatus().levels.isSilent);
}

TEST_CASE_FIXTURE(CaptureFixture, "a take holds only what came between its start and its stop") {
  pushTone(1);
  REQUIRE(startTake());
  pushTone(0.5);
  capture->stopTake();
  pushTone(1);

  CHECK(getFileSeconds() == 0.5);
  CHECK(capture->getStatus().stopReason == TakeStopReason::kNone);
}

TEST_CASE_FIXTURE(CaptureFixture,
                  "a take's file is valid while it records, so it survives a kill") {
  REQUIRE(startTake());
  pushTone(0.5);

  CHECK(capture->getStatus().takeSeconds == 0.5);
  CHECK(getFileSeconds() == 0.5);
}

TEST_CASE_FIXTURE(CaptureFixture, "a take stops by itself at 60 s") {
  REQUIRE(startTake());
  for (int second = 0; second < 61; ++second) {
    pushTone(1, 0);
  }

  CHECK(capture->getStatus().stopReason == TakeStopReason::kLimit);
  CHECK(getFileSeconds() == 60);
}

TEST_CASE_FIXTURE(CaptureFixture, "a full disk ends a take with the frames that fit") {
  REQUIRE(startTake(size_t{6} * kRate));
  pushTone(2);

  CHECK(capture->getStatus().stopReason == TakeStopReason::kWriteFailed);
  CHECK(getFileSeconds() == doctest::Approx(1).epsilon(0.01));
}

TEST_CASE_FIXTURE(CaptureFixture, "a take cannot start without an input") {
  capture->endStream(InputState::kUnavailable);

  CHECK_FALSE(startTake());
}

}  // namespace sirocco
