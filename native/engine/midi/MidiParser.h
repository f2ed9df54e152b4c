#pragma once

#include <cstdint>
#include <optional>

namespace sirocco {

struct MidiMessage {
  enum Type : std::uint8_t {
    kNoteOff = 0x80,
    kNoteOn = 0x90,
    kPolyPressure = 0xA0,
    kControlChange = 0xB0,
    kProgramChange = 0xC0,
    kChannelPressure = 0xD0,
    kPitchBend = 0xE0,
    kSongPosition = 0xF2,
    kPortClosed = 0xF4,  // Undefined in MIDI, so the parser never produces it.
    kTimingClock = 0xF8,
    kStart = 0xFA,
    kContinue = 0xFB,
    kStop = 0xFC,
    kSystemReset = 0xFF,
  };

  bool isClockMessage() const {
    return type == kSongPosition || type == kTimingClock || (type >= kStart && type <= kStop);
  }
  int get14BitValue() const { return data1 + 128 * data2; }

  Type type = kNoteOff;
  std::uint8_t channel = 0;  // 0 to 15.
  std::uint8_t data1 = 0;
  std::uint8_t data2 = 0;
};

// Assembles messages from the MIDI 1.0 byte stream of one port. One thread at a time.
class MidiParser {
 public:
  // Returns a message when `byte` completes one.
  std::optional<MidiMessage> parseByte(std::uint8_t byte) {
    if (byte >= kFirstRealTimeStatus) {  // May interrupt a message, which then continues.
      const MidiMessage message{static_cast<MidiMessage::Type>(byte)};
      const bool isUsed = message.isClockMessage() || byte == MidiMessage::kSystemReset;
      return isUsed ? std::optional(message) : std::nullopt;
    }
    if (byte >= kFirstStatus) {
      // SysEx and the other system common messages clear running status, which discards their
      // data bytes.
      runningStatus_ = byte < kFirstSystemStatus || byte == MidiMessage::kSongPosition ? byte : 0;
      hasData1_ = false;
      return std::nullopt;
    }
    return runningStatus_ != 0 ? parseDataByte(byte) : std::nullopt;
  }

 private:
  static constexpr std::uint8_t kFirstStatus = 0x80;
  static constexpr std::uint8_t kFirstSystemStatus = 0xF0;
  static constexpr std::uint8_t kFirstRealTimeStatus = 0xF8;

  std::optional<MidiMessage> parseDataByte(std::uint8_t byte) {
    const auto type = static_cast<MidiMessage::Type>(runningStatus_ & 0xF0);
    const auto channel = static_cast<std::uint8_t>(runningStatus_ & 0x0F);
    if (type == MidiMessage::kProgramChange || type == MidiMessage::kChannelPressure) {
      return MidiMessage{type, channel, byte, 0};
    }
    hasData1_ = !hasData1_;
    if (hasData1_) {
      data1_ = byte;
      return std::nullopt;
    }
    if (runningStatus_ == MidiMessage::kSongPosition) {
      runningStatus_ = 0;
      return MidiMessage{MidiMessage::kSongPosition, 0, data1_, byte};
    }
    const bool isNoteOff = type == MidiMessage::kNoteOn && byte == 0;
    return MidiMessage{isNoteOff ? MidiMessage::kNoteOff : type, channel, data1_, byte};
  }

  std::uint8_t runningStatus_ = 0;
  std::uint8_t data1_ = 0;
  bool hasData1_ = false;
};

}  // namespace sirocco
