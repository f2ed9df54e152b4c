import {normalizeText} from '../../utils/text';
import {UserError} from '../../utils/UserError';
import {createLineError} from './lines';
import {parseScala} from './parseScala';
import {parseTun} from './parseTun';
import {getOffsetCents} from './pitch';

const MAX_NAME_LENGTH = 80;

// Browsers and mail apps append .txt to text files of unknown type.
const EXTENSION = /\.(tun|scl|kbm)(\.txt)?$/i;

const getFormat = name => EXTENSION.exec(name)?.[1].toLowerCase() ?? 'tun';
const removeTuningExtension = name => name.replace(EXTENSION, '');

function checkIsText({name, text}) {
  if (text.includes('\0')) {
    throw createLineError(
      {fileName: name, number: 1},
      'Choose a .tun, .scl or .kbm file saved as plain text (UTF-8).',
    );
  }
}

/** Returns `{scale, mapping}`. A lone mapping applies to `currentTable`. */
function classifyFiles(files, currentTable) {
  const mappings = files.filter(({name}) => getFormat(name) === 'kbm');
  const scales = files.filter(file => !mappings.includes(file));
  if (scales.length > 1 || mappings.length > 1) {
    throw new UserError(
      'Choose one tuning at a time',
      'Pick one .tun file, or one .scl file and its .kbm mapping.',
    );
  }
  const [mapping] = mappings;
  const scale = scales[0] ?? {
    name: currentTable?.fileName ?? '',
    text: currentTable?.sourceText,
  };
  if (mapping && getFormat(scale.name) !== 'scl') {
    throw new UserError(
      `“${mapping.name}” needs a Scala scale`,
      'Load a .scl file first, or pick the two files together.',
    );
  }
  return {scale, mapping};
}

/**
 * Reads `files` (`{name, text}`: a TUN file, or a Scala scale, mapping or both)
 * into a table. `centsPerNote` holds offsets from 12-TET at A = 440 Hz. Throws
 * a UserError, which names the line for an error in a file.
 */
export function parseTuningTable(files, currentTable = null) {
  files.forEach(checkIsText);
  const {scale, mapping} = classifyFiles(files, currentTable);
  const isScala = getFormat(scale.name) === 'scl';
  const {title, frequencies} = isScala
    ? parseScala(scale, mapping)
    : parseTun(scale);
  // U+FFFD marks a title in a legacy encoding.
  const isTitleReadable = title && !title.includes('\uFFFD');
  const name = [isTitleReadable ? title : scale.name, mapping?.name]
    .filter(Boolean)
    .map(removeTuningExtension)
    .join(' + ');
  return {
    name: normalizeText(name, MAX_NAME_LENGTH),
    centsPerNote: frequencies.map(getOffsetCents),
    // What a later mapping needs.
    ...(isScala && {fileName: scale.name, sourceText: scale.text}),
  };
}
