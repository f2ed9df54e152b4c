#pragma once

#include <string>
#include <utility>
#include <variant>

namespace sirocco {

// kUnsupported is a format that no decoder here knows. A damaged file is kUnreadable.
enum class FileErrorCode { kUnreadable, kUnsupported, kTooLong, kWriteFailed, kOutOfMemory };

struct FileError {
  FileErrorCode code = FileErrorCode::kUnreadable;
  // The cause, in the user's words.
  std::string detail;

  // The `code` of the JavaScript error, such as "tooLong" for kTooLong.
  const char* getCodeName() const;
  // The headline above `detail`, in the user's words.
  const char* getMessage() const;
};

FileError createUnreadableError(std::string detail);
FileError createDamagedError();
// `kind` completes the sentence "… isn't supported", such as "Opus audio".
FileError createUnsupportedError(const std::string& kind);
FileError createOpenError();
FileError createWriteError();
FileError createOutOfMemoryError();

// A value, or the error that prevented it.
template <typename Value = std::monostate>
class [[nodiscard]] FileResult {
 public:
  FileResult() = default;
  FileResult(Value value) : content_(std::move(value)) {}
  FileResult(FileError error) : content_(std::move(error)) {}

  bool isOk() const { return std::holds_alternative<Value>(content_); }
  Value& getValue() { return *std::get_if<Value>(&content_); }
  const FileError& getError() const { return *std::get_if<FileError>(&content_); }

 private:
  std::variant<Value, FileError> content_;
};

}  // namespace sirocco
