#include "io/InstrumentCore.h"

#include "io/FileStream.h"

namespace sirocco {
namespace {

std::vector<ParameterChange> listChanges(const AudioEngine& engine, const ParameterSet& changed) {
  std::vector<ParameterChange> changes;
  for (int address = 0; address < kParameterCount; ++address) {
    if (changed[address]) {
      changes.push_back({address, engine.getParameter(address)});
    }
  }
  return changes;
}

// Calls `start(sink)` with a new file, which is removed if that fails.
template <typename Start>
FileResult<> startNewFile(const std::string& path, Start start) {
  auto sink = FileSink::createNew(path);
  if (!sink) {
    return createWriteError();
  }
  FileResult<> result = start(std::move(sink));
  if (!result.isOk()) {
    removeFile(path);
  }
  return result;
}

}  // namespace

InstrumentCore::InstrumentCore(InstrumentCoreOptions options)
    : options_(std::move(options)), engine_({.seed = options_.seed}) {
  if (options_.isPlugin) {
    // A host need not restore any state, and the Init patch is silent without a sample.
    engine_.setHostParameter(param::kOscToGrain, 1);
    engine_.takeHostParameterChanges();
  }
}

InstrumentStatus InstrumentCore::getStatus() {
  const std::lock_guard lock(engineMutex_);
  return {.engine = engine_.getStatus(),
          .recordedSeconds = recorder_.getRecordedSeconds(),
          .audition = audition_.getStatus()};
}

FileResult<SamplePointer> InstrumentCore::loadSampleFile(
    const std::string& path, const std::optional<ByteRange>& base64Range) const {
  return sirocco::loadSampleFile(path, base64Range, options_.readAvailableMemory);
}

SamplePointer InstrumentCore::getSample() {
  const std::lock_guard lock(engineMutex_);
  return sample_;
}

void InstrumentCore::setSample(SamplePointer sample) {
  const std::lock_guard lock(engineMutex_);
  engine_.setSample(getAudio(sample));
  sample_ = std::move(sample);
}

Result InstrumentCore::setSound(const Sound& sound) {
  const std::lock_guard lock(engineMutex_);
  const SamplePointer sample = sound.sample.value_or(sample_);
  Result result = engine_.setPatch(
      sound.patch, {.restartsNotes = sound.restartsNotes, .sample = getAudio(sample)});
  if (result.isOk()) {
    sample_ = sample;
    if (sound.sample) {
      pendingSound_.reset();
    }
    if (sound.viewState) {
      engine_.setViewState(*sound.viewState);
    }
  }
  return result;
}

Result InstrumentCore::prepare(double sampleRate) {
  const std::lock_guard lock(engineMutex_);
  Result result = engine_.prepare(sampleRate);
  recorder_.setSampleRate(engine_.getSampleRate());
  return result;
}

void InstrumentCore::render(float* left, float* right, int frameCount,
                            std::span<const RenderEvent> events) {
  engine_.render(left, right, frameCount, events);
  recorder_.capture(left, right, frameCount);
  audition_.addToOutput(left, right, frameCount, engine_.getSampleRate());
}

FileResult<> InstrumentCore::startRecording(const std::string& path) {
  return startNewFile(path, [this](std::unique_ptr<ByteSink> sink) {
    // The lock keeps the rate from changing before the recorder has it.
    const std::lock_guard lock(engineMutex_);
    return recorder_.start(std::move(sink), engine_.getSampleRate());
  });
}

FileResult<> InstrumentCore::startTake(const std::string& path) {
  return startNewFile(
      path, [this](std::unique_ptr<ByteSink> sink) { return capture_.startTake(std::move(sink)); });
}

void InstrumentCore::runHousekeeping(double elapsedSeconds) {
  events_.emitEnqueued();
  if (const auto reason = recorder_.flush()) {
    events_.emit(RecordingStoppedEvent{*reason});
  }
  capture_.update();
  audition_.releasePlayedSegments();
  emitEngineChanges(elapsedSeconds);
}

void InstrumentCore::emitEngineChanges(double elapsedSeconds) {
  std::unique_lock lock(engineMutex_);
  engine_.releaseRetiredObjects();
  const ParameterSet hostChanges = engine_.takeHostParameterChanges();
  const ParameterSet viewChanges = engine_.takeViewParameterChanges();
  const std::optional<bool> isMpeEnabled = engine_.takeMpeConfiguration();
  lock.unlock();

  if (hostChanges.any()) {
    events_.emit(HostParametersEvent{listChanges(engine_, hostChanges)});
  }
  const auto [touched, released] = gestureTracker_.update(viewChanges, elapsedSeconds);
  if (viewChanges.any() || released.any()) {
    events_.emit(ViewParametersEvent{.touches = listChanges(engine_, touched),
                                     .changes = listChanges(engine_, viewChanges),
                                     .releases = listChanges(engine_, released)});
  }
  if (isMpeEnabled) {
    events_.emit(MpeConfiguredEvent{*isMpeEnabled});
  }
}

// Without a device clock, bytes apply at the next rendered frame.
void InstrumentCore::sendMidiToPort(int port, std::span<const uint8_t> bytes, double) {
  engine_.sendMidi(port, bytes);
}

}  // namespace sirocco
