import {readPreset} from '../../formats/preset';

/** Loads the entries of src/resource/factoryBank.json. */
export function createFactoryBank({fileSystem, presetFiles, sampleLibrary}) {
  /** Returns `{metadata, patch}`, with the patch's sample in the library. */
  async function loadPreset({sample, ...metadata}) {
    const xml = await fileSystem.readBundledText(`presets/${metadata.id}.xml`);
    const {params, modSlots, sample: reference} = readPreset(xml);
    if (sample && !(await sampleLibrary.hasSample(sample.sha256))) {
      await presetFiles.addBundledSample(reference.bundled);
    }
    return {metadata, patch: {params, modSlots, sample}};
  }

  return {loadPreset};
}
