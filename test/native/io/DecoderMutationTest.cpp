#include <algorithm>
#include <cstring>
#include <random>

#include "io/bytes/Crc.h"
#include "support/TestFiles.h"

namespace sirocco {
namespace {

using Bytes = std::vector<uint8_t>;

constexpr int kMutationCount = 300;

// Half of the edits fall in the first 128 bytes, where the headers are.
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

// Returns false for a rejection.
bool tryDecode(const Bytes& file, std::vector<float>& samples) {
  StereoStream stream(StereoStream::Purpose::kSection, [&](std::span<const float> chunk) {
    samples.insert(samples.end(), chunk.begin(), chunk.end());
  });
  return decodeAudio(MemorySource(file), stream).isOk();
}

bool isRejectedOrFinite(const Bytes& file) {
  std::vector<float> samples;
  tryDecode(file, samples);
  return std::ranges::all_of(samples, [](float sample) { return std::isfinite(sample); });
}

size_t findText(std::span<const uint8_t> file, std::string_view text, size_t offset) {
  return std::string_view(reinterpret_cast<const char*>(file.data()), file.size())
      .find(text, offset);
}

// Lets `edit(packets)` change the page with the comment and setup headers, with a valid CRC.
template <typename Edit>
Bytes editVorbisHeaders(Edit edit) {
  Bytes file = readAudioFixture("tones.ogg");
  const size_t pageOffset = findText(file, "OggS", 1);
  const auto page =
      std::span(file).first(findText(file, "OggS", pageOffset + 1)).subspan(pageOffset);
  edit(page.subspan(findText(page, "\x03vorbis", 0)));

  constexpr size_t kCrcOffset = 22;
  std::fill_n(&page[kCrcOffset], 4, 0);
  Crc<uint32_t, 0x04C11DB7> crc;
  for (const uint8_t byte : page) {
    crc.update(byte);
  }
  const uint32_t value = crc.getValue();
  std::memcpy(&page[kCrcOffset], &value, sizeof(value));
  return file;
}

// Each field is a value and its bit count; Vorbis packs the least significant bit first.
Bytes packBits(std::initializer_list<std::pair<uint32_t, int>> fields) {
  Bytes bytes;
  size_t position = 0;
  for (const auto& [value, bitCount] : fields) {
    for (int bit = 0; bit < bitCount; ++bit, ++position) {
      bytes.resize(position / 8 + 1);
      bytes.back() |= (value >> bit & 1) << position % 8;
    }
  }
  return bytes;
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
        REQUIRE(isRejectedOrFinite(mutateFile(file, random)));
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
    const Bytes file = editVorbisHeaders([](std::span<uint8_t> packets) {
      constexpr size_t kVendorLengthOffset = 7;
      const size_t commentCountOffset = kVendorLengthOffset + 4 + packets[kVendorLengthOffset];
      SUBCASE("vendor length") { packets[kVendorLengthOffset + 3] = 0xFF; }
      SUBCASE("comment count") { packets[commentCountOffset + 3] = 0x20; }
      SUBCASE("comment length") { packets[commentCountOffset + 7] = 0x7F; }
    });

    CHECK_FALSE(decodeSample(MemorySource(file)).isOk());
  }

  TEST_CASE("a Vorbis codebook whose size overflows is rejected, also with a valid CRC") {
    // 2^15 entries of 15 bits, with 2^15 + 1 dimensions and a lookup table of type 1.
    const Bytes codebook =
        packBits({{0x564342, 24}, {32769, 16}, {32768, 24}, {1, 1}, {14, 5}, {32768, 16}, {1, 4}});
    const Bytes file = editVorbisHeaders([&](std::span<uint8_t> packets) {
      std::ranges::copy(codebook, &packets[findText(packets, "BCV", 0)]);
    });

    CHECK_FALSE(decodeSample(MemorySource(file)).isOk());
  }

  TEST_CASE("mutated Vorbis headers with a valid CRC are rejected or yield finite samples") {
    std::mt19937 random(3);
    for (int mutation = 0; mutation < kMutationCount; ++mutation) {
      const Bytes file = editVorbisHeaders([&](std::span<uint8_t> packets) {
        const size_t index = random() % packets.size();
        packets[index] = static_cast<uint8_t>(random());
      });

      REQUIRE(isRejectedOrFinite(file));
    }
  }

  TEST_CASE("a sample is built at either end of the range of rates") {
    for (const uint32_t sampleRate : {1, 7, 3071999, 3072000}) {
      MemorySink file;
      WavWriter(file, {sampleRate}).appendFrames(std::array{0.5f, -3e38f});

      auto result = decodeSample(MemorySource(file.getBytes()));

      REQUIRE(result.isOk());
      CHECK(result.getValue().sample->getDurationSeconds() >= 1.0 / sampleRate);
    }
  }
}

}  // namespace sirocco
