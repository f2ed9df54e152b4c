#include "realtime/RealtimeDetector.h"
#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

using namespace sirocco;
using namespace sirocco::test;

namespace {

// A low rate keeps half an hour affordable under the sanitizers.
constexpr int kSoakRate = 8000;
constexpr int kBlocksPerSecond = 20;
constexpr int kMinuteCount = 30;

// Plays and edits at random. Every note-on and pedal press is matched in the end.
class Performer {
 public:
  explicit Performer(AudioEngine& engine) : engine_(engine) {}

  void performRandomAction() {
    const int choice = fuzzer_.drawIndex(200);
    if (choice < 20) {
      heldKeys_.push_back({fuzzer_.drawIndex(kMidiNoteCount), 1 + fuzzer_.drawIndex(16)});
      requireOk(engine_.noteOn(heldKeys_.back().note, heldKeys_.back().channel, 100));
    } else if (choice < 45) {
      releaseOldestKey();
    } else if (choice < 48) {
      setPedal(fuzzer_.drawIndex(3) == 0);
    } else if (choice < 80) {
      const RenderEvent event = fuzzer_.drawParameterEvent(0);
      requireOk(engine_.setParam(kParameters[event.address].path, event.value));
    } else if (choice < 82) {
      requireOk(engine_.setEnvelope(fuzzer_.drawIndex(4), fuzzer_.drawEnvelope()));
    } else if (choice < 84) {
      requireOk(engine_.setModSlots(fuzzer_.drawModSlots()));
    } else if (choice == 84) {
      requireOk(engine_.setPatch(fuzzer_.drawPatch()));
    } else if (choice == 85) {
      requireOk(engine_.setSettings(fuzzer_.drawSettings()));
      requireOk(engine_.setTuning(fuzzer_.drawTuning()));
    } else if (choice == 86) {
      engine_.setSample(createSineSample(100 + fuzzer_.drawIndex(2000), 0.05));
    }
  }

  void releaseKeysAndPedal() {
    while (!heldKeys_.empty()) {
      releaseOldestKey();
    }
    heldKeys_.shrink_to_fit();
    setPedal(false);
  }

 private:
  struct Key {
    int note;
    int channel;
  };

  void releaseOldestKey() {
    if (!heldKeys_.empty()) {
      requireOk(engine_.noteOff(heldKeys_.front().note, heldKeys_.front().channel, 64));
      heldKeys_.erase(heldKeys_.begin());
    }
  }

  void setPedal(bool isDown) {
    const std::uint8_t value = isDown ? 127 : 0;
    engine_.sendMidi(kControlMidiPort, std::array<std::uint8_t, 3>{0xB0, 64, value});
  }

  AudioEngine& engine_;
  EngineFuzzer fuzzer_{1};
  std::vector<Key> heldKeys_;
};

// Loading the Init patch restarts a stuck note, which would then sustain.
void returnToInit(AudioEngine& engine) {
  renderBlock(engine, 128);
  requireOk(engine.setState({}));
  engine.setSample(nullptr);
  renderBlock(engine, kSoakRate / 2);
  renderBlock(engine, 128);
}

}  // namespace

TEST_CASE("thirty minutes of random use give valid output, no stuck note and flat memory" *
          doctest::test_suite("soak")) {
  AudioEngine engine;
  requireOk(engine.prepare(kSoakRate));
  Performer performer(engine);
  std::array<std::int64_t, kMinuteCount> liveByteCounts{};

  for (int minute = 0; minute < kMinuteCount; ++minute) {
    CAPTURE(minute);
    float peak = 0;
    for (int block = 0; block < 60 * kBlocksPerSecond; ++block) {
      performer.performRandomAction();
      const StereoAudio audio = renderBlock(engine, kSoakRate / kBlocksPerSecond);
      REQUIRE(isValidOutput(audio));
      peak = std::max(peak, measurePeakLevel(audio.left));
    }
    REQUIRE(peak > 0.01f);
    performer.releaseKeysAndPedal();
    returnToInit(engine);
    REQUIRE(engine.getStatus().voiceCount == 0);
    liveByteCounts[minute] = getLiveByteCount();
  }

  // The control side's vectors keep the capacity of the largest patch: under 10 kB.
  CHECK(liveByteCounts.back() - liveByteCounts.front() < 10000);
}
