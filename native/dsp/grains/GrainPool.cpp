#include "dsp/grains/GrainPool.h"

#include <algorithm>

namespace sirocco {
namespace {

// The golden ratio, whose multiples spread most evenly: the grains below any id are evenly spaced.
constexpr uint32_t kGrainIdStep = 0x9e3779b9;

bool isFadedOut(const Grain& grain) { return grain.window.getScale() == 0; }

double getAgeFrames(const Grain& grain) {
  return grain.window.getLengthFrames() - grain.window.getRemainingFrames();
}

// A grain's weight is its factor in the window sum.
float getWeight(const Grain& grain) { return grain.overlapGain * grain.window.getScale(); }

void addWeight(Grain& grain, double weight) {
  const float total = std::min(1.0f, getWeight(grain) + static_cast<float>(weight));
  grain.window.rampScale(total / grain.overlapGain);
}

}  // namespace

void GrainPool::clear() {
  grainCount_ = 0;
  nextId_ = 0;
}

bool GrainPool::isBelowCap(double onsetFrame, int maxGrainCount) const {
  // A grain that ends on the onset, but for rounding, does not count toward the cap.
  constexpr double kToleranceFrames = 0.01;
  const double endFrame = std::min<double>(onsetFrame + kToleranceFrames, kGrainRunFrames);
  const auto isSounding = [&](const Grain& grain) {
    return grain.window.getRemainingFrames() > endFrame && !isFadedOut(grain);
  };
  return grainCount_ < kMaxPooledGrainCount &&
         std::ranges::count_if(getGrains(), isSounding) < maxGrainCount;
}

void GrainPool::add(const Grain& grain) {
  if (grain.window.getRemainingFrames() > 0) {
    grains_[grainCount_++] = grain;
    nextId_ += kGrainIdStep;
  }
}

void GrainPool::thinOut(int maxGrainCount) {
  const std::span<Grain> grains = getGrains();
  for (int count = grainCount_; count > maxGrainCount; --count) {
    const auto removed = std::ranges::max_element(
        grains, {}, [](const Grain& grain) { return isFadedOut(grain) ? -1 : grain.id; });
    passWeightToNeighbors(static_cast<int>(removed - grains.begin()));
    removed->window.rampScale(0);
  }
}

// The nearer neighbor takes more, so that the two windows interpolate the removed one.
void GrainPool::passWeightToNeighbors(int index) {
  const auto findNeighbor = [&](int step) -> Grain* {
    for (int other = index + step; other >= 0 && other < grainCount_; other += step) {
      if (!isFadedOut(grains_[other])) {
        return &grains_[other];
      }
    }
    return nullptr;
  };
  const Grain& grain = grains_[index];
  Grain* older = findNeighbor(-1);
  Grain* newer = findNeighbor(1);
  double olderShare = 0.5;
  if (older != nullptr && newer != nullptr) {
    const double spanFrames = std::max(1.0, getAgeFrames(*older) - getAgeFrames(*newer));
    olderShare = std::clamp((getAgeFrames(grain) - getAgeFrames(*newer)) / spanFrames, 0.0, 1.0);
  }
  if (older != nullptr) {
    addWeight(*older, (newer != nullptr ? olderShare : 1) * getWeight(grain));
  }
  if (newer != nullptr) {
    addWeight(*newer, (1 - olderShare) * getWeight(grain));
  }
}

void GrainPool::advanceRun() {
  const std::span<Grain> grains = getGrains();
  for (Grain& grain : grains) {
    grain.window.advanceRun();
  }
  // Removal keeps the order, so that grains at one position read neighboring memory in turn.
  const auto hasEnded = [](const Grain& grain) {
    return grain.window.getRemainingFrames() <= 0 || isFadedOut(grain);
  };
  grainCount_ =
      static_cast<int>(std::remove_if(grains.begin(), grains.end(), hasEnded) - grains.begin());
}

}  // namespace sirocco
