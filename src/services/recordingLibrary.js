import {createFileStem, removeExtension} from '../utils/fileName';

const EXTENSION = '.wav';
const BYTE_RATE_FIELD = {position: 28, length: 4, encoding: 'latin1'};

/** Returns local time as `2026-03-09 18.04.55`. */
function formatTimestamp(date) {
  const localTime = date.getTime() - date.getTimezoneOffset() * 60 * 1000;
  const text = new Date(localTime).toISOString();
  return `${text.slice(0, 10)} ${text.slice(11, 19).replace(/:/g, '.')}`;
}

/** The WAV files that the Record button makes. */
export function createRecordingLibrary({fileSystem}) {
  const directory = `${fileSystem.documentDirectory}/recordings`;

  /** Returns a path that no recording has. */
  async function createPath(title) {
    await fileSystem.makeDirectory(directory);
    const stem = `${directory}/${createFileStem(title)} ${formatTimestamp(new Date())}`;
    let path = stem + EXTENSION;
    for (let number = 2; await fileSystem.exists(path); number++) {
      path = `${stem} (${number})${EXTENSION}`;
    }
    return path;
  }

  async function describeRecording({name, size, modifiedAt}) {
    const path = `${directory}/${name}`;
    const bytes = await fileSystem.readText(path, BYTE_RATE_FIELD);
    const byteRate = Array.from(bytes).reduceRight(
      (value, byte) => value * 256 + byte.charCodeAt(0),
      0,
    );
    return {
      path,
      title: removeExtension(name).replace(/ \d{4}-\d\d-\d\d [\d.]{8}/, ''),
      size,
      modifiedAt,
      durationSeconds: byteRate > 0 ? size / byteRate : 0,
    };
  }

  /** Returns `{path, title, size, modifiedAt, durationSeconds}`, newest first. */
  async function listRecordings() {
    await fileSystem.makeDirectory(directory);
    const files = await fileSystem.listDirectory(directory);
    return Promise.all(
      files
        .filter(({name}) => name.endsWith(EXTENSION))
        .sort((file, other) => other.modifiedAt - file.modifiedAt)
        .map(describeRecording),
    );
  }

  return {createPath, listRecordings};
}
