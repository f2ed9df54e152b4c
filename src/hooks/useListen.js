import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {errorShown} from '../stores/slices/notice';
import {useIsAppActive} from './useIsAppActive';
import {useServices} from './useServices';

/**
 * Plays a file, or its part between two times, unprocessed. One sound plays at a
 * time. It stops with the component, with a change of the arguments, and in the
 * background. While it plays, the status has its time as `auditionSeconds`.
 * An optional, stable `playAudition` replaces the engine's.
 */
export function useListen({
  path,
  startSeconds,
  endSeconds,
  isEnabled = true,
  ...options
}) {
  const dispatch = useDispatch();
  const {audioEngine} = useServices();
  const {playAudition = audioEngine.playAudition} = options;
  const canPlay = useIsAppActive() && isEnabled;
  const source = JSON.stringify([path, startSeconds, endSeconds]);
  const [playingSource, setPlayingSource] = useState(null);
  if (playingSource !== null && (playingSource !== source || !canPlay)) {
    setPlayingSource(null);
  }
  const isPlaying = playingSource === source;

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    let isCurrent = true;
    const playback = playAudition({path, startSeconds, endSeconds});
    playback.finished
      // Once it is stopped, its file may be removed under a read.
      .catch(
        error =>
          isCurrent &&
          dispatch(errorShown(error, {message: "Can't play this sound"})),
      )
      .then(() => isCurrent && setPlayingSource(null));
    return () => {
      isCurrent = false;
      playback.stop();
    };
  }, [playAudition, dispatch, isPlaying, path, startSeconds, endSeconds]);

  return {isPlaying, toggle: () => setPlayingSource(isPlaying ? null : source)};
}
