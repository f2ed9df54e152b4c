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
  kSettings = 4,
  kTuning = 5,
  kViewState = 6,
  kSampleFile = 7,
};

void appendChunk(BlobBytes& blob, BlobChunk id, BlobView payload) {
  appendNumber(blob, id);
  appendNumber(blob, static_cast<std::uint32_t>(payload.size()));
  blob.reserve(blob.size() + payload.size() + sizeof(std::uint32_t));  // With the checksum.
  blob.insert(blob.end(), payload.begin(), payload.end());
}

BlobBytes encodeParameters(const ParameterValues& values) {
  BlobBytes bytes;
  for (std::uint32_t address = 0; address < values.size(); ++address) {
    appendNumber(bytes, address);
    appendNumber(bytes, values[address]);
  }
  return bytes;
}

void decodeParameters(BlobReader& reader, ParameterValues& values) {
  while (!reader.isAtEnd()) {
    const auto address = reader.readNumber<std::uint32_t>();
    const auto value = reader.readNumber<float>();
    if (address < values.size()) {  // A later release may have more parameters.
      values[address] = value;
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

BlobBytes encodeSettings(const Settings& settings) {
  BlobBytes bytes;
  for (const float value : {settings.mpe ? 1.0f : 0.0f, settings.atSmoothingMs, settings.pbOverride,
                            settings.aRefHz, settings.tempoBpm}) {
    appendNumber(bytes, value);
  }
  return bytes;
}

Settings decodeSettings(BlobReader& reader) {
  return {reader.readNumber<float>() != 0, reader.readNumber<float>(), reader.readNumber<float>(),
          reader.readNumber<float>(), reader.readNumber<float>()};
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

// Returns false when the payload ends inside a record. Skips an unknown chunk.
bool decodeChunk(BlobChunk id, BlobView payload, EngineState& state, BlobView& sampleFile) {
  BlobReader reader(payload);
  switch (id) {
    case BlobChunk::kParameters:
      decodeParameters(reader, state.patch.values);
      break;
    case BlobChunk::kEnvelope:
      decodeEnvelope(reader, state.patch);
      break;
    case BlobChunk::kModSlots:
      decodeModSlots(reader, state.patch.modSlots);
      break;
    case BlobChunk::kSettings:
      state.settings = decodeSettings(reader);
      break;
    case BlobChunk::kTuning:
      decodeTuning(reader, state.tuningCents);
      break;
    case BlobChunk::kViewState:
      state.viewState.assign(payload.begin(), payload.end());
      break;
    case BlobChunk::kSampleFile:
      sampleFile = payload;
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
  appendChunk(blob, BlobChunk::kParameters, encodeParameters(state.patch.values));
  for (std::uint32_t index = 0; index < state.patch.envelopes.size(); ++index) {
    appendChunk(blob, BlobChunk::kEnvelope, encodeEnvelope(index, state.patch.envelopes[index]));
  }
  appendChunk(blob, BlobChunk::kModSlots, encodeModSlots(state.patch.modSlots));
  appendChunk(blob, BlobChunk::kSettings, encodeSettings(state.settings));
  appendChunk(blob, BlobChunk::kTuning, encodeTuning(state.tuningCents));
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
  EngineState decodedState;
  BlobView decodedSampleFile;
  for (BlobReader reader(chunks); !reader.isAtEnd();) {
    const auto id = reader.readNumber<BlobChunk>();
    const BlobView payload = reader.readBytes(reader.readNumber<std::uint32_t>());
    if (reader.hasFailed() || !decodeChunk(id, payload, decodedState, decodedSampleFile)) {
      return Result::failure("The state blob is damaged: chunk " +
                             std::to_string(static_cast<std::uint32_t>(id)) + " is truncated");
    }
  }
  if (const Result result = validateState(decodedState); !result.isOk()) {
    return Result::failure("The state blob is invalid: " + result.getMessage());
  }
  state = std::move(decodedState);
  sampleFile = decodedSampleFile;
  return Result::success();
}

}  // namespace sirocco
