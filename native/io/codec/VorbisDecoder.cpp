#include "io/codec/VorbisDecoder.h"

#include <array>

#include "io/codec/ByteOrder.h"
#include "io/miniaudio/MiniaudioApi.h"

namespace sirocco {
namespace {

/** Identification, comment and setup. */
constexpr int kVorbisHeaderCount = 3;
/** Leaves room for cover art in the comment header. */
constexpr size_t kMaxPendingSize = size_t{32} * 1024 * 1024;

/** Indexed by channel count. Vorbis orders its channels differently from WAV. */
constexpr std::array<const char*, 9> kVorbisChannelSides = {
    "", "", "LR", "LCR", "LRLR", "LCRLR", "LCRLRC", "LCRLRCC", "LCRLRLRC"};

/** stb_vorbis trusts these lengths, and crashes when one exceeds the packet. */
bool hasValidCommentLengths(std::span<const uint8_t> packet) {
  uint64_t offset = 7;
  const auto readLength = [&]() -> uint64_t {
    offset += 4;
    return offset <= packet.size() ? readLittleEndian<uint32_t>(&packet[offset - 4]) : 0;
  };
  const uint64_t vendorLength = readLength();
  offset += vendorLength;
  for (uint64_t commentCount = readLength(); commentCount > 0 && offset < packet.size();
       --commentCount) {
    const uint64_t commentLength = readLength();
    offset += commentLength;
  }
  // A framing byte follows the comments.
  return offset < packet.size();
}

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
  pendingBytes_.insert(pendingBytes_.end(), page.getBytes().begin(), page.getBytes().end());
  return decoder_ ? decodePendingPackets() : addHeaderPage(page);
}

bool VorbisDecoder::addHeaderPage(const OggPage& page) {
  std::span<const uint8_t> body = page.getBody();
  for (const uint8_t segmentSize : page.getSegmentSizes()) {
    if (headerPacketCount_ == 1) {
      commentPacket_.insert(commentPacket_.end(), body.begin(), body.begin() + segmentSize);
    }
    body = body.subspan(segmentSize);
    headerPacketCount_ += segmentSize < 255 ? 1 : 0;
  }
  return headerPacketCount_ < kVorbisHeaderCount ||
         (hasValidCommentLengths(commentPacket_) && open());
}

bool VorbisDecoder::open() {
  int usedSize = 0;
  int error = 0;
  decoder_.reset(stb_vorbis_open_pushdata(
      pendingBytes_.data(), static_cast<int>(pendingBytes_.size()), &usedSize, &error, nullptr));
  if (!decoder_) {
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
