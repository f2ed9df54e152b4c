// miniaudio finds "frames" in arbitrary data, skips damage, and misreads a change of format. So the
// frame headers are walked first, and it receives only unbroken runs of one format.
#include "io/codec/Decoders.h"
#include "io/codec/MiniaudioDecoder.h"
#include "io/codec/Mp3Frames.h"

namespace sirocco {
namespace {

// The encoder's delay and padding, and the first frames of a cut stream, yield no audio.
constexpr uint64_t kMaxUndecodedFrameCount = uint64_t{8} * 1152;

// Consecutive MPEG frames, without the tags and stray bytes between them.
struct Mp3Run {
  std::vector<uint8_t> bytes;
  // The PCM frames in `bytes`, and those before them that the stream does not need.
  uint64_t frameCount = 0;
  uint64_t skippedFrameCount = 0;
  Mp3Frame lastFrame;
};

// Ends just past the stream's limit.
Mp3Run readMp3Run(const ByteSource& source, const Mp3Frame& firstFrame,
                  const StereoStream& stream) {
  Mp3Run run;
  const uint64_t maxFrameCount = stream.getMaxFrameCount() + 3 * kMaxUndecodedFrameCount;
  for (std::optional frame = firstFrame; frame && run.frameCount < maxFrameCount;
       frame = findNextMp3Frame(source, *frame)) {
    run.lastFrame = *frame;
    // A frame's data may start in earlier frames, so decoding starts before the section.
    if (run.skippedFrameCount + kMaxUndecodedFrameCount < stream.getSkippableFrameCount()) {
      run.skippedFrameCount += frame->frameCount;
    } else {
      const std::vector<uint8_t> bytes = source.readRange(frame->offset, frame->size);
      run.bytes.insert(run.bytes.end(), bytes.begin(), bytes.end());
      run.frameCount += frame->frameCount;
    }
  }
  return run;
}

}  // namespace

FileResult<> decodeMp3(const ByteSource& source, StereoStream& stream) {
  std::optional<Mp3Frame> firstFrame = findFirstMp3Frame(source, 0);
  while (firstFrame && stream.begin({firstFrame->sampleRate, firstFrame->channelCount})) {
    Mp3Run run = readMp3Run(source, *firstFrame, stream);
    stream.skipFrames(run.skippedFrameCount);
    const uint64_t minPosition =
        stream.getPosition() + run.frameCount - std::min(run.frameCount, kMaxUndecodedFrameCount);
    stream.setMinFrameCount(minPosition);
    decodeWithMiniaudio(MemorySource(std::move(run.bytes)), MiniaudioCodec::kMp3, stream);
    if (stream.isStopped()) {
      break;
    }
    // What follows is the end, another file, or a gap where frames were lost.
    const uint64_t nextOffset = skipTagsAfter(source, run.lastFrame);
    firstFrame = findFirstMp3Frame(source, nextOffset);
    const bool hasGap = firstFrame && firstFrame->offset != nextOffset && !firstFrame->isFileHeader;
    if (stream.getPosition() < minPosition || hasGap) {
      return createDamagedError();
    }
  }
  return {};
}

}  // namespace sirocco
