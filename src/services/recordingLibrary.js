import {createFileStem, removeExtension} from '../utils/fileName';

const EXTENSION = '.wav';
const HEADER_RANGE = {length: 36, encoding: 'latin1'};
const BYTE_RATE_FIELD = {offset: 28, length: 4};
const BIT_DEPTH_FIELD = {offset: 34, length: 2};
// A file that lasts less than this holds only its header.
const MIN_DURATION_SECONDS = 0.01;

/** Reads a little-endian field of a Latin-1 `header`; 0 past its end. */
function readUnsigned(header, {offset, length}) {
  return Array.from(header.slice(offset, offset + length)).reduceRight(
    (value, byte) => value * 256 + byte.charCodeAt(0),
    0,
  );
}

/**
 * The user's WAV files: recordings of the output and microphone takes. A
 * recording is `{path, title, size, modifiedAt, durationSeconds, bitDepth}`, and
 * its title is its file's name.
 */
export function createRecordingLibrary({fileSystem}) {
  const directory = `${fileSystem.documentDirectory}/recordings`;
  const getPath = title => `${directory}/${title}${EXTENSION}`;

  async function listFiles() {
    await fileSystem.makeDirectory(directory);
    const files = await fileSystem.listDirectory(directory);
    return files.filter(({name}) => name.endsWith(EXTENSION));
  }

  /** Numbers `baseTitle` above every recording that has it: `Dune 3`. */
  async function createPath(baseTitle) {
    const prefix = `${createFileStem(baseTitle)} `;
    const numbers = (await listFiles())
      .map(({name}) => removeExtension(name))
      .filter(title => title.startsWith(prefix))
      .map(title => title.slice(prefix.length))
      .filter(suffix => /^\d{1,9}$/.test(suffix));
    return getPath(`${prefix}${Math.max(0, ...numbers) + 1}`);
  }

  async function readRecording({name, size, modifiedAt}) {
    const path = `${directory}/${name}`;
    const header = await fileSystem.readText(path, HEADER_RANGE);
    const byteRate = readUnsigned(header, BYTE_RATE_FIELD);
    return {
      path,
      title: removeExtension(name),
      size,
      modifiedAt,
      durationSeconds: byteRate > 0 ? size / byteRate : 0,
      bitDepth: readUnsigned(header, BIT_DEPTH_FIELD),
    };
  }

  /** Newest first. */
  async function listRecordings() {
    const files = await listFiles();
    return Promise.all(
      files
        .sort((file, other) => other.modifiedAt - file.modifiedAt)
        .map(readRecording),
    );
  }

  /**
   * Returns the recording that the engine has finished writing to `path`, or
   * null if no audio reached storage. Removes a file without audio.
   */
  async function finishRecording(path) {
    const files = await listFiles();
    const file = files.find(({name}) => `${directory}/${name}` === path);
    if (!file) {
      return null;
    }
    const recording = await readRecording(file);
    if (recording.durationSeconds < MIN_DURATION_SECONDS) {
      await fileSystem.remove(path);
      return null;
    }
    return recording;
  }

  /** Rejects when another recording has `title`. */
  const renameRecording = ({path}, title) =>
    fileSystem.move(path, getPath(createFileStem(title)));

  return {createPath, listRecordings, finishRecording, renameRecording};
}
