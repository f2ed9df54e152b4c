#include "engine/state/ParameterPath.h"

#include <charconv>

namespace sirocco {
namespace {

std::optional<int> findPathIndex(std::span<const ParameterInfo> table, std::string_view path) {
  for (size_t index = 0; index < table.size(); ++index) {
    if (path == table[index].path) {
      return static_cast<int>(index);
    }
  }
  return std::nullopt;
}

// Removes "<prefix><index>." from the front of `path`.
bool consumePathIndex(std::string_view& path, std::string_view prefix, unsigned& index) {
  if (!path.starts_with(prefix)) {
    return false;
  }
  const char* end = path.data() + path.size();
  const auto [next, error] = std::from_chars(path.data() + prefix.size(), end, index);
  if (error != std::errc() || next == end || *next != '.') {
    return false;
  }
  path.remove_prefix(next + 1 - path.data());
  return true;
}

}  // namespace

std::optional<int> findParameterAddress(std::string_view path) {
  return findPathIndex(kParameters, path);
}

std::optional<StepPath> parseStepPath(std::string_view path) {
  StepPath stepPath;
  if (!consumePathIndex(path, "envelopes.", stepPath.envelopeIndex) ||
      !consumePathIndex(path, "steps.", stepPath.stepIndex) ||
      stepPath.envelopeIndex >= limits::kEnvelopeCount) {
    return std::nullopt;
  }
  const std::optional<int> field = findPathIndex(kStepFields, path);
  if (!field) {
    return std::nullopt;
  }
  stepPath.field = static_cast<stepField::Index>(*field);
  return stepPath;
}

}  // namespace sirocco
