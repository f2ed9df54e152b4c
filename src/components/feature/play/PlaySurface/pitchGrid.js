import {getOctaveNote} from '../../../../utils/noteName';
import {clamp} from '../../../../utils/parameterScale';

const MAX_OCTAVE_COUNT = 2;
const MIN_ROW_COUNT = 3;
const HIGHEST_NOTE = 127;

function listRowNotes({semitones, tonicPitchClass}, lowestOctave, maxRowCount) {
  const rowCount = clamp(
    maxRowCount,
    MIN_ROW_COUNT,
    MAX_OCTAVE_COUNT * semitones.length + 1,
  );
  return Array.from({length: rowCount}, (_, row) => {
    const octave = lowestOctave + Math.floor(row / semitones.length);
    const interval = tonicPitchClass + semitones[row % semitones.length];
    return getOctaveNote(octave) + interval;
  }).filter(note => note <= HIGHEST_NOTE);
}

/**
 * Maps between heights on the surface, rows and notes. A row is a number from
 * 0 at the bottom, and whole at a row's centre; between centres, both rows and
 * notes are fractional.
 */
export function createPitchGrid({scale, lowestOctave, height, minRowHeight}) {
  const maxRowCount = Math.floor(height / minRowHeight);
  const notes = listRowNotes(scale, lowestOctave, maxRowCount);
  const lastRow = notes.length - 1;
  const rowHeight = height / notes.length;
  return {
    notes,
    rowHeight,
    getRowAt: y => (height - y) / rowHeight - 0.5,
    getY: row => height - (row + 0.5) * rowHeight,
    /** A row beyond the surface has the nearest row's note. */
    getNote(row) {
      const lowerRow = clamp(Math.floor(row), 0, lastRow - 1);
      const fraction = clamp(row - lowerRow, 0, 1);
      const interval = notes[lowerRow + 1] - notes[lowerRow];
      return notes[lowerRow] + fraction * interval;
    },
    /** A note beyond the surface is in the nearest row. */
    getRowOfNote(note) {
      const notesBelow = notes.filter(rowNote => rowNote <= note);
      const lowerRow = clamp(notesBelow.length - 1, 0, lastRow - 1);
      const interval = notes[lowerRow + 1] - notes[lowerRow];
      return lowerRow + clamp((note - notes[lowerRow]) / interval, 0, 1);
    },
  };
}
