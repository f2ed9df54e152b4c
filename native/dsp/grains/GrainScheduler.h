#pragma once

#include <algorithm>

#include "dsp/Random.h"
#include "dsp/grains/GrainParams.h"

namespace sirocco {

// Decides when grains start. Audio thread.
class GrainScheduler {
 public:
  struct Timing {
    double intervalFrames;
    // The share of onsets that fit under grainCount, above 0 and at most 1.
    double acceptedFraction;
    float rateRandom;
  };

  // Calls `tryStart(onsetFrame)` for each onset in the next run, the first at frame 0 of the first
  // run. `tryStart` returns false when the cap is reached; the next onset then takes its turn.
  template <typename TryStart>
  void scheduleRun(const Timing& timing, Random& random, TryStart tryStart) {
    double onsetFrame = intervalsToOnset_ * timing.intervalFrames;
    while (onsetFrame < kGrainRunFrames) {
      if (credit_ >= 1 - kCreditTolerance && tryStart(onsetFrame)) {
        credit_ -= 1;
      }
      credit_ = std::min(credit_ + timing.acceptedFraction, 1 + timing.acceptedFraction);
      const float deviation = kMaxIntervalDeviation * timing.rateRandom * random.nextBipolar();
      onsetFrame += timing.intervalFrames * (1 + deviation);
    }
    intervalsToOnset_ = (onsetFrame - kGrainRunFrames) / timing.intervalFrames;
  }

 private:
  static constexpr float kMaxIntervalDeviation = 0.95f;
  static constexpr double kCreditTolerance = 1e-6;

  // Counted in intervals, so that a change of rate acts on the pending onset.
  double intervalsToOnset_ = 0;
  // Each onset earns acceptedFraction and each grain costs 1, which spreads the skipped onsets
  // evenly.
  double credit_ = 1;
};

}  // namespace sirocco
