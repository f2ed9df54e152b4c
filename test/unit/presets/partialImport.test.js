import {UserError} from '../../../src/utils/UserError';
import {createXml, startLibrary} from './support/library';

test('a file that the picker cannot copy is named, and the others are imported', async () => {
  const app = await startLibrary();

  await app.importFiles({
    'empty.xml': new UserError("Can't read this file", 'empty.xml is empty.'),
    'dune.xml': createXml('Dune'),
  });

  expect(app.getNames()).toEqual(['Dune']);
  expect(app.getState().presets.importReport.problems).toMatchObject([
    {label: 'empty.xml', failure: {detail: 'empty.xml is empty.'}},
  ]);
});
