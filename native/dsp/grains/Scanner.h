#pragma once

#include <optional>

#include "dsp/grains/GrainParams.h"

namespace sirocco {

// A stretch of the sample, in seconds.
struct SampleRange {
  double getLength() const { return end - start; }

  double start = 0;
  double end = 0;
};

// Moves one voice's playhead through the region. Audio thread.
class Scanner {
 public:
  // Advances past the previous run, and applies `params` to the run that starts now.
  void beginRun(const GrainParams& params, double durationSeconds, double runSeconds);

  const SampleRange& getRegion() const { return region_; }

  // Returns the playhead `delaySeconds` after the start of the run. For a negative delay it is
  // extrapolated, and may lie outside the region.
  double getSeconds(double delaySeconds) const;

  // Returns the seconds of the sample that the playhead passes per second.
  double getSpeed() const { return speed_; }

 private:
  void followHost(const GrainParams& params, double runSeconds);
  void wrapOffset();
  double computeSpeed() const;

  SampleRange region_;
  ScanMode mode_ = ScanMode::kLoop;
  double speed_ = 0;
  // In lengths of the region: the Position knob, the distance scanned, and that distance's rate.
  double position_ = 0;
  double offset_ = 0;
  double offsetPerSecond_ = 0;
  // The previous run's value.
  std::optional<float> scanSpeed_;
  double secondsUntilHostLock_ = 0;
};

}  // namespace sirocco
