#include "dsp/SampleReader.h"

#include <algorithm>
#include <cmath>

#include "dsp/GrainKernel.h"

namespace sirocco {
namespace {

constexpr double kAudibleBandHz = 20000;
constexpr double kMaxOutputBandHz = 28000;
constexpr double kFixedPointScale = 0x1p32;

using RunMix = std::array<Float4, kGrainRunFrames>;

/// Returns the finest level that `grain` can read at `secondsPerFrame`.
int selectLevel(const Sample& sample, const Grain& grain, double secondsPerFrame, double maxStep) {
  const auto isAliasing = [&](int index) {
    return sample.getLevel(index).rate * secondsPerFrame > maxStep;
  };
  int index = std::max(grain.levelIndex, 0);
  while (index > 0 && !isAliasing(index - 1)) {
    --index;
  }
  while (index < kMipLevelCount - 1 && isAliasing(index)) {
    ++index;
  }
  return index;
}

void shortenToFit(Grain& grain, double durationSeconds, double secondsPerFrame) {
  const double secondsToEdge =
      grain.direction > 0 ? durationSeconds - grain.sourceSeconds : grain.sourceSeconds;
  // A grain that has not begun was placed for the current speed.
  if (grain.progress > 0 && grain.getRemainingFrames() * secondsPerFrame > secondsToEdge) {
    constexpr double kMinFrames = 1e-3;
    grain.lengthFrames =
        std::max(secondsToEdge / secondsPerFrame, kMinFrames) / (1 - grain.progress);
  }
}

void addSegment(const MipLevel& level, const Grain& grain, double velocity,
                const WindowSegment& segment, RunMix& mix) {
  const double scale = level.rate * kFixedPointScale;
  const double seconds = grain.sourceSeconds + velocity * segment.firstFrame;
  const Float4 gain = Float4{grain.leftGain, grain.rightGain, grain.leftGain, grain.rightGain} /
                      (kKernelGain * kMipFullScale);
  addInterpolatedFrames(level.frames, static_cast<int64_t>(seconds * scale),
                        static_cast<int64_t>(velocity * scale), gain * segment.startValue,
                        gain * segment.getSlope(), &mix[segment.firstFrame], segment.frameCount);
}

/// Returns `segment` under a fade that rises from 0 to 1 across the run, or falls from 1 to 0.
WindowSegment applyFade(WindowSegment segment, bool isRising) {
  const auto getFade = [&](int frame) {
    return static_cast<float>(isRising ? frame : kGrainRunFrames - frame) / kGrainRunFrames;
  };
  segment.startValue *= getFade(segment.firstFrame);
  segment.endValue *= getFade(segment.firstFrame + segment.frameCount);
  return segment;
}

}  // namespace

void SampleReader::start(double sampleRate) {
  secondsPerFrame_ = 1 / sampleRate;
  // Content above the Nyquist frequency is harmless while its alias stays above the audible band.
  const double bandHz =
      std::min(std::max(sampleRate - kAudibleBandHz, sampleRate / 2), kMaxOutputBandHz);
  maxStep_ = bandHz / (kMipStopband * sampleRate);
  compensator_.start(sampleRate);
}

void SampleReader::renderRun(const Sample& sample, double playbackRatio, std::span<Grain> grains,
                             StereoRun& output) {
  const double durationSeconds = sample.getDurationSeconds();
  RunMix mix{};
  for (Grain& grain : grains) {
    const double secondsPerFrame = playbackRatio * grain.pitchFactor * secondsPerFrame_;
    const double velocity = grain.direction * secondsPerFrame;
    shortenToFit(grain, durationSeconds, secondsPerFrame);
    const int levelIndex = selectLevel(sample, grain, secondsPerFrame, maxStep_);
    const MipLevel& level = sample.getLevel(levelIndex);

    float windowSum = 0;
    forEachWindowSegment(grain, [&](const WindowSegment& segment) {
      if (grain.levelIndex == levelIndex || grain.levelIndex < 0) {
        addSegment(level, grain, velocity, segment, mix);
      } else {
        // The levels differ in their top band, so a switch without a crossfade would click.
        addSegment(sample.getLevel(grain.levelIndex), grain, velocity, applyFade(segment, false),
                   mix);
        addSegment(level, grain, velocity, applyFade(segment, true), mix);
      }
      windowSum += segment.getSum();
    });

    const double seconds = std::clamp(grain.sourceSeconds, 0.0, durationSeconds);
    compensator_.addGrain(grain.gain * sample.getAnalysis(seconds).amplitude * windowSum /
                          kGrainRunFrames);
    grain.sourceSeconds += velocity * kGrainRunFrames;
    grain.levelIndex = levelIndex;
  }

  for (int frame = 0; frame < kGrainRunFrames; ++frame) {
    output.left[frame] = mix[frame][0] + mix[frame][2];
    output.right[frame] = mix[frame][1] + mix[frame][3];
  }
  compensator_.process(output, 1);
}

}  // namespace sirocco
