#include "io/codec/MiniaudioDecoder.h"

#include "io/miniaudio/MiniaudioApi.h"

namespace sirocco {
namespace {

struct SourceCursor {
  const ByteSource& source;
  uint64_t offset = 0;
};

ma_result readAtCursor(ma_decoder* decoder, void* output, size_t size, size_t* readSize) {
  auto& cursor = *static_cast<SourceCursor*>(decoder->pUserData);
  *readSize = cursor.source.read(cursor.offset, {static_cast<uint8_t*>(output), size});
  cursor.offset += *readSize;
  return *readSize == 0 && size > 0 ? MA_AT_END : MA_SUCCESS;
}

ma_result moveCursor(ma_decoder* decoder, ma_int64 distance, ma_seek_origin origin) {
  auto& cursor = *static_cast<SourceCursor*>(decoder->pUserData);
  uint64_t offset = distance;
  if (origin == ma_seek_origin_current) {
    offset += cursor.offset;
  } else if (origin == ma_seek_origin_end) {
    offset += cursor.source.getSize();
  }
  if (offset > cursor.source.getSize()) {
    return MA_BAD_SEEK;
  }
  cursor.offset = offset;
  return MA_SUCCESS;
}

// FLAC is searched by bisection, which needs the length from its header.
void seekFlacToSection(ma_decoder& decoder, StereoStream& stream) {
  const uint64_t frameIndex = stream.getSkippableFrameCount();
  if (frameIndex == 0 || frameIndex >= stream.getFormat().knownFrameCount) {
    return;
  }
  if (ma_decoder_seek_to_pcm_frame(&decoder, frameIndex) == MA_SUCCESS) {
    stream.skipFrames(frameIndex);
  } else {
    ma_decoder_seek_to_pcm_frame(&decoder, 0);
  }
}

void copyDecodedFrames(ma_decoder& decoder, StereoStream& stream) {
  const size_t channelCount = decoder.outputChannels;
  std::vector<float> samples(kDecodeChunkSampleCount);
  ma_uint64 frameCount = 0;
  do {
    ma_decoder_read_pcm_frames(&decoder, samples.data(), samples.size() / channelCount,
                               &frameCount);
  } while (frameCount > 0 &&
           stream.write(std::span(samples).first(static_cast<size_t>(frameCount) * channelCount)));
}

}  // namespace

uint64_t decodeWithMiniaudio(const ByteSource& source, MiniaudioCodec codec, StereoStream& stream) {
  ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 0, 0);
  config.encodingFormat =
      codec == MiniaudioCodec::kFlac ? ma_encoding_format_flac : ma_encoding_format_mp3;
  SourceCursor cursor{source};
  ma_decoder decoder;
  if (ma_decoder_init(readAtCursor, moveCursor, &cursor, &config, &decoder) != MA_SUCCESS) {
    return 0;
  }
  const StreamFormat& format = stream.getFormat();
  if (decoder.outputChannels == format.channelCount &&
      decoder.outputSampleRate == format.sampleRate) {
    if (codec == MiniaudioCodec::kFlac) {
      seekFlacToSection(decoder, stream);
    }
    copyDecodedFrames(decoder, stream);
  }
  ma_decoder_uninit(&decoder);
  return cursor.offset;
}

}  // namespace sirocco
