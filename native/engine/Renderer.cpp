#include "engine/Renderer.h"

#include <utility>

#include "engine/Snapshots.h"
#include "engine/voice/DspParams.h"

namespace sirocco {
namespace {

constexpr double kGrainSnapshotSeconds = 1.0 / 120;

void writeOutputFrames(std::span<const StereoVector> frames, float* left, float* right) {
  for (size_t index = 0; index < frames.size(); ++index) {
    if (right != nullptr) {
      left[index] = frames[index][0];
      right[index] = frames[index][1];
    } else {
      left[index] = 0.5f * (frames[index][0] + frames[index][1]);
    }
  }
}

}  // namespace

Renderer::Renderer(EngineLink& link, const EngineConfig& config)
    : link_(link),
      readClockSeconds_(config.readClockSeconds),
      voices_(context_, config.seed),
      keys_(context_, voices_),
      midiReceiver_(context_, keys_, voices_, output_),
      midiDispatcher_(link, context_.midi, midiReceiver_),
      touchReceiver_(link.touches, context_.midi, keys_),
      editReceiver_(link, context_, voices_) {}

void Renderer::prepare(double sampleRate) {
  context_.timing = TickTiming(sampleRate);
  context_.clock.setSampleRate(sampleRate);
  voices_.prepare(sampleRate);
  output_.prepare(sampleRate);
  keys_.cancelKeys([](const Note& /*note*/) { return true; });
  // The pedal may be lifted while the device is stopped.
  midiReceiver_.releaseAllNotes();
  editReceiver_.restart();
  globalValues_.start(context_, context_.compiledPatch->globalMatrix);
  loadMeter_ = {};
  framesUntilTick_ = 0;
  nextGrainSnapshotTime_ = 0;
  link_.sampleRate = sampleRate;
  publishStatus();
}

void Renderer::render(float* left, float* right, int frameCount,
                      std::span<const RenderEvent> events) {
  const double startSeconds = readClockSeconds_();
  applyEditsAndTouches();
  std::uint64_t nextMidiTime = midiDispatcher_.applyQueuedMessages(frameTime_);

  for (int offset = 0; offset < frameCount;) {
    if (frameTime_ == nextMidiTime) {
      nextMidiTime = midiDispatcher_.applyQueuedMessages(frameTime_);
    }
    for (; !events.empty() && events.front().frameOffset <= offset; events = events.subspan(1)) {
      applyEvent(events.front());
    }
    if (!output_.isRunning() && voices_.isSounding()) {
      startOutput();
    }
    if (framesUntilTick_ == 0) {
      advanceTick();
    }
    const int end = events.empty() ? frameCount : std::min(frameCount, events.front().frameOffset);
    const auto chunkFrames = static_cast<int>(std::min<std::uint64_t>(
        std::min(end - offset, framesUntilTick_), nextMidiTime - frameTime_));
    renderChunk(left + offset, right != nullptr ? right + offset : nullptr, chunkFrames);
    offset += chunkFrames;
  }
  for (const RenderEvent& event : events) {
    applyEvent(event);
  }

  loadMeter_.addBlock(readClockSeconds_() - startSeconds,
                      std::max(frameCount, 0) / context_.timing.sampleRate);
  publishStatus();
}

void Renderer::applyEditsAndTouches() {
  // Read before the settings, which a restore writes first: the zones depend on `mpe`.
  const VersionedMidiConfiguration& restored = link_.restoredMidiConfiguration.read();
  editReceiver_.applyEdits(frameTime_);
  midiReceiver_.applySettings();
  if (std::exchange(appliedRestoreCount_, restored.restoreCount) != restored.restoreCount) {
    midiReceiver_.restoreConfiguration(restored.configuration);
  }
  touchReceiver_.applyQueuedEvents(midiDispatcher_.applyPendingPanic());
}

void Renderer::applyEvent(const RenderEvent& event) {
  switch (event.type) {
    case RenderEvent::Type::kMidi:
      midiDispatcher_.applyHostBytes(
          std::span(event.bytes)
              .first(std::clamp(event.byteCount, 0, static_cast<int>(event.bytes.size()))));
      break;
    case RenderEvent::Type::kParameter:
      editReceiver_.applyHostParameter(event.address, event.value);
      break;
    case RenderEvent::Type::kTransport:
      context_.clock.setTransport(event.transport);
      break;
  }
}

void Renderer::renderChunk(float* left, float* right, int frameCount) {
  if (output_.isRunning()) {
    TickBuffer buffer{};
    const std::span frames = std::span(buffer).first(frameCount);
    voices_.render(frames);
    output_.process(frames);
    writeOutputFrames(frames, left, right);
  } else {
    std::fill_n(left, frameCount, 0.0f);
    if (right != nullptr) {
      std::fill_n(right, frameCount, 0.0f);
    }
  }
  frameTime_ += frameCount;
  framesUntilTick_ -= frameCount;
  context_.clock.advance(frameCount);
}

// Nothing was audible, so the effects jump to their values rather than glide.
void Renderer::startOutput() {
  globalValues_.start(context_, context_.compiledPatch->globalMatrix);
  updateGlobalValues();
  output_.start(globalValues_, context_.clock);
}

void Renderer::advanceTick() {
  framesUntilTick_ = kTickFrames;
  updateGlobalValues();
  updateFreeLfos();
  if (output_.isRunning()) {
    output_.update(globalValues_, context_.clock, voices_.isSounding());
  }
}

void Renderer::updateGlobalValues() {
  const Voice& voice = voices_.findNewestVoice();
  if (std::exchange(followedStartOrder_, voice.startOrder) != voice.startOrder) {
    globalValues_.expectSourceJump();
  }
  globalValues_.update(context_, context_.compiledPatch->globalMatrix,
                       [&](int source) { return voice.modulators.readSource(context_, source); });
}

void Renderer::updateFreeLfos() {
  for (int index = 0; index < limits::kLfoCount; ++index) {
    FreeLfo& lfo = context_.freeLfos[index];
    lfo.shape = createLfoShape(globalValues_, index);
    lfo.cycles = wrapCycles(globalValues_.isOn(kLfoAddresses[index].sync)
                                ? context_.clock.getBeatPosition(kTickFrames) /
                                      globalValues_.getBeats(kLfoAddresses[index].division)
                                : lfo.cycles + context_.timing.tickSeconds *
                                                   globalValues_[kLfoAddresses[index].rateHz]);
  }
}

void Renderer::publishStatus() {
  Status status = createVoiceStatus(context_, voices_, globalValues_, keys_.isHoldOn());
  status.load = loadMeter_.getAverage();
  status.peakLoad = loadMeter_.getPeak();
  status.outputPeak = output_.getMeterPeak();
  status.lastController = midiReceiver_.getLastController();
  link_.status.write(status);
  link_.midiConfiguration.write({context_.midi.getConfiguration(), appliedRestoreCount_});
  link_.frameTime.store(frameTime_, std::memory_order_relaxed);

  if (frameTime_ >= nextGrainSnapshotTime_) {
    link_.grains.write(createGrainSnapshot(voices_));
    nextGrainSnapshotTime_ =
        frameTime_ + static_cast<std::uint64_t>(kGrainSnapshotSeconds * context_.timing.sampleRate);
  }
}

}  // namespace sirocco
