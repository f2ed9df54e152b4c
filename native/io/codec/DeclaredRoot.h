#pragma once

#include <optional>

#include "io/bytes/ByteStream.h"

namespace sirocco {

// Returns the pitch, as a MIDI note with a fraction, in a WAV file's `smpl` or `inst` chunk or an
// AIFF file's `INST` chunk. Not on the audio thread.
std::optional<float> readDeclaredRoot(const ByteSource& source);

}  // namespace sirocco
