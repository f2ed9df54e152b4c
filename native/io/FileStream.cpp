#include "io/FileStream.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <algorithm>
#include <cerrno>
#include <cstdio>
#include <filesystem>
#include <optional>

namespace sirocco {
namespace {

struct OpenFile {
  int descriptor;
  uint64_t size;
};

std::optional<OpenFile> openRegularFile(const std::string& path, int flags) {
  // O_NONBLOCK has no effect on a regular file, and keeps a pipe from blocking the call.
  const int descriptor = ::open(path.c_str(), flags | O_CLOEXEC | O_NONBLOCK, 0644);
  if (descriptor < 0) {
    return std::nullopt;
  }
  struct stat status {};
  if (fstat(descriptor, &status) != 0 || !S_ISREG(status.st_mode)) {
    close(descriptor);
    return std::nullopt;
  }
  return OpenFile{descriptor, static_cast<uint64_t>(status.st_size)};
}

// Repeats `transfer` (pread or pwrite) after a partial transfer. Returns the byte count.
template <typename Transfer, typename Byte>
size_t transferAll(Transfer transfer, int descriptor, uint64_t offset, std::span<Byte> bytes) {
  size_t total = 0;
  while (total < bytes.size()) {
    const ssize_t byteCount = transfer(descriptor, bytes.data() + total, bytes.size() - total,
                                       static_cast<off_t>(offset + total));
    if (byteCount > 0) {
      total += static_cast<size_t>(byteCount);
    } else if (byteCount == 0 || errno != EINTR) {
      break;
    }
  }
  return total;
}

bool flushDescriptor(int descriptor) {
#ifdef __APPLE__
  // Apple's fsync leaves the data in the drive's cache. Not every file system has F_FULLFSYNC.
  if (fcntl(descriptor, F_FULLFSYNC) == 0) {
    return true;
  }
#endif
  return fsync(descriptor) == 0;
}

bool flushFileOrDirectory(const std::filesystem::path& path) {
  const int descriptor = ::open(path.c_str(), O_RDONLY | O_CLOEXEC | O_NONBLOCK);
  if (descriptor < 0) {
    return false;
  }
  const bool isFlushed = flushDescriptor(descriptor);
  close(descriptor);
  return isFlushed;
}

}  // namespace

std::unique_ptr<FileSource> FileSource::open(const std::string& path) {
  const auto file = openRegularFile(path, O_RDONLY);
  return std::unique_ptr<FileSource>(file ? new FileSource(file->descriptor, file->size) : nullptr);
}

FileSource::~FileSource() { close(descriptor_); }

size_t FileSource::read(uint64_t offset, std::span<uint8_t> output) const {
  // Android's fortified pread and pwrite are overloaded, so they cannot be passed by name.
  const auto readAt = [](auto... arguments) { return pread(arguments...); };
  return offset < size_ ? transferAll(readAt, descriptor_, offset, output) : 0;
}

std::unique_ptr<FileSink> FileSink::createNew(const std::string& path) {
  std::error_code ignoredError;
  std::filesystem::create_directories(std::filesystem::path(path).parent_path(), ignoredError);
  return open(path, true);
}

std::unique_ptr<FileSink> FileSink::openForAppend(const std::string& path) {
  return open(path, false);
}

std::unique_ptr<FileSink> FileSink::open(const std::string& path, bool mustBeNew) {
  const auto file = openRegularFile(path, O_WRONLY | O_CREAT | (mustBeNew ? O_EXCL : 0));
  return std::unique_ptr<FileSink>(file ? new FileSink(file->descriptor, file->size) : nullptr);
}

FileSink::~FileSink() { close(descriptor_); }

bool FileSink::write(uint64_t offset, std::span<const uint8_t> bytes) {
  const auto writeAt = [](auto... arguments) { return pwrite(arguments...); };
  const size_t byteCount = transferAll(writeAt, descriptor_, offset, bytes);
  size_ = std::max(size_, offset + byteCount);
  return byteCount == bytes.size();
}

void FileSink::truncate(uint64_t size) {
  if (ftruncate(descriptor_, static_cast<off_t>(size)) == 0) {
    size_ = size;
  }
}

void removeFile(const std::string& path) { unlink(path.c_str()); }

bool renameFile(const std::string& path, const std::string& newPath) {
  return std::rename(path.c_str(), newPath.c_str()) == 0;
}

bool flushToStorage(const std::string& path) {
  return flushFileOrDirectory(path) &&
         flushFileOrDirectory(std::filesystem::path(path).parent_path() / ".");
}

}  // namespace sirocco
