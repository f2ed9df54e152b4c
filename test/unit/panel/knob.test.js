import {findParameter} from '../../../src/constants/parameters';
import {
  advanceDrag,
  createKnobScale,
  stepNumber,
} from '../../../src/utils/knobScale';
import {getModulationRanges} from '../../../src/stores/modulationRange';

function dragFromCentre(path, rise, sidewaysDistance = 0) {
  return advanceDrag(findParameter(path), 0.5, {rise, sidewaysDistance});
}

describe('a drag', () => {
  test('is finer when the finger is far to the side', () => {
    const coarseChange = dragFromCentre('shape', 0.2).number - 0.5;
    const fineChange = dragFromCentre('shape', 0.2, 0.55).number - 0.5;
    expect(fineChange).toBeCloseTo(coarseChange / 5);
  });

  test('stops at the end of the range', () => {
    expect(dragFromCentre('grainRate', 3)).toEqual({position: 1, number: 200});
  });

  test('switches a two-option knob within a fifth of the travel', () => {
    const {range} = createKnobScale(findParameter('filterRouting'));
    expect(
      advanceDrag(range, 0, {rise: 0.15, sidewaysDistance: 0}).number,
    ).toBe(1);
  });

  test('moves pitch in whole semitones', () => {
    expect(dragFromCentre('grainPitch', 0.071).number).toBe(7);
  });

  test('reaches between semitones when it is fine', () => {
    expect(dragFromCentre('grainPitch', 0.02, 0.55).number).toBeCloseTo(0.384);
  });
});

test('a step moves a logarithmic integer off its minimum', () => {
  const stepTime = findParameter('envelopes.0.steps.0.durationMs');
  expect(stepNumber(stepTime, 1, 1)).toBe(2);
});

test('a division knob turns in order of length', () => {
  const {toNumber} = createKnobScale(findParameter('delayDivision'));
  expect(toNumber('1/2D')).toBeGreaterThan(toNumber('1/1T'));
});

describe('a modulation range', () => {
  const getRange = (slots, sampleHoldSource = 'noise') =>
    getModulationRanges(
      slots.map(([source, amount]) => ({source, amount, destination: 'pan'})),
      sampleHoldSource,
    ).pan;

  test('extends both ways for a bipolar source', () => {
    expect(getRange([['lfo1', 25]])).toMatchObject({low: -0.25, high: 0.25});
  });

  test("follows the polarity of the S&H's own source", () => {
    expect(getRange([['sh', -25]], 'env1')).toMatchObject({
      low: -0.25,
      high: 0,
    });
  });

  test('sums its slots and takes the group of the strongest', () => {
    expect(
      getRange([
        ['lfo1', 25],
        ['env2', 50],
      ]),
    ).toEqual({low: -0.25, high: 0.75, group: 'envelope'});
  });
});
