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

function getDocumentTypes(kind) {
  // Tuning files have no registered type, and a received preset often loses its own.
  if (kind !== 'audio') {
    return [types.allFiles];
  }
  // Android providers report Ogg and AIFC outside audio/*.
  return Platform.OS === 'android'
    ? [types.audio, 'application/ogg', 'application/octet-stream']
    : [types.audio];
}

async function pickDocuments({kind, allowMultiple = false}) {
  try {
    return await pick({
      type: getDocumentTypes(kind),
      allowMultiSelection: allowMultiple,
    });
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

/** Returns the cache path of each document, or null where the copy failed. */
async function copyToCache(documents) {
  const results = await keepLocalCopy({
    // Picked names can repeat or contain a slash, so the copies are numbered.
    files: documents.map(({uri}, index) => ({uri, fileName: `${index}`})),
    destination: 'cachesDirectory',
  });
  return results.map(({status, localUri}) =>
    status === 'success'
      ? decodeURIComponent(localUri.replace('file://', ''))
      : null,
  );
}

function createCopyError({name, size}) {
  // On Android the library refuses to copy an empty file.
  const cause = size === 0 ? 'is empty' : "couldn't be copied to this device";
  return new UserError(READ_ERROR_MESSAGE, `${name ?? 'The file'} ${cause}.`);
}

export function createFilePicker(fileSystem) {
  async function pickFiles(options) {
    const documents = await pickDocuments(options);
    if (documents.length === 0) {
      return [];
    }
    // Checked before the copy, which would take minutes at this size.
    if (documents.some(({size}) => size > LIMITS.maxSampleFileBytes)) {
      throw new UserError(READ_ERROR_MESSAGE, 'The file is larger than 2 GB.');
    }

    const paths = await copyToCache(documents);
    if (paths.includes(null)) {
      await Promise.all(paths.filter(Boolean).map(fileSystem.remove));
      throw createCopyError(documents[paths.indexOf(null)]);
    }
    return Promise.all(
      paths.map(async (path, index) => ({
        path,
        name: documents[index].name ?? 'Untitled',
        size: await fileSystem.getSize(path),
      })),
    );
  }

  return {pickFiles};
}
