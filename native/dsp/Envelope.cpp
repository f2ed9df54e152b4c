#include "dsp/Envelope.h"

#include <algorithm>
#include <cmath>

#include "dsp/ControlRate.h"

namespace sirocco {
namespace {

constexpr float kMaxEnvelopeCurvature = 8;
// Below this a curve is a line to within float precision.
constexpr float kMinEnvelopeCurvature = 1e-2f;
constexpr float kMinEditOffset = 1e-6f;
constexpr double kMaxReportedProgress = 0.9999;

int getLastSegmentIndex(const EnvelopeTable& table) {
  return static_cast<int>(table.segments.size()) - 1;
}

}  // namespace

EnvelopeSegment EnvelopeSegment::create(float level, float curve, double seconds, double beats) {
  const float curvature = kMaxEnvelopeCurvature * curve;
  if (std::abs(curvature) < kMinEnvelopeCurvature) {
    return {level, 0, 0, 1 / seconds, 1 / beats};
  }
  return {level, curvature, 1 / (1 - std::exp(-curvature)), 1 / seconds, 1 / beats};
}

void Envelope::advance(const EnvelopeTable& table, double elapsed, bool isSynced) {
  while (!isStopped_) {
    const EnvelopeSegment& segment = table.segments[index_];
    const double rate = isSynced ? segment.progressPerBeat : segment.progressPerSecond;
    progress_ += elapsed * rate;
    if (progress_ < 1) {
      return;
    }
    const int nextIndex = findNextIndex(table);
    if (nextIndex < 0) {
      progress_ = 1;
      return;
    }
    // The next segment takes the remainder, so a loop does not drift.
    elapsed = (progress_ - 1) / rate;
    startLevel_ = segment.level;
    index_ = nextIndex;
    progress_ = 0;
  }
}

void Envelope::release(const EnvelopeTable& table) {
  isReleased_ = true;
  if (index_ > table.loopEnd) {
    return;
  }
  startLevel_ = getCurveLevel(table);
  isStopped_ = table.loopEnd == getLastSegmentIndex(table);
  index_ = isStopped_ ? table.loopEnd : table.loopEnd + 1;
  progress_ = isStopped_ ? 1 : 0;
}

void Envelope::changeTable(const EnvelopeTable& previous, const EnvelopeTable& next) {
  const float previousLevel = getLevel(previous);
  // A held note stays inside the loop when the loop moves behind it.
  const int lastIndex =
      !isReleased_ && next.loopEnd >= 0 ? next.loopEnd : getLastSegmentIndex(next);
  if (index_ > lastIndex) {
    index_ = lastIndex;
    progress_ = 1;
  }
  editOffset_ = previousLevel - getCurveLevel(next);
}

void Envelope::decayEditOffset(float smoothing) {
  editOffset_ = std::abs(editOffset_) < kMinEditOffset ? 0 : editOffset_ * (1 - smoothing);
}

float Envelope::getLevel(const EnvelopeTable& table) const {
  return std::clamp(getCurveLevel(table) + editOffset_, 0.0f, 1.0f);
}

float Envelope::getPosition() const {
  return static_cast<float>(index_ + std::min(progress_, kMaxReportedProgress));
}

bool Envelope::isFinished(const EnvelopeTable& table) const {
  const bool isSustaining = !isReleased_ && index_ == table.loopEnd;
  return isStopped_ || (progress_ >= 1 && index_ == getLastSegmentIndex(table) && !isSustaining);
}

int Envelope::findNextIndex(const EnvelopeTable& table) const {
  if (!isReleased_ && index_ == table.loopEnd) {
    return table.loopStart == table.loopEnd ? -1 : table.loopStart;
  }
  return index_ < getLastSegmentIndex(table) ? index_ + 1 : -1;
}

float Envelope::getCurveLevel(const EnvelopeTable& table) const {
  if (isStopped_) {
    return startLevel_;
  }
  const EnvelopeSegment& segment = table.segments[index_];
  if (progress_ >= 1) {
    return segment.level;
  }
  auto fraction = static_cast<float>(progress_);
  if (segment.curvature != 0) {
    fraction = (1 - std::exp(-segment.curvature * fraction)) * segment.curveScale;
  }
  return interpolate(startLevel_, segment.level, fraction);
}

}  // namespace sirocco
