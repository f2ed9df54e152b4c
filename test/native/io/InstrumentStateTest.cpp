#include "engine/state/StateBlob.h"
#include "support/InstrumentFixture.h"

namespace sirocco {
namespace {

void setReferencePitch(Instrument& instrument, float aRefHz) {
  REQUIRE(instrument.withEngine(
      [&](AudioEngine& engine) { return engine.setSettings({.aRefHz = aRefHz}).isOk(); }));
}

// A plug-in that plays only a sample, whose file is gone, with a tuning of its own.
struct EditedPluginFixture : PluginFixture {
  EditedPluginFixture() {
    const std::string path = directory.writeFile("sine.wav", sampleFile);
    auto sample = loadSampleFile(path);
    REQUIRE(sample.isOk());
    plugin->setSample(sample.getValue());
    removeFile(path);

    setViewParameter(*plugin, "oscToGrain", 0);
    setViewParameter(*plugin, "positionRandom", 0.3);
    setReferencePitch(*plugin, 432);
    plugin->withEngine([](AudioEngine& engine) {
      REQUIRE(engine.setTuning(std::vector<double>(kMidiNoteCount, 25)).isOk());
      engine.setViewState(R"({"uiScale":0.5})");
    });
  }

  std::shared_ptr<Instrument> reopen(const std::vector<uint8_t>& blob) const {
    auto instrument = createPlugin("reopened");
    REQUIRE(instrument->restoreState(blob).isOk());
    return instrument;
  }

  const std::vector<uint8_t> sampleFile = createSineWav();
};

}  // namespace

TEST_CASE_FIXTURE(PluginFixture, "a plug-in with no restored state is audible") {
  CHECK(getPeakLevel(renderHeldNote(*plugin, 60)) > 0.01f);
}

TEST_CASE_FIXTURE(EditedPluginFixture, "a restored plug-in renders the same audio with no file") {
  const auto restored = reopen(plugin->saveState());
  REQUIRE(plugin->prepare(48000).isOk());
  REQUIRE(restored->prepare(48000).isOk());

  const std::vector<float> expected = renderHeldNote(*plugin, 60);

  CHECK(getPeakLevel(expected) > 0.01f);
  CHECK(renderHeldNote(*restored, 60) == expected);
}

TEST_CASE_FIXTURE(EditedPluginFixture, "two restored instances each keep their own settings") {
  const auto other = createPlugin("other");
  setReferencePitch(*other, 444);
  other->withEngine([](AudioEngine& engine) { engine.setViewState(R"({"uiScale":2})"); });

  const auto first = reopen(plugin->saveState());
  const auto second = reopen(other->saveState());
  const EngineState firstState = first->getInstanceState().getValue().engineState;
  const EngineState secondState = second->getInstanceState().getValue().engineState;

  CHECK(firstState.settings.aRefHz == 432);
  CHECK(firstState.viewState == R"({"uiScale":0.5})");
  CHECK(firstState.tuningCents == std::vector<double>(kMidiNoteCount, 25));
  CHECK(secondState.settings.aRefHz == 444);
  CHECK(secondState.viewState == R"({"uiScale":2})");
  CHECK(secondState.tuningCents.empty());
}

TEST_CASE_FIXTURE(EditedPluginFixture, "ten reopen cycles change no byte of the state") {
  const std::vector<uint8_t> original = plugin->saveState();
  std::vector<uint8_t> blob = original;

  for (int cycle = 0; cycle < 10; ++cycle) {
    blob = reopen(blob)->saveState();
  }

  CHECK(blob == original);
}

TEST_CASE_FIXTURE(PluginFixture, "an edit made while rendering is stopped is in the saved state") {
  renderHeldNote(*plugin, 60);
  setViewParameter(*plugin, "grainRate", 77);

  const auto restored = createPlugin("restored");
  REQUIRE(restored->restoreState(plugin->saveState()).isOk());

  CHECK(restored->getEngine().getParameter(param::kGrainRate) == 77);
}

TEST_CASE_FIXTURE(EditedPluginFixture, "a restored sample gets a file named by its hash") {
  auto state = reopen(plugin->saveState())->getInstanceState();

  REQUIRE(state.isOk());
  const std::string& path = state.getValue().samplePath;
  CHECK(readFileBytes(path) == sampleFile);
  CHECK(path == directory.getPath("samples/" + hashFile(path).getValue()));
}

TEST_CASE_FIXTURE(EditedPluginFixture, "restoring the loaded sample does not decode it again") {
  const auto loadedSample = plugin->getInstanceState().getValue().sample;

  REQUIRE(plugin->restoreState(plugin->saveState()).isOk());

  CHECK(plugin->getInstanceState().getValue().sample == loadedSample);
}

TEST_CASE_FIXTURE(EditedPluginFixture, "restoring a state with no sample removes the sample") {
  REQUIRE(plugin->restoreState(createPlugin("empty")->saveState()).isOk());

  CHECK(plugin->getInstanceState().getValue().sample == nullptr);
}

TEST_CASE_FIXTURE(EditedPluginFixture, "an invalid state leaves the previous one active") {
  const std::vector<uint8_t> previous = plugin->saveState();
  std::vector<uint8_t> blob;
  SUBCASE("empty") {}
  SUBCASE("cut short") { blob.assign(previous.begin(), previous.end() - 100); }
  SUBCASE("undecodable sample") { blob = encodeState({}, std::vector<uint8_t>(100, 7)); }

  CHECK_FALSE(plugin->restoreState(blob).isOk());
  CHECK(plugin->saveState() == previous);
}

TEST_CASE_FIXTURE(PluginFixture, "an open view is told of a restored state") {
  EventLog log(*plugin);

  REQUIRE(plugin->restoreState(plugin->saveState()).isOk());

  CHECK(waitUntil([&] { return log.getEvents<StateRestoredEvent>().size() == 1; }));
}

TEST_CASE_FIXTURE(EditedPluginFixture, "state is saved and restored while two threads work") {
  std::atomic<bool> isDone = false;
  std::thread audioThread([&] {
    while (!isDone) {
      renderHeldNote(*plugin, 60, 128);
    }
  });
  std::thread hostThread([&] {
    while (!isDone) {
      plugin->getEngine().setHostParameter(param::kVolume, 0.5f);
      getEngineStatus(*plugin);
      std::this_thread::yield();
    }
  });

  for (int cycle = 0; cycle < 5; ++cycle) {
    CHECK(plugin->restoreState(plugin->saveState()).isOk());
  }
  isDone = true;
  audioThread.join();
  hostThread.join();
}

TEST_CASE_FIXTURE(EditedPluginFixture,
                  "a state that is saved at any moment holds one whole sound") {
  std::array<Sound, 2> sounds;
  sounds[0] = {.patch = {}, .sample = SamplePointer(), .viewState = "without sample"};
  sounds[1] = {.patch = {},
               .sample = plugin->getInstanceState().getValue().sample,
               .viewState = "with sample"};
  sounds[1].patch.values[param::kPan] = 1;
  std::vector<std::vector<uint8_t>> wholeBlobs;
  for (const Sound& sound : sounds) {
    REQUIRE(plugin->setSound(sound).isOk());
    wholeBlobs.push_back(plugin->saveState());
  }
  std::atomic<bool> isDone = false;
  std::thread viewThread([&] {
    for (size_t count = 0; !isDone; ++count) {
      std::ignore = plugin->setSound(sounds[count % 2]);
      std::this_thread::yield();
    }
  });

  for (int saveCount = 0; saveCount < 50; ++saveCount) {
    CHECK(std::ranges::count(wholeBlobs, plugin->saveState()) == 1);
  }
  isDone = true;
  viewThread.join();
}

}  // namespace sirocco
