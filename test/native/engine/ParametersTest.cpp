#include "dsp/Limiter.h"
#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

using namespace sirocco;
using namespace sirocco::test;

namespace {

const int kLatencyFrames = Limiter::getLatencyFrames(48000);

int findFirstAudibleFrame(const StereoAudio& audio) {
  const auto isAudible = [](float value) { return value != 0; };
  return static_cast<int>(std::ranges::find_if(audio.left, isAudible) - audio.left.begin());
}

}  // namespace

TEST_CASE("initial values equal the declared defaults") {
  const AudioEngine engine;

  for (int address = 0; address < kParameterCount; ++address) {
    CHECK(engine.getParameter(address) == kParameters[address].defaultValue);
  }
}

TEST_CASE("a change while idle equals a change while rendering") {
  AudioEngine idleEngine;
  AudioEngine renderingEngine;
  EngineFuzzer fuzzer(1);
  std::vector<RenderEvent> events;
  for (int count = 0; count < 30; ++count) {
    events.push_back(fuzzer.drawParameterEvent(0));
    idleEngine.setHostParameter(events.back().address, events.back().value);
  }
  const std::array notes = {RenderEvent::createParameter(0, param::kNoiseLevel, 1),
                            RenderEvent::createMidi(0, {0x90, 60, 100})};
  events.insert(events.end(), notes.begin(), notes.end());

  const StereoAudio audio = renderBlock(renderingEngine, 4096, events);

  CHECK(measurePeakLevel(audio.left) > 0);
  CHECK(audio == renderBlock(idleEngine, 4096, notes));
  CHECK(idleEngine.getState() == renderingEngine.getState());
}

TEST_CASE("a host's change is reported to the view, and not back to the host") {
  AudioEngine engine;

  engine.setHostParameter(param::kPan, 0.5f);
  renderBlock(engine, 16, std::array{RenderEvent::createParameter(3, param::kVolume, 0.1f)});

  CHECK(engine.takeHostParameterChanges() == ParameterSet().set(param::kPan).set(param::kVolume));
  CHECK(engine.takeHostParameterChanges().none());
  CHECK(engine.takeViewParameterChanges().none());
}

TEST_CASE("the view's change does not come back, even when the host repeats it") {
  AudioEngine engine;

  requireOk(engine.setParam("pan", 0.5));
  engine.setHostParameter(param::kPan, 0.5f);

  CHECK(engine.takeViewParameterChanges() == ParameterSet().set(param::kPan));
  CHECK(engine.takeHostParameterChanges().none());
}

TEST_CASE("a host's value is clamped and rounded") {
  AudioEngine engine;

  engine.setHostParameter(param::kVolume, 7);
  engine.setHostParameter(param::kFilters0Type, 1.6f);

  CHECK(engine.getParameter(param::kVolume) == 1);
  CHECK(engine.getParameter(param::kFilters0Type) == 2);
}

TEST_CASE("invalid input names its cause and changes nothing") {
  AudioEngine engine;
  Patch badPatch = createFullPatch();
  badPatch.envelopes[2].steps[1].curve = 2;
  const std::vector<std::pair<Result, std::string>> cases = {
      {engine.setParam("volume", NAN), "volume must be from 0 to 1, but is NaN"},
      {engine.setParam("grainCount", 1.5), "grainCount must be an integer, but is 1.5"},
      {engine.setParam("gain", 1), "Unknown parameter path: gain"},
      {engine.setPatch(badPatch), "envelopes.2.steps.1.curve must be from -1 to 1, but is 2"},
      {engine.setEnvelope(4, {}), "envelope index must be from 0 to 3, but is 4"},
      {engine.setEnvelope(0, {.loopStart = 2, .loopEnd = 1}),
       "envelopes.0.loopEnd must be from 2 to 2, but is 1"},
      {engine.setModSlots(std::array{ModSlot{0, param::kDirection, 1}}),
       "modSlots.0.destination is direction, which cannot be modulated"},
      {engine.setTuning(std::vector<double>(127)), "cents.length must be 128, but is 127"},
      {engine.setTuning(std::vector<double>(128, NAN)), "cents.0 must be finite, but is NaN"},
      {engine.setSettings({.mpe = true, .aRefHz = 10}),
       "aRefHz must be from 400 to 480, but is 10"},
      {engine.noteOn(60, 0, 100), "channel must be from 1 to 16, but is 0"},
  };

  for (const auto& [result, expectedMessage] : cases) {
    CHECK(result.getMessage() == expectedMessage);
  }
  CHECK(engine.getState() == EngineState{});
}

TEST_CASE("a device's message applies at its frame time") {
  AudioEngine engine;
  requireOk(engine.setParam("noiseLevel", 1));
  renderBlock(engine, 100);

  engine.sendMidi(3, std::array<std::uint8_t, 3>{0x90, 60, 100}, engine.getFrameTime() + 333);

  CHECK(findFirstAudibleFrame(renderBlock(engine, 256)) == 256);
  CHECK(findFirstAudibleFrame(renderBlock(engine, 256)) == 333 - 256 + kLatencyFrames);
}

TEST_CASE("panic also ends a note that is queued for a later frame") {
  AudioEngine engine;
  engine.sendMidi(3, std::array<std::uint8_t, 3>{0x90, 60, 100}, 300);

  engine.panic();
  renderBlock(engine, 512);

  CHECK(engine.getStatus().voiceCount == 0);
}

TEST_CASE("a host event past the end of its block is not lost") {
  AudioEngine engine;
  requireOk(engine.setParam("noiseLevel", 1));

  renderBlock(engine, 64, std::array{RenderEvent::createMidi(500, {0x90, 60, 100})});

  CHECK(findFirstAudibleFrame(renderBlock(engine, 128)) == kLatencyFrames);
}
