#pragma once

#include "dsp/FilterPair.h"
#include "dsp/Noise.h"
#include "dsp/Oscillator.h"
#include "dsp/grains/GrainCloud.h"
#include "engine/modulation/MusicalClock.h"

namespace sirocco {

struct SoundParams {
  GrainParams grains;
  FilterPairParams filters;
  float oscLevel = 0;
  float noiseLevel = 0;
  float amplitude = 0;
};

// The audio side of one voice: grains, oscillator and noise through the filters and the
// amplifier. It renders a tick ahead, on a grid that starts with the note, and reads nothing but
// its own params, the clock and the sample. So a copy can fade out after the patch has changed.
// Audio thread, except prepare.
class VoiceSound {
 public:
  // Control thread.
  void prepare(double sampleRate);

  // Starts at the next frame, from silence.
  void start(const Sample* sample, std::uint64_t seed, const SoundParams& params);
  // Restarts only the grains.
  void changeSample(const Sample* sample, std::uint64_t seed);
  // Fades start with the next tick. The sound ends with its fade out.
  void fadeIn(int tickCount);
  void fadeOut(int tickCount);
  void stop() { isSounding_ = false; }

  // Adds to `frames`, which start at `clock`'s position. Before each tick it calls
  // `updateParams(SoundParams&)`.
  template <typename UpdateParams>
  void render(std::span<StereoVector> frames, const MusicalClock& clock,
              UpdateParams updateParams) {
    for (size_t offset = 0; isSounding_ && offset < frames.size();) {
      if (readIndex_ == kTickFrames) {
        // Grains latch their values, so they take those of the tick's start; the rest ramps to
        // the values of its end.
        renderGrains({clock.getBeatPosition(static_cast<int>(offset)), clock.getBeatsPerSecond(),
                      clock.isTransportPlaying()});
        updateParams(params_);
        finishTick();
      }
      offset += addBufferedFrames(frames.subspan(offset));
    }
  }

  bool isSounding() const { return isSounding_; }
  // Returns the gain that the last rendered tick ended at.
  float getGain() const { return gain_.getTarget(); }
  const GrainCloud& getGrains() const { return grains_; }

 private:
  using MonoBuffer = std::array<float, kTickFrames>;

  void renderGrains(const BeatTime& beatTime);
  void finishTick();
  void addDirectSources();
  void addMono(const MonoBuffer& input, TickRamp level);
  size_t addBufferedFrames(std::span<StereoVector> frames);

  double sampleRate_ = 0;
  bool isSounding_ = false;
  SoundParams params_;
  float fade_ = 1;
  float fadeStep_ = 0;
  TickRamp oscLevel_;
  TickRamp noiseLevel_;
  TickRamp gain_;
  size_t readIndex_ = kTickFrames;
  TickBuffer buffer_{};
  FilterPair filters_;
  Oscillator oscillator_;
  Noise noise_;
  GrainCloud grains_;
};

}  // namespace sirocco
