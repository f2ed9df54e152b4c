#pragma once

#include <array>
#include <cstdint>

namespace sirocco {

// The host's musical time at the frame of its event.
struct Transport {
  double tempoBpm = 0;      // 0 when the host has none: the tempoBpm setting applies.
  double beatPosition = 0;  // Quarter notes; read only while isPlaying.
  bool isPlaying = false;
};

// A host event inside one render call.
struct RenderEvent {
  enum class Type : std::uint8_t { kMidi, kParameter, kTransport };

  // Up to three bytes of the host's MIDI stream; split longer packets over several events.
  static RenderEvent createMidi(int frameOffset, std::array<std::uint8_t, 3> bytes,
                                int byteCount = 3) {
    return {frameOffset, Type::kMidi, bytes, byteCount, 0, 0, {}};
  }

  static RenderEvent createParameter(int frameOffset, int address, float value) {
    return {frameOffset, Type::kParameter, {}, 0, address, value, {}};
  }

  // Stays in effect, with the position advancing at its tempo, until the next transport event.
  static RenderEvent createTransport(int frameOffset, const Transport& transport) {
    return {frameOffset, Type::kTransport, {}, 0, 0, 0, transport};
  }

  int frameOffset = 0;
  Type type = Type::kMidi;
  std::array<std::uint8_t, 3> bytes{};
  int byteCount = 0;
  int address = 0;
  float value = 0;
  Transport transport;
};

}  // namespace sirocco
