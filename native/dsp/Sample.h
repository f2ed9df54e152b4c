#pragma once

#include <algorithm>
#include <array>
#include <cstddef>
#include <cstdint>
#include <memory>
#include <optional>
#include <span>

namespace sirocco {

// The rate that Sample::getFrameCount refers to, whatever the file's or the engine's rate.
inline constexpr int kSampleBaseRate = 48000;
inline constexpr int kOverviewColumnCount = 1024;
inline constexpr int kMipLevelCount = 22;
// A level passes frequencies up to kMipPassband times its rate, and none above kMipStopband.
inline constexpr double kMipPassband = 20.0 / 96;
inline constexpr double kMipStopband = 22.0 / 96;
// Silent frames before and after each mip level, which the interpolation taps may read.
inline constexpr int kMipGuardFrames = 8;
// The int16 value of the sample's peak; the rest is headroom for filter overshoot.
inline constexpr float kMipFullScale = 16384;
// Analysis point i lies at i / kAnalysisRate seconds.
inline constexpr int kAnalysisRate = 20;
// Pitch point i lies at i / kPitchTrackRate seconds.
inline constexpr int kPitchTrackRate = 200;
// Envelope point i lies at i / kEnvelopeRate seconds.
inline constexpr int kEnvelopeRate = 1000;
inline constexpr double kMinOnsetIntervalSeconds = 0.025;
inline constexpr int kMaxChordNoteCount = 6;

// In the option order of parameters.json, after `auto`.
enum class SampleKind : uint8_t { kNote, kChord, kVoice, kLoop, kTexture };

// What the analysis found. docs/sample-analysis.md gives the methods.
struct SampleSummary {
  // The peak and the RMS of each equal slice, relative to the sample's peak.
  std::array<float, kOverviewColumnCount> peaks{};
  std::array<float, kOverviewColumnCount> rmsLevels{};
  SampleKind kind = SampleKind::kTexture;
  // True if the file held one cycle, which the sample repeats.
  bool isSingleCycle = false;
  // The MIDI note that plays the sample at its own pitch; none for a loop or a texture, unless its
  // file names one.
  std::optional<float> root;
  // The root that the sample would have as a note, if it is pitched at all.
  std::optional<float> pitch;
  // True if the pitch is clear, and moves enough to sound out of tune.
  bool isPitchVarying = false;
  // The measured fundamentals of the sample's notes, ascending; 0 where unused.
  std::array<float, kMaxChordNoteCount> chordFrequenciesHz{};
  // The part to play: a loop's whole beats, else the sound without the silence around it.
  double startSeconds = 0;
  double endSeconds = 0;
  // The length of that part, if it is played as a loop.
  int beatCount = 4;
  // Where a default grain starts in the strong part of the sound.
  double strongSeconds = 0;
  // Of the peak-normalized sample: the whole, and under a default grain at strongSeconds.
  float loudnessLufs = 0;
  float strongLoudnessLufs = 0;
};

// The levels of a span of frames, relative to the sample's peak.
struct WaveformLevels {
  float peak = 0;
  float meanSquare = 0;
};

// Describes the sample from one analysis point to the next.
struct AnalysisPoint {
  // The fundamental frequency, or 0 where the sample is not pitched.
  double frequencyHz = 0;
  // The phase of the fundamental at the point, in cycles.
  float phase = 0;
  // The RMS amplitude around the point, relative to the sample's peak.
  float amplitude = 0;
};

// Describes the fundamental from one point of the pitch track to the next.
struct PitchPoint {
  // The unwrapped phase at the point: the integral of frequencyHz. Within a voiced stretch, equal
  // fractions are equal points of the period.
  double cycles = 0;
  // Never 0: an unvoiced stretch is bridged between its voiced neighbors.
  float frequencyHz = 0;
  // 0 where the sample is unvoiced, else its periodicity, up to 1.
  float voicing = 0;
};

struct Onset {
  // The start of the attack.
  double seconds = 0;
  // The rise in amplitude, 0..1, relative to the sample's strongest onset.
  float strength = 0;
};

// One band-limited copy of the sample, oversampled twice, as interleaved stereo.
struct MipLevel {
  int16_t* frames = nullptr;
  int frameCount = 0;
  double rate = 0;
};

// A sample ready to play at any engine rate: peak-normalized mipmaps half an octave apart, and its
// analysis. SampleBuilder creates it. Once filled it is immutable, and the const functions are
// safe on any thread.
class Sample {
 public:
  // Allocates unfilled storage for `frameCount` frames (at least 1) at kSampleBaseRate. Not for
  // the audio thread.
  explicit Sample(int frameCount);

  int getFrameCount() const { return frameCount_; }
  double getDurationSeconds() const { return static_cast<double>(frameCount_) / kSampleBaseRate; }
  const SampleSummary& getSummary() const { return *summary_; }
  const MipLevel& getLevel(int levelIndex) const { return levels_[levelIndex]; }

  std::span<const AnalysisPoint> getAnalysisPoints() const { return analysis_; }

  // Returns the analysis point at or before `seconds`, which must lie within the sample.
  const AnalysisPoint& getAnalysis(double seconds) const {
    return analysis_[static_cast<int>(seconds * kAnalysisRate)];
  }

  // Returns the phase of the fundamental at `seconds`, in cycles.
  double getPhase(double seconds) const;

  // Returns the fundamental at `seconds`, or 0. The result is the median of the matching points
  // within `radiusSeconds`, which removes the tracker's jitter.
  double getSteadyFrequency(double seconds, double radiusSeconds) const;

  std::span<const PitchPoint> getPitchTrack() const { return pitchTrack_; }

  // Returns the pitch point at or before `seconds`, or the nearest one outside the sample.
  const PitchPoint& getPitchPoint(double seconds) const {
    return pitchTrack_[getPitchIndex(seconds)];
  }

  // Returns the pitch track's phase at `seconds`. It increases strictly, also outside the sample.
  double getCycles(double seconds) const;

  // The inverse of getCycles. Its cost grows with the result's distance from `nearSeconds`.
  double findSecondsAtCycles(double cycles, double nearSeconds) const;

  // In ascending time, at least kMinOnsetIntervalSeconds apart.
  std::span<const Onset> getOnsets() const { return onsets_.first(*onsetCount_); }

  std::span<const WaveformLevels> getEnvelope() const { return envelope_; }

  // The whole content, free of pointers. Copying it into a Sample of the same frame count clones
  // the sample, also into another WebAssembly instance.
  std::span<const std::byte> getStorage() const { return {storage_.get(), storageSize_}; }
  std::span<std::byte> getStorage() { return {storage_.get(), storageSize_}; }

 private:
  friend class SampleBuilder;

  size_t getPitchIndex(double seconds) const {
    const auto lastIndex = static_cast<double>(pitchTrack_.size() - 1);
    return static_cast<size_t>(std::clamp(seconds * kPitchTrackRate, 0.0, lastIndex));
  }

  int frameCount_;
  size_t storageSize_ = 0;
  std::unique_ptr<std::byte[]> storage_;
  // Views into storage_.
  std::span<AnalysisPoint> analysis_;
  std::span<PitchPoint> pitchTrack_;
  std::span<Onset> onsets_;
  SampleSummary* summary_ = nullptr;
  std::span<WaveformLevels> envelope_;
  int* onsetCount_ = nullptr;
  std::array<MipLevel, kMipLevelCount> levels_;
};

}  // namespace sirocco
