import {createSine, createWavBytes} from '../engine/harness/signals';

/** Writes a WAV file of `seconds`, at a rate that keeps it small. */
export function writeToneFile(fileSystem, path, seconds = 2) {
  const format = {seconds, sampleRate: 8000};
  const bytes = createWavBytes(createSine(440, format), format);
  return fileSystem.writeBytes(path, bytes);
}
