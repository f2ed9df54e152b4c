#pragma once

#include <array>

#include "engine/Status.h"

namespace sirocco {

// A host records automation in touch mode only between a touch and a release of a control. The
// view sends plain values, so a gesture starts with an edit and ends after a time without one.
// One thread at a time, never the audio thread.
class GestureTracker {
 public:
  static constexpr double kReleaseTimeoutSeconds = 0.5;

  struct Transitions {
    ParameterSet touched;
    ParameterSet released;
  };

  // `edited` holds the parameters that the view has changed during `elapsedSeconds`.
  Transitions update(const ParameterSet& edited, double elapsedSeconds) {
    Transitions transitions;
    for (int address = 0; address < kParameterCount; ++address) {
      double& remainingSeconds = secondsUntilRelease_[address];
      if (edited[address]) {
        transitions.touched[address] = remainingSeconds <= 0;
        remainingSeconds = kReleaseTimeoutSeconds;
      } else if (remainingSeconds > 0) {
        remainingSeconds -= elapsedSeconds;
        transitions.released[address] = remainingSeconds <= 0;
      }
    }
    return transitions;
  }

 private:
  std::array<double, kParameterCount> secondsUntilRelease_{};
};

}  // namespace sirocco
