#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

namespace sirocco::test {
namespace {

constexpr int kPanicTestRate = 16000;
constexpr float kMinus60Decibels = 0.001f;

// Plays a chord, panics, and returns the peak from 50 to 400 ms later.
float measurePeakAfterPanic(const Patch& patch) {
  AudioEngine engine;
  requireOk(engine.prepare(kPanicTestRate));
  requireOk(engine.setPatch(patch));
  for (const int note : {0, 24, 60, 96}) {
    requireOk(engine.noteOn(note, 1, 127));
  }
  engine.sendMidi(kControlMidiPort, std::array<std::uint8_t, 3>{0xB0, 1, 127});
  renderBlock(engine, kPanicTestRate / 5);

  engine.panic();

  renderBlock(engine, kPanicTestRate / 20);
  return measurePeakLevel(renderBlock(engine, 7 * kPanicTestRate / 20).left);
}

Patch createOscillatorPatch() {
  Patch patch;
  patch.values[param::kOscLevel] = 1;
  patch.values[param::kVolume] = 1;
  return patch;
}

}  // namespace

TEST_CASE("panic leaves no tail of the DC blocker after a very low note") {
  CHECK(measurePeakAfterPanic(createOscillatorPatch()) < kMinus60Decibels);
}

TEST_CASE("after a panic the chorus does not feed the emptied reverb") {
  Patch patch = createOscillatorPatch();
  patch.values[param::kChorusMix] = patch.values[param::kChorusDepth] = 1;
  patch.values[param::kReverbMix] = patch.values[param::kReverbSize] = 1;

  CHECK(measurePeakAfterPanic(patch) < kMinus60Decibels);
}

TEST_CASE("an effect that starts during a panic keeps nothing of the fading voices") {
  // The mod wheel holds the mix at 0 until the panic resets it.
  Patch patch = createOscillatorPatch();
  patch.values[param::kDelayMix] = 1;
  patch.values[param::kDelayTimeMs] = 200;
  patch.modSlots = {{source::kModwheel, param::kDelayMix, -100}};

  CHECK(measurePeakAfterPanic(patch) < kMinus60Decibels);
}

TEST_CASE("extreme random patches are silent 50 ms after a panic") {
  for (int seed = 0; seed < 60; ++seed) {
    CAPTURE(seed);
    Patch patch = EngineFuzzer(seed, true).drawPatch();
    patch.values[param::kVolume] = 1;
    patch.values[param::kGrainCount] = 4;

    CHECK(measurePeakAfterPanic(patch) < kMinus60Decibels);
  }
}

}  // namespace sirocco::test
