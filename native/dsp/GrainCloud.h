#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "dsp/GrainFactory.h"
#include "dsp/GrainInjector.h"
#include "dsp/GrainParams.h"
#include "dsp/GrainScheduler.h"
#include "dsp/Sample.h"
#include "dsp/SampleReader.h"

namespace sirocco {

struct GrainMarker {
  float position;  // 0..1 in the sample
  float pan;       // -1..1
  float level;     // 0..1, window included
};

// The grains of one voice. It owns no heap memory, so a copy continues the same sound.
class GrainCloud {
 public:
  // Control thread, while no render runs. `sampleRate` is 1 kHz to 768 kHz.
  void prepare(double sampleRate);

  // Drops all grains and starts a note. `sample` may be null; otherwise it must outlive every
  // later call up to the next start. The sound begins mid-window at full level, so the caller
  // fades it in. Audio thread.
  void start(const Sample* sample, uint64_t seed);

  // Overwrites `left` and `right` with the next `frameCount` frames (any count), with peaks near 1
  // at a grainLevel of 1. `params` is read once per kGrainRunFrames. Audio thread.
  void render(const GrainParams& params, float* left, float* right, int frameCount);

  // Audio thread.
  int getGrainCount() const { return grainCount_; }

  // Returns the position with scan, 0..1. Audio thread.
  float getPlayPosition() const { return playPosition_; }

  // Fills `markers` with an even selection of the grains and returns their count. Audio thread.
  int getMarkers(std::span<GrainMarker> markers) const;

 private:
  // Grains that end during a run keep their slot until the run is rendered.
  static constexpr int kGrainCapacity = kMaxGrainCount + 28;

  void renderRun(const GrainParams& params);
  void startGrains(const GrainParams& params, const GrainFactory& factory);
  bool isBelowGrainCap(double frame, int maxGrainCount) const;
  void advanceGrains();
  std::span<Grain> getGrains() { return std::span(grains_).first(grainCount_); }

  double sampleRate_ = 0;
  const Sample* sample_ = nullptr;
  Random random_;
  Playhead playhead_;
  float playPosition_ = 0;
  bool isFirstRun_ = true;
  GrainScheduler scheduler_;
  SampleReader reader_;
  GrainInjector injector_;
  std::array<Grain, kGrainCapacity> grains_{};
  int grainCount_ = 0;
  StereoRun run_{};
  int runReadIndex_ = kGrainRunFrames;
};

}  // namespace sirocco
