import {LIMITS} from '../../constants/limits';
import {DESTINATIONS, MODULATION_SOURCES} from '../../constants/parameters';
import {createId} from '../../utils/createId';
import {AMOUNT_DEFINITION} from '../../utils/modSlots';
import {normalizeMetadata, splitTags} from '../../utils/presetMetadata';
import {normalizeText} from '../../utils/text';
import {InvalidPresetError} from './errors';
import {readParams} from './readParams';
import {findOptionValue, quoteValue, readValue} from './readValue';
import {ITEM_NAMES, PRESET_VERSION} from './schema';
import {findChild, getContent, getField, listItems, parseXml} from './xml';

const DESTINATION_OPTIONS = DESTINATIONS.map(({path}) => ({value: path}));

function readDate(text) {
  const time = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(time) ? null : new Date(time).toISOString();
}

function readMetadata(root) {
  const tagElements = listItems(root, 'tags', ITEM_NAMES.tags);
  return {
    id: getField(root, 'id') ?? null,
    ...normalizeMetadata({
      name: getField(root, 'name') ?? '',
      author: getField(root, 'author') ?? '',
      tags: [
        ...tagElements.map(tag => getContent(tag) ?? ''),
        ...splitTags(getField(root, 'tags') ?? ''),
      ],
    }),
    createdAt: readDate(getField(root, 'createdAt')),
    updatedAt: readDate(getField(root, 'updatedAt')),
  };
}

function readModSlots(root, warnings) {
  const elements = listItems(root, 'modSlots', ITEM_NAMES.modSlots);
  if (elements.length > LIMITS.maxModSlots) {
    warnings.push(`The matrix keeps its first ${LIMITS.maxModSlots} slots.`);
  }
  return elements.slice(0, LIMITS.maxModSlots).flatMap((element, index) => {
    const sourceText = getField(element, 'source') ?? '';
    const destinationText = getField(element, 'destination') ?? '';
    const source = findOptionValue(MODULATION_SOURCES, sourceText);
    const destination = findOptionValue(DESTINATION_OPTIONS, destinationText);
    if (!source || !destination) {
      const route = `${quoteValue(sourceText)} to ${quoteValue(destinationText)}`;
      warnings.push(`The unknown matrix route ${route} was left out.`);
      return [];
    }
    const path = `modSlots.${index}.amount`;
    const amount = readValue(
      AMOUNT_DEFINITION,
      getField(element, 'amount'),
      path,
    );
    return {id: createId(), source, destination, amount};
  });
}

function readSample(element) {
  if (!element) {
    return null;
  }
  const [fileName, sha256, bundled] = ['fileName', 'sha256', 'bundled'].map(
    name => getField(element, name),
  );
  const base64 = getContent(element) ?? getField(element, 'data');
  if (!base64 && !bundled) {
    if (fileName || sha256 || element.children.length > 0) {
      throw new InvalidPresetError("Its sample's audio is missing.");
    }
    return null;
  }
  return {
    fileName:
      normalizeText(fileName ?? bundled ?? '', LIMITS.maxSampleNameLength) ||
      'Sample',
    sha256: sha256?.toLowerCase(),
    format: getField(element, 'format'),
    sampleRate: Number(getField(element, 'sampleRate')),
    channels: Number(getField(element, 'channels')),
    frames: Number(getField(element, 'frames')),
    bundled,
    base64,
  };
}

/**
 * Returns `{metadata, params, modSlots, sample, warnings}`, or throws a
 * UserError. `sample` is null or what the XML claims about it, unverified, with
 * `base64` or `bundled`. `warnings` names each part that was left out.
 */
export function readPreset(xml) {
  const root = parseXml(xml);
  const warnings = [];
  if (Number(getField(root, 'version')) >= PRESET_VERSION + 1) {
    warnings.push('It comes from a newer version and may sound different.');
  }
  return {
    params: readParams(findChild(root, 'params'), warnings),
    metadata: readMetadata(root),
    modSlots: readModSlots(root, warnings),
    sample: readSample(findChild(root, 'sample')),
    warnings,
  };
}

/** Returns the name in the start of a damaged file of writePreset's, or ''. */
export function findPresetName(text) {
  const [element] = /<name>[^<]*<\/name>/.exec(text) ?? ['<name/>'];
  const name = getContent(parseXml(element)) ?? '';
  return normalizeText(name, LIMITS.maxPresetNameLength);
}
