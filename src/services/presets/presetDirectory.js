import {createId} from '../../utils/createId';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/.source;
const ID_PATTERN = new RegExp(`^${UUID}$`);
const FILE_NAME_PATTERN = new RegExp(`^(${UUID})\\.([1-9]\\d*)\\.xml$`);
const TEMPORARY_SUFFIX = '.tmp';
// Another instance may still be writing a younger temporary file.
const MIN_ABANDONED_AGE_MS = 60 * 60 * 1000;

export const isPresetId = id => ID_PATTERN.test(id);
export const getFileName = ({id, revision}) => `${id}.${revision}.xml`;

function parseFileName(file) {
  const match = FILE_NAME_PATTERN.exec(file.name);
  return {...file, id: match?.[1], revision: Number(match?.[2] ?? 0)};
}

/** The user bank's files, each named `<id>.<revision>.xml`. */
export function createPresetDirectory(fileSystem) {
  const directory = `${fileSystem.documentDirectory}/presets`;
  const getPath = fileName => `${directory}/${fileName}`;
  const hasFile = fileName => fileSystem.exists(getPath(fileName));
  const removeFile = fileName => fileSystem.remove(getPath(fileName));

  /** For files that the next listing would offer for removal again. */
  const discardFile = fileName => removeFile(fileName).catch(() => {});

  /** Returns `{name, size, modifiedAt, id, revision}` for each XML file, newest revision first. */
  async function listFiles() {
    await fileSystem.makeDirectory(directory);
    const files = await fileSystem.listDirectory(directory);
    const abandonedFiles = files.filter(
      ({name, modifiedAt}) =>
        name.endsWith(TEMPORARY_SUFFIX) &&
        Date.now() - modifiedAt > MIN_ABANDONED_AGE_MS,
    );
    await Promise.all(abandonedFiles.map(({name}) => discardFile(name)));
    return files
      .filter(({name}) => name.endsWith('.xml'))
      .map(parseFileName)
      .sort((file, other) => other.revision - file.revision);
  }

  /**
   * Creates the file that `writeFile(path)` writes. It gets its name only when
   * complete, and never replaces another file.
   */
  async function addFile(fileName, writeFile) {
    await fileSystem.makeDirectory(directory);
    const temporaryName = createId() + TEMPORARY_SUFFIX;
    try {
      await writeFile(getPath(temporaryName));
      await fileSystem.move(getPath(temporaryName), getPath(fileName));
    } catch (error) {
      await discardFile(temporaryName);
      throw error;
    }
  }

  return {getPath, hasFile, listFiles, addFile, removeFile, discardFile};
}
