#pragma once

#include <array>
#include <cstdint>

#include "dsp/Simd.h"
#include "dsp/grains/GrainParams.h"

// The 4-tap interpolator that reads a mip level.
namespace sirocco {

// The kernel's gain at DC.
inline constexpr float kKernelGain = 32768;

// Returns the kernel's relative gain at `frequency`, in cycles per frame of a level. Any thread.
double getKernelResponse(double frequency);

// Consecutive output frames of one grain.
struct KernelJob {
  // {left, right, left, right}, at the first frame and as its change per frame.
  Float4 gain;
  Float4 gainStep;
  const int16_t* levelFrames;
  // In frames of the level, as 32.32 fixed point.
  int64_t position;
  int64_t step;
  int16_t firstFrame;
  int16_t frameCount;
  // Whether the gain may move in steps of 4 frames.
  bool isGainStepped;
};

// Sums one run of grains. Jobs are rendered in batches, so that preparing them does not stall the
// inner loop and the next job's data can be fetched early. Audio thread.
class GrainKernel {
 public:
  void addJob(const KernelJob& job) {
    if (jobCount_ == kBatchSize) {
      renderJobs();
    }
    jobs_[jobCount_++] = job;
  }

  // Writes kGrainRunFrames frames, the sum of all jobs.
  void finish(float* left, float* right);

 private:
  static constexpr int kBatchSize = kMaxGrainCount + 8;

  void renderJobs();

  // Each frame holds two partial sums per channel, which finish adds once for all grains.
  std::array<Float4, kGrainRunFrames> mix_{};
  std::array<KernelJob, kBatchSize> jobs_;
  int jobCount_ = 0;
};

}  // namespace sirocco
