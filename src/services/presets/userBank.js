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
 * `reconcile` removes the revision before it.
 */
export function createUserBank(services) {
  const {fileSystem, presetFiles, sampleLibrary} = services;
  const directory = createPresetDirectory(fileSystem);
  const {reconcile, addWrittenEntry} = createPresetIndex({
    ...services,
    directory,
  });

  async function listRevisions(id) {
    return (await directory.listFiles()).filter(file => file.id === id);
  }

  async function writeRevision({metadata, patch}, revision) {
    const {id} = metadata;
    const entry = createEntry({metadata, patch}, {id, revision});
    await directory.addFile(getFileName(entry), async path => {
      await presetFiles.writeFile(path, {metadata, patch});
      // Only a file that opens may become the preset.
      await presetFiles.readHeader(path).catch(cause => {
        throw new Error(`Written preset is unreadable: ${path}`, {cause});
      });
      // Checked last, since writing a long sample takes a while.
      if (revision > 1 && (await listRevisions(id))[0]?.revision >= revision) {
        throw new RevisionConflictError();
      }
    });
    addWrittenEntry(entry);
    return entry;
  }

  function createPreset(fields, patch) {
    const createdAt = getTimestamp();
    const metadata = {
      ...normalizeMetadata(fields),
      id: createId(),
      createdAt,
      updatedAt: createdAt,
    };
    return writeRevision({metadata, patch}, 1);
  }

  /** `preset` is the entry that `patch` was loaded from, with any changed fields. */
  function updatePreset(preset, patch) {
    const metadata = {
      ...normalizeMetadata(preset),
      id: preset.id,
      createdAt: preset.createdAt,
      updatedAt: getTimestamp(),
    };
    return writeRevision({metadata, patch}, preset.revision + 1);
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

  /** Returns `{metadata, patch}`, with the patch's sample in the library. */
  async function loadPreset(preset) {
    const metadata = await findLatestEntry(preset);
    const path = directory.getPath(getFileName(metadata));
    const {patch} = await presetFiles.readHeader(path);
    const {sample} = patch;
    // With the sample at hand nothing is written, so a full disk does no harm.
    if (sample && !(await sampleLibrary.hasSample(sample.sha256))) {
      await presetFiles.restoreSample(path, sample);
    }
    return {metadata, patch};
  }

  async function updateMetadata(preset, fields) {
    const {metadata, patch} = await loadPreset(preset);
    return updatePreset({...metadata, ...fields}, patch);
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
   * under an id and a name that no preset has.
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
      const entry = await writeRevision({metadata: uniqueMetadata, patch}, 1);
      usedIds.add(entry.id);
      return entry;
    };
  }

  return {
    reconcile,
    createPreset,
    updatePreset,
    updateMetadata,
    loadPreset,
    deletePreset,
    startImport,
    getFilePath: directory.getPath,
    removeFile: directory.removeFile,
  };
}
