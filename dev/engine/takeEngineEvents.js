/** Returns the native events for what the host and MIDI changed since the last call. */
export function takeEngineEvents(wasm) {
  const events = [];
  const message = wasm.runEngineCommand('takeHostParameterChanges');
  const [changeCount] = message.numbers;
  if (changeCount > 0) {
    events.push({type: 'hostParameters', message});
  }
  for (const flag of wasm.runEngineCommand('takeMpeConfiguration').numbers) {
    events.push({type: 'mpeConfigured', isEnabled: flag !== 0});
  }
  return events;
}
