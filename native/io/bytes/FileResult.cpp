#include "io/bytes/FileResult.h"

namespace sirocco {

const char* FileError::getCodeName() const {
  switch (code) {
    case FileErrorCode::kTooLong:
      return "tooLong";
    case FileErrorCode::kWriteFailed:
      return "writeFailed";
    default:
      return "unreadable";
  }
}

const char* FileError::getMessage() const {
  switch (code) {
    case FileErrorCode::kTooLong:
      return "This file is longer than 60 seconds";
    case FileErrorCode::kWriteFailed:
      return "Can't save this file";
    default:
      return "Can't read this file";
  }
}

FileError createUnreadableError(std::string detail) {
  return {FileErrorCode::kUnreadable, std::move(detail)};
}

FileError createDamagedError() {
  return createUnreadableError("The file is damaged or incomplete.");
}

FileError createUnsupportedError(const std::string& kind) {
  return createUnreadableError(kind + " isn't supported. Export it as a standard WAV file.");
}

FileError createWriteError() {
  return {FileErrorCode::kWriteFailed, "The device may be out of storage space."};
}

}  // namespace sirocco
