#pragma once

#include <memory>

#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"

namespace sirocco {

// Appends `source` to `sink` as one line of padded base64. Not on the audio thread.
FileResult<> appendBase64(const ByteSource& source, ByteSink& sink);

// Decodes base64 from `offset` into `sink`, skipping whitespace, and returns the offset of the
// first byte that is not part of the text. Padding is optional. Not on the audio thread.
FileResult<uint64_t> extractBase64(const ByteSource& source, uint64_t offset, ByteSink& sink);

// The bytes that one line of padded base64 in another source stands for, decoded as they are read.
class Base64Source final : public ByteSource {
 public:
  Base64Source(std::shared_ptr<const ByteSource> text, ByteRange range);

  uint64_t getSize() const override { return size_; }
  size_t read(uint64_t offset, std::span<uint8_t> output) const override;

 private:
  std::shared_ptr<const ByteSource> text_;
  SliceSource line_;
  uint64_t size_ = 0;
};

}  // namespace sirocco
