#pragma once

#include <array>
#include <cstdint>

namespace sirocco {

// A CRC that starts at 0 and takes the most significant bit first, as in Ogg and FLAC.
template <typename Word, Word kPolynomial>
class Crc {
 public:
  void update(uint8_t byte) {
    static constexpr std::array<Word, 256> kTable = createTable();
    value_ = static_cast<Word>(value_ << 8) ^ kTable[(value_ >> kTopByteShift) ^ byte];
  }

  Word getValue() const { return value_; }

 private:
  static constexpr int kTopByteShift = 8 * (sizeof(Word) - 1);

  static constexpr std::array<Word, 256> createTable() {
    std::array<Word, 256> table{};
    for (uint32_t byte = 0; byte < table.size(); ++byte) {
      auto value = static_cast<Word>(byte << kTopByteShift);
      for (int bit = 0; bit < 8; ++bit) {
        const bool hasCarry = (value >> kTopByteShift & 0x80) != 0;
        value = static_cast<Word>(value << 1) ^ (hasCarry ? kPolynomial : 0);
      }
      table[byte] = value;
    }
    return table;
  }

  Word value_ = 0;
};

}  // namespace sirocco
