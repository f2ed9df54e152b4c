#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "engine/RenderEvent.h"

namespace sirocco {

class Instrument;

// One render call of a host: construct it on the stack, add the events in order, then call
// `finish`. A late event applies at once, and one past the end applies after the last frame. Any
// number of events fits. Audio thread.
class HostBlock {
 public:
  // A null `right` selects mono.
  HostBlock(Instrument& instrument, float* left, float* right, int frameCount,
            const Transport& transport);

  // `bytes` is any part of the host's MIDI 1.0 stream.
  void addMidi(int64_t frameOffset, std::span<const uint8_t> bytes);
  void addUniversalPackets(int64_t frameOffset, std::span<const uint32_t> words);
  // For a ramp, pass its end value: the engine smooths every change.
  void addParameter(int64_t frameOffset, int address, float value);

  // Renders the remaining frames.
  void finish() { renderUntil(frameCount_); }

 private:
  void addEvent(int64_t frameOffset, RenderEvent event);
  void renderUntil(int endFrame);

  Instrument& instrument_;
  float* left_;
  float* right_;
  int frameCount_;
  int renderedFrameCount_ = 0;
  int lastEventFrame_ = 0;
  std::array<RenderEvent, 64> events_;
  size_t eventCount_ = 0;
};

}  // namespace sirocco
