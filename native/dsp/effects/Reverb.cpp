#include "dsp/effects/Reverb.h"

#include <numbers>

#include "dsp/Lfo.h"
#include "dsp/Random.h"

namespace sirocco {
namespace {

// Fixes the hall's geometry; it is the same in every instance.
constexpr uint64_t kHallSeed = 7;
constexpr std::array<float, 3> kDiffusionSeconds = {0.017f, 0.031f, 0.053f};
constexpr float kShortestLineSeconds = 0.037f;
constexpr float kLongestLineSeconds = 0.131f;
constexpr float kMeanLineSeconds = 0.075f;
constexpr float kDriftSeconds = 0.0003f;
constexpr float kMinDriftHz = 0.25f;
constexpr float kMaxDriftHz = 0.8f;

constexpr float kMinDecaySeconds = 0.6f;
constexpr float kMaxDecaySeconds = 15;
constexpr float kMinTrebleDecayShare = 0.08f;
constexpr double kDampingCrossoverHz = 4000;
constexpr double kSwitchFadeSeconds = 0.05;

float interpolateExponentially(float from, float to, float fraction) {
  return from * std::pow(to / from, fraction);
}

// Returns the gain per pass with which a line loses 60 dB in decaySeconds.
float computeDecayGain(float lineSeconds, float decaySeconds) {
  return std::pow(0.001f, lineSeconds / decaySeconds);
}

template <typename Function>
Float4 mapLanes(Float4 vector, Function compute) {
  return Float4{compute(vector[0]), compute(vector[1]), compute(vector[2]), compute(vector[3])};
}

}  // namespace

void Reverb::prepare(double sampleRate) {
  sampleRate_ = static_cast<float>(sampleRate);
  crossoverCoefficient_ =
      computeSmoothing(1 / sampleRate, 1 / (2 * std::numbers::pi * kDampingCrossoverHz));
  fadeStep_ = static_cast<float>(kTickFrames / (sampleRate * kSwitchFadeSeconds));
  maxSilenceFrames_ = static_cast<int>(2 * kLongestLineSeconds * sampleRate_);

  // One random length in each of 16 equal ranges: spread evenly, with no common period.
  Random random(kHallSeed);
  const auto drawFraction = [&random](int channel) {
    return (static_cast<float>(channel) + random.nextUnipolar()) / kChannelCount;
  };
  for (int channel = 0; channel < kChannelCount; ++channel) {
    const int lane = channel % 4;
    for (int step = 0; step < kDiffusionStepCount; ++step) {
      DiffusionGroup& diffusion = diffusionSteps_[step][channel / 4];
      diffusion.delayFrames[lane] =
          1 + static_cast<int>(drawFraction(channel) * kDiffusionSeconds[step] * sampleRate_);
      diffusion.polarity[lane] = random.nextBipolar() < 0 ? -1 : 1;
    }
    FeedbackGroup& feedback = feedbackGroups_[channel / 4];
    feedback.meanSeconds[lane] =
        interpolateExponentially(kShortestLineSeconds, kLongestLineSeconds, drawFraction(channel));
    feedback.driftPerTick[lane] =
        interpolate(kMinDriftHz, kMaxDriftHz, random.nextUnipolar()) * kTickFrames / sampleRate_;
  }

  // The lengths ascend, so a group's last lane is its longest.
  for (auto& step : diffusionSteps_) {
    for (DiffusionGroup& diffusion : step) {
      diffusion.line.allocate(diffusion.delayFrames[3]);
    }
  }
  for (FeedbackGroup& feedback : feedbackGroups_) {
    const float maxSeconds = feedback.meanSeconds[3] + kDriftSeconds;
    feedback.line.allocate(1 + static_cast<int>(maxSeconds * sampleRate_));
  }
}

void Reverb::start(const Params& params) {
  params_ = params;
  freezeMix_ = params.isFrozen ? 1 : 0;
  lowCutMix_.jumpTo(params.lowCutHz > kMinLowCutHz ? 1 : 0);
  lowCutStates_ = {};
  for (auto& step : diffusionSteps_) {
    for (DiffusionGroup& diffusion : step) {
      diffusion.line.clear();
    }
  }
  Float4 channels{0, 1, 2, 3};
  for (FeedbackGroup& feedback : feedbackGroups_) {
    feedback.line.clear();
    feedback.lowpass = Float4{};
    feedback.driftCycles = channels / kChannelCount;
    feedback.delayFrames = computeDelayFrames(feedback);
    feedback.delayStep = Float4{};
    channels += 4;
  }
  setGains();
}

void Reverb::update(const Params& params) {
  const float freezeMix = moveToward(freezeMix_, params.isFrozen ? 1 : 0, fadeStep_);
  if (params != params_ || freezeMix != freezeMix_) {
    params_ = params;
    freezeMix_ = freezeMix;
    setGains();
  }
  lowCutMix_.rampTo(
      moveToward(lowCutMix_.getTarget(), params.lowCutHz > kMinLowCutHz ? 1 : 0, fadeStep_));
  for (FeedbackGroup& feedback : feedbackGroups_) {
    const Float4 driftCycles = feedback.driftCycles + feedback.driftPerTick * (1 - freezeMix);
    feedback.driftCycles =
        mapLanes(driftCycles, [](float cycles) { return static_cast<float>(wrapCycles(cycles)); });
    feedback.delayStep = (computeDelayFrames(feedback) - feedback.delayFrames) / kTickFrames;
  }
}

void Reverb::process(std::span<StereoVector> frames) {
  for (StereoVector& frame : frames) {
    const Channels diffused = diffuse(frame * inputGain_);
    Channels channels = readFeedback();
    for (int group = 0; group < kGroupCount; ++group) {
      channels[group] += diffused[group];
      feedbackGroups_[group].line.write(channels[group]);
    }
    // Each channel is a different, orthogonal mix of all lines, so two make a wide stereo pair.
    frame = createStereoVector(channels[1][1], channels[2][2]);
  }
  if (lowCutMix_.getTarget() > 0) {
    for (StereoVector& frame : frames) {
      frame = interpolate(frame, cutBass(frame), lowCutMix_.advance());
    }
  }
}

// An orthogonal mix of every channel into every other. It transforms the 4 x 4 matrix of
// channels along both axes and leaves it transposed, which also shuffles the channels.
inline Reverb::Channels Reverb::applyHadamard(const Channels& channels) {
  const auto mixRows = [](Float4 row0, Float4 row1, Float4 row2, Float4 row3) {
    return Channels{(row0 + row1) + (row2 + row3), (row0 - row1) + (row2 - row3),
                    (row0 + row1) - (row2 + row3), (row0 - row1) - (row2 - row3)};
  };
  const Channels rows = mixRows(channels[0], channels[1], channels[2], channels[3]);
  const auto getColumn = [&rows](int lane) {
    return 0.25f * Float4{rows[0][lane], rows[1][lane], rows[2][lane], rows[3][lane]};
  };
  return mixRows(getColumn(0), getColumn(1), getColumn(2), getColumn(3));
}

// Two one-pole highpasses. They follow the network, so they also act on a frozen reverb.
StereoVector Reverb::cutBass(StereoVector frame) {
  for (StereoVector& state : lowCutStates_) {
    const StereoVector step = (frame - state) * lowCutCoefficient_;
    frame -= state + step;
    state += 2 * step + kAntiDenormal;
  }
  return frame;
}

void Reverb::setGains() {
  const float decaySeconds =
      interpolateExponentially(kMinDecaySeconds, kMaxDecaySeconds, params_.size);
  const float trebleDecaySeconds =
      decaySeconds * interpolateExponentially(1, kMinTrebleDecayShare, params_.damping);
  for (FeedbackGroup& feedback : feedbackGroups_) {
    for (int lane = 0; lane < 4; ++lane) {
      // A frozen line loses what a line of no length does: nothing.
      const float lineSeconds = feedback.meanSeconds[lane] * (1 - freezeMix_);
      feedback.bassGain[lane] = computeDecayGain(lineSeconds, decaySeconds);
      feedback.trebleGain[lane] = computeDecayGain(lineSeconds, trebleDecaySeconds);
    }
  }
  // A sustained input then comes out at about its own level at any size.
  const float meanGain = computeDecayGain(kMeanLineSeconds, decaySeconds);
  inputGain_ = std::sqrt(1 - meanGain * meanGain) * (1 - freezeMix_);
  const float halfRadians = std::numbers::pi_v<float> * params_.lowCutHz / sampleRate_;
  lowCutCoefficient_ = halfRadians / (1 + halfRadians);
}

Float4 Reverb::computeDelayFrames(const FeedbackGroup& group) const {
  const Float4 drift = mapLanes(group.driftCycles, [](float cycles) {
    return std::sin(2 * std::numbers::pi_v<float> * cycles);
  });
  const Float4 delayFrames = (group.meanSeconds + kDriftSeconds * drift) * sampleRate_;
  // Interpolation between frames would dull a frozen reverb on every pass.
  const Float4 wholeFrames = convertToFloat4(__builtin_convertvector(delayFrames, Int4));
  return interpolate(delayFrames, wholeFrames, freezeMix_);
}

Reverb::Channels Reverb::diffuse(StereoVector frame) {
  Channels channels;
  channels.fill(frame + kAntiDenormal);
  for (auto& step : diffusionSteps_) {
    for (int group = 0; group < kGroupCount; ++group) {
      DiffusionGroup& diffusion = step[group];
      const Float4 delayed = diffusion.line.read(diffusion.delayFrames);
      diffusion.line.write(channels[group]);
      channels[group] = delayed * diffusion.polarity;
    }
    channels = applyHadamard(channels);
  }
  return channels;
}

Reverb::Channels Reverb::readFeedback() {
  Channels channels;
  for (int group = 0; group < kGroupCount; ++group) {
    FeedbackGroup& feedback = feedbackGroups_[group];
    feedback.delayFrames += feedback.delayStep;
    const Float4 delayed = feedback.line.readInterpolated(feedback.delayFrames);
    feedback.lowpass = interpolate(feedback.lowpass, delayed, crossoverCoefficient_);
    channels[group] =
        feedback.lowpass * feedback.bassGain + (delayed - feedback.lowpass) * feedback.trebleGain;
  }
  return applyHadamard(channels);
}

}  // namespace sirocco
