import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../../hooks/useServices';
import {
  EMPTY_OVERVIEW,
  SECTION_SECONDS,
  addFailure,
  addSection,
  clampStart,
  findNextIndex,
} from './overview';

/**
 * Measures the file one section at a time, until it is done or unmounted, and
 * holds the start of the chosen 60 s.
 */
export function useOverview(path) {
  const {reader} = useServices().sampleLibrary;
  const [overview, setOverview] = useState(EMPTY_OVERVIEW);
  const [chosenSeconds, setChosenSeconds] = useState(0);
  // Clamped here too, since the length may shrink from its estimate.
  const startSeconds = clampStart(overview, chosenSeconds);

  const getNextIndex = useEffectEvent(() =>
    findNextIndex(overview, startSeconds),
  );
  useEffect(() => {
    const index = getNextIndex();
    if (index !== null) {
      reader.measureSection(path, index * SECTION_SECONDS).then(
        section => setOverview(addSection(overview, index, section)),
        () => setOverview(addFailure(overview, index)),
      );
    }
  }, [reader, path, overview]);

  return {
    overview,
    startSeconds,
    setStartSeconds: seconds => setChosenSeconds(clampStart(overview, seconds)),
    isComplete: findNextIndex(overview, startSeconds) === null,
  };
}
