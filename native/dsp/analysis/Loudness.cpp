#include "dsp/analysis/Loudness.h"

#include <algorithm>
#include <cmath>
#include <numeric>

#include "dsp/analysis/Biquad4.h"

namespace sirocco {
namespace {

constexpr int kLoudnessRate = 100;
constexpr int kDefaultGrainPoints = 20;
constexpr double kDefaultGrainPosition = 0.25;
// 2 dB.
constexpr float kStrongPowerShare = 0.63f;

// The standard's filters at 48 kHz, gating block, block step, gates and offset.
constexpr BiquadCoefficients kShelfFilter{1.53512485958697, -2.69169618940638, 1.19839281085285,
                                          -1.69065929318241, 0.73248077421585};
constexpr BiquadCoefficients kRumbleFilter{1, -2, 1, -1.99004745483398, 0.99007225036621};
constexpr size_t kGatingBlockPoints = 40;
constexpr size_t kGatingStepPoints = 10;
constexpr float kAbsoluteGatePower = 1.17e-7f;
constexpr float kRelativeGateShare = 0.1f;
constexpr float kLoudnessOffsetDb = -0.691f;

float convertPowerToLufs(float power) {
  return kLoudnessOffsetDb + 10 * std::log10(std::max(power, kAbsoluteGatePower));
}

float averagePowersAbove(const std::vector<float>& powers, float threshold) {
  float sum = 0;
  int count = 0;
  for (const float power : powers) {
    if (power > threshold) {
      sum += power;
      ++count;
    }
  }
  return sum / static_cast<float>(std::max(count, 1));
}

}  // namespace

Loudness::Loudness(const Sample& sample) {
  constexpr int kBlockFrames = kSampleBaseRate / kLoudnessRate;
  // The first two lanes are the channels.
  Biquad4 shelf({kShelfFilter, kShelfFilter});
  Biquad4 rumble({kRumbleFilter, kRumbleFilter});
  // Every second frame of the finest level is at kSampleBaseRate.
  const int16_t* frames = sample.getLevel(0).frames;
  for (int first = 0; first < sample.getFrameCount(); first += kBlockFrames) {
    const int end = std::min(first + kBlockFrames, sample.getFrameCount());
    Float4 energy{};
    for (int frame = first; frame < end; ++frame) {
      const Float4 input = convertToFloat4(Int4{frames[4 * frame], frames[4 * frame + 1]});
      const Float4 output = rumble.process(shelf.process(input));
      energy += output * output;
    }
    powers_.push_back(sumLanes(energy) / (kBlockFrames * kMipFullScale * kMipFullScale));
  }
}

float Loudness::measureIntegrated() const {
  const size_t blockPoints = std::min(kGatingBlockPoints, powers_.size());
  std::vector<float> blockPowers;
  for (size_t first = 0; first + blockPoints <= powers_.size(); first += kGatingStepPoints) {
    const auto block = std::span(powers_).subspan(first, blockPoints);
    blockPowers.push_back(std::reduce(block.begin(), block.end()) /
                          static_cast<float>(blockPoints));
  }
  const float threshold = kRelativeGateShare * averagePowersAbove(blockPowers, kAbsoluteGatePower);
  return convertPowerToLufs(averagePowersAbove(blockPowers, threshold));
}

float Loudness::measureGrain(double seconds) const {
  return convertPowerToLufs(getGrainPower(seconds));
}

double Loudness::findStrongStart(double startSeconds, double endSeconds) const {
  const double lastSeconds = endSeconds - static_cast<double>(kDefaultGrainPoints) / kLoudnessRate;
  const double defaultSeconds = std::lerp(startSeconds, endSeconds, kDefaultGrainPosition);
  struct Start {
    double seconds;
    float power;
  };
  std::vector<Start> starts{{startSeconds, getGrainPower(startSeconds)}};
  // The steps pass through the default position exactly.
  const auto firstStep = static_cast<int>((startSeconds - defaultSeconds) * kLoudnessRate);
  for (int step = firstStep; step <= (lastSeconds - defaultSeconds) * kLoudnessRate; ++step) {
    const double seconds = defaultSeconds + static_cast<double>(step) / kLoudnessRate;
    starts.push_back({seconds, getGrainPower(seconds)});
  }
  const float minPower = kStrongPowerShare * std::ranges::max(starts, {}, &Start::power).power;
  std::erase_if(starts, [&](const Start& start) { return start.power < minPower; });
  const auto getDistance = [&](const Start& start) {
    return std::abs(start.seconds - defaultSeconds);
  };
  return std::ranges::min(starts, {}, getDistance).seconds;
}

float Loudness::getGrainPower(double seconds) const {
  const size_t pointCount = std::min<size_t>(kDefaultGrainPoints, powers_.size());
  const size_t first = std::min(static_cast<size_t>(std::lround(seconds * kLoudnessRate)),
                                powers_.size() - pointCount);
  float power = 0;
  float weightSum = 0;
  for (size_t index = 0; index < pointCount; ++index) {
    // Close to the square of a Hann window.
    const float progress = (static_cast<float>(index) + 0.5f) / static_cast<float>(pointCount);
    const float parabola = progress * (1 - progress);
    const float weight = parabola * parabola * parabola * parabola;
    power += weight * powers_[first + index];
    weightSum += weight;
  }
  return power / weightSum;
}

}  // namespace sirocco
