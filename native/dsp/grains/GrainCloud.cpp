#include "dsp/grains/GrainCloud.h"

#include <algorithm>
#include <cmath>

namespace sirocco {

void GrainCloud::prepare(double sampleRate) {
  sampleRate_ = sampleRate;
  injector_.prepare(sampleRate);
  start(nullptr, 0);
}

void GrainCloud::start(const Sample* sample, uint64_t seed) {
  sample_ = sample;
  random_ = Random(seed);
  scanner_ = {};
  onsetLock_ = {};
  phase_ = {};
  isFirstRun_ = true;
  scheduler_ = {};
  reader_.start(sampleRate_);
  pool_.clear();
  runReadIndex_ = kGrainRunFrames;
}

void GrainCloud::render(const GrainParams& params, float* left, float* right, int frameCount) {
  for (int frame = 0; frame < frameCount;) {
    if (runReadIndex_ == kGrainRunFrames) {
      renderRun(params);
      runReadIndex_ = 0;
    }
    const int copyCount = std::min(frameCount - frame, kGrainRunFrames - runReadIndex_);
    std::copy_n(&run_.left[runReadIndex_], copyCount, left + frame);
    std::copy_n(&run_.right[runReadIndex_], copyCount, right + frame);
    runReadIndex_ += copyCount;
    frame += copyCount;
  }
}

int GrainCloud::getMarkers(std::span<GrainMarker> markers) const {
  const double maxId = static_cast<double>(markers.size()) / std::ceil(overlap_);
  const double duration = sample_ == nullptr ? INFINITY : sample_->getDurationSeconds();
  size_t markerCount = 0;
  for (const Grain& grain : pool_.getGrains()) {
    if (grain.id > maxId || markerCount == markers.size()) {
      continue;
    }
    const double lengthFrames = grain.window.getLengthFrames();
    const double progress = 1 - grain.window.getRemainingFrames() / lengthFrames;
    const double position = sample_ == nullptr ? progress : grain.head.seconds / duration;
    const double spanSeconds = lengthFrames / sampleRate_ * playbackRatio_ * grain.getSpeedFactor();
    markers[markerCount++] = {.position = static_cast<float>(std::clamp(position, 0.0, 1.0)),
                              .pan = grain.pan,
                              .level = grain.level * std::min(grain.window.getValue(0), 1.0f),
                              .length = static_cast<float>(std::min(spanSeconds / duration, 1.0)),
                              .direction = grain.head.direction,
                              .pitch = grainPitch_ + 12 * std::log2(grain.pitchFactor),
                              .id = grain.id,
                              .progress = static_cast<float>(progress)};
  }
  return static_cast<int>(markerCount);
}

void GrainCloud::renderRun(const GrainParams& params) {
  if (isFirstRun_) {
    injector_.start(params, random_.nextBits());
  }
  pool_.thinOut(params.grainCount);
  if (sample_ != nullptr) {
    renderSampleRun(params);
  } else {
    const GrainFactory factory(params, nullptr, sampleRate_);
    startGrains(params, factory);
    run_ = {};
    playPosition_ = params.position;
  }
  injector_.addRun(params, pool_.getGrains(), run_);
  pool_.advanceRun();
  grainPitch_ = params.grainPitch;
  isFirstRun_ = false;
}

void GrainCloud::renderSampleRun(const GrainParams& params) {
  const double runSeconds = kGrainRunFrames / sampleRate_;
  scanner_.beginRun(params, sample_->getDurationSeconds(), runSeconds);
  const Transposer transposer(params, *sample_);
  const PlaybackRun run{params, *sample_, scanner_, transposer, runSeconds};
  const GrainPlacer placer(run, onsetLock_, phase_);
  const GrainFactory factory(params, &placer, sampleRate_);

  onsetLock_.beginRun(run, factory.getOverlap(), isFirstRun_);
  startGrains(params, factory);
  phase_ = placer.getNextPhase();
  onsetLock_.steerGrains(run, pool_.getGrains());
  reader_.renderRun(run, pool_.getGrains(), run_);

  playPosition_ = static_cast<float>(scanner_.getSeconds(0) / sample_->getDurationSeconds());
  playbackRatio_ = transposer.getPlaybackRatio();
}

void GrainCloud::startGrains(const GrainParams& params, const GrainFactory& factory) {
  overlap_ = factory.getOverlap();
  const bool isSynced = params.grainIntervalBeats > 0;
  const GrainScheduler::Timing timing{sampleRate_ / params.getGrainRate(),
                                      overlap_ / factory.getUncappedOverlap(),
                                      isSynced ? 0 : params.rateRandom};
  if (isSynced && params.beatTime.isHostPlaying) {
    scheduler_.lockToGrid(timing, params.beatTime.position / params.grainIntervalBeats);
  }
  const auto startGrain = [&](double onsetFrame) {
    pool_.add(factory.createGrain(onsetFrame, pool_.getNextId(), random_));
  };
  if (isFirstRun_) {
    // The grains that would still sound had the note begun earlier, so the attack is the
    // envelope's. Only a host's grid delays the first onset.
    const double firstOnsetFrame = scheduler_.getNextOnsetFrame(timing);
    const int earlierCount = static_cast<int>(std::ceil(overlap_)) - (firstOnsetFrame > 0 ? 0 : 1);
    for (int index = earlierCount; index > 0; --index) {
      startGrain(firstOnsetFrame - index * timing.intervalFrames / timing.acceptedFraction);
    }
  }
  scheduler_.scheduleRun(timing, random_, [&](double onsetFrame) {
    const bool isBelowCap = pool_.isBelowCap(onsetFrame, params.grainCount);
    if (isBelowCap) {
      startGrain(onsetFrame);
    }
    return isBelowCap;
  });
}

}  // namespace sirocco
