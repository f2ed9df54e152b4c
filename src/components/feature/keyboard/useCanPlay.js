import {useSelector} from 'react-redux';
import {selectAudioState} from '../../../stores/selectors';

/** False while the audio has failed or is interrupted. */
export function useCanPlay() {
  return ['running', 'starting'].includes(useSelector(selectAudioState));
}
