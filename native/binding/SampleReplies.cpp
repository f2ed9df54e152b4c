#include "binding/SampleReplies.h"

#include <array>
#include <cmath>

#include "dsp/analysis/WaveformLevels.h"

namespace sirocco {
namespace {

// In the order of SampleKind.
constexpr std::array kSampleKindNames{"note", "chord", "voice", "loop", "texture"};

Dynamic encodePitch(std::optional<float> pitch) {
  if (!pitch) {
    return nullptr;
  }
  const double note = std::round(*pitch);
  return Dynamic::createObject(
      {{"note", note}, {"cents", std::round(1000 * (*pitch - note)) / 10}});
}

Dynamic encodeAnalysis(const Sample& sample) {
  const SampleSummary& summary = sample.getSummary();
  const auto encodeOnset = [](const Onset& onset) { return Dynamic(onset.seconds); };
  return Dynamic::createObject({
      {"kind", kSampleKindNames[static_cast<size_t>(summary.kind)]},
      {"isSingleCycle", summary.isSingleCycle},
      {"pitch", encodePitch(summary.pitch)},
      {"isPitchVarying", summary.isPitchVarying},
      {"beatCount", summary.beatCount},
      {"onsets", Dynamic::createArray(sample.getOnsets(), encodeOnset)},
      {"durationSeconds", sample.getDurationSeconds()},
      {"startSeconds", summary.startSeconds},
      {"endSeconds", summary.endSeconds},
      {"strongSeconds", summary.strongSeconds},
      {"loudnessLufs", summary.loudnessLufs},
      {"strongLoudnessLufs", summary.strongLoudnessLufs},
  });
}

}  // namespace

Dynamic encodeSample(const DecodedSample& decoded) {
  static const SampleSummary emptySummary;
  const SampleSummary& summary = decoded.sample ? decoded.sample->getSummary() : emptySummary;
  const SampleFileInfo& info = decoded.info;
  return Dynamic::createObject({
      {"format", info.format},
      {"sha256", info.sha256},
      {"rate", info.sampleRate},
      {"channels", info.channelCount},
      {"frames", info.frameCount},
      {"rms", Dynamic::createArray(info.rms)},
      {"peaks", Dynamic::createArray(summary.peaks)},
      {"rmsLevels", Dynamic::createArray(summary.rmsLevels)},
      {"root", encodePitch(summary.root)},
      {"analysis", decoded.sample ? encodeAnalysis(*decoded.sample) : nullptr},
  });
}

Dynamic encodeWaveform(const Sample* sample, double startSeconds, double endSeconds,
                       int columnCount) {
  std::vector<float> peaks(columnCount);
  std::vector<float> rmsLevels(columnCount);
  if (sample != nullptr) {
    measureColumns(*sample, startSeconds, endSeconds, peaks, rmsLevels);
  }
  return Dynamic::createObject(
      {{"peaks", Dynamic::createArray(peaks)}, {"rmsLevels", Dynamic::createArray(rmsLevels)}});
}

}  // namespace sirocco
