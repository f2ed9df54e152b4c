import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** Returns the engine's current `{permission, inputs}`, or null at first. */
export function useMidiInputs() {
  const {audioEngine} = useServices();
  const [midiInputs, setMidiInputs] = useState(null);
  useEffect(() => {
    const readInputs = () => audioEngine.getMidiInputs().then(setMidiInputs);
    readInputs();
    return audioEngine.addListener(event => {
      if (event.type === 'midiInputsChanged') {
        readInputs();
      }
    });
  }, [audioEngine]);
  return midiInputs;
}
