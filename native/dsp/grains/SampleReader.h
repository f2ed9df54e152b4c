#pragma once

#include <span>

#include "dsp/grains/DensityCompensator.h"
#include "dsp/grains/Grain.h"
#include "dsp/grains/PlaybackRun.h"

namespace sirocco {

// Renders what one voice's grains read from the sample. Audio thread.
class SampleReader {
 public:
  void start(double sampleRate);

  // Overwrites `output` with one run and advances the grains' read positions. A grain that bend
  // has sped up is shortened so that its window closes at the end of the sample.
  void renderRun(const PlaybackRun& run, std::span<Grain> grains, StereoRun& output);

 private:
  double secondsPerFrame_ = 0;
  // The most frames of a level that a grain may pass per output frame without audible aliasing.
  double maxStep_ = 0;
  DensityCompensator compensator_;
};

}  // namespace sirocco
