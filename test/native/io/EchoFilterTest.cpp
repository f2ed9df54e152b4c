#include <doctest/doctest.h>

#include "io/host/EchoFilter.h"

namespace sirocco {

TEST_CASE("a reported edit is an echo once, so the host can then set the same value") {
  EchoFilter filter;
  filter.expectEcho({3, 0.25f});

  CHECK(filter.takeEcho({3, 0.25f}));
  CHECK_FALSE(filter.takeEcho({3, 0.25f}));
}

TEST_CASE("echoes that arrive after several reports are all recognized") {
  EchoFilter filter;
  filter.expectEcho({3, 0.25f});
  filter.expectEcho({3, 0.5f});
  filter.expectEcho({3, 0.25f});

  CHECK(filter.takeEcho({3, 0.25f}));
  CHECK(filter.takeEcho({3, 0.5f}));
  CHECK(filter.takeEcho({3, 0.25f}));
}

TEST_CASE("an echo that never arrived does not hide a later edit of the host") {
  EchoFilter filter;
  filter.expectEcho({3, 0.25f});
  filter.expectEcho({3, 0.5f});

  CHECK(filter.takeEcho({3, 0.5f}));
  CHECK_FALSE(filter.takeEcho({3, 0.25f}));
}

TEST_CASE("a report that reaches the tree after an edit of the host is applied") {
  EchoFilter filter;
  filter.expectEcho({3, 0.25f});

  CHECK_FALSE(filter.takeEcho({3, 0.75f}));
  CHECK_FALSE(filter.takeEcho({3, 0.25f}));
}

TEST_CASE("echoes of different parameters are independent") {
  EchoFilter filter;
  filter.expectEcho({3, 0.25f});

  CHECK_FALSE(filter.takeEcho({4, 0.25f}));
  CHECK(filter.takeEcho({3, 0.25f}));
}

}  // namespace sirocco
