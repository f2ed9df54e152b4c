import {useListen} from '../../../hooks/useListen';
import {useServices} from '../../../hooks/useServices';
import {useStableCallback} from '../../../hooks/useStableCallback';

/**
 * As useListen, for a patch's `sample`. A file that the library lacks is first
 * taken from `preset` or from the app's bundle.
 */
export function useSampleListen({sample, preset, startSeconds, endSeconds}) {
  const {audioEngine, patchSamples, sampleLibrary} = useServices();
  const playAudition = useStableCallback(source => {
    let playback = null;
    let isStopped = false;
    const finished = patchSamples.getSamplePath({sample, preset}).then(() => {
      playback = isStopped ? null : audioEngine.playAudition(source);
      return playback?.finished;
    });
    return {
      finished,
      stop() {
        isStopped = true;
        playback?.stop();
      },
    };
  });
  const path = sampleLibrary.getPath(sample.sha256);
  return useListen({path, startSeconds, endSeconds, playAudition});
}
