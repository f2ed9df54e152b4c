#pragma once

#include <algorithm>
#include <future>
#include <thread>

#include "io/Instrument.h"
#include "support/TestFiles.h"

namespace sirocco {

// Polls until the condition holds. The timeout only ends a test that has already failed.
template <typename Condition>
bool waitUntil(Condition isMet) {
  const auto deadline = std::chrono::steady_clock::now() + std::chrono::seconds(30);
  while (!isMet()) {
    if (std::chrono::steady_clock::now() > deadline) {
      return false;
    }
    std::this_thread::sleep_for(std::chrono::milliseconds(1));
  }
  return true;
}

// Also waits for the tasks already posted to the control thread.
inline bool startAudioAndWait(Instrument& instrument) {
  const auto isRunning = std::make_shared<std::promise<bool>>();
  instrument.startAudio([isRunning](bool result) { isRunning->set_value(result); });
  return isRunning->get_future().get();
}

inline float getPeakLevel(const std::vector<float>& samples) {
  float peak = 0;
  for (const float sample : samples) {
    peak = std::max(peak, std::abs(sample));
  }
  return peak;
}

class EventLog {
 public:
  explicit EventLog(Instrument& instrument)
      : emitter_(instrument.getEvents()),
        listenerId_(emitter_.addListener([this](const InstrumentEvent& event) {
          const std::lock_guard lock(mutex_);
          events_.push_back(event);
        })) {}
  ~EventLog() { emitter_.removeListener(listenerId_); }

  template <typename Event>
  std::vector<Event> getEvents() {
    const std::lock_guard lock(mutex_);
    std::vector<Event> matches;
    for (const InstrumentEvent& event : events_) {
      if (const auto* match = std::get_if<Event>(&event)) {
        matches.push_back(*match);
      }
    }
    return matches;
  }

  template <typename Event>
  Event waitForEvent() {
    REQUIRE(waitUntil([this] { return !getEvents<Event>().empty(); }));
    return getEvents<Event>().front();
  }

 private:
  std::mutex mutex_;
  std::vector<InstrumentEvent> events_;
  EventEmitter& emitter_;
  int listenerId_;
};

struct PluginFixture {
  std::shared_ptr<Instrument> createPlugin(const std::string& instanceId = "plugin") const {
    return Instrument::create(
        {.instanceId = instanceId, .samplesDirectory = directory.getPath("samples"), .seed = 1});
  }

  TemporaryDirectory directory;
  std::shared_ptr<Instrument> plugin = createPlugin();
};

// Starts `note` and returns the left channel.
inline std::vector<float> renderHeldNote(Instrument& instrument, uint8_t note,
                                         int frameCount = 4800) {
  std::vector<float> left(frameCount);
  std::vector<float> right(frameCount);
  const std::array events = {RenderEvent::createMidi(0, {0x90, note, 100})};
  instrument.render(left.data(), right.data(), frameCount, events);
  return left;
}

inline Status getEngineStatus(Instrument& instrument) {
  return instrument.withEngine([](AudioEngine& engine) { return engine.getStatus(); });
}

inline void setViewParameter(Instrument& instrument, const char* path, double value) {
  REQUIRE(instrument.withEngine(
      [&](AudioEngine& engine) { return engine.setParam(path, value).isOk(); }));
}

}  // namespace sirocco
