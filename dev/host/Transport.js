import {useEffect, useRef, useState} from 'react';
import {ENGINE_SETTINGS} from '../../src/constants/parameters';

const BEATS_PER_BAR = 4;
const DISPLAY_INTERVAL_MS = 50;
const {min: MIN_TEMPO, max: MAX_TEMPO} = ENGINE_SETTINGS.tempoBpm;

function formatPosition(beat) {
  return `${Math.floor(beat / BEATS_PER_BAR) + 1} . ${(beat % BEATS_PER_BAR) + 1}`;
}

/** Sends tempo and position to every instance. Stop returns to the first bar. */
export function Transport({audioContext, instances, tempoBpm, onTempoChange}) {
  const [isPlaying, setIsPlaying] = useState(false);
  const [displayedBeat, setDisplayedBeat] = useState(0);
  const carriedPositionRef = useRef(0);

  useEffect(() => {
    const startTime = audioContext.currentTime;
    const beatPosition = isPlaying ? carriedPositionRef.current : 0;
    const beatsPerSecond = isPlaying ? tempoBpm / 60 : 0;
    const getPosition = () =>
      beatPosition + (audioContext.currentTime - startTime) * beatsPerSecond;

    instances.forEach(({audioEngine}) =>
      audioEngine.setTransport({tempoBpm, beatPosition, isPlaying}),
    );
    const timer = setInterval(
      () => setDisplayedBeat(Math.floor(getPosition())),
      DISPLAY_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      carriedPositionRef.current = getPosition();
    };
  }, [audioContext, instances, isPlaying, tempoBpm]);

  return (
    <>
      <button aria-pressed={isPlaying} onClick={() => setIsPlaying(!isPlaying)}>
        Play
      </button>
      <output className="position" aria-label="Bar and beat" aria-live="off">
        {formatPosition(displayedBeat)}
      </output>
      <label>
        Host tempo
        <input
          type="number"
          required
          min={MIN_TEMPO}
          max={MAX_TEMPO}
          defaultValue={tempoBpm}
          onChange={({target}) =>
            target.validity.valid && onTempoChange(target.valueAsNumber)
          }
        />
      </label>
    </>
  );
}
