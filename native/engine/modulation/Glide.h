#pragma once

#include <algorithm>
#include <cmath>

namespace sirocco {

// A note number that reaches each new target at a constant rate. Audio thread.
class Glide {
 public:
  explicit Glide(float number = 0) : number_(number), target_(number) {}

  // With a `tickCount` of 0 it jumps.
  void moveTo(float target, double tickCount) {
    target_ = target;
    stepSize_ = tickCount > 0 ? std::abs(target_ - number_) / tickCount : 0;
    number_ = tickCount > 0 ? number_ : target_;
  }

  void advanceTick() { number_ = std::clamp(target_, number_ - stepSize_, number_ + stepSize_); }
  double getNumber() const { return number_; }

 private:
  double number_;
  double target_;
  double stepSize_ = 0;
};

}  // namespace sirocco
