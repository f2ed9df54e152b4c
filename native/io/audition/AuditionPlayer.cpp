#include "io/audition/AuditionPlayer.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace sirocco {
namespace {

// Short enough to keep the attack of a drum hit.
constexpr double kAuditionFadeSeconds = 0.003;

// The synthesizer's output is already at full scale at its loudest.
void addClamped(float& output, float value) { output = std::clamp(output + value, -1.0f, 1.0f); }

}  // namespace

void AuditionPlayer::selectPlayback(int playbackId) {
  const std::lock_guard lock(mutex_);
  playbackId_ = playbackId;
  queuedEndSeconds_ = -1;
  for (Entry& entry : entries_) {
    entry.isCancelled = true;
  }
}

double AuditionPlayer::queueSegment(int playbackId, AuditionSegment segment) {
  const std::lock_guard lock(mutex_);
  const double endSeconds = segment.getSeconds(segment.getFrameCount());
  if (playbackId == playbackId_) {
    queuedEndSeconds_ = endSeconds;
    Entry& entry = entries_.emplace_back();
    entry.segment = std::move(segment);
    // The queue fills only while nothing renders.
    if (!queue_.push(&entry)) {
      entries_.pop_back();
    }
  }
  return endSeconds;
}

AuditionStatus AuditionPlayer::getStatus() const {
  const std::lock_guard lock(mutex_);
  for (const Entry& entry : entries_) {
    if (!entry.isCancelled && !entry.isRetired) {
      return {playbackId_, entry.segment.getSeconds(entry.playedFrameCount)};
    }
  }
  return {playbackId_, queuedEndSeconds_};
}

void AuditionPlayer::releasePlayedSegments() {
  const std::lock_guard lock(mutex_);
  entries_.remove_if([](const Entry& entry) { return entry.isRetired.load(); });
}

void AuditionPlayer::addToOutput(float* left, float* right, int frameCount, double sampleRate) {
  for (int frame = 0; frame < frameCount;) {
    if (currentEntry_ == nullptr) {
      if (queue_.peek() == nullptr) {
        return;
      }
      currentEntry_ = *queue_.peek();
      queue_.pop();
    }
    frame += playEntry(left + frame, right != nullptr ? right + frame : nullptr, frameCount - frame,
                       sampleRate);
    if (frame < frameCount) {
      std::exchange(currentEntry_, nullptr)->isRetired = true;
    }
  }
}

int AuditionPlayer::playEntry(float* left, float* right, int frameCount, double sampleRate) {
  const AuditionSegment& segment = currentEntry_->segment;
  if (segment.sampleRate != std::lround(sampleRate)) {
    gain_ = 0;
    return 0;
  }
  const auto gainStep = static_cast<float>(1 / (kAuditionFadeSeconds * sampleRate));
  const bool isCancelled = currentEntry_->isCancelled;
  Entry* const* nextEntry = queue_.peek();
  const bool isContinued = nextEntry != nullptr && (*nextEntry)->isCancelled == isCancelled &&
                           (*nextEntry)->segment.getFrameCount() > 0;

  size_t position = currentEntry_->playedFrameCount;
  int frame = 0;
  for (; frame < frameCount && position < segment.getFrameCount(); ++frame, ++position) {
    if (isCancelled && gain_ == 0) {
      break;
    }
    gain_ = std::clamp(gain_ + (isCancelled ? -gainStep : gainStep), 0.0f, 1.0f);
    if (!isContinued) {
      gain_ =
          std::min(gain_, gainStep * static_cast<float>(segment.getFrameCount() - position - 1));
    }
    const float leftValue = gain_ * segment.samples[2 * position];
    const float rightValue = gain_ * segment.samples[2 * position + 1];
    if (right != nullptr) {
      addClamped(left[frame], leftValue);
      addClamped(right[frame], rightValue);
    } else {
      addClamped(left[frame], (leftValue + rightValue) / 2);
    }
  }
  currentEntry_->playedFrameCount = position;
  return frame;
}

}  // namespace sirocco
