import {createRandom, createSignal} from '../../engine/harness/signals';

const {PI, exp, floor, sin} = Math;

// The part of a syllable that is its consonant.
const CONSONANT_RATIO = 0.15;
const MAX_HARMONIC_HZ = 3500;
const FORMANT_WIDTH_HZ = 160;
// The first two formants of "a", "e", "o" and "i".
const VOWELS = [
  [730, 1090],
  [530, 1840],
  [570, 840],
  [300, 2200],
];

/** Rises and falls by half an octave around 130 Hz, and never holds a note. */
const getPitchHz = time => 130 * 2 ** (0.25 * sin(2 * PI * 0.7 * time));

/** Counts about three syllables a second, unevenly: an even rhythm is a loop. */
const getSyllablePosition = time => 3.3 * time + 0.5 * sin(4.1 * time);

function getHarmonicGain(frequencyHz, formantsHz) {
  const getResonance = formantHz =>
    exp(-(((frequencyHz - formantHz) / FORMANT_WIDTH_HZ) ** 2));
  return (
    (100 / frequencyHz) *
    (1 + 3 * (getResonance(formantsHz[0]) + getResonance(formantsHz[1])))
  );
}

/** Returns `seconds` of hissed consonants and gliding vowels at 48 kHz. */
export function createSpeech(seconds) {
  const getRandom = createRandom();
  let cycles = 0;
  return createSignal(
    time => {
      const pitchHz = getPitchHz(time);
      cycles += pitchHz / 48000;
      const position = getSyllablePosition(time);
      const progress =
        ((position % 1) - CONSONANT_RATIO) / (1 - CONSONANT_RATIO);
      if (progress < 0) {
        return 0.01 * (2 * getRandom() - 1);
      }
      const vowel = VOWELS[floor(position) % VOWELS.length];
      let sum = 0;
      for (let order = 1; order * pitchHz < MAX_HARMONIC_HZ; order++) {
        sum +=
          getHarmonicGain(order * pitchHz, vowel) *
          sin(2 * PI * order * cycles);
      }
      return 0.08 * sum * sin(PI * progress) ** 0.5;
    },
    {seconds},
  );
}
