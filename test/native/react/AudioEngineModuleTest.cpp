#include <doctest/doctest.h>

#include <array>
#include <future>
#include <optional>

#include "JsHost.h"
#include "engine/state/StateBlob.h"
#include "support/FakeAudio.h"
#include "support/InstrumentFixture.h"

namespace sirocco {
namespace {

// In JavaScript, `engine` is connected to `plugin`, and `directory` holds sine.wav.
struct ModuleFixture : PluginFixture {
  ModuleFixture() {
    directory.writeFile("sine.wav", createSineWav());
    const std::string path = directory.getPath("");
    REQUIRE(runScript("engine = connect('plugin'); directory = '" + path + "';") == "null");
  }

  std::string runScript(const std::string& body) { return host->runScript(body); }

  // The standalone app's instrument; by default on miniaudio's null back end.
  std::shared_ptr<Instrument> createApp(
      std::unique_ptr<AudioOutput> output = createMiniaudioOutput()) {
    auto app = Instrument::create({.instanceId = "app",
                                   .samplesDirectory = directory.getPath("samples"),
                                   .audioSession = std::make_shared<FakeAudioSession>(),
                                   .audioOutput = std::move(output)});
    runScript("engine = connect('app');");
    return app;
  }

  // Keeps later tasks waiting until the returned promise is destroyed.
  std::promise<void> blockLoaderThread() {
    std::promise<void> release;
    plugin->postTask([released = release.get_future().share()] { released.wait(); });
    return release;
  }

  std::optional<JsHost> host{std::in_place};
};

TEST_CASE_FIXTURE(ModuleFixture, "a decoded sample sounds through the audio device") {
  const auto app = createApp();
  REQUIRE(runScript(R"(await engine.startAudio();
                 const {pcm, rate} = await engine.decode(directory + 'sine.wav');
                 engine.setSample(pcm, rate);
                 engine.releaseSample(pcm);
                 engine.noteOn(60, 1, 100);)") == "null");
  CHECK(host->waitUntil("engine.getStatus().outputPeak[0] > 0.05"));
  CHECK(host->waitUntil("engine.getGrains().length > 0"));
}

TEST_CASE_FIXTURE(ModuleFixture, "startAudio rejects when the device cannot start") {
  auto output = std::make_unique<FakeAudioOutput>();
  output->canStart = false;
  const auto app = createApp(std::move(output));
  CHECK(runScript("await engine.startAudio();") == "error: The audio device cannot start");
}

TEST_CASE_FIXTURE(ModuleFixture, "an interruption reaches the listener") {
  const auto app = createApp();
  runScript(
      "await engine.startAudio(); engine.addListener(event => globalThis.state = event.state);");
  app->handleSessionEvent(AudioSessionEvent::kInterruptionBegan);
  CHECK(host->waitUntil("globalThis.state === 'interrupted'"));
}

TEST_CASE_FIXTURE(ModuleFixture, "decode describes the file") {
  CHECK(runScript(R"(const {format, rate, channels, frames, peaks, root} =
                   await engine.decode(directory + 'sine.wav');
               return [format, rate, channels, frames, peaks.length, root.note];)") ==
        R"(["wav",48000,2,9600,1024,69])");
}

TEST_CASE_FIXTURE(ModuleFixture, "a failed decode rejects with its code and cause") {
  CHECK(runScript(R"(const error = await engine.decode(directory + 'missing').catch(error => error);
               return [error.code, error.message, error.detail];)") ==
        R"(["unreadable","Can't read this file","The file couldn't be opened."])");
}

TEST_CASE_FIXTURE(ModuleFixture, "a released handle cannot be played") {
  CHECK(runScript(R"(const {pcm, rate} = await engine.decode(directory + 'sine.wav');
               engine.releaseSample(pcm);
               engine.setSample(pcm, rate);)") ==
        "error: pcm must be a live sample handle, but is 1");
}

TEST_CASE_FIXTURE(ModuleFixture, "a converted file survives a round trip through base64") {
  CHECK(
      runScript(R"(const [wav, text, copy] = ['wav', 'text', 'copy'].map(name => directory + name);
               await engine.convertToWav(directory + 'sine.wav', wav);
               await engine.appendBase64(wav, text);
               await engine.extractBase64(text, 0, copy);
               return await engine.hashFile(copy) === await engine.hashFile(wav);)") == "true");
}

TEST_CASE_FIXTURE(ModuleFixture, "the engine's own rejection is thrown into JavaScript") {
  CHECK(runScript("engine.noteOn(60, 17, 100);") ==
        "error: channel must be from 1 to 16, but is 17");
}

TEST_CASE_FIXTURE(ModuleFixture, "a malformed command throws and changes nothing") {
  CHECK(runScript("engine.setParam('volume');") ==
        "error: volume must be a number, but is undefined");
  CHECK(plugin->getEngine().getParameter(param::kVolume) == 0.8f);
}

TEST_CASE_FIXTURE(ModuleFixture, "an argument that contains itself throws") {
  CHECK(runScript("const slots = []; slots.push(slots); engine.setModSlots(slots);") ==
        "error: An argument is nested more than 16 levels deep");
}

TEST_CASE_FIXTURE(ModuleFixture, "one runtime serves each instance separately") {
  const auto otherPlugin = createPlugin("other");
  runScript("engine.setParam('volume', 0.25); connect('other').setParam('volume', 0.5);");
  CHECK(plugin->getEngine().getParameter(param::kVolume) == 0.25f);
  CHECK(otherPlugin->getEngine().getParameter(param::kVolume) == 0.5f);
}

TEST_CASE_FIXTURE(ModuleFixture, "host automation reaches the listener, and setParam does not") {
  runScript("nextEvent = waitForEvent(engine, 'hostParameters'); engine.setParam('pan', 1);");
  plugin->getEngine().setHostParameter(param::kVolume, 0.3f);
  CHECK(runScript("return (await nextEvent).values;") == R"({"volume":0.3})");
}

TEST_CASE_FIXTURE(ModuleFixture, "a view reads the state that was restored before it opened") {
  runScript(R"(engine.setSound({...createDefaultPatch(),
                          modSlots: [{source: 'cc7', destination: 'pan', amount: -20}]});
         engine.setViewState('Ærø 🎹');
         engine.setSample((await engine.decode(directory + 'sine.wav')).pcm);)");
  const auto restoredPlugin = createPlugin("restored");
  REQUIRE(restoredPlugin->restoreState(plugin->saveState()).isOk());
  CHECK(runScript(
            R"(const {modSlots, viewState, sample} = await connect('restored').getInstanceState();
               return [modSlots, viewState, await engine.hashFile(sample.path) === sample.sha256];
            )") == R"([[{"source":"cc7","destination":"pan","amount":-20}],"Ærø 🎹",true])");
}

TEST_CASE_FIXTURE(ModuleFixture, "a view is told why a restored sample is silent") {
  const auto full = Instrument::create({.instanceId = "full",
                                        .samplesDirectory = directory.getPath("samples"),
                                        .readAvailableMemory = [] { return 1; }});
  REQUIRE(full->restoreState(encodeState({}, createSineWav())).isOk());
  CHECK(runScript(R"(const {sample} = await connect('full').getInstanceState();
                     return [sample.frames, sample.error.message];)") ==
        R"([9600,"Not enough memory for this sample"])");
}

TEST_CASE_FIXTURE(ModuleFixture, "a plugged-in MIDI input is announced and can be disabled") {
  plugin->getMidiInputs().setPermission(MidiPermission::kGranted);
  runScript("nextEvent = waitForEvent(engine, 'midiInputsChanged');");
  plugin->getMidiInputs().addInput("usb-1", "Keys");
  CHECK(runScript(R"(await nextEvent;
               engine.setDisabledMidiInputs(['usb-1']);
               return engine.getMidiInputs();)") ==
        R"({"permission":"granted","inputs":[{"id":"usb-1","name":"Keys","isEnabled":false}]})");
}

TEST_CASE_FIXTURE(ModuleFixture, "a recording reports its duration") {
  runScript("await engine.startRecording(directory + 'take.wav');");
  renderHeldNote(*plugin, 60, 4800);
  CHECK(host->waitUntil("engine.getStatus().recordedSeconds === 0.1"));
  CHECK(runScript("return engine.stopRecording();") == R"({"durationSeconds":0.1})");
}

TEST_CASE_FIXTURE(ModuleFixture, "a view that outlives its instrument keeps running") {
  runScript("engine.addListener(() => {});");
  plugin.reset();
  CHECK(runScript("engine.noteOn(60, 1, 100); return engine.getStatus().voices;") == "[]");
}

TEST_CASE_FIXTURE(ModuleFixture, "a view that outlives its instrument draws a silent waveform") {
  plugin.reset();
  CHECK(runScript(R"(const range = {startSeconds: 0, endSeconds: 1, columnCount: 2};
                     return (await engine.getWaveform(range)).peaks;)") == "[0,0]");
}

TEST_CASE_FIXTURE(ModuleFixture,
                  "no rejection follows a resolution, so their order cannot matter") {
  CHECK(runScript(R"(let errorCount = 0;
               Error = function () { errorCount++; };
               await engine.getMidiInputs();
               await engine.getMidiInputs();
               return errorCount;)") == "0");
}

TEST_CASE_FIXTURE(ModuleFixture, "a promise rejects when its instrument does not exist") {
  CHECK(runScript("await connect('unknown').startAudio();") ==
        "error: The instrument does not exist or has been destroyed");
}

TEST_CASE_FIXTURE(ModuleFixture, "the runtime may shut down with a decode and a listener pending") {
  {
    const std::promise<void> release = blockLoaderThread();
    runScript("engine.addListener(() => {}); engine.decode(directory + 'sine.wav');");
    host.reset();
  }
  plugin->getEngine().setHostParameter(param::kVolume, 0.3f);
  host.emplace();
  CHECK(runScript("return (await connect('plugin').getInstanceState()).params.volume;") == "0.3");
}

TEST_CASE_FIXTURE(ModuleFixture, "a runtime that shuts down under a view releases its touches") {
  const auto isTouchReleased = [this] {
    std::array<float, 64> output{};
    plugin->render(output.data(), nullptr, output.size());
    return getEngineStatus(*plugin).voices[0].isReleased;
  };
  runScript(
      "engine.addListener(() => {}); engine.setHold(true); engine.startTouch(1, {note: 60});");
  REQUIRE_FALSE(isTouchReleased());
  host.reset();
  CHECK(isTouchReleased());
}

TEST_CASE_FIXTURE(ModuleFixture,
                  "a runtime that shuts down during a load leaves no pending sound") {
  const std::vector<uint8_t> playingState = plugin->saveState();
  REQUIRE(runScript(R"(engine.addListener(() => {});
                       const sound = {...createDefaultPatch(), viewState: ''};
                       await engine.setPendingSound(sound, directory + 'sine.wav');)") == "null");
  host.reset();
  CHECK(plugin->saveState() == playingState);
}

}  // namespace
}  // namespace sirocco
