#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "dsp/grains/GrainKernel.h"

namespace sirocco {

// Grains that read one level at one speed, a whole number of frames apart, all use the same filter
// taps. Such grains are mixed first and interpolated once, which halves their cost. Lives for one
// run, on the audio thread.
class GrainPremixer {
 public:
  // Takes the jobs that are a whole number of frames from `position`. The arguments are those of a
  // KernelJob.
  GrainPremixer(const int16_t* levelFrames, int64_t position, int64_t step);

  // Takes `job` if it can be premixed. At most one job per grain.
  bool tryAddJob(const KernelJob& job) {
    const auto fractionError =
        static_cast<int32_t>(static_cast<uint32_t>(job.position) - fraction_);
    if (job.step != step_ || job.levelFrames != levelFrames_ || job.frameCount != kGrainRunFrames ||
        fractionError < -kMaxFractionError || fractionError > kMaxFractionError) {
      return false;
    }
    jobs_[jobCount_++] = job;
    return true;
  }

  // Adds the sum of the jobs to `kernel`, which must finish while this object lives.
  void flush(GrainKernel& kernel);

 private:
  // 1/65536 of a frame, far below the resolution of the kernel's table.
  static constexpr int32_t kMaxFractionError = 1 << 16;
  // Above the highest step at which a level is read without aliasing.
  static constexpr int kMaxStep = 3;
  static constexpr int kMaxFrameCount = kMaxStep * kGrainRunFrames + 8;

  // Four consecutive frames of a level.
  struct FrameGroup {
    Float4 left;
    Float4 right;
  };
  using Mix = std::array<FrameGroup, kMaxFrameCount / 4>;

  const int16_t* getFirstFrame(const KernelJob& job) const;
  void mixJobs(std::span<FrameGroup> mix) const;
  float quantizeMix(std::span<const FrameGroup> mix);

  // Null if the step is out of range, so that no job matches.
  const int16_t* levelFrames_;
  uint32_t fraction_;
  int64_t step_;
  std::array<KernelJob, kMaxPooledGrainCount> jobs_;
  int jobCount_ = 0;
  // The mix, in the format of a level.
  std::array<int16_t, 2 * kMaxFrameCount> mixedFrames_;
};

}  // namespace sirocco
