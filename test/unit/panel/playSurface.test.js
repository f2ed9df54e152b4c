import {createSurfaceTracker} from '../../../src/components/feature/play/PlaySurface/createSurfaceTracker';
import {createPitchGrid} from '../../../src/components/feature/play/PlaySurface/pitchGrid';
import {createScale} from '../../../src/utils/musicalScale';
import {createFakeServices} from '../../fakes/services';

function createGrid(scaleName, tonicPitchClass, options) {
  return createPitchGrid({
    scale: createScale(scaleName, tonicPitchClass),
    lowestOctave: 3,
    height: 550,
    minRowHeight: 36,
    ...options,
  });
}

// Rows of 50 points: C3 is centred at y = 525, E♭3 at 475 and F3 at 425.
const GRID = createGrid('minorPenta', 0);

let audioEngine;
let layout;
let tracker;

beforeEach(() => {
  ({audioEngine} = createFakeServices());
  layout = {grid: GRID, width: 400, grabRadius: 28, tapSlop: 8, rubTravel: 500};
  tracker = createSurfaceTracker({audioEngine, getLayout: () => layout});
});

const listVoices = () => audioEngine.getStatus().voices;
const getLastMove = () => audioEngine.getCalls('moveTouch').at(-1)[1];
const pollStatus = () => tracker.handleStatus(audioEngine.getStatus());

/** Presses at the first `[x, y]` and moves through the others. */
function dragThrough([x, y], ...points) {
  tracker.pressPointer({id: 0, x, y});
  points.forEach(point =>
    tracker.movePointer({id: 0, x: point[0], y: point[1]}),
  );
}

function dragAndLift(...points) {
  dragThrough(...points);
  tracker.liftPointer({id: 0});
}

describe('the rows', () => {
  test('are two octaves of the scale from its tonic', () => {
    expect(createGrid('majorPenta', 2).notes).toEqual([
      50, 52, 54, 57, 59, 62, 64, 66, 69, 71, 74,
    ]);
  });

  test('are fewer on a surface that is too short for them', () => {
    expect(createGrid('major', 0, {height: 220}).notes).toHaveLength(6);
  });

  test('end at the highest MIDI note', () => {
    expect(createGrid('major', 11, {lowestOctave: 7}).notes.at(-1)).toBe(126);
  });

  test.each([
    ['minorPenta', 0, 63, 'E♭4'],
    ['major', 4, 63, 'D♯4'],
    ['mixolydian', 0, 70, 'B♭4'],
  ])('of %s on %i spell note %i as %s', (scaleName, tonic, note, expected) => {
    expect(createScale(scaleName, tonic).formatNote(note)).toBe(expected);
  });
});

describe('a finger', () => {
  test("plays its row's note from its own position", () => {
    dragThrough([100, 490]);
    expect(listVoices()).toMatchObject([{note: 51, position: 0.25}]);
  });

  test('steps between rows on the same voice', () => {
    dragThrough([100, 525], [300, 430]);
    expect(audioEngine.getCalls('startTouch')).toHaveLength(1);
    expect(listVoices()).toMatchObject([{note: 53, position: 0.75}]);
  });

  test("keeps its note while it trembles on a row's edge", () => {
    dragThrough([100, 503], [100, 497]);
    expect(getLastMove().note).toBe(48);
  });

  test('stays within the region and the rows beyond the surface', () => {
    dragThrough([100, 525], [900, -300]);
    expect(getLastMove()).toMatchObject({note: 72, position: 1});
  });

  test('with Glide starts in tune and bends continuously', () => {
    layout.isGlideOn = true;
    dragThrough([100, 540], [100, 515]);
    expect(audioEngine.getCalls('startTouch')[0][1].note).toBe(48);
    expect(getLastMove().note).toBeCloseTo(49.5);
  });

  test('adds pressure by moving', () => {
    dragThrough([100, 525], [200, 525], [100, 525]);
    expect(getLastMove().pressure).toBeCloseTo(0.4);
  });

  test('loses its pressure at rest', () => {
    dragThrough([100, 525], [300, 525]);
    Array.from({length: 60}, pollStatus);
    expect(getLastMove().pressure).toBe(0);
  });

  test('leaves neither a voice nor a ring when it lifts', () => {
    dragAndLift([100, 525]);
    expect([listVoices(), tracker.getRings()]).toEqual([[], []]);
  });
});

describe('a ring under Hold', () => {
  beforeEach(() => {
    audioEngine.setHold(true);
    dragAndLift([100, 525]);
    pollStatus();
  });

  test('keeps sounding after its finger lifts', () => {
    expect(listVoices()).toMatchObject([{note: 48, isLatched: true}]);
  });

  test('is dragged again on the same voice, without a jump', () => {
    const [{touchId}] = listVoices();
    dragAndLift([120, 525], [220, 475]);
    expect(listVoices()).toMatchObject([
      {touchId, note: 51, position: 0.5, isLatched: true},
    ]);
  });

  test('ends on a tap', () => {
    dragAndLift([110, 520], [112, 521]);
    expect([listVoices(), tracker.getRings()]).toEqual([[], []]);
  });

  test('is unaffected by a cancelled touch elsewhere', () => {
    dragThrough([300, 100]);
    tracker.cancelAllPointers();
    expect(listVoices()).toMatchObject([{note: 48}]);
  });

  test.each([
    ['Hold goes off', () => audioEngine.setHold(false)],
    ['Panic', () => audioEngine.panic()],
  ])('disappears after %s', (_, endVoice) => {
    endVoice();
    pollStatus();
    expect(tracker.getRings()).toEqual([]);
  });

  test('survives a status that is older than its voice', () => {
    const staleStatus = audioEngine.getStatus();
    dragAndLift([300, 100]);
    tracker.handleStatus(staleStatus);
    expect(tracker.getRings()).toHaveLength(2);
  });
});
