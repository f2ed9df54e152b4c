#pragma once

#include <cstdint>
#include <functional>
#include <memory>
#include <optional>
#include <string>

#include "io/codec/SampleLoader.h"

// Loads samples once for the whole process, whose plug-in instances share one memory limit. A
// sample stays cached for as long as anything holds it. Blocks, so never on the audio thread.
namespace sirocco {

struct LoadedSample {
  DecodedSample decoded;
  // The encoded file. It stays readable after its path is moved or deleted.
  std::shared_ptr<const ByteSource> source;
};

using SamplePointer = std::shared_ptr<const LoadedSample>;

inline std::shared_ptr<const Sample> getAudio(const SamplePointer& sample) {
  return sample ? sample->decoded.sample : nullptr;
}

// Returns the bytes that the process may still allocate, or 0 where that is unknown.
using AvailableMemoryReader = std::function<uint64_t()>;

// Returns a persistent source of the bytes that are being loaded.
using SourceRetainer = std::function<std::shared_ptr<const ByteSource>(const std::string& sha256)>;

// Hashes `source` once, and decodes it unless a sample with that hash is held already. Fails with
// kOutOfMemory, before it allocates, when the sample would not fit.
FileResult<SamplePointer> loadSample(const ByteSource& source, const SourceRetainer& retainSource,
                                     const AvailableMemoryReader& readAvailableMemory);

// With `base64Range`, the audio file is that base64 text of the file at `path`. Null on failure.
std::shared_ptr<const ByteSource> openSampleFile(const std::string& path,
                                                 const std::optional<ByteRange>& base64Range);

FileResult<SamplePointer> loadSampleFile(const std::string& path,
                                         const std::optional<ByteRange>& base64Range = {},
                                         const AvailableMemoryReader& readAvailableMemory = {});

// Returns a sample that has its file and description but no audio, and so takes no memory.
FileResult<SamplePointer> loadSampleWithoutAudio(const ByteSource& source,
                                                 const SourceRetainer& retainSource);

}  // namespace sirocco
