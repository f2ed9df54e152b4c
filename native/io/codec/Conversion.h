#pragma once

#include <array>
#include <optional>
#include <string>
#include <vector>

#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"

// A section is the 60 s of a file from `startSeconds`, or less at its end. Reading one takes the
// same memory, and about the same time, wherever it starts. Not on the audio thread.
namespace sirocco {

// What was read, before any conversion. The fields are those of SampleFileInfo.
struct ConversionSource {
  std::string format;
  uint32_t sampleRate = 0;
  uint32_t channelCount = 0;
  uint64_t frameCount = 0;
  std::array<double, 2> rms{};
};

struct SectionOverview {
  // The peak and the RMS of each column (limits::kOverviewColumnsPerSecond), where 1 is full scale.
  std::vector<float> peaks;
  std::vector<float> rms;
  bool isLastSection = false;
  // Exact for the last section; otherwise estimated from the bytes that precede the section's end.
  double fileSeconds = 0;
};

// Writes a section to an empty sink as integer WAV: mono or stereo, at the file's rate up to
// 48 kHz, in 16 bits where that is exact and else 24. Audio above full scale is lowered to fit.
// With no `startSeconds` it converts the whole file, and fails with kTooLong above 60 s.
FileResult<ConversionSource> convertToWav(const ByteSource& source, ByteSink& sink,
                                          std::optional<double> startSeconds);

FileResult<SectionOverview> measureSection(const ByteSource& source, double startSeconds);

}  // namespace sirocco
