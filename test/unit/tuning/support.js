import {parseTuningTable} from '../../../src/formats/tuning';

/** Parses `{fileName: text or lines}`. */
export function parseFiles(contentsByName, currentTable) {
  const files = Object.entries(contentsByName).map(([name, contents]) => ({
    name,
    text: [contents].flat().join('\n'),
  }));
  return parseTuningTable(files, currentTable);
}

export function getFrequency({centsPerNote}, note) {
  return 440 * 2 ** ((note - 69 + centsPerNote[note] / 100) / 12);
}

export function listNoteEntries(getCents) {
  return Array.from(
    {length: 128},
    (_, note) => `note ${note}=${getCents(note)}`,
  );
}
