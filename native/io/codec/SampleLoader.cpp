#include "io/codec/SampleLoader.h"

#include <optional>

#include "dsp/Resampler.h"
#include "dsp/SampleBuilder.h"
#include "io/bytes/Sha256.h"
#include "io/codec/Decoders.h"
#include "io/codec/WavWriter.h"

namespace sirocco {

FileResult<DecodedSample> decodeSample(const ByteSource& source) {
  std::optional<SampleBuilder> builder;
  StereoStream stream(StereoStream::LongFilePolicy::kReject, [&](std::span<const float> samples) {
    if (!builder) {
      builder.emplace(static_cast<int>(stream.getFormat().sampleRate));
    }
    builder->append(samples);
    return true;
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

FileResult<> convertToWav(const ByteSource& source, ByteSink& sink) {
  WavWriter writer(sink, {kSampleBaseRate});
  std::optional<Resampler> resampler;
  std::vector<float> resampled;
  StereoStream stream(StereoStream::LongFilePolicy::kTrim, [&](std::span<const float> samples) {
    if (!resampler) {
      resampler.emplace(static_cast<int>(stream.getFormat().sampleRate), kSampleBaseRate);
    }
    resampled.clear();
    resampler->process(samples, resampled);
    return writer.appendFrames(resampled);
  });
  if (FileResult<> result = decodeAudio(source, stream); !result.isOk()) {
    return result;
  }
  resampled.clear();
  resampler->finish(resampled);
  return writer.appendFrames(resampled) ? FileResult<>() : createWriteError();
}

}  // namespace sirocco
