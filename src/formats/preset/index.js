export {InvalidPresetError, NotPresetError} from './errors';
export {findPresetName, readPreset} from './readPreset';
export {
  SAMPLE_PLACEHOLDER,
  assertBase64,
  assertMarkupSize,
  assertPresetSize,
  findSampleData,
  getBase64ByteCount,
  isSampleDataEnd,
  normalizeBase64,
  splitSampleData,
} from './sampleData';
export {SAMPLE_TAIL, writePreset} from './writePreset';
