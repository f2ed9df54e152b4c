#include <algorithm>
#include <cstring>
#include <random>

#include "io/codec/Crc.h"
#include "support/TestFiles.h"

namespace sirocco {
namespace {

using Bytes = std::vector<uint8_t>;

constexpr int kMutationCount = 300;

/** Half of the edits fall in the first 128 bytes, where the headers are. */
Bytes mutateFile(Bytes bytes, std::mt19937& random) {
  for (uint32_t editCount = 1 + random() % 3; editCount > 0; --editCount) {
    const size_t index =
        random() % std::min<size_t>(bytes.size(), random() % 2 == 0 ? 128 : SIZE_MAX);
    const size_t runSize = std::min<size_t>(4, bytes.size() - index);
    switch (random() % 5) {
      case 0:
        bytes.resize(index + 1);
        break;
      case 1:
        std::fill_n(&bytes[index], runSize, 0xFF);
        break;
      case 2:
        std::fill_n(&bytes[index], runSize, 0);
        break;
      default:
        bytes[index] = static_cast<uint8_t>(random());
    }
  }
  return bytes;
}

/** Returns false for a rejection. */
bool tryDecode(const Bytes& file, std::vector<float>& samples) {
  StereoStream stream(StereoStream::LongFilePolicy::kTrim, [&](std::span<const float> chunk) {
    samples.insert(samples.end(), chunk.begin(), chunk.end());
    return true;
  });
  return decodeAudio(MemorySource(file), stream).isOk();
}

void repairOggPageCrc(Bytes& file, size_t pageOffset, size_t pageSize) {
  std::fill_n(&file[pageOffset + 22], 4, 0);
  Crc<uint32_t, 0x04C11DB7> crc;
  for (const uint8_t byte : std::span(file).subspan(pageOffset, pageSize)) {
    crc.update(byte);
  }
  const uint32_t value = crc.getValue();
  std::memcpy(&file[pageOffset + 22], &value, sizeof(value));
}

size_t findText(const Bytes& file, std::string_view text, size_t offset) {
  return std::string_view(reinterpret_cast<const char*>(file.data()), file.size())
      .find(text, offset);
}

}  // namespace

// A crash, a sanitizer report or a hang fails these tests too.
TEST_SUITE("mutation") {
  TEST_CASE("a mutated file of any format is rejected or yields finite samples") {
    std::vector<Bytes> files = {createSineWav(500)};
    for (const char* name : {"tones.flac", "tones.mp3", "tones.ogg", "tones-flac.ogg",
                             "tones-ima.wav", "tones-ms.wav", "tones-ima4.aifc"}) {
      files.push_back(readAudioFixture(name));
    }
    std::mt19937 random(1);

    for (const Bytes& file : files) {
      for (int mutation = 0; mutation < kMutationCount; ++mutation) {
        std::vector<float> samples;
        tryDecode(mutateFile(file, random), samples);
        REQUIRE(std::all_of(samples.begin(), samples.end(),
                            [](float sample) { return std::isfinite(sample); }));
      }
    }
  }

  TEST_CASE("a mutated file with checksums is rejected or yields the start of its audio") {
    std::mt19937 random(2);
    for (const char* name : {"tones.flac", "tones.ogg", "tones-flac.ogg"}) {
      const Bytes file = readAudioFixture(name);
      const std::vector<float> expected = decodeFrames(file);
      for (int mutation = 0; mutation < kMutationCount; ++mutation) {
        // FLAC's 42-byte header has no checksum.
        Bytes mutated = mutateFile(file, random);
        std::copy_n(file.begin(), std::min<size_t>(42, mutated.size()), mutated.begin());
        std::vector<float> samples;
        if (tryDecode(mutated, samples)) {
          INFO(std::string(name), " mutation ", mutation);
          REQUIRE(samples.size() <= expected.size());
          REQUIRE(std::equal(samples.begin(), samples.end(), expected.begin()));
        }
      }
    }
  }

  TEST_CASE("a Vorbis comment length beyond its packet is rejected, also with a valid CRC") {
    Bytes file = readAudioFixture("tones.ogg");
    const size_t pageOffset = findText(file, "OggS", 1);
    const size_t pageSize = findText(file, "OggS", pageOffset + 1) - pageOffset;
    const size_t vendorLengthOffset = findText(file, "\x03vorbis", 0) + 7;
    const size_t commentCountOffset = vendorLengthOffset + 4 + file[vendorLengthOffset];
    SUBCASE("vendor length") { file[vendorLengthOffset + 3] = 0xFF; }
    SUBCASE("comment count") { file[commentCountOffset + 3] = 0x20; }
    SUBCASE("comment length") { file[commentCountOffset + 7] = 0x7F; }
    repairOggPageCrc(file, pageOffset, pageSize);

    CHECK_FALSE(decodeSample(MemorySource(file)).isOk());
  }

  TEST_CASE("a sample is built at either end of the range of rates") {
    for (const uint32_t sampleRate : {1, 7, 3071999, 3072000}) {
      MemorySink file;
      WavWriter(file, sampleRate).appendFrames(std::array{0.5F, -3e38F});

      auto result = decodeSample(MemorySource(file.getBytes()));

      REQUIRE(result.isOk());
      CHECK(result.getValue().sample->getDurationSeconds() >= 1.0 / sampleRate);
    }
  }
}

}  // namespace sirocco
