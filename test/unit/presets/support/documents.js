import {LIMITS} from '../../../../src/constants/limits';
import {
  DESTINATIONS,
  ENVELOPE_STEP_FIELDS,
  MODULATION_SOURCES,
  PARAMETERS,
} from '../../../../src/constants/parameters';
import {createPresetServices} from '../../../../src/services/presets';
import {createSampleLibrary} from '../../../../src/services/sampleLibrary';
import {createDefaultParams} from '../../../../src/utils/defaultPatch';
import {setAtPath} from '../../../../src/utils/objectPath';
import {clampToRange} from '../../../../src/utils/parameterScale';
import {normalizeMetadata} from '../../../../src/utils/presetMetadata';
import {createRandom} from '../../../engine/harness/signals';
import {createFakeServices} from '../../../fakes/services';

const TEXT_PIECES = [
  ...'< > & " \' / \\ 007 1e3 true é 音 😀 &amp; &#65; ]]> <!-- $& pad'.split(
    ' ',
  ),
  ' ',
  '</sample>',
  '<sample>',
  '<!DOCTYPE',
];

export function createGenerator(seed) {
  const getRandom = createRandom(seed);
  const getInteger = count => Math.floor(getRandom() * count);
  const pickItem = items => items[getInteger(items.length)];
  const createList = (length, createItem) => Array.from({length}, createItem);
  const createText = () =>
    createList(1 + getInteger(4), () => pickItem(TEXT_PIECES)).join('');
  return {getRandom, getInteger, pickItem, createList, createText};
}

function createValue(definition, {getRandom, pickItem}) {
  const {type, min, max, options} = definition;
  if (type === 'bool' || type === 'enum') {
    return pickItem(options?.map(({value}) => value) ?? [true, false]);
  }
  const value = pickItem([
    min,
    max,
    min + 1e-9,
    min + (max - min) * getRandom(),
  ]);
  // Adding 0 turns a rounded -0 into 0.
  return clampToRange(definition, value) + 0;
}

function createEnvelopeShape(generator) {
  const {getInteger, pickItem, createList} = generator;
  const stepCount = pickItem([1, 2, 3, 4, 5, 6, 7, LIMITS.maxEnvelopeSteps]);
  const createStep = () =>
    Object.fromEntries(
      Object.values(ENVELOPE_STEP_FIELDS).map(field => [
        field.path,
        createValue(field, generator),
      ]),
    );
  const loopEnd = pickItem([null, getInteger(stepCount)]);
  return {
    steps: createList(stepCount, createStep),
    loopStart: loopEnd === null ? null : getInteger(loopEnd + 1),
    loopEnd,
  };
}

/** Returns a valid `{metadata, patch}` with no sample and slots without ids. */
export function createRandomDocument(seed) {
  const generator = createGenerator(seed);
  const {getInteger, pickItem, createList, createText} = generator;
  const params = createDefaultParams();
  PARAMETERS.forEach(definition =>
    setAtPath(params, definition.path, createValue(definition, generator)),
  );
  params.envelopes.forEach(envelope =>
    Object.assign(envelope, createEnvelopeShape(generator)),
  );
  const modSlots = createList(
    pickItem([0, 1, 2, 5, LIMITS.maxModSlots]),
    () => ({
      source: pickItem(MODULATION_SOURCES).value,
      destination: pickItem(DESTINATIONS).path,
      amount: getInteger(201) - 100,
    }),
  );
  const metadata = {
    id: '0b7e5a52-8c1d-4f36-9a40-5d2e6c7f8a91',
    ...normalizeMetadata({
      name: createText(),
      author: createText(),
      tags: createList(getInteger(4), createText),
    }),
    createdAt: '2026-03-09T18:04:55.000Z',
    updatedAt: '2026-04-01T07:30:00.000Z',
  };
  return {metadata, patch: {params, modSlots, sample: null}};
}

/** Slot ids are not stored, so each read creates new ones. */
export function getSound({params, modSlots, sample}) {
  const slots = modSlots.map(({source, destination, amount}) => ({
    source,
    destination,
    amount,
  }));
  return {params, modSlots: slots, sample};
}

/** Returns a fresh device's services, with `readAsFile(contents)`. */
export function createDevice() {
  const services = createFakeServices();
  const sampleLibrary = createSampleLibrary(services);
  const {presetFiles} = createPresetServices({...services, sampleLibrary});
  async function readAsFile(contents) {
    await services.fileSystem.writeBytes('/cache/input', Buffer.from(contents));
    return presetFiles.readFile('/cache/input');
  }
  return {...services, sampleLibrary, presetFiles, readAsFile};
}

/** Returns bytes that the fake engine decodes, different for each seed. */
export function createSampleBytes(seed = 1, length = 1000) {
  const {getInteger, createList} = createGenerator(seed);
  return Buffer.from([
    ...Buffer.from('RIFF'),
    ...createList(length, () => getInteger(256)),
  ]);
}

/** Returns a random document with a sample, and its `xml`. */
export async function createPresetWithSample(
  seed,
  bytes = createSampleBytes(seed),
) {
  const {fileSystem, presetFiles, sampleLibrary} = createDevice();
  const {metadata, patch} = createRandomDocument(seed);
  const sample = {
    sha256: await sampleLibrary.addSample(path =>
      fileSystem.writeBytes(path, bytes),
    ),
    fileName: `${createGenerator(seed).createText()}.wav`.replace(/\s+/g, '_'),
    format: 'wav',
    sampleRate: 48000,
    channels: 2,
    frames: 4800,
  };
  const document = {metadata, patch: {...patch, sample}};
  return {...document, xml: await presetFiles.writeText(document)};
}
