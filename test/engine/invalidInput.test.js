import {createDefaultParams} from '../../src/utils/defaultPatch';
import {measureMaxDifference} from './harness';
import {
  createEnvelope,
  createModSlots,
  createSettings,
  createToneEngine,
} from './support/toneEngine';

function renderNote(engine) {
  engine.noteOn(60, 1, 100);
  return engine.render(0.05).left;
}

async function expectRejection(call, expectedError) {
  const options = {settings: {aRefHz: 432}, slots: [['lfo1', 'oscPitch', 10]]};
  const engine = createToneEngine(options);

  await expect(async () => call(engine)).rejects.toMatchObject(expectedError);

  const expected = renderNote(createToneEngine(options));
  expect(measureMaxDifference(renderNote(engine), expected)).toBe(0);
}

describe('an invalid value gets a clear error and changes no sound', () => {
  const slots = createModSlots([['lfo1', 'volume', 50]]);

  test.each([
    ['NaN', engine => engine.setParam('volume', NaN), /volume.*NaN/],
    ['out of range', engine => engine.setParam('oscPitch', 49), /-48 to 48/],
    ['an unknown path', engine => engine.setParam('gain', 1), /Unknown.*gain/],
    ['a short tuning', engine => engine.setTuning([1, 2, 3]), /128/],
    [
      'an envelope of 100 steps',
      engine =>
        engine.setEnvelope(0, createEnvelope(new Array(100).fill([1, 1]))),
      /1 to 99/,
    ],
    [
      '129 slots',
      engine => engine.setModSlots(new Array(129).fill(slots[0])),
      /0 to 128/,
    ],
    [
      'one bad value in a patch',
      engine =>
        engine.setPatch({
          params: {...createDefaultParams(), reverbMix: Infinity},
          modSlots: slots,
        }),
      /reverbMix/,
    ],
    [
      'one bad setting',
      engine => engine.setSettings(createSettings({tempoBpm: 0})),
      /tempoBpm/,
    ],
    ['a sample rate of 0', engine => engine.setSampleRate(0), /sampleRate/],
  ])('%s', (_, call, message) =>
    expectRejection(call, {message: expect.stringMatching(message)}),
  );
});

describe('a damaged state blob gets a clear error and changes no sound', () => {
  test.each([
    ['empty', blob => blob.subarray(0, 0), /header/],
    ['truncated', blob => blob.subarray(0, -9), /checksum/],
    [
      'one byte changed',
      blob => blob.map((byte, index) => byte + Number(index === 40)),
      /checksum/,
    ],
  ])('%s', async (_, damage, cause) => {
    const blob = damage(await createToneEngine().saveState());

    await expectRejection(engine => engine.restoreState(blob), {
      message: expect.stringMatching(cause),
    });
  });
});
