#pragma once

#include <memory>
#include <mutex>
#include <optional>
#include <string>
#include <vector>

#include "engine/AudioEngine.h"
#include "io/EventEmitter.h"
#include "io/Recorder.h"
#include "io/SampleCache.h"
#include "io/audition/AuditionPlayer.h"
#include "io/capture/InputCapture.h"
#include "io/host/GestureTracker.h"
#include "io/midi/MidiInputs.h"

namespace sirocco {

struct InstrumentCoreOptions {
  // Holds the file of a restored sample, named by its hash. Created on demand.
  std::string samplesDirectory;
  bool isPlugin = false;
  uint32_t seed = 1;
  AvailableMemoryReader readAvailableMemory = nullptr;
};

// What a view publishes in one step. A part without a value stays as it is.
struct Sound {
  Patch patch;
  std::optional<SamplePointer> sample = std::nullopt;
  std::optional<std::string> viewState = std::nullopt;
  bool restartsNotes = false;
};

// A sound that the user has chosen, whose sample is still being decoded.
struct PendingSound {
  Patch patch;
  std::string viewState;
  std::shared_ptr<const ByteSource> sampleFile;
};

// What a view needs to fill its store.
struct InstanceState {
  EngineState engineState;
  // Null without a sample. One that was refused for lack of memory has no audio.
  SamplePointer sample;
  // A readable copy of the sample's file.
  std::string samplePath;
};

struct InstrumentStatus {
  Status engine;
  // 0 unless recording.
  double recordedSeconds = 0;
  AuditionStatus audition;
};

// One instance of the synthesizer: its engine, sample file, MIDI inputs and recorders. It starts no
// thread, so WebAssembly runs it as it is; on a phone, Instrument adds threads and a device.
// Functions run on any thread but the audio thread, unless they say otherwise.
class InstrumentCore : private MidiInputsClient {
 public:
  explicit InstrumentCore(InstrumentCoreOptions options);
  ~InstrumentCore() override { recorder_.stop(); }
  InstrumentCore(const InstrumentCore&) = delete;
  InstrumentCore& operator=(const InstrumentCore&) = delete;

  // For the engine's any-thread functions only.
  AudioEngine& getEngine() { return engine_; }

  // Runs `action(AudioEngine&)` with exclusive use of the engine's control-thread functions.
  template <typename Action>
  auto withEngine(Action action) {
    const std::lock_guard lock(engineMutex_);
    return action(engine_);
  }

  // Listeners run inside runHousekeeping, and must not own the instrument.
  EventEmitter& getEvents() { return events_; }
  MidiInputs& getMidiInputs() { return midiInputs_; }
  InputCapture& getCapture() { return capture_; }
  AuditionPlayer& getAudition() { return audition_; }
  InstrumentStatus getStatus();

  // Blocks while the sample decodes.
  FileResult<SamplePointer> loadSampleFile(const std::string& path,
                                           const std::optional<ByteRange>& base64Range) const;
  SamplePointer getSample();
  // Null removes the sample.
  void setSample(SamplePointer sample);
  // A state that is saved at any moment has all of `sound` or none of it.
  Result setSound(const Sound& sound);
  // saveState writes `sound` in place of the one that plays, until null is set, a sound arrives
  // with its sample, or a state is restored.
  void setPendingSound(std::shared_ptr<const PendingSound> sound);

  // For a host, while it does not render. Ends all sound, and keeps all state.
  Result prepare(double sampleRate);
  // Audio thread. A plug-in shell calls it through HostBlock.
  void render(float* left, float* right, int frameCount, std::span<const RenderEvent> events = {});
  // Frees retired samples, writes the recording and emits the events. One thread, periodically.
  void runHousekeeping(double elapsedSeconds);

  // Returns the state blob with the sample's file embedded, or no bytes on a read error.
  std::vector<uint8_t> saveState();
  // Blocks while the sample decodes. On failure the previous state stays active. A sample that
  // does not fit in memory is silent, but stays in the state.
  Result restoreState(std::span<const uint8_t> blob);
  // Blocks while it writes the sample's file, if that is missing.
  FileResult<InstanceState> getInstanceState();

  // Fails when `path` exists: a recording is never overwritten.
  FileResult<> startRecording(const std::string& path);
  // Returns the duration in seconds, also of a recording that has already ended by itself.
  double stopRecording() { return recorder_.stop(); }

  // Feeds the microphone to the capture, until closeInput. Without a device it is unavailable.
  virtual void openInput() { capture_.endStream(InputState::kUnavailable); }
  virtual void closeInput() { capture_.endStream(InputState::kClosed); }
  // Fails when `path` exists.
  FileResult<> startTake(const std::string& path);

 protected:
  const Recorder& getRecorder() const { return recorder_; }

 private:
  FileResult<SamplePointer> loadStateSample(std::span<const uint8_t> file);
  std::string getSamplePath(const std::string& sha256) const;
  void emitEngineChanges(double elapsedSeconds);

  void sendMidiToPort(int port, std::span<const uint8_t> bytes, double delaySeconds) override;
  void closeMidiPort(int port) override { engine_.closeMidiPort(port); }
  void handleMidiInputsChange() override { events_.enqueue(MidiInputsChangedEvent{}); }

  const InstrumentCoreOptions options_;
  std::mutex engineMutex_;
  AudioEngine engine_;
  // Guarded by engineMutex_.
  SamplePointer sample_;
  std::shared_ptr<const PendingSound> pendingSound_;
  EventEmitter events_;
  Recorder recorder_;
  InputCapture capture_;
  AuditionPlayer audition_;
  MidiInputs midiInputs_{*this};
  // Used only by runHousekeeping.
  GestureTracker gestureTracker_;
};

}  // namespace sirocco
