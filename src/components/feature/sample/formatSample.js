import {findParameter} from '../../../constants/parameters';
import {formatValue} from '../../../utils/formatValue';
import {formatNoteName} from '../../../utils/noteName';

const CHANNEL_NAMES = {1: 'mono', 2: 'stereo'};

export function formatSampleLength({frames, sampleRate}) {
  const seconds = frames / sampleRate;
  return `${seconds.toFixed(seconds < 1 ? 2 : 1)} s`;
}

/** Returns text such as "8.4 s · 48 kHz · stereo". */
export function formatSampleDetails({frames, sampleRate, channels}) {
  return [
    formatSampleLength({frames, sampleRate}),
    `${Number((sampleRate / 1000).toFixed(1))} kHz`,
    CHANNEL_NAMES[channels] ?? `${channels} channels`,
  ].join(' · ');
}

const formatKind = kind => formatValue(findParameter('sampleKind'), kind);

function formatKindDetail(kind, {beatCount, retune, rootNote}) {
  switch (kind) {
    case 'loop':
      return beatCount === 1 ? '1 beat' : `${beatCount} beats`;
    case 'texture':
      return null;
    default:
      return kind === 'voice' && retune === 1
        ? 'in tune'
        : formatNoteName(rootNote);
  }
}

/** Returns text such as "Voice · in tune", "Note · A3" or "Loop · 8 beats". */
export function formatFinding(kind, params) {
  return [formatKind(kind), formatKindDetail(kind, params)]
    .filter(Boolean)
    .join(' · ');
}
