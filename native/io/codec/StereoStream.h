#pragma once

#include <array>
#include <cstdint>
#include <functional>
#include <optional>
#include <span>
#include <string>
#include <vector>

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

// Receives a decoder's frames, sums them to stereo, and passes on the first 60 s. Both `begin` and
// `write` return false when the decoder must stop. Used on one thread.
class StereoStream {
 public:
  enum class LongFilePolicy { kReject, kTrim };
  // Takes interleaved stereo frames, and returns false on a write error.
  using Consumer = std::function<bool(std::span<const float> samples)>;

  StereoStream(LongFilePolicy policy, Consumer consume)
      : policy_(policy), consume_(std::move(consume)) {}

  // Precedes the frames of each part of the file. All parts must have one format.
  bool begin(const StreamFormat& format);

  // Takes whole interleaved frames with the format's channel count.
  bool write(std::span<const float> samples);

  bool isStopped() const { return isFull_ || error_.has_value(); }
  const std::optional<FileError>& getError() const { return error_; }
  const StreamFormat& getFormat() const { return format_; }
  uint64_t getFrameCount() const { return frameCount_; }
  std::array<double, 2> getRms() const;

  // One of the names in SampleFileInfo::format.
  std::string containerName;

 private:
  uint64_t getMaxFrameCount() const;
  void stopAtLimit();
  void sumToStereo(std::span<const float> samples, size_t frameCount);

  LongFilePolicy policy_;
  Consumer consume_;
  StreamFormat format_;
  std::vector<std::array<float, 2>> channelGains_;
  std::vector<float> stereo_;
  std::array<double, 2> sumsOfSquares_{};
  uint64_t frameCount_ = 0;
  bool isFull_ = false;
  std::optional<FileError> error_;
};

}  // namespace sirocco
