#pragma once

#include <cstdint>

#include "engine/lockfree/EventQueue.h"
#include "engine/midi/MidiParser.h"

namespace sirocco {

struct QueuedMidiMessage {
  MidiMessage message;
  std::uint32_t panicCount = 0;  // Orders the message against calls of AudioEngine::panic.
  std::uint64_t frameTime = 0;
};

struct MidiPort : EventQueue<QueuedMidiMessage> {
  MidiParser parser;  // The producer's.
};

}  // namespace sirocco
