#include "dsp/Resampler.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <numeric>

#include "dsp/Simd.h"

namespace sirocco {
namespace {

// Kaiser's design formulas at 85 dB: the window parameter, and tap count times transition width.
constexpr double kKaiserBeta = 8.41;
constexpr double kKaiserLength = 5.37;
constexpr size_t kTapsPerIteration = 8;
// Linear interpolation between this many phases keeps its error below -100 dB.
constexpr double kMaxPhasesPerFrame = 512;
constexpr double kPassbandShare = 20000.0 / 22050;

double computeBesselI0(double x) {
  double sum = 1;
  double term = 1;
  for (int order = 1; term > 1e-10 * sum; ++order) {
    term *= x * x / (4.0 * order * order);
    sum += term;
  }
  return sum;
}

// `x` runs from -1 to 1.
double computeKaiserWindow(double x) {
  static const double kPeak = computeBesselI0(kKaiserBeta);
  return computeBesselI0(kKaiserBeta * std::sqrt(std::max(0.0, 1 - x * x))) / kPeak;
}

double computeIdealImpulse(double time, double cutoff) {
  const double angle = std::numbers::pi * time;
  return time == 0 ? 2 * cutoff : std::sin(2 * cutoff * angle) / angle;
}

}  // namespace

Resampler::Resampler(int inputRate, int outputRate)
    : step_(inputRate / std::gcd(inputRate, outputRate)),
      denominator_(outputRate / std::gcd(inputRate, outputRate)) {
  const double stopbandEdge = 0.5 * std::min(inputRate, outputRate) / inputRate;
  phaseCount_ = std::min(denominator_,
                         static_cast<int64_t>(std::ceil(2 * stopbandEdge * kMaxPhasesPerFrame)));
  if (inputRate == outputRate) {
    // A cutoff at the Nyquist frequency makes the filter a unit impulse.
    designFilter(0, 1);
  } else {
    designFilter(kPassbandShare * stopbandEdge, stopbandEdge);
  }
  left_.resize(tapCount_ / 2 - 1);
  right_.resize(left_.size());
}

void Resampler::designFilter(double passbandEdge, double stopbandEdge) {
  const double minTapCount = kKaiserLength / (stopbandEdge - passbandEdge);
  tapCount_ = kTapsPerIteration * static_cast<size_t>(std::ceil(minTapCount / kTapsPerIteration));
  const double halfWidth = static_cast<double>(tapCount_) / 2;
  const double cutoff = (passbandEdge + stopbandEdge) / 2;

  // The extra phase is the upper neighbor when interpolating above the last one.
  for (int64_t phase = 0; phase <= phaseCount_; ++phase) {
    const double center =
        halfWidth - 1 + static_cast<double>(phase) / static_cast<double>(phaseCount_);
    for (size_t tap = 0; tap < tapCount_; ++tap) {
      const double time = static_cast<double>(tap) - center;
      coefficients_.push_back(static_cast<float>(computeIdealImpulse(time, cutoff) *
                                                 computeKaiserWindow(time / halfWidth)));
    }
  }
}

void Resampler::process(std::span<const float> input, std::vector<float>& output) {
  for (size_t index = 0; index + 1 < input.size(); index += 2) {
    left_.push_back(input[index]);
    right_.push_back(input[index + 1]);
  }
  appendOutput(output);
}

void Resampler::finish(std::vector<float>& output) {
  left_.resize(left_.size() + tapCount_ / 2);
  right_.resize(left_.size());
  appendOutput(output);
}

void Resampler::appendOutput(std::vector<float>& output) {
  const int64_t windowCount =
      static_cast<int64_t>(left_.size()) - static_cast<int64_t>(tapCount_) + 1;
  for (; position_ < windowCount * denominator_; position_ += step_) {
    const auto inputIndex = static_cast<size_t>(position_ / denominator_);
    const int64_t scaledPhase = position_ % denominator_ * phaseCount_;
    StereoFrame frame = convolve(inputIndex, scaledPhase / denominator_);
    if (const int64_t remainder = scaledPhase % denominator_; remainder != 0) {
      const StereoFrame next = convolve(inputIndex, scaledPhase / denominator_ + 1);
      const float weight = static_cast<float>(remainder) / static_cast<float>(denominator_);
      frame.left += weight * (next.left - frame.left);
      frame.right += weight * (next.right - frame.right);
    }
    output.push_back(frame.left);
    output.push_back(frame.right);
  }
  const auto consumedCount = static_cast<ptrdiff_t>(position_ / denominator_);
  left_.erase(left_.begin(), left_.begin() + consumedCount);
  right_.erase(right_.begin(), right_.begin() + consumedCount);
  position_ %= denominator_;
}

Resampler::StereoFrame Resampler::convolve(size_t inputIndex, int64_t phaseIndex) const {
  const float* taps = &coefficients_[static_cast<size_t>(phaseIndex) * tapCount_];
  const float* left = &left_[inputIndex];
  const float* right = &right_[inputIndex];
  // Two sums per channel halve the chain of dependent additions.
  Float4 leftLow{};
  Float4 leftHigh{};
  Float4 rightLow{};
  Float4 rightHigh{};
  for (size_t tap = 0; tap < tapCount_; tap += kTapsPerIteration) {
    const Float4 low = loadFloat4(taps + tap);
    const Float4 high = loadFloat4(taps + tap + 4);
    leftLow += low * loadFloat4(left + tap);
    leftHigh += high * loadFloat4(left + tap + 4);
    rightLow += low * loadFloat4(right + tap);
    rightHigh += high * loadFloat4(right + tap + 4);
  }
  return {sumLanes(leftLow + leftHigh), sumLanes(rightLow + rightHigh)};
}

}  // namespace sirocco
