import {createDefaultPatch} from '../../src/utils/defaultPatch';
import {
  createOfflineEngine,
  createSine,
  createWavBytes,
  measureMaxDifference,
  writeTemporaryFile,
} from './harness';
import {createEnvelope} from './support/toneEngine';

const ATTACK_MS = 1000;

/** Its amplitude envelope is in its attack for one second. */
function createPatch(params) {
  const patch = createDefaultPatch();
  patch.params.envelopes[0] = createEnvelope(
    [
      [1, ATTACK_MS],
      [0, 5],
    ],
    [0, 0],
  );
  return {params: {...patch.params, oscLevel: 1, ...params}, modSlots: []};
}

const decodeSine = engine =>
  engine.decode(writeTemporaryFile(createWavBytes(createSine(440))));

async function createPlayingEngine() {
  const engine = createOfflineEngine();
  const {pcm} = await decodeSine(engine);
  engine.setSound({...createPatch(), pcm, viewState: 'first'});
  engine.noteOn(60, 1, 100);
  engine.render(0.5);
  return {engine, pcm};
}

function measureAttackPosition(engine) {
  engine.render(0.05);
  return engine.getStatus().envelopePositions[0];
}

test('an edit of two parameters does not restart a held note', async () => {
  const {engine} = await createPlayingEngine();

  engine.setSound(createPatch({pan: 1, grainRate: 50}));

  expect(measureAttackPosition(engine)).toBeCloseTo(0.55, 1);
});

test('another sample does not restart a held note', async () => {
  const {engine} = await createPlayingEngine();

  engine.setSound({...createPatch({pan: 1}), pcm: null});

  expect(measureAttackPosition(engine)).toBeCloseTo(0.55, 1);
});

test('restartsNotes restarts a held note', async () => {
  const {engine} = await createPlayingEngine();

  engine.setSound({...createPatch(), restartsNotes: true});

  expect(measureAttackPosition(engine)).toBeLessThan(0.1);
});

test('the sound that is playing changes no frame', async () => {
  const {engine, pcm} = await createPlayingEngine();
  const {engine: unchangedEngine} = await createPlayingEngine();

  engine.setSound({...createPatch(), pcm});

  expect(
    measureMaxDifference(
      engine.render(0.1).left,
      unchangedEngine.render(0.1).left,
    ),
  ).toBe(0);
});

test('a sound without pcm and viewState keeps both', async () => {
  const {engine} = await createPlayingEngine();

  engine.setSound(createPatch({pan: 1}));

  expect(await engine.getInstanceState()).toMatchObject({
    params: {pan: 1},
    sample: {format: 'wav'},
    viewState: 'first',
  });
});

test.each([
  ['parameter', createPatch({pan: 2}), 'sound.params.pan must be from -1 to 1'],
  ['handle', {pcm: 99}, 'sound.pcm must be a live sample handle'],
  [
    'slot',
    {modSlots: [{source: 'cc1', destination: 'direction', amount: 1}]},
    'cannot be modulated',
  ],
])(
  'an invalid %s leaves all of the previous sound',
  async (_, fields, message) => {
    const {engine} = await createPlayingEngine();
    const previousState = await engine.getInstanceState();
    const sound = {
      ...createPatch({pan: 1}),
      pcm: null,
      viewState: 'second',
      ...fields,
    };

    expect(() => engine.setSound(sound)).toThrow(message);

    expect(await engine.getInstanceState()).toEqual(previousState);
  },
);
