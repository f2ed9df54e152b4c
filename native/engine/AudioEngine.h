#pragma once

#include <cstdint>
#include <memory>
#include <optional>
#include <span>
#include <string>
#include <string_view>
#include <vector>

#include "engine/RenderEvent.h"
#include "engine/Result.h"
#include "engine/Status.h"
#include "engine/state/Patch.h"
#include "engine/voice/TouchEvent.h"

namespace sirocco {

class Renderer;
class Sample;
struct EngineLink;

// Port 0 belongs to the control thread (noteOn and noteOff); the others are for devices.
inline constexpr int kControlMidiPort = 0;
inline constexpr int kMidiPortCount = 17;

double readSteadyClockSeconds();

struct EngineConfig {
  std::uint32_t seed = 1;
  // Times each render call for the load meter, on the audio thread.
  double (*readClockSeconds)() = readSteadyClockSeconds;
};

// What reaches the audio thread together with a whole patch.
struct PatchChange {
  // True for another sound: held notes crossfade to it and restart. False for an edit.
  bool restartsNotes = true;
  // As for setSample. Without a value, the sample stays.
  std::optional<std::shared_ptr<const Sample>> sample = std::nullopt;
};

// One synthesizer instance. Each group of functions names its permitted thread:
// - "Audio thread" never allocates, frees, locks or waits.
// - "Control thread" is any other thread, one call at a time; the owner serializes the calls.
// Edits work whether or not rendering runs, and sound from the next render call.
class AudioEngine {
 public:
  // The engine starts prepared for 48 kHz with the Init patch.
  explicit AudioEngine(const EngineConfig& config = {});
  ~AudioEngine();
  AudioEngine(const AudioEngine&) = delete;
  AudioEngine& operator=(const AudioEngine&) = delete;

  // Control thread, while render is not running.

  // Accepts 1 kHz to 768 kHz. Ends all sound; keeps the patch, sample, tuning and settings.
  Result prepare(double sampleRate);

  // Audio thread.

  // Renders any frameCount. A null `right` selects mono. `events` are sorted by frameOffset;
  // a late one applies at once, and one past the end applies after the last frame.
  void render(float* left, float* right, int frameCount, std::span<const RenderEvent> events = {});

  // Any thread, lock-free.

  // Host automation. Clamps `value`, and ignores a non-finite value or an unknown address.
  void setHostParameter(int address, float value);
  // Returns 0 for an unknown address.
  float getParameter(int address) const;
  // Fades out all voices and effect tails, and resets the controllers.
  void panic();
  double getSampleRate() const;
  // The number of frames rendered so far: the time base of sendMidi.
  std::uint64_t getFrameTime() const;

  // One thread at a time per port, lock-free. An unknown port is ignored.

  // `bytes` may hold several messages or part of one. They apply at `frameTime`, or at the next
  // rendered frame if that has passed. A full queue releases all notes. Returns whether any
  // message was queued: clock messages are only while `followMidiClock` is on.
  bool sendMidi(int port, std::span<const std::uint8_t> bytes, std::uint64_t frameTime = 0);
  // Releases the notes, pedal, bend and pressure of an unplugged or disabled device.
  void closeMidiPort(int port);

  // Control thread.

  Result setParam(std::string_view path, double value);
  Result setEnvelope(int index, const EnvelopeShape& envelope);
  Result setModSlots(std::span<const ModSlot> modSlots);
  // Replaces the patch atomically.
  Result setPatch(const Patch& patch, const PatchChange& change = {});
  Result setSettings(const Settings& settings);
  // Takes 128 offsets in cents, or none to remove the table.
  Result setTuning(std::span<const double> cents);
  // Null removes the sample. Sounding notes crossfade to a different one.
  void setSample(std::shared_ptr<const Sample> sample);
  void setViewState(std::string viewState);

  // Sent through kControlMidiPort. `channel` is 1 to 16; `note` and `velocity` are 0 to 127.
  Result noteOn(int note, int channel, int velocity);
  Result noteOff(int note, int channel, int velocity);

  // A touch is a voice with its own pitch, position and pressure, whatever the MIDI settings.
  // Starting one whose id still sounds resumes that voice. Other calls ignore an unknown id.
  Result startTouch(const Touch& touch);
  Result moveTouch(const Touch& touch);
  // Hold or a pedal may keep an ended touch, but not a cancelled one.
  void endTouch(int id);
  void cancelTouch(int id);
  // Latches every note whose key lifts, MIDI included.
  void setHold(bool isOn);
  Result setPitchWheel(float bend);  // -1 to 1.
  Result setModWheel(float value);   // 0 to 1.
  // For a view that closes: cancels every touch, turns Hold off and centers the pitch wheel.
  void releaseViewControls();

  // Includes every edit so far, rendered or not. StateBlob.h serializes it.
  EngineState getState() const;
  Result setState(const EngineState& state, const PatchChange& change = {});

  // Also calls releaseRetiredObjects.
  Status getStatus();
  GrainSnapshot getGrains();
  // Frees the samples and patches that the audio thread has finished with. setSample and
  // every edit but that of a host parameter do too.
  void releaseRetiredObjects();

  // The parameters changed since the last call: by the host, for the view; and by setParam or
  // setPatch, for the host. Neither side receives its own changes.
  ParameterSet takeHostParameterChanges();
  ParameterSet takeViewParameterChanges();
  // The new `mpe` setting, if an MPE configuration message has changed it since the last call.
  std::optional<bool> takeMpeConfiguration();

 private:
  Result sendNote(std::uint8_t status, int note, int channel, int velocity);
  void beginPatchChange(const PatchChange& change);
  Result sendTouch(TouchEvent::Type type, const Touch& touch);
  void sendTouchEvent(TouchEvent::Type type, const Touch& touch, float value = 0);
  void publishCompiledPatch();

  // state_.patch.values and state_.settings are unused: link_ holds them as atomics.
  EngineState state_;
  std::uint32_t restartCount_ = 0;
  const Sample* publishedSample_ = nullptr;
  std::uint32_t restoreCount_ = 0;
  std::unique_ptr<EngineLink> link_;
  std::unique_ptr<Renderer> renderer_;
};

// Any thread but the audio thread. Writes one LFO cycle, -1 to 1, at phases 0 to 1 inclusive.
// The four controls are 0 to 1, and pointCount is 2 to 4096.
Result getLfoShape(float phase, float shape, float skew, float warp, int pointCount,
                   std::vector<float>& points);

}  // namespace sirocco
