#pragma once

#include <functional>

#include "io/bytes/ByteStream.h"
#include "io/codec/StereoStream.h"

// The 4-bit ADPCM codecs. `source` holds only the audio blocks. See Decoders.h.
namespace sirocco {

FileResult<> decodeAiffImaAdpcm(const ByteSource& source, const StreamFormat& format,
                                StereoStream& stream);
FileResult<> decodeWavImaAdpcm(const ByteSource& source, const StreamFormat& format,
                               size_t blockSize, StereoStream& stream);
FileResult<> decodeMsAdpcm(const ByteSource& source, const StreamFormat& format, size_t blockSize,
                           StereoStream& stream);

// Replaces `samples` with a block's frames, or returns false. The last block may be short.
using BlockDecoder =
    std::function<bool(std::span<const uint8_t> block, std::vector<float>& samples)>;

inline FileResult<> decodeBlocks(const ByteSource& source, const StreamFormat& format,
                                 size_t blockSize, const BlockDecoder& decodeBlock,
                                 StereoStream& stream) {
  if (!stream.begin(format)) {
    return {};
  }
  std::vector<float> samples;
  for (uint64_t offset = 0; offset < source.getSize() && !stream.isStopped(); offset += blockSize) {
    const bool isLast = offset + blockSize > source.getSize();
    // All blocks but the last are as long as the one decoded before.
    const size_t blockFrameCount = samples.size() / format.channelCount;
    if (!isLast && blockFrameCount > 0 && stream.getSkippableFrameCount() >= 2 * blockFrameCount) {
      stream.skipFrames(blockFrameCount);
      continue;
    }
    if (!decodeBlock(source.readRange(offset, blockSize), samples) ||
        (samples.empty() && !isLast)) {
      return createDamagedError();
    }
    stream.write(samples);
  }
  return {};
}

}  // namespace sirocco
