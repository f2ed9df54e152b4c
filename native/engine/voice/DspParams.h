#pragma once

#include "dsp/FilterPair.h"
#include "dsp/grains/GrainParams.h"
#include "engine/modulation/ModulatedValues.h"

// Translates parameter values into what each DSP unit takes. Audio thread.
namespace sirocco {

static_assert(kParameters[param::kGrainCount].maxValue == kMaxGrainCount,
              "A voice's pool must hold as many grains as the parameter allows");

inline GrainParams createGrainParams(const ModulatedValues& values, double noteFrequencyHz) {
  GrainParams params;
  params.noteFrequencyHz = noteFrequencyHz;
  params.rootNote = values[param::kRootNote];
  params.rootCents = values[param::kRootCents];
  params.grainPitch = values[param::kGrainPitch];
  params.retune = values[param::kRetune];
  params.regionStart = values[param::kRegionStart];
  params.regionEnd = values[param::kRegionEnd];
  params.scanMode = static_cast<ScanMode>(values.getInteger(param::kScanMode));
  params.sampleGainDb = values[param::kSampleGainDb];
  // Option 0 is `auto`.
  if (const int option = values.getInteger(param::kSampleKind); option > 0) {
    params.sampleKind = static_cast<SampleKind>(option - 1);
  }
  params.regionBeats = values.isOn(param::kScanSync) ? values[param::kBeatCount] : 0;
  params.grainIntervalBeats =
      values.isOn(param::kGrainRateSync) ? values.getBeats(param::kGrainRateDivision) : 0;
  params.grainRate = values[param::kGrainRate];
  params.lengthMs = values[param::kLength];
  params.position = values[param::kPosition];
  params.scanSpeed = values[param::kScanSpeed];
  params.shape = values[param::kShape];
  params.pan = values[param::kPan];
  params.grainLevel = values[param::kGrainLevel];
  params.grainCount = values.getInteger(param::kGrainCount);
  params.direction = static_cast<GrainDirection>(values.getInteger(param::kDirection));
  params.grainAlign = values.isOn(param::kGrainAlign);
  params.positionRandom = values[param::kPositionRandom];
  params.lengthRandom = values[param::kLengthRandom];
  params.rateRandom = values[param::kRateRandom];
  params.panRandom = values[param::kPanRandom];
  params.levelRandom = values[param::kLevelRandom];
  params.pitchRandom = values[param::kPitchRandom];
  params.pitchQuantizeScale =
      static_cast<PitchScale>(values.getInteger(param::kPitchQuantizeScale));
  params.oscWaveform = {values[param::kOscShape], values[param::kPulseWidth]};
  params.oscPitch = values[param::kOscPitch];
  params.oscToGrain = values[param::kOscToGrain];
  params.noiseColor = values[param::kNoiseColor];
  params.noiseToGrain = values[param::kNoiseToGrain];
  return params;
}

inline FilterParams createFilterParams(const ModulatedValues& values, int index) {
  return {values.isOn(kFilterAddresses[index].enabled),
          static_cast<FilterType>(values.getInteger(kFilterAddresses[index].type)),
          values.isOn(kFilterAddresses[index].poles), values[kFilterAddresses[index].cutoff],
          values[kFilterAddresses[index].resonance]};
}

inline FilterPairParams createFilterPairParams(const ModulatedValues& values) {
  return {{createFilterParams(values, 0), createFilterParams(values, 1)},
          values.isOn(param::kFilterRouting)};
}

inline LfoShape createLfoShape(const ModulatedValues& values, int index) {
  return {values[kLfoAddresses[index].phase], values[kLfoAddresses[index].shape],
          values[kLfoAddresses[index].skew], values[kLfoAddresses[index].warp]};
}

inline double getLfoRateHz(const ModulatedValues& values, int index, const MusicalClock& clock) {
  if (values.isOn(kLfoAddresses[index].sync)) {
    return clock.getBeatsPerSecond() / values.getBeats(kLfoAddresses[index].division);
  }
  return values[kLfoAddresses[index].rateHz];
}

inline bool isLfoFree(const RenderContext& context, int index) {
  return context.baseValues[kLfoAddresses[index].retrigger] == 0;
}

}  // namespace sirocco
