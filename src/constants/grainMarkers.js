/**
 * The offset of each value within one grain of `audioEngine.getGrains()`.
 * GrainMarker in native/dsp/grains/GrainCloud.h gives the units.
 */
export const GRAIN_FIELDS = {
  position: 0,
  pan: 1,
  level: 2,
  length: 3,
  direction: 4,
  pitch: 5,
  id: 6,
  progress: 7,
  note: 8,
  touchId: 9,
};

export const VALUES_PER_GRAIN = Object.keys(GRAIN_FIELDS).length;
