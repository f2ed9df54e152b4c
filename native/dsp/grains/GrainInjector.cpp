#include "dsp/grains/GrainInjector.h"

#include <algorithm>
#include <cmath>

#include "dsp/Simd.h"
#include "dsp/Wavetables.h"

namespace sirocco {
namespace {

// A whole number, so that grains with no pitch offset are in phase with the direct oscillator, and
// a large one, so that grains detuned by a cent already start at unrelated phases.
constexpr double kInitialInjectionPhase = 100003;
// Keeps the phase finite; even a grain two octaves down is then above the Nyquist frequency.
constexpr double kMaxInjectionCyclesPerFrame = 2;

// Adds `grain`'s window, with its gain and pan, to `sum`; times `signal` unless that is null.
void addWindow(const Grain& grain, const RunBuffer* signal, StereoRun& sum) {
  grain.window.forEachSegment([&](const WindowSegment& segment) {
    const float slope = segment.getSlope();
    const int endFrame = segment.firstFrame + segment.frameCount;
    Float4 window = segment.startValue + slope * Float4{0, 1, 2, 3};
    int frame = segment.firstFrame;
    for (; frame + 4 <= endFrame; frame += 4) {
      const Float4 value = signal == nullptr ? window : window * loadFloat4(&(*signal)[frame]);
      storeFloat4(&sum.left[frame], loadFloat4(&sum.left[frame]) + grain.leftGain * value);
      storeFloat4(&sum.right[frame], loadFloat4(&sum.right[frame]) + grain.rightGain * value);
      window += 4 * slope;
    }
    for (; frame < endFrame; ++frame) {
      const float value = signal == nullptr ? window[0] : window[0] * (*signal)[frame];
      window += slope;
      sum.left[frame] += grain.leftGain * value;
      sum.right[frame] += grain.rightGain * value;
    }
  });
}

// Adds `input` to `output` under a gain that ramps across the run.
void addRamped(const StereoRun& input, float startGain, float endGain, StereoRun& output) {
  const float step = (endGain - startGain) / kGrainRunFrames;
  for (int frame = 0; frame < kGrainRunFrames; ++frame) {
    const float gain = startGain + step * static_cast<float>(frame);
    output.left[frame] += gain * input.left[frame];
    output.right[frame] += gain * input.right[frame];
  }
}

}  // namespace

void GrainInjector::prepare(double sampleRate) {
  Wavetables::getInstance();
  sampleRate_ = sampleRate;
  commonNoise_.prepare(sampleRate);
  sideNoise_.prepare(sampleRate);
}

void GrainInjector::start(const GrainParams& params, uint64_t seed) {
  phase_ = kInitialInjectionPhase;
  waveform_ = params.oscWaveform;
  oscillatorGain_ = params.oscToGrain;
  noiseGain_ = params.noiseToGrain;
  commonNoise_.start(seed);
  sideNoise_.start(seed + 1);
  compensator_.start(sampleRate_);
}

void GrainInjector::addRun(const GrainParams& params, std::span<const Grain> grains,
                           StereoRun& output) {
  const double frequencyHz =
      params.noteFrequencyHz * std::exp2((double{params.oscPitch} + params.grainPitch) / 12);
  const double cyclesPerFrame = std::min(frequencyHz / sampleRate_, kMaxInjectionCyclesPerFrame);
  if (oscillatorGain_ > 0 || params.oscToGrain > 0) {
    addOscillator(params, cyclesPerFrame, grains, output);
  }
  if (noiseGain_ > 0 || params.noiseToGrain > 0) {
    addNoise(params, grains, output);
  }
  phase_ += cyclesPerFrame * kGrainRunFrames;
  waveform_ = params.oscWaveform;
  oscillatorGain_ = params.oscToGrain;
  noiseGain_ = params.noiseToGrain;
}

void GrainInjector::addOscillator(const GrainParams& params, double cyclesPerFrame,
                                  std::span<const Grain> grains, StereoRun& output) {
  const auto renderWave = [&](double pitchFactor) {
    RunBuffer wave{};
    addWaveform(waveform_, params.oscWaveform, pitchFactor * phase_, pitchFactor * cyclesPerFrame,
                wave.data(), kGrainRunFrames);
    return wave;
  };

  StereoRun unisonWindows{};
  StereoRun mix{};
  for (const Grain& grain : grains) {
    if (grain.pitchFactor == 1) {
      addWindow(grain, nullptr, unisonWindows);
    } else {
      const RunBuffer wave = renderWave(grain.pitchFactor);
      addWindow(grain, &wave, mix);
    }
    compensator_.addGrain(grain, 1, Coherence::kAligned);
  }
  const RunBuffer unisonWave = renderWave(1);
  for (int frame = 0; frame < kGrainRunFrames; ++frame) {
    mix.left[frame] += unisonWindows.left[frame] * unisonWave[frame];
    mix.right[frame] += unisonWindows.right[frame] * unisonWave[frame];
  }
  compensator_.process(mix, measurePower(unisonWave), 1);
  addRamped(mix, oscillatorGain_, params.oscToGrain, output);
}

void GrainInjector::addNoise(const GrainParams& params, std::span<const Grain> grains,
                             StereoRun& output) {
  StereoRun mix{};
  for (const Grain& grain : grains) {
    addWindow(grain, nullptr, mix);
  }
  RunBuffer common;
  RunBuffer side;
  commonNoise_.render(params.noiseColor, common.data(), kGrainRunFrames);
  sideNoise_.render(params.noiseColor, side.data(), kGrainRunFrames);
  // Independent noise in grains panned apart would decorrelate the channels; the side noise does.
  const float sideGain = params.panRandom / 2;
  const float commonGain = std::sqrt(1 - sideGain * sideGain);
  for (int frame = 0; frame < kGrainRunFrames; ++frame) {
    mix.left[frame] *= commonGain * common[frame] + sideGain * side[frame];
    mix.right[frame] *= commonGain * common[frame] - sideGain * side[frame];
  }
  addRamped(mix, noiseGain_, params.noiseToGrain, output);
}

}  // namespace sirocco
