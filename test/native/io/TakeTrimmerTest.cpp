#include <random>

#include "io/capture/TakeTrimmer.h"
#include "support/InstrumentFixture.h"
#include "support/TestSignals.h"

namespace sirocco {
namespace {

using StereoSignal = std::vector<float>;

// Joins `parts`, over the noise of a room if `noiseAmplitude` is not 0.
StereoSignal joinParts(const std::vector<StereoSignal>& parts, float noiseAmplitude = 0) {
  StereoSignal signal;
  for (const StereoSignal& part : parts) {
    signal.insert(signal.end(), part.begin(), part.end());
  }
  std::minstd_rand generator(1);
  std::uniform_real_distribution<float> noise(-1, 1);
  for (size_t index = 0; index < signal.size(); index += 2) {
    signal[index + 1] = signal[index] += noiseAmplitude * noise(generator);
  }
  return signal;
}

StereoSignal createSilence(double seconds) { return createStereoTone(seconds, 0); }

std::vector<uint8_t> trimSignal(const StereoSignal& signal) {
  MemorySink trimmed;
  REQUIRE(trimTake(MemorySource(encodeWav(signal, {48000, 2, 24})), trimmed).isOk());
  return trimmed.getBytes();
}

double getTrimmedSeconds(const StereoSignal& signal) {
  return static_cast<double>(decodeFrames(trimSignal(signal)).size()) / (2 * 48000);
}

int getWavChannelCount(const std::vector<uint8_t>& file) { return file[22]; }
int getWavBitDepth(const std::vector<uint8_t>& file) { return file[34]; }

}  // namespace

TEST_CASE("trimming leaves a take's sound, with 20 ms before it and 80 ms after") {
  const StereoSignal take = joinParts({createSilence(1), createStereoTone(0.5), createSilence(1)});

  CHECK(getTrimmedSeconds(take) == doctest::Approx(0.6));
}

TEST_CASE("trimming treats the noise of a room as silence, also around a quiet sound") {
  const StereoSignal take =
      joinParts({createSilence(1), createStereoTone(0.5, 0.01f), createSilence(1)}, 0.001f);

  CHECK(getTrimmedSeconds(take) == doctest::Approx(0.6));
}

TEST_CASE("trimming keeps a pause between two sounds") {
  const StereoSignal take =
      joinParts({createStereoTone(0.5), createSilence(1), createStereoTone(0.5)});

  CHECK(getTrimmedSeconds(take) == doctest::Approx(2));
}

TEST_CASE("trimming keeps a steady texture whole") {
  CHECK(getTrimmedSeconds(joinParts({createSilence(2)}, 0.01f)) == doctest::Approx(2));
}

TEST_CASE("trimming removes the tap on Stop with the silence before it") {
  const StereoSignal take = joinParts(
      {createStereoTone(0.5), createSilence(1), createStereoTone(0.02), createSilence(0.1)});

  CHECK(getTrimmedSeconds(take) == doctest::Approx(0.58));
}

TEST_CASE("trimming keeps a take's only sound, however late it comes") {
  CHECK(getTrimmedSeconds(joinParts({createSilence(1), createStereoTone(0.1)})) ==
        doctest::Approx(0.12));
}

TEST_CASE("a silent take is trimmed to no frames") {
  CHECK(trimSignal(joinParts({createSilence(1)}, 1e-4f)) == encodeWav({}, {48000, 1, 24}));
}

TEST_CASE("a trimmed take peaks at -3 dBFS and fades at both ends") {
  const std::vector<float> samples = decodeFrames(trimSignal(joinParts({createSilence(1)}, 0.01f)));

  CHECK(getPeakLevel(samples) == doctest::Approx(0.708).epsilon(0.001));
  CHECK(samples.front() == 0);
  CHECK(samples.back() == 0);
}

TEST_CASE("a trimmed take has 24 bits and as many channels as it has signals") {
  StereoSignal take = createStereoTone(0.2);
  const auto scaleChannel = [&take](size_t channel, float gain) {
    for (size_t index = channel; index < take.size(); index += 2) {
      take[index] *= gain;
    }
  };
  int expectedChannelCount = 1;
  SUBCASE("a mono microphone") {}
  SUBCASE("the second input of an interface") { scaleChannel(0, 0.001f); }
  SUBCASE("a stereo microphone") {
    scaleChannel(1, 0.5f);
    expectedChannelCount = 2;
  }

  const std::vector<uint8_t> file = trimSignal(take);

  CHECK(getWavChannelCount(file) == expectedChannelCount);
  CHECK(getWavBitDepth(file) == 24);
  CHECK(getPeakLevel(decodeFrames(file)) > 0.7f);
}

}  // namespace sirocco
