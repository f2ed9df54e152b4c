#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "engine/midi/MidiParser.h"

namespace sirocco {

// Returns 0 for a packet that the engine has no use for.
constexpr size_t countMidi1Bytes(uint32_t packetType, uint8_t status) {
  constexpr uint32_t kSystemType = 1;
  constexpr uint32_t kMidi1ChannelVoiceType = 2;
  if (packetType == kMidi1ChannelVoiceType) {
    const int command = status & 0xF0;
    return command == MidiMessage::kProgramChange || command == MidiMessage::kChannelPressure ? 2
                                                                                              : 3;
  }
  if (packetType == kSystemType && status == MidiMessage::kSongPosition) {
    return 3;
  }
  return packetType == kSystemType && status >= MidiMessage::kTimingClock ? 1 : 0;
}

// Calls `handleMessage(std::span<const uint8_t>)` with each MIDI 1.0 channel, song position and
// real-time message in a run of Universal MIDI Packets, and skips every other packet. Any thread;
// does not allocate.
template <typename Handler>
void forEachMidi1Message(std::span<const uint32_t> words, Handler handleMessage) {
  constexpr std::array<uint8_t, 16> kWordCountByType = {1, 1, 1, 2, 2, 4, 1, 1,
                                                        2, 2, 2, 3, 3, 4, 4, 4};
  for (size_t index = 0; index < words.size(); index += kWordCountByType[words[index] >> 28]) {
    const uint32_t word = words[index];
    const std::array bytes = {static_cast<uint8_t>(word >> 16),
                              static_cast<uint8_t>(word >> 8 & 0x7F),
                              static_cast<uint8_t>(word & 0x7F)};
    if (const size_t byteCount = countMidi1Bytes(word >> 28, bytes[0]); byteCount > 0) {
      handleMessage(std::span<const uint8_t>(bytes.data(), byteCount));
    }
  }
}

}  // namespace sirocco
