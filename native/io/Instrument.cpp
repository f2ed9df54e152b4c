#include "io/Instrument.h"

#include <algorithm>
#include <map>

#include "io/FileStream.h"

namespace sirocco {
namespace {

// Short enough for automation to move a knob smoothly.
constexpr std::chrono::milliseconds kHousekeepingPeriod{25};
// Timeouts count nominal periods, so time for which the process was suspended does not count.
constexpr double kHousekeepingSeconds = std::chrono::duration<double>(kHousekeepingPeriod).count();

// Timing clock, transport and active sensing; not system reset.
bool isTimingByte(uint8_t byte) { return byte >= 0xF8 && byte != 0xFF; }

struct InstrumentRegistry {
  std::mutex mutex;
  std::map<std::string, std::weak_ptr<Instrument>> instruments;
};

InstrumentRegistry& getRegistry() {
  static InstrumentRegistry registry;
  return registry;
}

std::vector<ParameterChange> listChanges(const AudioEngine& engine, const ParameterSet& changed) {
  std::vector<ParameterChange> changes;
  for (int address = 0; address < kParameterCount; ++address) {
    if (changed[address]) {
      changes.push_back({address, engine.getParameter(address)});
    }
  }
  return changes;
}

}  // namespace

std::shared_ptr<Instrument> Instrument::create(InstrumentOptions options) {
  const std::string instanceId = options.instanceId;
  std::shared_ptr<Instrument> instrument(new Instrument(std::move(options)));
  InstrumentRegistry& registry = getRegistry();
  const std::lock_guard lock(registry.mutex);
  std::erase_if(registry.instruments, [](const auto& entry) { return entry.second.expired(); });
  registry.instruments[instanceId] = instrument;
  return instrument;
}

std::shared_ptr<Instrument> Instrument::find(const std::string& instanceId) {
  InstrumentRegistry& registry = getRegistry();
  const std::lock_guard lock(registry.mutex);
  const auto entry = registry.instruments.find(instanceId);
  return entry == registry.instruments.end() ? nullptr : entry->second.lock();
}

Instrument::Instrument(InstrumentOptions options)
    : samplesDirectory_(std::move(options.samplesDirectory)),
      engine_({.seed = options.seed}),
      device_(options.audioSession
                  ? std::make_unique<AudioDevice>(
                        static_cast<AudioDeviceClient&>(*this), options.audioSession,
                        std::move(options.audioOutput), options.backgroundSilenceTimeoutSeconds)
                  : nullptr),
      controlThread_([this] { runHousekeeping(); }, kHousekeepingPeriod) {
  if (!device_) {
    // A host need not restore any state, and the Init patch is silent without a sample.
    const std::lock_guard lock(engineMutex_);
    engine_.setHostParameter(param::kOscToGrain, 1);
    engine_.takeHostParameterChanges();
  }
}

Instrument::~Instrument() {
  loaderThread_.stop();
  controlThread_.stop();
  device_.reset();
  recorder_.stop();
}

void Instrument::setSample(std::shared_ptr<const LoadedSample> sample) {
  const std::lock_guard lock(engineMutex_);
  applySample(std::move(sample));
}

void Instrument::applySample(std::shared_ptr<const LoadedSample> sample) {
  engine_.setSample(sample ? sample->decoded.sample : nullptr);
  sample_ = std::move(sample);
}

void Instrument::startAudio(std::function<void(bool)> onResult) {
  controlThread_.post(
      [this, onResult = std::move(onResult)] { onResult(!device_ || device_->start()); });
}

void Instrument::handleSessionEvent(AudioSessionEvent event) {
  if (device_) {
    controlThread_.post([this, event] { device_->handleEvent(event); });
  }
}

Result Instrument::prepare(double sampleRate) {
  const std::lock_guard lock(engineMutex_);
  Result result = engine_.prepare(sampleRate);
  recorder_.setSampleRate(engine_.getSampleRate());
  return result;
}

void Instrument::render(float* left, float* right, int frameCount,
                        std::span<const RenderEvent> events) {
  engine_.render(left, right, frameCount, events);
  recorder_.capture(left, right, frameCount);
}

FileResult<> Instrument::startRecording(const std::string& path) {
  auto sink = FileSink::createNew(path);
  if (!sink) {
    return createWriteError();
  }
  // The lock keeps the rate from changing before the recorder has it.
  const std::lock_guard lock(engineMutex_);
  FileResult<> result = recorder_.start(std::move(sink), engine_.getSampleRate());
  if (!result.isOk()) {
    removeFile(path);
  }
  return result;
}

void Instrument::postEvent(InstrumentEvent event) {
  controlThread_.post([this, event = std::move(event)] { events_.emit(event); });
}

void Instrument::runHousekeeping() {
  if (device_) {
    if (hasReceivedMidi_.exchange(false)) {
      device_->wake();
    }
    device_->update(kHousekeepingSeconds);
  }
  if (const auto reason = recorder_.flush()) {
    events_.emit(RecordingStoppedEvent{*reason});
  }
  emitEngineChanges();
}

void Instrument::emitEngineChanges() {
  std::unique_lock lock(engineMutex_);
  engine_.releaseRetiredObjects();
  const ParameterSet hostChanges = engine_.takeHostParameterChanges();
  const ParameterSet viewChanges = engine_.takeViewParameterChanges();
  const std::optional<bool> isMpeEnabled = engine_.takeMpeConfiguration();
  lock.unlock();

  if (hostChanges.any()) {
    events_.emit(HostParametersEvent{listChanges(engine_, hostChanges)});
  }
  const auto [touched, released] = gestureTracker_.update(viewChanges, kHousekeepingSeconds);
  if (viewChanges.any() || released.any()) {
    events_.emit(ViewParametersEvent{.touches = listChanges(engine_, touched),
                                     .changes = listChanges(engine_, viewChanges),
                                     .releases = listChanges(engine_, released)});
  }
  if (isMpeEnabled) {
    events_.emit(MpeConfiguredEvent{*isMpeEnabled});
  }
}

// At an unchanged rate, held notes continue across a route change.
bool Instrument::prepareForDevice(double sampleRate) {
  return sampleRate == engine_.getSampleRate() || prepare(sampleRate).isOk();
}

void Instrument::renderForDevice(float* left, float* right, int frameCount) {
  frameClock_.beginBlock(readSteadyClockSeconds(), engine_.getFrameTime(), frameCount,
                         engine_.getSampleRate());
  render(left, right, frameCount);
}

void Instrument::handleAudioState(AudioState state) {
  const bool isRunning = state == AudioState::kRunning;
  // Note-offs are dropped while audio is stopped, so no note may cross either end of that period.
  if (!isRunning || !isAudioRunning_) {
    engine_.panic();
  }
  isAudioRunning_ = isRunning;
  events_.emit(AudioStateEvent{state});
}

void Instrument::sendMidiToPort(int port, std::span<const uint8_t> bytes, double delaySeconds) {
  // Notes played during a call must not sound after it.
  if (!isAudioRunning_) {
    return;
  }
  // Timing bytes never stop, so they must neither fill a queue nor wake the device.
  if (std::all_of(bytes.begin(), bytes.end(), isTimingByte)) {
    return;
  }
  engine_.sendMidi(port, bytes, frameClock_.getFrameTime(readSteadyClockSeconds(), delaySeconds));
  hasReceivedMidi_ = true;
}

}  // namespace sirocco
