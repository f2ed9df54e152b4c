import {findPresetName} from '../../formats/preset';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {getArtworkTraits} from '../../utils/presetArtwork';
import {UNTITLED_NAME} from '../../utils/presetMetadata';
import {getFileName} from './presetDirectory';

const STORAGE_KEY = 'presetIndex.1';
// The name is among the first elements of a file.
const NAME_SEARCH_BYTE_COUNT = 1024;

/** Returns what the list shows of a user preset, and what identifies its file. */
export function createEntry({metadata, patch}, {id, revision}) {
  return {
    ...metadata,
    name: metadata.name || UNTITLED_NAME,
    id,
    revision,
    bank: 'user',
    artwork: getArtworkTraits(patch.params),
  };
}

function isValidEntry(entry) {
  return (
    [entry.name, entry.author, ...entry.tags].every(
      text => typeof text === 'string',
    ) && Object.values(entry.artwork).every(Number.isFinite)
  );
}

/**
 * Lists the user bank. The files are the source of truth; the stored index only
 * spares parsing those that have not changed.
 */
export function createPresetIndex(services) {
  const {directory, fileSystem, keyValueStorage, presetFiles} = services;
  const knownNamesById = new Map();
  const writtenEntries = new Map();
  const enqueue = createSerialQueue();
  let cachedEntries = null;

  /** Returns null when the stored index is damaged. */
  async function readStoredEntries() {
    try {
      const json = await keyValueStorage.getItem(STORAGE_KEY);
      const entries = JSON.parse(json ?? '[]');
      return entries.every(isValidEntry) ? entries : null;
    } catch {
      return null;
    }
  }

  /** Spares the next listing a file that this instance wrote. */
  function addWrittenEntry(entry) {
    writtenEntries.set(getFileName(entry), entry);
  }

  async function readEntry(file) {
    const {name, size, modifiedAt} = file;
    const entry =
      writtenEntries.get(name) ??
      createEntry(await presetFiles.readHeader(directory.getPath(name)), file);
    writtenEntries.delete(name);
    return {...entry, size, modifiedAt};
  }

  /** Returns `{fileName, name}`; `name` is the preset's where that is known. */
  async function identifyUnreadableFile({id, name: fileName}) {
    const storedName = await fileSystem
      .readText(directory.getPath(fileName), {length: NAME_SEARCH_BYTE_COUNT})
      .then(findPresetName)
      .catch(() => '');
    return {fileName, name: storedName || (knownNamesById.get(id) ?? fileName)};
  }

  async function listEntries(previousEntries, onProgress) {
    previousEntries.forEach(({id, name}) => knownNamesById.set(id, name));
    const files = await directory.listFiles();
    const cache = new Map(
      previousEntries.map(entry => [getFileName(entry), entry]),
    );
    const isCached = ({name, size, modifiedAt}) =>
      cache.get(name)?.size === size &&
      cache.get(name).modifiedAt === modifiedAt;
    const needsRead = file => !isCached(file) && !writtenEntries.has(file.name);
    const totalCount = files.filter(needsRead).length;
    let completedCount = 0;
    const entriesById = new Map();
    const unreadableFiles = [];
    for (const file of files) {
      if (entriesById.has(file.id)) {
        // A newer revision has been read, so this one is no longer a fallback.
        await directory.discardFile(file.name);
      } else if (isCached(file)) {
        entriesById.set(file.id, cache.get(file.name));
      } else {
        if (needsRead(file)) {
          onProgress({completedCount: completedCount++, totalCount});
        }
        const entry = file.id && (await readEntry(file).catch(() => null));
        if (entry) {
          entriesById.set(file.id, entry);
        } else if (await directory.hasFile(file.name)) {
          unreadableFiles.push(await identifyUnreadableFile(file));
        }
      }
    }
    return {presets: [...entriesById.values()], unreadableFiles};
  }

  async function reconcileNow(onProgress) {
    const previousEntries = cachedEntries ?? (await readStoredEntries());
    const listing = await listEntries(previousEntries ?? [], onProgress);
    const previousSet = new Set(previousEntries);
    const isUnchanged =
      previousEntries?.length === listing.presets.length &&
      listing.presets.every(entry => previousSet.has(entry));
    cachedEntries = isUnchanged ? previousEntries : listing.presets;
    if (!isUnchanged) {
      // A stale index costs only time: the next launch reads the changed files.
      await keyValueStorage
        .setItem(STORAGE_KEY, JSON.stringify(cachedEntries))
        .catch(() => {});
    }
    return {...listing, presets: cachedEntries, wasRebuilt: !previousEntries};
  }

  /**
   * Returns `{presets, unreadableFiles, wasRebuilt}`. Calls run in order, so an
   * older listing never replaces a newer one.
   */
  function reconcile(onProgress = () => {}) {
    return enqueue(() => reconcileNow(onProgress));
  }

  return {addWrittenEntry, reconcile};
}
