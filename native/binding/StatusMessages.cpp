#include "binding/StatusMessages.h"

#include <span>

#include "dsp/Sample.h"

namespace sirocco {
namespace {

// Adds a list of (address, value) pairs.
template <typename GetValue>
void writeAddressedValues(const ParameterSet& addresses, GetValue getValue, Message& message) {
  message.addNumbers(addresses.count());
  for (int address = 0; address < kParameterCount; ++address) {
    if (addresses[address]) {
      message.addNumbers(address, getValue(address));
    }
  }
}

}  // namespace

Message describeStatus(const Status& status) {
  Message message;
  message.addNumbers(status.load, status.peakLoad);
  message.addList(status.outputPeak);
  message.addNumbers(status.voiceCount);
  for (const VoiceStatus& voice : std::span(status.voices).first(status.voiceCount)) {
    message.addNumbers(voice.note, voice.channel, voice.grainCount, voice.isReleased);
  }
  writeAddressedValues(
      status.isModulated, [&](int address) { return status.modulatedPositions[address]; }, message);
  message.addList(status.envelopePositions);
  message.addList(status.lfoPhases);
  message.addNumbers(status.sampleHoldValue, status.playPosition, status.lastController.number,
                     status.lastController.eventCount);
  return message;
}

Message describeGrains(const GrainSnapshot& grains) {
  const int valueCount = grains.grainCount * GrainSnapshot::kValuesPerGrain;
  return {{grains.values.begin(), grains.values.begin() + valueCount}, {}};
}

Message describeParameters(const ParameterSet& addresses, const AudioEngine& engine) {
  Message message;
  writeAddressedValues(
      addresses, [&](int address) { return engine.getParameter(address); }, message);
  return message;
}

Message describeSample(const DecodedSample& decoded) {
  const SampleFileInfo& info = decoded.info;
  const SampleSummary& summary = decoded.sample->getSummary();
  Message message;
  message.strings = {info.format, info.sha256};
  message.addNumbers(info.sampleRate, info.channelCount, info.frameCount);
  message.addList(info.rms);
  message.addList(summary.peaks);
  message.addNumbers(summary.audiblePosition, summary.rootNote, summary.rootCents, summary.hasRoot);
  return message;
}

}  // namespace sirocco
