#include <doctest/doctest.h>

#include <array>

#include "io/codec/ByteStream.h"

namespace sirocco {

TEST_CASE("a read that passes the end of a source returns the bytes that exist") {
  const MemorySource source({1, 2, 3});
  std::array<uint8_t, 4> output{};

  CHECK(source.read(2, output) == 1);
  CHECK(output[0] == 3);
  CHECK(source.read(9, output) == 0);
}

}  // namespace sirocco
