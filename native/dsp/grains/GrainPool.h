#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "dsp/grains/Grain.h"

namespace sirocco {

// One voice's sounding grains, in the order of their onsets. Audio thread.
class GrainPool {
 public:
  void clear();

  std::span<Grain> getGrains() { return std::span(grains_).first(grainCount_); }
  std::span<const Grain> getGrains() const { return std::span(grains_).first(grainCount_); }

  // Returns the Grain::id for the next grain.
  float getNextId() const { return static_cast<float>(nextId_) * 0x1p-32f; }

  // Returns whether a grain may start `onsetFrame` frames into this run.
  bool isBelowCap(double onsetFrame, int maxGrainCount) const;

  // Adds `grain` unless it has already ended.
  void add(const Grain& grain);

  // Fades the grains in excess of `maxGrainCount` out across this run, and raises their neighbors
  // by as much. Waiting for them to end would block every onset meanwhile, and leave a gap.
  void thinOut(int maxGrainCount);

  // Moves on to the next run, and removes the grains that have ended.
  void advanceRun();

 private:
  void passWeightToNeighbors(int index);

  std::array<Grain, kMaxPooledGrainCount> grains_{};
  int grainCount_ = 0;
  uint32_t nextId_ = 0;
};

}  // namespace sirocco
