// The fuzzing checks of plug-in validators: notes, parameters, programs and transport.
#include <limits>

#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

using namespace sirocco;
using namespace sirocco::test;

namespace {

// Renders the full patch with one event from `drawEvent(frameOffset)` every `interval` frames.
template <typename DrawEvent>
bool isOutputValidUnderEvents(int interval, DrawEvent drawEvent) {
  constexpr int kBlockSize = 1024;
  AudioEngine engine;
  playFullPatch(engine);
  bool isValid = true;
  for (int block = 0; block < 10; ++block) {
    std::vector<RenderEvent> events;
    for (int offset = 0; offset < kBlockSize; offset += interval) {
      events.push_back(drawEvent(offset));
    }
    isValid = isValid && isValidOutput(renderBlock(engine, kBlockSize, events));
  }
  return isValid;
}

}  // namespace

TEST_CASE("random channel messages, mismatched notes included, give valid output") {
  EngineFuzzer fuzzer(1);

  CHECK(isOutputValidUnderEvents(4, [&](int offset) { return fuzzer.drawMidiEvent(offset); }));
}

TEST_CASE("random bytes give valid output") {
  EngineFuzzer fuzzer(2);

  CHECK(isOutputValidUnderEvents(2, [&](int offset) {
    return RenderEvent::createMidi(
        offset, {fuzzer.drawByte(), fuzzer.drawByte(), fuzzer.drawByte()}, fuzzer.drawIndex(6) - 1);
  }));
}

TEST_CASE("parameter events at any density give valid output") {
  for (const int interval : {3, 10, 100, 1000}) {
    CAPTURE(interval);
    EngineFuzzer fuzzer(interval);
    CHECK(isOutputValidUnderEvents(interval,
                                   [&](int offset) { return fuzzer.drawParameterEvent(offset); }));
  }
}

TEST_CASE("50 random states give valid output, also at their extremes") {
  for (const bool isExtreme : {false, true}) {
    AudioEngine engine;
    engine.setSample(getSharedSample());
    for (int seed = 0; seed < 50; ++seed) {
      CAPTURE(isExtreme);
      CAPTURE(seed);
      EngineFuzzer fuzzer(seed, isExtreme);
      requireOk(engine.setState(fuzzer.drawState()));
      requireOk(engine.noteOn(fuzzer.drawIndex(kMidiNoteCount), 2, 127));
      for (int block = 0; block < 5; ++block) {
        REQUIRE(isValidOutput(renderBlock(engine, 256)));
      }
    }
  }
}

TEST_CASE("transport changes, between blocks and inside them, give valid output") {
  for (const int interval : {100, 1024}) {
    EngineFuzzer fuzzer(interval);
    CHECK(isOutputValidUnderEvents(interval, [&](int offset) {
      return RenderEvent::createTransport(
          offset, {40.0 + fuzzer.drawIndex(441), fuzzer.drawIndex(1000) / 7.0 - 20,
                   fuzzer.drawIndex(2) == 0});
    }));
  }
}

TEST_CASE("nonsense from a host gives valid output") {
  constexpr double kInfinity = std::numeric_limits<double>::infinity();
  const std::array<double, 7> values = {NAN, kInfinity, -kInfinity, 1e300, -1e30, 1e-300, 0};
  EngineFuzzer fuzzer(3);
  const auto drawValue = [&] { return values[fuzzer.drawIndex(values.size())]; };

  CHECK(isOutputValidUnderEvents(50, [&](int /*offset*/) {
    const int offset = fuzzer.drawIndex(3000) - 1000;  // Unsorted, late or past the end.
    return fuzzer.drawIndex(2) == 0
               ? RenderEvent::createTransport(offset, {drawValue(), drawValue(), true})
               : RenderEvent::createParameter(offset, fuzzer.drawIndex(100) - 10,
                                              static_cast<float>(drawValue()));
  }));
}
