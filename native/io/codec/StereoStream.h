#pragma once

#include <array>
#include <cstdint>
#include <functional>
#include <optional>
#include <span>
#include <string>
#include <vector>

#include "engine/state/ParameterTable.h"
#include "io/bytes/FileResult.h"

namespace sirocco {

// The number of samples that a decoder passes on at a time.
inline constexpr size_t kDecodeChunkSampleCount = 8192;

struct StreamFormat {
  uint32_t sampleRate = 0;
  uint32_t channelCount = 0;
  // The side of each channel: 'L', 'R' or 'C'. Empty selects the default order of WAV and FLAC.
  std::string channelSides = {};
  // A lower bound on the length, from the file's structure; 0 when unknown.
  uint64_t knownFrameCount = 0;
};

// A part of an audio file. It may extend past the file's end.
struct AudioSection {
  double startSeconds = 0;
  double durationSeconds = limits::kMaxSampleSeconds;
};

// Receives a decoder's frames, sums them to stereo, and passes on one section. Both `begin` and
// `write` return false when the decoder must stop. Used on one thread.
class StereoStream {
 public:
  // kWholeFile rejects a file that is longer than the section. kPreview omits the checks for damage
  // that read the file from its start.
  enum class Purpose { kWholeFile, kSection, kPreview };
  // Takes interleaved stereo frames.
  using Consumer = std::function<void(std::span<const float> samples)>;

  StereoStream(Purpose purpose, Consumer consume, const AudioSection& section = {})
      : purpose_(purpose), consume_(std::move(consume)), section_(section) {}

  // Precedes the frames of each part of the file. All parts must have one format.
  bool begin(const StreamFormat& format);

  // Takes whole interleaved frames with the format's channel count.
  bool write(std::span<const float> samples);

  // A decoder that can seek may skip up to this many frames instead of writing them.
  uint64_t getSkippableFrameCount() const;
  void skipFrames(uint64_t frameCount) { position_ += frameCount; }
  // Raises the format's knownFrameCount.
  void setMinFrameCount(uint64_t frameCount) { format_.knownFrameCount = frameCount; }

  bool needsIntegrityCheck() const { return purpose_ != Purpose::kPreview; }
  bool isStopped() const { return isFull_ || error_.has_value(); }
  const std::optional<FileError>& getError() const { return error_; }
  const StreamFormat& getFormat() const { return format_; }
  // The frames passed on; getPosition also counts those before the section.
  uint64_t getFrameCount() const { return frameCount_; }
  uint64_t getPosition() const { return position_; }
  uint64_t getMaxFrameCount() const;
  std::array<double, 2> getRms() const;

  // One of the names in SampleFileInfo::format.
  std::string containerName;

 private:
  void stopAtLimit();
  void sumToStereo(std::span<const float> samples, size_t frameCount);

  Purpose purpose_;
  Consumer consume_;
  AudioSection section_;
  StreamFormat format_;
  std::vector<std::array<float, 2>> channelGains_;
  std::vector<float> stereo_;
  std::array<double, 2> sumsOfSquares_{};
  uint64_t frameCount_ = 0;
  uint64_t position_ = 0;
  bool isFull_ = false;
  std::optional<FileError> error_;
};

}  // namespace sirocco
