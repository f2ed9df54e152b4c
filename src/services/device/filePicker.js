import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {LIMITS} from '../../constants/limits';
import {UserError} from '../../utils/UserError';

const READ_ERROR_MESSAGE = "Can't read this file";

// The second tap of a double tap finds the picker of the first one open.
const NO_CHOICE_ERROR_CODES = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

const getName = document => document.name ?? 'Untitled';

function getDocumentTypes(kind) {
  // Tuning files have no registered type, and a received preset often loses its own.
  if (kind !== 'audio') {
    return [types.allFiles];
  }
  // Android providers report Ogg and AIFC outside audio/*.
  return Platform.OS === 'android'
    ? [types.audio, types.video, 'application/ogg', 'application/octet-stream']
    : [types.audio, types.video];
}

async function pickDocuments({kind, allowMultiple = false}) {
  try {
    return await pick({
      type: getDocumentTypes(kind),
      allowMultiSelection: allowMultiple,
    });
  } catch (error) {
    if (NO_CHOICE_ERROR_CODES.includes(error.code)) {
      return [];
    }
    throw error;
  }
}

// Picked names can repeat or contain a slash, so the copies are numbered. They
// keep the extension, from which iOS's decoder takes the container.
function getCopyName({name}, index) {
  return `${index}${name?.match(/\.\w{1,8}$/)?.[0] ?? ''}`;
}

/** Returns the cache path of each document, or null where the copy failed. */
async function copyToCache(documents) {
  const results = await keepLocalCopy({
    files: documents.map((document, index) => ({
      uri: document.uri,
      fileName: getCopyName(document, index),
    })),
    destination: 'cachesDirectory',
  });
  return results.map(({status, localUri}) =>
    status === 'success'
      ? decodeURIComponent(localUri.replace('file://', ''))
      : null,
  );
}

function isTooLarge({size, type}, kind) {
  // The system's decoder reads the sound of a video of any size.
  const hasLimit = kind !== 'audio' || !type?.startsWith('video/');
  return hasLimit && size > LIMITS.maxSampleFileBytes;
}

function createCopyError(document, kind) {
  if (isTooLarge(document, kind)) {
    return new UserError(READ_ERROR_MESSAGE, 'The file is larger than 2 GB.');
  }
  // On Android the library refuses to copy an empty file.
  const {name, size} = document;
  const cause = size === 0 ? 'is empty' : "couldn't be copied to this device";
  return new UserError(READ_ERROR_MESSAGE, `${name ?? 'The file'} ${cause}.`);
}

export function createFilePicker(fileSystem) {
  async function createPickedFile(document, path, kind) {
    const name = getName(document);
    const size = path ? await fileSystem.getSize(path).catch(() => null) : null;
    return size === null
      ? {name, error: createCopyError(document, kind)}
      : {path, name, size};
  }

  async function copyDocuments(documents, {kind, onCopyStart}) {
    // A copy of a larger file would take minutes.
    const copiedDocuments = documents.filter(
      document => !isTooLarge(document, kind),
    );
    let paths = [];
    if (copiedDocuments.length > 0) {
      onCopyStart?.(copiedDocuments.map(getName));
      paths = await copyToCache(copiedDocuments);
    }
    return Promise.all(
      documents.map(document =>
        createPickedFile(
          document,
          paths[copiedDocuments.indexOf(document)],
          kind,
        ),
      ),
    );
  }

  /**
   * Resolves to a `{path, name, size}` for each picked file. One that cannot be
   * copied rejects the pick, or is `{name, error}` with `allowPartial`.
   * `onCopyStart(names)` runs between the user's choice and the copying.
   */
  async function pickFiles({allowPartial = false, ...options}) {
    const files = await copyDocuments(await pickDocuments(options), options);
    const failedFile = files.find(({error}) => error);
    if (failedFile && !allowPartial) {
      const paths = files.flatMap(({path}) => path ?? []);
      await Promise.allSettled(paths.map(path => fileSystem.remove(path)));
      throw failedFile.error;
    }
    return files;
  }

  return {pickFiles};
}
