/**
 * A sample's base64 can be tens of megabytes, which takes the XML parser
 * seconds. These functions cut it out, so that only the markup is parsed.
 */
import {LIMITS} from '../../constants/limits';
import {InvalidPresetError, NotPresetError} from './errors';

/** Takes the place of the base64, and is not valid base64 itself. */
export const SAMPLE_PLACEHOLDER = '(sample data)';

const COMMENT = /<!--[\s\S]*?(?:--(?=>)|$)/.source;
const CDATA = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/.source;
const SAMPLE_START = /(<(?:\w+:)?sample[\s>])/.source;
const SAMPLE_END = /(<\/(?:\w+:)?sample|\/>)/.source;
// 256 characters are more than any file name or checksum has.
const DATA_START = /[>["'](?=(?:\s*[A-Za-z0-9+/]){256})/.source;
const CLOSING_DELIMITERS = {'>': '<', '[': ']', '"': '"', "'": "'"};

function findMatch(text, alternatives, fromIndex, isAccepted) {
  const pattern = new RegExp(alternatives.join('|'), 'g');
  pattern.lastIndex = fromIndex;
  let match = pattern.exec(text);
  while (match && !isAccepted(match)) {
    match = pattern.exec(text);
  }
  return match;
}

/** Returns the index at which a long base64 value starts in `<sample>`, or -1. */
export function findSampleData(text) {
  const start = findMatch(
    text,
    [COMMENT, CDATA, SAMPLE_START],
    0,
    ([, startTag]) => startTag,
  );
  const match =
    start &&
    findMatch(
      text,
      [COMMENT, SAMPLE_END, DATA_START],
      start.index,
      ([token]) => !token.startsWith('<!--'),
    );
  return match && !match[1] ? match.index + 1 : -1;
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
  const start = findSampleData(text.slice(0, LIMITS.maxPresetMarkupBytes));
  const end =
    start < 0 ? -1 : text.indexOf(CLOSING_DELIMITERS[text[start - 1]], start);
  const base64 = text.slice(start, end);
  // Only the parser resolves character references.
  const parts =
    end < 0 || base64.includes('&')
      ? {xml: text}
      : {
          xml: text.slice(0, start) + SAMPLE_PLACEHOLDER + text.slice(end),
          base64,
        };
  assertMarkupSize(parts.xml.length);
  return parts;
}

/** Returns the size that `text` decodes to, if it is padded lines of base64. */
export function getBase64ByteCount(text) {
  const length = text
    .split('\n')
    .reduce((sum, line) => sum + line.trim().length, 0);
  const [padding] = /[=]*$/.exec(text.trimEnd().slice(-2));
  return (length / 4) * 3 - padding.length;
}

export function assertBase64(text) {
  if (/[^A-Za-z0-9+/=\s]/.test(text)) {
    throw new InvalidPresetError("Its sample is damaged: it isn't base64.");
  }
}
