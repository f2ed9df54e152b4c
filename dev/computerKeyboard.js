// The home row is the white keys from C4, and the row above it the black keys.
const KEY_CODES = [...'AWSEDFTGYHUJKOL'].map(letter => `Key${letter}`);
const FIRST_NOTE = 60;
const CHANNEL = 1;
const VELOCITY = 100;

/** Plays notes from the computer's keyboard. */
export function connectComputerKeyboard(audioEngine) {
  const heldCodes = new Set();
  const getNote = code => FIRST_NOTE + KEY_CODES.indexOf(code);

  function releaseKey(code) {
    if (heldCodes.delete(code)) {
      audioEngine.noteOff(getNote(code), CHANNEL, 0);
    }
  }

  window.addEventListener('keydown', ({code, target, ctrlKey, metaKey}) => {
    const isTyping = target instanceof HTMLInputElement || ctrlKey || metaKey;
    if (KEY_CODES.includes(code) && !heldCodes.has(code) && !isTyping) {
      heldCodes.add(code);
      audioEngine.noteOn(getNote(code), CHANNEL, VELOCITY);
    }
  });
  window.addEventListener('keyup', ({code}) => releaseKey(code));
  window.addEventListener('blur', () => heldCodes.forEach(releaseKey));
}
