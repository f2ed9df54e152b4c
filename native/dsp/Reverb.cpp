#include "dsp/Reverb.h"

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

float interpolateExponentially(float from, float to, float fraction) {
  return from * std::pow(to / from, fraction);
}

// Returns the gain per pass with which a line loses 60 dB in decaySeconds.
float computeDecayGain(float lineSeconds, float decaySeconds) {
  return std::pow(0.001f, lineSeconds / decaySeconds);
}

}  // namespace

void Reverb::prepare(double sampleRate) {
  sampleRate_ = static_cast<float>(sampleRate);
  crossoverCoefficient_ =
      computeSmoothing(1 / sampleRate, 1 / (2 * std::numbers::pi * kDampingCrossoverHz));
  maxSilenceFrames_ = static_cast<int>(2 * kLongestLineSeconds * sampleRate_);

  // One random length in each of 16 equal ranges: spread evenly, with no common period.
  Random random(kHallSeed);
  const auto drawFraction = [&random](int channel) {
    return (static_cast<float>(channel) + random.nextUnipolar()) / kChannelCount;
  };
  for (int channel = 0; channel < kChannelCount; ++channel) {
    for (int step = 0; step < kDiffusionStepCount; ++step) {
      DiffusionLine& diffusion = diffusionSteps_[step][channel];
      diffusion.delayFrames =
          1 + static_cast<int>(drawFraction(channel) * kDiffusionSeconds[step] * sampleRate_);
      diffusion.polarity = random.nextBipolar() < 0 ? -1 : 1;
      diffusion.line.allocate(diffusion.delayFrames);
    }
    FeedbackLine& feedback = feedbackLines_[channel];
    feedback.meanSeconds =
        interpolateExponentially(kShortestLineSeconds, kLongestLineSeconds, drawFraction(channel));
    feedback.driftPerTick =
        interpolate(kMinDriftHz, kMaxDriftHz, random.nextUnipolar()) * kTickFrames / sampleRate_;
    feedback.line.allocate(1 +
                           static_cast<int>((feedback.meanSeconds + kDriftSeconds) * sampleRate_));
  }
}

void Reverb::start(const Params& params) {
  for (auto& step : diffusionSteps_) {
    for (DiffusionLine& diffusion : step) {
      diffusion.line.clear();
    }
  }
  for (int channel = 0; channel < kChannelCount; ++channel) {
    FeedbackLine& feedback = feedbackLines_[channel];
    feedback.line.clear();
    feedback.lowpass = 0;
    feedback.driftCycles = static_cast<float>(channel) / kChannelCount;
    feedback.delayFrames.jumpTo(computeDelayFrames(feedback));
  }
  setDecay(params);
}

void Reverb::update(const Params& params) {
  if (params != params_) {
    setDecay(params);
  }
  for (FeedbackLine& feedback : feedbackLines_) {
    feedback.driftCycles =
        static_cast<float>(wrapCycles(feedback.driftCycles + feedback.driftPerTick));
    feedback.delayFrames.rampTo(computeDelayFrames(feedback));
  }
}

void Reverb::process(std::span<StereoVector> frames) {
  for (StereoVector& frame : frames) {
    const Channels diffused = diffuse(frame * inputGain_);
    Channels channels = readFeedback();
    for (int channel = 0; channel < kChannelCount; ++channel) {
      channels[channel] += diffused[channel];
      feedbackLines_[channel].line.write(channels[channel]);
    }
    // Each channel is a different, orthogonal mix of all lines, so two make a wide stereo pair.
    frame = createStereoVector(channels[5], channels[10]);
  }
}

// An orthogonal mix of every channel into every other. It transforms the 4 x 4 matrix of
// channels along both axes and leaves it transposed, which also shuffles the channels.
void Reverb::applyHadamard(Channels& channels) {
  const auto mixRows = [](Float4 row0, Float4 row1, Float4 row2, Float4 row3) {
    return std::array<Float4, 4>{(row0 + row1) + (row2 + row3), (row0 - row1) + (row2 - row3),
                                 (row0 + row1) - (row2 + row3), (row0 - row1) - (row2 - row3)};
  };
  const auto rows = mixRows(loadFloat4(channels.data()), loadFloat4(&channels[4]),
                            loadFloat4(&channels[8]), loadFloat4(&channels[12]));
  const auto getColumn = [&rows](int lane) {
    return Float4{rows[0][lane], rows[1][lane], rows[2][lane], rows[3][lane]};
  };
  const auto columns = mixRows(getColumn(0), getColumn(1), getColumn(2), getColumn(3));
  for (size_t index = 0; index < columns.size(); ++index) {
    storeFloat4(&channels[4 * index], columns[index] * 0.25f);
  }
}

void Reverb::setDecay(const Params& params) {
  params_ = params;
  const float decaySeconds =
      interpolateExponentially(kMinDecaySeconds, kMaxDecaySeconds, params.size);
  const float trebleDecaySeconds =
      decaySeconds * interpolateExponentially(1, kMinTrebleDecayShare, params.damping);
  for (FeedbackLine& feedback : feedbackLines_) {
    feedback.bassGain = computeDecayGain(feedback.meanSeconds, decaySeconds);
    feedback.trebleGain = computeDecayGain(feedback.meanSeconds, trebleDecaySeconds);
  }
  // A sustained input then comes out at about its own level at any size.
  const float meanGain = computeDecayGain(kMeanLineSeconds, decaySeconds);
  inputGain_ = std::sqrt(1 - meanGain * meanGain);
}

float Reverb::computeDelayFrames(const FeedbackLine& line) const {
  const float drift = std::sin(2 * std::numbers::pi_v<float> * line.driftCycles);
  return (line.meanSeconds + kDriftSeconds * drift) * sampleRate_;
}

Reverb::Channels Reverb::diffuse(StereoVector frame) {
  Channels channels;
  for (int channel = 0; channel < kChannelCount; channel += 4) {
    storeFloat4(&channels[channel], frame + kAntiDenormal);
  }
  for (auto& step : diffusionSteps_) {
    for (int channel = 0; channel < kChannelCount; ++channel) {
      DiffusionLine& diffusion = step[channel];
      const float delayed = diffusion.line.read(diffusion.delayFrames);
      diffusion.line.write(channels[channel]);
      channels[channel] = delayed * diffusion.polarity;
    }
    applyHadamard(channels);
  }
  return channels;
}

Reverb::Channels Reverb::readFeedback() {
  Channels channels;
  for (int channel = 0; channel < kChannelCount; ++channel) {
    FeedbackLine& feedback = feedbackLines_[channel];
    const float delayed = feedback.line.readInterpolated(feedback.delayFrames.advance());
    feedback.lowpass = interpolate(feedback.lowpass, delayed, crossoverCoefficient_);
    channels[channel] =
        feedback.lowpass * feedback.bassGain + (delayed - feedback.lowpass) * feedback.trebleGain;
  }
  applyHadamard(channels);
  return channels;
}

}  // namespace sirocco
