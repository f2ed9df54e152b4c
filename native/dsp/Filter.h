#pragma once

#include "dsp/FilterStage.h"

namespace sirocco {

// In the option order of parameters.json.
enum class FilterType { kLowpass, kHighpass, kBandpass, kNotch };

struct FilterParams {
  bool isEnabled = true;
  FilterType type = FilterType::kLowpass;
  bool hasFourPoles = false;
  float cutoffHz = 20000;
  float resonance = 0;

  bool operator==(const FilterParams&) const = default;
};

// A 2- or 4-pole multimode filter, Butterworth at zero resonance. Changes of type, pole count
// and isEnabled crossfade. Audio thread.
class Filter {
 public:
  // `switchStep` is the fraction of a crossfade that one tick covers.
  void start(const FilterParams& params, double sampleRate, float switchStep);
  // Call once per tick; then call process, or process the two stages in a longer cascade.
  void update(const FilterParams& params);
  void process(TickBuffer& frames) {
    FilterStage::processCascade({getStage(0), getStage(1)}, frames);
  }
  FilterStage* getStage(int index) { return &stages_[index]; }

 private:
  void moveSwitches(float maxStep);
  void setStageTargets();

  FilterParams params_;
  float radiansPerHz_ = 0;
  float switchStep_ = 1;
  bool isSwitching_ = false;
  float fourPoleAmount_ = 0;
  std::array<FilterMix, 2> mixes_;
  std::array<FilterStage, 2> stages_;
};

}  // namespace sirocco
