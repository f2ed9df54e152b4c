#pragma once

#include <algorithm>
#include <cmath>
#include <cstddef>
#include <limits>
#include <string>
#include <vector>

namespace sirocco {

// The one value type that crosses between JavaScript and the engine, in both bindings.
// src/services/audioEngine writes and reads the same fields in the same order.
struct Message {
  std::vector<double> numbers;
  std::vector<std::string> strings;

  template <typename... Numbers>
  void addNumbers(Numbers... values) {
    (numbers.push_back(static_cast<double>(values)), ...);
  }

  // Adds the length, then the elements.
  template <typename Range>
  void addList(const Range& values) {
    addNumbers(values.size());
    numbers.insert(numbers.end(), values.begin(), values.end());
  }
};

// Reads a message in order. Reading past the end yields zeros and makes isComplete false.
// One thread at a time, never the audio thread.
class MessageReader {
 public:
  explicit MessageReader(const Message& message) : message_(message) {}

  double readNumber() {
    const std::size_t index = numberIndex_++;
    return index < message_.numbers.size() ? message_.numbers[index] : 0;
  }

  float readFloat() { return static_cast<float>(readNumber()); }

  // Saturates, and maps NaN to the minimum, so that the engine's range checks reject it.
  int readInt() {
    using Limits = std::numeric_limits<int>;
    return static_cast<int>(std::fmin(std::fmax(readNumber(), Limits::min()), Limits::max()));
  }

  // A list length. It cannot exceed the message's size, which bounds the caller's allocation.
  int readLength() { return std::clamp(readInt(), 0, static_cast<int>(message_.numbers.size())); }

  std::vector<double> readList() {
    std::vector<double> values(readLength());
    std::generate(values.begin(), values.end(), [this] { return readNumber(); });
    return values;
  }

  std::string readString() {
    const std::size_t index = stringIndex_++;
    return index < message_.strings.size() ? message_.strings[index] : std::string();
  }

  // True when exactly the message's fields have been read.
  bool isComplete() const {
    return numberIndex_ == message_.numbers.size() && stringIndex_ == message_.strings.size();
  }

 private:
  const Message& message_;
  std::size_t numberIndex_ = 0;
  std::size_t stringIndex_ = 0;
};

}  // namespace sirocco
