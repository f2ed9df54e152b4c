#pragma once

#include <string>
#include <utility>

namespace sirocco {

// The outcome of a call that validates its input. A failed call has changed nothing.
class [[nodiscard]] Result {
 public:
  static Result success() { return Result(std::string()); }
  static Result failure(std::string message) { return Result(std::move(message)); }

  bool isOk() const { return message_.empty(); }
  const std::string& getMessage() const { return message_; }

 private:
  explicit Result(std::string message) : message_(std::move(message)) {}

  std::string message_;
};

}  // namespace sirocco
