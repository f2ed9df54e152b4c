#pragma once

#include <optional>
#include <string_view>

#include "engine/state/Patch.h"

// Resolves the paths that JavaScript uses. Any thread.
namespace sirocco {

struct StepPath {
  unsigned envelopeIndex = 0;
  unsigned stepIndex = 0;
  stepField::Index field = stepField::kLevel;
};

std::optional<int> findParameterAddress(std::string_view path);

// Parses "envelopes.N.steps.M.field". Does not check that the envelope has step M.
std::optional<StepPath> parseStepPath(std::string_view path);

}  // namespace sirocco
