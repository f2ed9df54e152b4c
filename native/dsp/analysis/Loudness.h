#pragma once

#include <vector>

#include "dsp/Sample.h"

namespace sirocco {

// The K-weighted power (ITU-R BS.1770) of the peak-normalized sample over time. Loader thread.
class Loudness {
 public:
  explicit Loudness(const Sample& sample);

  // Returns the gated loudness of the whole sample, in LUFS.
  float measureIntegrated() const;

  // Returns the loudness under the window of a default grain that starts at `seconds`, in LUFS.
  float measureGrain(double seconds) const;

  // Returns the start, within the given times, of a default grain that is nearly the loudest. Of
  // those, it is the nearest to the default position, which skips the attack of a long decay.
  double findStrongStart(double startSeconds, double endSeconds) const;

 private:
  float getGrainPower(double seconds) const;

  std::vector<float> powers_;
};

}  // namespace sirocco
