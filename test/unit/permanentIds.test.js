// Hosts and saved states hold these numbers, so an entry here never changes.
import fs from 'node:fs';
import {createParameterTables} from '../../scripts/lib/parameterTables';
import definitions from '../../src/constants/parameters.json';
import {getAtPath} from '../../src/utils/objectPath';
import permanentIds from '../fixtures/permanentIds.json';
import expected from '../fixtures/released/expected.json';

const HEADER_BYTE_COUNT = 8;
const PARAMETERS_CHUNK_ID = 1;
const MOD_SLOTS_CHUNK_ID = 3;

const releasedBlob = fs.readFileSync(
  require.resolve('../fixtures/released/state.bin'),
);

/** Returns the records of one chunk of the released state blob. */
function readRecords(chunkId, recordSize) {
  let offset = HEADER_BYTE_COUNT;
  const getPayloadSize = () => releasedBlob.readUInt32LE(offset + 4);
  while (releasedBlob.readUInt32LE(offset) !== chunkId) {
    offset += HEADER_BYTE_COUNT + getPayloadSize();
  }
  return Array.from({length: getPayloadSize() / recordSize}, (_, index) =>
    releasedBlob.subarray(offset + HEADER_BYTE_COUNT + index * recordSize),
  );
}

function readReleasedValue(address) {
  return readRecords(PARAMETERS_CHUNK_ID, 8)
    .find(record => record.readUInt32LE(0) === address)
    .readFloatLE(4);
}

function createTablesWith(edit) {
  const copy = JSON.parse(JSON.stringify(definitions));
  edit(copy);
  return createParameterTables(copy);
}

describe('keeps the number of', () => {
  const {parameters, settings, optionSets} = createParameterTables(definitions);

  function expectPrefix(names, pinnedNames) {
    const pinned = pinnedNames.split(' ');
    expect(names.slice(0, pinned.length).map(String)).toEqual(pinned);
  }

  test('each parameter', () =>
    expectPrefix(
      parameters.map(({path}) => path),
      permanentIds.parameters,
    ));

  test('each setting', () =>
    expectPrefix(
      settings.map(({path}) => path),
      permanentIds.settings,
    ));

  test.each(Object.entries(permanentIds.optionSets))(
    'each option of %s',
    (name, pinnedValues) =>
      expectPrefix(
        optionSets[name].map(({value}) => value),
        pinnedValues,
      ),
  );
});

describe('after a named source is added before the others', () => {
  const createTables = id =>
    createTablesWith(({optionSets: {modulationSource}}) =>
      modulationSource.unshift({id, value: 'tilt', isSmoothed: true}),
    );
  const nextId =
    createParameterTables(definitions).optionSets.modulationSource.length;

  test('the released routes keep their sources', () => {
    const sources = createTables(nextId).optionSets.modulationSource;

    const routeSources = readRecords(MOD_SLOTS_CHUNK_ID, 12).map(
      record => sources[record.readInt32LE(0)].value,
    );

    expect(routeSources).toEqual(
      expected.patch.modSlots.map(slot => slot.source),
    );
  });

  test('the released S&H keeps its controller', () => {
    const {optionSets, parameters} = createTables(nextId);
    const {address} = parameters.find(({path}) => path === 'sh.source');

    const source = optionSets.modulationSource[readReleasedValue(address)];

    expect(source.value).toBe(expected.patch.params.sh.source);
  });

  test('an id that is taken is refused', () => {
    expect(() => createTables(15)).toThrow('must have id');
  });
});

describe('after a filter field is appended', () => {
  const nextAddress = definitions.parameters.length;
  const createFilters = indexes =>
    createTablesWith(({parameters}) =>
      indexes.forEach(index =>
        parameters.push({
          path: `filters.${index}.tracking`,
          address: parameters.length,
        }),
      ),
    ).addressGroups.filter;

  test('each filter reads its own value of it', () => {
    expect(createFilters([0, 1]).map(filter => filter.tracking)).toEqual([
      nextAddress,
      nextAddress + 1,
    ]);
  });

  test.each([0, 1])('filter %i reads its released cutoff', index => {
    const {cutoff} = createFilters([0, 1])[index];

    expect(readReleasedValue(cutoff)).toBe(
      getAtPath(expected.patch.params, `filters.${index}.cutoff`),
    );
  });

  test('a field that one filter lacks is refused', () => {
    expect(() => createFilters([0])).toThrow('the same fields');
  });
});
