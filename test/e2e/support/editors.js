import {createDefaultPatch} from '../../../src/utils/defaultPatch';
import {measureRms} from '../../engine/harness/measurements';
import {measureFrequency} from '../../engine/harness/spectrum';
import {STORED_INIT_PATCH} from '../../fakes/storedInitPatch';
import {waitUntil} from '../../support/waitUntil';
import {getPoint, openApp} from './app';

const MIN_TONE_RMS = 0.01;
const MAX_STEADY_RMS_CHANGE = 0.02;

/** Opens the app on a plain sine tone, with `modSlots` and a first `envelope`. */
export function openAppWithPatch({modSlots = [], envelope} = {}) {
  const current = {
    ...createDefaultPatch(),
    modSlots,
    preset: null,
    isEdited: true,
  };
  current.params.oscLevel = 1;
  Object.assign(current.params.envelopes[0], envelope);
  const value = JSON.stringify({current: JSON.stringify(current)});
  return openApp({localStorage: [{...STORED_INIT_PATCH, value}]});
}

export function getControl(page, role, name) {
  return page.getByRole(role, {name, exact: true});
}

export function getValueText(page, name) {
  return getControl(page, 'slider', name).getAttribute('aria-valuetext');
}

export async function dragBy(touchscreen, start, {x = 0, y = 0}) {
  await touchscreen.press(1, start);
  await touchscreen.move(1, {x: start.x + x, y: start.y + y});
  await touchscreen.release(1);
}

export function sendMidi(page, bytes) {
  return page.evaluate(
    message => window.services.audioEngine.sendMidi(message),
    bytes,
  );
}

export function readOutput(page) {
  return page.evaluate(() => {
    const {samples, sampleRate} = window.services.audioEngine.readOutput();
    return {samples: Array.from(samples), sampleRate};
  });
}

/** Whether one unchanging sound fills the whole captured output. */
export function isSteady({samples}) {
  const length = samples.length / 8;
  const firstRms = measureRms(samples.slice(0, length));
  const lastRms = measureRms(samples.slice(-length));
  return (
    lastRms > MIN_TONE_RMS &&
    Math.abs(firstRms / lastRms - 1) < MAX_STEADY_RMS_CHANGE
  );
}

/** Holds A4 on the on-screen keyboard and measures the engine's output. */
export async function measureA4({page, touchscreen}) {
  await touchscreen.press(
    1,
    await getPoint(page.getByLabel('A4', {exact: true}), 0.5, 0.9),
  );
  const {samples, sampleRate} = await waitUntil(
    () => readOutput(page),
    isSteady,
  );
  await touchscreen.release(1);
  return measureFrequency(samples, sampleRate);
}
