import {createFactoryBank} from '../../../scripts/generateFactoryBank';
import {
  FIRST_LAUNCH_PRESET_ID,
  INIT_PRESET_ID,
} from '../../../src/constants/presets';
import factoryBank from '../../../src/resource/factoryBank.json';

test('the committed index matches assets/presets (run `npm run generate`)', () => {
  expect(factoryBank).toEqual(createFactoryBank());
});

test.each([FIRST_LAUNCH_PRESET_ID, INIT_PRESET_ID])(
  'the factory bank has the preset %s that a constant names',
  id => {
    expect(factoryBank.map(entry => entry.id)).toContain(id);
  },
);
