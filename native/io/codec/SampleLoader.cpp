#include "io/codec/SampleLoader.h"

#include <optional>

#include "dsp/SampleBuilder.h"
#include "io/bytes/Sha256.h"
#include "io/codec/Decoders.h"

namespace sirocco {

FileResult<DecodedSample> decodeSample(const ByteSource& source) {
  std::optional<SampleBuilder> builder;
  StereoStream stream(StereoStream::Purpose::kWholeFile, [&](std::span<const float> samples) {
    if (!builder) {
      builder.emplace(static_cast<int>(stream.getFormat().sampleRate));
    }
    builder->append(samples);
  });
  if (const FileResult<> result = decodeAudio(source, stream); !result.isOk()) {
    return result.getError();
  }
  FileResult<std::string> sha256 = computeSha256(source);
  if (!sha256.isOk()) {
    return sha256.getError();
  }
  return DecodedSample{builder->finish(),
                       {.format = stream.containerName,
                        .sha256 = sha256.getValue(),
                        .sampleRate = static_cast<double>(stream.getFormat().sampleRate),
                        .channelCount = stream.getFormat().channelCount,
                        .frameCount = stream.getFrameCount(),
                        .rms = stream.getRms()}};
}

}  // namespace sirocco
