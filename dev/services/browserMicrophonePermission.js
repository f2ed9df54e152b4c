import {UserError} from '../../src/utils/UserError';

const STATUSES = {granted: 'granted', prompt: 'undetermined', denied: 'denied'};

async function getStatus() {
  const {state} = await navigator.permissions.query({name: 'microphone'});
  return STATUSES[state];
}

/** A browser asks only when a stream opens. */
async function requestPermission() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    // Any other error is about the device, and opening the input reports it.
    return error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}

export const browserMicrophonePermission = {
  getStatus,
  request: requestPermission,
  async openSettings() {
    throw new UserError(
      "A page can't open the browser's settings",
      'Allow the microphone from the icon in the address bar.',
    );
  },
};
