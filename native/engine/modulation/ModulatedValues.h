#pragma once

#include "engine/RenderContext.h"

namespace sirocco {

// The parameter values of one voice, or of the effects: each knob position plus its modulation,
// smoothed and clamped. A tick visits only the parameters that are modulated or still moving.
//
// A position is the sum of two smoothed parts. Knobs and MIDI controllers arrive in steps and are
// smoothed over 5 ms; envelopes, LFOs and S&H must keep their timing, and get 0.7 ms.
// Audio thread.
class ModulatedValues {
 public:
  // Jumps to the unmodulated values. The first update after it is not smoothed.
  void start(const RenderContext& context, const ModMatrix& matrix);

  // Replaces the Position knob with a touch's own position; routes still add to it.
  void setOwnPosition(const RenderContext& context, const ModMatrix& matrix,
                      std::optional<float> position);

  // Smooths the next update like a knob's move, since its sources are about to jump.
  void expectSourceJump() { isJumpExpected_ = true; }

  // Advances one tick. `readSource(int source)` is called once for each source in use.
  template <typename ReadSource>
  void update(const RenderContext& context, const ModMatrix& matrix, ReadSource readSource) {
    resetTargets(context, matrix);
    int source = -1;
    float sourceValue = 0;
    for (const ModRoute& route : matrix.routes) {
      if (route.source != source) {
        source = route.source;
        sourceValue = readSource(source);
      }
      Smoother& smoother = smoothers_[route.destination];
      (route.isSmoothed ? smoother.knobTarget : smoother.modulatorTarget) +=
          route.amount * sourceValue;
    }
    approachTargets(context, matrix);
  }

  float operator[](int address) const { return values_[address]; }
  bool isOn(int address) const { return values_[address] != 0; }
  int getInteger(int address) const { return static_cast<int>(values_[address]); }
  double getBeats(int divisionAddress) const { return kDivisionBeats[getInteger(divisionAddress)]; }
  float getPosition(int address) const { return smoothers_[address].position; }

 private:
  struct Smoother {
    float knobTarget = 0;
    float knob = 0;
    float modulatorTarget = 0;
    float modulator = 0;
    float position = 0;
  };

  float getKnobPosition(const RenderContext& context, int address) const;
  void resetTargets(const RenderContext& context, const ModMatrix& matrix);
  void approachTargets(const RenderContext& context, const ModMatrix& matrix);
  void findMovingParameters(const RenderContext& context, const ModMatrix& matrix);

  ParameterValues values_ = getDefaultValues();
  std::array<Smoother, kParameterCount> smoothers_{};
  std::array<int, kParameterCount> movingAddresses_{};
  int movingCount_ = 0;
  std::optional<float> ownPosition_;
  std::uint32_t baseVersion_ = 0;
  std::uint32_t compiledPatchVersion_ = 0;
  bool isStarting_ = false;
  bool isJumpExpected_ = false;
};

}  // namespace sirocco
