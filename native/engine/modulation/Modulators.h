#pragma once

#include "dsp/Envelope.h"
#include "dsp/Random.h"
#include "dsp/SampleHold.h"
#include "engine/modulation/Glide.h"
#include "engine/modulation/ModulatedValues.h"

namespace sirocco {

// The control side of one voice: its note, its modulation sources and the parameter values that
// result. Every source keeps time, but only those in use are evaluated. Audio thread.
class Modulators {
 public:
  // Envelope 1 rises from `startLevel`; the others start from 0. The pitch glides from
  // `startNumber`, a note number.
  void start(const RenderContext& context, const Note& note, std::uint64_t seed, float startLevel,
             float startNumber);
  // Continues with `note`, without restarting anything. Keeps the velocity.
  void changeNote(const RenderContext& context, const Note& note);
  void advanceTick(const RenderContext& context);
  void release() { isReleased_ = true; }
  // Call after an edit has replaced `previous` with context.compiledPatch.
  void changeCompiledPatch(const RenderContext& context, const CompiledPatch& previous);

  float readSource(const RenderContext& context, int source) const;
  double getNoteFrequencyHz(const RenderContext& context) const;
  // Returns Envelope 1 times velocity, volume, CC7 and CC11.
  float getAmplitude(const RenderContext& context) const;
  // True once Envelope 1 has ended at level 0, or has ended and the note is released.
  bool isFinished(const RenderContext& context) const;

  const Note& getNote() const { return note_; }
  // Differs from the note's own number during a glide.
  float getGlideNumber() const { return static_cast<float>(glide_.getNumber()); }
  bool isReleased() const { return isReleased_; }
  const ModulatedValues& getValues() const { return values_; }
  float getEnvelopePosition(int index) const { return envelopes_[index].getPosition(); }
  double getLfoCycles(int index) const { return lfoCycles_[index]; }

 private:
  void closeGate(const RenderContext& context);
  Expression readExpression(const RenderContext& context) const;
  float readControllerGain(const RenderContext& context) const;
  bool isControllerRouted(const RenderContext& context, int controller) const;
  void smoothExpression(const RenderContext& context);
  float readLfo(const RenderContext& context, int index) const;
  float readSampleHoldInput(const RenderContext& context) const;
  bool isSampleHoldOnBeat(const RenderContext& context) const;
  double computeSampleHoldCycles(const RenderContext& context) const;
  void updateValues(const RenderContext& context);

  Note note_;
  bool isReleased_ = false;
  bool isGateOpen_ = false;  // Until the envelopes have been released.
  double ageSeconds_ = 0;
  Glide glide_;
  Expression expression_;
  float controllerGain_ = 1;
  Random random_;
  float noteRandom_ = 0;
  float noise_ = 0;
  std::array<Envelope, limits::kEnvelopeCount> envelopes_;
  std::array<double, limits::kLfoCount> lfoCycles_{};
  SampleHold sampleHold_;
  ModulatedValues values_;
};

}  // namespace sirocco
