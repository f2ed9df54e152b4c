#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "dsp/Sample.h"
#include "dsp/grains/GrainFactory.h"
#include "dsp/grains/GrainInjector.h"
#include "dsp/grains/GrainParams.h"
#include "dsp/grains/GrainPool.h"
#include "dsp/grains/GrainScheduler.h"
#include "dsp/grains/SampleReader.h"

namespace sirocco {

// What the display draws of a grain.
struct GrainMarker {
  float position;   // 0..1 in the sample; with no sample, equal to progress
  float pan;        // -1..1
  float level;      // 0..1, window included
  float length;     // The share of the sample that the whole grain reads
  float direction;  // 1 or -1
  float pitch;      // Semitones from the voice's note
  float id;         // 0..1, constant for the grain's life
  float progress;   // 0 at the onset, 1 at the end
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
  // at a grainLevel of 1 and a sampleGainDb of 0. `params` is read once per kGrainRunFrames. Audio
  // thread.
  void render(const GrainParams& params, float* left, float* right, int frameCount);

  // Audio thread.
  int getGrainCount() const { return static_cast<int>(pool_.getGrains().size()); }

  // Returns the position with scan, 0..1 in the sample. Audio thread.
  float getPlayPosition() const { return playPosition_; }

  // Fills `markers` with an even selection of the grains and returns their count. The selection
  // is by id, so it keeps the same grains from call to call. Audio thread.
  int getMarkers(std::span<GrainMarker> markers) const;

 private:
  void renderRun(const GrainParams& params);
  void renderSampleRun(const GrainParams& params);
  void startGrains(const GrainParams& params, const GrainFactory& factory);

  double sampleRate_ = 0;
  const Sample* sample_ = nullptr;
  Random random_;
  bool isFirstRun_ = true;
  Scanner scanner_;
  OnsetLock onsetLock_;
  VoicePhase phase_;
  GrainScheduler scheduler_;
  SampleReader reader_;
  GrainInjector injector_;
  GrainPool pool_;
  StereoRun run_{};
  int runReadIndex_ = kGrainRunFrames;
  // The values of the last run, for the display.
  float playPosition_ = 0;
  float grainPitch_ = 0;
  double playbackRatio_ = 1;
  double overlap_ = 0;
};

}  // namespace sirocco
