#pragma once

#include <algorithm>
#include <cstddef>
#include <cstdint>
#include <span>

#include "io/bytes/ByteStream.h"

// What dev/engine/instantiateWasm.js provides. Offsets and sizes are doubles, which JavaScript
// receives as plain numbers. WebAssembly instances here have one thread.
#define SIROCCO_IMPORT(name) __attribute__((import_module("sirocco"), import_name(name)))

namespace sirocco::wasm {

SIROCCO_IMPORT("getInputSize") double getInputSize();
SIROCCO_IMPORT("readInput") void readInput(double offset, void* output, size_t byteCount);
SIROCCO_IMPORT("setReplyNumbers") void setReplyNumbers(const double* numbers, size_t count);
SIROCCO_IMPORT("addReplyString") void addReplyString(const char* text, size_t byteCount);
SIROCCO_IMPORT("setReplyBytes") void setReplyBytes(const void* bytes, size_t byteCount);

// The bytes that JavaScript passed with the current call. They stay outside WebAssembly memory,
// which never shrinks, so a large file does not enlarge it.
class InputSource final : public ByteSource {
 public:
  uint64_t getSize() const override { return static_cast<uint64_t>(getInputSize()); }

  size_t read(uint64_t offset, std::span<uint8_t> output) const override {
    const uint64_t size = getSize();
    const size_t byteCount = std::min<uint64_t>(output.size(), size - std::min(offset, size));
    readInput(static_cast<double>(offset), output.data(), byteCount);
    return byteCount;
  }
};

template <typename Element>
std::vector<Element> readWholeInput() {
  std::vector<Element> elements(static_cast<size_t>(getInputSize()) / sizeof(Element));
  readInput(0, elements.data(), elements.size() * sizeof(Element));
  return elements;
}

inline void setReplyBytes(std::span<const uint8_t> bytes) {
  setReplyBytes(bytes.data(), bytes.size());
}

}  // namespace sirocco::wasm
