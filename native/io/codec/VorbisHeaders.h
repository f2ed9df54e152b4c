#pragma once

#include <cstdint>
#include <span>

// stb_vorbis trusts the sizes in a stream's headers, so they are checked before it reads them.
// Any thread but the audio thread.
namespace sirocco {

// Whether every length in the comment header lies within the packet.
bool hasValidCommentLengths(std::span<const uint8_t> commentPacket);

// Whether every codebook in the setup header is small enough that its size cannot overflow.
bool hasValidCodebookSizes(std::span<const uint8_t> setupPacket);

}  // namespace sirocco
