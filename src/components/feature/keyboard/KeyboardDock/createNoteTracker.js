import {LIMITS} from '../../../../constants/limits';

/**
 * Turns touches into notes. A note sounds while any touch is on it, or while
 * Hold has latched it. `onTouchedNotesChange` receives the touched notes.
 */
export function createNoteTracker({noteOn, noteOff, onTouchedNotesChange}) {
  // By touch id: `{note, isMuted}`. A touch that unlatches its key is muted.
  const touches = new Map();
  const latchedNotes = new Set();
  let soundingNotes = [];
  let isHoldOn = false;

  function updateNotes(velocity) {
    const touchedNotes = [...touches.values()]
      .filter(touch => !touch.isMuted)
      .map(touch => touch.note);
    const previousNotes = soundingNotes;
    soundingNotes = [...new Set([...latchedNotes, ...touchedNotes])];
    previousNotes
      .filter(note => !soundingNotes.includes(note))
      .forEach(note => noteOff(note));
    soundingNotes
      .filter(note => !previousNotes.includes(note))
      .forEach(note => noteOn(note, velocity));
    onTouchedNotesChange(touchedNotes);
  }

  function latchNote(note) {
    latchedNotes.add(note);
    // The engine has stolen the oldest note's voice by now.
    if (latchedNotes.size > LIMITS.voiceCount) {
      latchedNotes.delete([...latchedNotes][0]);
    }
  }

  return {
    startTouch(id, note, velocity) {
      touches.set(id, {note, isMuted: latchedNotes.delete(note)});
      updateNotes(velocity);
    },
    /** Ignores a touch that has ended or was cancelled. */
    moveTouch(id, note, velocity) {
      if (touches.has(id) && touches.get(id).note !== note) {
        touches.set(id, {note, isMuted: false});
        updateNotes(velocity);
      }
    },
    endTouch(id) {
      const touch = touches.get(id);
      if (isHoldOn && touch && !touch.isMuted) {
        latchNote(touch.note);
      }
      touches.delete(id);
      updateNotes();
    },
    /** Releases the touched notes without latching them. */
    cancelTouches(ids = [...touches.keys()]) {
      ids.forEach(id => touches.delete(id));
      updateNotes();
    },
    setHold(isOn) {
      isHoldOn = isOn;
      if (!isOn) {
        latchedNotes.clear();
        updateNotes();
      }
    },
    releaseAllNotes() {
      touches.clear();
      latchedNotes.clear();
      updateNotes();
    },
  };
}
