#pragma once

#include <doctest/doctest.h>
#include <unistd.h>

#include <cmath>
#include <filesystem>
#include <numbers>
#include <string>
#include <vector>

#include "io/FileOperations.h"
#include "io/FileStream.h"
#include "io/codec/Decoders.h"
#include "io/codec/WavWriter.h"
#include "support/TestSignals.h"

namespace sirocco {

class TemporaryDirectory {
 public:
  TemporaryDirectory() { REQUIRE(mkdtemp(path_.data()) != nullptr); }
  ~TemporaryDirectory() { std::filesystem::remove_all(path_); }

  std::string getPath(const std::string& name) const { return path_ + "/" + name; }

  size_t getFileCount() const {
    return std::distance(std::filesystem::directory_iterator(path_), {});
  }

  std::string writeFile(const std::string& name, const std::vector<uint8_t>& bytes) const {
    REQUIRE(saveFile(MemorySource(bytes), getPath(name)).isOk());
    return getPath(name);
  }

 private:
  std::string path_ = std::filesystem::temp_directory_path() / "sirocco-test-XXXXXX";
};

inline std::vector<uint8_t> readFileBytes(const std::string& path) {
  const auto source = FileSource::open(path);
  REQUIRE(source != nullptr);
  return source->readRange(0, source->getSize());
}

inline std::vector<uint8_t> readAudioFixture(const std::string& name) {
  return readFileBytes(SIROCCO_PROJECT_DIRECTORY "/test/fixtures/audio/" + name);
}

// A 440 Hz sine at 48 kHz.
inline std::vector<uint8_t> createSineWav(int frameCount = 9600) {
  return encodeWav(createStereoTone(frameCount / 48000.0), {48000});
}

// Returns interleaved stereo at the file's own rate.
inline std::vector<float> decodeFrames(const std::vector<uint8_t>& file) {
  std::vector<float> frames;
  StereoStream stream(StereoStream::Purpose::kWholeFile, [&](std::span<const float> samples) {
    frames.insert(frames.end(), samples.begin(), samples.end());
  });
  REQUIRE(decodeAudio(MemorySource(file), stream).isOk());
  return frames;
}

}  // namespace sirocco
