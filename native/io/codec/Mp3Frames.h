#pragma once

#include <optional>

#include "io/bytes/ByteStream.h"

// Finds the frames of an MP3 stream by their headers. Not on the audio thread.
namespace sirocco {

// One MPEG frame. `frameCount` counts its PCM frames.
struct Mp3Frame {
  uint64_t offset = 0;
  uint32_t size = 0;
  uint32_t sampleRate = 0;
  uint32_t channelCount = 0;
  uint32_t frameCount = 0;
  // A Xing or Info frame, which describes the file that it starts.
  bool isFileHeader = false;

  uint64_t getEndOffset() const { return offset + size; }
};

// Returns the first frame at or shortly after `offset` that too many others follow for it to be a
// coincidence.
std::optional<Mp3Frame> findFirstMp3Frame(const ByteSource& source, uint64_t offset);

// Returns the frame that continues the audio of `previous`. Between the two there may be tags, and
// stray bytes that are too few to have been a frame.
std::optional<Mp3Frame> findNextMp3Frame(const ByteSource& source, const Mp3Frame& previous);

// Returns the offset after any ID3, APE and Lyrics3 tags that follow `frame`.
uint64_t skipTagsAfter(const ByteSource& source, const Mp3Frame& frame);

}  // namespace sirocco
