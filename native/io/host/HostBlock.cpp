#include "io/host/HostBlock.h"

#include <algorithm>

#include "io/Instrument.h"
#include "io/midi/UniversalPackets.h"

namespace sirocco {

HostBlock::HostBlock(Instrument& instrument, float* left, float* right, int frameCount,
                     const Transport& transport)
    : instrument_(instrument), left_(left), right_(right), frameCount_(frameCount) {
  addEvent(0, RenderEvent::createTransport(0, transport));
}

void HostBlock::addMidi(int64_t frameOffset, std::span<const uint8_t> bytes) {
  while (!bytes.empty()) {
    std::array<uint8_t, 3> eventBytes{};
    const size_t byteCount = std::min(bytes.size(), eventBytes.size());
    std::copy_n(bytes.begin(), byteCount, eventBytes.begin());
    addEvent(frameOffset, RenderEvent::createMidi(0, eventBytes, static_cast<int>(byteCount)));
    bytes = bytes.subspan(byteCount);
  }
}

void HostBlock::addUniversalPackets(int64_t frameOffset, std::span<const uint32_t> words) {
  forEachMidi1Message(words, [&](std::span<const uint8_t> bytes) { addMidi(frameOffset, bytes); });
}

void HostBlock::addParameter(int64_t frameOffset, int address, float value) {
  addEvent(frameOffset, RenderEvent::createParameter(0, address, value));
}

void HostBlock::addEvent(int64_t frameOffset, RenderEvent event) {
  if (eventCount_ == events_.size()) {
    renderUntil(lastEventFrame_);
  }
  lastEventFrame_ =
      static_cast<int>(std::clamp<int64_t>(frameOffset, lastEventFrame_, frameCount_));
  event.frameOffset = lastEventFrame_ - renderedFrameCount_;
  events_[eventCount_++] = event;
}

void HostBlock::renderUntil(int endFrame) {
  const int start = renderedFrameCount_;
  instrument_.render(left_ + start, right_ != nullptr ? right_ + start : nullptr, endFrame - start,
                     std::span(events_.data(), eventCount_));
  renderedFrameCount_ = endFrame;
  eventCount_ = 0;
}

}  // namespace sirocco
