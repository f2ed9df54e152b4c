#pragma once

#include <memory>
#include <optional>
#include <span>
#include <vector>

#include "dsp/Resampler.h"
#include "dsp/Sample.h"

namespace sirocco {

// Builds a Sample from streamed stereo frames. It allocates and computes for up to a second, so
// use it on a loader thread. The caller enforces the duration limit.
class SampleBuilder {
 public:
  // `sourceRate` is the rate of the appended frames, in Hz, at least 1.
  explicit SampleBuilder(int sourceRate);

  // Appends interleaved stereo frames, whose values StereoStream has made finite and bounded.
  void append(std::span<const float> frames);

  // Returns the sample, or null if no frame was appended. `declaredRoot` is the MIDI note that the
  // file names. Call it once.
  std::unique_ptr<Sample> finish(std::optional<float> declaredRoot = {});

 private:
  std::unique_ptr<Sample> createUnanalyzedSample();
  std::unique_ptr<Sample> createSingleCycleSample();

  Resampler resampler_;
  float sourcePeak_ = 0;
  // The source, for as long as it is short enough to be a single cycle, and one chunk more.
  std::vector<float> firstFrames_;
  // Interleaved stereo at kSampleBaseRate.
  std::vector<float> baseFrames_;
};

}  // namespace sirocco
