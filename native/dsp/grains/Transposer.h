#pragma once

#include <algorithm>
#include <cmath>

#include "dsp/Sample.h"
#include "dsp/grains/GrainParams.h"

namespace sirocco {

// The speeds at which one run reads the sample. Audio thread.
class Transposer {
 public:
  Transposer(const GrainParams& params, const Sample& sample)
      : sample_(sample), retune_(params.retune) {
    const double rootHz = 440 * std::exp2((params.rootNote + params.rootCents / 100.0 - 69) / 12);
    const double targetHz = params.noteFrequencyHz * std::exp2(params.grainPitch / 12.0);
    rootHz_ = static_cast<float>(rootHz);
    playbackRatio_ = std::clamp(targetHz / rootHz, kMinPlaybackRatio, kMaxPlaybackRatio);
  }

  // Returns the seconds of the sample that a grain reads per second, without its own factors.
  double getPlaybackRatio() const { return playbackRatio_; }

  // Returns the factor that moves the pitch tracked at `seconds` toward the root, by `retune`.
  float getRetuneFactor(double seconds) const {
    const float factor = std::clamp(rootHz_ / sample_.getPitchPoint(seconds).frequencyHz,
                                    1 / kMaxRetuneFactor, kMaxRetuneFactor);
    return retune_ == 1 ? factor : std::pow(factor, retune_);
  }

  // Returns the pitch tracked at `seconds`, times its retune factor.
  double getRetunedFrequency(double seconds) const {
    return double{sample_.getPitchPoint(seconds).frequencyHz} * getRetuneFactor(seconds);
  }

 private:
  static constexpr double kMinPlaybackRatio = 1.0 / 1024;
  static constexpr double kMaxPlaybackRatio = 256;
  static constexpr float kMaxRetuneFactor = 32;

  const Sample& sample_;
  float retune_;
  float rootHz_ = 0;
  double playbackRatio_ = 1;
};

}  // namespace sirocco
