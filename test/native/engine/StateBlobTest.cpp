#include <string_view>

#include "engine/state/BlobEncoding.h"
#include "engine/state/StateBlob.h"
#include "support/EngineFixture.h"
#include "support/EngineFuzzer.h"

using namespace sirocco;
using namespace sirocco::test;

namespace {

using Blob = std::vector<std::uint8_t>;

const Blob kSampleFile = {1, 2, 3, 4, 5};

Result restoreBlob(AudioEngine& engine, const Blob& blob) {
  EngineState state;
  std::span<const std::uint8_t> sampleFile;
  const Result result = decodeState(blob, state, sampleFile);
  return result.isOk() ? engine.setState(state) : result;
}

// Lets `edit` change the bytes before the checksum, then makes the checksum match again.
template <typename Edit>
Blob editBlob(Blob blob, Edit edit) {
  blob.resize(blob.size() - sizeof(std::uint32_t));
  edit(blob);
  appendNumber(blob, computeCrc32(blob));
  return blob;
}

}  // namespace

TEST_CASE("the checksum is CRC-32") {
  constexpr std::string_view kCheckInput = "123456789";

  CHECK(computeCrc32(Blob(kCheckInput.begin(), kCheckInput.end())) == 0xCBF43926U);
}

TEST_CASE("a restored engine saves the same values and bytes, whatever it held before") {
  AudioEngine restored;
  for (int seed = 0; seed < 10; ++seed) {
    AudioEngine original;
    requireOk(original.setState(EngineFuzzer(seed).drawState()));
    const Blob blob = encodeState(original.getState(), kSampleFile);

    requireOk(restoreBlob(restored, blob));

    CHECK(restored.getState() == original.getState());
    CHECK(encodeState(restored.getState(), kSampleFile) == blob);
  }
}

TEST_CASE("a restored engine renders the same audio") {
  AudioEngine original;
  AudioEngine restored;
  requireOk(original.setPatch(createFullPatch()));
  requireOk(original.setTuning(EngineFuzzer(1).drawTuning()));
  requireOk(original.setSettings({.aRefHz = 432}));
  const std::array notes = {RenderEvent::createMidi(5, {0x90, 60, 100})};

  requireOk(restoreBlob(restored, encodeState(original.getState(), {})));

  CHECK(renderBlock(restored, 4096, notes) == renderBlock(original, 4096, notes));
}

TEST_CASE("the blob carries the sample file's bytes") {
  const Blob blob = encodeState({}, kSampleFile);
  EngineState state;
  std::span<const std::uint8_t> sampleFile;

  requireOk(decodeState(blob, state, sampleFile));

  CHECK(std::ranges::equal(sampleFile, kSampleFile));
}

TEST_CASE("edits made while rendering is stopped are in the state") {
  AudioEngine engine;
  renderBlock(engine, 128);

  requireOk(engine.setParam("volume", 0.25));
  requireOk(engine.setEnvelope(3, {.loopStart = 0, .loopEnd = 1}));
  engine.setHostParameter(param::kPan, -1);
  engine.setViewState("view");

  EngineState expected;
  expected.patch.values[param::kVolume] = 0.25f;
  expected.patch.values[param::kPan] = -1;
  expected.patch.envelopes[3] = {.loopStart = 0, .loopEnd = 1};
  expected.viewState = "view";
  CHECK(engine.getState() == expected);
}

TEST_CASE("empty and random input is rejected, and the previous state stays") {
  AudioEngine engine;
  EngineFuzzer fuzzer(1);
  const EngineState state = fuzzer.drawState();
  requireOk(engine.setState(state));

  for (const size_t size : {0, 1 << 20, 1 << 20, 1 << 20}) {
    Blob blob(size);
    std::ranges::generate(blob, [&] { return fuzzer.drawByte(); });
    CHECK(restoreBlob(engine, blob).getMessage() == "The state blob has no Sirocco header");
  }
  CHECK(engine.getState() == state);
}

TEST_CASE("a change of any one byte is rejected") {
  AudioEngine engine;
  const Blob blob = encodeState({}, kSampleFile);

  for (size_t index = 0; index < blob.size(); ++index) {
    Blob damaged = blob;
    damaged[index] ^= 0x10;
    REQUIRE_FALSE(restoreBlob(engine, damaged).isOk());
  }
}

TEST_CASE("a mutated blob with a matching checksum is rejected or plays valid output") {
  AudioEngine engine;
  playFullPatch(engine);
  EngineFuzzer fuzzer(2);
  const Blob blob = encodeState({createFullPatch(), {}, fuzzer.drawTuning(), "view"}, kSampleFile);
  int acceptedCount = 0;

  for (int mutation = 0; mutation < 1000; ++mutation) {
    CAPTURE(mutation);
    const Blob mutated = editBlob(blob, [&](Blob& bytes) {
      for (int count = 1 + fuzzer.drawIndex(3); count > 0; --count) {
        bytes[fuzzer.drawIndex(bytes.size())] = fuzzer.drawByte();
      }
      bytes.resize(bytes.size() - (mutation % 8 == 0 ? fuzzer.drawIndex(bytes.size()) : 0));
    });
    if (restoreBlob(engine, mutated).isOk()) {
      ++acceptedCount;
      requireOk(engine.noteOn(fuzzer.drawIndex(kMidiNoteCount), 1, 100));
      REQUIRE(isValidOutput(renderBlock(engine, 256)));
    }
  }
  CHECK(acceptedCount > 100);
  CHECK(acceptedCount < 900);
}

TEST_CASE("a chunk from a later release is skipped") {
  AudioEngine engine;
  const EngineState state = EngineFuzzer(3).drawState();
  const Blob blob = editBlob(encodeState(state, {}), [](Blob& bytes) {
    for (const std::uint32_t idSizeAndPayload : {99, 4, 0}) {
      appendNumber(bytes, idSizeAndPayload);
    }
  });

  requireOk(restoreBlob(engine, blob));

  CHECK(engine.getState() == state);
}

TEST_CASE("a slot from a later release is skipped") {
  AudioEngine engine;
  const ModSlot knownSlot{source::kLfo1, param::kPan, 50};
  EngineState state;
  state.patch.modSlots = {
      {kSourceCount, param::kPan, 50}, knownSlot, {source::kLfo1, kParameterCount, 50}};

  requireOk(restoreBlob(engine, encodeState(state, {})));

  CHECK(engine.getState().patch.modSlots == std::vector{knownSlot});
}

TEST_CASE("a state from a release with other parameters opens, with defaults for the rest") {
  AudioEngine engine;
  requireOk(engine.setState(EngineFuzzer(4).drawState()));
  const Blob blob = editBlob(encodeState({}, {}), [](Blob& bytes) {
    bytes.resize(2 * sizeof(std::uint32_t));
    for (const int idAndSize : {1, 16}) {
      appendNumber(bytes, idAndSize);
    }
    for (const int address : {int{param::kVolume}, kParameterCount}) {
      appendNumber(bytes, address);
      appendNumber(bytes, 0.25f);
    }
  });

  requireOk(restoreBlob(engine, blob));

  EngineState expected;
  expected.patch.values[param::kVolume] = 0.25f;
  CHECK(engine.getState() == expected);
}

TEST_CASE("a state from a release with other settings opens, with defaults for the rest") {
  AudioEngine engine;
  const Blob blob = editBlob(encodeState({}, {}), [](Blob& bytes) {
    bytes.resize(2 * sizeof(std::uint32_t));
    for (const int idAndSize : {8, 16}) {
      appendNumber(bytes, idAndSize);
    }
    for (const int id : {int{setting::kARefHz}, int{kSettings.size()}}) {
      appendNumber(bytes, id);
      appendNumber(bytes, 432.0f);
    }
  });

  requireOk(restoreBlob(engine, blob));

  CHECK(engine.getState().settings == Settings{.aRefHz = 432});
}

TEST_CASE("a later format version is rejected by number") {
  AudioEngine engine;
  const Blob blob = editBlob(encodeState({}, {}), [](Blob& bytes) { bytes[4] = 2; });

  CHECK(restoreBlob(engine, blob).getMessage() ==
        "The state blob has version 2, but this release reads version 1");
}
