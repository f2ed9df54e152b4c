#include "dsp/grains/SampleReader.h"

#include <algorithm>
#include <cmath>

#include "dsp/grains/GrainKernel.h"
#include "dsp/grains/GrainPremixer.h"

namespace sirocco {
namespace {

constexpr double kAudibleBandHz = 20000;
constexpr double kMaxOutputBandHz = 28000;
constexpr double kFixedPointScale = 0x1p32;
constexpr float kDecibelsPerDoubling = 6.0206f;
// The steps of a window this flat, as in any 500 ms Hann grain, stay below -80 dB.
constexpr float kMaxSteppedSlope = 1.4e-4f;
// Grains in silence count too, so that the gain is already right when a hit follows.
constexpr float kMinSourceAmplitude = 1e-5f;

// Returns the finest level that can be read at `secondsPerFrame`. The search starts at `nearIndex`.
int selectLevel(const Sample& sample, int nearIndex, double secondsPerFrame, double maxStep) {
  const auto isAliasing = [&](int index) {
    return sample.getLevel(index).rate * secondsPerFrame > maxStep;
  };
  int index = std::max(nearIndex, 0);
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
      grain.head.direction > 0 ? durationSeconds - grain.head.seconds : grain.head.seconds;
  constexpr double kMinFrames = 1e-3;
  const double remainingFrames = grain.window.getRemainingFrames();
  // A grain that has not begun was placed for the current speed.
  if (grain.window.hasBegun() && remainingFrames > kMinFrames &&
      remainingFrames * secondsPerFrame > secondsToEdge) {
    grain.window.shorten(std::max(secondsToEdge / secondsPerFrame, kMinFrames));
  }
}

// What a grain reads during one run.
struct ReadPath {
  ReadPath(const MipLevel& mipLevel, const ReadHead& head, double secondsPerFrame)
      : level(mipLevel), startSeconds(head.seconds), velocity(head.direction * secondsPerFrame) {}

  bool isInside(double durationSeconds) const {
    const double endSeconds = startSeconds + velocity * kGrainRunFrames;
    return std::min(startSeconds, endSeconds) >= 0 &&
           std::max(startSeconds, endSeconds) <= durationSeconds;
  }

  // Both in frames of the level, as 32.32 fixed point.
  int64_t getPosition(int frame) const {
    return static_cast<int64_t>((startSeconds + velocity * frame) * level.rate * kFixedPointScale);
  }
  int64_t getStep() const { return static_cast<int64_t>(velocity * level.rate * kFixedPointScale); }

  const MipLevel& level;
  double startSeconds;
  // In seconds of the sample per frame.
  double velocity;
};

KernelJob createJob(const ReadPath& path, const Grain& grain, const WindowSegment& segment) {
  const Float4 gain = Float4{grain.leftGain, grain.rightGain, grain.leftGain, grain.rightGain} /
                      (kKernelGain * kMipFullScale);
  const float slope = segment.getSlope();
  return {.gain = gain * segment.startValue,
          .gainStep = gain * slope,
          .levelFrames = path.level.frames,
          .position = path.getPosition(segment.firstFrame),
          .step = path.getStep(),
          .firstFrame = static_cast<int16_t>(segment.firstFrame),
          .frameCount = static_cast<int16_t>(segment.frameCount),
          .isGainStepped = std::abs(slope) < kMaxSteppedSlope};
}

// Returns `segment` under a gain that ramps from `startGain` to `endGain` across the run.
WindowSegment applyFade(WindowSegment segment, float startGain, float endGain) {
  const auto getFade = [&](int frame) {
    return interpolate(startGain, endGain, static_cast<float>(frame) / kGrainRunFrames);
  };
  segment.startValue *= getFade(segment.firstFrame);
  segment.endValue *= getFade(segment.firstFrame + segment.frameCount);
  return segment;
}

// Adds the frames of `path` that lie between 0 and `endSeconds`, under a fade.
void addClippedPath(const ReadPath& path, const Grain& grain, double endSeconds, float startGain,
                    float endGain, GrainKernel& kernel) {
  const auto findFrame = [&](double seconds) {
    const double frame = std::ceil((seconds - path.startSeconds) / path.velocity);
    return static_cast<int>(std::clamp<double>(frame, 0, kGrainRunFrames));
  };
  const int firstFrame = findFrame(path.velocity > 0 ? 0 : endSeconds);
  const int endFrame = findFrame(path.velocity > 0 ? endSeconds : 0);
  grain.window.forEachSegment([&](const WindowSegment& segment) {
    const WindowSegment clipped = segment.clip(firstFrame, endFrame);
    if (clipped.frameCount > 0) {
      kernel.addJob(createJob(path, grain, applyFade(clipped, startGain, endGain)));
    }
  });
}

// Before its downbeat a loop plays its own end, and any other sample is silent.
void addFadedPath(const PlaybackRun& run, ReadPath path, const Grain& grain, float startGain,
                  float endGain, GrainKernel& kernel) {
  addClippedPath(path, grain, run.sample.getDurationSeconds(), startGain, endGain, kernel);
  if (path.startSeconds < 0 && run.getKind() == SampleKind::kLoop) {
    const double loopEndSeconds = run.scanner.getRegion().end;
    path.startSeconds += loopEndSeconds;
    addClippedPath(path, grain, loopEndSeconds, startGain, endGain, kernel);
  }
}

// Returns the head of the newest unison grain that has played, or else of any unison grain.
ReadHead findUnisonHead(std::span<const Grain> grains) {
  ReadHead head;
  for (auto grain = grains.rbegin(); grain != grains.rend(); ++grain) {
    if (grain->isUnison()) {
      head = grain->head;
      if (grain->levelIndex >= 0) {
        break;
      }
    }
  }
  return head;
}

// Moves `head` by up to half a frame, to a whole number of frames from the start of `path`.
void snapToPath(ReadHead& head, const ReadPath& path) {
  const double frameCount = std::rint((head.seconds - path.startSeconds) * path.level.rate);
  head.seconds = path.startSeconds + frameCount / path.level.rate;
}

void updateRetuneFactor(Grain& grain, const Transposer& transposer, double runSeconds) {
  const double velocity =
      grain.head.direction * transposer.getPlaybackRatio() * grain.getSpeedFactor();
  grain.retuneFactor = transposer.getRetuneFactor(grain.head.seconds + velocity * runSeconds / 2);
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

void SampleReader::renderRun(const PlaybackRun& run, std::span<Grain> grains, StereoRun& output) {
  const Sample& sample = run.sample;
  const double durationSeconds = sample.getDurationSeconds();
  const double voiceSecondsPerFrame = run.transposer.getPlaybackRatio() * secondsPerFrame_;
  const int unisonLevelIndex = selectLevel(sample, 0, voiceSecondsPerFrame, maxStep_);
  const ReadPath unisonPath(sample.getLevel(unisonLevelIndex), findUnisonHead(grains),
                            voiceSecondsPerFrame);
  GrainPremixer premixer(unisonPath.level.frames, unisonPath.getPosition(0), unisonPath.getStep());
  GrainKernel kernel;
  for (Grain& grain : grains) {
    if (grain.isRetuned) {
      updateRetuneFactor(grain, run.transposer, run.runSeconds);
    } else if (grain.levelIndex != unisonLevelIndex && grain.isStartRandom && grain.isUnison()) {
      grain.previousHead = grain.previousHead.value_or(grain.head);
      snapToPath(grain.head, unisonPath);
    }
    const double secondsPerFrame = voiceSecondsPerFrame * grain.getSpeedFactor();
    if (!grain.isSteered) {
      shortenToFit(grain, durationSeconds, secondsPerFrame);
    }
    const int levelIndex = secondsPerFrame == voiceSecondsPerFrame
                               ? unisonLevelIndex
                               : selectLevel(sample, grain.levelIndex, secondsPerFrame, maxStep_);
    const ReadPath path(sample.getLevel(levelIndex), grain.head, secondsPerFrame);

    // Neighboring levels differ in their top band, so a change of level is crossfaded like a jump.
    if (grain.levelIndex >= 0 && (grain.levelIndex != levelIndex || grain.previousHead)) {
      const ReadPath previousPath(sample.getLevel(grain.levelIndex),
                                  grain.previousHead.value_or(grain.head), secondsPerFrame);
      addFadedPath(run, previousPath, grain, 1, 0, kernel);
      addFadedPath(run, path, grain, 0, 1, kernel);
    } else if (path.isInside(durationSeconds)) {
      grain.window.forEachSegment([&](const WindowSegment& segment) {
        const KernelJob job = createJob(path, grain, segment);
        if (!premixer.tryAddJob(job)) {
          kernel.addJob(job);
        }
      });
    } else {
      addFadedPath(run, path, grain, 1, 1, kernel);
    }

    const double seconds = std::clamp(grain.head.seconds, 0.0, durationSeconds);
    compensator_.addGrain(grain, sample.getAnalysis(seconds).amplitude + kMinSourceAmplitude,
                          grain.coherence);
    grain.head.seconds += path.velocity * kGrainRunFrames;
    grain.previousHead.reset();
    grain.levelIndex = levelIndex;
    grain.isSteered = false;
  }

  premixer.flush(kernel);
  kernel.finish(output.left.data(), output.right.data());
  compensator_.process(output, 1, std::exp2(run.params.sampleGainDb / kDecibelsPerDoubling));
}

}  // namespace sirocco
