#include "engine/AudioEngine.h"

#include <chrono>

#include "engine/Renderer.h"
#include "engine/state/Validation.h"

namespace sirocco {
namespace {

constexpr double kInitialEngineRate = 48000;
constexpr double kMinEngineRate = 1000;
constexpr double kMaxEngineRate = 768000;
constexpr int kMaxLfoPointCount = 4096;

bool isMidiPort(int port) { return port >= 0 && port < kMidiPortCount; }

}  // namespace

double readSteadyClockSeconds() {
  return std::chrono::duration<double>(std::chrono::steady_clock::now().time_since_epoch()).count();
}

AudioEngine::AudioEngine(const EngineConfig& config)
    : link_(std::make_unique<EngineLink>()), renderer_(std::make_unique<Renderer>(*link_, config)) {
  renderer_->prepare(kInitialEngineRate);
}

AudioEngine::~AudioEngine() = default;

Result AudioEngine::prepare(double sampleRate) {
  Result result = validateRange("sampleRate", sampleRate, kMinEngineRate, kMaxEngineRate);
  if (result.isOk()) {
    renderer_->prepare(sampleRate);
  }
  return result;
}

void AudioEngine::render(float* left, float* right, int frameCount,
                         std::span<const RenderEvent> events) {
  renderer_->render(left, right, frameCount, events);
}

void AudioEngine::setHostParameter(int address, float value) {
  link_->parameters.setValue(address, value, ParameterStore::kHost);
}

float AudioEngine::getParameter(int address) const { return link_->parameters.getValue(address); }
void AudioEngine::panic() { ++link_->panicCount; }
double AudioEngine::getSampleRate() const { return link_->sampleRate; }
std::uint64_t AudioEngine::getFrameTime() const { return link_->frameTime; }

bool AudioEngine::sendMidi(int port, std::span<const std::uint8_t> bytes, std::uint64_t frameTime) {
  if (!isMidiPort(port)) {
    return false;
  }
  MidiPort& midiPort = link_->midiPorts[port];
  const bool isClockFollowed = link_->settings.getValue(setting::kFollowMidiClock) != 0;
  bool hasQueued = false;
  for (const std::uint8_t byte : bytes) {
    const auto message = midiPort.parser.parseByte(byte);
    if (message && (isClockFollowed || !message->isClockMessage())) {
      midiPort.send({*message, link_->panicCount, frameTime});
      hasQueued = true;
    }
  }
  return hasQueued;
}

void AudioEngine::closeMidiPort(int port) {
  if (isMidiPort(port)) {
    link_->midiPorts[port].parser = {};
    link_->midiPorts[port].send({{MidiMessage::kPortClosed}, link_->panicCount, 0});
  }
}

Result AudioEngine::setParam(std::string_view path, double value) {
  const std::optional<int> address = findParameterAddress(path);
  if (!address) {
    return Result::failure("Unknown parameter path: " + std::string(path));
  }
  Result result = validateValue(path, kParameters[*address], value);
  if (result.isOk()) {
    link_->parameters.setValue(*address, static_cast<float>(value), ParameterStore::kView);
  }
  return result;
}

Result AudioEngine::setEnvelope(int index, const EnvelopeShape& envelope) {
  Result result = validateEnvelope(index, envelope);
  if (result.isOk()) {
    state_.patch.envelopes[index] = envelope;
    publishCompiledPatch();
  }
  return result;
}

Result AudioEngine::setModSlots(std::span<const ModSlot> modSlots) {
  Result result = validateModSlots(modSlots);
  if (result.isOk()) {
    state_.patch.modSlots.assign(modSlots.begin(), modSlots.end());
    publishCompiledPatch();
  }
  return result;
}

Result AudioEngine::setPatch(const Patch& patch, const PatchChange& change) {
  Result result = validatePatch(patch);
  if (result.isOk()) {
    beginPatchChange(change);
    for (int address = 0; address < kParameterCount; ++address) {
      link_->parameters.setValue(address, patch.values[address], ParameterStore::kView);
    }
    state_.patch = patch;
    publishCompiledPatch();
  }
  return result;
}

Result AudioEngine::setSettings(const Settings& settings) {
  Result result = validateSettings(getSettingValues(settings));
  if (result.isOk()) {
    link_->settings.store(settings);
  }
  return result;
}

Result AudioEngine::setTuning(std::span<const double> cents) {
  Result result = validateTuning(cents);
  if (result.isOk()) {
    state_.tuningCents.assign(cents.begin(), cents.end());
    publishCompiledPatch();
  }
  return result;
}

void AudioEngine::setSample(std::shared_ptr<const Sample> sample) {
  if (sample.get() != publishedSample_) {
    publishedSample_ = sample.get();
    link_->sample.publish(std::move(sample));
  }
  releaseRetiredObjects();
}

void AudioEngine::setViewState(std::string viewState) { state_.viewState = std::move(viewState); }

Result AudioEngine::noteOn(int note, int channel, int velocity) {
  return sendNote(MidiMessage::kNoteOn, note, channel, velocity);
}

Result AudioEngine::noteOff(int note, int channel, int velocity) {
  return sendNote(MidiMessage::kNoteOff, note, channel, velocity);
}

EngineState AudioEngine::getState() const {
  EngineState state = state_;
  state.patch.values = link_->parameters.getValues();
  state.settings = link_->settings.load();
  // Until the audio thread has applied the last restored configuration, that one is current.
  const VersionedMidiConfiguration& rendered = link_->midiConfiguration.read();
  if (rendered.restoreCount == restoreCount_) {
    state.midiConfiguration = rendered.configuration;
  }
  return state;
}

Result AudioEngine::setState(const EngineState& state, const PatchChange& change) {
  Result result = validateState(state);
  if (result.isOk()) {
    beginPatchChange(change);
    link_->parameters.setValues(state.patch.values);
    link_->settings.store(state.settings);
    link_->restoredMidiConfiguration.write({state.midiConfiguration, ++restoreCount_});
    state_ = state;
    publishCompiledPatch();
  }
  return result;
}

Status AudioEngine::getStatus() {
  releaseRetiredObjects();
  return link_->status.read();
}

GrainSnapshot AudioEngine::getGrains() { return link_->grains.read(); }

void AudioEngine::releaseRetiredObjects() {
  link_->compiledPatch.releaseRetired();
  link_->sample.releaseRetired();
}

ParameterSet AudioEngine::takeHostParameterChanges() {
  return link_->parameters.takeChanges(ParameterStore::kHost);
}

ParameterSet AudioEngine::takeViewParameterChanges() {
  return link_->parameters.takeChanges(ParameterStore::kView);
}

std::optional<bool> AudioEngine::takeMpeConfiguration() {
  if (!link_->isMpeReconfigured.exchange(false)) {
    return std::nullopt;
  }
  return link_->settings.load().mpe;
}

Result AudioEngine::sendNote(std::uint8_t status, int note, int channel, int velocity) {
  Result result = combineResults({validateRange("note", note, 0, kMidiNoteCount - 1),
                                  validateRange("channel", channel, 1, kMidiChannelCount),
                                  validateRange("velocity", velocity, 0, kMaxMidiValue)});
  if (result.isOk()) {
    const std::array bytes = {static_cast<std::uint8_t>(status + channel - 1),
                              static_cast<std::uint8_t>(note), static_cast<std::uint8_t>(velocity)};
    sendMidi(kControlMidiPort, bytes);
  }
  return result;
}

void AudioEngine::beginPatchChange(const PatchChange& change) {
  ++link_->patchSerial;
  restartCount_ += change.restartsNotes ? 1 : 0;
  if (change.sample) {
    setSample(*change.sample);
  }
}

void AudioEngine::publishCompiledPatch() {
  CompiledPatch compiledPatch = compilePatch(state_);
  compiledPatch.patchSerial = link_->patchSerial;
  compiledPatch.restartCount = restartCount_;
  link_->compiledPatch.publish(std::move(compiledPatch));
  releaseRetiredObjects();
}

Result getLfoShape(float phase, float shape, float skew, float warp, int pointCount,
                   std::vector<float>& points) {
  Result result =
      combineResults({validateRange("phase", phase, 0, 1), validateRange("shape", shape, 0, 1),
                      validateRange("skew", skew, 0, 1), validateRange("warp", warp, 0, 1),
                      validateRange("pointCount", pointCount, 2, kMaxLfoPointCount)});
  if (result.isOk()) {
    points.resize(pointCount);
    for (int index = 0; index < pointCount; ++index) {
      points[index] = evaluateLfo({phase, shape, skew, warp}, index / (pointCount - 1.0));
    }
  }
  return result;
}

}  // namespace sirocco
