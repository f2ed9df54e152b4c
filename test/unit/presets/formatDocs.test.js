import {readFileSync} from 'node:fs';
import {PAGE_PATH, createPage} from '../../../scripts/generateParameterDocs';
import {readPreset} from '../../../src/formats/preset';

const page = readFileSync(PAGE_PATH, 'utf8');

test('the documented parameters match parameters.json (run `npm run generate`)', () => {
  expect(page).toBe(createPage());
});

test('the documented example is read as the page describes it', () => {
  const [, xml] = /```xml\n([^`]*)```/.exec(page);

  expect(readPreset(xml)).toMatchObject({
    metadata: {name: 'Dune Wind', tags: ['pad']},
    params: {grainRate: 42, filters: [{cutoff: 20000}, {cutoff: 4200}]},
    modSlots: [
      {source: 'pressure', destination: 'filters.1.cutoff', amount: 64},
    ],
    warnings: [],
  });
});
