#pragma once

#include <cstdint>
#include <span>
#include <vector>

namespace sirocco {

// A streaming polyphase resampler for interleaved stereo, with 85 dB of stopband rejection and no
// delay: output frame n lies at input time n * inputRate / outputRate. It allocates, so it is not
// for the audio thread; use each instance on one thread.
class Resampler {
 public:
  // Converts between two positive rates, passing 90% of the lower Nyquist frequency. Equal rates
  // copy the input.
  Resampler(int inputRate, int outputRate);

  // Consumes `input` and appends every frame that it completes to `output`.
  void process(std::span<const float> input, std::vector<float>& output);

  // Ends the stream and appends the remaining frames, for a total of
  // ceil(inputFrameCount * outputRate / inputRate).
  void finish(std::vector<float>& output);

 private:
  struct StereoFrame {
    float left;
    float right;
  };

  // The edges are in cycles per input frame.
  void designFilter(double passbandEdge, double stopbandEdge);
  void appendOutput(std::vector<float>& output);
  StereoFrame convolve(size_t inputIndex, int64_t phaseIndex) const;

  // Each output frame advances the input by step_ / denominator_ frames.
  int64_t step_;
  int64_t denominator_;
  int64_t phaseCount_ = 0;
  // The next output's position in left_ and right_, times denominator_.
  int64_t position_ = 0;
  size_t tapCount_ = 0;
  std::vector<float> coefficients_;
  std::vector<float> left_;
  std::vector<float> right_;
};

}  // namespace sirocco
