#pragma once

#include "dsp/DcBlocker.h"
#include "dsp/Limiter.h"
#include "dsp/effects/Chorus.h"
#include "dsp/effects/Delay.h"
#include "dsp/effects/Drive.h"
#include "dsp/effects/EffectSend.h"
#include "dsp/effects/Reverb.h"
#include "engine/modulation/ModulatedValues.h"

namespace sirocco {

// Drive, chorus, delay, reverb, DC blocker and limiter. It stops once the voices and the tails are
// silent, so an idle engine costs almost nothing and outputs exact zeros. Audio thread, except
// prepare.
class OutputChain {
 public:
  // Control thread. Stops the chain.
  void prepare(double sampleRate);

  void start(const ModulatedValues& values, const MusicalClock& clock);
  // Call once per tick while running.
  void update(const ModulatedValues& values, const MusicalClock& clock, bool hasInput);
  // `frames` lies within one tick.
  void process(std::span<StereoVector> frames);
  void clearTails();

  bool isRunning() const { return isRunning_; }
  // Returns each channel's peak, which falls by 29 dB a second.
  std::array<float, 2> getMeterPeak() const { return {meterPeak_[0], meterPeak_[1]}; }

 private:
  double sampleRate_ = 0;
  float meterDecay_ = 0;
  bool isRunning_ = false;
  int silentFrameCount_ = 0;
  int clearingFrameCount_ = 0;  // Counts down after clearTails.
  StereoVector tickPeak_{};
  StereoVector meterPeak_{};
  Drive drive_;
  EffectSend<Chorus> chorus_;
  EffectSend<Delay> delay_;
  EffectSend<Reverb> reverb_;
  DcBlocker dcBlocker_;
  Limiter limiter_;
};

}  // namespace sirocco
