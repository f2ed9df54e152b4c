#pragma once

#include <cstdint>
#include <optional>

namespace sirocco {

// One finger's controls.
struct Touch {
  int id = 0;
  float note = 60;                  // 0 to 127; a fraction interpolates the tuning.
  std::optional<float> position{};  // 0 to 1 across the region; none for the Position knob.
  float pressure = 0;               // 0 to 1.
  float velocity = 0.8f;            // 0 to 1; read when the voice starts.
};

// What the on-screen keys, surface, wheels and Hold button send to the audio thread.
struct TouchEvent {
  enum class Type : std::uint8_t {
    kStart,
    kMove,
    kEnd,
    kCancel,
    kHold,
    kPitchWheel,
    kModWheel,
    kViewClosed,
  };

  Type type = Type::kMove;
  Touch touch;
  float value = 0;  // Of Hold or a wheel.
  std::uint32_t panicCount = 0;
};

}  // namespace sirocco
