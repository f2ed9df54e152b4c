#include "io/FileOperations.h"

#include <random>

#include "io/FileStream.h"
#include "io/bytes/Base64.h"
#include "io/bytes/ForEachChunk.h"
#include "io/bytes/Sha256.h"
#include "io/capture/TakeTrimmer.h"

namespace sirocco {
namespace {

// Calls `operation(source)` with the opened file.
template <typename Operation>
auto readFile(const std::string& path, Operation operation) -> decltype(operation(nullptr)) {
  const std::shared_ptr<const ByteSource> source = FileSource::open(path);
  if (!source) {
    return createOpenError();
  }
  return operation(source);
}

// Calls `operation(sink)` with a temporary file, which replaces `path` only on success.
template <typename Value, typename Operation>
FileResult<Value> replaceFile(const std::string& path, Operation operation) {
  const std::string temporaryPath = path + "." + std::to_string(std::random_device()()) + ".tmp";
  const auto sink = FileSink::createNew(temporaryPath);
  if (!sink) {
    return createWriteError();
  }
  FileResult<Value> result = operation(*sink);
  if (result.isOk() && !renameFile(temporaryPath, path)) {
    result = createWriteError();
  }
  if (!result.isOk()) {
    removeFile(temporaryPath);
  }
  return result;
}

using SourcePointer = const std::shared_ptr<const ByteSource>&;

}  // namespace

FileResult<ConversionSource> convertFileToWav(const std::string& path, const std::string& wavPath,
                                              std::optional<double> startSeconds) {
  return readFile(path, [&](SourcePointer source) {
    return replaceFile<ConversionSource>(
        wavPath, [&](ByteSink& sink) { return convertToWav(*source, sink, startSeconds); });
  });
}

FileResult<> trimTakeFile(const std::string& path) {
  return readFile(path, [&](SourcePointer source) {
    return replaceFile<std::monostate>(path,
                                       [&](ByteSink& sink) { return trimTake(*source, sink); });
  });
}

FileResult<AuditionSegment> decodeFileSegment(const std::string& path, AudioSection section,
                                              int sampleRate) {
  return readFile(path, [&](SourcePointer source) {
    return decodeAuditionSegment(*source, section, sampleRate);
  });
}

FileResult<SectionOverview> measureFileSection(const std::string& path, double startSeconds) {
  return readFile(path,
                  [&](SourcePointer source) { return measureSection(*source, startSeconds); });
}

FileResult<std::string> hashFile(const std::string& path) {
  return readFile(path, [](SourcePointer source) { return computeSha256(*source); });
}

FileResult<> appendFileAsBase64(const std::string& sourcePath, const std::string& targetPath) {
  return readFile(sourcePath, [&](SourcePointer source) -> FileResult<> {
    const auto sink = FileSink::openForAppend(targetPath);
    if (!sink) {
      return createWriteError();
    }
    const uint64_t originalSize = sink->getSize();
    FileResult<> result = appendBase64(*source, *sink);
    if (!result.isOk()) {
      sink->truncate(originalSize);
    }
    return result;
  });
}

FileResult<uint64_t> extractBase64ToFile(const std::string& sourcePath, uint64_t offset,
                                         const std::string& targetPath) {
  return readFile(sourcePath, [&](SourcePointer source) {
    return replaceFile<uint64_t>(
        targetPath, [&](ByteSink& sink) { return extractBase64(*source, offset, sink); });
  });
}

FileResult<> saveFile(const ByteSource& source, const std::string& path) {
  return replaceFile<std::monostate>(path, [&](ByteSink& sink) {
    return forEachChunk(source, [&](std::span<const uint8_t> chunk) { return sink.append(chunk); });
  });
}

}  // namespace sirocco
