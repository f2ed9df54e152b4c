#include "dsp/grains/OnsetLock.h"

#include <algorithm>
#include <cmath>

namespace sirocco {
namespace {

// A slower scan is a frozen sound that drifts, and has no rhythm to keep.
constexpr double kMinLockedScanSpeed = 0.1;
// Below this the windows leave gaps, which are then the intended sound.
constexpr double kMinLockedOverlap = 1.5;
constexpr double kMaxLockedSpreadSeconds = 0.03;
// The part of a slice that only plays once.
constexpr double kSliceAttackSeconds = 0.04;
constexpr double kMaxSharedHeadDriftSeconds = 0.04;
// The starts keep at least this width, since grains with one start would buzz at their rate.
constexpr double kMinStartRangeSeconds = 0.03;
// A grain stops this far before the next onset, and the jump to it ends a little earlier still.
constexpr double kSliceEndGuardSeconds = 0.001;
constexpr double kJumpGuardSeconds = 0.0015;
// An onset that the playhead skipped by less, as at a late note-on, still plays.
constexpr double kMaxOnsetDelaySeconds = 0.01;

// A steady sound that was cut out of a longer one has onsets at the cuts. They are no attacks when
// the start follows the end, and the grains crossfade over them more smoothly unlocked.
bool hasAttack(const PlaybackRun& run) {
  const SampleRange& region = run.scanner.getRegion();
  const double startEdge = region.start + kMaxOnsetDelaySeconds;
  const double endEdge = region.end - kSliceAttackSeconds;
  const auto getAmplitude = [&](double seconds) {
    return run.sample.getAnalysis(run.clampToSample(seconds)).amplitude;
  };
  return run.hasOnsetIn({startEdge, endEdge}) ||
         (run.hasOnsetIn({region.start - kMaxOnsetDelaySeconds, startEdge}) &&
          getAmplitude(startEdge) > 2 * getAmplitude(endEdge));
}

bool canLockOnsets(const PlaybackRun& run, double overlap) {
  return run.scanner.getSpeed() >= kMinLockedScanSpeed &&
         run.params.direction == GrainDirection::kForward && run.params.retune == 0 &&
         overlap >= kMinLockedOverlap && run.getSpreadSeconds() <= kMaxLockedSpreadSeconds &&
         hasAttack(run);
}

}  // namespace

void OnsetLock::beginRun(const PlaybackRun& run, double overlap, bool isFirstRun) {
  if (!canLockOnsets(run, overlap)) {
    *this = {};
    return;
  }
  const double speed = run.scanner.getSpeed();
  const double ratio = run.transposer.getPlaybackRatio();
  // The jump's crossfade takes the last whole run before the onset.
  const double lookaheadSeconds = 2 * run.runSeconds + kJumpGuardSeconds;
  const double playhead = run.scanner.getSeconds(lookaheadSeconds);
  Slice slice = findSlice(run, playhead);
  const double secondsToStart = lookaheadSeconds - (playhead - slice.range.start) / speed;
  slice.isPlayheadAtStart = secondsToStart > -kMaxOnsetDelaySeconds;
  const bool isNewSlice = !slice_ || slice.onsetIndex != slice_->onsetIndex ||
                          (slice.isPlayheadAtStart && !slice_->isPlayheadAtStart);
  slice_ = slice;
  secondsToNextOnset_ = lookaheadSeconds + (slice.range.end - playhead) / speed;
  secondsToOnset_.reset();

  if (isNewSlice) {
    hasPlayedAttack_ = slice.isPlayheadAtStart;
    sharedHead_.reset();
    if (hasPlayedAttack_) {
      secondsToOnset_ = std::max(secondsToStart, isFirstRun ? 0 : run.runSeconds);
      sharedHead_ = ReadHead{slice.range.start - ratio * *secondsToOnset_};
    } else if (isFirstRun && run.areGrainsJoined(ratio)) {
      sharedHead_ = ReadHead{run.scanner.getSeconds(0)};
    }
  } else if (sharedHead_) {
    const double seconds = sharedHead_->seconds + sharedHead_->direction * ratio * lookaheadSeconds;
    if (std::abs(seconds - playhead) > kMaxSharedHeadDriftSeconds) {
      sharedHead_.reset();
    }
  }
  const double attackEnd =
      slice.range.start + std::min(kSliceAttackSeconds, slice.range.getLength() / 2);
  minStartSeconds_ = hasPlayedAttack_ ? attackEnd : std::min(attackEnd, playhead);
}

std::optional<SampleRange> OnsetLock::getStartRange(double ratio, double onsetSeconds,
                                                    double lengthSeconds) const {
  if (!slice_) {
    return std::nullopt;
  }
  const double end = slice_->range.end - kSliceEndGuardSeconds;
  const double secondsToJump = secondsToNextOnset_ - kJumpGuardSeconds - onsetSeconds;
  const double maxStart = std::max(end - ratio * std::min(lengthSeconds, secondsToJump),
                                   minStartSeconds_ + kMinStartRangeSeconds);
  return SampleRange{minStartSeconds_, std::max(minStartSeconds_, std::min(maxStart, end))};
}

void OnsetLock::steerGrains(const PlaybackRun& run, std::span<Grain> grains) {
  if (!slice_) {
    return;
  }
  const double ratio = run.transposer.getPlaybackRatio();
  for (Grain& grain : grains) {
    steerGrain(grain, ratio * grain.getSpeedFactor(), run.runSeconds);
  }
  if (sharedHead_) {
    const double stepSeconds = ratio * run.runSeconds;
    if (!secondsToOnset_) {
      reflectHead(*sharedHead_, stepSeconds);
    }
    sharedHead_->seconds += sharedHead_->direction * stepSeconds;
  }
}

// Without grainAlign the whole region is one slice, which still keeps the downbeat.
OnsetLock::Slice OnsetLock::findSlice(const PlaybackRun& run, double seconds) {
  Slice slice{run.scanner.getRegion()};
  if (!run.params.grainAlign) {
    return slice;
  }
  const std::span<const Onset> onsets = run.sample.getOnsets();
  const auto next = std::ranges::upper_bound(onsets, seconds, {}, &Onset::seconds);
  if (next != onsets.end()) {
    slice.range.end = std::min(slice.range.end, next->seconds);
  }
  if (next != onsets.begin() && std::prev(next)->seconds >= slice.range.start) {
    slice.range.start = std::prev(next)->seconds;
    slice.onsetIndex = static_cast<int>(next - onsets.begin()) - 1;
  }
  return slice;
}

// A reversed head turns in the middle of the slice, before it swells back up to the attack.
bool OnsetLock::reflectHead(ReadHead& head, double stepSeconds) const {
  const SampleRange& range = slice_->range;
  const double secondsToLimit = head.direction > 0
                                    ? range.end - kSliceEndGuardSeconds - head.seconds
                                    : head.seconds - (range.start + range.end) / 2;
  if (secondsToLimit >= 2 * stepSeconds) {
    return false;
  }
  // The old and the new head meet in the middle of their crossfade.
  head = {head.seconds + head.direction * stepSeconds, -head.direction};
  return true;
}

void OnsetLock::steerGrain(Grain& grain, double ratio, double runSeconds) const {
  const ReadHead previousHead = grain.head;
  const SampleRange& range = slice_->range;
  if (secondsToOnset_) {
    grain.head = {range.start - ratio * *secondsToOnset_};
    grain.coherence = Coherence::kJoined;
    grain.isStartRandom = false;
  }
  // A grain is past the slice only if the position has jumped away from it.
  grain.isSteered = grain.head.direction > 0 ? grain.head.seconds <= range.end
                                             : grain.head.seconds >= range.start;
  if (secondsToOnset_ || (grain.isSteered && reflectHead(grain.head, ratio * runSeconds))) {
    grain.previousHead = previousHead;
  }
}

}  // namespace sirocco
