#pragma once

#include <limits>

#include "engine/EngineLink.h"
#include "engine/midi/MidiReceiver.h"

namespace sirocco {

// Feeds the receiver from the port queues and from the host, in time order. Audio thread.
class MidiDispatcher {
 public:
  MidiDispatcher(EngineLink& link, const MidiState& state, MidiReceiver& receiver)
      : link_(link), state_(state), receiver_(receiver) {}

  // Returns the number of panics applied so far.
  std::uint32_t applyPendingPanic() {
    if (const std::uint32_t panicCount = link_.panicCount; panicCount != appliedPanicCount_) {
      applyPanic(panicCount);
    }
    return appliedPanicCount_;
  }

  // Applies the queued messages that are due. Returns the frame time of the next queued message,
  // which is later than `frameTime`.
  std::uint64_t applyQueuedMessages(std::uint64_t frameTime) {
    std::uint64_t nextFrameTime = kNever;
    for (int port = 0; port < kMidiPortCount; ++port) {
      nextFrameTime = std::min(nextFrameTime, drainPort(port, frameTime));
    }
    return nextFrameTime;
  }

  void applyHostBytes(std::span<const std::uint8_t> bytes) {
    for (const std::uint8_t byte : bytes) {
      if (const auto message = hostParser_.parseByte(byte)) {
        applyMessage(kHostPort, *message);
      }
    }
  }

 private:
  static constexpr int kHostPort = kMidiPortCount;
  static constexpr std::uint64_t kNever = std::numeric_limits<std::uint64_t>::max();

  // What every port had queued goes first, so that no pedal or bend outlives the panic.
  void applyPanic(std::uint32_t panicCount) {
    for (int port = 0; port < kMidiPortCount; ++port) {
      auto& queue = link_.midiPorts[port].queue;
      for (; queue.peek() != nullptr && queue.peek()->panicCount < panicCount; queue.pop()) {
        applyStaleMessage(port, queue.peek()->message);
      }
    }
    appliedPanicCount_ = panicCount;
    receiver_.panic();
  }

  std::uint64_t drainPort(int portIndex, std::uint64_t frameTime) {
    MidiPort& port = link_.midiPorts[portIndex];
    const bool hasOverflowed = port.hasOverflowed;
    // Bounded, so that a producer that keeps sending cannot hold up the block.
    for (std::uint32_t count = 0; count < MidiPort::kCapacity; ++count) {
      const QueuedMidiMessage* queued = port.queue.peek();
      if (queued == nullptr) {
        break;
      }
      if (queued->panicCount > appliedPanicCount_) {
        return kNever;  // It follows a panic that the next block applies.
      }
      if (hasOverflowed || queued->panicCount < appliedPanicCount_) {
        applyStaleMessage(portIndex, queued->message);
      } else if (queued->frameTime <= frameTime) {
        applyMessage(portIndex, queued->message);
      } else {
        return queued->frameTime;
      }
      port.queue.pop();
    }
    if (hasOverflowed) {
      receiver_.releasePort(portIndex);
      receiver_.releaseAllNotes();
      port.hasOverflowed = false;
    }
    return kNever;
  }

  // A message from before a panic or an overflow applies whatever its time, and starts no note.
  void applyStaleMessage(int port, const MidiMessage& message) {
    if (message.type != MidiMessage::kNoteOn) {
      applyMessage(port, message);
    }
  }

  // A configuration message can turn MPE on or off, and the setting follows it.
  void applyMessage(int port, const MidiMessage& message) {
    const bool wasMpe = state_.getZones().isEnabled();
    receiver_.applyMessage(port, message);
    if (state_.getZones().isEnabled() != wasMpe) {
      link_.settings.setValue(setting::kMpe, wasMpe ? 0 : 1);
      link_.isMpeReconfigured = true;
    }
  }

  EngineLink& link_;
  const MidiState& state_;
  MidiReceiver& receiver_;
  MidiParser hostParser_;
  std::uint32_t appliedPanicCount_ = 0;
};

}  // namespace sirocco
