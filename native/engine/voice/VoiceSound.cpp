#include "engine/voice/VoiceSound.h"

#include "dsp/Random.h"

namespace sirocco {
namespace {

// 12 dB of headroom, so that a chord rarely reaches the limiter.
constexpr float kVoiceHeadroomGain = 0.25f;
// Makes a fade end on its last tick, whichever way the steps round.
constexpr float kFadeOvershoot = 1.0001f;

// Sets the next target, and returns whether the ramp to it is audible.
bool rampLevel(TickRamp& level, float target) {
  const bool isAudible = level.getTarget() > 0 || target > 0;
  level.rampTo(target);
  return isAudible;
}

}  // namespace

void VoiceSound::prepare(double sampleRate) {
  sampleRate_ = sampleRate;
  isSounding_ = false;
  grains_.prepare(sampleRate);
  oscillator_.prepare(sampleRate);
  noise_.prepare(sampleRate);
}

void VoiceSound::start(const Sample* sample, std::uint64_t seed, const SoundParams& params) {
  Random seeds(seed);
  grains_.start(sample, seeds.nextBits());
  noise_.start(seeds.nextBits());
  oscillator_.start();
  filters_.start(params.filters, sampleRate_);
  params_ = params;
  oscLevel_.jumpTo(params.oscLevel);
  noiseLevel_.jumpTo(params.noiseLevel);
  gain_.jumpTo(0);
  fade_ = 1;
  fadeStep_ = 0;
  readIndex_ = kTickFrames;
  isSounding_ = true;
}

void VoiceSound::changeSample(const Sample* sample, std::uint64_t seed) {
  grains_.start(sample, seed);
}

void VoiceSound::fadeIn(int tickCount) {
  buffer_.fill(StereoVector{});
  gain_.jumpTo(0);
  fade_ = 0;
  fadeStep_ = kFadeOvershoot / static_cast<float>(tickCount);
}

void VoiceSound::fadeOut(int tickCount) {
  fadeStep_ = -kFadeOvershoot / static_cast<float>(tickCount);
  if (getGain() == 0) {
    fade_ = 0;  // Nothing is left but the frames already rendered.
    isSounding_ = isSounding_ && readIndex_ < kTickFrames;
  }
}

void VoiceSound::renderGrains(const BeatTime& beatTime) {
  params_.grains.beatTime = beatTime;
  MonoBuffer left;
  MonoBuffer right;
  grains_.render(params_.grains, left.data(), right.data(), kTickFrames);
  for (int index = 0; index < kTickFrames; ++index) {
    buffer_[index] = createStereoVector(left[index], right[index]);
  }
}

void VoiceSound::finishTick() {
  addDirectSources();
  filters_.process(params_.filters, buffer_);
  fade_ = std::clamp(fade_ + fadeStep_, 0.0f, 1.0f);
  gain_.rampTo(kVoiceHeadroomGain * params_.amplitude * easeFade(fade_));
  TickRamp gain = gain_;
  for (StereoVector& frame : buffer_) {
    frame *= gain.advance();
  }
  readIndex_ = 0;
}

void VoiceSound::addDirectSources() {
  const GrainParams& grains = params_.grains;
  MonoBuffer mono;
  if (rampLevel(oscLevel_, params_.oscLevel)) {
    const double frequencyHz = grains.noteFrequencyHz * std::exp2(grains.oscPitch / 12.0);
    oscillator_.render(frequencyHz, grains.oscWaveform, mono.data(), kTickFrames);
    addMono(mono, oscLevel_);
  }
  if (rampLevel(noiseLevel_, params_.noiseLevel)) {
    noise_.render(grains.noiseColor, mono.data(), kTickFrames);
    addMono(mono, noiseLevel_);
  }
}

void VoiceSound::addMono(const MonoBuffer& input, TickRamp level) {
  for (int index = 0; index < kTickFrames; ++index) {
    buffer_[index] += input[index] * level.advance();
  }
}

size_t VoiceSound::addBufferedFrames(std::span<StereoVector> frames) {
  const size_t frameCount = std::min(frames.size(), kTickFrames - readIndex_);
  for (size_t index = 0; index < frameCount; ++index) {
    frames[index] += buffer_[readIndex_ + index];
  }
  readIndex_ += frameCount;
  isSounding_ = readIndex_ < kTickFrames || fade_ > 0 || fadeStep_ > 0;
  return frameCount;
}

}  // namespace sirocco
