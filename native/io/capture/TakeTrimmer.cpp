#include "io/capture/TakeTrimmer.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <optional>
#include <vector>

#include "io/capture/InputMonitor.h"
#include "io/codec/Decoders.h"
#include "io/codec/WavWriter.h"

namespace sirocco {
namespace {

constexpr int kWindowsPerSecond = 100;
// Kept around the sound, for its attack and its decay. The fades lie within them.
constexpr int kLeadWindowCount = 2;
constexpr int kTailWindowCount = 8;
// The finger that taps Stop is heard within this many windows of the end.
constexpr int kStopTapWindowCount = 25;
constexpr double kTakeFadeSeconds = 0.005;
constexpr float kTakePeak = 0.708f;
// An unused input of a stereo interface carries only noise, 40 dB or more below the other.
constexpr float kUnusedChannelRatio = 0.01f;

struct TakeMeasurement {
  uint32_t sampleRate = 0;
  size_t framesPerWindow = 0;
  std::vector<float> windowEnergies;
  std::array<float, 2> channelPeaks{};
  bool areChannelsEqual = true;
};

struct WindowRange {
  int startIndex;
  int endIndex;
};

// Calls `visit(left, right, sampleRate)` for each frame of `section`.
template <typename Visitor>
FileResult<> forEachFrame(const ByteSource& take, AudioSection section, Visitor visit) {
  StereoStream stream(
      StereoStream::Purpose::kSection,
      [&](std::span<const float> samples) {
        for (size_t index = 0; index < samples.size(); index += 2) {
          visit(samples[index], samples[index + 1], stream.getFormat().sampleRate);
        }
      },
      section);
  return decodeAudio(take, stream);
}

FileResult<TakeMeasurement> measureTake(const ByteSource& take) {
  TakeMeasurement measurement;
  size_t frameCount = 0;
  const FileResult<> result = forEachFrame(take, {}, [&](float left, float right, uint32_t rate) {
    measurement.sampleRate = rate;
    measurement.framesPerWindow = std::max(1U, rate / kWindowsPerSecond);
    if (frameCount++ % measurement.framesPerWindow == 0) {
      measurement.windowEnergies.push_back(0);
    }
    measurement.windowEnergies.back() += left * left + right * right;
    measurement.channelPeaks[0] = std::max(measurement.channelPeaks[0], std::abs(left));
    measurement.channelPeaks[1] = std::max(measurement.channelPeaks[1], std::abs(right));
    measurement.areChannelsEqual = measurement.areChannelsEqual && left == right;
  });
  if (!result.isOk()) {
    return result.getError();
  }
  return measurement;
}

// Silence is what lies within 10 dB of the noise floor, or 50 dB below the loudest window. Nothing
// within 15 dB of the loudest is silence, so a steady texture stays whole.
float findSilenceEnergy(std::vector<float> energies) {
  std::ranges::sort(energies);
  const float noiseFloor = energies[energies.size() / 10];
  return std::clamp(10 * noiseFloor, 1e-5f * energies.back(), 0.03f * energies.back());
}

WindowRange findAudibleRange(const std::vector<float>& energies) {
  const float silenceEnergy = findSilenceEnergy(energies);
  const auto windowCount = static_cast<int>(energies.size());
  const auto findEnd = [&](int end) {
    while (end > 0 && energies[end - 1] <= silenceEnergy) {
      --end;
    }
    return end;
  };
  int first = 0;
  while (first < windowCount - 1 && energies[first] <= silenceEnergy) {
    ++first;
  }
  // A sound that continues up to Stop is the user's; one that follows a pause is the tap.
  const int endBeforeTap = findEnd(std::max(0, windowCount - kStopTapWindowCount));
  const bool hasPause = endBeforeTap > 0 && endBeforeTap < windowCount - 2 * kStopTapWindowCount;
  const int end = hasPause ? endBeforeTap : findEnd(windowCount);
  return {std::max(0, first - kLeadWindowCount), std::min(windowCount, end + kTailWindowCount)};
}

// Returns the channel that holds the whole signal, if one does.
std::optional<int> findMonoChannel(const TakeMeasurement& measurement) {
  const auto [leftPeak, rightPeak] = measurement.channelPeaks;
  if (measurement.areChannelsEqual || rightPeak < kUnusedChannelRatio * leftPeak) {
    return 0;
  }
  return leftPeak < kUnusedChannelRatio * rightPeak ? std::optional(1) : std::nullopt;
}

void normalizeAndFade(std::vector<float>& samples, const WavWriter::Format& format) {
  float peak = kInputSilencePeak;
  for (const float sample : samples) {
    peak = std::max(peak, std::abs(sample));
  }
  const size_t frameCount = samples.size() / format.channelCount;
  const auto fadeFrameCount = static_cast<float>(kTakeFadeSeconds * format.sampleRate);
  for (size_t index = 0; index < samples.size(); ++index) {
    const size_t frame = index / format.channelCount;
    const auto edgeDistance = static_cast<float>(std::min(frame, frameCount - 1 - frame));
    samples[index] *= kTakePeak / peak * std::min(1.0f, edgeDistance / fadeFrameCount);
  }
}

FileResult<> writeTake(std::span<const float> samples, const WavWriter::Format& format,
                       ByteSink& sink) {
  return WavWriter(sink, format).appendFrames(samples) ? FileResult<>() : createWriteError();
}

}  // namespace

FileResult<> trimTake(const ByteSource& take, ByteSink& sink) {
  FileResult<TakeMeasurement> measured = measureTake(take);
  if (!measured.isOk()) {
    return measured.getError();
  }
  const TakeMeasurement& measurement = measured.getValue();
  const std::optional<int> monoChannel = findMonoChannel(measurement);
  const WavWriter::Format format{measurement.sampleRate, monoChannel ? 1U : 2U, kTakeBitDepth};
  if (std::ranges::max(measurement.channelPeaks) < kInputSilencePeak) {
    return writeTake({}, format, sink);
  }

  const auto [first, end] = findAudibleRange(measurement.windowEnergies);
  const double windowSeconds = static_cast<double>(measurement.framesPerWindow) / format.sampleRate;
  std::vector<float> samples;
  FileResult<> result = forEachFrame(take, {first * windowSeconds, (end - first) * windowSeconds},
                                     [&](float left, float right, uint32_t /*rate*/) {
                                       samples.push_back(monoChannel == 1 ? right : left);
                                       if (!monoChannel) {
                                         samples.push_back(right);
                                       }
                                     });
  if (!result.isOk()) {
    return result;
  }
  normalizeAndFade(samples, format);
  return writeTake(samples, format, sink);
}

}  // namespace sirocco
