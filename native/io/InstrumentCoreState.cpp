// The part of InstrumentCore that saves and restores its state.
#include <algorithm>

#include "engine/state/StateBlob.h"
#include "io/FileOperations.h"
#include "io/FileStream.h"
#include "io/InstrumentCore.h"
#include "io/bytes/ForEachChunk.h"

namespace sirocco {
namespace {

bool hasSameBytes(const ByteSource& source, std::span<const uint8_t> bytes) {
  const auto matchChunk = [&](std::span<const uint8_t> chunk) {
    const bool isEqual = std::ranges::equal(chunk, bytes.first(chunk.size()));
    bytes = bytes.subspan(chunk.size());
    return isEqual;
  };
  return source.getSize() == bytes.size() && forEachChunk(source, matchChunk).isOk();
}

// A file keeps up to 24 MB out of memory. With the disk full, the project must still open.
std::shared_ptr<const ByteSource> retainBytes(std::span<const uint8_t> bytes,
                                              const std::string& path) {
  if (saveFile(SpanSource(bytes), path).isOk()) {
    if (std::shared_ptr<const ByteSource> file = FileSource::open(path)) {
      return file;
    }
  }
  return std::make_shared<MemorySource>(std::vector(bytes.begin(), bytes.end()));
}

}  // namespace

std::string InstrumentCore::getSamplePath(const std::string& sha256) const {
  return options_.samplesDirectory + "/" + sha256;
}

void InstrumentCore::setPendingSound(std::shared_ptr<const PendingSound> sound) {
  const std::lock_guard lock(engineMutex_);
  pendingSound_ = std::move(sound);
}

std::vector<uint8_t> InstrumentCore::saveState() {
  std::unique_lock lock(engineMutex_);
  EngineState state = engine_.getState();
  std::shared_ptr<const ByteSource> source = sample_ ? sample_->source : nullptr;
  if (pendingSound_) {
    state.patch = pendingSound_->patch;
    state.viewState = pendingSound_->viewState;
    source = pendingSound_->sampleFile;
  }
  lock.unlock();

  std::vector<uint8_t> sampleFile(source ? static_cast<size_t>(source->getSize()) : 0);
  if (source && !source->readExactly(0, sampleFile)) {
    return {};
  }
  return encodeState(state, sampleFile);
}

FileResult<SamplePointer> InstrumentCore::loadStateSample(std::span<const uint8_t> file) {
  if (file.empty()) {
    return SamplePointer();
  }
  // A host's undo restores whole states, mostly with this sample. Comparing beats hashing.
  const SamplePointer current = getSample();
  if (getAudio(current) && hasSameBytes(*current->source, file)) {
    return current;
  }
  const SpanSource source(file);
  const auto retainSource = [&](const std::string& sha256) {
    return retainBytes(file, getSamplePath(sha256));
  };
  FileResult<SamplePointer> sample = loadSample(source, retainSource, options_.readAvailableMemory);
  // Failing the restore would let the host's next save replace the project's sound.
  if (!sample.isOk() && sample.getError().code == FileErrorCode::kOutOfMemory) {
    return loadSampleWithoutAudio(source, retainSource);
  }
  return sample;
}

Result InstrumentCore::restoreState(std::span<const uint8_t> blob) {
  EngineState state;
  std::span<const uint8_t> sampleFile;
  if (Result result = decodeState(blob, state, sampleFile); !result.isOk()) {
    return result;
  }

  FileResult<SamplePointer> sample = loadStateSample(sampleFile);
  if (!sample.isOk()) {
    return Result::failure("Cannot decode the state's sample: " + sample.getError().detail);
  }

  const std::lock_guard lock(engineMutex_);
  Result result = engine_.setState(state, {.sample = getAudio(sample.getValue())});
  if (result.isOk()) {
    sample_ = std::move(sample.getValue());
    pendingSound_.reset();
    events_.enqueue(StateRestoredEvent{});
  }
  return result;
}

FileResult<InstanceState> InstrumentCore::getInstanceState() {
  InstanceState state = withEngine([this](const AudioEngine& engine) {
    return InstanceState{engine.getState(), sample_, {}};
  });
  if (!state.sample) {
    return state;
  }
  state.samplePath = getSamplePath(state.sample->decoded.info.sha256);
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
