#include <doctest/doctest.h>

#include "io/codec/Conversion.h"
#include "support/TestFiles.h"

namespace sirocco {
namespace {

constexpr size_t kFixtureRate = 16000;

std::vector<uint8_t> readToneFile(const std::string& name) {
  return readFileBytes(SIROCCO_PROJECT_DIRECTORY "/test/fixtures/audio/" + name);
}

std::vector<float> decodeSectionFrames(const std::vector<uint8_t>& file, AudioSection section) {
  std::vector<float> frames;
  const auto appendFrames = [&](std::span<const float> samples) {
    frames.insert(frames.end(), samples.begin(), samples.end());
  };
  StereoStream stream(StereoStream::Purpose::kSection, appendFrames, section);
  REQUIRE(decodeAudio(MemorySource(file), stream).isOk());
  return frames;
}

// 150 s at 100 Hz, silent but for one frame of 0.5 at 70.25 s.
MemorySource createLongClickFile() {
  std::vector<float> samples(15000);
  samples[7025] = 0.5f;
  MemorySink sink;
  WavWriter(sink, {100, 1, 16}).appendFrames(samples);
  return MemorySource(sink.getBytes());
}

}  // namespace

TEST_SUITE("a section") {
  TEST_CASE("equals that part of the whole file") {
    for (const std::string name :
         {"tones.flac", "tones-flac.ogg", "tones-ima.wav", "tones-ms.wav", "tones.mp3"}) {
      CAPTURE(name);
      const std::vector<uint8_t> file = readToneFile(name);
      const std::vector<float> whole = decodeFrames(file);

      const std::vector<float> section = decodeSectionFrames(file, {0.25, 0.125});

      CHECK(std::ranges::equal(section,
                               std::span(whole).subspan(kFixtureRate / 2, kFixtureRate / 4)));
    }
  }

  TEST_CASE("of Vorbis starts within 50 ms of its time") {
    const std::vector<float> section = decodeSectionFrames(readToneFile("tones.ogg"), {0.25});

    CHECK(std::abs(static_cast<double>(section.size()) / 2 / kFixtureRate - 0.25) < 0.05);
  }

  TEST_CASE("is converted from its start") {
    MemorySink sink;

    REQUIRE(convertToWav(createLongClickFile(), sink, 70).isOk());

    CHECK(decodeFrames(sink.getBytes()).at(2 * 25) == 0.5f);
  }

  TEST_CASE("has an overview with the peak and RMS of each tenth of a second") {
    const SectionOverview overview = measureSection(createLongClickFile(), 60).getValue();

    CHECK(overview.peaks.size() == 600);
    CHECK(overview.peaks.at(102) == 0.5f);
    CHECK(overview.rms.at(102) == doctest::Approx(0.5 / std::sqrt(10)));
  }

  TEST_CASE("at the end of the file gives the file's exact length") {
    const SectionOverview overview = measureSection(createLongClickFile(), 120).getValue();

    CHECK(overview.isLastSection);
    CHECK(overview.fileSeconds == 150);
  }

  TEST_CASE("after the end of the file has no audio") {
    CHECK_FALSE(measureSection(createLongClickFile(), 180).isOk());
  }
}

}  // namespace sirocco
