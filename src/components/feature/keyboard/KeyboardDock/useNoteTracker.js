import {useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useServices} from '../../../../hooks/useServices';
import {createNoteTracker} from './createNoteTracker';
import {KEYBOARD_CHANNEL, RELEASE_VELOCITY} from '../midiMessages';

/** Returns a `tracker` that plays the engine, and its shared `touchedNotes`. */
export function useNoteTracker(isEnabled) {
  const {audioEngine} = useServices();
  const touchedNotes = useSharedValue([]);
  const tracker = useMemo(
    () =>
      createNoteTracker({
        noteOn: (note, velocity) =>
          audioEngine.noteOn(note, KEYBOARD_CHANNEL, velocity),
        noteOff: note =>
          audioEngine.noteOff(note, KEYBOARD_CHANNEL, RELEASE_VELOCITY),
        onTouchedNotesChange: notes => touchedNotes.set(notes),
      }),
    [audioEngine, touchedNotes],
  );
  // No note outlives the audio, or a plug-in's view.
  useEffect(() => tracker.releaseAllNotes, [isEnabled, tracker]);
  return {tracker, touchedNotes};
}
