#pragma once

#include <cstddef>
#include <cstdint>
#include <span>
#include <utility>
#include <vector>

namespace sirocco {

struct ByteRange {
  uint64_t offset = 0;
  uint64_t length = 0;
};

// Immutable random-access bytes: a file on phones, memory in WebAssembly. Any thread.
class ByteSource {
 public:
  virtual ~ByteSource() = default;

  virtual uint64_t getSize() const = 0;

  // Returns the byte count, which is short only at the end of the source or on an I/O error.
  virtual size_t read(uint64_t offset, std::span<uint8_t> output) const = 0;

  bool readExactly(uint64_t offset, std::span<uint8_t> output) const {
    return read(offset, output) == output.size();
  }

  // Returns up to `maxSize` bytes.
  std::vector<uint8_t> readRange(uint64_t offset, size_t maxSize) const;
};

// A destination for bytes. One thread at a time. Both writes return false on an I/O error.
class ByteSink {
 public:
  virtual ~ByteSink() = default;

  virtual uint64_t getSize() const = 0;

  // `offset` is at most getSize().
  virtual bool write(uint64_t offset, std::span<const uint8_t> bytes) = 0;

  bool append(std::span<const uint8_t> bytes) { return write(getSize(), bytes); }
};

// Bytes that must outlive it.
class SpanSource final : public ByteSource {
 public:
  explicit SpanSource(std::span<const uint8_t> bytes) : bytes_(bytes) {}

  uint64_t getSize() const override { return bytes_.size(); }
  size_t read(uint64_t offset, std::span<uint8_t> output) const override;

 private:
  std::span<const uint8_t> bytes_;
};

class MemorySource final : public ByteSource {
 public:
  explicit MemorySource(std::vector<uint8_t> bytes) : bytes_(std::move(bytes)) {}

  uint64_t getSize() const override { return bytes_.size(); }
  size_t read(uint64_t offset, std::span<uint8_t> output) const override;

 private:
  std::vector<uint8_t> bytes_;
};

// A range of another source, which must outlive it. The range is clamped to that source.
class SliceSource final : public ByteSource {
 public:
  SliceSource(const ByteSource& source, uint64_t offset, uint64_t size = UINT64_MAX);

  uint64_t getSize() const override { return size_; }
  size_t read(uint64_t offset, std::span<uint8_t> output) const override;

 private:
  const ByteSource& source_;
  uint64_t offset_;
  uint64_t size_;
};

class MemorySink final : public ByteSink {
 public:
  uint64_t getSize() const override { return bytes_.size(); }
  bool write(uint64_t offset, std::span<const uint8_t> bytes) override;

  const std::vector<uint8_t>& getBytes() const { return bytes_; }

 private:
  std::vector<uint8_t> bytes_;
};

}  // namespace sirocco
