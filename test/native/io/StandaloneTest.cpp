#include "support/FakeAudio.h"
#include "support/InstrumentFixture.h"

namespace sirocco {
namespace {

struct StandaloneFixture {
  StandaloneFixture() {
    setViewParameter(*app, "oscLevel", 1);
    app->getMidiInputs().addInput("keys", "Keys");
    REQUIRE(startAudioAndWait(*app));
  }

  void playNote(const std::string& inputId, uint8_t note) const {
    app->getMidiInputs().receive(inputId, std::array<uint8_t, 3>{0x90, note, 100});
  }

  std::vector<int> renderAndListHeldNotes() const {
    output->pull(2048);
    const Status status = getEngineStatus(*app);
    std::vector<int> notes;
    for (const VoiceStatus& voice : std::span(status.voices).first(status.voiceCount)) {
      if (!voice.isReleased) {
        notes.push_back(voice.note);
      }
    }
    return notes;
  }

  TemporaryDirectory directory;
  const std::string recordingPath = directory.getPath("recordings/take.wav");
  FakeAudioOutput* output = new FakeAudioOutput();
  FakeAudioInput* input = new FakeAudioInput();
  std::shared_ptr<FakeAudioSession> session = std::make_shared<FakeAudioSession>();
  std::shared_ptr<Instrument> app =
      Instrument::create({.instanceId = "app",
                          .samplesDirectory = directory.getPath("samples"),
                          .audioSession = session,
                          .audioOutput = std::unique_ptr<AudioOutput>(output),
                          .audioInput = std::unique_ptr<AudioInput>(input),
                          .backgroundSilenceTimeoutSeconds = 0.05});
};

}  // namespace

TEST_CASE_FIXTURE(StandaloneFixture, "unplugging a device releases its notes and no others") {
  app->getMidiInputs().addInput("virtual", "Sirocco");
  playNote("keys", 60);
  playNote("virtual", 64);
  REQUIRE(renderAndListHeldNotes().size() == 2);

  app->getMidiInputs().removeInput("keys");

  CHECK(renderAndListHeldNotes() == std::vector{64});
}

TEST_CASE_FIXTURE(StandaloneFixture,
                  "no note that is held, queued or played in a call survives it") {
  EventLog log(*app);
  playNote("keys", 60);
  REQUIRE(renderAndListHeldNotes().size() == 1);
  playNote("keys", 62);

  app->handleSessionEvent(AudioSessionEvent::kInterruptionBegan);
  REQUIRE(log.waitForEvent<AudioStateEvent>().state == AudioState::kInterrupted);
  playNote("keys", 64);
  REQUIRE(startAudioAndWait(*app));

  CHECK(renderAndListHeldNotes().empty());
}

TEST_CASE_FIXTURE(StandaloneFixture, "a held note continues on a new route with the same rate") {
  playNote("keys", 60);
  REQUIRE(renderAndListHeldNotes().size() == 1);

  app->handleSessionEvent(AudioSessionEvent::kRouteChanged);
  REQUIRE(startAudioAndWait(*app));

  CHECK(renderAndListHeldNotes() == std::vector{60});
}

TEST_CASE_FIXTURE(StandaloneFixture, "a note restarts a stream stopped for silence, and sounds") {
  app->handleSessionEvent(AudioSessionEvent::kEnteredBackground);
  REQUIRE(waitUntil([&] { return !session->isActive; }));
  const int activationCount = session->activationCount;

  playNote("keys", 60);

  REQUIRE(waitUntil([&] { return session->activationCount > activationCount; }));
  // In the foreground the stream stays open while the test pulls from it.
  app->handleSessionEvent(AudioSessionEvent::kEnteredForeground);
  REQUIRE(startAudioAndWait(*app));
  CHECK(renderAndListHeldNotes() == std::vector{60});
}

TEST_CASE_FIXTURE(StandaloneFixture, "a recording equals the output") {
  playNote("keys", 60);
  output->pull(300);
  REQUIRE(app->startRecording(recordingPath).isOk());

  const std::vector<float> expected = output->pull(4800);
  const double durationSeconds = app->stopRecording();
  output->pull(300);

  CHECK(getPeakLevel(expected) > 0.01f);
  CHECK(decodeFrames(readFileBytes(recordingPath)) == expected);
  CHECK(durationSeconds == 0.1);
}

TEST_CASE_FIXTURE(StandaloneFixture, "a recording never overwrites a file") {
  directory.writeFile("recordings/take.wav", {1, 2, 3});

  CHECK_FALSE(app->startRecording(recordingPath).isOk());
  CHECK(readFileBytes(recordingPath).size() == 3);
}

TEST_CASE_FIXTURE(StandaloneFixture, "a route with another rate ends the recording with a notice") {
  EventLog log(*app);
  REQUIRE(app->startRecording(recordingPath).isOk());
  output->routeSampleRate = 44100;

  app->handleSessionEvent(AudioSessionEvent::kRouteChanged);

  CHECK(log.waitForEvent<RecordingStoppedEvent>().reason == RecordingStopReason::kRateChanged);
  CHECK(app->getEngine().getSampleRate() == 44100);
}

TEST_CASE("miniaudio's stream renders the engine, also after a media-services reset") {
  const auto app = Instrument::create({.instanceId = "app",
                                       .samplesDirectory = "",
                                       .audioSession = std::make_shared<FakeAudioSession>()});
  REQUIRE(startAudioAndWait(*app));
  REQUIRE(waitUntil([&] { return app->getEngine().getFrameTime() > 0; }));

  app->handleSessionEvent(AudioSessionEvent::kMediaServicesReset);
  REQUIRE(startAudioAndWait(*app));
  const uint64_t frameTime = app->getEngine().getFrameTime();

  CHECK(waitUntil([&] { return app->getEngine().getFrameTime() > frameTime; }));
}

TEST_CASE_FIXTURE(StandaloneFixture, "the input reaches a take's file, and never the output") {
  app->openInput();
  REQUIRE(app->startTake(recordingPath).isOk());

  input->push(createStereoTone(0.1));
  CHECK(getPeakLevel(output->pull(4800)) == 0);
  app->closeInput();
  REQUIRE(waitUntil([this] { return !session->isInputEnabled; }));

  CHECK(getPeakLevel(decodeFrames(readFileBytes(recordingPath))) == doctest::Approx(0.5));
}

TEST_CASE_FIXTURE(PluginFixture, "a plug-in has no input, and a refused take leaves no file") {
  plugin->openInput();

  CHECK(plugin->getCapture().getState() == InputState::kUnavailable);
  CHECK_FALSE(plugin->startTake(directory.getPath("take.wav")).isOk());
  CHECK(directory.getFileCount() == 0);
}

}  // namespace sirocco
