import {createFactoryBank} from '../../../scripts/generateFactoryBank';
import {
  DESIGNER_TAG,
  FIRST_LAUNCH_PRESET_ID,
  INIT_PRESET_ID,
} from '../../../src/constants/presets';
import {COLORS} from '../../../src/constants/theme';
import factoryBank from '../../../src/resource/factoryBank.json';
import releasedBank from '../../fixtures/releasedFactoryBank.json';

const SOUNDS = factoryBank.filter(({id}) => id !== INIT_PRESET_ID);

const countTagged = tag => SOUNDS.filter(({tags}) => tags.includes(tag)).length;

test('the committed index matches assets/presets (run `npm run generate`)', () => {
  expect(factoryBank).toEqual(createFactoryBank());
});

test.each([FIRST_LAUNCH_PRESET_ID, INIT_PRESET_ID])(
  'the factory bank has the preset %s that a constant names',
  id => {
    expect(factoryBank.map(entry => entry.id)).toContain(id);
  },
);

test('the bank has at least 48 sounds besides Init', () => {
  expect(SOUNDS.length).toBeGreaterThanOrEqual(48);
});

test('at least eight sounds form the Designer collection', () => {
  expect(countTagged(DESIGNER_TAG)).toBeGreaterThanOrEqual(8);
});

test.each(['loop', 'stutter', 'retuned', 'lead', 'bass', 'mono', 'play'])(
  'at least three sounds have the tag %s',
  tag => {
    expect(countTagged(tag)).toBeGreaterThanOrEqual(3);
  },
);

test('the categories are those that have an artwork palette', () => {
  expect(new Set(SOUNDS.map(({tags}) => tags[0]))).toEqual(
    new Set(Object.keys(COLORS.artwork)),
  );
});

test('released presets keep their ids and names', () => {
  expect(
    Object.fromEntries(factoryBank.map(({id, name}) => [id, name])),
  ).toMatchObject(releasedBank.namesById);
});

// A stored patch finds its recording through a factory preset with the same hash.
test('every released recording is still used by a preset', () => {
  expect(factoryBank.map(({sample}) => sample?.sha256)).toEqual(
    expect.arrayContaining(releasedBank.sampleHashes),
  );
});
