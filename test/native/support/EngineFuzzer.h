#pragma once

#include "dsp/Random.h"
#include "engine/AudioEngine.h"
#include "engine/state/ParameterScale.h"

namespace sirocco::test {

// Draws valid engine input. A test's seed is fixed, so a failure repeats.
class EngineFuzzer {
 public:
  // With `isExtreme` every value is its minimum or its maximum.
  explicit EngineFuzzer(std::uint64_t seed, bool isExtreme = false)
      : random_(seed), isExtreme_(isExtreme) {}

  int drawIndex(size_t count) { return static_cast<int>(random_.nextBits() % count); }
  std::uint8_t drawByte(int count = 256) { return static_cast<std::uint8_t>(drawIndex(count)); }

  float drawValue(const ParameterInfo& info) {
    const float position = random_.nextUnipolar();
    return denormalizeValue(info, isExtreme_ ? std::round(position) : position);
  }

  EnvelopeShape drawEnvelope() {
    EnvelopeShape envelope{{}, kNoLoop, kNoLoop};
    envelope.steps.resize(1 + drawIndex(drawIndex(4) == 0 ? limits::kMaxEnvelopeSteps : 4));
    for (EnvelopeStep& step : envelope.steps) {
      step = {drawValue(kStepFields[stepField::kLevel]), drawValue(kStepFields[stepField::kCurve]),
              drawValue(kStepFields[stepField::kDurationMs]), drawIndex(kDivisionBeats.size())};
    }
    if (drawIndex(4) != 0) {
      envelope.loopEnd = drawIndex(envelope.steps.size());
      envelope.loopStart = drawIndex(envelope.loopEnd + 1);
    }
    return envelope;
  }

  std::vector<ModSlot> drawModSlots() {
    std::vector<ModSlot> slots(drawIndex(drawIndex(8) == 0 ? limits::kMaxModSlots + 1 : 9));
    for (ModSlot& slot : slots) {
      slot.source = drawIndex(drawIndex(4) == 0 ? kSourceCount : source::kFirstController);
      slot.amount = kMaxModAmount * random_.nextBipolar();
      do {
        slot.destination = drawIndex(kParameterCount);
      } while (!kParameters[slot.destination].isDestination);
    }
    return slots;
  }

  Patch drawPatch() {
    Patch patch;
    for (int address = 0; address < kParameterCount; ++address) {
      patch.values[address] = drawValue(kParameters[address]);
    }
    for (EnvelopeShape& envelope : patch.envelopes) {
      envelope = drawEnvelope();
    }
    patch.modSlots = drawModSlots();
    return patch;
  }

  Settings drawSettings() {
    SettingValues values;
    for (size_t id = 0; id < values.size(); ++id) {
      values[id] = kSettings[id].isNullable && drawIndex(2) == 0 ? 0 : drawValue(kSettings[id]);
    }
    return createSettings(values);
  }

  std::vector<double> drawTuning() {
    std::vector<double> cents(kMidiNoteCount);
    for (double& offset : cents) {
      offset = 2400 * random_.nextBipolar();
    }
    return cents;
  }

  EngineState drawState() { return {drawPatch(), drawSettings(), drawTuning(), "{\"uiScale\":2}"}; }

  RenderEvent drawParameterEvent(int frameOffset) {
    const int address = drawIndex(kParameterCount);
    return RenderEvent::createParameter(frameOffset, address, drawValue(kParameters[address]));
  }

  // Any channel message; note-offs need not match note-ons.
  RenderEvent drawMidiEvent(int frameOffset) {
    const auto status = static_cast<std::uint8_t>(0x80 + drawIndex(0x70));
    return RenderEvent::createMidi(frameOffset, {status, drawByte(128), drawByte(128)});
  }

 private:
  Random random_;
  bool isExtreme_;
};

}  // namespace sirocco::test
