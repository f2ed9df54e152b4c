#pragma once

#include <string>

#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"

namespace sirocco {

// Returns the SHA-256 of `source` as 64 lowercase hexadecimal digits. Not on the audio thread.
FileResult<std::string> computeSha256(const ByteSource& source);

}  // namespace sirocco
