import fs from 'node:fs';
import {
  HEADER_PATH,
  createParameterTable,
} from '../../scripts/generateParameterTable';
import {PARAMETERS} from '../../src/constants/parameters';

test('the committed C++ table matches parameters.json (run `npm run generate`)', () => {
  expect(fs.readFileSync(HEADER_PATH, 'utf8')).toBe(createParameterTable());
});

test('each host address equals its index in the table', () => {
  const addresses = PARAMETERS.map(parameter => parameter.address);

  expect(addresses).toEqual([...PARAMETERS.keys()]);
});
