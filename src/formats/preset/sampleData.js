/**
 * A sample's base64 can be tens of megabytes, which takes the XML parser
 * seconds. These functions cut it out, so that only the markup is parsed.
 */
import {LIMITS} from '../../constants/limits';
import {InvalidPresetError, NotPresetError} from './errors';

/** Takes the place of the base64, and is not valid base64 itself. */
export const SAMPLE_PLACEHOLDER = '(sample data)';

// Processing instructions count as comments.
const COMMENT = /<!--[\s\S]*?(?:-->|$)|<\?[\s\S]*?(?:\?>|$)/.source;
const CDATA = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/.source;
const CDATA_DELIMITER = /<!\[CDATA\[|\]\]>/.source;
const REFERENCE = /&#(?:x([\dA-Fa-f]+)|(\d+));/.source;
const SPACE = /\s+|&#(?:x0*(?:9|[AaDd]|20)|0*(?:9|10|13|32));/.source;
const SAMPLE_TAG = /<(\/?)(?:[^\s<>/:]+:)?(sample|data)(?=[\s>/])/.source;

const XML_SPACES = [' ', '\t', '\r', '\n'];

const TAGS = new RegExp(`${COMMENT}|${CDATA}|${SAMPLE_TAG}`, 'g');
const OTHER_ATTRIBUTE =
  /\s+(?!(?:data|value)\s*=)[^\s<>=]+\s*=\s*(?:"[^"<]*"|'[^'<]*')/y;
const VALUE_OPENING = /\s*>|\s+(?:data|value)\s*=\s*["']/y;
const FILLER = new RegExp(`${SPACE}|${COMMENT}|${CDATA_DELIMITER}`, 'y');
const DATA_START = /[A-Za-z0-9+/]|&#/y;
const INNER_MARKUP = new RegExp(`${COMMENT}|${CDATA}`, 'y');
const ESCAPES = new RegExp(`${COMMENT}|${CDATA_DELIMITER}|${REFERENCE}`, 'g');

/** Returns the length of the sticky `pattern`'s match at `index`, or 0. */
function getMatchLength(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0].length ?? 0;
}

/** Returns the index after the matches of `pattern` that follow `index`. */
function skipMatches(pattern, text, index) {
  let endIndex = index;
  for (let length = 1; length > 0; endIndex += length) {
    length = getMatchLength(pattern, text, endIndex);
  }
  return endIndex;
}

/** `nameEndIndex` follows the name in a start tag. */
function findTagValue(text, nameEndIndex) {
  const openingIndex = skipMatches(OTHER_ATTRIBUTE, text, nameEndIndex);
  const openingLength = getMatchLength(VALUE_OPENING, text, openingIndex);
  const valueIndex = openingIndex + openingLength;
  const dataIndex = skipMatches(FILLER, text, valueIndex);
  return openingLength > 0 && getMatchLength(DATA_START, text, dataIndex) > 0
    ? {valueIndex, dataIndex}
    : null;
}

/**
 * Returns where the sample's value and its first base64 digit are, as
 * `{valueIndex, dataIndex}`, or null. `text` may be the start of a document.
 */
export function findSampleData(text) {
  let isInSample = false;
  for (const match of text.matchAll(TAGS)) {
    const [token, slash, name] = match;
    isInSample = name === 'sample' ? !slash : isInSample;
    const isStartTag = isInSample && name && !slash;
    const value = isStartTag && findTagValue(text, match.index + token.length);
    if (value) {
      return value;
    }
  }
  return null;
}

/** `text` follows a run of base64; false when more of the value may follow. */
export const isSampleDataEnd = text => /^((\]\]>)?\s*<\/|["']|$)/.test(text);

/** Returns the index after the attribute value or text at `valueIndex`, or -1. */
function findValueEnd(text, valueIndex) {
  const opener = text[valueIndex - 1];
  return opener === '>'
    ? findNextTag(text, valueIndex)
    : text.indexOf(opener, valueIndex);
}

function findNextTag(text, fromIndex) {
  let index = text.indexOf('<', fromIndex);
  while (index >= 0 && getMatchLength(INNER_MARKUP, text, index) > 0) {
    index = text.indexOf('<', INNER_MARKUP.lastIndex);
  }
  return index;
}

/** Resolves character references, and drops comments and CDATA delimiters. */
function unescapeValue(value) {
  // A search for a character is much faster than a regular expression's.
  return value.includes('&') || value.includes('<')
    ? value.replace(ESCAPES, (_, hexadecimal, decimal) =>
        hexadecimal || decimal
          ? String.fromCharCode(decimal ?? parseInt(hexadecimal, 16))
          : '',
      )
    : value;
}

const formatMegabytes = byteCount => `${byteCount / 2 ** 20} MB`;

export function assertPresetSize(byteCount) {
  if (byteCount > LIMITS.maxPresetBytes) {
    const limit = formatMegabytes(LIMITS.maxPresetBytes);
    throw new InvalidPresetError(`It is larger than ${limit}.`);
  }
}

export function assertMarkupSize(byteCount) {
  if (byteCount > LIMITS.maxPresetMarkupBytes) {
    const limit = formatMegabytes(LIMITS.maxPresetMarkupBytes);
    throw new NotPresetError(
      `It has more than ${limit} of text besides a sample's plain base64.`,
    );
  }
}

/** Returns `{xml, base64}`; `base64` is what the placeholder in `xml` replaces. */
export function splitSampleData(text) {
  assertPresetSize(text.length);
  const data = findSampleData(text.slice(0, LIMITS.maxPresetMarkupBytes));
  const endIndex = data ? findValueEnd(text, data.valueIndex) : -1;
  if (endIndex < 0) {
    assertMarkupSize(text.length);
    return {xml: text};
  }
  const head = text.slice(0, data.valueIndex);
  const xml = head + SAMPLE_PLACEHOLDER + text.slice(endIndex);
  assertMarkupSize(xml.length);
  return {xml, base64: unescapeValue(text.slice(data.valueIndex, endIndex))};
}

/** Returns `text` as one padded line, the form that every platform decodes. */
export function normalizeBase64(text) {
  const line = XML_SPACES.reduce(
    (rest, space) => rest.replaceAll(space, ''),
    text,
  );
  return line.padEnd(4 * Math.ceil(line.length / 4), '=');
}

/** Returns the size that a result of normalizeBase64 decodes to. */
export function getBase64ByteCount(line) {
  const [padding] = /[=]*$/.exec(line.slice(-2));
  return (line.length / 4) * 3 - padding.length;
}

export function assertBase64(text) {
  if (/[^A-Za-z0-9+/=]/.test(text)) {
    throw new InvalidPresetError("Its sample is damaged: it isn't base64.");
  }
}
