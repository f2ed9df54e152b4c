#include "io/capture/InputMonitor.h"

#include <algorithm>
#include <cmath>

#include "dsp/analysis/AlignmentTracker.h"
#include "dsp/analysis/Signal.h"

namespace sirocco {
namespace {

constexpr float kClipPeak = 0.99f;
constexpr int kClipHoldColumnCount = 3 * InputMonitor::kColumnsPerSecond / 2;
constexpr int kSilenceColumnCount = 2 * InputMonitor::kColumnsPerSecond;
// 46 dB a second.
constexpr float kLevelDecayPerColumn = 0.9f;

constexpr double kPitchExcerptRate = 12000;
// 80 ms, which holds three periods of 38 Hz.
constexpr size_t kPitchExcerptFrameCount = 960;
// The note stays through a consonant.
constexpr int kNoteHoldExcerptCount = 4;

void appendColumn(std::vector<float>& columns, float value) {
  if (columns.size() == InputMonitor::kMaxColumnCount) {
    columns.erase(columns.begin());
  }
  columns.push_back(value);
}

}  // namespace

InputMonitor::InputMonitor(double sampleRate)
    : framesPerColumn_(static_cast<int>(sampleRate / kColumnsPerSecond)),
      decimationFactor_(std::max(1, static_cast<int>(sampleRate / kPitchExcerptRate))),
      excerptRate_(sampleRate / decimationFactor_) {}

void InputMonitor::addFrame(float left, float right) {
  const float magnitude = std::max(std::abs(left), std::abs(right));
  columnPeak_ = std::max(columnPeak_, magnitude);
  columnEnergy_ += magnitude * magnitude;
  if (++columnFrameCount_ == framesPerColumn_) {
    finishColumn();
  }
  addToPitchExcerpt(left + right);
}

void InputMonitor::clearWaveform() {
  levels_.peaks.clear();
  levels_.rmsLevels.clear();
}

void InputMonitor::finishColumn() {
  appendColumn(levels_.peaks, columnPeak_);
  appendColumn(levels_.rmsLevels, std::sqrt(columnEnergy_ / static_cast<float>(framesPerColumn_)));
  levels_.level = std::max(columnPeak_, levels_.level * kLevelDecayPerColumn);

  clipHoldColumnCount_ =
      columnPeak_ >= kClipPeak ? kClipHoldColumnCount : std::max(0, clipHoldColumnCount_ - 1);
  levels_.isClipping = clipHoldColumnCount_ > 0;
  silentColumnCount_ = columnPeak_ < kInputSilencePeak ? silentColumnCount_ + 1 : 0;
  levels_.isSilent = silentColumnCount_ >= kSilenceColumnCount;

  columnFrameCount_ = 0;
  columnPeak_ = 0;
  columnEnergy_ = 0;
}

void InputMonitor::addToPitchExcerpt(float value) {
  frameSum_ += value;
  if (++summedFrameCount_ < decimationFactor_) {
    return;
  }
  excerpt_.push_back(frameSum_);
  frameSum_ = 0;
  summedFrameCount_ = 0;
  if (excerpt_.size() == kPitchExcerptFrameCount) {
    updateNote();
    excerpt_.clear();
  }
}

void InputMonitor::updateNote() {
  const double periodFrames = levels_.level < kInputSilencePeak ? 0 : findPeriodFrames(excerpt_);
  if (periodFrames > 0) {
    levels_.note = static_cast<int>(std::lround(convertHzToNote(excerptRate_ / periodFrames)));
    unpitchedExcerptCount_ = 0;
  } else if (++unpitchedExcerptCount_ >= kNoteHoldExcerptCount) {
    levels_.note = -1;
  }
}

}  // namespace sirocco
