import {LIMITS} from '../../../src/constants/limits';
import {createPresetFiles} from '../../../src/services/presets/presetFiles';
import {UserError} from '../../../src/utils/UserError';
import {
  createDevice,
  createGenerator,
  createPresetWithSample,
  createRandomDocument,
  createSampleBytes,
  getSound,
} from './support/documents';

const listSeeds = count => Array.from({length: count}, (_, index) => index + 1);
const SAMPLE_ELEMENT = /(<sample [^>]*>)([^<]*)<\/sample>/;
const MARKUP_PIECES = [
  '<',
  '>',
  '&',
  '"',
  '/',
  '<!--',
  '<![CDATA[',
  ']]>',
  '<?',
  '&#x110000;',
  '<__proto__/>',
  'NaN',
  '\0',
  '=',
  '<sample/>',
];

const replaceBase64 = (xml, transform) =>
  xml.replace(
    SAMPLE_ELEMENT,
    (_, startTag, base64) => `${startTag}${transform(base64)}</sample>`,
  );
const wrapLines = (text, separator) => text.match(/.{1,76}/g).join(separator);
const insertText = (text, index, insertion) =>
  text.slice(0, index) + insertion + text.slice(index);
const removeChecksum = xml => xml.replace(/ sha256="\w+"/, '');

/** Turns each run of leading child values into attributes of the parent. */
const convertToAttributes = xml =>
  xml.replace(
    /<(preset version="1"|params|step|filter|lfo|sh|modSlot)>((?:\s*<(\w+)>[^<]*<\/\3>)+)/g,
    (_, name, children) =>
      `<${name}${children.replace(/\s*<(\w+)>([^<]*)<\/\1>/g, ' $1="$2"')}>`,
  );

const EDITOR_CHANGES = {
  'a byte order mark': xml => `\ufeff${xml}`,
  'CRLF line ends': xml => xml.replace(/\n/g, '\r\n'),
  'no indentation': xml => xml.replace(/>\s+</g, '><'),
  'values on their own lines': xml =>
    xml.replace(/>([^<\s][^<]*)</g, '>\n\t$1\n\t<'),
  'attributes for elements': convertToAttributes,
  'unknown elements': xml =>
    xml.replace(/<(params|step|modSlot)>/g, '$&<extra><pan>1</pan></extra>'),
  'another root name': xml => xml.replace(/(<\/?)preset/g, '$1patch'),
  'a namespace prefix': xml => xml.replace(/<(\/?)(?=\w)/g, '<$1s:'),
  comments: xml =>
    replaceBase64(xml, base64 => `<!-- audio -->${base64}`).replace(
      '<params>',
      `<!-- <sample>${'A'.repeat(400)}</sample> --><params>`,
    ),
  'a long comment before the sample': xml =>
    xml.replace('<params>', `<!--${'é '.repeat(50000)}--><params>`),
  'the sample first': xml => {
    const [element] = SAMPLE_ELEMENT.exec(xml);
    return xml
      .replace(SAMPLE_ELEMENT, '')
      .replace('<id>', () => `${element}<id>`);
  },
  'wrapped base64': xml =>
    replaceBase64(
      xml,
      base64 => `\r\n    ${wrapLines(base64, '\r\n    ')}\r\n`,
    ),
  'base64 wrapped with character references': xml =>
    replaceBase64(xml, base64 => wrapLines(base64, '&#13;\n')),
  'a character reference late in the base64': xml =>
    replaceBase64(xml, base64 => insertText(base64, 1001, '&#xA;')),
  'base64 digits as character references': xml =>
    replaceBase64(xml, base64 =>
      base64.replace(/[U+]/g, digit => `&#${digit.charCodeAt(0)};`),
    ),
  'base64 in lines of 256 that end in a character reference': xml =>
    replaceBase64(xml, base64 => base64.replace(/.{256}/g, '$&&#13;\n')),
  'a comment and an instruction within the base64': xml =>
    replaceBase64(xml, base64 =>
      insertText(base64, 402, '<!-- <a> --><?fold ?>'),
    ),
  'base64 in two CDATA sections': xml =>
    replaceBase64(
      xml,
      base64 => `<![CDATA[${insertText(base64, 403, ']]> <![CDATA[')}]]>`,
    ),
  'base64 without padding': xml =>
    replaceBase64(xml, base64 => base64.replace(/[=]+$/, '')),
  'a long attribute of letters': xml =>
    xml.replace('<sample ', `$&note="${'a'.repeat(300)}" `),
  'base64 in CDATA': xml =>
    replaceBase64(xml, base64 => `\n<![CDATA[${base64}]]>\n`),
  'base64 in a data element': xml =>
    replaceBase64(xml, base64 => `<data>${base64}</data>`),
  'base64 in a data attribute': xml =>
    xml.replace(
      SAMPLE_ELEMENT,
      (_, startTag, base64) => `${startTag.slice(0, -1)} data='${base64}'/>`,
    ),
  'no checksum': removeChecksum,
};

const SAMPLE_DEFECTS = [
  [
    'a wrong checksum',
    'sha256',
    xml => replaceBase64(xml, base64 => base64.slice(0, -8)),
  ],
  ['missing audio', 'missing', xml => replaceBase64(xml, () => '')],
  [
    'a stray character',
    'base64',
    xml =>
      replaceBase64(removeChecksum(xml), base64 =>
        insertText(base64, 400, '!'),
      ),
  ],
  [
    'undecodable audio',
    "can't be played",
    xml => replaceBase64(removeChecksum(xml), () => btoa('bad')),
  ],
  [
    'audio over the limit',
    '60 s',
    xml => replaceBase64(removeChecksum(xml), () => btoa('long')),
  ],
  [
    'a path as its bundled name',
    'part of this app',
    xml => xml.replace(SAMPLE_ELEMENT, '<sample bundled="../a.flac"/>'),
  ],
];

function mutateText(text, {getInteger, pickItem}) {
  const index = getInteger(text.length);
  const removedLength = pickItem([0, 1, getInteger(60), text.length]);
  return (
    text.slice(0, index) +
    pickItem(['', ...MARKUP_PIECES]) +
    text.slice(index + removedLength)
  );
}

const getContents = ({metadata, patch}) => ({metadata, ...getSound(patch)});

describe.each([
  ['a file', text => createDevice().readAsFile(text)],
  ['pasted text', text => createDevice().presetFiles.readText(text)],
])('%s', (_, read) => {
  test('any valid preset survives a write and a read', async () => {
    for (const seed of listSeeds(30)) {
      const preset = await createPresetWithSample(
        seed,
        createSampleBytes(seed, seed * 20),
      );

      expect(getContents(await read(preset.xml))).toEqual(getContents(preset));
    }
  });

  test.each(Object.entries(EDITOR_CHANGES))(
    'a re-save with %s reads the same',
    async (_name, change) => {
      const preset = await createPresetWithSample(3);
      const changedXml = change(preset.xml);

      expect(changedXml).not.toBe(preset.xml);
      expect(getContents(await read(changedXml))).toEqual(getContents(preset));
    },
  );

  test.each(SAMPLE_DEFECTS)(
    'a sample with %s is rejected with its cause',
    async (_name, cause, change) => {
      const {xml} = await createPresetWithSample(3);

      await expect(read(change(xml))).rejects.toMatchObject({
        detail: expect.stringContaining(cause),
      });
    },
  );

  test('mutated XML is either read or rejected with a message for the user', async () => {
    const {xml} = await createPresetWithSample(3);
    const generator = createGenerator(7);
    const results = await Promise.allSettled(
      listSeeds(150).map(() => read(mutateText(xml, generator))),
    );
    const errors = results.flatMap(({reason}) => reason ?? []);

    expect(errors.length).toBeGreaterThan(50);
    expect(errors.filter(error => !(error instanceof UserError))).toEqual([]);
  });

  test('markup past the limit is rejected with the limit', async () => {
    const xml = `<preset>${' '.repeat(LIMITS.maxPresetMarkupBytes)}</preset>`;

    await expect(read(xml)).rejects.toMatchObject({
      detail: expect.stringContaining('4 MB'),
    });
  });
});

test('a file has the same contents as the copied text', async () => {
  const {presetFiles, fileSystem} = createDevice();
  const {xml} = await createPresetWithSample(3);

  await presetFiles.writeFile('/cache/output', await presetFiles.readText(xml));

  expect(await fileSystem.readText('/cache/output')).toBe(xml);
});

test('a preset without a sample survives a write and a read', async () => {
  const {presetFiles, readAsFile} = createDevice();
  const document = createRandomDocument(5);

  const result = await readAsFile(await presetFiles.writeText(document));

  expect(getContents(result)).toEqual(getContents(document));
});

test("a file's base64 does not pass through the text calls", async () => {
  const {xml} = await createPresetWithSample(3, createSampleBytes(1, 600000));
  const {fileSystem, readAsFile, ...services} = createDevice();
  await readAsFile(xml);
  // The fake engine keeps the unobserved file system.
  const textLengths = [];
  const recordLength = text => {
    textLengths.push(text.length);
    return text;
  };
  const presetFiles = createPresetFiles({
    ...services,
    fileSystem: {
      ...fileSystem,
      readText: (...args) => fileSystem.readText(...args).then(recordLength),
      writeText: (path, text) => fileSystem.writeText(path, recordLength(text)),
      appendText: (path, text) =>
        fileSystem.appendText(path, recordLength(text)),
    },
  });

  await presetFiles.writeFile(
    '/cache/output',
    await presetFiles.readFile('/cache/input'),
  );

  expect(Math.max(...textLengths)).toBeLessThan(xml.length / 4);
});

test('a file that declares Latin-1 keeps its accents', async () => {
  const xml =
    '<?xml version="1.0" encoding="ISO-8859-1"?><p name="Été"><params pan="0"/></p>';

  const {metadata} = await createDevice().readAsFile(
    Buffer.from(xml, 'latin1'),
  );

  expect(metadata.name).toBe('Été');
});

test('a file over 128 MB is rejected before it is read', async () => {
  const {fileSystem, presetFiles} = createDevice();
  fileSystem.getSize = async () => LIMITS.maxPresetBytes + 1;

  await expect(presetFiles.readFile('/cache/huge')).rejects.toMatchObject({
    detail: 'It is larger than 128 MB.',
  });
});

test('base64 with character references is not held to the markup limit', async () => {
  const bytes = Buffer.alloc(LIMITS.maxPresetMarkupBytes, 'RIFF');
  const preset = await createPresetWithSample(3, bytes);
  const xml = replaceBase64(preset.xml, base64 => wrapLines(base64, '&#13;\n'));

  const {patch} = await createDevice().readAsFile(xml);

  expect(patch.sample).toEqual(preset.patch.sample);
});
