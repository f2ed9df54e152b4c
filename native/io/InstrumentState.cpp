// The part of Instrument that saves and restores its state.
#include <algorithm>

#include "engine/state/StateBlob.h"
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

// A host's undo restores whole states, which mostly hold the sample that is loaded already.
FileResult<std::shared_ptr<const LoadedSample>> Instrument::loadStateSample(
    std::span<const uint8_t> file) {
  if (file.empty()) {
    return std::shared_ptr<const LoadedSample>();
  }
  const std::shared_ptr<const LoadedSample> current = captureState().sample;
  if (current && current->source->getSize() == file.size() &&
      std::ranges::equal(current->source->readRange(0, file.size()), file)) {
    return current;
  }
  return loadSample(std::make_shared<MemorySource>(std::vector(file.begin(), file.end())));
}

Result Instrument::restoreState(std::span<const uint8_t> blob) {
  EngineState state;
  std::span<const uint8_t> sampleFile;
  if (Result result = decodeState(blob, state, sampleFile); !result.isOk()) {
    return result;
  }

  auto sample = loadStateSample(sampleFile);
  if (!sample.isOk()) {
    return Result::failure("Cannot decode the state's sample: " + sample.getError().detail);
  }

  const std::lock_guard lock(engineMutex_);
  Result result = engine_.setState(state);
  if (result.isOk()) {
    applySample(std::move(sample.getValue()));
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
