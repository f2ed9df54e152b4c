import {XMLBuilder} from 'fast-xml-parser';
import {normalizeText} from '../../utils/text';
import {ITEM_NAMES, PRESET_VERSION} from './schema';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** What follows the base64 in every preset that this writer produces. */
export const SAMPLE_TAIL = '</sample>\n</preset>\n';

const builder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressBooleanAttributes: false,
});

/** Wraps each list's items in their element name, and drops null fields. */
function createNode(value, name) {
  if (Array.isArray(value)) {
    return {[ITEM_NAMES[name]]: value.map(item => createNode(item))};
  }
  if (typeof value !== 'object') {
    return value;
  }
  const node = {};
  for (const key in value) {
    if (value[key] !== null && value[key] !== undefined) {
      node[key] = createNode(value[key], key);
    }
  }
  return node;
}

function createSampleNode(sample) {
  return {
    '@fileName': normalizeText(sample.fileName),
    '@format': sample.format,
    '@sampleRate': sample.sampleRate,
    '@channels': sample.channels,
    '@frames': sample.frames,
    '@sha256': sample.sha256,
  };
}

/**
 * Returns `{head, tail}`. The document is `head`, the base64 of the sample file
 * if the patch has one, then `tail`; the base64 never enters the XML library.
 */
export function writePreset({metadata, patch}) {
  const {id, name, author, tags, createdAt, updatedAt} = metadata;
  const preset = createNode({
    '@version': PRESET_VERSION,
    id,
    name,
    author,
    tags,
    createdAt,
    updatedAt,
    params: patch.params,
    modSlots: patch.modSlots.map(({source, destination, amount}) => ({
      source,
      destination,
      amount,
    })),
    sample: patch.sample && createSampleNode(patch.sample),
  });
  const xml = DECLARATION + builder.build({preset});
  return patch.sample
    ? {head: xml.slice(0, -SAMPLE_TAIL.length), tail: SAMPLE_TAIL}
    : {head: xml, tail: ''};
}
