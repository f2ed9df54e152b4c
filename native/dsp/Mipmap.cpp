#include "dsp/Mipmap.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <vector>

#include "dsp/Resampler.h"
#include "dsp/grains/GrainKernel.h"

namespace sirocco {
namespace {

constexpr int kMipChunkFrames = 2048;

// Returns the filter that produces `level`. It boosts what the grain kernel will attenuate, less
// the boost that a source level already has.
Resampler createLevelResampler(double inputRate, const MipLevel& level, const MipLevel* source) {
  const double rateRatio = level.rate / inputRate;
  const auto getGain = [&](double frequency) {
    const double sourceResponse =
        source == nullptr ? 1 : getKernelResponse(frequency * inputRate / source->rate);
    return sourceResponse / getKernelResponse(frequency / rateRatio);
  };
  return {static_cast<int>(inputRate),
          static_cast<int>(level.rate),
          {kMipPassband * rateRatio, kMipStopband * rateRatio, getGain}};
}

int16_t quantizeToInt16(float value) {
  // The offset makes the value positive, so that truncation rounds to the nearest integer.
  constexpr int kOffset = 32768;
  const float clamped = std::min(std::max(value, -32767.0f), 32767.0f);
  return static_cast<int16_t>(static_cast<int>(clamped + (kOffset + 0.5f)) - kOffset);
}

// Streams `inputFrameCount` frames through `resampler` into `level`. `readValue(frame, channel)`
// returns the input.
template <typename ReadValue>
void resampleIntoLevel(Resampler resampler, int inputFrameCount, ReadValue readValue,
                       const MipLevel& level) {
  int16_t* target = level.frames;
  int16_t* const end = target + ptrdiff_t{2} * level.frameCount;
  std::fill_n(target - ptrdiff_t{2} * kMipGuardFrames, 2 * kMipGuardFrames, 0);
  std::fill_n(end, 2 * kMipGuardFrames, 0);

  std::vector<float> input;
  std::vector<float> output;
  for (int first = 0; first < inputFrameCount; first += kMipChunkFrames) {
    const int chunkEnd = std::min(first + kMipChunkFrames, inputFrameCount);
    input.clear();
    output.clear();
    for (int frame = first; frame < chunkEnd; ++frame) {
      input.push_back(readValue(frame, 0));
      input.push_back(readValue(frame, 1));
    }
    resampler.process(input, output);
    if (chunkEnd == inputFrameCount) {
      resampler.finish(output);
    }
    const ptrdiff_t valueCount = std::min(std::ssize(output), end - target);
    target = std::transform(output.begin(), output.begin() + valueCount, target, quantizeToInt16);
  }
  std::fill(target, end, 0);
}

}  // namespace

void fillFinestLevel(std::span<const float> baseFrames, float gain, const MipLevel& level) {
  resampleIntoLevel(
      createLevelResampler(kSampleBaseRate, level, nullptr),
      static_cast<int>(baseFrames.size() / 2),
      [&](int frame, int channel) { return gain * baseFrames[2 * frame + channel]; }, level);
}

void fillCoarserLevels(std::span<const MipLevel> levels) {
  // A level is oversampled twice, so every second frame holds all of it, which halves the taps.
  // The rate ratios alternate, so two filters serve all levels.
  const std::array<Resampler, 2> resamplers{
      createLevelResampler(levels[0].rate / 2, levels[1], &levels[0]),
      createLevelResampler(levels[1].rate / 2, levels[2], &levels[1])};
  for (size_t index = 0; index + 1 < levels.size(); ++index) {
    const MipLevel& source = levels[index];
    resampleIntoLevel(
        resamplers[index % 2], (source.frameCount + 1) / 2,
        [&](int frame, int channel) {
          return static_cast<float>(source.frames[4 * frame + channel]);
        },
        levels[index + 1]);
  }
}

}  // namespace sirocco
