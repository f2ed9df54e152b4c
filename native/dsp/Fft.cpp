#include "dsp/Fft.h"

#include <array>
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

Complex4 operator*(const Complex4& value, Float4 factor) {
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

// The last pass: direct transforms of the odd factor.
void Fft::runOddPass(const Complex4* input, Complex4* output, int stride) const {
  const int pairCount = size_ / stride / 2;
  // Mirrored inputs share their cosines and sines, as do mirrored outputs.
  struct MirroredPair {
    Complex4 sum;
    Complex4 difference;
  };
  std::vector<MirroredPair> pairs(pairCount);
  std::vector<std::array<Float4, 2>> cosinesAndSines;
  for (int bin = 1; bin <= pairCount; ++bin) {
    for (int index = 1; index <= pairCount; ++index) {
      const std::complex<float> twiddle = twiddles_[bin * index * stride % size_];
      cosinesAndSines.push_back({broadcastFloat4(twiddle.real()), broadcastFloat4(twiddle.imag())});
    }
  }
  for (int first = 0; first < stride; ++first, ++input, ++output) {
    Complex4 total = input[0];
    for (int index = 1; index <= pairCount; ++index) {
      const Complex4& early = input[index * stride];
      const Complex4& late = input[size_ - index * stride];
      pairs[index - 1] = {early + late, multiplyByJ(early - late)};
      total = total + pairs[index - 1].sum;
    }
    output[0] = total;
    auto factors = cosinesAndSines.begin();
    for (int bin = 1; bin <= pairCount; ++bin) {
      Complex4 cosineSum = input[0];
      Complex4 sineSum{};
      for (const auto& [sum, difference] : pairs) {
        const auto& [cosine, sine] = *factors++;
        cosineSum = cosineSum + sum * cosine;
        sineSum = sineSum + difference * sine;
      }
      output[bin * stride] = cosineSum + sineSum;
      output[size_ - bin * stride] = cosineSum - sineSum;
    }
  }
}

}  // namespace sirocco
