#pragma once

#include <array>
#include <cstdint>
#include <span>

namespace sirocco {

// Calls `handleMessage(std::span<const uint8_t>)` with each MIDI 1.0 channel message in a run of
// Universal MIDI Packets, and skips every other packet. Any thread; does not allocate.
template <typename Handler>
void forEachMidi1Message(std::span<const uint32_t> words, Handler handleMessage) {
  constexpr uint32_t kMidi1ChannelVoiceType = 2;
  constexpr std::array<uint8_t, 16> kWordCountByType = {1, 1, 1, 2, 2, 4, 1, 1,
                                                        2, 2, 2, 3, 3, 4, 4, 4};
  for (size_t index = 0; index < words.size(); index += kWordCountByType[words[index] >> 28]) {
    const uint32_t word = words[index];
    if (word >> 28 == kMidi1ChannelVoiceType) {
      const std::array bytes = {static_cast<uint8_t>(word >> 16),
                                static_cast<uint8_t>(word >> 8 & 0x7F),
                                static_cast<uint8_t>(word & 0x7F)};
      const int command = bytes[0] & 0xF0;
      const bool hasOneDataByte = command == 0xC0 || command == 0xD0;
      handleMessage(std::span<const uint8_t>(bytes.data(), hasOneDataByte ? 2 : 3));
    }
  }
}

}  // namespace sirocco
