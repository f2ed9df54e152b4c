#pragma once

#include <array>
#include <memory>
#include <string>

#include "dsp/Sample.h"
#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"

namespace sirocco {

// Describes the source file, before resampling or gain.
struct SampleFileInfo {
  // "aiff", "wav", "bwf", "flac", "mp3" or "ogg".
  std::string format;
  // Empty until SampleCache, which may know it already, sets it.
  std::string sha256;
  double sampleRate = 0;
  uint32_t channelCount = 0;
  uint64_t frameCount = 0;
  // Left and right of the stereo sum.
  std::array<double, 2> rms{};
};

struct DecodedSample {
  std::shared_ptr<const Sample> sample;
  SampleFileInfo info;
};

// Fails with kTooLong above 60 s, else with kUnreadable. Not on the audio thread.
FileResult<DecodedSample> decodeSample(const ByteSource& source);

// The same, but keeps no audio.
FileResult<SampleFileInfo> inspectSample(const ByteSource& source);

}  // namespace sirocco
