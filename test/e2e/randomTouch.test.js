import {createRandom} from '../engine/harness/signals';
import {waitUntil} from '../support/waitUntil';
import {openApp} from './support/app';
import {turnHoldOn} from './support/playing';

// TOUCH_STEPS is per tab. For example: TOUCH_SEED=7 TOUCH_STEPS=200 TOUCH_VIEW=1180x820
const {TOUCH_SEED = 1, TOUCH_STEPS = 30, TOUCH_VIEW = '390x844'} = process.env;
const [WIDTH, HEIGHT] = TOUCH_VIEW.split('x').map(Number);
const TAB_NAMES = ['Synth', 'Modulators', 'Matrix', 'Presets', 'Settings'];
const FINGER_COUNT = 4;
const TAP_FINGER_ID = FINGER_COUNT;
const TAP_PROBABILITY = 0.4;
const RELEASE_PROBABILITY = 0.35;
const MAX_DRAG_DISTANCE = 120;
const TIMEOUT_MS = 60000 + 2000 * TOUCH_STEPS;

/** Returns `{runStep, releaseFingers}`; a step taps, or changes one finger. */
function createTouchFuzzer(touchscreen, seed) {
  const random = createRandom(seed);
  const points = new Map();
  const pickPoint = () => ({x: random() * WIDTH, y: random() * HEIGHT});
  const pickOffset = () => (2 * random() - 1) * MAX_DRAG_DISTANCE;

  async function releaseFinger(id) {
    points.delete(id);
    await touchscreen.release(id);
  }

  async function runStep() {
    const id = Math.floor(random() * FINGER_COUNT);
    const point = points.get(id);
    if (random() < TAP_PROBABILITY) {
      await touchscreen.press(TAP_FINGER_ID, pickPoint());
      await touchscreen.release(TAP_FINGER_ID);
    } else if (!point) {
      points.set(id, pickPoint());
      await touchscreen.press(id, points.get(id));
    } else if (random() < RELEASE_PROBABILITY) {
      await releaseFinger(id);
    } else {
      points.set(id, {x: point.x + pickOffset(), y: point.y + pickOffset()});
      await touchscreen.move(id, points.get(id), 3);
    }
  }

  async function releaseFingers() {
    for (const id of [...points.keys()]) {
      await releaseFinger(id);
    }
  }

  return {runStep, releaseFingers};
}

/** Returns the centre of `locator`'s last match, if any, without waiting. */
function findCenter(locator) {
  return locator.evaluateAll(elements => {
    const box = elements.at(-1)?.getBoundingClientRect();
    return box && {x: box.x + box.width / 2, y: box.y + box.height / 2};
  });
}

/** Closes any sheets, and taps `control` for as long as it matches. */
function tapWhilePresent({page, touchscreen}, control) {
  const closeButton = page.getByRole('button', {name: 'Close', exact: true});
  const tapNextControl = async () => {
    const point =
      (await findCenter(closeButton)) ?? (await findCenter(control));
    if (point) {
      await touchscreen.press(TAP_FINGER_ID, point);
      await touchscreen.release(TAP_FINGER_ID);
    }
    return point;
  };
  return waitUntil(tapNextControl, point => !point);
}

function countStartedTouches(page) {
  return page.evaluate(() => {
    const {audioEngine} = window.services;
    const {startTouch} = audioEngine;
    window.touchCount = 0;
    audioEngine.startTouch = (...args) => {
      window.touchCount += 1;
      startTouch(...args);
    };
  });
}

function listHeldNotes(page) {
  return page.evaluate(() =>
    window.services.audioEngine
      .getStatus()
      .voices.filter(voice => !voice.isReleased),
  );
}

async function openWithFuzzer() {
  const viewport = {width: WIDTH, height: HEIGHT};
  const app = await openApp({isFirstLaunch: true, viewport});
  // With a listener, a file picker stays unanswered and blocks nothing.
  app.page.on('filechooser', () => {});
  await countStartedTouches(app.page);
  const fuzzer = createTouchFuzzer(app.touchscreen, Number(TOUCH_SEED));
  return {...app, fuzzer};
}

/** Touches at random, lifts every finger, and waits for the last note to end. */
async function touchUntilSilent(app) {
  const {page, fuzzer} = app;
  for (let step = 0; step < TOUCH_STEPS; step += 1) {
    await fuzzer.runStep();
  }
  await fuzzer.releaseFingers();
  const holdButton = page.getByRole('switch', {name: 'Hold', checked: true});
  // The button shows the engine's state one poll late.
  await waitUntil(
    () => tapWhilePresent(app, holdButton).then(() => listHeldNotes(page)),
    notes => notes.length === 0,
  );
}

// openApp fails a test on any error in the console.
test(
  'random touches on every tab raise no error and leave no note held',
  async () => {
    const app = await openWithFuzzer();
    const {page} = app;
    for (const name of TAB_NAMES) {
      await tapWhilePresent(
        app,
        page.getByRole('tab', {name, selected: false}),
      );
      await touchUntilSilent(app);
    }
    expect(await page.evaluate(() => window.touchCount)).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);

test.each(['off', 'on'])(
  'random touches in the Play view with Hold %s raise no error and leave no note held',
  async holdState => {
    const app = await openWithFuzzer();
    const {page} = app;
    await page.getByRole('button', {name: 'Play', exact: true}).tap();
    await page.getByLabel('Play surface').waitFor();
    if (holdState === 'on') {
      await turnHoldOn(page);
    }
    await touchUntilSilent(app);
    expect(await page.evaluate(() => window.touchCount)).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
