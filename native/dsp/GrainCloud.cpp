#include "dsp/GrainCloud.h"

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
  const int markerCount = std::min(grainCount_, static_cast<int>(markers.size()));
  for (int index = 0; index < markerCount; ++index) {
    const Grain& grain = grains_[index * grainCount_ / markerCount];
    const double position =
        sample_ == nullptr ? 1 - grain.window.getRemainingFrames() / grain.window.getLengthFrames()
                           : grain.sourceSeconds / sample_->getDurationSeconds();
    markers[index] = {static_cast<float>(std::clamp(position, 0.0, 1.0)), grain.pan,
                      grain.level * grain.window.getValue(0)};
  }
  return markerCount;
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
  playhead_ = factory.getPlayhead(kGrainRunFrames / sampleRate_);
}

void GrainCloud::startGrains(const GrainParams& params, const GrainFactory& factory) {
  const double overlap = std::min<double>(factory.getUncappedOverlap(), params.grainCount);
  const GrainScheduler::Timing timing{sampleRate_ / params.grainRate,
                                      overlap / factory.getUncappedOverlap(), params.rateRandom};
  if (isFirstRun_) {
    // The grains that would still sound had the note begun earlier, so the attack is the
    // envelope's.
    for (int index = static_cast<int>(std::ceil(overlap)) - 1; index > 0; --index) {
      const Grain grain =
          factory.createGrain(-index * timing.intervalFrames / timing.acceptedFraction, random_);
      if (grain.window.getRemainingFrames() > 0) {
        grains_[grainCount_++] = grain;
      }
    }
  }
  scheduler_.scheduleRun(timing, random_, [&](double onsetFrame) {
    const bool isBelowCap = isBelowGrainCap(onsetFrame, params.grainCount);
    if (isBelowCap) {
      grains_[grainCount_++] = factory.createGrain(onsetFrame, random_);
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
