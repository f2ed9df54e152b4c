#pragma once

#include <vector>

#include "io/bytes/ByteStream.h"
#include "io/codec/StereoStream.h"

namespace sirocco {

// A few seconds of a file, ready to play.
struct AuditionSegment {
  // The time in the file of the first frame.
  double startSeconds = 0;
  int sampleRate = 0;
  // Interleaved stereo.
  std::vector<float> samples;

  size_t getFrameCount() const { return samples.size() / 2; }
  double getSeconds(size_t frame) const {
    return startSeconds + static_cast<double>(frame) / sampleRate;
  }
};

// Decodes `section` at `sampleRate`; the result is shorter at the end of the file. Consecutive
// sections of whole seconds join without a seam. Not on the audio thread.
FileResult<AuditionSegment> decodeAuditionSegment(const ByteSource& source, AudioSection section,
                                                  int sampleRate);

}  // namespace sirocco
