#pragma once

#include <optional>
#include <span>

#include "dsp/grains/Grain.h"
#include "dsp/grains/PlaybackRun.h"

namespace sirocco {

// Makes a forward scan play each onset once, on time and whole. The onsets and the region's start
// cut the region into slices. Just before the playhead enters a slice, every grain jumps so that it
// reaches the slice's start together with the playhead. Grains then stay inside the slice: one that
// gets to its end early turns around. Audio thread.
class OnsetLock {
 public:
  // Call before the run's grains start. `overlap` is the mean number of simultaneous grains.
  void beginRun(const PlaybackRun& run, double overlap, bool isFirstRun);

  // Returns the head that new grains share, so that the slice plays unaltered. It exists from an
  // onset until it has drifted too far from the playhead.
  const std::optional<ReadHead>& getSharedHead() const { return sharedHead_; }

  // Returns the starts from which a grain neither repeats the slice's attack nor, if the slice is
  // long enough, reaches the next one early; nothing while the lock is off. The grain reads at
  // `ratio` from `onsetSeconds` after the start of the run, for `lengthSeconds`.
  std::optional<SampleRange> getStartRange(double ratio, double onsetSeconds,
                                           double lengthSeconds) const;

  // Call after the run's grains have started, and before they are read.
  void steerGrains(const PlaybackRun& run, std::span<Grain> grains);

 private:
  static constexpr int kRegionStartIndex = -1;

  struct Slice {
    SampleRange range;
    // The index of the onset at range.start, or kRegionStartIndex.
    int onsetIndex = kRegionStartIndex;
    bool isPlayheadAtStart = false;
  };

  static Slice findSlice(const PlaybackRun& run, double seconds);
  // Turns `head` around if it would leave the slice, given that it reads `stepSeconds` per run.
  bool reflectHead(ReadHead& head, double stepSeconds) const;
  void steerGrain(Grain& grain, double ratio, double runSeconds) const;

  // Nothing while the lock is off.
  std::optional<Slice> slice_;
  std::optional<ReadHead> sharedHead_;
  // In the run in which the grains jump: the time from its start to the onset.
  std::optional<double> secondsToOnset_;
  double secondsToNextOnset_ = 0;
  bool hasPlayedAttack_ = false;
  double minStartSeconds_ = 0;
};

}  // namespace sirocco
