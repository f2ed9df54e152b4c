#include "io/audition/AuditionSegment.h"

#include <algorithm>
#include <cmath>
#include <optional>

#include "dsp/Resampler.h"
#include "io/codec/Decoders.h"

namespace sirocco {
namespace {

// The resampler reads beyond both ends. One second is a whole number of frames at every rate.
constexpr double kMarginSeconds = 1;

}  // namespace

FileResult<AuditionSegment> decodeAuditionSegment(const ByteSource& source, AudioSection section,
                                                  int sampleRate) {
  const double leadSeconds = section.startSeconds < kMarginSeconds ? 0 : kMarginSeconds;
  std::optional<Resampler> resampler;
  std::vector<float> samples;
  StereoStream stream(
      StereoStream::Purpose::kPreview,
      [&](std::span<const float> decoded) {
        if (!resampler) {
          resampler.emplace(static_cast<int>(stream.getFormat().sampleRate), sampleRate);
        }
        resampler->process(decoded, samples);
      },
      {section.startSeconds - leadSeconds, leadSeconds + section.durationSeconds + kMarginSeconds});
  if (const FileResult<> result = decodeAudio(source, stream); !result.isOk()) {
    return result.getError();
  }
  resampler->finish(samples);

  const auto findSample = [&](double seconds) {
    const auto index = 2 * static_cast<size_t>(std::lround(seconds * sampleRate));
    return samples.begin() + static_cast<ptrdiff_t>(std::min(index, samples.size()));
  };
  return AuditionSegment{
      section.startSeconds,
      sampleRate,
      {findSample(leadSeconds), findSample(leadSeconds + section.durationSeconds)}};
}

}  // namespace sirocco
