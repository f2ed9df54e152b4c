const DEVICE_PORT_COUNT = 16;

/** Routes each Web MIDI input to its own port of the engine. */
export function createWebMidiInputs({runEngineCommand, emitEvent}) {
  const inputIdsByPort = [];
  let disabledIds = [];
  let midiAccess = null;
  let accessRequest = null;

  const listConnectedInputs = () =>
    [...(midiAccess?.inputs.values() ?? [])].filter(
      input => input.state === 'connected',
    );

  function routeInputs() {
    const inputs = listConnectedInputs().filter(
      input => !disabledIds.includes(input.id),
    );
    for (let port = 1; port <= DEVICE_PORT_COUNT; port++) {
      const id = inputIdsByPort[port];
      if (id && !inputs.some(input => input.id === id)) {
        runEngineCommand('closeMidiPort', {numbers: [port]});
        inputIdsByPort[port] = undefined;
      }
      inputIdsByPort[port] ??= inputs.find(
        input => !inputIdsByPort.includes(input.id),
      )?.id;
    }
    inputs.forEach(input => (input.onmidimessage = forwardMessage));
  }

  function forwardMessage({target, data}) {
    const port = inputIdsByPort.indexOf(target.id);
    if (port !== -1) {
      runEngineCommand('sendDeviceMidi', {numbers: [port], bytes: data});
    }
  }

  function handleChange() {
    routeInputs();
    emitEvent({type: 'midiInputsChanged'});
  }

  function requestAccess() {
    accessRequest ??= navigator.requestMIDIAccess().then(
      access => {
        midiAccess = access;
        midiAccess.onstatechange = handleChange;
        handleChange();
      },
      // The permission then stays 'denied', which Settings explains.
      () => {},
    );
  }

  const isSupported = 'requestMIDIAccess' in navigator;
  // The browser prompts only when Settings first lists the inputs.
  if (isSupported) {
    navigator.permissions
      .query({name: 'midi'})
      .then(({state}) => state === 'granted' && requestAccess());
  }

  return {
    async getMidiInputs() {
      if (!isSupported) {
        return {permission: 'unsupported', inputs: []};
      }
      requestAccess();
      return {
        permission: midiAccess ? 'granted' : 'denied',
        inputs: listConnectedInputs().map(({id, name}) => ({
          id,
          name,
          isEnabled: !disabledIds.includes(id),
        })),
      };
    },
    setDisabledMidiInputs(ids) {
      disabledIds = ids;
      routeInputs();
    },
  };
}
