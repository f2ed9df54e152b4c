#pragma once

#include <array>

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
    Table saw;
  };

  // Any thread; the first call builds the tables, so it must not come from the audio thread.
  static const Wavetables& getInstance();

  const Table& getSine() const { return sine_; }

  // Returns the richest band with every harmonic below the Nyquist frequency. `cyclesPerFrame` is
  // below 0.5.
  const Band& getBand(double cyclesPerFrame) const;

 private:
  static constexpr int kBandCount = 25;

  Wavetables();

  Table sine_{};
  std::array<int, kBandCount> harmonicCounts_{};
  std::array<Band, kBandCount> bands_{};
};

}  // namespace sirocco
