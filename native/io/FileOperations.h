#pragma once

#include <memory>
#include <optional>
#include <string>

#include "io/audition/AuditionSegment.h"
#include "io/codec/Conversion.h"
#include "io/codec/SampleLoader.h"

// The codec functions over paths. They block, so run them through Instrument::postTask. A failed
// operation leaves no partial output.
namespace sirocco {

// Replaces the file with its trimmed form.
FileResult<> trimTakeFile(const std::string& path);
FileResult<AuditionSegment> decodeFileSegment(const std::string& path, AudioSection section,
                                              int sampleRate);
FileResult<ConversionSource> convertFileToWav(const std::string& path, const std::string& wavPath,
                                              std::optional<double> startSeconds);
FileResult<SectionOverview> measureFileSection(const std::string& path, double startSeconds);
FileResult<std::string> hashFile(const std::string& path);
FileResult<> appendFileAsBase64(const std::string& sourcePath, const std::string& targetPath);
FileResult<uint64_t> extractBase64ToFile(const std::string& sourcePath, uint64_t offset,
                                         const std::string& targetPath);

// Copies `source` to `path`, creating its directory.
FileResult<> saveFile(const ByteSource& source, const std::string& path);

}  // namespace sirocco
