import {NotPresetError, readPreset} from '../../../src/formats/preset';
import {createDefaultParams} from '../../../src/utils/defaultPatch';

const wrapParams = (params, rest = '<name>Test</name>') =>
  `<preset><params>${params}</params>${rest}</preset>`;
const wrapRest = rest => wrapParams('<pan>0</pan>', rest);
const wrapEnvelope = (steps, loop = '') =>
  wrapParams(
    `<envelopes><envelope><steps>${steps}</steps>${loop}</envelope></envelopes>`,
  );
const readParams = params => readPreset(wrapParams(params)).params;
const readEnvelope = (...parts) =>
  readPreset(wrapEnvelope(...parts)).params.envelopes[0];
const matchDetail = text =>
  expect.objectContaining({detail: expect.stringContaining(text)});

describe('values', () => {
  test('a missing or empty element takes its default', () => {
    expect(readParams('<grainRate>42</grainRate><length/>')).toEqual({
      ...createDefaultParams(),
      grainRate: 42,
    });
  });

  test('a value out of range is clamped', () => {
    expect(
      readParams('<grainRate>1e999</grainRate><pan>-7</pan>'),
    ).toMatchObject({
      grainRate: 200,
      pan: -1,
    });
  });

  test('a value attribute is read like text', () => {
    expect(readParams('<grainRate value="42"/>').grainRate).toBe(42);
  });

  test('an empty list item keeps the index of the next one', () => {
    const {filters} = readParams(
      '<filters><filter/><filter type="HP"/></filters>',
    );

    expect(filters.map(filter => filter.type)).toEqual(['lp', 'hp']);
  });

  test.each([
    ['grainRate', 'fast'],
    ['grainRate', '0,5'],
    ['grainRate', '0x10'],
    ['grainRate', 'NaN'],
    ['grainAlign', 'maybe'],
    ['direction', 'sideways'],
  ])('%s = %s is rejected with its name and value', (name, text) => {
    expect(catchError(() => readParams(`<${name}>${text}</${name}>`))).toEqual(
      matchDetail(`${name} is “${text}”`),
    );
  });
});

describe('envelopes', () => {
  test('steps without loop points do not loop', () => {
    expect(readEnvelope('<step/><step/>')).toMatchObject({
      loopStart: null,
      loopEnd: null,
    });
  });

  test('one loop point is a sustain point', () => {
    expect(
      readEnvelope('<step/><step/>', '<loopStart>1</loopStart>'),
    ).toMatchObject({
      loopStart: 1,
      loopEnd: 1,
    });
  });

  test('loop points are clamped into order and onto the steps', () => {
    const loop = '<loopStart>9</loopStart><loopEnd>1</loopEnd>';

    expect(readEnvelope('<step/>'.repeat(3), loop)).toMatchObject({
      loopStart: 1,
      loopEnd: 1,
    });
  });

  test('a division in place of a duration sets the division', () => {
    expect(readEnvelope('<step durationMs="1/4T"/>').steps[0].division).toBe(
      '1/4T',
    );
  });

  test('steps past the 99th are left out with a warning', () => {
    const {params, warnings} = readPreset(wrapEnvelope('<step/>'.repeat(100)));

    expect(params.envelopes[0].steps).toHaveLength(99);
    expect(warnings).toEqual(['Envelope 1 keeps its first 99 steps.']);
  });
});

describe('metadata and matrix', () => {
  test('character references in a name are resolved once', () => {
    const {metadata} = readPreset(
      wrapRest('<name>&#x1F600;&#233; &amp;lt;</name>'),
    );

    expect(metadata.name).toBe('😀é &lt;');
  });

  test('decomposed accents in a name are composed', () => {
    const {metadata} = readPreset(wrapRest('<name>e\u0301</name>'));

    expect(metadata.name).toBe('\u00e9');
  });

  test('a long name is cut between characters', () => {
    const {metadata} = readPreset(wrapRest(`<name>${'😀'.repeat(70)}</name>`));

    expect(metadata.name).toBe('😀'.repeat(64));
  });

  test('tags may be one comma-separated value', () => {
    const {metadata} = readPreset(wrapRest('<tags>Pad, warm,pad</tags>'));

    expect(metadata.tags).toEqual(['pad', 'warm']);
  });

  test('a slot with an unknown destination is left out with a warning', () => {
    const {modSlots, warnings} = readPreset(
      wrapRest(
        '<modSlots><modSlot source="lfo1" destination="wobble"/></modSlots>',
      ),
    );

    expect(modSlots).toEqual([]);
    expect(warnings).toEqual([expect.stringContaining('“wobble”')]);
  });

  test('a newer version is read with a warning', () => {
    expect(readPreset(wrapRest('<version>2</version>')).warnings).toEqual([
      expect.stringContaining('newer version'),
    ]);
  });
});

describe('text that is not a preset', () => {
  test.each([
    ['empty text', ''],
    ['plain text', 'hello'],
    ['other XML', '<svg><path/></svg>'],
    ['only unknown parameters', wrapParams('<wobble>1</wobble>')],
    ['a truncated preset', wrapRest('').slice(0, -4)],
    ['two presets', wrapRest('') + wrapRest('')],
    ['a DOCTYPE', `<!DOCTYPE preset [<!ENTITY a "b">]>${wrapRest('')}`],
  ])('%s is rejected', (_, text) => {
    expect(() => readPreset(text)).toThrow(NotPresetError);
  });

  test('nesting is accepted up to 32 levels', () => {
    const nestElements = count =>
      wrapRest('<a>'.repeat(count) + '</a>'.repeat(count));

    expect(() => readPreset(nestElements(31))).not.toThrow();
    expect(catchError(() => readPreset(nestElements(32)))).toEqual(
      matchDetail('32'),
    );
  });
});

function catchError(operation) {
  try {
    return operation();
  } catch (error) {
    return error;
  }
}

test('no field reaches Unicode normalization at its full length', () => {
  const text = `a${'\u0301\u0316'.repeat(5000)}`;
  const normalize = jest.spyOn(String.prototype, 'normalize');

  readPreset(
    `<preset name="${text}" author="${text}" tags="${text}"><params pan="0"/><sample fileName="${text}">AAAA</sample></preset>`,
  );
  const lengths = normalize.mock.contexts.map(context => context.length);
  normalize.mockRestore();

  expect(Math.max(...lengths)).toBeLessThanOrEqual(1000);
});
