#pragma once

#include <array>
#include <cstdint>
#include <mutex>
#include <span>
#include <string>
#include <string_view>
#include <vector>

#include "engine/AudioEngine.h"

namespace sirocco {

// The values are part of the JNI interface.
enum class MidiPermission { kGranted = 0, kDenied = 1, kUnsupported = 2 };

struct MidiInput {
  std::string id;
  std::string name;
  bool isEnabled = true;
};

struct MidiInputList {
  MidiPermission permission = MidiPermission::kUnsupported;
  std::vector<MidiInput> inputs;
};

class MidiInputsClient {
 public:
  virtual ~MidiInputsClient() = default;

  virtual void sendMidiToPort(int port, std::span<const uint8_t> bytes, double delaySeconds) = 0;
  virtual void closeMidiPort(int port) = 0;
  virtual void handleMidiInputsChange() = 0;
};

// The connected MIDI sources, and the engine port of each. The shell adds its virtual input like
// any other. Any thread but the audio thread.
class MidiInputs {
 public:
  explicit MidiInputs(MidiInputsClient& client) : client_(client) {}

  // kUnsupported until the shell sets it.
  void setPermission(MidiPermission permission);

  // `id` must be the same after replugging. Adding a listed id renames it.
  void addInput(const std::string& id, const std::string& name);

  // Releases the input's notes.
  void removeInput(std::string_view id);

  // `bytes` is any part of the input's MIDI 1.0 stream. `delaySeconds` is its timestamp minus the
  // present time. Bytes of an unlisted or disabled input are dropped.
  void receive(std::string_view id, std::span<const uint8_t> bytes, double delaySeconds = 0);

  // Replaces the disabled set, which may name unplugged inputs. Releases their notes.
  void setDisabledInputs(std::vector<std::string> ids);

  MidiInputList getList() const;

 private:
  static constexpr int kFirstDevicePort = kControlMidiPort + 1;

  struct Port {
    std::string inputId;
    // The value of receiveCount_ at the port's last bytes; 0 when the port is free.
    uint64_t lastReceiveCount = 0;
  };

  std::vector<MidiInput>::iterator findInput(std::string_view id);
  bool isEnabled(std::string_view id) const;
  int acquirePort(std::string_view id);
  void releasePort(std::string_view id);

  MidiInputsClient& client_;
  mutable std::mutex mutex_;
  MidiInputList list_;
  std::vector<std::string> disabledIds_;
  std::array<Port, kMidiPortCount - kFirstDevicePort> ports_;
  uint64_t receiveCount_ = 0;
};

}  // namespace sirocco
