#include <doctest/doctest.h>

#include "io/midi/FrameClock.h"
#include "io/midi/MidiInputs.h"
#include "io/midi/UniversalPackets.h"

namespace sirocco {
namespace {

using MidiMessageList = std::vector<std::vector<uint8_t>>;

MidiMessageList collectMidi1Messages(std::span<const uint32_t> words) {
  MidiMessageList messages;
  forEachMidi1Message(words, [&](std::span<const uint8_t> bytes) {
    messages.emplace_back(bytes.begin(), bytes.end());
  });
  return messages;
}

struct MidiFixture : MidiInputsClient {
  void sendMidiToPort(int port, std::span<const uint8_t> /*bytes*/,
                      double /*delaySeconds*/) override {
    sentPorts.push_back(port);
  }
  void closeMidiPort(int port) override { closedPorts.push_back(port); }
  void handleMidiInputsChange() override { ++changeCount; }

  void plugAndPlay(const std::string& id) {
    inputs.addInput(id, id);
    inputs.receive(id, std::array<uint8_t, 3>{0x90, 60, 100});
  }

  std::vector<int> sentPorts;
  std::vector<int> closedPorts;
  int changeCount = 0;
  MidiInputs inputs{*this};
};

}  // namespace

TEST_CASE_FIXTURE(MidiFixture, "plugging and unplugging change the list, once each") {
  inputs.addInput("a", "Keys");
  inputs.addInput("b", "Pads");
  inputs.addInput("b", "Pads");
  inputs.removeInput("a");
  inputs.removeInput("a");

  REQUIRE(inputs.getList().inputs.size() == 1);
  CHECK(inputs.getList().inputs[0].name == "Pads");
  CHECK(changeCount == 3);
}

TEST_CASE_FIXTURE(MidiFixture, "a denied permission is listed and announced") {
  inputs.setPermission(MidiPermission::kDenied);

  CHECK(inputs.getList().permission == MidiPermission::kDenied);
  CHECK(changeCount == 1);
}

TEST_CASE_FIXTURE(MidiFixture, "each input keeps an engine port of its own") {
  plugAndPlay("a");
  plugAndPlay("b");
  plugAndPlay("a");

  CHECK(sentPorts == std::vector{1, 2, 1});
}

TEST_CASE_FIXTURE(MidiFixture, "only the port of an unplugged or disabled input is closed") {
  plugAndPlay("a");
  plugAndPlay("b");

  SUBCASE("unplugged") { inputs.removeInput("b"); }
  SUBCASE("disabled") { inputs.setDisabledInputs({"b"}); }

  CHECK(closedPorts == std::vector{sentPorts[1]});
}

TEST_CASE_FIXTURE(MidiFixture, "an input disabled while unplugged is silent when plugged in") {
  inputs.setDisabledInputs({"a"});
  plugAndPlay("a");

  CHECK(sentPorts.empty());
  CHECK_FALSE(inputs.getList().inputs[0].isEnabled);
}

TEST_CASE_FIXTURE(MidiFixture, "an input that is enabled again plays") {
  inputs.setDisabledInputs({"a"});
  inputs.addInput("a", "Keys");
  inputs.setDisabledInputs({});
  plugAndPlay("a");

  CHECK(sentPorts.size() == 1);
}

TEST_CASE_FIXTURE(MidiFixture, "one input more than the ports takes the least recently used port") {
  for (int index = 1; index < kMidiPortCount; ++index) {
    plugAndPlay(std::to_string(index));
  }
  plugAndPlay("1");
  plugAndPlay("extra");

  CHECK(closedPorts == std::vector{2});
  CHECK(sentPorts.back() == 2);
}

TEST_CASE("MIDI events keep their spacing, one block later") {
  FrameClock clock;
  clock.beginBlock(100, 4800, 480, 48000);

  CHECK(clock.getFrameTime(100.001, 0) == 4800 + 480 + 48);
  CHECK(clock.getFrameTime(100.004, -0.002) == 4800 + 480 + 96);
}

TEST_CASE("a MIDI event received while the stream is stopped is due when it restarts") {
  FrameClock clock;
  clock.beginBlock(100, 4800, 480, 48000);

  CHECK(clock.getFrameTime(700, 0) == 4800 + 2 * 480);
}

TEST_CASE("universal packets yield their MIDI 1.0 messages and skip other types whole") {
  // Note-on; system exclusive, whose second word looks like a note-on; channel pressure.
  const std::array<uint32_t, 4> words = {0x20903C64, 0x30060102, 0x20904000, 0x21D24000};

  CHECK(collectMidi1Messages(words) == MidiMessageList{{0x90, 60, 100}, {0xD2, 64}});
}

TEST_CASE("universal packets yield clock, start and song position, but not time code") {
  const std::array<uint32_t, 4> words = {0x10F80000, 0x10FA0000, 0x10F21001, 0x10F12300};

  CHECK(collectMidi1Messages(words) == MidiMessageList{{0xF8}, {0xFA}, {0xF2, 0x10, 0x01}});
}

}  // namespace sirocco
