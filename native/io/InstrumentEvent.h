#pragma once

#include <variant>
#include <vector>

#include "io/Recorder.h"
#include "io/device/AudioDevice.h"

namespace sirocco {

struct ParameterChange {
  int address = 0;
  float value = 0;

  bool operator==(const ParameterChange&) const = default;
};

struct AudioStateEvent {
  AudioState state = AudioState::kRunning;
};

// Changes made by the host, for the view.
struct HostParametersEvent {
  std::vector<ParameterChange> changes;
};

// Changes made by the view, for the host, with the gestures that start and end around them.
struct ViewParametersEvent {
  std::vector<ParameterChange> touches;
  std::vector<ParameterChange> changes;
  std::vector<ParameterChange> releases;
};

struct StateRestoredEvent {};

struct MpeConfiguredEvent {
  bool isEnabled = false;
};

struct MidiInputsChangedEvent {};

// A recording ended without a call to stopRecording.
struct RecordingStoppedEvent {
  RecordingStopReason reason = RecordingStopReason::kLimit;
};

using InstrumentEvent =
    std::variant<AudioStateEvent, HostParametersEvent, ViewParametersEvent, StateRestoredEvent,
                 MpeConfiguredEvent, MidiInputsChangedEvent, RecordingStoppedEvent>;

}  // namespace sirocco
