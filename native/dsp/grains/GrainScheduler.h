#pragma once

#include <algorithm>
#include <cmath>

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

  // Returns the frame of the next onset, counted from the start of the next run.
  double getNextOnsetFrame(const Timing& timing) const {
    return intervalsToOnset_ * timing.intervalFrames;
  }

  // Moves the next onset to the grid. The next run starts `gridPosition` intervals into the grid.
  void lockToGrid(const Timing& timing, double gridPosition) {
    // A host's position is rounded, which must neither repeat nor skip an onset on a run's edge.
    constexpr double kToleranceFrames = 8;
    const double intervalsToGridLine = std::ceil(gridPosition) - gridPosition;
    const double error = std::remainder(intervalsToGridLine - intervalsToOnset_, 1.0);
    intervalsToOnset_ = std::abs(error) * timing.intervalFrames < kToleranceFrames
                            ? std::max(0.0, intervalsToOnset_ + error)
                            : intervalsToGridLine;
  }

  // Calls `tryStart(onsetFrame)` for each onset in the next run, the first at frame 0 of the first
  // run. `tryStart` returns false when the cap is reached; the next onset then takes its turn.
  template <typename TryStart>
  void scheduleRun(const Timing& timing, Random& random, TryStart tryStart) {
    double onsetFrame = getNextOnsetFrame(timing);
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
