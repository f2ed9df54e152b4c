/**
 * What a plug-in host does to an instance, and the delivery of its events.
 * `runCommand(name, args)` may return a promise.
 */
export function createHost(runCommand) {
  let listener = null;
  let viewChanges = {};

  function emitEvent(event) {
    if (event.type === 'viewParameters') {
      Object.assign(viewChanges, event.values);
    } else {
      listener?.(event);
    }
  }

  /** `event` is `{midi: bytes}`, `{path, value}` or `{transport}`. */
  function queueEvent({midi, path, value, transport}, frameOffset) {
    if (midi) {
      runCommand('queueMidi', [Array.from(midi), frameOffset]);
    } else if (transport) {
      const stopped = {tempoBpm: 0, beatPosition: 0, isPlaying: false};
      runCommand('queueTransport', [{...stopped, ...transport}, frameOffset]);
    } else {
      runCommand('queueParameter', [path, value, frameOffset]);
    }
  }

  return {
    emitEvent,
    queueEvent,
    setListener(newListener) {
      listener = newListener;
    },
    calls: {
      /** Applies `{tempoBpm, beatPosition, isPlaying}` at the next rendered frame. */
      setTransport: transport => queueEvent({transport}, 0),
      setHostParameter(path, value) {
        runCommand('setHostParameter', [path, value]);
      },
      /** Returns the values, by path, that the view edited since the last call. */
      takeViewParameterChanges() {
        const changes = viewChanges;
        viewChanges = {};
        return changes;
      },
      saveState: async () => (await runCommand('saveState')).bytes,
    },
  };
}
