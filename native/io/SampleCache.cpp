#include "io/SampleCache.h"

#include <mutex>
#include <vector>

#include "engine/state/ParameterTable.h"
#include "io/FileStream.h"
#include "io/bytes/Base64.h"
#include "io/bytes/Sha256.h"

namespace sirocco {
namespace {

// The peak of a load, as `npm run bench` measures it: about 90 MB for 60 s.
constexpr double kLoadBytesPerSecond = 1.6e6;
// Left for the views, and for the copies of the state that a host's save needs.
constexpr double kReservedMemoryBytes = 64e6;

struct SampleCache {
  // Held for a whole load: a host restores all of its instances at once, and only the first of
  // those that share a sample should decode it.
  std::mutex mutex;
  std::vector<std::weak_ptr<const LoadedSample>> samples;

  template <typename Predicate>
  SamplePointer find(Predicate isMatch) const {
    for (const auto& entry : samples) {
      if (SamplePointer sample = entry.lock(); sample && isMatch(*sample)) {
        return sample;
      }
    }
    return nullptr;
  }
};

FileResult<> checkAvailableMemory(const ByteSource& source, uint64_t availableBytes) {
  const auto canLoad = [&](double seconds) {
    return kReservedMemoryBytes + seconds * kLoadBytesPerSecond <=
           static_cast<double>(availableBytes);
  };
  // Measuring the length takes a pass over the file, which only a shortage justifies.
  if (availableBytes == 0 || canLoad(limits::kMaxSampleSeconds)) {
    return {};
  }
  FileResult<SampleFileInfo> info = inspectSample(source);
  if (!info.isOk()) {
    return info.getError();
  }
  const double seconds =
      static_cast<double>(info.getValue().frameCount) / info.getValue().sampleRate;
  return canLoad(seconds) ? FileResult<>() : createOutOfMemoryError();
}

// An empty `sha256` is computed here.
FileResult<SamplePointer> createLoadedSample(DecodedSample decoded, const ByteSource& source,
                                             const SourceRetainer& retainSource) {
  if (decoded.info.sha256.empty()) {
    FileResult<std::string> sha256 = computeSha256(source);
    if (!sha256.isOk()) {
      return sha256.getError();
    }
    decoded.info.sha256 = sha256.getValue();
  }
  auto retainedSource = retainSource(decoded.info.sha256);
  return std::make_shared<const LoadedSample>(
      LoadedSample{std::move(decoded), std::move(retainedSource)});
}

}  // namespace

FileResult<SamplePointer> loadSample(const ByteSource& source, const SourceRetainer& retainSource,
                                     const AvailableMemoryReader& readAvailableMemory) {
  static SampleCache cache;
  const std::lock_guard lock(cache.mutex);
  std::erase_if(cache.samples, [](const auto& entry) { return entry.expired(); });

  // Without a sample of this size the hash can wait, so a file that is too long fails at once.
  std::string sha256;
  if (cache.find([&](const auto& held) { return held.source->getSize() == source.getSize(); })) {
    FileResult<std::string> hash = computeSha256(source);
    if (!hash.isOk()) {
      return hash.getError();
    }
    sha256 = hash.getValue();
    if (auto match =
            cache.find([&](const auto& held) { return held.decoded.info.sha256 == sha256; })) {
      return match;
    }
  }

  const uint64_t availableBytes = readAvailableMemory ? readAvailableMemory() : 0;
  if (const FileResult<> result = checkAvailableMemory(source, availableBytes); !result.isOk()) {
    return result.getError();
  }
  FileResult<DecodedSample> decoded = decodeSample(source);
  if (!decoded.isOk()) {
    return decoded.getError();
  }
  decoded.getValue().info.sha256 = sha256;
  FileResult<SamplePointer> sample =
      createLoadedSample(std::move(decoded.getValue()), source, retainSource);
  if (sample.isOk()) {
    cache.samples.push_back(sample.getValue());
  }
  return sample;
}

std::shared_ptr<const ByteSource> openSampleFile(const std::string& path,
                                                 const std::optional<ByteRange>& base64Range) {
  std::shared_ptr<const ByteSource> file = FileSource::open(path);
  if (file && base64Range) {
    return std::make_shared<Base64Source>(std::move(file), *base64Range);
  }
  return file;
}

FileResult<SamplePointer> loadSampleFile(const std::string& path,
                                         const std::optional<ByteRange>& base64Range,
                                         const AvailableMemoryReader& readAvailableMemory) {
  std::shared_ptr<const ByteSource> source = openSampleFile(path, base64Range);
  if (!source) {
    return createOpenError();
  }
  return loadSample(
      *source, [&](const std::string&) { return source; }, readAvailableMemory);
}

FileResult<SamplePointer> loadSampleWithoutAudio(const ByteSource& source,
                                                 const SourceRetainer& retainSource) {
  FileResult<SampleFileInfo> info = inspectSample(source);
  if (!info.isOk()) {
    return info.getError();
  }
  return createLoadedSample({nullptr, info.getValue()}, source, retainSource);
}

}  // namespace sirocco
