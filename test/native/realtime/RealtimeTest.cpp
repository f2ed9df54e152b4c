#include <cstdio>
#include <mutex>

#include "io/audition/AuditionPlayer.h"
#include "io/capture/InputCapture.h"
#include "realtime/RealtimeDetector.h"
#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

using namespace sirocco;
using namespace sirocco::test;

namespace {

int countBlockingCallsInRender(AudioEngine& engine, std::span<const RenderEvent> events = {}) {
  std::array<float, 512> left;
  std::array<float, 512> right;
  return countBlockingCalls([&] { engine.render(left.data(), right.data(), 512, events); });
}

}  // namespace

TEST_CASE("the detector fires when the engine allocates") {
  AudioEngine engine;

  CHECK(countBlockingCalls([&] { requireOk(engine.setModSlots({})); }) > 0);
}

TEST_CASE("the detector fires on a deallocation") {
  auto sample = createSineSample(440, 0.01);

  CHECK(countBlockingCalls([&] { sample.reset(); }) > 0);
}

TEST_CASE("the detector fires on a lock") {
  std::mutex mutex;

  CHECK(countBlockingCalls([&] { const std::lock_guard lock(mutex); }) > 0);
}

TEST_CASE("the detector fires when a file is opened") {
  CHECK(countBlockingCalls([] { CHECK(std::fopen("", "r") == nullptr); }) > 0);
}

TEST_CASE("rendering never blocks under notes, automation and transport") {
  AudioEngine engine;
  playFullPatch(engine);
  EngineFuzzer fuzzer(1);

  for (int block = 0; block < 100; ++block) {
    const std::array events = {fuzzer.drawMidiEvent(10), fuzzer.drawParameterEvent(200),
                               RenderEvent::createTransport(300, {90, block * 0.3, true})};
    REQUIRE(countBlockingCallsInRender(engine, events) == 0);
  }
}

TEST_CASE("rendering never blocks under more touches than there are keys") {
  AudioEngine engine;
  playFullPatch(engine);
  engine.setHold(true);

  for (int id = 0; id < 100; ++id) {
    requireOk(engine.startTouch({.id = id, .note = 60.5f, .position = 0.5f}));
    requireOk(engine.moveTouch({.id = id, .note = 62, .pressure = 1}));
  }
  engine.releaseViewControls();

  CHECK(countBlockingCallsInRender(engine) == 0);
}

TEST_CASE("rendering never blocks during sample, patch and tuning swaps") {
  AudioEngine engine;
  playFullPatch(engine);
  EngineFuzzer fuzzer(2);

  for (int swap = 0; swap < 20; ++swap) {
    engine.setSample(createSineSample(440, 0.01));
    REQUIRE(countBlockingCallsInRender(engine) == 0);
    requireOk(engine.setState(fuzzer.drawState()));
    requireOk(engine.noteOn(60, 1, 100));
    REQUIRE(countBlockingCallsInRender(engine) == 0);
    requireOk(engine.setTuning(fuzzer.drawTuning()));
    REQUIRE(countBlockingCallsInRender(engine) == 0);
  }
}

TEST_CASE("the calls that a host or a MIDI driver makes never block") {
  AudioEngine engine;

  CHECK(countBlockingCalls([&] {
          engine.setHostParameter(param::kVolume, engine.getParameter(param::kPan));
          engine.sendMidi(1, std::array<std::uint8_t, 3>{0x90, 60, 100});
          engine.closeMidiPort(1);
          engine.panic();
        }) == 0);
}

TEST_CASE("an audition never blocks, from one segment to the next") {
  AuditionPlayer player;
  player.queueSegment(0, {0, 48000, std::vector<float>(200)});
  player.queueSegment(0, {1, 48000, std::vector<float>(200)});
  std::array<float, 512> output{};

  CHECK(countBlockingCalls([&] { player.addToOutput(output.data(), nullptr, 512, 48000); }) == 0);
}

TEST_CASE("the input's callback never blocks during a take") {
  const auto capture = std::make_unique<InputCapture>();
  capture->beginStream(48000);
  REQUIRE(capture->startTake(std::make_unique<MemorySink>()).isOk());

  CHECK(countBlockingCalls([&] { capture->pushFrames(std::array<float, 512>{}); }) == 0);
}

TEST_CASE("a replaced sample is freed on the control thread, after its fade") {
  AudioEngine engine;
  auto sample = createSineSample(440, 0.05);
  const std::weak_ptr<const Sample> observer = sample;
  engine.setSample(std::move(sample));
  requireOk(engine.noteOn(60, 1, 100));
  renderBlock(engine, 512);

  engine.setSample(nullptr);
  renderBlock(engine, 64);
  engine.releaseRetiredObjects();
  CHECK_FALSE(observer.expired());

  renderBlock(engine, 512);
  renderBlock(engine, 512);
  CHECK_FALSE(observer.expired());
  engine.releaseRetiredObjects();
  CHECK(observer.expired());
}
