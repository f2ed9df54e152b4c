#include "binding/PatchMessages.h"

namespace sirocco {
namespace {

void writeEnvelope(const EnvelopeShape& envelope, Message& message) {
  message.addNumbers(envelope.loopStart, envelope.loopEnd, envelope.steps.size());
  for (const EnvelopeStep& step : envelope.steps) {
    message.addNumbers(step.level, step.curve, step.durationMs, step.division);
  }
}

void writePatch(const Patch& patch, Message& message) {
  for (const float value : patch.values) {
    message.addNumbers(value);
  }
  for (const EnvelopeShape& envelope : patch.envelopes) {
    writeEnvelope(envelope, message);
  }
  message.addNumbers(patch.modSlots.size());
  for (const ModSlot& slot : patch.modSlots) {
    message.addNumbers(slot.source, slot.destination, slot.amount);
  }
}

}  // namespace

EnvelopeShape readEnvelope(MessageReader& reader) {
  EnvelopeShape envelope;
  envelope.loopStart = reader.readInt();
  envelope.loopEnd = reader.readInt();
  envelope.steps.resize(reader.readLength());
  for (EnvelopeStep& step : envelope.steps) {
    step = {reader.readFloat(), reader.readFloat(), reader.readFloat(), reader.readInt()};
  }
  return envelope;
}

std::vector<ModSlot> readModSlots(MessageReader& reader) {
  std::vector<ModSlot> modSlots(reader.readLength());
  for (ModSlot& slot : modSlots) {
    slot = {reader.readInt(), reader.readInt(), reader.readFloat()};
  }
  return modSlots;
}

Patch readPatch(MessageReader& reader) {
  Patch patch;
  for (float& value : patch.values) {
    value = reader.readFloat();
  }
  for (EnvelopeShape& envelope : patch.envelopes) {
    envelope = readEnvelope(reader);
  }
  patch.modSlots = readModSlots(reader);
  return patch;
}

Settings readSettings(MessageReader& reader) {
  SettingValues values;
  for (float& value : values) {
    value = reader.readFloat();
  }
  return createSettings(values);
}

Message describeState(const EngineState& state) {
  Message message;
  writePatch(state.patch, message);
  for (const float value : getSettingValues(state.settings)) {
    message.addNumbers(value);
  }
  message.addList(state.tuningCents);
  message.strings = {state.viewState};
  return message;
}

}  // namespace sirocco
