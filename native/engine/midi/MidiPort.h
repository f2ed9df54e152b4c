#pragma once

#include <atomic>
#include <cstdint>

#include "engine/lockfree/SpscQueue.h"
#include "engine/midi/MidiParser.h"

namespace sirocco {

struct QueuedMidiMessage {
  MidiMessage message;
  std::uint32_t panicCount = 0;  // Orders the message against calls of AudioEngine::panic.
  std::uint64_t frameTime = 0;
};

// One producer's path to the audio thread.
struct MidiPort {
  static constexpr std::uint32_t kCapacity = 1024;

  // Producer. After an overflow nothing is queued until the audio thread has emptied the queue
  // and released all notes, so a note-on can never outlive its lost note-off.
  void send(const QueuedMidiMessage& message) {
    if (!hasOverflowed && !queue.push(message)) {
      hasOverflowed = true;
    }
  }

  MidiParser parser;  // The producer's.
  std::atomic<bool> hasOverflowed{false};
  SpscQueue<QueuedMidiMessage, kCapacity> queue;
};

}  // namespace sirocco
