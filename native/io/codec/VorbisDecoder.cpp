#include "io/codec/VorbisDecoder.h"

#include <array>

#include "io/codec/VorbisHeaders.h"
#include "io/miniaudio/MiniaudioApi.h"

namespace sirocco {
namespace {

// Allows for cover art in the comment header.
constexpr size_t kMaxPendingSize = size_t{32} * 1024 * 1024;
// Twice what 64 channels need for their tables. Pages that stay untouched cost no memory.
constexpr size_t kMinArenaSize = size_t{16} * 1024 * 1024;

// Indexed by channel count. Vorbis orders its channels differently from WAV.
constexpr std::array<const char*, 9> kVorbisChannelSides = {
    "", "", "LR", "LCR", "LRLR", "LCRLR", "LCRLRC", "LCRLRCC", "LCRLRLRC"};

}  // namespace

void VorbisDecoder::Closer::operator()(stb_vorbis* decoder) const { stb_vorbis_close(decoder); }

bool VorbisDecoder::addPage(const OggPage& page) {
  if (page.getSerialNumber() != serialNumber_) {
    return true;
  }
  if (nextSequenceNumber_.value_or(page.getSequenceNumber()) != page.getSequenceNumber() ||
      pendingBytes_.size() > kMaxPendingSize) {
    return false;
  }
  nextSequenceNumber_ = page.getSequenceNumber() + 1;
  const bool isSkipped = decoder_ && skipPage(page);
  pendingBytes_.insert(pendingBytes_.end(), page.getBytes().begin(), page.getBytes().end());
  return isSkipped || (decoder_ ? decodePendingPackets() : addHeaderPage(page));
}

// The last skipped page stays pending: after a flush, stb_vorbis consumes one page to
// resynchronize.
bool VorbisDecoder::skipPage(const OggPage& page) {
  if (page.getGranulePosition() <= granulePosition_) {
    return false;
  }
  const auto frameCount = static_cast<uint64_t>(page.getGranulePosition() - granulePosition_);
  granulePosition_ = page.getGranulePosition();
  if (frameCount > stream_.getSkippableFrameCount()) {
    return false;
  }
  stream_.skipFrames(frameCount);
  stb_vorbis_flush_pushdata(decoder_.get());
  pendingBytes_.clear();
  return true;
}

bool VorbisDecoder::addHeaderPage(const OggPage& page) {
  std::span<const uint8_t> body = page.getBody();
  for (const uint8_t segmentSize : page.getSegmentSizes()) {
    if (headerPacketCount_ < headerPackets_.size()) {
      std::vector<uint8_t>& packet = headerPackets_[headerPacketCount_];
      packet.insert(packet.end(), body.begin(), body.begin() + segmentSize);
    }
    body = body.subspan(segmentSize);
    headerPacketCount_ += segmentSize < 255 ? 1 : 0;
  }
  const auto& [identification, comment, setup] = headerPackets_;
  return headerPacketCount_ < headerPackets_.size() ||
         (hasValidCommentLengths(comment) && hasValidCodebookSizes(setup) && open());
}

bool VorbisDecoder::open() {
  // Without an arena stb_vorbis allocates without bound, partly on the stack, and leaks on errors.
  const size_t arenaSize = kMinArenaSize + 2 * pendingBytes_.size();
  arena_.reset(new char[arenaSize]);
  const stb_vorbis_alloc allocation{arena_.get(), static_cast<int>(arenaSize)};
  int usedSize = 0;
  int error = 0;
  decoder_.reset(stb_vorbis_open_pushdata(pendingBytes_.data(),
                                          static_cast<int>(pendingBytes_.size()), &usedSize, &error,
                                          &allocation));
  // It underestimates its working memory, so half of the arena must stay free.
  if (!decoder_ || stb_vorbis_get_info(decoder_.get()).setup_memory_required > arenaSize / 2) {
    return false;
  }
  pendingBytes_.erase(pendingBytes_.begin(), pendingBytes_.begin() + usedSize);
  // A capture of a broadcast joins the audio at any page.
  nextSequenceNumber_.reset();

  const stb_vorbis_info info = stb_vorbis_get_info(decoder_.get());
  const auto channelCount = static_cast<uint32_t>(info.channels);
  const bool hasLayout = channelCount < kVorbisChannelSides.size();
  return !stream_.begin({info.sample_rate, channelCount,
                         hasLayout ? kVorbisChannelSides[channelCount] : ""}) ||
         decodePendingPackets();
}

bool VorbisDecoder::decodePendingPackets() {
  const size_t channelCount = stream_.getFormat().channelCount;
  int offset = 0;
  while (!stream_.isStopped()) {
    float** channels = nullptr;
    int frameCount = 0;
    const int usedSize = stb_vorbis_decode_frame_pushdata(
        decoder_.get(), pendingBytes_.data() + offset,
        static_cast<int>(pendingBytes_.size()) - offset, nullptr, &channels, &frameCount);
    const int error = stb_vorbis_get_error(decoder_.get());
    if (error != VORBIS__no_error && error != VORBIS_need_more_data) {
      return false;
    }
    if (usedSize == 0) {
      break;
    }
    offset += usedSize;
    samples_.resize(channelCount * frameCount);
    for (size_t channel = 0; channel < channelCount; ++channel) {
      for (int frame = 0; frame < frameCount; ++frame) {
        samples_[frame * channelCount + channel] = channels[channel][frame];
      }
    }
    stream_.write(samples_);
  }
  pendingBytes_.erase(pendingBytes_.begin(), pendingBytes_.begin() + offset);
  return true;
}

}  // namespace sirocco
