#pragma once

#include <algorithm>
#include <array>
#include <cstdint>

namespace sirocco {

// One cycle of each basic wave at every bandwidth, at most a fourth apart. Immutable.
class Wavetables {
 public:
  static constexpr int kIndexBits = 11;
  static constexpr int kFrameCount = 1 << kIndexBits;
  // One cycle, then its first value again for the interpolation.
  using Table = std::array<float, kFrameCount + 1>;

  // Every wave starts at a rising zero crossing of its fundamental.
  struct Band {
    Table triangle;
    // Two cycles, so that a delayed copy can be read from an offset with no wrap.
    std::array<float, 2 * kFrameCount + 1> saw;
  };

  // Any thread; the first call builds the tables, so it must not come from the audio thread.
  static const Wavetables& getInstance();

  const Table& getSine() const { return sine_; }

  // Returns the richest band with no harmonic above the Nyquist frequency. `cyclesPerFrame` is
  // below 0.5.
  const Band& getBand(double cyclesPerFrame) const {
    const double nyquistHarmonic = std::min<double>(0.5 / cyclesPerFrame, kMaxHarmonicCount);
    return bands_[bandIndices_[static_cast<size_t>(nyquistHarmonic)]];
  }

 private:
  static constexpr int kBandCount = 24;
  // Of the last band.
  static constexpr int kMaxHarmonicCount = 874;

  Wavetables();

  Table sine_{};
  // The richest band with at most as many harmonics as the index.
  std::array<uint8_t, kMaxHarmonicCount + 1> bandIndices_{};
  std::array<Band, kBandCount> bands_{};
};

}  // namespace sirocco
