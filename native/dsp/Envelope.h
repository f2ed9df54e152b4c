#pragma once

#include <vector>

namespace sirocco {

struct EnvelopeSegment {
  // Any thread. `curve` is -1 to 1; a positive curve moves fast first.
  static EnvelopeSegment create(float level, float curve, double seconds, double beats);

  float level;
  float curvature;   // 0 for a straight line.
  float curveScale;  // Makes the curve end at 1.
  double progressPerSecond;
  double progressPerBeat;
};

struct EnvelopeTable {
  std::vector<EnvelopeSegment> segments;  // Never empty.
  int loopStart = -1;                     // Both are negative without a loop.
  int loopEnd = -1;
};

// The playing position in an EnvelopeTable, which every call receives. Audio thread.
class Envelope {
 public:
  explicit Envelope(float startLevel = 0) : startLevel_(startLevel) {}

  // `elapsed` is in beats when `isSynced`, otherwise in seconds.
  void advance(const EnvelopeTable& table, double elapsed, bool isSynced);
  // Continues after the loop from the current level. Without a loop nothing changes.
  void release(const EnvelopeTable& table);
  // Moves to an edited table. The jump in level becomes an offset for decayEditOffset to remove.
  void changeTable(const EnvelopeTable& previous, const EnvelopeTable& next);
  void decayEditOffset(float smoothing);

  float getLevel(const EnvelopeTable& table) const;
  // Returns the step index plus the fraction of that step, which stays below 1.
  float getPosition() const;
  bool isFinished(const EnvelopeTable& table) const;

 private:
  // Returns a negative index when the envelope rests at the end of the current segment.
  int findNextIndex(const EnvelopeTable& table) const;
  float getCurveLevel(const EnvelopeTable& table) const;

  int index_ = 0;
  double progress_ = 0;
  float startLevel_;
  float editOffset_ = 0;
  bool isReleased_ = false;
  bool isStopped_ = false;  // Released with no segment after the loop: stays at startLevel_.
};

}  // namespace sirocco
