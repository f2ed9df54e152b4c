const SAMPLE_RATE = 48000;
const STEP_SECONDS = 0.25;

/** Returns a 120 BPM loop at 48 kHz: kick and snare on the beats, a hat between them. */
export function createDrumLoop(seconds) {
  let seed = 1;
  const getNoise = () => {
    seed = (seed * 16807) % 2147483647;
    return seed / 2 ** 30 - 1;
  };
  const getHat = time => 0.3 * getNoise() * Math.exp(-80 * time);
  const steps = [
    time => 0.9 * Math.sin(2 * Math.PI * 60 * time) * Math.exp(-30 * time),
    getHat,
    time => 0.7 * getNoise() * Math.exp(-30 * time),
    getHat,
  ];
  return Float32Array.from({length: seconds * SAMPLE_RATE}, (_, frame) => {
    const time = frame / SAMPLE_RATE;
    const stepIndex = Math.floor(time / STEP_SECONDS);
    return steps[stepIndex % steps.length](time % STEP_SECONDS);
  });
}
