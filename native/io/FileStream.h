#pragma once

#include <memory>
#include <string>

#include "io/bytes/ByteStream.h"

// Unbuffered POSIX files. The factories return null on failure. Not on the audio thread.
namespace sirocco {

// Holds the file open, so it stays readable after its path is moved or deleted.
class FileSource final : public ByteSource {
 public:
  static std::unique_ptr<FileSource> open(const std::string& path);

  ~FileSource() override;
  FileSource(const FileSource&) = delete;
  FileSource& operator=(const FileSource&) = delete;

  uint64_t getSize() const override { return size_; }
  size_t read(uint64_t offset, std::span<uint8_t> output) const override;

 private:
  FileSource(int descriptor, uint64_t size) : descriptor_(descriptor), size_(size) {}

  int descriptor_;
  uint64_t size_;
};

// Each write reaches the kernel before it returns, so it survives the death of the process.
class FileSink final : public ByteSink {
 public:
  // Fails when `path` exists. Creates its directory.
  static std::unique_ptr<FileSink> createNew(const std::string& path);
  // Creates the file if it is missing.
  static std::unique_ptr<FileSink> openForAppend(const std::string& path);

  ~FileSink() override;
  FileSink(const FileSink&) = delete;
  FileSink& operator=(const FileSink&) = delete;

  uint64_t getSize() const override { return size_; }
  bool write(uint64_t offset, std::span<const uint8_t> bytes) override;
  void truncate(uint64_t size);

 private:
  FileSink(int descriptor, uint64_t size) : descriptor_(descriptor), size_(size) {}

  static std::unique_ptr<FileSink> open(const std::string& path, bool mustBeNew);

  int descriptor_;
  uint64_t size_;
};

void removeFile(const std::string& path);
// Replaces any file at `newPath`.
bool renameFile(const std::string& path, const std::string& newPath);
// Makes the file's content and its name survive a power failure.
bool flushToStorage(const std::string& path);

}  // namespace sirocco
