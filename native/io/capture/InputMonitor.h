#pragma once

#include <cstddef>
#include <vector>

namespace sirocco {

// -70 dBFS. Speech through a microphone without automatic gain can peak as low as -50 dBFS.
inline constexpr float kInputSilencePeak = 3e-4f;

// What the recorder shows of the input. Levels are amplitudes, where 1 is full scale.
struct InputLevels {
  // The recent peak, which decays.
  float level = 0;
  bool isClipping = false;
  bool isSilent = false;
  // The MIDI note nearest to the input's pitch, or -1.
  int note = -1;
  // The latest columns of the waveform, oldest first.
  std::vector<float> peaks;
  std::vector<float> rmsLevels;
};

// Measures the input. One thread at a time, never the audio thread.
class InputMonitor {
 public:
  static constexpr int kColumnsPerSecond = 50;
  static constexpr size_t kMaxColumnCount = 150;

  explicit InputMonitor(double sampleRate);

  void addFrame(float left, float right);
  void clearWaveform();
  const InputLevels& getLevels() const { return levels_; }

 private:
  void finishColumn();
  void addToPitchExcerpt(float value);
  void updateNote();

  InputLevels levels_;

  int framesPerColumn_;
  int columnFrameCount_ = 0;
  float columnPeak_ = 0;
  float columnEnergy_ = 0;
  int clipHoldColumnCount_ = 0;
  int silentColumnCount_ = 0;

  // The pitch is measured on means of `decimationFactor_` frames.
  int decimationFactor_;
  double excerptRate_;
  int summedFrameCount_ = 0;
  float frameSum_ = 0;
  std::vector<float> excerpt_;
  int unpitchedExcerptCount_ = 0;
};

}  // namespace sirocco
