#include "engine/modulation/Modulators.h"

#include "engine/voice/DspParams.h"

namespace sirocco {
namespace {

constexpr float kCenterNote = 60;
// An amount of 50 on a cutoff, whose knob spans 120 semitones, then tracks the keyboard.
constexpr float kNoteNumberSpan = 60;
// A tap whose note-on and note-off arrive in one block would otherwise be silent.
constexpr double kMinGateSeconds = 0.005;
constexpr float kSettledExpression = 1e-5f;
// About the interval between two touch events, so that a finger's bend has no steps.
constexpr double kTouchBendSeconds = 0.01;

double getGlideSeconds(const RenderContext& context) {
  return context.baseValues[param::kGlideMs] / 1000.0;
}

// Interpolates the tuning between the two nearest keys.
double getSemitonesFromA4(const CompiledPatch& patch, double number) {
  const auto lowerNote = static_cast<int>(number);
  const int upperNote = std::min(lowerNote + 1, kMidiNoteCount - 1);
  return std::lerp(patch.semitonesFromA4[lowerNote], patch.semitonesFromA4[upperNote],
                   number - lowerNote);
}

float smoothExpressionValue(float value, float target, float smoothing) {
  const float next = interpolate(value, target, smoothing);
  // Rounding can stall a slow smoother just short of its target.
  return next == value || std::abs(target - next) < kSettledExpression ? target : next;
}

}  // namespace

void Modulators::start(const RenderContext& context, const Note& note, std::uint64_t seed,
                       float startLevel, float startNumber) {
  note_ = note;
  glide_ = Glide(startNumber);
  glide_.moveTo(note.number, getGlideSeconds(context) / context.timing.tickSeconds);
  isReleased_ = false;
  isGateOpen_ = true;
  ageSeconds_ = 0;
  random_ = Random(seed);
  noteRandom_ = random_.nextBipolar();
  noise_ = random_.nextBipolar();
  envelopes_ = {Envelope(startLevel), Envelope(), Envelope(), Envelope()};
  lfoCycles_ = {};
  values_.start(context, context.compiledPatch->voiceMatrix);
  values_.setOwnPosition(context, context.compiledPatch->voiceMatrix, note.position);
  // No smoothing from the previous note: senders set a channel's controllers before note-on.
  expression_ = readExpression(context);
  controllerGain_ = readControllerGain(context);
  sampleHold_ = SampleHold();  // What an S&H that samples itself reads below.
  sampleHold_ = SampleHold(readSampleHoldInput(context),
                           isSampleHoldOnBeat(context) ? computeSampleHoldCycles(context) : 0);
  updateValues(context);
}

void Modulators::changeNote(const RenderContext& context, const Note& note) {
  if (note.number != note_.number) {
    const bool isBend = note.keyId == note_.keyId && (note.number != std::floor(note.number) ||
                                                      note_.number != std::floor(note_.number));
    const double seconds = isBend ? kTouchBendSeconds : getGlideSeconds(context);
    glide_.moveTo(note.number, seconds / context.timing.tickSeconds);
  }
  const float velocity = note_.velocity;
  note_ = note;
  note_.velocity = velocity;
  values_.setOwnPosition(context, context.compiledPatch->voiceMatrix, note.position);
}

void Modulators::advanceTick(const RenderContext& context) {
  if (isGateOpen_ && isReleased_ && ageSeconds_ >= kMinGateSeconds) {
    closeGate(context);
  }
  const double seconds = context.timing.tickSeconds;
  ageSeconds_ += seconds;
  const double beats = seconds * context.clock.getBeatsPerSecond();
  for (int index = 0; index < limits::kEnvelopeCount; ++index) {
    const bool isSynced = values_.isOn(kEnvelopeAddresses[index].sync);
    envelopes_[index].advance(context.compiledPatch->envelopes[index], isSynced ? beats : seconds,
                              isSynced);
    envelopes_[index].decayEditOffset(context.timing.knobSmoothing);
  }
  for (int index = 0; index < limits::kLfoCount; ++index) {
    // Following the free LFO lets `retrigger` turn on under a held note without a jump.
    lfoCycles_[index] =
        isLfoFree(context, index)
            ? context.freeLfos[index].cycles
            : lfoCycles_[index] + seconds * getLfoRateHz(values_, index, context.clock);
  }
  noise_ = random_.nextBipolar();
  glide_.advanceTick();
  smoothExpression(context);
  sampleHold_.moveClock(computeSampleHoldCycles(context),
                        [&] { return readSampleHoldInput(context); });
  updateValues(context);
}

void Modulators::closeGate(const RenderContext& context) {
  isGateOpen_ = false;
  for (int index = 0; index < limits::kEnvelopeCount; ++index) {
    envelopes_[index].release(context.compiledPatch->envelopes[index]);
  }
}

void Modulators::changeCompiledPatch(const RenderContext& context, const CompiledPatch& previous) {
  for (int index = 0; index < limits::kEnvelopeCount; ++index) {
    envelopes_[index].changeTable(previous.envelopes[index],
                                  context.compiledPatch->envelopes[index]);
  }
}

float Modulators::readSource(const RenderContext& context, int source) const {
  switch (source) {
    case source::kEnv1:
    case source::kEnv2:
    case source::kEnv3:
    case source::kEnv4: {
      const int index = source - source::kEnv1;
      return envelopes_[index].getLevel(context.compiledPatch->envelopes[index]);
    }
    case source::kLfo1:
    case source::kLfo2:
      return readLfo(context, source - source::kLfo1);
    case source::kSh:
      return sampleHold_.getValue();
    case source::kNoise:
      return noise_;
    case source::kNoteRandom:
      return noteRandom_;
    case source::kNoteNumber:
      return std::min((getGlideNumber() - kCenterNote) / kNoteNumberSpan, 1.0f);
    case source::kVelocity:
      return note_.velocity;
    case source::kModwheel:
      return context.midi.getControllerValue(note_, cc::kModWheel);
    case source::kPressure:
      return expression_.pressure;
    case source::kPitchBend:
      return expression_.bend;
    case source::kTimbre:
      return expression_.timbre;
    default:
      return context.midi.getControllerValue(note_, source - source::kFirstController);
  }
}

double Modulators::getNoteFrequencyHz(const RenderContext& context) const {
  const double semitones = getSemitonesFromA4(*context.compiledPatch, glide_.getNumber()) +
                           expression_.bendSemitones + values_[param::kFineTuneCents] / 100.0;
  return context.settings.aRefHz * std::exp2(semitones / 12);
}

float Modulators::getAmplitude(const RenderContext& context) const {
  const float velocityGain = interpolate(1.0f, note_.velocity, values_[param::kVelocityAmount]);
  return readSource(context, source::kEnv1) * velocityGain * values_[param::kVolume] *
         controllerGain_;
}

bool Modulators::isFinished(const RenderContext& context) const {
  return envelopes_[0].isFinished(context.compiledPatch->envelopes[0]) &&
         (isReleased_ || readSource(context, source::kEnv1) == 0);
}

Expression Modulators::readExpression(const RenderContext& context) const {
  return context.midi.getExpression(note_, values_[param::kPitchBendRange],
                                    context.settings.pbOverride);
}

float Modulators::readControllerGain(const RenderContext& context) const {
  const ControllerGains gains = context.midi.getGains(note_);
  const auto selectGain = [&](int controller, float gain) {
    return gain == 1 || isControllerRouted(context, controller) ? 1 : gain;
  };
  return selectGain(cc::kVolume, gains.volume) * selectGain(cc::kExpression, gains.expression);
}

bool Modulators::isControllerRouted(const RenderContext& context, int controller) const {
  const auto hasRoute = [&](int source) {
    return context.compiledPatch->voiceMatrix.hasSource(source) ||
           context.compiledPatch->globalMatrix.hasSource(source);
  };
  const int source = source::kFirstController + controller;
  return hasRoute(source) ||
         (values_.getInteger(param::kShSource) == source && hasRoute(source::kSh));
}

// Bend and timbre as sources are smoothed by the matrix.
void Modulators::smoothExpression(const RenderContext& context) {
  const Expression target = readExpression(context);
  expression_ = {
      smoothExpressionValue(expression_.bendSemitones, target.bendSemitones,
                            context.timing.knobSmoothing),
      target.bend,
      smoothExpressionValue(expression_.pressure, target.pressure, context.pressureSmoothing),
      target.timbre};
  controllerGain_ = smoothExpressionValue(controllerGain_, readControllerGain(context),
                                          context.timing.knobSmoothing);
}

float Modulators::readLfo(const RenderContext& context, int index) const {
  if (isLfoFree(context, index)) {
    return evaluateLfo(context.freeLfos[index].shape, context.freeLfos[index].cycles);
  }
  return evaluateLfo(createLfoShape(values_, index), lfoCycles_[index]);
}

float Modulators::readSampleHoldInput(const RenderContext& context) const {
  return readSource(context, values_.getInteger(param::kShSource));
}

// Without a playing host or MIDI clock there is no audible beat, so the clock counts from note-on.
bool Modulators::isSampleHoldOnBeat(const RenderContext& context) const {
  return values_.isOn(param::kShSync) && context.clock.isTransportPlaying();
}

// Returns the clock's position at the end of the next tick.
double Modulators::computeSampleHoldCycles(const RenderContext& context) const {
  const double divisionBeats = values_.getBeats(param::kShDivision);
  if (isSampleHoldOnBeat(context)) {
    return context.clock.getBeatPosition(kTickFrames) / divisionBeats;
  }
  const double rateHz = values_.isOn(param::kShSync)
                            ? context.clock.getBeatsPerSecond() / divisionBeats
                            : values_[param::kShRateHz];
  return sampleHold_.getCycles() + rateHz * context.timing.tickSeconds;
}

void Modulators::updateValues(const RenderContext& context) {
  values_.update(context, context.compiledPatch->voiceMatrix,
                 [&](int source) { return readSource(context, source); });
}

}  // namespace sirocco
