import {useRef, useState} from 'react';
import {useEngineStatusListener} from '../../../../hooks/useEngineStatus';

// Grain counts, and a gliding note, change on every poll: too fast to read.
const POLLS_PER_COUNT_UPDATE = 8;

function hasSameFields(voices, otherVoices, fields) {
  return (
    voices.length === otherVoices.length &&
    voices.every((voice, index) =>
      fields.every(field => voice[field] === otherVoices[index][field]),
    )
  );
}

/** Follows voices at once, and their notes and grain counts four times a second. */
export function useVoices() {
  const [voices, setVoices] = useState([]);
  const pollCount = useRef(0);
  useEngineStatusListener(status => {
    pollCount.current += 1;
    const fields = ['isReleased'];
    if (pollCount.current % POLLS_PER_COUNT_UPDATE === 0) {
      fields.push('note', 'grainCount');
    }
    if (!hasSameFields(voices, status.voices, fields)) {
      setVoices(status.voices);
    }
  });
  return voices;
}
