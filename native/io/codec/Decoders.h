#pragma once

#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"
#include "io/codec/StereoStream.h"

// Each decoder writes to `stream` until the audio ends or the stream stops; both are success. A
// file that is cut short yields the audio that it has. Not on the audio thread.
namespace sirocco {

// Detects the format from the content. Also fails for an error of `stream`, or for no frames.
FileResult<> decodeAudio(const ByteSource& source, StereoStream& stream);

FileResult<> decodeWav(const ByteSource& source, StereoStream& stream);
FileResult<> decodeAiff(const ByteSource& source, StereoStream& stream);
FileResult<> decodeFlac(const ByteSource& source, StereoStream& stream);
FileResult<> decodeOgg(const ByteSource& source, StereoStream& stream);
// Writes nothing when `source` has no MP3 frames.
FileResult<> decodeMp3(const ByteSource& source, StereoStream& stream);

// Returns the offset after any ID3v2 tags at `offset`.
uint64_t skipId3Tags(const ByteSource& source, uint64_t offset);

}  // namespace sirocco
