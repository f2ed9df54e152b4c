#pragma once

#include <complex>
#include <vector>

#include "dsp/Simd.h"

namespace sirocco {

// Four complex values, one in each lane.
struct Complex4 {
  Float4 real;
  Float4 imaginary;
};

// Four discrete Fourier transforms at once, one in each lane. The size is a power of two times a
// small odd number. It allocates, so it is not for the audio thread; use each on one thread.
class Fft {
 public:
  explicit Fft(int size);

  // Replaces `values`, of the constructor's size, with their unscaled forward transform.
  void transform(std::vector<Complex4>& values);

 private:
  void runRadix4Pass(const Complex4* input, Complex4* output, int stride) const;
  void runRadix2Pass(const Complex4* input, Complex4* output, int stride) const;
  void runOddPass(const Complex4* input, Complex4* output, int stride) const;

  int size_;
  // Element i is exp(-2 pi j i / size_).
  std::vector<std::complex<float>> twiddles_;
  std::vector<Complex4> scratch_;
};

}  // namespace sirocco
