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
  playhead_ = {};
  isFirstRun_ = true;
  scheduler_ = {};
  reader_.start(sampleRate_);
  grainCount_ = 0;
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
  for (const Grain& grain : std::span(grains_).first(grainCount_)) {
    if (grain.id > maxId || markerCount == markers.size()) {
      continue;
    }
    const double lengthFrames = grain.window.getLengthFrames();
    const double progress = 1 - grain.window.getRemainingFrames() / lengthFrames;
    const double position = sample_ == nullptr ? progress : grain.sourceSeconds / duration;
    const double spanSeconds = lengthFrames / sampleRate_ * playbackRatio_ * grain.pitchFactor;
    markers[markerCount++] = {.position = static_cast<float>(std::clamp(position, 0.0, 1.0)),
                              .pan = grain.pan,
                              .level = grain.level * grain.window.getValue(0),
                              .length = static_cast<float>(std::min(spanSeconds / duration, 1.0)),
                              .direction = grain.direction,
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
  const GrainFactory factory(params, sample_, sampleRate_, playhead_);
  startGrains(params, factory);
  isFirstRun_ = false;

  if (sample_ != nullptr) {
    reader_.renderRun(*sample_, factory.getPlaybackRatio(), getGrains(), run_);
  } else {
    run_ = {};
  }
  injector_.addRun(params, getGrains(), run_);

  advanceGrains();
  playPosition_ = static_cast<float>(factory.getPosition(0));
  playbackRatio_ = factory.getPlaybackRatio();
  grainPitch_ = params.grainPitch;
  playhead_ = factory.getPlayhead(kGrainRunFrames / sampleRate_);
}

void GrainCloud::startGrains(const GrainParams& params, const GrainFactory& factory) {
  overlap_ = std::min<double>(factory.getUncappedOverlap(), params.grainCount);
  const GrainScheduler::Timing timing{sampleRate_ / params.grainRate,
                                      overlap_ / factory.getUncappedOverlap(), params.rateRandom};
  if (isFirstRun_) {
    // The grains that would still sound had the note begun earlier, so the attack is the
    // envelope's.
    for (int index = static_cast<int>(std::ceil(overlap_)) - 1; index > 0; --index) {
      const Grain grain =
          factory.createGrain(-index * timing.intervalFrames / timing.acceptedFraction, random_);
      if (grain.window.getRemainingFrames() > 0) {
        addGrain(grain);
      }
    }
  }
  scheduler_.scheduleRun(timing, random_, [&](double onsetFrame) {
    const bool isBelowCap = isBelowGrainCap(onsetFrame, params.grainCount);
    if (isBelowCap) {
      addGrain(factory.createGrain(onsetFrame, random_));
    }
    return isBelowCap;
  });
}

bool GrainCloud::isBelowGrainCap(double frame, int maxGrainCount) const {
  // A grain that ends on the onset, but for rounding, does not count toward the cap.
  constexpr double kToleranceFrames = 0.01;
  const double endFrame = std::min<double>(frame + kToleranceFrames, kGrainRunFrames);
  const auto isSounding = [&](const Grain& grain) {
    return grain.window.getRemainingFrames() > endFrame;
  };
  return grainCount_ < kGrainCapacity &&
         std::count_if(grains_.begin(), grains_.begin() + grainCount_, isSounding) < maxGrainCount;
}

void GrainCloud::addGrain(const Grain& grain) {
  // The golden ratio's multiples fill an interval most evenly.
  constexpr uint32_t kIdStep = 0x9e3779b9;
  grains_[grainCount_] = grain;
  grains_[grainCount_++].id = static_cast<float>(nextId_) * 0x1p-32f;
  nextId_ += kIdStep;
}

void GrainCloud::advanceGrains() {
  const std::span<Grain> grains = getGrains();
  for (Grain& grain : grains) {
    grain.window.advanceRun();
  }
  // Removal keeps the order, so that grains at one position read neighboring memory in turn.
  const auto hasEnded = [](const Grain& grain) { return grain.window.getRemainingFrames() <= 0; };
  grainCount_ =
      static_cast<int>(std::remove_if(grains.begin(), grains.end(), hasEnded) - grains.begin());
}

}  // namespace sirocco
