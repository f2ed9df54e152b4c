import {createId} from '../../utils/createId';
import {
  UNTITLED_NAME,
  createNameAllocator,
  normalizeMetadata,
} from '../../utils/presetMetadata';
import {UserError} from '../../utils/UserError';
import {
  createPresetDirectory,
  getFileName,
  isPresetId,
} from './presetDirectory';
import {createEntry, createPresetIndex} from './presetIndex';

/** The preset has a newer revision than the one that the caller started from. */
export class RevisionConflictError extends UserError {
  constructor() {
    super(
      'This preset was just saved elsewhere',
      'Listen to it, then try again.',
    );
  }
}

const getTimestamp = () => new Date().toISOString();

/**
 * The user's presets. A write adds a revision and returns its entry; the next
 * `reconcile` removes the revision before it. A save calls its `beforeCommit`
 * last, and stores nothing if that throws.
 */
export function createUserBank(services) {
  const {audioEngine, fileSystem, presetFiles} = services;
  const directory = createPresetDirectory(fileSystem);
  const {reconcile, addWrittenEntry} = createPresetIndex({
    ...services,
    directory,
  });

  async function listRevisions(id) {
    return (await directory.listFiles()).filter(file => file.id === id);
  }

  /** `checkFile(path)` runs before the file becomes the preset. */
  async function addRevision(document, revision, checkFile = () => {}) {
    const entry = createEntry(document, {id: document.metadata.id, revision});
    await directory.addFile(getFileName(entry), async path => {
      await presetFiles.writeFile(path, document);
      await checkFile(path);
    });
    addWrittenEntry(entry);
    return entry;
  }

  /** Resolves once the revision would survive a power failure. */
  async function saveRevision(document, revision, beforeCommit = () => {}) {
    const {id} = document.metadata;
    const entry = await addRevision(document, revision, async path => {
      // Only a file that opens may become the preset.
      await presetFiles.readHeader(path).catch(cause => {
        throw new Error(`Written preset is unreadable: ${path}`, {cause});
      });
      // Otherwise the new name could reach the disk before the contents.
      await audioEngine.flushFile(path);
      // Checked last, since writing a long sample takes a while.
      if (revision > 1 && (await listRevisions(id))[0]?.revision >= revision) {
        throw new RevisionConflictError();
      }
      beforeCommit();
    });
    await audioEngine.flushFile(directory.getPath(getFileName(entry)));
    return entry;
  }

  function createPreset(fields, patch, beforeCommit) {
    const createdAt = getTimestamp();
    const metadata = {
      ...normalizeMetadata(fields),
      id: createId(),
      createdAt,
      updatedAt: createdAt,
    };
    return saveRevision({metadata, patch}, 1, beforeCommit);
  }

  /** `preset` is the entry to replace, with any changed fields. */
  function updatePreset(preset, patch, beforeCommit) {
    const metadata = {
      ...normalizeMetadata(preset),
      id: preset.id,
      createdAt: preset.createdAt,
      updatedAt: getTimestamp(),
    };
    return saveRevision({metadata, patch}, preset.revision + 1, beforeCommit);
  }

  async function findLatestEntry(preset) {
    if (await directory.hasFile(getFileName(preset))) {
      return preset;
    }
    const entry = (await reconcile()).presets.find(({id}) => id === preset.id);
    if (!entry) {
      throw new UserError(`“${preset.name}” no longer exists`);
    }
    return entry;
  }

  /** Returns the patch of the preset's latest revision, without reading its sample. */
  async function readPatch(preset) {
    const entry = await findLatestEntry(preset);
    const path = directory.getPath(getFileName(entry));
    const {patch} = await presetFiles.readHeader(path);
    return {...patch, preset: entry};
  }

  async function updateMetadata(preset, fields, beforeCommit) {
    const patch = await readPatch(preset);
    return updatePreset({...patch.preset, ...fields}, patch, beforeCommit);
  }

  async function deletePreset({id, revision}) {
    const newestEntry = (await reconcile()).presets.find(
      entry => entry.id === id,
    );
    if (newestEntry?.revision > revision) {
      throw new RevisionConflictError();
    }
    const files = await listRevisions(id);
    // Oldest first, so that an interruption cannot bring an old revision back.
    // A newer file that cannot be read is kept.
    for (const file of files.reverse()) {
      if (file.revision <= revision) {
        await directory.removeFile(file.name);
      }
    }
  }

  /**
   * Returns `addDocument(document, fallbackName)`, which stores a document
   * under an id and a name that no preset has. It replaces nothing and its
   * source remains, so it is not flushed.
   */
  async function startImport() {
    const allocateName = createNameAllocator((await reconcile()).presets);
    const usedIds = new Set((await directory.listFiles()).map(({id}) => id));
    return async function addDocument({metadata, patch}, fallbackName) {
      const {name} = normalizeMetadata({
        ...metadata,
        name: metadata.name || fallbackName,
      });
      const isIdFree = isPresetId(metadata.id) && !usedIds.has(metadata.id);
      const uniqueMetadata = {
        ...metadata,
        id: isIdFree ? metadata.id : createId(),
        name: allocateName(name || UNTITLED_NAME),
        createdAt: metadata.createdAt ?? getTimestamp(),
        updatedAt: metadata.updatedAt ?? getTimestamp(),
      };
      const entry = await addRevision({metadata: uniqueMetadata, patch}, 1);
      usedIds.add(entry.id);
      return entry;
    };
  }

  return {
    reconcile,
    createPreset,
    updatePreset,
    updateMetadata,
    readPatch,
    deletePreset,
    startImport,
    getFilePath: directory.getPath,
    removeFile: directory.removeFile,
  };
}
