#pragma once

#include <span>

#include "dsp/ControlRate.h"
#include "dsp/effects/DelayLine.h"

namespace sirocco {

// A hall: three 16-channel diffusion steps turn an impulse into 4,096 echoes, which feed a
// 16-line feedback delay network. The lines' lengths drift slowly, so that no mode rings.
// It outputs only the reverberation. Audio thread, except prepare.
class Reverb {
 public:
  // At this frequency the low cut is off.
  static constexpr float kMinLowCutHz = 20;

  struct Params {
    float size = 0.5f;     // The decay time, from 0.6 s at 0 to 15 s at 1.
    float damping = 0.5f;  // How much sooner the treble decays.
    float lowCutHz = kMinLowCutHz;
    bool isFrozen = false;  // Sustains what the reverb holds, and takes no more input.

    bool operator==(const Params&) const = default;
  };

  // Control thread.
  void prepare(double sampleRate);

  // Empties the reverb and jumps to `params`.
  void start(const Params& params);
  // Call once per tick.
  void update(const Params& params);
  void process(std::span<StereoVector> frames);

  // Returns how long the output can be silent while more is still to come.
  int getMaxSilenceFrames() const { return maxSilenceFrames_; }

 private:
  static constexpr int kChannelCount = 16;
  static constexpr int kGroupCount = kChannelCount / 4;
  static constexpr int kDiffusionStepCount = 3;
  using Channels = std::array<Float4, kGroupCount>;

  // A group is four channels, one in each lane.
  struct DiffusionGroup {
    DelayLine line;
    Int4 delayFrames{};
    Float4 polarity{};
  };

  struct FeedbackGroup {
    DelayLine line;
    Float4 meanSeconds{};
    Float4 driftPerTick{};  // Cycles.
    Float4 driftCycles{};
    Float4 delayFrames{};
    Float4 delayStep{};  // Per frame.
    Float4 bassGain{};
    Float4 trebleGain{};
    Float4 lowpass{};
  };

  static Channels applyHadamard(const Channels& channels);
  void setGains();
  StereoVector cutBass(StereoVector frame);
  Float4 computeDelayFrames(const FeedbackGroup& group) const;
  Channels diffuse(StereoVector frame);
  Channels readFeedback();

  float sampleRate_ = 0;
  float crossoverCoefficient_ = 0;
  int maxSilenceFrames_ = 0;
  Params params_;
  float fadeStep_ = 1;
  float freezeMix_ = 0;
  float inputGain_ = 0;
  float lowCutCoefficient_ = 0;
  TickRamp lowCutMix_;
  std::array<StereoVector, 2> lowCutStates_{};
  std::array<std::array<DiffusionGroup, kGroupCount>, kDiffusionStepCount> diffusionSteps_;
  std::array<FeedbackGroup, kGroupCount> feedbackGroups_;
};

}  // namespace sirocco
