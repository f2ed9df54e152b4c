import {
  GRAIN_FIELDS,
  VALUES_PER_GRAIN,
} from '../../../src/constants/grainMarkers';
import {createSine} from '../harness';
import {createGrainEngine, getSpread, playNote} from './support';

const signal = createSine(1000, {seconds: 4});

function readMarkers(engine, field) {
  return engine
    .getGrains()
    .filter((_, index) => index % VALUES_PER_GRAIN === GRAIN_FIELDS[field]);
}

async function startNote(params, note) {
  const engine = await createGrainEngine({signal, params});
  playNote(engine, {seconds: 0.32, note});
  return engine;
}

test('markers lie on the stretch that the grains read', async () => {
  const positions = readMarkers(await startNote({position: 0.6}), 'position');
  expect(positions).toEqual(Array(4).fill(expect.closeTo(0.625, 1)));
});

test('markers spread with positionRandom', async () => {
  const engine = await startNote({positionRandom: 1, grainRate: 200});
  expect(getSpread(readMarkers(engine, 'position'))).toBeGreaterThan(0.8);
});

test.each([
  ['length', 0.1, {length: 200, grainPitch: 12}],
  ['direction', -1, {direction: 'rev'}],
  ['pitch', 7, {grainPitch: 7}],
  ['pan', -0.5, {pan: -0.5}],
  ['note', 60, {}],
])('a marker has the %s %f with %j', async (field, expected, params) => {
  const values = readMarkers(await startNote(params), field);
  expect(values).toEqual(Array(4).fill(expect.closeTo(expected, 3)));
});

test('a dense chord shows the same grains from one poll to the next', async () => {
  const engine = await startNote({length: 1000, grainRate: 100});
  [61, 62, 63].forEach(note => engine.noteOn(note, 1, 127));
  engine.render(0.1);
  const firstIds = readMarkers(engine, 'id');

  engine.render(0.03);

  const secondIds = readMarkers(engine, 'id');
  const keptIds = firstIds.filter(id => secondIds.includes(id));
  expect(keptIds.length / firstIds.length).toBeGreaterThan(0.9);
});
