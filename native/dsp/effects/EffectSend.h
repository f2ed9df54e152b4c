#pragma once

#include <numbers>
#include <span>

#include "dsp/ControlRate.h"

namespace sirocco {

// Mixes a Chorus, Delay or Reverb with the dry signal at equal power. At a mix of 0 the effect
// costs nothing and the signal is untouched. Audio thread, except prepare.
template <typename Effect>
class EffectSend {
 public:
  using Params = typename Effect::Params;

  // Control thread.
  void prepare(double sampleRate) {
    effect_.prepare(sampleRate);
    fadeStep_ = static_cast<float>(kTickFrames / (sampleRate * kFadeSeconds));
  }

  // Empties the effect and jumps to the given controls. For use while the input is silent.
  void start(float mix, const Params& params) {
    isRunning_ = mix > 0;
    isClearing_ = false;
    tailGain_ = 1;
    effect_.start(params);
    send_.jumpTo(1);
    dry_.jumpTo(computeGain(1 - mix));
    wet_.jumpTo(computeGain(mix));
  }

  // Fades out what the effect holds, then empties it. A stopped effect too, since modulation may
  // start it while its input is still fading.
  void clearTail() { isClearing_ = true; }

  // Call once per tick.
  void update(float mix, const Params& params) {
    const bool wasRunning = isRunning_;
    isRunning_ = mix > 0 || wet_.getTarget() > 0 || dry_.getTarget() < 1;
    const bool hasFadedOut = advanceTailFade();
    if (!isRunning_) {
      return;
    }
    if (!wasRunning || hasFadedOut) {
      // The input fades in, or its abrupt start would come back as a click.
      effect_.start(params);
      send_.jumpTo(0);
    }
    effect_.update(params);
    send_.rampTo(moveToward(send_.getTarget(), 1, fadeStep_));
    dry_.rampTo(computeGain(1 - mix));
    wet_.rampTo(computeGain(mix) * tailGain_);
  }

  // `frames` lies within one tick.
  void process(std::span<StereoVector> frames) {
    if (!isRunning_) {
      return;
    }
    for (size_t index = 0; index < frames.size(); ++index) {
      wetFrames_[index] = frames[index] * send_.advance();
    }
    effect_.process(std::span(wetFrames_).first(frames.size()));
    for (size_t index = 0; index < frames.size(); ++index) {
      frames[index] = frames[index] * dry_.advance() + wetFrames_[index] * wet_.advance();
    }
  }

  int getMaxSilenceFrames() const { return isRunning_ ? effect_.getMaxSilenceFrames() : 0; }

 private:
  static constexpr double kFadeSeconds = 0.01;

  static float computeGain(float share) { return std::sin(share * std::numbers::pi_v<float> / 2); }

  // Returns whether the fade ended with the previous tick.
  bool advanceTailFade() {
    const bool hasFadedOut = tailGain_ == 0;
    if (hasFadedOut) {
      tailGain_ = 1;
    } else if (isClearing_) {
      tailGain_ = moveToward(tailGain_, 0, fadeStep_);
      isClearing_ = tailGain_ > 0;
    }
    return hasFadedOut;
  }

  Effect effect_;
  TickBuffer wetFrames_{};
  TickRamp send_;
  TickRamp dry_{1};
  TickRamp wet_;
  float fadeStep_ = 1;
  float tailGain_ = 1;
  bool isRunning_ = false;
  bool isClearing_ = false;
};

}  // namespace sirocco
