#include <numeric>
#include <thread>

#include "io/Recorder.h"
#include "io/bytes/ByteOrder.h"
#include "support/TestFiles.h"
#include "support/TestSignals.h"

namespace sirocco {
namespace {

constexpr size_t kHeaderSize = 58;

struct RecorderFixture {
  bool start(size_t capacity = SIZE_MAX, double maxSeconds = limits::kMaxRecordingSeconds) {
    return recorder.start(std::make_unique<LimitedSink>(disk, capacity), 48000, maxSeconds).isOk();
  }

  // Each frame holds its own index.
  void capture(int frameCount) {
    std::vector<float> samples(frameCount);
    std::iota(samples.begin(), samples.end(), static_cast<float>(capturedFrameCount));
    recorder.capture(samples.data(), nullptr, frameCount);
    capturedFrameCount += frameCount;
  }

  // Checks the header, and that no frame is missing or out of order.
  void checkFileHasFrames(size_t frameCount) const {
    std::vector<float> expected;
    for (size_t frame = 0; frame < frameCount; ++frame) {
      expected.insert(expected.end(), 2, static_cast<float>(frame));
    }
    CHECK(readLittleEndian<uint32_t>(&disk.getBytes()[kHeaderSize - 4]) == frameCount * 8);
    CHECK(decodeFrames(disk.getBytes()) == expected);
  }

  MemorySink disk;
  Recorder recorder;
  int capturedFrameCount = 0;
};

}  // namespace

TEST_CASE_FIXTURE(RecorderFixture, "the file is valid after each flush, so a kill loses nothing") {
  REQUIRE(start());
  capture(1000);
  recorder.flush();

  checkFileHasFrames(1000);
}

TEST_CASE_FIXTURE(RecorderFixture, "a recording longer than the ring buffer has every frame") {
  REQUIRE(start());
  for (int block = 0; block < 3; ++block) {
    recorder.flush();
    capture(192000);
  }

  CHECK(recorder.stop() == 12);
  checkFileHasFrames(576000);
}

TEST_CASE_FIXTURE(RecorderFixture, "frames captured on another thread arrive in order") {
  REQUIRE(start());
  std::thread audioThread([this] {
    for (int block = 0; block < 500; ++block) {
      capture(96);
    }
  });
  while (recorder.getRecordedSeconds() < 1) {
    recorder.flush();
  }
  audioThread.join();

  checkFileHasFrames(48000);
}

TEST_CASE_FIXTURE(RecorderFixture, "a full disk ends the recording with the frames that fit") {
  REQUIRE(start(kHeaderSize + size_t{480} * 8 + 3));
  capture(1000);

  CHECK(recorder.flush() == RecordingStopReason::kWriteFailed);
  CHECK(recorder.stop() == 0.01);
  checkFileHasFrames(480);
}

TEST_CASE_FIXTURE(RecorderFixture, "a recording cannot start on a full disk") {
  CHECK_FALSE(start(10));
  CHECK_FALSE(recorder.isRecording());
}

TEST_CASE_FIXTURE(RecorderFixture, "a stalled disk ends the recording instead of leaving a gap") {
  REQUIRE(start());
  capture(1000);
  capture(600000);
  capture(1000);

  CHECK(recorder.flush() == RecordingStopReason::kWriteFailed);
  checkFileHasFrames(1000);
}

TEST_CASE_FIXTURE(RecorderFixture, "a recording ends exactly at its limit, reported once") {
  REQUIRE(start(SIZE_MAX, 0.5));
  capture(30000);

  CHECK(recorder.flush() == RecordingStopReason::kLimit);
  CHECK_FALSE(recorder.flush().has_value());
  checkFileHasFrames(24000);
}

TEST_CASE_FIXTURE(RecorderFixture, "a rate change ends the recording, and the same rate does not") {
  REQUIRE(start());
  recorder.setSampleRate(48000);
  capture(1000);
  recorder.setSampleRate(44100);
  capture(1000);

  CHECK(recorder.flush() == RecordingStopReason::kRateChanged);
  checkFileHasFrames(1000);
}

}  // namespace sirocco
