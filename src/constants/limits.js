import definitions from './parameters.json';

const MEGABYTE = 1024 * 1024;

/** The limits in parameters.json are shared with the engine. */
export const LIMITS = {
  ...definitions.limits,
  maxModAmount: 100,
  maxStoredSampleBytes: 24 * MEGABYTE,
  maxPresetBytes: 128 * MEGABYTE,
  maxPresetMarkupBytes: 4 * MEGABYTE,
  maxXmlDepth: 32,
  maxTuningBytes: MEGABYTE,
  maxPresetNameLength: 64,
  maxSampleNameLength: 200,
  maxAuthorLength: 64,
  maxTagLength: 32,
  maxTagCount: 16,
  maxRecentEdits: 10,
  maxUndoSteps: 200,
  minUiScale: 0.5,
  maxUiScale: 2,
};
