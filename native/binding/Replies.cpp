#include "binding/Replies.h"

#include <span>
#include <variant>

#include "binding/SampleReplies.h"
#include "binding/StateEncoding.h"

namespace sirocco {
namespace {

template <typename Number>
Dynamic encodeOptional(std::optional<Number> number) {
  return number ? Dynamic(*number) : Dynamic(nullptr);
}

Dynamic encodeVoice(const VoiceStatus& voice) {
  return Dynamic::createObject({
      {"note", voice.note},
      {"channel", voice.channel},
      {"touchId", encodeOptional(voice.touchId)},
      {"position", encodeOptional(voice.position)},
      {"grainCount", voice.grainCount},
      {"isReleased", voice.isReleased},
      {"isLatched", voice.isLatched},
  });
}

Dynamic encodeModulatedPositions(const Status& status) {
  Dynamic positions = Dynamic::createObject();
  for (int address = 0; address < kParameterCount; ++address) {
    if (status.isModulated[address]) {
      positions.addField(kParameters[address].path, status.modulatedPositions[address]);
    }
  }
  return positions;
}

Dynamic encodeStateSample(const InstanceState& state) {
  Dynamic sample = encodeSample(state.sample->decoded);
  sample.addField("path", state.samplePath);
  if (!state.sample->decoded.sample) {
    const FileError error = createOutOfMemoryError();
    sample.addField("error", Dynamic::createObject(
                                 {{"message", error.getMessage()}, {"detail", error.detail}}));
  }
  return sample;
}

Dynamic encodeMidiInput(const MidiInput& input) {
  return Dynamic::createObject(
      {{"id", input.id}, {"name", input.name}, {"isEnabled", input.isEnabled}});
}

Dynamic encodeParameterChanges(const std::vector<ParameterChange>& changes) {
  Dynamic values = Dynamic::createObject();
  for (const auto& [address, value] : changes) {
    values.addField(kParameters[address].path, encodeValue(kParameters[address], value));
  }
  return values;
}

const char* getName(MidiPermission permission) {
  if (permission == MidiPermission::kGranted) {
    return "granted";
  }
  return permission == MidiPermission::kDenied ? "denied" : "unsupported";
}

const char* getName(AudioState state) {
  if (state == AudioState::kRunning) {
    return "running";
  }
  return state == AudioState::kInterrupted ? "interrupted" : "failed";
}

const char* getName(RecordingStopReason reason) {
  if (reason == RecordingStopReason::kLimit) {
    return "limit";
  }
  return reason == RecordingStopReason::kWriteFailed ? "writeFailed" : "rateChanged";
}

struct EventEncoder {
  Dynamic operator()(const AudioStateEvent& event) const {
    return Dynamic::createObject({{"type", "audioState"}, {"state", getName(event.state)}});
  }

  Dynamic operator()(const HostParametersEvent& event) const {
    return Dynamic::createObject(
        {{"type", "hostParameters"}, {"values", encodeParameterChanges(event.changes)}});
  }

  Dynamic operator()(const ViewParametersEvent& event) const {
    return Dynamic::createObject(
        {{"type", "viewParameters"}, {"values", encodeParameterChanges(event.changes)}});
  }

  Dynamic operator()(const StateRestoredEvent&) const {
    return Dynamic::createObject({{"type", "stateRestored"}});
  }

  Dynamic operator()(const MpeConfiguredEvent& event) const {
    return Dynamic::createObject({{"type", "mpeConfigured"}, {"isEnabled", event.isEnabled}});
  }

  Dynamic operator()(const MidiInputsChangedEvent&) const {
    return Dynamic::createObject({{"type", "midiInputsChanged"}});
  }

  Dynamic operator()(const RecordingStoppedEvent& event) const {
    return Dynamic::createObject({{"type", "recordingStopped"}, {"reason", getName(event.reason)}});
  }
};

}  // namespace

Dynamic encodeStatus(const InstrumentStatus& status) {
  const Status& engine = status.engine;
  const auto voices = std::span(engine.voices).first(engine.voiceCount);
  return Dynamic::createObject({
      {"load", engine.load},
      {"peakLoad", engine.peakLoad},
      {"outputPeak", Dynamic::createArray(engine.outputPeak)},
      {"voices", Dynamic::createArray(voices, encodeVoice)},
      {"modulatedPositions", encodeModulatedPositions(engine)},
      {"envelopePositions", Dynamic::createArray(engine.envelopePositions)},
      {"lfoPhases", Dynamic::createArray(engine.lfoPhases)},
      {"sampleHoldValue", engine.sampleHoldValue},
      {"playPosition", engine.playPosition},
      {"lastController", Dynamic::createObject({{"number", engine.lastController.number},
                                                {"eventCount", engine.lastController.eventCount}})},
      {"isHoldOn", engine.isHoldOn},
      {"modWheel", engine.modWheel},
      {"tempoBpm", engine.tempoBpm},
      {"isMidiClockFollowed", engine.isMidiClockFollowed},
      {"auditionId", status.audition.playbackId},
      {"auditionSeconds", status.audition.seconds},
      {"recordedSeconds", status.recordedSeconds},
  });
}

Dynamic encodeGrains(const GrainSnapshot& grains) {
  return Dynamic::createArray(
      std::span(grains.values).first(grains.grainCount * GrainSnapshot::kValuesPerGrain));
}

Dynamic encodeInstanceState(const InstanceState& state) {
  Dynamic reply = encodeEngineState(state.engineState);
  reply.addField("sample", state.sample ? encodeStateSample(state) : nullptr);
  return reply;
}

Dynamic encodeMidiInputs(const MidiInputList& list) {
  return Dynamic::createObject({{"permission", getName(list.permission)},
                                {"inputs", Dynamic::createArray(list.inputs, encodeMidiInput)}});
}

Dynamic encodeEvent(const InstrumentEvent& event) { return std::visit(EventEncoder(), event); }

}  // namespace sirocco
