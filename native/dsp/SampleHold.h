#pragma once

#include <cmath>

namespace sirocco {

// Holds a value until its clock enters another cycle. Audio thread.
class SampleHold {
 public:
  explicit SampleHold(float value = 0, double cycles = 0) : cycles_(cycles), value_(value) {}

  // Moves the clock, in either direction. Calls `readInput` only when it takes a sample.
  template <typename ReadInput>
  void moveClock(double cycles, ReadInput readInput) {
    if (std::floor(cycles) != std::floor(cycles_)) {
      value_ = readInput();
    }
    cycles_ = cycles;
  }

  double getCycles() const { return cycles_; }
  float getValue() const { return value_; }

 private:
  double cycles_;
  float value_;
};

}  // namespace sirocco
