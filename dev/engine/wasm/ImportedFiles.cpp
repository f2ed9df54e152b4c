// Replaces io/FileStream.cpp: WebAssembly has only the files that JavaScript gives it.
#include <algorithm>

#include "Imports.h"
#include "io/FileStream.h"

namespace sirocco {

std::unique_ptr<FileSource> FileSource::open(const std::string& path) {
  const int descriptor = wasm::openFile(path.c_str(), "r");
  if (descriptor < 0) {
    return nullptr;
  }
  const auto size = static_cast<uint64_t>(wasm::getFileSize(descriptor));
  return std::unique_ptr<FileSource>(new FileSource(descriptor, size));
}

FileSource::~FileSource() { wasm::closeFile(descriptor_); }

size_t FileSource::read(uint64_t offset, std::span<uint8_t> output) const {
  return wasm::readFile(descriptor_, static_cast<double>(offset), output.data(), output.size());
}

std::unique_ptr<FileSink> FileSink::createNew(const std::string& path) { return open(path, true); }

std::unique_ptr<FileSink> FileSink::openForAppend(const std::string& path) {
  return open(path, false);
}

std::unique_ptr<FileSink> FileSink::open(const std::string& path, bool mustBeNew) {
  const int descriptor = wasm::openFile(path.c_str(), mustBeNew ? "wx" : "a");
  if (descriptor < 0) {
    return nullptr;
  }
  const auto size = static_cast<uint64_t>(wasm::getFileSize(descriptor));
  return std::unique_ptr<FileSink>(new FileSink(descriptor, size));
}

FileSink::~FileSink() { wasm::closeFile(descriptor_); }

bool FileSink::write(uint64_t offset, std::span<const uint8_t> bytes) {
  const size_t byteCount =
      wasm::writeFile(descriptor_, static_cast<double>(offset), bytes.data(), bytes.size());
  size_ = std::max(size_, offset + byteCount);
  return byteCount == bytes.size();
}

void FileSink::truncate(uint64_t size) {
  if (wasm::truncateFile(descriptor_, static_cast<double>(size))) {
    size_ = size;
  }
}

void removeFile(const std::string& path) { wasm::removeFile(path.c_str()); }

bool renameFile(const std::string& path, const std::string& newPath) {
  return wasm::renameFile(path.c_str(), newPath.c_str());
}

bool flushToStorage(const std::string& path) { return wasm::flushFile(path.c_str()); }

}  // namespace sirocco
