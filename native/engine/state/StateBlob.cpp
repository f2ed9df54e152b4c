#include "engine/state/StateBlob.h"

#include <string>

#include "engine/state/BlobEncoding.h"
#include "engine/state/Validation.h"

namespace sirocco {
namespace {

using BlobBytes = std::vector<std::uint8_t>;
using BlobView = std::span<const std::uint8_t>;

constexpr std::uint32_t kBlobMagic = 0x43524953;  // "SIRC".
constexpr std::uint32_t kBlobVersion = 1;
constexpr size_t kEmptyBlobSize = 3 * sizeof(std::uint32_t);

// Saved projects hold these numbers: append only.
enum class BlobChunk : std::uint32_t {
  kParameters = 1,
  kEnvelope = 2,
  kModSlots = 3,
  kFirstSettings = 4,  // Only read: the settings with ids 0 to 4, in that order.
  kTuning = 5,
  kViewState = 6,
  kSampleFile = 7,
  kSettings = 8,
  kMidiConfiguration = 9,
};

constexpr size_t kFirstSettingCount = 5;
constexpr float kNoBendRange = -1;

// What the chunks hold, before validation.
struct BlobContents {
  EngineState state;
  SettingValues settingValues = getSettingValues({});
  BlobView sampleFile;
};

void appendChunk(BlobBytes& blob, BlobChunk id, BlobView payload) {
  appendNumber(blob, id);
  appendNumber(blob, static_cast<std::uint32_t>(payload.size()));
  blob.reserve(blob.size() + payload.size() + sizeof(std::uint32_t));  // With the checksum.
  blob.insert(blob.end(), payload.begin(), payload.end());
}

// Writes each parameter or setting with its permanent number, which is its index.
BlobBytes encodeNumberedValues(std::span<const float> values) {
  BlobBytes bytes;
  for (std::uint32_t index = 0; index < values.size(); ++index) {
    appendNumber(bytes, index);
    appendNumber(bytes, values[index]);
  }
  return bytes;
}

void decodeNumberedValues(BlobReader& reader, std::span<float> values) {
  while (!reader.isAtEnd()) {
    const auto index = reader.readNumber<std::uint32_t>();
    const auto value = reader.readNumber<float>();
    if (index < values.size()) {  // A later release may have more.
      values[index] = value;
    }
  }
}

BlobBytes encodeEnvelope(std::uint32_t index, const EnvelopeShape& envelope) {
  BlobBytes bytes;
  appendNumber(bytes, index);
  appendNumber<std::int32_t>(bytes, envelope.loopStart);
  appendNumber<std::int32_t>(bytes, envelope.loopEnd);
  for (const EnvelopeStep& step : envelope.steps) {
    appendNumber(bytes, step.level);
    appendNumber(bytes, step.curve);
    appendNumber(bytes, step.durationMs);
    appendNumber<std::int32_t>(bytes, step.division);
  }
  return bytes;
}

void decodeEnvelope(BlobReader& reader, Patch& patch) {
  const auto index = reader.readNumber<std::uint32_t>();
  EnvelopeShape envelope{{}, reader.readNumber<std::int32_t>(), reader.readNumber<std::int32_t>()};
  while (!reader.isAtEnd()) {
    envelope.steps.push_back({reader.readNumber<float>(), reader.readNumber<float>(),
                              reader.readNumber<float>(), reader.readNumber<std::int32_t>()});
  }
  if (index < patch.envelopes.size()) {
    patch.envelopes[index] = std::move(envelope);
  }
}

BlobBytes encodeModSlots(const std::vector<ModSlot>& modSlots) {
  BlobBytes bytes;
  for (const ModSlot& slot : modSlots) {
    appendNumber<std::int32_t>(bytes, slot.source);
    appendNumber<std::int32_t>(bytes, slot.destination);
    appendNumber(bytes, slot.amount);
  }
  return bytes;
}

void decodeModSlots(BlobReader& reader, std::vector<ModSlot>& modSlots) {
  while (!reader.isAtEnd()) {
    const ModSlot slot{reader.readNumber<std::int32_t>(), reader.readNumber<std::int32_t>(),
                       reader.readNumber<float>()};
    // A later release may have more sources and destinations.
    if (slot.source < kSourceCount && slot.destination < kParameterCount) {
      modSlots.push_back(slot);
    }
  }
}

void decodeFirstSettings(BlobReader& reader, SettingValues& values) {
  for (size_t id = 0; id < kFirstSettingCount; ++id) {
    values[id] = reader.readNumber<float>();
  }
}

BlobBytes encodeTuning(const std::vector<double>& tuningCents) {
  BlobBytes bytes;
  for (const double cents : tuningCents) {
    appendNumber(bytes, cents);
  }
  return bytes;
}

void decodeTuning(BlobReader& reader, std::vector<double>& tuningCents) {
  while (!reader.isAtEnd()) {
    tuningCents.push_back(reader.readNumber<double>());
  }
}

BlobBytes encodeMidiConfiguration(const MidiConfiguration& configuration) {
  BlobBytes bytes;
  appendNumber<std::uint32_t>(bytes, configuration.zones.getMemberCount(MpeZones::kLowerManager));
  appendNumber<std::uint32_t>(bytes, configuration.zones.getMemberCount(MpeZones::kUpperManager));
  for (const std::optional<float> range : configuration.bendRanges) {
    appendNumber(bytes, range.value_or(kNoBendRange));
  }
  return bytes;
}

void decodeMidiConfiguration(BlobReader& reader, MidiConfiguration& configuration) {
  for (const int manager : {MpeZones::kLowerManager, MpeZones::kUpperManager}) {
    const auto memberCount =
        std::min<std::uint32_t>(reader.readNumber<std::uint32_t>(), MpeZones::kMaxMemberCount);
    configuration.zones.configure(manager, static_cast<int>(memberCount));
  }
  for (std::optional<float>& range : configuration.bendRanges) {
    const auto semitones = reader.readNumber<float>();
    range = semitones == kNoBendRange ? std::nullopt : std::optional(semitones);
  }
}

// Returns false when the payload ends inside a record. Skips an unknown chunk.
bool decodeChunk(BlobChunk id, BlobView payload, BlobContents& contents) {
  BlobReader reader(payload);
  EngineState& state = contents.state;
  switch (id) {
    case BlobChunk::kParameters:
      decodeNumberedValues(reader, state.patch.values);
      break;
    case BlobChunk::kEnvelope:
      decodeEnvelope(reader, state.patch);
      break;
    case BlobChunk::kModSlots:
      decodeModSlots(reader, state.patch.modSlots);
      break;
    case BlobChunk::kSettings:
      decodeNumberedValues(reader, contents.settingValues);
      break;
    case BlobChunk::kFirstSettings:
      decodeFirstSettings(reader, contents.settingValues);
      break;
    case BlobChunk::kTuning:
      decodeTuning(reader, state.tuningCents);
      break;
    case BlobChunk::kMidiConfiguration:
      decodeMidiConfiguration(reader, state.midiConfiguration);
      break;
    case BlobChunk::kViewState:
      state.viewState.assign(payload.begin(), payload.end());
      break;
    case BlobChunk::kSampleFile:
      contents.sampleFile = payload;
      break;
  }
  return !reader.hasFailed();
}

// Checks the header and the checksum, and leaves the bytes between them in `chunks`.
Result openBlob(BlobView blob, BlobView& chunks) {
  BlobReader reader(blob);
  if (blob.size() < kEmptyBlobSize || reader.readNumber<std::uint32_t>() != kBlobMagic) {
    return Result::failure("The state blob has no Sirocco header");
  }
  const auto version = reader.readNumber<std::uint32_t>();
  chunks = reader.readBytes(blob.size() - kEmptyBlobSize);
  const BlobView checkedBytes = blob.first(blob.size() - sizeof(std::uint32_t));
  if (reader.readNumber<std::uint32_t>() != computeCrc32(checkedBytes)) {
    return Result::failure("The state blob is damaged: its checksum does not match");
  }
  if (version != kBlobVersion) {
    return Result::failure("The state blob has version " + std::to_string(version) +
                           ", but this release reads version " + std::to_string(kBlobVersion));
  }
  return Result::success();
}

}  // namespace

std::vector<std::uint8_t> encodeState(const EngineState& state,
                                      std::span<const std::uint8_t> sampleFile) {
  BlobBytes blob;
  appendNumber(blob, kBlobMagic);
  appendNumber(blob, kBlobVersion);
  appendChunk(blob, BlobChunk::kParameters, encodeNumberedValues(state.patch.values));
  for (std::uint32_t index = 0; index < state.patch.envelopes.size(); ++index) {
    appendChunk(blob, BlobChunk::kEnvelope, encodeEnvelope(index, state.patch.envelopes[index]));
  }
  appendChunk(blob, BlobChunk::kModSlots, encodeModSlots(state.patch.modSlots));
  appendChunk(blob, BlobChunk::kSettings, encodeNumberedValues(getSettingValues(state.settings)));
  appendChunk(blob, BlobChunk::kTuning, encodeTuning(state.tuningCents));
  appendChunk(blob, BlobChunk::kMidiConfiguration,
              encodeMidiConfiguration(state.midiConfiguration));
  appendChunk(blob, BlobChunk::kViewState,
              BlobBytes(state.viewState.begin(), state.viewState.end()));
  appendChunk(blob, BlobChunk::kSampleFile, sampleFile);
  appendNumber(blob, computeCrc32(blob));
  return blob;
}

Result decodeState(std::span<const std::uint8_t> blob, EngineState& state,
                   std::span<const std::uint8_t>& sampleFile) {
  BlobView chunks;
  if (Result result = openBlob(blob, chunks); !result.isOk()) {
    return result;
  }
  BlobContents contents;
  for (BlobReader reader(chunks); !reader.isAtEnd();) {
    const auto id = reader.readNumber<BlobChunk>();
    const BlobView payload = reader.readBytes(reader.readNumber<std::uint32_t>());
    if (reader.hasFailed() || !decodeChunk(id, payload, contents)) {
      return Result::failure("The state blob is damaged: chunk " +
                             std::to_string(static_cast<std::uint32_t>(id)) + " is truncated");
    }
  }
  const Result result =
      combineResults({validateState(contents.state), validateSettings(contents.settingValues)});
  if (!result.isOk()) {
    return Result::failure("The state blob is invalid: " + result.getMessage());
  }
  state = std::move(contents.state);
  state.settings = createSettings(contents.settingValues);
  sampleFile = contents.sampleFile;
  return Result::success();
}

}  // namespace sirocco
