import {useCallback, useState} from 'react';
import {useListen} from '../../../hooks/useListen';
import {useServices} from '../../../hooks/useServices';

/** Returns useListen's result, and `originSeconds`: the playback's time at the section's start. */
export function useSectionPlayback(path, startSeconds) {
  const {reader} = useServices().sampleLibrary;
  const [originSeconds, setOriginSeconds] = useState(0);
  const playAudition = useCallback(
    source =>
      reader.playSection(source.path, source.startSeconds, setOriginSeconds),
    [reader],
  );
  return {...useListen({path, startSeconds, playAudition}), originSeconds};
}
