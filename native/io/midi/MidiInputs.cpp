#include "io/midi/MidiInputs.h"

#include <algorithm>
#include <utility>

namespace sirocco {

void MidiInputs::setPermission(MidiPermission permission) {
  const std::lock_guard lock(mutex_);
  if (std::exchange(list_.permission, permission) != permission) {
    client_.handleMidiInputsChange();
  }
}

void MidiInputs::addInput(const std::string& id, const std::string& name) {
  const std::lock_guard lock(mutex_);
  const auto input = findInput(id);
  if (input == list_.inputs.end()) {
    list_.inputs.push_back({id, name, isEnabled(id)});
    client_.handleMidiInputsChange();
  } else if (std::exchange(input->name, name) != name) {
    client_.handleMidiInputsChange();
  }
}

void MidiInputs::removeInput(std::string_view id) {
  const std::lock_guard lock(mutex_);
  const auto input = findInput(id);
  if (input != list_.inputs.end()) {
    releasePort(id);
    list_.inputs.erase(input);
    client_.handleMidiInputsChange();
  }
}

void MidiInputs::receive(std::string_view id, std::span<const uint8_t> bytes, double delaySeconds) {
  const std::lock_guard lock(mutex_);
  const auto input = findInput(id);
  if (input != list_.inputs.end() && input->isEnabled) {
    client_.sendMidiToPort(acquirePort(id), bytes, delaySeconds);
  }
}

void MidiInputs::setDisabledInputs(std::vector<std::string> ids) {
  const std::lock_guard lock(mutex_);
  disabledIds_ = std::move(ids);
  bool hasChanged = false;
  for (MidiInput& input : list_.inputs) {
    if (input.isEnabled != isEnabled(input.id)) {
      input.isEnabled = !input.isEnabled;
      releasePort(input.id);
      hasChanged = true;
    }
  }
  if (hasChanged) {
    client_.handleMidiInputsChange();
  }
}

MidiInputList MidiInputs::getList() const {
  const std::lock_guard lock(mutex_);
  return list_;
}

std::vector<MidiInput>::iterator MidiInputs::findInput(std::string_view id) {
  return std::find_if(list_.inputs.begin(), list_.inputs.end(),
                      [id](const MidiInput& input) { return input.id == id; });
}

bool MidiInputs::isEnabled(std::string_view id) const {
  return std::find(disabledIds_.begin(), disabledIds_.end(), id) == disabledIds_.end();
}

// With more active inputs than ports, the least recently used port changes owner.
int MidiInputs::acquirePort(std::string_view id) {
  size_t index = 0;
  for (size_t candidate = 0; candidate < ports_.size(); ++candidate) {
    if (ports_[candidate].inputId == id) {
      index = candidate;
      break;
    }
    if (ports_[candidate].lastReceiveCount < ports_[index].lastReceiveCount) {
      index = candidate;
    }
  }
  Port& port = ports_[index];
  if (port.inputId != id) {
    releasePort(port.inputId);
    port.inputId = id;
  }
  port.lastReceiveCount = ++receiveCount_;
  return kFirstDevicePort + static_cast<int>(index);
}

void MidiInputs::releasePort(std::string_view id) {
  for (size_t index = 0; index < ports_.size(); ++index) {
    if (ports_[index].lastReceiveCount != 0 && ports_[index].inputId == id) {
      client_.closeMidiPort(kFirstDevicePort + static_cast<int>(index));
      ports_[index] = {};
      return;
    }
  }
}

}  // namespace sirocco
