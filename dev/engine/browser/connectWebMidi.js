/**
 * Reports Web MIDI's inputs to the instrument, as a phone's shell does. Returns
 * a function that asks for access, at which the browser prompts.
 */
export function connectWebMidi(runCommand) {
  if (!('requestMIDIAccess' in navigator)) {
    return () => {};
  }
  let accessRequest = null;

  function updateInput(input) {
    const {id, name, state} = input;
    if (state === 'connected') {
      runCommand('addMidiInput', [id, name ?? '']);
      input.onmidimessage = ({data}) =>
        runCommand('receiveMidi', [id, Array.from(data)]);
    } else {
      runCommand('removeMidiInput', [id]);
    }
  }

  function connectInputs(access) {
    runCommand('setMidiPermission', [true]);
    access.inputs.forEach(updateInput);
    access.onstatechange = ({port}) =>
      port.type === 'input' && updateInput(port);
  }

  function requestAccess() {
    // After a refusal the permission stays denied, which Settings explains.
    accessRequest ??= navigator
      .requestMIDIAccess()
      .then(connectInputs, () => {});
  }

  runCommand('setMidiPermission', [false]);
  navigator.permissions
    .query({name: 'midi'})
    .then(({state}) => state === 'granted' && requestAccess());
  return requestAccess;
}
