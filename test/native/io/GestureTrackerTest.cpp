#include <doctest/doctest.h>

#include "io/host/GestureTracker.h"

namespace sirocco {
namespace {

constexpr double kPauseSeconds = 0.75 * GestureTracker::kReleaseTimeoutSeconds;
const ParameterSet kPanEdit = ParameterSet().set(param::kPan);
const ParameterSet kVolumeEdit = ParameterSet().set(param::kVolume);

}  // namespace

TEST_CASE("edits with short pauses form one gesture") {
  GestureTracker tracker;
  REQUIRE(tracker.update(kPanEdit, kPauseSeconds).touched == kPanEdit);

  for (int pause = 0; pause < 3; ++pause) {
    CHECK(tracker.update({}, kPauseSeconds).released.none());
    CHECK(tracker.update(kPanEdit, kPauseSeconds).touched.none());
  }
}

TEST_CASE("a parameter is released once, also while another is being edited") {
  GestureTracker tracker;
  tracker.update(kPanEdit, kPauseSeconds);
  tracker.update(kVolumeEdit, kPauseSeconds);

  CHECK(tracker.update(kVolumeEdit, kPauseSeconds).released == kPanEdit);
  CHECK(tracker.update(kVolumeEdit, kPauseSeconds).released.none());
}

TEST_CASE("an edit after a release starts a new gesture") {
  GestureTracker tracker;
  tracker.update(kPanEdit, kPauseSeconds);
  tracker.update({}, GestureTracker::kReleaseTimeoutSeconds);

  CHECK(tracker.update(kPanEdit, kPauseSeconds).touched == kPanEdit);
}

}  // namespace sirocco
