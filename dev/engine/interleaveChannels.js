export function interleaveChannels({left, right}) {
  const samples = new Float32Array(2 * left.length);
  for (let frame = 0; frame < left.length; frame++) {
    samples[2 * frame] = left[frame];
    samples[2 * frame + 1] = right[frame];
  }
  return samples;
}
