#pragma once

#include "dsp/Filter.h"

namespace sirocco {

struct FilterPairParams {
  std::array<FilterParams, 2> filters;
  bool isParallel = false;
};

// A voice's two filters, in series or summed at half gain. Audio thread.
class FilterPair {
 public:
  void start(const FilterPairParams& params, double sampleRate) {
    switchStep_ = static_cast<float>(kTickFrames / (sampleRate * kSwitchSeconds));
    parallelAmount_.jumpTo(getParallelTarget(params));
    filters_[0].start(params.filters[0], sampleRate, switchStep_);
    filters_[1].start(params.filters[1], sampleRate, switchStep_);
  }

  void process(const FilterPairParams& params, TickBuffer& frames) {
    filters_[0].update(params.filters[0]);
    filters_[1].update(params.filters[1]);
    const float previousAmount = parallelAmount_.getTarget();
    parallelAmount_.rampTo(moveToward(previousAmount, getParallelTarget(params), switchStep_));
    if (previousAmount == 0 && parallelAmount_.getTarget() == 0) {
      FilterStage::processCascade({filters_[0].getStage(0), filters_[0].getStage(1),
                                   filters_[1].getStage(0), filters_[1].getStage(1)},
                                  frames);
    } else {
      processBlend(frames);
    }
  }

 private:
  static constexpr double kSwitchSeconds = 0.01;

  // With one filter off the other is alone, rather than mixed with the dry signal.
  static float getParallelTarget(const FilterPairParams& params) {
    return params.isParallel && params.filters[0].isEnabled && params.filters[1].isEnabled ? 1 : 0;
  }

  // Any routing from serial (0) to parallel (1), so that a change crossfades.
  void processBlend(TickBuffer& frames) {
    TickBuffer firstOutput = frames;
    filters_[0].process(firstOutput);
    TickRamp inputAmount = parallelAmount_;
    for (int index = 0; index < kTickFrames; ++index) {
      frames[index] = interpolate(firstOutput[index], frames[index], inputAmount.advance());
    }
    filters_[1].process(frames);
    TickRamp outputAmount = parallelAmount_;
    for (int index = 0; index < kTickFrames; ++index) {
      frames[index] = interpolate(frames[index], firstOutput[index], 0.5f * outputAmount.advance());
    }
  }

  std::array<Filter, 2> filters_;
  TickRamp parallelAmount_;
  float switchStep_ = 1;
};

}  // namespace sirocco
