// ThreadSanitizer turns any race in these tests into a failure.
#include <atomic>
#include <functional>
#include <thread>

#include "engine/state/StateBlob.h"
#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

using namespace sirocco;
using namespace sirocco::test;

namespace {

// Runs each task on its own thread, and calls `renderStep` until all have finished.
void runWhileRendering(const std::vector<std::function<void()>>& tasks,
                       const std::function<void()>& renderStep) {
  std::atomic<size_t> finishedCount = 0;
  std::vector<std::thread> threads;
  threads.reserve(tasks.size());
  for (const auto& task : tasks) {
    threads.emplace_back([&] {
      task();
      ++finishedCount;
    });
  }
  while (finishedCount < tasks.size()) {
    renderStep();
  }
  for (std::thread& thread : threads) {
    thread.join();
  }
}

void waitForNextBlock(const AudioEngine& engine) {
  for (const auto start = engine.getFrameTime(); engine.getFrameTime() == start;) {
    std::this_thread::yield();
  }
}

}  // namespace

TEST_CASE("parameters, state, samples and MIDI change from other threads during rendering") {
  AudioEngine engine;
  playFullPatch(engine);
  const auto setAllParameters = [&](int seed) {
    EngineFuzzer fuzzer(seed);
    for (int count = 0; count < 500 * kParameterCount; ++count) {
      const int address = count % kParameterCount;
      engine.setHostParameter(address, fuzzer.drawValue(kParameters[address]));
    }
  };
  const auto sendMidi = [&](int port) {
    EngineFuzzer fuzzer(port);
    for (int count = 0; count < 5000; ++count) {
      engine.sendMidi(port, fuzzer.drawMidiEvent(0).bytes);
    }
    engine.closeMidiPort(port);
    engine.panic();
  };
  const auto saveAndRestore = [&] {
    for (int count = 0; count < 20; ++count) {
      EngineState state;
      std::span<const std::uint8_t> sampleFile;
      CHECK(decodeState(encodeState(engine.getState(), {}), state, sampleFile).isOk());
      CHECK(engine.setState(state).isOk());
      engine.setSample(createSineSample(440, 0.01));
      CHECK(engine.noteOn(60, 1, 100).isOk());
      CHECK(engine.startTouch({.id = count}).isOk());
      CHECK(engine.getStatus().voiceCount <= limits::kVoiceCount);
      CHECK(engine.getGrains().grainCount <= limits::kMaxGrainMarkers);
      waitForNextBlock(engine);
    }
  };
  bool isValid = true;

  runWhileRendering({[&] { setAllParameters(1); }, [&] { setAllParameters(2); },
                     [&] { sendMidi(1); }, [&] { sendMidi(2); }, saveAndRestore},
                    [&] { isValid = isValidOutput(renderBlock(engine, 128)) && isValid; });

  CHECK(isValid);
}

TEST_CASE("the audio thread never plays half of a patch") {
  // Each patch is silent, but the level of one with the volume of the other is not.
  std::array<Patch, 2> patches;
  patches[0].values[param::kNoiseLevel] = 1;
  patches[0].values[param::kVolume] = 0;
  AudioEngine engine;
  requireOk(engine.prepare(1000));  // A crossfade then takes a single block.
  requireOk(engine.noteOn(60, 1, 100));
  const auto alternatePatches = [&] {
    for (int count = 0; count < 3000; ++count) {
      CHECK(engine.setPatch(patches[count % 2]).isOk());
    }
  };
  float peak = 0;

  runWhileRendering({alternatePatches},
                    [&] { peak = std::max(peak, measurePeakLevel(renderBlock(engine, 64).left)); });

  CHECK(peak == 0);
  CHECK(engine.getStatus().voiceCount == 1);
}

TEST_CASE("a port that overflows during rendering leaves no stuck note") {
  AudioEngine engine;
  const auto floodPort = [&] {
    for (int count = 0; count < 30000; ++count) {
      const auto note = static_cast<std::uint8_t>(count % kMidiNoteCount);
      engine.sendMidi(1, std::array<std::uint8_t, 5>{0x90, note, 100, note, 0});
    }
  };

  runWhileRendering({floodPort}, [&] { renderBlock(engine, 512); });

  renderBlock(engine, 24000);
  CHECK(engine.getStatus().voiceCount == 0);
}
