// The part of Instrument that saves and restores its state.
#include "engine/StateBlob.h"
#include "io/FileStream.h"
#include "io/Instrument.h"

namespace sirocco {

InstanceState Instrument::captureState() {
  const std::lock_guard lock(engineMutex_);
  return {engine_.getState(), sample_, {}};
}

std::vector<uint8_t> Instrument::saveState() {
  const InstanceState state = captureState();
  std::vector<uint8_t> sampleFile;
  if (state.sample) {
    sampleFile.resize(static_cast<size_t>(state.sample->source->getSize()));
    if (!state.sample->source->readExactly(0, sampleFile)) {
      return {};
    }
  }
  return encodeState(state.engineState, sampleFile);
}

Result Instrument::restoreState(std::span<const uint8_t> blob) {
  EngineState state;
  std::span<const uint8_t> sampleFile;
  if (Result result = decodeState(blob, state, sampleFile); !result.isOk()) {
    return result;
  }

  std::shared_ptr<const LoadedSample> sample;
  if (!sampleFile.empty()) {
    auto loaded = loadSample(
        std::make_shared<MemorySource>(std::vector(sampleFile.begin(), sampleFile.end())));
    if (!loaded.isOk()) {
      return Result::failure("Cannot decode the state's sample: " + loaded.getError().detail);
    }
    sample = loaded.getValue();
  }

  const std::lock_guard lock(engineMutex_);
  Result result = engine_.setState(state);
  if (result.isOk()) {
    applySample(std::move(sample));
    postEvent(StateRestoredEvent{});
  }
  return result;
}

FileResult<InstanceState> Instrument::getInstanceState() {
  InstanceState state = captureState();
  if (!state.sample) {
    return state;
  }
  state.samplePath = samplesDirectory_ + "/" + state.sample->decoded.info.sha256;
  const ByteSource& source = *state.sample->source;
  const auto existingFile = FileSource::open(state.samplePath);
  if (!existingFile || existingFile->getSize() != source.getSize()) {
    if (const FileResult<> result = saveFile(source, state.samplePath); !result.isOk()) {
      return result.getError();
    }
  }
  return state;
}

}  // namespace sirocco
