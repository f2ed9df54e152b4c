import factoryBank from '../../../src/resource/factoryBank.json';
import {loadBundledSample} from '../../../src/stores/thunks/sample';
import {startLibrary} from './support/library';

const BUNDLED_SAMPLE = factoryBank.find(({sample}) => sample).sample;

let app;

/** Removes the working copy of the patch's sample, and decodes the sample again. */
async function decodeWithoutWorkingCopy() {
  const patch = app.getPatch();
  await app.fileSystem.remove(app.sampleLibrary.getPath(patch.sample.sha256));
  app.sampleLibrary.cache.setPlayingHash(null);
  await app.patchSamples.decodeSample(patch);
  return app.sampleLibrary.cache.findSample(patch.sample.sha256);
}

describe("a sample that replaced a user preset's own", () => {
  beforeEach(async () => {
    app = await startLibrary();
    await app.loadSample(1);
    await app.saveAs('Dune');
  });

  test('comes back from the bundle', async () => {
    await app.dispatch(loadBundledSample(BUNDLED_SAMPLE));

    expect(await decodeWithoutWorkingCopy()).toMatchObject({
      sha256: BUNDLED_SAMPLE.sha256,
    });
  });

  test('is reported as missing when it has no original', async () => {
    await app.loadSample(2);

    await expect(decodeWithoutWorkingCopy()).rejects.toThrow(
      "Can't find the sample",
    );
  });
});
