#include "io/codec/SampleLoader.h"

#include <optional>

#include "dsp/SampleBuilder.h"
#include "io/codec/DeclaredRoot.h"
#include "io/codec/Decoders.h"

namespace sirocco {
namespace {

SampleFileInfo getFileInfo(const StereoStream& stream) {
  return {.format = stream.containerName,
          .sha256 = "",
          .sampleRate = static_cast<double>(stream.getFormat().sampleRate),
          .channelCount = stream.getFormat().channelCount,
          .frameCount = stream.getFrameCount(),
          .rms = stream.getRms()};
}

}  // namespace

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
  return DecodedSample{builder->finish(readDeclaredRoot(source)), getFileInfo(stream)};
}

FileResult<SampleFileInfo> inspectSample(const ByteSource& source) {
  StereoStream stream(StereoStream::Purpose::kWholeFile, [](std::span<const float>) {});
  if (const FileResult<> result = decodeAudio(source, stream); !result.isOk()) {
    return result.getError();
  }
  return getFileInfo(stream);
}

}  // namespace sirocco
