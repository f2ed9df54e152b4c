import {findParameter} from '../../src/constants/parameters';
import {encodeParam} from '../../src/services/audioEngine/patchMessages';

const MAX_MIDI_BYTES_PER_EVENT = 3;

/** Returns `[address, number]` for a parameter that a host can automate. */
export function encodeHostParameter(path, value) {
  const numbers = encodeParam(path, value);
  const {address} = findParameter(path);
  if (address === undefined) {
    throw new RangeError(`${path} is not a host parameter`);
  }
  return [address, ...numbers];
}

function encodeMidi(bytes, frameOffset) {
  const messages = [];
  for (let start = 0; start < bytes.length; start += MAX_MIDI_BYTES_PER_EVENT) {
    const chunk = bytes.slice(start, start + MAX_MIDI_BYTES_PER_EVENT);
    messages.push({
      strings: ['midi'],
      numbers: [frameOffset, chunk.length, ...chunk],
    });
  }
  return messages;
}

/**
 * Returns the `queueEvent` messages for one host event: `{midi: bytes}`,
 * `{path, value}` or `{transport: {tempoBpm, beatPosition, isPlaying}}`.
 */
export function encodeRenderEvent({midi, path, value, transport}, frameOffset) {
  if (midi) {
    return encodeMidi(midi, frameOffset);
  }
  if (transport) {
    const {tempoBpm = 0, beatPosition = 0, isPlaying = false} = transport;
    const numbers = [frameOffset, tempoBpm, beatPosition, Number(isPlaying)];
    return [{strings: ['transport'], numbers}];
  }
  const numbers = [frameOffset, ...encodeHostParameter(path, value)];
  return [{strings: ['parameter'], numbers}];
}
