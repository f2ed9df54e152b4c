// The counterpart of native/binding/StatusMessages.cpp. Object literals are
// evaluated from top to bottom, so their order is the message's order.
import {PARAMETERS} from '../../constants/parameters';
import {createMessageReader} from './messageReader';
import {decodeValue, roundToShortestFloat32} from './values';

/** Reads (address, number) pairs into an object keyed by parameter path. */
function readValuesByPath(reader, convertNumber) {
  const entries = reader.readList(() => {
    const definition = PARAMETERS[reader.readNumber()];
    return [definition.path, convertNumber(definition, reader.readNumber())];
  });
  return Object.fromEntries(entries);
}

export function decodeStatus(message) {
  const reader = createMessageReader(message);
  const {readBoolean, readList, readNumber} = reader;
  return {
    load: readNumber(),
    peakLoad: readNumber(),
    outputPeak: readList(),
    voices: readList(() => ({
      note: readNumber(),
      channel: readNumber(),
      grainCount: readNumber(),
      isReleased: readBoolean(),
    })),
    modulatedPositions: readValuesByPath(reader, (_, position) => position),
    envelopePositions: readList(),
    lfoPhases: readList(),
    sampleHoldValue: readNumber(),
    playPosition: readNumber(),
    lastController: {number: readNumber(), eventCount: readNumber()},
  };
}

export function decodeHostParameters(message) {
  return readValuesByPath(createMessageReader(message), decodeValue);
}

function readRoot({readBoolean, readNumber}) {
  const root = {
    note: readNumber(),
    cents: roundToShortestFloat32(readNumber()),
  };
  return readBoolean() ? root : null;
}

export function decodeSampleDescription(message) {
  const reader = createMessageReader(message);
  const {readList, readNumber, readString} = reader;
  return {
    format: readString(),
    sha256: readString(),
    rate: readNumber(),
    channels: readNumber(),
    frames: readNumber(),
    rms: readList(),
    peaks: readList(),
    audiblePosition: roundToShortestFloat32(readNumber()),
    root: readRoot(reader),
  };
}
