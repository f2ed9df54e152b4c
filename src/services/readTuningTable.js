import {LIMITS} from '../constants/limits';
import {parseTuningTable} from '../formats/tuning';
import {createId} from '../utils/createId';
import {UserError} from '../utils/UserError';

async function readTuningFile(fileSystem, {path, name}) {
  if ((await fileSystem.getSize(path)) > LIMITS.maxTuningBytes) {
    throw new UserError(
      `Can't read “${name}”`,
      'A tuning file can be at most 1 MB.',
    );
  }
  return {name, text: await fileSystem.readText(path)};
}

/**
 * Reads picked `files` (`{path, name}`) into a table: `{id, name, centsPerNote}`,
 * with `fileName` and `sourceText` for a Scala scale. A lone .kbm file remaps
 * `currentTable`.
 */
export async function readTuningTable(fileSystem, files, currentTable) {
  const textFiles = await Promise.all(
    files.map(file => readTuningFile(fileSystem, file)),
  );
  return {id: createId(), ...parseTuningTable(textFiles, currentTable)};
}
