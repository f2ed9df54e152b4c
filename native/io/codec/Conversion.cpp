#include "io/codec/Conversion.h"

#include <algorithm>
#include <cmath>

#include "dsp/Resampler.h"
#include "io/codec/Decoders.h"
#include "io/codec/WavWriter.h"

namespace sirocco {
namespace {

constexpr uint32_t kMaxConvertedRate = 48000;

// Records the end offset of the last read.
class TrackedSource final : public ByteSource {
 public:
  explicit TrackedSource(const ByteSource& source) : source_(source) {}

  uint64_t getSize() const override { return source_.getSize(); }
  size_t read(uint64_t offset, std::span<uint8_t> output) const override {
    const size_t byteCount = source_.read(offset, output);
    endOffset_ = offset + byteCount;
    return byteCount;
  }

  double getReadFraction() const {
    return static_cast<double>(endOffset_) / static_cast<double>(getSize());
  }

 private:
  const ByteSource& source_;
  mutable uint64_t endOffset_ = 0;
};

void extractLeftChannel(std::vector<float>& samples) {
  for (size_t frame = 0; frame < samples.size() / 2; ++frame) {
    samples[frame] = samples[2 * frame];
  }
  samples.resize(samples.size() / 2);
}

void attenuateToFullScale(std::vector<float>& samples) {
  float peak = 1;
  for (const float sample : samples) {
    peak = std::max(peak, std::abs(sample));
  }
  for (float& sample : samples) {
    sample /= peak;
  }
}

bool isExactIn16Bits(float sample) {
  const float scaled = sample * 32768;
  return scaled == static_cast<float>(static_cast<int>(scaled));
}

// A second at a time, since the writer encodes a copy.
bool writeWav(ByteSink& sink, const WavWriter::Format& format, std::span<const float> samples) {
  WavWriter writer(sink, format);
  const size_t chunkSize = size_t{kMaxConvertedRate} * format.channelCount;
  for (size_t offset = 0; offset < samples.size(); offset += chunkSize) {
    if (!writer.appendFrames(
            samples.subspan(offset, std::min(chunkSize, samples.size() - offset)))) {
      return false;
    }
  }
  return true;
}

}  // namespace

FileResult<ConversionSource> convertToWav(const ByteSource& source, ByteSink& sink,
                                          std::optional<double> startSeconds) {
  std::optional<Resampler> resampler;
  std::vector<float> samples;
  using Purpose = StereoStream::Purpose;
  StereoStream stream(startSeconds ? Purpose::kSection : Purpose::kWholeFile,
                      [&](std::span<const float> chunk) {
                        const uint32_t sourceRate = stream.getFormat().sampleRate;
                        if (sourceRate <= kMaxConvertedRate) {
                          samples.insert(samples.end(), chunk.begin(), chunk.end());
                          return;
                        }
                        if (!resampler) {
                          resampler.emplace(static_cast<int>(sourceRate), kMaxConvertedRate);
                        }
                        resampler->process(chunk, samples);
                      },
                      {startSeconds.value_or(0)});
  samples.reserve(size_t{2} * kMaxConvertedRate * limits::kMaxSampleSeconds);
  if (const FileResult<> result = decodeAudio(source, stream); !result.isOk()) {
    return result.getError();
  }
  if (resampler) {
    resampler->finish(samples);
  }
  WavWriter::Format format{std::min(stream.getFormat().sampleRate, kMaxConvertedRate)};
  if (stream.getFormat().channelCount == 1) {
    format.channelCount = 1;
    extractLeftChannel(samples);
  }
  attenuateToFullScale(samples);
  format.bitDepth = std::all_of(samples.begin(), samples.end(), isExactIn16Bits) ? 16 : 24;
  if (!writeWav(sink, format, samples)) {
    return createWriteError();
  }
  return ConversionSource{stream.containerName, stream.getFormat().sampleRate,
                          stream.getFormat().channelCount, stream.getFrameCount(), stream.getRms()};
}

FileResult<SectionOverview> measureSection(const ByteSource& source, double startSeconds) {
  SectionOverview overview;
  std::vector<size_t> sampleCounts;
  uint64_t frameIndex = 0;
  StereoStream stream(
      StereoStream::Purpose::kPreview,
      [&](std::span<const float> chunk) {
        const uint64_t sampleRate = stream.getFormat().sampleRate;
        while (!chunk.empty()) {
          const auto column =
              static_cast<size_t>(frameIndex * limits::kOverviewColumnsPerSecond / sampleRate);
          const uint64_t endFrameIndex =
              ((column + 1) * sampleRate + limits::kOverviewColumnsPerSecond - 1) /
              limits::kOverviewColumnsPerSecond;
          const auto sampleCount = static_cast<size_t>(
              std::min<uint64_t>(chunk.size(), 2 * (endFrameIndex - frameIndex)));
          overview.peaks.resize(column + 1);
          overview.rms.resize(column + 1);
          sampleCounts.resize(column + 1);
          for (const float sample : chunk.first(sampleCount)) {
            overview.peaks[column] = std::max(overview.peaks[column], std::abs(sample));
            overview.rms[column] += sample * sample;
          }
          sampleCounts[column] += sampleCount;
          frameIndex += sampleCount / 2;
          chunk = chunk.subspan(sampleCount);
        }
      },
      {startSeconds});
  const TrackedSource trackedSource(source);
  if (const FileResult<> result = decodeAudio(trackedSource, stream); !result.isOk()) {
    return result.getError();
  }
  for (size_t column = 0; column < overview.rms.size(); ++column) {
    const auto sampleCount = static_cast<float>(std::max<size_t>(sampleCounts[column], 1));
    overview.rms[column] = std::sqrt(overview.rms[column] / sampleCount);
  }
  overview.isLastSection = !stream.isStopped();
  const double endSeconds =
      static_cast<double>(stream.getPosition()) / stream.getFormat().sampleRate;
  overview.fileSeconds =
      overview.isLastSection ? endSeconds : endSeconds / trackedSource.getReadFraction();
  return overview;
}

}  // namespace sirocco
