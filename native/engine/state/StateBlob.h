#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "engine/Result.h"
#include "engine/state/Patch.h"

// The versioned, checksummed format that a host saves; see docs/engine.md.
// Both functions are pure and allocate: any thread but the audio thread.
namespace sirocco {

// `sampleFile` is the encoded file's bytes, or empty without a sample.
std::vector<std::uint8_t> encodeState(const EngineState& state,
                                      std::span<const std::uint8_t> sampleFile);

// On success `state` is valid for AudioEngine::setState and `sampleFile` points into `blob`.
// On failure both are unchanged.
Result decodeState(std::span<const std::uint8_t> blob, EngineState& state,
                   std::span<const std::uint8_t>& sampleFile);

}  // namespace sirocco
