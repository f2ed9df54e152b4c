#include "engine/EditReceiver.h"

namespace sirocco {

EditReceiver::EditReceiver(EngineLink& link, RenderContext& context, VoicePool& voices)
    : link_(link), context_(context), voices_(voices) {
  context_.compiledPatch = &link_.compiledPatch.getCurrent();
  context_.baseValues.fill(NAN);  // Differs from every value, so each one is applied below.
  applyPatchEdits(true);
}

void EditReceiver::applyEdits(std::uint64_t frameTime) {
  if (const Settings settings = link_.settings.load(); settings != context_.settings) {
    applySettings(settings);
  }
  const bool canCrossfade = frameTime >= crossfadeEndTime_;
  if (canCrossfade) {
    link_.sample.retirePrevious();
  }
  // The sample goes first, so that a patch that arrives with it restarts the notes only once.
  const bool hasNewSample = canCrossfade && applySample();
  const bool hasNewPatch = applyPatchEdits(canCrossfade);
  if (hasNewSample && !hasNewPatch) {
    voices_.changeSample();
  }
  if ((hasNewSample || hasNewPatch) && voices_.isSounding()) {
    crossfadeEndTime_ =
        frameTime + std::uint64_t{kTickFrames} * (context_.timing.fadeTickCount + 1);
  } else if (hasNewSample) {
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

bool EditReceiver::applyPatchEdits(bool canCrossfade) {
  const CompiledPatch& current = *context_.compiledPatch;
  const CompiledPatch* incoming = link_.compiledPatch.pollIncoming();
  const std::uint32_t version = link_.parameters.getVersion();
  if (incoming == nullptr && version == parameterVersion_) {
    return false;
  }
  const ParameterValues values = link_.parameters.getValues();
  const std::uint32_t serial = incoming != nullptr ? incoming->patchSerial : current.patchSerial;
  const bool isNewPatch = serial != current.patchSerial;
  // Checked after the read: the values may be part of a patch that is not compiled yet.
  if (serial != link_.patchSerial || (isNewPatch && !canCrossfade)) {
    return false;
  }

  parameterVersion_ = version;
  for (int address = 0; address < kParameterCount; ++address) {
    applyBaseValue(address, values[address]);
  }
  if (incoming != nullptr) {
    link_.compiledPatch.adoptIncoming();
    context_.compiledPatch = incoming;
    ++context_.compiledPatchVersion;
    if (isNewPatch) {
      voices_.changePatch(current);
    } else {
      voices_.changeCompiledPatch(current);
    }
    link_.compiledPatch.retirePrevious();
  }
  return isNewPatch;
}

bool EditReceiver::applySample() {
  if (link_.sample.pollIncoming() == nullptr) {
    return false;
  }
  link_.sample.adoptIncoming();
  context_.sample = link_.sample.getCurrent().get();
  return true;
}

}  // namespace sirocco
