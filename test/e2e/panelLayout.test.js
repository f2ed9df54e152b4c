import {createDefaultPatch} from '../../src/utils/defaultPatch';
import {STORED_INIT_PATCH} from '../fakes/storedInitPatch';
import {openApp} from './support/app';

const ANDROID_GESTURE_BARS = {top: 24, bottom: 24};
const IPAD_BARS = {top: 24, bottom: 20};

const VIEWS = [
  [800, 360, ANDROID_GESTURE_BARS],
  [640, 360, {top: 24}],
  [360, 640, {top: 24, bottom: 48}],
  [844, 390, {left: 47, right: 47, bottom: 21}],
  [744, 1133, IPAD_BARS],
  [768, 1024, IPAD_BARS],
  [1024, 768, IPAD_BARS],
];

/** A patch with no source, whose random scale has the longest name. */
function createStoredPatch() {
  const patch = {...createDefaultPatch(), preset: null, isEdited: true};
  patch.params.pitchQuantizeScale = 'pentatonic';
  const value = JSON.stringify({current: JSON.stringify(patch)});
  return {...STORED_INIT_PATCH, value};
}

/** Lists the texts that are shortened, clipped by a parent or under a system bar. */
function listCutTexts(page, insets) {
  return page.evaluate(({top = 0, right = 0, bottom = 0, left = 0}) => {
    const safeArea = {
      top,
      left,
      right: window.innerWidth - right,
      bottom: window.innerHeight - bottom,
    };
    const isInside = (box, frame) =>
      box.top >= frame.top - 1 &&
      box.left >= frame.left - 1 &&
      box.right <= frame.right + 1 &&
      box.bottom <= frame.bottom + 1;
    function isCut(element) {
      const range = document.createRange();
      range.selectNodeContents(element);
      const box = range.getBoundingClientRect();
      const frames = [safeArea];
      for (let node = element; node; node = node.parentElement) {
        if (getComputedStyle(node).overflow !== 'visible') {
          frames.push(node.getBoundingClientRect());
        }
      }
      return box.width > 0 && !frames.every(frame => isInside(box, frame));
    }
    return [...document.querySelectorAll('#root [dir="auto"]')]
      .filter(isCut)
      .map(element => element.textContent);
  }, insets);
}

/** Lists the cut texts of the current section and of each card stacked in it. */
async function listCutTextsOfCards(page, insets) {
  const cutTexts = await listCutTexts(page, insets);
  const titles = page
    .getByRole('radiogroup', {name: 'Card'})
    .getByRole('radio');
  for (const title of await titles.all()) {
    await title.tap();
    await title.and(page.getByRole('radio', {checked: true})).waitFor();
    cutTexts.push(...(await listCutTexts(page, insets)));
  }
  return cutTexts;
}

describe.each(VIEWS)(
  'at %i by %i with system bars',
  (width, height, insets) => {
    async function openView() {
      const {page} = await openApp({
        viewport: {width, height},
        insets,
        localStorage: [createStoredPatch()],
      });
      await page.getByRole('button', {name: 'Inject oscillator'}).waitFor();
      return page;
    }

    test('the keys show, and no text of the Synth tab is cut', async () => {
      const page = await openView();
      await page.getByTestId('keys').waitFor();
      const cutTexts = await listCutTextsOfCards(page, insets);
      const chips = page
        .getByRole('radiogroup', {name: 'Section'})
        .getByRole('radio');
      for (const chip of await chips.all()) {
        await chip.tap();
        await chip.and(page.getByRole('radio', {checked: true})).waitFor();
        cutTexts.push(...(await listCutTextsOfCards(page, insets)));
      }
      expect(cutTexts).toEqual([]);
    });

    test('no text of the Play view is cut', async () => {
      const page = await openView();
      await page.getByRole('button', {name: 'Play', exact: true}).tap();
      await page.getByLabel('Play surface').waitFor();
      expect(await listCutTexts(page, insets)).toEqual([]);
    });
  },
);
