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
