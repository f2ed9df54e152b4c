#include "io/bytes/FileResult.h"

namespace sirocco {

const char* FileError::getCodeName() const {
  switch (code) {
    case FileErrorCode::kUnsupported:
      return "unsupported";
    case FileErrorCode::kTooLong:
      return "tooLong";
    case FileErrorCode::kWriteFailed:
      return "writeFailed";
    case FileErrorCode::kOutOfMemory:
      return "outOfMemory";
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
    case FileErrorCode::kOutOfMemory:
      return "Not enough memory for this sample";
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
  return {FileErrorCode::kUnsupported,
          kind + " isn't supported. Export it as a standard WAV file."};
}

FileError createOpenError() { return createUnreadableError("The file couldn't be opened."); }

FileError createOutOfMemoryError() {
  return {
      FileErrorCode::kOutOfMemory,
      "Every Sirocco in a project shares one memory limit. Remove one, or use shorter samples."};
}

FileError createWriteError() {
  return {FileErrorCode::kWriteFailed, "The device may be out of storage space."};
}

}  // namespace sirocco
