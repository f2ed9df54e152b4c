import {LIMITS} from '../../src/constants/limits';

const NEW_VOICE = {
  channel: 1,
  touchId: null,
  position: null,
  grainCount: 4,
  isReleased: false,
  isLatched: false,
};

/** The engine's playing calls, in poly mode and with no release time. */
export function createFakeVoices(state) {
  const updateStatus = fields => {
    state.status = {...state.status, ...fields};
  };
  const removeVoices = isMatch =>
    updateStatus({
      voices: state.status.voices.filter(voice => !isMatch(voice)),
    });
  const updateVoices = (isMatch, fields) =>
    updateStatus({
      voices: state.status.voices.map(voice =>
        isMatch(voice) ? {...voice, ...fields} : voice,
      ),
    });
  const addVoice = fields =>
    updateStatus({
      voices: [...state.status.voices, {...NEW_VOICE, ...fields}].slice(
        -LIMITS.voiceCount,
      ),
    });
  const releaseKey = isMatch =>
    state.status.isHoldOn
      ? updateVoices(isMatch, {isLatched: true})
      : removeVoices(isMatch);

  const matchTouch = id => voice => voice.touchId === id;
  const matchMidiKey = (note, channel) => voice =>
    voice.touchId === null && voice.note === note && voice.channel === channel;

  return {
    noteOn(note, channel) {
      removeVoices(matchMidiKey(note, channel));
      addVoice({note, channel});
    },
    noteOff: (note, channel) => releaseKey(matchMidiKey(note, channel)),
    startTouch(id, {note, position = null}) {
      if (state.status.voices.some(matchTouch(id))) {
        updateVoices(matchTouch(id), {note, position, isLatched: false});
      } else {
        addVoice({touchId: id, note, position});
      }
    },
    moveTouch: (id, {note, position = null}) =>
      updateVoices(matchTouch(id), {note, position}),
    endTouch: id => releaseKey(matchTouch(id)),
    cancelTouch: id => removeVoices(matchTouch(id)),
    setHold(isHoldOn) {
      updateStatus({isHoldOn});
      removeVoices(voice => voice.isLatched && !isHoldOn);
    },
    setPitchWheel() {},
    setModWheel: modWheel => updateStatus({modWheel}),
    panic: () => updateStatus({voices: [], modWheel: 0}),
  };
}
