#pragma once

#include <atomic>
#include <list>
#include <mutex>

#include "engine/lockfree/SpscQueue.h"
#include "io/audition/AuditionSegment.h"

namespace sirocco {

struct AuditionStatus {
  int playbackId = 0;
  // The time in the file that the playback has reached, or -1 before its first segment.
  double seconds = -1;
};

// Plays a file unprocessed, from segments that the caller queues ahead, so that memory is bounded
// for any length. The sound fades wherever it starts, stops or runs out. Except for `addToOutput`,
// functions run on any thread but the audio thread.
class AuditionPlayer {
 public:
  // Ends the current playback, and accepts the segments of `playbackId` from now on.
  void selectPlayback(int playbackId);

  // Returns the time in the file at which `segment` ends. Drops one of an earlier playback.
  double queueSegment(int playbackId, AuditionSegment segment);

  AuditionStatus getStatus() const;

  void releasePlayedSegments();

  // Audio thread. A null `right` selects mono. Skips the segments of another rate.
  void addToOutput(float* left, float* right, int frameCount, double sampleRate);

 private:
  static constexpr uint32_t kQueueCapacity = 16;

  struct Entry {
    AuditionSegment segment;
    std::atomic<size_t> playedFrameCount = 0;
    std::atomic<bool> isCancelled = false;
    // Set by the audio thread after its last access.
    std::atomic<bool> isRetired = false;
  };

  // Plays from the current entry, and returns the count of output frames that it filled.
  int playEntry(float* left, float* right, int frameCount, double sampleRate);

  mutable std::mutex mutex_;
  int playbackId_ = 0;
  std::list<Entry> entries_;
  double queuedEndSeconds_ = -1;
  SpscQueue<Entry*, kQueueCapacity> queue_;

  // Audio thread.
  Entry* currentEntry_ = nullptr;
  float gain_ = 0;
};

}  // namespace sirocco
