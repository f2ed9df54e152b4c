export const STORAGE_ADVICE = 'Free some space on this device, then try again.';

export const PICKER_FAILURE = {
  message: "Can't read this file",
  detail: 'It may not be downloaded yet, or this device may be full.',
};
