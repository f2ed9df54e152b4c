import {useRef, useState} from 'react';
import {useEngineStatusListener} from '../../../../hooks/useEngineStatus';

// Grain counts change on every poll: faster than this they are unreadable.
const POLLS_PER_COUNT_UPDATE = 8;

function hasSameFields(voices, otherVoices, fields) {
  return (
    voices.length === otherVoices.length &&
    voices.every((voice, index) =>
      fields.every(field => voice[field] === otherVoices[index][field]),
    )
  );
}

/** Follows notes at once, and their grain counts about four times a second. */
export function useVoices() {
  const [voices, setVoices] = useState([]);
  const pollCount = useRef(0);
  useEngineStatusListener(status => {
    pollCount.current += 1;
    const fields = ['note', 'isReleased'];
    if (pollCount.current % POLLS_PER_COUNT_UPDATE === 0) {
      fields.push('grainCount');
    }
    if (!hasSameFields(voices, status.voices, fields)) {
      setVoices(status.voices);
    }
  });
  return voices;
}
