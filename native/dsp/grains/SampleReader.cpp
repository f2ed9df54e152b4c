#include "dsp/grains/SampleReader.h"

#include <algorithm>
#include <cmath>

#include "dsp/grains/GrainKernel.h"

namespace sirocco {
namespace {

constexpr double kAudibleBandHz = 20000;
constexpr double kMaxOutputBandHz = 28000;
constexpr double kFixedPointScale = 0x1p32;

// Returns the finest level that `grain` can read at `secondsPerFrame`.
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
  if (grain.window.hasBegun() &&
      grain.window.getRemainingFrames() * secondsPerFrame > secondsToEdge) {
    constexpr double kMinFrames = 1e-3;
    grain.window.shorten(std::max(secondsToEdge / secondsPerFrame, kMinFrames));
  }
}

KernelJob createJob(const MipLevel& level, const Grain& grain, double velocity,
                    const WindowSegment& segment) {
  const double scale = level.rate * kFixedPointScale;
  const double seconds = grain.sourceSeconds + velocity * segment.firstFrame;
  const Float4 gain = Float4{grain.leftGain, grain.rightGain, grain.leftGain, grain.rightGain} /
                      (kKernelGain * kMipFullScale);
  return {.gain = gain * segment.startValue,
          .gainStep = gain * segment.getSlope(),
          .levelFrames = level.frames,
          .position = static_cast<int64_t>(seconds * scale),
          .step = static_cast<int64_t>(velocity * scale),
          .firstFrame = segment.firstFrame,
          .frameCount = segment.frameCount};
}

// Returns `segment` under a fade that rises from 0 to 1 across the run, or falls from 1 to 0.
WindowSegment applyFade(WindowSegment segment, bool isRising) {
  const auto getFade = [&](int frame) {
    return static_cast<float>(isRising ? frame : kGrainRunFrames - frame) / kGrainRunFrames;
  };
  segment.startValue *= getFade(segment.firstFrame);
  segment.endValue *= getFade(segment.firstFrame + segment.frameCount);
  return segment;
}

// Neighboring levels differ in their top band, so a switch without a crossfade would click.
void addCrossfade(const MipLevel& from, const MipLevel& to, const Grain& grain, double velocity,
                  GrainKernel& kernel) {
  grain.window.forEachSegment([&](const WindowSegment& segment) {
    kernel.addJob(createJob(from, grain, velocity, applyFade(segment, false)));
    kernel.addJob(createJob(to, grain, velocity, applyFade(segment, true)));
  });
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
  GrainKernel kernel;
  for (Grain& grain : grains) {
    const double secondsPerFrame = playbackRatio * grain.pitchFactor * secondsPerFrame_;
    const double velocity = grain.direction * secondsPerFrame;
    shortenToFit(grain, durationSeconds, secondsPerFrame);
    const int levelIndex = selectLevel(sample, grain, secondsPerFrame, maxStep_);
    const MipLevel& level = sample.getLevel(levelIndex);

    if (grain.levelIndex == levelIndex || grain.levelIndex < 0) {
      grain.window.forEachSegment([&](const WindowSegment& segment) {
        kernel.addJob(createJob(level, grain, velocity, segment));
      });
    } else {
      addCrossfade(sample.getLevel(grain.levelIndex), level, grain, velocity, kernel);
    }

    const double seconds = std::clamp(grain.sourceSeconds, 0.0, durationSeconds);
    compensator_.addGrain(grain.gain * sample.getAnalysis(seconds).amplitude *
                          grain.window.getRunMean());
    grain.sourceSeconds += velocity * kGrainRunFrames;
    grain.levelIndex = levelIndex;
  }

  kernel.finish(output.left.data(), output.right.data());
  compensator_.process(output, 1);
}

}  // namespace sirocco
