#include "engine/EditReceiver.h"

namespace sirocco {

EditReceiver::EditReceiver(EngineLink& link, RenderContext& context, VoicePool& voices)
    : link_(link), context_(context), voices_(voices) {
  context_.compiledPatch = &link_.compiledPatch.getCurrent();
  context_.baseValues.fill(NAN);  // Differs from every value, so each one is applied below.
  applySoundEdits(true);
}

void EditReceiver::applyEdits(std::uint64_t frameTime) {
  if (const Settings settings = link_.settings.load(); settings != context_.settings) {
    applySettings(settings);
  }
  const bool canCrossfade = frameTime >= crossfadeEndTime_;
  if (canCrossfade) {
    link_.sample.retirePrevious();
  }
  if (!applySoundEdits(canCrossfade)) {
    return;
  }
  if (voices_.isSounding()) {
    crossfadeEndTime_ =
        frameTime + std::uint64_t{kTickFrames} * (context_.timing.fadeTickCount + 1);
  } else {
    link_.sample.retirePrevious();
  }
}

void EditReceiver::applyHostParameter(int address, float value) {
  link_.parameters.setValue(address, value, ParameterStore::kHost);
  if (ParameterStore::isAddress(address) && std::isfinite(value)) {
    applyBaseValue(address, clampToRange(kParameters[address], value));
    // If this value was already stored, another writer may have replaced it; read all again.
    parameterVersion_ = 0;
  }
}

void EditReceiver::restart() {
  crossfadeEndTime_ = 0;
  applySettings(link_.settings.load());
}

void EditReceiver::applySettings(const Settings& settings) {
  context_.settings = settings;
  context_.pressureSmoothing =
      computeSmoothing(context_.timing.tickSeconds, settings.atSmoothingMs / 1000.0);
  context_.clock.setInternalTempo(settings.tempoBpm);
}

void EditReceiver::applyBaseValue(int address, float value) {
  if (value == context_.baseValues[address]) {
    return;
  }
  const ParameterInfo& info = kParameters[address];
  context_.baseValues[address] = value;
  // The position of any other parameter stays 0, so it is never smoothed.
  context_.basePositions[address] = info.isDestination ? normalizeValue(info, value) : 0;
  ++context_.baseVersion;
}

bool EditReceiver::applySoundEdits(bool canCrossfade) {
  // In the reverse order of publication, so that a patch is never seen without its sample.
  const CompiledPatch* incoming = link_.compiledPatch.pollIncoming();
  const bool hasNewSample = link_.sample.pollIncoming() != nullptr;
  const std::uint32_t version = link_.parameters.getVersion();
  if (incoming == nullptr && !hasNewSample && version == parameterVersion_) {
    return false;
  }
  const ParameterValues values = link_.parameters.getValues();
  const CompiledPatch& newest = incoming != nullptr ? *incoming : *context_.compiledPatch;
  const bool restartsNotes = newest.restartCount != context_.compiledPatch->restartCount;
  const bool needsCrossfade = restartsNotes || hasNewSample;
  // Checked after the reads: they may have seen part of a patch that is not compiled yet.
  if (newest.patchSerial != link_.patchSerial || (needsCrossfade && !canCrossfade)) {
    return false;
  }

  parameterVersion_ = version;
  for (int address = 0; address < kParameterCount; ++address) {
    applyBaseValue(address, values[address]);
  }
  if (hasNewSample) {
    link_.sample.adoptIncoming();
    context_.sample = link_.sample.getCurrent().get();
  }
  if (incoming != nullptr) {
    adoptCompiledPatch(restartsNotes);
  }
  if (hasNewSample && !restartsNotes) {
    voices_.changeSample();
  }
  return needsCrossfade;
}

void EditReceiver::adoptCompiledPatch(bool restartsNotes) {
  const CompiledPatch& previous = *context_.compiledPatch;
  link_.compiledPatch.adoptIncoming();
  context_.compiledPatch = &link_.compiledPatch.getCurrent();
  ++context_.compiledPatchVersion;
  if (restartsNotes) {
    voices_.changePatch(previous);
  } else {
    voices_.changeCompiledPatch(previous);
  }
  link_.compiledPatch.retirePrevious();
}

}  // namespace sirocco
