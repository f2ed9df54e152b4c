import {readPreset} from '../../formats/preset';

/** Returns readPreset's result for an entry of src/resource/factoryBank.json. */
export async function readFactoryPreset(fileSystem, id) {
  return readPreset(await fileSystem.readBundledText(`presets/${id}.xml`));
}

export function createFactoryBank({fileSystem}) {
  async function readPatch({sample, ...preset}) {
    const {params, modSlots} = await readFactoryPreset(fileSystem, preset.id);
    return {params, modSlots, sample, preset};
  }

  return {readPatch};
}
