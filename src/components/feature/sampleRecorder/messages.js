import HardDrive from 'lucide-react-native/icons/hard-drive';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {STORAGE_ADVICE} from '../../../constants/messages';

const PERMISSION_MESSAGES = {
  undetermined: {
    icon: Mic,
    title: 'Sirocco will ask for the microphone',
    detail:
      'It listens only while this sheet is open, and what you record stays on this device.',
  },
  denied: {
    icon: MicOff,
    title: "Sirocco can't use the microphone",
    detail: "Allow it in this device's settings, then come back.",
    action: 'openSettings',
  },
};

const INPUT_MESSAGES = {
  unavailable: {
    icon: MicOff,
    title: 'No microphone found',
    detail: 'Connect one, or close any app using it.',
    action: 'retry',
  },
  interrupted: {
    icon: PhoneCall,
    title: 'The microphone is busy',
    detail: 'A call or another app is using it.',
    action: 'retry',
  },
};

const FAILURE_MESSAGES = {
  silent: {
    icon: VolumeX,
    title: 'Nothing was heard',
    detail: 'Move closer to the sound and try again.',
  },
  interrupted: {
    icon: PhoneCall,
    title: 'Recording was interrupted',
    detail: 'Nothing had been heard yet.',
  },
  writeFailed: {
    icon: HardDrive,
    title: 'This device is full',
    detail: STORAGE_ADVICE,
  },
};

/**
 * Returns `{icon, title, detail, action}` to show instead of the waveform, or
 * undefined. An `action` ('openSettings', 'retry' or 'load') replaces Start.
 */
export function getRecorderMessage({permission, failure}, inputState) {
  if (failure?.recording) {
    const {title, durationSeconds} = failure.recording;
    return {
      ...FAILURE_MESSAGES[failure.reason],
      detail: `The first ${durationSeconds.toFixed(1)} s are saved as “${title}”.`,
      action: 'load',
    };
  }
  return (
    PERMISSION_MESSAGES[permission] ??
    INPUT_MESSAGES[inputState] ??
    FAILURE_MESSAGES[failure?.reason]
  );
}

export function getRecorderHint({isClipping, isSilent}) {
  if (isClipping) {
    return {text: 'Too loud. Move away from the sound.', tone: 'danger'};
  }
  return isSilent
    ? {
        text: 'No sound. Is the mic covered or muted?',
        tone: 'textActive',
      }
    : {
        text: 'Sing, speak or point the mic at anything.',
        tone: 'textSecondary',
      };
}
