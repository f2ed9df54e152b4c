#include <sys/resource.h>

#include <csignal>

#include "io/SampleCache.h"
#include "support/TestFiles.h"

namespace sirocco {
namespace {

// Makes the kernel refuse to grow any file past `maxSize`, as a full disk would.
class FileSizeLimit {
 public:
  explicit FileSizeLimit(rlim_t maxSize) : previousHandler_(std::signal(SIGXFSZ, SIG_IGN)) {
    getrlimit(RLIMIT_FSIZE, &previousLimit_);
    const rlimit limit{maxSize, previousLimit_.rlim_max};
    setrlimit(RLIMIT_FSIZE, &limit);
  }
  ~FileSizeLimit() {
    setrlimit(RLIMIT_FSIZE, &previousLimit_);
    std::signal(SIGXFSZ, previousHandler_);
  }

 private:
  void (*previousHandler_)(int);
  rlimit previousLimit_{};
};

template <typename Operation>
auto runOnFullDisk(Operation operation) {
  const FileSizeLimit limit(1000);
  return operation();
}

// `header`, then zeros up to any size. Counts the bytes read.
struct SyntheticSource final : ByteSource {
  SyntheticSource(std::vector<uint8_t> headerBytes, uint64_t totalSize)
      : header(std::move(headerBytes)), size(totalSize) {}

  uint64_t getSize() const override { return size; }
  size_t read(uint64_t offset, std::span<uint8_t> output) const override {
    const size_t byteCount = std::min<uint64_t>(output.size(), size - std::min(size, offset));
    std::fill_n(output.begin(), byteCount, 0);
    header.read(offset, output);
    readByteCount += byteCount;
    return byteCount;
  }

  MemorySource header;
  uint64_t size;
  mutable uint64_t readByteCount = 0;
};

constexpr uint64_t kBytesPerSecond = uint64_t{48000} * 8;

}  // namespace

TEST_CASE("an hour-long WAV file is rejected within its first second") {
  const SyntheticSource source(createSineWav(0), 3600 * kBytesPerSecond);

  const auto result = decodeSample(source);

  REQUIRE_FALSE(result.isOk());
  CHECK(result.getError().code == FileErrorCode::kTooLong);
  CHECK(source.readByteCount < kBytesPerSecond);
}

TEST_CASE("a file over 2 GB is rejected from its signature, with the limit named") {
  const SyntheticSource source(createSineWav(), (uint64_t{1} << 31) + 1);

  const auto result = decodeSample(source);

  REQUIRE_FALSE(result.isOk());
  CHECK(result.getError().detail == "The file is larger than the 2 GB limit.");
  CHECK(source.readByteCount < 32);
}

TEST_CASE("a large file that is not audio is rejected from its start") {
  const SyntheticSource source({}, 2000000000);

  CHECK_FALSE(decodeSample(source).isOk());
  CHECK(source.readByteCount < 1000000);
}

TEST_CASE_FIXTURE(TemporaryDirectory, "a missing file or a directory is unreadable") {
  CHECK_FALSE(loadSampleFile(getPath("missing")).isOk());
  CHECK_FALSE(hashFile(getPath("")).isOk());
}

TEST_CASE_FIXTURE(TemporaryDirectory, "a conversion on a full disk keeps the target as it was") {
  const std::string path = writeFile("source", createSineWav());
  const std::string wavPath = writeFile("target", {1, 2, 3});

  const auto result = runOnFullDisk([&] { return convertFileToWav(path, wavPath, 0); });

  REQUIRE_FALSE(result.isOk());
  CHECK(result.getError().code == FileErrorCode::kWriteFailed);
  CHECK(readFileBytes(wavPath) == std::vector<uint8_t>{1, 2, 3});
  CHECK(getFileCount() == 2);
}

TEST_CASE_FIXTURE(TemporaryDirectory, "appending on a full disk keeps the target as it was") {
  const std::string path = writeFile("source", createSineWav());
  const std::string targetPath = writeFile("target", {1, 2, 3});

  CHECK_FALSE(runOnFullDisk([&] { return appendFileAsBase64(path, targetPath); }).isOk());
  CHECK(readFileBytes(targetPath) == std::vector<uint8_t>{1, 2, 3});
}

TEST_CASE_FIXTURE(TemporaryDirectory, "a file appended as base64 is extracted unchanged") {
  const std::vector<uint8_t> original = createSineWav(40000);
  const std::string textPath = writeFile("text", {'<', 'a', '>'});

  REQUIRE(appendFileAsBase64(writeFile("source", original), textPath).isOk());
  REQUIRE(extractBase64ToFile(textPath, 3, getPath("copy")).isOk());

  CHECK(readFileBytes(getPath("copy")) == original);
}

TEST_CASE("flushing succeeds for a file, and fails for a missing one") {
  const TemporaryDirectory directory;

  CHECK(flushToStorage(directory.writeFile("preset.xml", {1, 2, 3})));
  CHECK_FALSE(flushToStorage(directory.getPath("missing.xml")));
}

}  // namespace sirocco
