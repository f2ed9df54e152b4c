#include "dsp/analysis/Signal.h"

namespace sirocco {
namespace {

bool areChannelsCanceling(const MipLevel& level) {
  int64_t sumMagnitude = 0;
  int64_t differenceMagnitude = 0;
  for (ptrdiff_t frame = 0; frame < level.frameCount; ++frame) {
    sumMagnitude += std::abs(level.frames[2 * frame] + level.frames[2 * frame + 1]);
    differenceMagnitude += std::abs(level.frames[2 * frame] - level.frames[2 * frame + 1]);
  }
  return differenceMagnitude > sumMagnitude;
}

}  // namespace

int findLouderChannel(const MipLevel& level) {
  int64_t balance = 0;
  for (ptrdiff_t frame = 0; frame < level.frameCount; ++frame) {
    balance += std::abs(level.frames[2 * frame + 1]) - std::abs(level.frames[2 * frame]);
  }
  return balance > 0 ? 1 : 0;
}

std::vector<float> readMono(const MipLevel& level, int step, int paddingCount) {
  const float rightShare =
      areChannelsCanceling(level) ? static_cast<float>(findLouderChannel(level)) : 0.5f;
  const int valueCount = (level.frameCount + step - 1) / step;
  std::vector<float> values(valueCount + 2 * paddingCount);
  const int16_t* frame = level.frames;
  for (float& value : std::span(values).subspan(paddingCount, valueCount)) {
    value = ((1 - rightShare) * frame[0] + rightShare * frame[1]) / kMipFullScale;
    frame += 2 * step;
  }
  return values;
}

}  // namespace sirocco
