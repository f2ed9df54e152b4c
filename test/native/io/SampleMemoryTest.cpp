#include "engine/state/StateBlob.h"
#include "support/InstrumentFixture.h"

namespace sirocco {
namespace {

struct SampleMemoryFixture {
  InstrumentCore createCore() {
    return InstrumentCore({.samplesDirectory = directory.getPath("samples"),
                           .readAvailableMemory = [this] { return availableBytes; }});
  }

  static SamplePointer getSample(InstrumentCore& instrument) {
    return instrument.getInstanceState().getValue().sample;
  }

  static constexpr uint64_t kTooFewBytes = 1'000'000;

  TemporaryDirectory directory;
  uint64_t availableBytes = 300'000'000;
  const std::vector<uint8_t> sampleFile = createSineWav(4801);
  const std::string samplePath = directory.writeFile("sine.wav", sampleFile);
  const std::vector<uint8_t> blob = encodeState({{}, {}, {}, "project"}, sampleFile);
  InstrumentCore first = createCore();
  InstrumentCore second = createCore();
};

}  // namespace

TEST_CASE_FIXTURE(SampleMemoryFixture, "instances that restore one sample share it and its file") {
  REQUIRE(first.restoreState(blob).isOk());
  REQUIRE(second.restoreState(blob).isOk());

  CHECK(getAudio(getSample(first)) != nullptr);
  CHECK(getSample(first) == getSample(second));
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a sample from a file is shared with a restored one") {
  REQUIRE(first.restoreState(blob).isOk());

  CHECK(second.loadSampleFile(samplePath, std::nullopt).getValue() == getSample(first));
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "samples of one size and different bytes are not shared") {
  REQUIRE(first.restoreState(blob).isOk());
  std::vector<uint8_t> otherFile = sampleFile;
  otherFile[otherFile.size() - 4] ^= 1;

  const std::string otherPath = directory.writeFile("other.wav", otherFile);

  CHECK(second.loadSampleFile(otherPath, std::nullopt).getValue() != getSample(first));
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a sample that nothing holds is freed") {
  const std::weak_ptr<const Sample> audio =
      getAudio(first.loadSampleFile(samplePath, std::nullopt).getValue());

  CHECK(audio.expired());
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a sample that would not fit in memory is refused") {
  availableBytes = kTooFewBytes;

  const auto result = first.loadSampleFile(samplePath, std::nullopt);

  REQUIRE_FALSE(result.isOk());
  CHECK(result.getError().code == FileErrorCode::kOutOfMemory);
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a short sample loads where a long one would not fit") {
  availableBytes = 70'000'000;
  const std::string longPath = directory.writeFile("long.wav", createSineWav(10 * 48000));

  CHECK(first.loadSampleFile(samplePath, std::nullopt).isOk());
  CHECK_FALSE(first.loadSampleFile(longPath, std::nullopt).isOk());
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a shared sample needs no available memory") {
  REQUIRE(first.restoreState(blob).isOk());
  availableBytes = kTooFewBytes;

  CHECK(second.loadSampleFile(samplePath, std::nullopt).isOk());
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a state whose sample is refused is saved again whole") {
  availableBytes = kTooFewBytes;

  REQUIRE(first.restoreState(blob).isOk());

  CHECK(getAudio(getSample(first)) == nullptr);
  CHECK(first.saveState() == blob);
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a refused sample stays in the state through an edit") {
  availableBytes = kTooFewBytes;
  REQUIRE(first.restoreState(blob).isOk());

  REQUIRE(first.setSound({}).isOk());

  CHECK(first.saveState() == blob);
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a refused sample loads at the next restore with memory") {
  availableBytes = kTooFewBytes;
  REQUIRE(first.restoreState(blob).isOk());
  availableBytes = 300'000'000;

  REQUIRE(first.restoreState(blob).isOk());

  CHECK(getAudio(getSample(first)) != nullptr);
}

TEST_CASE_FIXTURE(SampleMemoryFixture, "a state opens whole when its sample cannot be written") {
  directory.writeFile("samples", {});

  REQUIRE(first.restoreState(blob).isOk());

  CHECK(first.saveState() == blob);
}

}  // namespace sirocco
