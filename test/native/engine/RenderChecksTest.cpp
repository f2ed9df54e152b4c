// The rendering checks of plug-in validators: sample rates, block sizes, lifecycle and layouts.
#include <clocale>
#include <string>

#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

using namespace sirocco;
using namespace sirocco::test;

TEST_CASE("the output is valid and audible at every sample rate") {
  for (const double sampleRate : {1234.5678, 8000.0, 12345.678, 22050.0, 44100.0, 45678.901,
                                  48000.0, 96000.0, 123456.78, 192000.0, 384000.0, 768000.0}) {
    CAPTURE(sampleRate);
    AudioEngine engine;
    requireOk(engine.prepare(sampleRate));
    playFullPatch(engine);

    const StereoAudio audio = renderBlock(engine, static_cast<int>(0.05 * sampleRate));

    CHECK(isValidOutput(audio));
    CHECK(measurePeakLevel(audio.left) > 0.01f);
  }
}

TEST_CASE("every block size gives the same audio, including 0 and 16384") {
  constexpr int kFrameCount = 16384;
  AudioEngine reference;
  playFullPatch(reference);
  const StereoAudio expected = renderBlock(reference, kFrameCount);

  for (const int blockSize : {1, 10, 17, 64, 1024, 1536, 2027, 4096}) {
    CAPTURE(blockSize);
    AudioEngine engine;
    playFullPatch(engine);
    StereoAudio audio = {std::vector<float>(kFrameCount), std::vector<float>(kFrameCount)};
    for (int start = 0; start < kFrameCount; start += blockSize) {
      engine.render(nullptr, nullptr, 0);
      engine.render(&audio.left[start], &audio.right[start],
                    std::min(blockSize, kFrameCount - start));
    }
    CHECK(audio == expected);
  }
}

TEST_CASE("a decaying tail reaches silence without a subnormal sample") {
  AudioEngine engine;
  requireOk(engine.prepare(8000));
  playFullPatch(engine);
  renderBlock(engine, 800);
  engine.sendMidi(1, std::array<std::uint8_t, 3>{0xB0, 123, 0});

  CHECK(isValidOutput(renderBlock(engine, 12 * 8000)));
  CHECK(measurePeakLevel(renderBlock(engine, 128).left) == 0);
}

TEST_CASE("a subnormal parameter value gives no subnormal sample") {
  AudioEngine engine;
  playFullPatch(engine);
  engine.setHostParameter(param::kVolume, 1e-40f);

  CHECK(isValidOutput(renderBlock(engine, 4096)));
}

TEST_CASE("the sample keeps its pitch through prepares at other rates") {
  AudioEngine engine;
  engine.setSample(getSharedSample());
  requireOk(engine.setParam("length", 100));

  for (const double sampleRate : {48000.0, 96000.0, 96000.0, 22050.0}) {
    CAPTURE(sampleRate);
    requireOk(engine.prepare(sampleRate));
    requireOk(engine.noteOn(60, 1, 100));
    const StereoAudio audio = renderBlock(engine, static_cast<int>(sampleRate / 4));
    CHECK(measureToneHz(audio.left, sampleRate) == doctest::Approx(261.63).epsilon(0.001));
  }
}

TEST_CASE("prepare ends every note and tail") {
  AudioEngine engine;
  playFullPatch(engine);
  renderBlock(engine, 2048);

  requireOk(engine.prepare(48000));

  CHECK(engine.getStatus().voiceCount == 0);
  CHECK(measurePeakLevel(renderBlock(engine, 2048).left) == 0);
}

TEST_CASE("mono output is the mean of the stereo channels") {
  AudioEngine stereoEngine;
  AudioEngine monoEngine;
  playFullPatch(stereoEngine);
  playFullPatch(monoEngine);
  StereoAudio expected = renderBlock(stereoEngine, 2048);
  std::ranges::transform(expected.left, expected.right, expected.left.begin(),
                         [](float left, float right) { return (left + right) / 2; });

  std::vector<float> mono(2048);
  monoEngine.render(mono.data(), nullptr, 2048);

  CHECK(mono == expected.left);
}

TEST_CASE("two engines in one process share nothing") {
  AudioEngine alone;
  AudioEngine engine;
  AudioEngine other;
  playFullPatch(alone);
  playFullPatch(engine);
  playFullPatch(other);
  EngineFuzzer fuzzer(1);

  for (int block = 0; block < 20; ++block) {
    requireOk(other.setState(fuzzer.drawState()));
    renderBlock(other, 256, std::array{fuzzer.drawMidiEvent(0)});
    REQUIRE(renderBlock(engine, 256) == renderBlock(alone, 256));
  }
}

TEST_CASE("an engine leaves the process locale alone") {
  const std::string locale = std::setlocale(LC_ALL, nullptr);

  AudioEngine engine;
  playFullPatch(engine);
  renderBlock(engine, 128);

  CHECK(std::setlocale(LC_ALL, nullptr) == locale);
}

TEST_CASE("the load is render time over audio time, with a peak that outlasts it") {
  static double secondsPerRead = 0;
  const auto readClock = [] {
    static double seconds = 0;
    return seconds += secondsPerRead;
  };
  AudioEngine engine({.readClockSeconds = readClock});
  const auto renderBlocks = [&](int blockCount, double load) {
    secondsPerRead = load * 480 / 48000;
    for (int block = 0; block < blockCount; ++block) {
      renderBlock(engine, 480);
    }
  };

  renderBlocks(300, 0.25);
  renderBlocks(1, 0.9);
  renderBlocks(10, 0.25);

  CHECK(engine.getStatus().load == doctest::Approx(0.26).epsilon(0.01));
  CHECK(engine.getStatus().peakLoad == doctest::Approx(0.87).epsilon(0.01));
}
