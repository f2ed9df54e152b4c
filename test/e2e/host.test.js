import {measureFrequency} from '../engine/harness/spectrum';
import {openApp, openTab} from './support/app';

const VIEWPORT = {width: 2100, height: 1200};

async function openHost() {
  const {page} = await openApp({path: '/host', viewport: VIEWPORT});
  const windows = ['Sirocco 1', 'Sirocco 2'].map(name =>
    page.getByRole('region', {name}),
  );
  return {page, windows};
}

const tapButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).tap();
const getSlider = (scope, name) =>
  scope.getByRole('slider', {name, exact: true});

function waitForValue(scope, name, valueText) {
  return getSlider(scope, name)
    .and(scope.locator(`[aria-valuetext="${valueText}"]`))
    .waitFor();
}

async function typeSetting(pluginWindow, label, text) {
  await tapButton(pluginWindow, `Type ${label}`);
  await pluginWindow.getByRole('textbox').fill(text);
  await pluginWindow.getByRole('textbox').press('Enter');
  await pluginWindow.getByRole('textbox').waitFor({state: 'detached'});
}

async function reopenProject(page) {
  await tapButton(page, 'Save project');
  await page.getByText('Project saved').waitFor();
  await page.reload();
  await tapButton(page, 'Reopen project');
  await page.getByText('Project reopened').waitFor();
}

/** Holds A4 on one instance until it fills the analyser, and measures it. */
async function measureA4(page, index) {
  await page.evaluate(
    i => window.pluginInstances[i].audioEngine.noteOn(69, 1, 100),
    index,
  );
  const output = await page.waitForFunction(i => {
    const audio = window.pluginInstances[i].audioEngine.readOutput();
    return audio.samples[0] !== 0 && JSON.stringify(audio);
  }, index);
  const {samples, sampleRate} = JSON.parse(await output.jsonValue());
  return measureFrequency(samples, sampleRate);
}

test('Acceptance check 12: each instance keeps its own tuning and scale in a project', async () => {
  const {page, windows} = await openHost();
  const expectedValues = [
    {aRefHz: 432, scalePercent: 50, viewSize: '400 × 240'},
    {aRefHz: 450, scalePercent: 200, viewSize: '1600 × 960'},
  ];
  for (const [index, {aRefHz, scalePercent}] of expectedValues.entries()) {
    await openTab(windows[index], 'Settings');
    await typeSetting(windows[index], 'Global tuning', `${aRefHz}`);
    await typeSetting(windows[index], 'UI scale', `${scalePercent}`);
  }

  await reopenProject(page);

  for (const [index, expected] of expectedValues.entries()) {
    await windows[index].getByText(expected.viewSize).waitFor();
    await openTab(windows[index], 'Settings');
    await waitForValue(windows[index], 'UI scale', `${expected.scalePercent}%`);
    await waitForValue(
      windows[index],
      'Global tuning',
      `${expected.aRefHz} Hz`,
    );
    expect(await measureA4(page, index)).toBeCloseTo(expected.aRefHz, 0);
  }
});

test('host automation moves an open knob without echo', async () => {
  const {windows} = await openHost();
  const [first, second] = windows;
  await getSlider(first, 'Automation value').fill('1');
  await waitForValue(first, 'Grain rate', '200 Hz');
  await waitForValue(second, 'Grain rate', '20 Hz');

  // An echo would have been reported before this later edit is.
  await getSlider(first, 'Grain rate').dblclick();
  await first.locator('output', {hasText: /^20 Hz$/}).waitFor();
  expect(await first.getByText(/^Edits from the view/).textContent()).toBe(
    'Edits from the view: 1',
  );
});

test('a view that opens later shows the automation it missed', async () => {
  const {windows} = await openHost();
  const [first] = windows;
  await tapButton(first, 'Close view');
  await getSlider(first, 'Automation value').fill('0');
  await tapButton(first, 'Open view');
  const knob = getSlider(first, 'Grain rate');
  expect(await knob.getAttribute('aria-valuetext')).toBe('0.5 Hz');
});

test('Play moves a synced LFO to the start of the song', async () => {
  const {page} = await openHost();
  const lfo = await page.evaluateHandle(() => {
    const {audioEngine} = window.pluginInstances[0];
    return {
      set: (name, value) => audioEngine.setParam(`lfos.0.${name}`, value),
      getPhase: () => audioEngine.getStatus().lfoPhases[0],
    };
  });
  // Leave the LFO in mid-cycle, with 96 s to a cycle once it is synced.
  await page.getByLabel('Host tempo').fill('20');
  await lfo.evaluate(({set}) => {
    set('retrigger', false);
    set('division', '8/1');
  });
  await page.waitForFunction(({getPhase, set}) => {
    const isMidCycle = getPhase() > 0.3 && getPhase() < 0.5;
    set('sync', isMidCycle);
    return isMidCycle;
  }, lfo);

  await tapButton(page.getByRole('banner'), 'Play');

  await page.waitForFunction(({getPhase}) => getPhase() < 0.2, lfo);
  expect(await page.getByLabel('Bar and beat').textContent()).toMatch(/^1 /);
});

test('a resized window keeps its size when its view and its project reopen', async () => {
  const {page, windows} = await openHost();
  const [first] = windows;
  await first.locator('.view').evaluate(view => {
    view.style.width = '640px';
  });
  await tapButton(first, 'Close view');
  await tapButton(first, 'Open view');
  await first.getByRole('tab', {name: 'Synth'}).waitFor();

  await reopenProject(page);
  await first.getByRole('tab', {name: 'Synth'}).waitFor();

  expect((await first.locator('.view').boundingBox()).width).toBe(640);
});
