#include "engine/Snapshots.h"

#include <algorithm>

#include "engine/voice/DspParams.h"

namespace sirocco {
namespace {

void writeVoices(std::span<const Voice> voices, Status& status) {
  for (const Voice& voice : voices) {
    if (!voice.isActive()) {
      continue;
    }
    const auto olderCount = std::ranges::count_if(voices, [&](const Voice& other) {
      return other.isActive() && other.startOrder < voice.startOrder;
    });
    const Note& note = voice.modulators.getNote();
    status.voices[olderCount] = {.note = note.number,
                                 .channel = note.channel + 1,
                                 .touchId = note.touchId,
                                 .position = note.position,
                                 .grainCount = voice.sound.getGrains().getGrainCount(),
                                 .isReleased = voice.modulators.isReleased(),
                                 .isLatched = status.isHoldOn && voice.isHeld() && !note.isKeyDown};
    ++status.voiceCount;
  }
}

void writePositions(const ModMatrix& matrix, const ModulatedValues& values, Status& status) {
  for (const ModRoute& route : matrix.routes) {
    status.modulatedPositions[route.destination] = values.getPosition(route.destination);
  }
  status.isModulated |= matrix.destinations;
}

void writeNewestVoice(const RenderContext& context, const Voice& voice, Status& status) {
  const Modulators& modulators = voice.modulators;
  writePositions(context.compiledPatch->voiceMatrix, modulators.getValues(), status);
  for (int index = 0; index < limits::kEnvelopeCount; ++index) {
    status.envelopePositions[index] = modulators.getEnvelopePosition(index);
  }
  for (int index = 0; index < limits::kLfoCount; ++index) {
    if (!isLfoFree(context, index)) {
      status.lfoPhases[index] = static_cast<float>(wrapCycles(modulators.getLfoCycles(index)));
    }
  }
  status.sampleHoldValue = modulators.readSource(context, source::kSh);
  status.playPosition = voice.sound.getGrains().getPlayPosition();
}

}  // namespace

Status createVoiceStatus(const RenderContext& context, const VoicePool& voices,
                         const ModulatedValues& globalValues, bool isHoldOn) {
  Status status;
  status.isHoldOn = isHoldOn;
  status.modWheel = context.midi.getModWheel();
  status.tempoBpm = static_cast<float>(context.clock.getTempoBpm());
  status.isMidiClockFollowed = context.clock.hasMidiTempo();
  writePositions(context.compiledPatch->globalMatrix, globalValues, status);
  for (int index = 0; index < limits::kLfoCount; ++index) {
    if (isLfoFree(context, index)) {
      status.lfoPhases[index] = static_cast<float>(context.freeLfos[index].cycles);
    }
  }
  writeVoices(voices.getVoices(), status);
  if (status.voiceCount > 0) {
    writeNewestVoice(context, voices.findNewestVoice(), status);
  }
  return status;
}

GrainSnapshot createGrainSnapshot(const VoicePool& voices) {
  GrainSnapshot snapshot;
  const auto activeCount = std::ranges::count_if(voices.getVoices(), &Voice::isActive);
  std::array<GrainMarker, limits::kMaxGrainMarkers> markers;
  size_t valueIndex = 0;
  for (const Voice& voice : voices.getVoices()) {
    if (!voice.isActive()) {
      continue;
    }
    const Note& note = voice.modulators.getNote();
    const std::span share = std::span(markers).first(markers.size() / activeCount);
    for (const GrainMarker& marker : share.first(voice.sound.getGrains().getMarkers(share))) {
      for (const float value : {marker.position, marker.pan, marker.level, marker.length,
                                marker.direction, marker.pitch, marker.id, marker.progress,
                                note.number, static_cast<float>(note.touchId.value_or(-1))}) {
        snapshot.values[valueIndex++] = value;
      }
      ++snapshot.grainCount;
    }
  }
  return snapshot;
}

}  // namespace sirocco
