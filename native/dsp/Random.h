#pragma once

#include <cstdint>

namespace sirocco {

// A seeded generator (SplitMix64) that gives the same sequence on every target. Consecutive seeds
// give unrelated sequences. Use each instance on one thread.
class Random {
 public:
  explicit Random(uint64_t seed = 1) : state_(seed) {}

  // Returns 64 uniform bits, which also serve as the seed of another generator.
  uint64_t nextBits() {
    state_ += 0x9e3779b97f4a7c15U;
    uint64_t bits = state_;
    bits = (bits ^ (bits >> 30)) * 0xbf58476d1ce4e5b9U;
    bits = (bits ^ (bits >> 27)) * 0x94d049bb133111ebU;
    return bits ^ (bits >> 31);
  }

  // Returns a uniform value in [0, 1).
  float nextUnipolar() {
    return static_cast<float>(static_cast<int32_t>(nextBits() >> 40)) * 0x1p-24f;
  }

  // Returns a uniform value in [-1, 1).
  float nextBipolar() { return 2 * nextUnipolar() - 1; }

 private:
  uint64_t state_;
};

}  // namespace sirocco
