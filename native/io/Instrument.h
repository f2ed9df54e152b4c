#pragma once

#include <atomic>
#include <functional>
#include <memory>
#include <random>
#include <string>

#include "io/InstrumentCore.h"
#include "io/WorkerThread.h"
#include "io/device/AudioDevice.h"
#include "io/device/InputDevice.h"
#include "io/midi/FrameClock.h"

namespace sirocco {

struct InstrumentOptions {
  std::string instanceId;
  // Holds the file of a restored sample. Created on demand.
  std::string samplesDirectory;
  // Set by the standalone app. Without it the instrument is a plug-in, which the host renders.
  std::shared_ptr<AudioSession> audioSession = nullptr;
  std::unique_ptr<AudioOutput> audioOutput = createMiniaudioOutput();
  std::unique_ptr<AudioInput> audioInput = createMiniaudioInput();
  // After this long in the background with no sound or MIDI, the app closes its stream.
  double backgroundSilenceTimeoutSeconds = 120;
  uint32_t seed = std::random_device()();
  // Set by a shell whose process is killed at a memory limit.
  AvailableMemoryReader readAvailableMemory = nullptr;
};

// The instrument on a phone: the core with a control thread, a loader thread and, in the standalone
// app, the audio device. Functions run on any thread but the audio thread.
class Instrument final : public InstrumentCore, private AudioDeviceClient {
 public:
  // The instrument can be found by its id for as long as the caller keeps it.
  static std::shared_ptr<Instrument> create(InstrumentOptions options);
  // Returns null for an unknown id.
  static std::shared_ptr<Instrument> find(const std::string& instanceId);

  ~Instrument() override;
  Instrument(const Instrument&) = delete;
  Instrument& operator=(const Instrument&) = delete;

  // Runs a blocking file task on the loader thread. Destruction discards the waiting tasks.
  void postTask(WorkerThread::Task task) { loaderThread_.post(std::move(task)); }

  // Calls `onResult(isRunning)` on the control thread. A plug-in always succeeds.
  void startAudio(std::function<void(bool)> onResult);
  void handleSessionEvent(AudioSessionEvent event);

  // Waits for the control thread.
  void openInput() override;
  void closeInput() override;

 private:
  explicit Instrument(InstrumentOptions options);

  void runControlTick();

  bool prepareForDevice(double sampleRate) override;
  void renderForDevice(float* left, float* right, int frameCount) override;
  bool isRecording() const override { return getRecorder().isRecording(); }
  void handleAudioState(AudioState state) override;

  void sendMidiToPort(int port, std::span<const uint8_t> bytes, double delaySeconds) override;

  FrameClock frameClock_;
  std::atomic<bool> isAudioRunning_ = true;
  std::atomic<bool> hasReceivedMidi_ = false;
  // Null in a plug-in. Control thread only.
  std::unique_ptr<AudioDevice> device_;
  std::unique_ptr<InputDevice> inputDevice_;
  // Last, so that the threads start after everything that they use.
  WorkerThread loaderThread_;
  WorkerThread controlThread_;
};

}  // namespace sirocco
