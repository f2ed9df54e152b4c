#include "io/bytes/Base64.h"

#include <algorithm>
#include <array>
#include <string_view>

#include "io/bytes/ForEachChunk.h"

namespace sirocco {
namespace {

constexpr std::string_view kBase64Alphabet =
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

// Character classes above the digit values 0 to 63.
constexpr uint8_t kWhitespace = 64;
constexpr uint8_t kPadding = 65;
constexpr uint8_t kOtherCharacter = 66;

constexpr std::array<uint8_t, 256> createDigitTable() {
  std::array<uint8_t, 256> table{};
  table.fill(kOtherCharacter);
  for (size_t digit = 0; digit < kBase64Alphabet.size(); ++digit) {
    table[kBase64Alphabet[digit]] = static_cast<uint8_t>(digit);
  }
  table[' '] = table['\t'] = table['\r'] = table['\n'] = kWhitespace;
  table['='] = kPadding;
  return table;
}

constexpr std::array<uint8_t, 256> kDigitTable = createDigitTable();

void encodeGroup(const uint8_t* bytes, uint8_t* text) {
  const uint32_t group = bytes[0] << 16 | bytes[1] << 8 | bytes[2];
  text[0] = kBase64Alphabet[group >> 18];
  text[1] = kBase64Alphabet[group >> 12 & 63];
  text[2] = kBase64Alphabet[group >> 6 & 63];
  text[3] = kBase64Alphabet[group & 63];
}

void encodeBase64(std::span<const uint8_t> bytes, std::vector<uint8_t>& text) {
  text.resize((bytes.size() + 2) / 3 * 4);
  uint8_t* output = text.data();
  for (; bytes.size() >= 3; bytes = bytes.subspan(3), output += 4) {
    encodeGroup(bytes.data(), output);
  }
  if (!bytes.empty()) {
    std::array<uint8_t, 3> lastGroup{};
    std::copy(bytes.begin(), bytes.end(), lastGroup.begin());
    encodeGroup(lastGroup.data(), output);
    std::fill(output + bytes.size() + 1, output + 4, '=');
  }
}

class Base64Decoder {
 public:
  // Replaces `bytes`, and returns the number of characters that belong to the base64 text.
  size_t decode(std::span<const uint8_t> text, std::vector<uint8_t>& bytes) {
    bytes.resize(text.size());
    uint8_t* output = bytes.data();
    // Local copies stay in registers: a byte store could alias the members.
    uint32_t bits = bits_;
    int bitCount = bitCount_;
    bool isPadded = isPadded_;
    size_t index = 0;
    for (; index < text.size(); ++index) {
      const uint8_t digit = kDigitTable[text[index]];
      if (digit < kWhitespace && !isPadded) {
        bits = bits << 6 | digit;
        bitCount += 6;
        if (bitCount >= 8) {
          bitCount -= 8;
          *output++ = static_cast<uint8_t>(bits >> bitCount);
        }
      } else if (digit == kPadding) {
        isPadded = true;
      } else if (digit != kWhitespace) {
        break;
      }
    }
    bits_ = bits;
    bitCount_ = bitCount;
    isPadded_ = isPadded;
    bytes.resize(output - bytes.data());
    return index;
  }

  // A last group of one character encodes no byte, so the text was cut.
  bool isComplete() const { return bitCount_ != 6; }

 private:
  uint32_t bits_ = 0;
  int bitCount_ = 0;
  bool isPadded_ = false;
};

}  // namespace

FileResult<> appendBase64(const ByteSource& source, ByteSink& sink) {
  std::vector<uint8_t> text;
  return forEachChunk(source, [&](std::span<const uint8_t> chunk) {
    encodeBase64(chunk, text);
    return sink.append(text);
  });
}

FileResult<uint64_t> extractBase64(const ByteSource& source, uint64_t offset, ByteSink& sink) {
  Base64Decoder decoder;
  std::vector<uint8_t> text(kStreamChunkSize);
  std::vector<uint8_t> bytes;
  bool hasEnded = false;
  while (!hasEnded && offset < source.getSize()) {
    const size_t readCount = source.read(offset, text);
    if (readCount == 0) {
      return createDamagedError();
    }
    const size_t usedCount = decoder.decode(std::span(text).first(readCount), bytes);
    if (!sink.append(bytes)) {
      return createWriteError();
    }
    offset += usedCount;
    hasEnded = usedCount < readCount;
  }
  if (!decoder.isComplete()) {
    return createDamagedError();
  }
  return offset;
}

Base64Source::Base64Source(std::shared_ptr<const ByteSource> text, ByteRange range)
    : text_(std::move(text)), line_(*text_, range.offset, range.length) {
  if (const uint64_t groupCount = line_.getSize() / 4; groupCount > 0) {
    size_ = groupCount * 3 - std::ranges::count(line_.readRange(groupCount * 4 - 2, 2), '=');
  }
}

size_t Base64Source::read(uint64_t offset, std::span<uint8_t> output) const {
  if (offset >= size_) {
    return 0;
  }
  const auto requestedCount =
      static_cast<size_t>(std::min<uint64_t>(output.size(), size_ - offset));
  const size_t skippedCount = offset % 3;
  const size_t groupCount = (skippedCount + requestedCount + 2) / 3;
  std::vector<uint8_t> bytes;
  Base64Decoder().decode(line_.readRange(offset / 3 * 4, groupCount * 4), bytes);
  if (bytes.size() <= skippedCount) {
    return 0;
  }
  const size_t count = std::min(requestedCount, bytes.size() - skippedCount);
  std::copy_n(&bytes[skippedCount], count, output.begin());
  return count;
}

}  // namespace sirocco
