#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "engine/Status.h"
#include "engine/state/ParameterScale.h"

namespace sirocco {

// The parameter values that hosts and the view write. Any thread, lock-free.
class ParameterStore {
 public:
  enum Origin { kHost, kView, kOriginCount };

  ParameterStore() { setValues(getDefaultValues()); }

  static bool isAddress(int address) { return address >= 0 && address < kParameterCount; }

  // Clamps `value`; ignores a non-finite value or an unknown address.
  void setValue(int address, float value, Origin origin) {
    if (!isAddress(address) || !std::isfinite(value)) {
      return;
    }
    const float clamped = clampToRange(kParameters[address], value);
    // A write of the same value is not a change, so an echo stops here.
    if (values_[address].exchange(clamped) != clamped) {
      isChanged_[origin][address] = true;
      ++version_;
    }
  }

  // Reports the change to neither origin.
  void setValues(const ParameterValues& values) {
    for (int address = 0; address < kParameterCount; ++address) {
      values_[address] = values[address];
    }
    ++version_;
  }

  float getValue(int address) const { return isAddress(address) ? values_[address].load() : 0; }

  ParameterValues getValues() const {
    ParameterValues values;
    for (int address = 0; address < kParameterCount; ++address) {
      values[address] = values_[address];
    }
    return values;
  }

  // Increases after each change.
  std::uint32_t getVersion() const { return version_; }

  ParameterSet takeChanges(Origin origin) {
    ParameterSet changes;
    for (int address = 0; address < kParameterCount; ++address) {
      changes[address] = isChanged_[origin][address].exchange(false);
    }
    return changes;
  }

 private:
  std::array<std::atomic<float>, kParameterCount> values_{};
  std::array<std::array<std::atomic<bool>, kParameterCount>, kOriginCount> isChanged_{};
  std::atomic<std::uint32_t> version_{0};
};

}  // namespace sirocco
