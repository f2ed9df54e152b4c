#pragma once

#include <atomic>
#include <functional>
#include <memory>
#include <mutex>
#include <random>
#include <string>

#include "engine/AudioEngine.h"
#include "io/EventEmitter.h"
#include "io/FileOperations.h"
#include "io/Recorder.h"
#include "io/WorkerThread.h"
#include "io/device/AudioDevice.h"
#include "io/host/GestureTracker.h"
#include "io/midi/FrameClock.h"
#include "io/midi/MidiInputs.h"

namespace sirocco {

struct InstrumentOptions {
  std::string instanceId;
  // Where getInstanceState writes the sample's file. Created on demand.
  std::string samplesDirectory;
  // Set by the standalone app. Without it the instrument is a plug-in, which the host renders.
  std::shared_ptr<AudioSession> audioSession = nullptr;
  std::unique_ptr<AudioOutput> audioOutput = createMiniaudioOutput();
  // After this long in the background with no sound or MIDI, the app closes its stream.
  double backgroundSilenceTimeoutSeconds = 120;
  uint32_t seed = std::random_device()();
};

// What a view needs to fill its store.
struct InstanceState {
  EngineState engineState;
  // Null without a sample.
  std::shared_ptr<const LoadedSample> sample;
  // A readable copy of the sample's file.
  std::string samplePath;
};

// One instance of the synthesizer: its engine, sample file, MIDI inputs, recorder and, in the
// standalone app, audio device. It owns a control thread and a loader thread. Functions run on any
// thread but the audio thread, unless they say otherwise.
class Instrument final : private AudioDeviceClient, private MidiInputsClient {
 public:
  // The instrument can be found by its id for as long as the caller keeps it.
  static std::shared_ptr<Instrument> create(InstrumentOptions options);
  // Returns null for an unknown id.
  static std::shared_ptr<Instrument> find(const std::string& instanceId);

  ~Instrument() override;
  Instrument(const Instrument&) = delete;
  Instrument& operator=(const Instrument&) = delete;

  // For the engine's any-thread functions only.
  AudioEngine& getEngine() { return engine_; }

  // Runs `action(AudioEngine&)` with exclusive use of the engine's control-thread functions.
  template <typename Action>
  auto withEngine(Action action) {
    const std::lock_guard lock(engineMutex_);
    return action(engine_);
  }

  // Null removes the sample.
  void setSample(std::shared_ptr<const LoadedSample> sample);

  // Runs a blocking file task on the loader thread. Destruction discards the waiting tasks.
  void postTask(WorkerThread::Task task) { loaderThread_.post(std::move(task)); }
  // Listeners run on the control thread, and must not own the instrument.
  EventEmitter& getEvents() { return events_; }
  MidiInputs& getMidiInputs() { return midiInputs_; }

  // Calls `onResult(isRunning)` on the control thread. A plug-in always succeeds.
  void startAudio(std::function<void(bool)> onResult);
  void handleSessionEvent(AudioSessionEvent event);

  // For a host, while it does not render. Ends all sound, and keeps all state.
  Result prepare(double sampleRate);
  // Audio thread. A plug-in shell calls it through HostBlock.
  void render(float* left, float* right, int frameCount, std::span<const RenderEvent> events = {});

  // Returns the state blob with the sample's file embedded, or no bytes on a read error.
  std::vector<uint8_t> saveState();
  // Blocks while the sample decodes. On failure the previous state stays active.
  Result restoreState(std::span<const uint8_t> blob);
  // Writes the sample's file if it is missing, so run it through postTask.
  FileResult<InstanceState> getInstanceState();

  // Fails when `path` exists: a recording is never overwritten.
  FileResult<> startRecording(const std::string& path);
  // Returns the duration in seconds, also of a recording that has already ended by itself.
  double stopRecording() { return recorder_.stop(); }
  // Returns 0 unless recording.
  double getRecordedSeconds() const { return recorder_.getRecordedSeconds(); }

 private:
  explicit Instrument(InstrumentOptions options);

  InstanceState captureState();
  FileResult<std::shared_ptr<const LoadedSample>> loadStateSample(std::span<const uint8_t> file);
  void applySample(std::shared_ptr<const LoadedSample> sample);
  void postEvent(InstrumentEvent event);
  void runHousekeeping();
  void emitEngineChanges();

  bool prepareForDevice(double sampleRate) override;
  void renderForDevice(float* left, float* right, int frameCount) override;
  bool isRecording() const override { return recorder_.isRecording(); }
  void handleAudioState(AudioState state) override;

  void sendMidiToPort(int port, std::span<const uint8_t> bytes, double delaySeconds) override;
  void closeMidiPort(int port) override { engine_.closeMidiPort(port); }
  void handleMidiInputsChange() override { postEvent(MidiInputsChangedEvent{}); }

  const std::string samplesDirectory_;
  std::mutex engineMutex_;
  AudioEngine engine_;
  // Guarded by engineMutex_.
  std::shared_ptr<const LoadedSample> sample_;
  EventEmitter events_;
  Recorder recorder_;
  FrameClock frameClock_;
  MidiInputs midiInputs_{*this};
  std::atomic<bool> isAudioRunning_ = true;
  std::atomic<bool> hasReceivedMidi_ = false;
  // Control thread only.
  GestureTracker gestureTracker_;
  // Null in a plug-in. Control thread only.
  std::unique_ptr<AudioDevice> device_;
  // Last, so that the threads start after everything that they use.
  WorkerThread loaderThread_;
  WorkerThread controlThread_;
};

}  // namespace sirocco
