#include "io/Instrument.h"

#include <future>
#include <map>
#include <mutex>

namespace sirocco {
namespace {

// Short enough for automation to move a knob smoothly.
constexpr std::chrono::milliseconds kHousekeepingPeriod{25};
// Timeouts count nominal periods, so time for which the process was suspended does not count.
constexpr double kHousekeepingSeconds = std::chrono::duration<double>(kHousekeepingPeriod).count();

struct InstrumentRegistry {
  std::mutex mutex;
  std::map<std::string, std::weak_ptr<Instrument>> instruments;
};

InstrumentRegistry& getRegistry() {
  static InstrumentRegistry registry;
  return registry;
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
    : InstrumentCore({.samplesDirectory = std::move(options.samplesDirectory),
                      .isPlugin = !options.audioSession,
                      .seed = options.seed,
                      .readAvailableMemory = std::move(options.readAvailableMemory)}),
      device_(options.audioSession
                  ? std::make_unique<AudioDevice>(
                        static_cast<AudioDeviceClient&>(*this), options.audioSession,
                        std::move(options.audioOutput), options.backgroundSilenceTimeoutSeconds)
                  : nullptr),
      inputDevice_(options.audioSession
                       ? std::make_unique<InputDevice>(getCapture(), options.audioSession,
                                                       std::move(options.audioInput))
                       : nullptr),
      controlThread_([this] { runControlTick(); }, kHousekeepingPeriod) {}

Instrument::~Instrument() {
  loaderThread_.stop();
  controlThread_.stop();
  inputDevice_.reset();
  device_.reset();
}

void Instrument::startAudio(std::function<void(bool)> onResult) {
  controlThread_.post(
      [this, onResult = std::move(onResult)] { onResult(!device_ || device_->start()); });
}

void Instrument::handleSessionEvent(AudioSessionEvent event) {
  if (device_) {
    controlThread_.post([this, event] {
      device_->handleEvent(event);
      inputDevice_->handleEvent(event);
    });
  }
}

void Instrument::openInput() {
  if (!inputDevice_) {
    InstrumentCore::openInput();
    return;
  }
  // A task that is discarded breaks its promise, which also ends the wait.
  auto task = std::make_shared<std::packaged_task<void()>>([this] { inputDevice_->open(); });
  const std::future<void> completion = task->get_future();
  controlThread_.post([task = std::move(task)] { (*task)(); });
  completion.wait();
}

// iOS is slow to switch its session, and the take's decode must not wait for that.
void Instrument::closeInput() {
  if (inputDevice_) {
    controlThread_.post([this] { inputDevice_->close(); });
  }
}

void Instrument::runControlTick() {
  if (device_) {
    if (hasReceivedMidi_.exchange(false)) {
      device_->wake();
    }
    device_->update(kHousekeepingSeconds);
    inputDevice_->update(kHousekeepingSeconds);
  }
  runHousekeeping(kHousekeepingSeconds);
}

// At an unchanged rate, held notes continue across a route change.
bool Instrument::prepareForDevice(double sampleRate) {
  return sampleRate == getEngine().getSampleRate() || prepare(sampleRate).isOk();
}

void Instrument::renderForDevice(float* left, float* right, int frameCount) {
  frameClock_.beginBlock(readSteadyClockSeconds(), getEngine().getFrameTime(), frameCount,
                         getEngine().getSampleRate());
  render(left, right, frameCount);
}

void Instrument::handleAudioState(AudioState state) {
  const bool isRunning = state == AudioState::kRunning;
  // Note-offs are dropped while audio is stopped, so no note may cross either end of that period.
  if (!isRunning || !isAudioRunning_) {
    getEngine().panic();
  }
  isAudioRunning_ = isRunning;
  getEvents().emit(AudioStateEvent{state});
}

void Instrument::sendMidiToPort(int port, std::span<const uint8_t> bytes, double delaySeconds) {
  // Notes played during a call must not sound after it.
  if (!isAudioRunning_) {
    return;
  }
  const uint64_t frameTime = frameClock_.getFrameTime(readSteadyClockSeconds(), delaySeconds);
  // Timing bytes never stop, so only what the engine queues may wake the device.
  if (getEngine().sendMidi(port, bytes, frameTime)) {
    hasReceivedMidi_ = true;
  }
}

}  // namespace sirocco
