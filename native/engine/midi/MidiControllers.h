#pragma once

namespace sirocco {

inline constexpr float kMaxMidiValue = 127;

// MIDI 1.0 controller numbers.
namespace cc {

enum Number {
  kModWheel = 1,
  kDataEntryMsb = 6,
  kVolume = 7,
  kExpression = 11,
  kFirstLsb = 32,  // 32 to 63 carry the low seven bits of 0 to 31.
  kDataEntryLsb = 38,
  kSustain = 64,
  kSostenuto = 66,
  kTimbre = 74,
  kVelocityPrefix = 88,
  kDataIncrement = 96,
  kNrpnLsb = 98,
  kNrpnMsb = 99,
  kRpnLsb = 100,
  kRpnMsb = 101,
  kAllSoundOff = 120,
  kResetAllControllers = 121,
  kAllNotesOff = 123,  // 124 to 127 end notes too.
};

constexpr bool isLsb(int controller) { return controller / kFirstLsb == 1; }

// Data entry, and the selection of the RPN or NRPN that it sets.
constexpr bool isParameterNumberMessage(int controller) {
  return controller == kDataEntryMsb || controller == kDataEntryLsb ||
         (controller >= kDataIncrement && controller <= kRpnMsb);
}

}  // namespace cc
}  // namespace sirocco
