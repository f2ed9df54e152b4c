#include "dsp/Fft.h"

#include <numbers>

// Stockham's form: each pass writes to the other buffer, which leaves the result in natural order.
// Before a pass, `stride` transforms of size_ / stride values remain, interleaved.
namespace sirocco {
namespace {

Complex4 operator+(const Complex4& first, const Complex4& second) {
  return {first.real + second.real, first.imaginary + second.imaginary};
}

Complex4 operator-(const Complex4& first, const Complex4& second) {
  return {first.real - second.real, first.imaginary - second.imaginary};
}

Complex4 operator*(const Complex4& value, float factor) {
  return {value.real * factor, value.imaginary * factor};
}

Complex4 operator*(const Complex4& value, std::complex<float> factor) {
  return {value.real * factor.real() - value.imaginary * factor.imag(),
          value.real * factor.imag() + value.imaginary * factor.real()};
}

Complex4 multiplyByJ(const Complex4& value) { return {-value.imaginary, value.real}; }

}  // namespace

Fft::Fft(int size) : size_(size), twiddles_(size), scratch_(size) {
  const std::complex<double> step = std::polar(1.0, -2 * std::numbers::pi / size);
  std::complex<double> twiddle = 1;
  for (std::complex<float>& entry : twiddles_) {
    entry = twiddle;
    twiddle *= step;
  }
}

void Fft::transform(std::vector<Complex4>& values) {
  for (int stride = 1; stride < size_; values.swap(scratch_)) {
    if (size_ / stride % 4 == 0) {
      runRadix4Pass(values.data(), scratch_.data(), stride);
      stride *= 4;
    } else if (size_ / stride % 2 == 0) {
      runRadix2Pass(values.data(), scratch_.data(), stride);
      stride *= 2;
    } else {
      runOddPass(values.data(), scratch_.data(), stride);
      stride = size_;
    }
  }
}

void Fft::runRadix4Pass(const Complex4* input, Complex4* output, int stride) const {
  const int quarter = size_ / 4;
  for (int first = 0; first < quarter; first += stride, output += 3 * stride) {
    const std::complex<float> twiddle1 = twiddles_[first];
    const std::complex<float> twiddle2 = twiddles_[2 * first];
    const std::complex<float> twiddle3 = twiddles_[3 * first];
    for (int index = first; index < first + stride; ++index) {
      const Complex4 evenSum = input[index] + input[index + 2 * quarter];
      const Complex4 evenDifference = input[index] - input[index + 2 * quarter];
      const Complex4 oddSum = input[index + quarter] + input[index + 3 * quarter];
      const Complex4 oddDifference =
          multiplyByJ(input[index + quarter] - input[index + 3 * quarter]);
      output[index] = evenSum + oddSum;
      output[index + stride] = (evenDifference - oddDifference) * twiddle1;
      output[index + 2 * stride] = (evenSum - oddSum) * twiddle2;
      output[index + 3 * stride] = (evenDifference + oddDifference) * twiddle3;
    }
  }
}

void Fft::runRadix2Pass(const Complex4* input, Complex4* output, int stride) const {
  const int half = size_ / 2;
  for (int first = 0; first < half; first += stride, output += stride) {
    const std::complex<float> twiddle = twiddles_[first];
    for (int index = first; index < first + stride; ++index) {
      output[index] = input[index] + input[index + half];
      output[index + stride] = (input[index] - input[index + half]) * twiddle;
    }
  }
}

// The last pass: direct transforms of the odd factor. Overwrites `input`.
void Fft::runOddPass(Complex4* input, Complex4* output, int stride) const {
  const int half = size_ / 2;
  for (int first = 0; first < stride; ++first, ++input, ++output) {
    // Mirrored inputs share their cosines and sines, as do mirrored outputs.
    output[0] = input[0];
    for (int index = stride; index < half; index += stride) {
      const Complex4 sum = input[index] + input[size_ - index];
      input[size_ - index] = multiplyByJ(input[index] - input[size_ - index]);
      input[index] = sum;
      output[0] = output[0] + sum;
    }
    for (int bin = stride; bin < half; bin += stride) {
      Complex4 cosineSum = input[0];
      Complex4 sineSum{};
      for (int index = stride, angle = 0; index < half; index += stride) {
        angle += angle + bin < size_ ? bin : bin - size_;
        cosineSum = cosineSum + input[index] * twiddles_[angle].real();
        sineSum = sineSum + input[size_ - index] * twiddles_[angle].imag();
      }
      output[bin] = cosineSum + sineSum;
      output[size_ - bin] = cosineSum - sineSum;
    }
  }
}

}  // namespace sirocco
