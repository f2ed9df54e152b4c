#include "io/codec/StereoStream.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <string_view>

namespace sirocco {
namespace {

constexpr uint32_t kMaxSourceRate = 3072000;

// Far above any real level, and low enough that no sum or square overflows.
constexpr float kMaxSourceValue = 1e12f;

// Indexed by channel count. The low-frequency channel counts as a centre.
constexpr std::array<std::string_view, 9> kDefaultChannelSides = {
    "", "", "LR", "LRC", "LRLR", "LRCLR", "LRCCLR", "LRCCCLR", "LRCCLRLR"};

std::array<float, 2> getChannelGains(const StreamFormat& format, size_t channel) {
  if (format.channelCount == 1) {
    return {1, 1};
  }
  std::string_view sides = format.channelSides;
  if (sides.empty() && format.channelCount < kDefaultChannelSides.size()) {
    sides = kDefaultChannelSides[format.channelCount];
  }
  const char side = channel < sides.size() ? sides[channel] : "LR"[channel % 2];
  if (side == 'C') {
    constexpr float kEqualPowerGain = std::numbers::sqrt2_v<float> / 2;
    return {kEqualPowerGain, kEqualPowerGain};
  }
  return {side == 'L' ? 1.0f : 0.0f, side == 'R' ? 1.0f : 0.0f};
}

float sanitizeSourceValue(float value) {
  if (std::abs(value) <= kMaxSourceValue) {
    return value;
  }
  return std::isfinite(value) ? std::copysign(kMaxSourceValue, value) : 0;
}

}  // namespace

bool StereoStream::begin(const StreamFormat& format) {
  if (format.channelCount == 0 || format.sampleRate == 0 || format.sampleRate > kMaxSourceRate) {
    error_ = createUnreadableError("The file has an invalid sample rate or channel count.");
  } else if (channelGains_.empty()) {
    format_ = format;
    for (size_t channel = 0; channel < format.channelCount; ++channel) {
      channelGains_.push_back(getChannelGains(format, channel));
    }
  } else if (format.sampleRate != format_.sampleRate ||
             format.channelCount != format_.channelCount) {
    error_ = createUnreadableError("The sample rate or channel count changes within the file.");
  }
  return !isStopped();
}

bool StereoStream::write(std::span<const float> samples) {
  // Not checked in begin: until some audio decodes, the length may come from a corrupt header.
  if (purpose_ == Purpose::kWholeFile && format_.knownFrameCount > getMaxFrameCount()) {
    stopAtLimit();
    return false;
  }
  const auto skippedCount = static_cast<size_t>(
      std::min<uint64_t>(samples.size() / format_.channelCount, getSkippableFrameCount()));
  samples = samples.subspan(skippedCount * format_.channelCount);
  const size_t offeredCount = samples.size() / format_.channelCount;
  const auto frameCount =
      static_cast<size_t>(std::min<uint64_t>(offeredCount, getMaxFrameCount() - frameCount_));
  sumToStereo(samples, frameCount);
  frameCount_ += frameCount;
  position_ += skippedCount + frameCount;
  consume_(stereo_);
  if (frameCount < offeredCount) {
    stopAtLimit();
  }
  return !isStopped();
}

uint64_t StereoStream::getSkippableFrameCount() const {
  const auto startFrame =
      static_cast<uint64_t>(std::llround(section_.startSeconds * format_.sampleRate));
  return startFrame - std::min(startFrame, position_);
}

std::array<double, 2> StereoStream::getRms() const {
  const auto frameCount = static_cast<double>(frameCount_);
  return {std::sqrt(sumsOfSquares_[0] / frameCount), std::sqrt(sumsOfSquares_[1] / frameCount)};
}

uint64_t StereoStream::getMaxFrameCount() const {
  return std::llround(section_.durationSeconds * format_.sampleRate);
}

void StereoStream::stopAtLimit() {
  isFull_ = true;
  if (purpose_ == Purpose::kWholeFile) {
    error_ = FileError{FileErrorCode::kTooLong, {}};
  }
}

void StereoStream::sumToStereo(std::span<const float> samples, size_t frameCount) {
  stereo_.resize(2 * frameCount);
  const float* input = samples.data();
  for (size_t frame = 0; frame < frameCount; ++frame) {
    float left = 0;
    float right = 0;
    for (const auto& gains : channelGains_) {
      const float value = sanitizeSourceValue(*input++);
      left += gains[0] * value;
      right += gains[1] * value;
    }
    stereo_[2 * frame] = left;
    stereo_[2 * frame + 1] = right;
    sumsOfSquares_[0] += static_cast<double>(left) * left;
    sumsOfSquares_[1] += static_cast<double>(right) * right;
  }
}

}  // namespace sirocco
