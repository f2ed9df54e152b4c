import {openTab} from '../../scripts/lib/previewPage';
import {openApp} from './support/app';

const getInputs = page =>
  page.evaluate(() => window.services.audioEngine.getMidiInputs());

/** Opens the preview with one stand-in Web MIDI input, which holds note 64. */
async function openWithHeldNote() {
  const {page} = await openApp();
  await page.evaluate(() => {
    const input = {id: 'keys', name: 'Keys', type: 'input', state: 'connected'};
    window.midiAccess = {inputs: new Map([[input.id, input]])};
    navigator.requestMIDIAccess = () => Promise.resolve(window.midiAccess);
  });
  await getInputs(page);
  await page.evaluate(() => {
    const input = window.midiAccess.inputs.get('keys');
    input.onmidimessage({target: input, data: Uint8Array.of(0x90, 64, 100)});
  });
  await waitForHeldNotes(page, [64]);
  return page;
}

function waitForHeldNotes(page, notes) {
  return page.waitForFunction(expectedText => {
    const {voices} = window.services.audioEngine.getStatus();
    const heldVoices = voices.filter(voice => !voice.isReleased);
    return heldVoices.map(voice => voice.note).join() === expectedText;
  }, notes.join());
}

test('a Web MIDI clock reaches the Clock card', async () => {
  const page = await openWithHeldNote();
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Follow MIDI clock'}).click();

  await page.evaluate(() => {
    const input = window.midiAccess.inputs.get('keys');
    setInterval(
      () => input.onmidimessage({target: input, data: Uint8Array.of(0xf8)}),
      25,
    );
  });

  await page.getByText('Set by the MIDI clock.').waitFor();
  expect(await page.getByRole('button', {name: 'Tap tempo'}).count()).toBe(0);
});

test('unplugging a Web MIDI input releases its notes', async () => {
  const page = await openWithHeldNote();
  await page.evaluate(() => {
    const port = window.midiAccess.inputs.get('keys');
    port.state = 'disconnected';
    window.midiAccess.onstatechange({port});
  });
  await waitForHeldNotes(page, []);
  expect(await getInputs(page)).toEqual({permission: 'granted', inputs: []});
});
