import {openApp, openTab} from './support/app';

const LANDSCAPE = {width: 844, height: 390};

/** Types a tempo in Settings, whose cards then move to other columns. */
async function typeTempoAndRotate(text) {
  const {page} = await openApp();
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Type Tempo'}).tap();
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill(text);
  const portraitField = await field.elementHandle();

  await page.setViewportSize(LANDSCAPE);
  await portraitField.waitForElementState('hidden');
  await page.getByRole('button', {name: 'Set', exact: true}).tap();
  return {page, field};
}

test('a value typed before a rotation can be set after it', async () => {
  const {page, field} = await typeTempoAndRotate('93');

  await field.waitFor({state: 'detached'});

  const tempo = page.getByRole('slider', {name: 'Tempo'});
  expect(await tempo.getAttribute('aria-valuetext')).toBe('93 BPM');
});

test('a value typed before a rotation is still validated', async () => {
  const {page} = await typeTempoAndRotate('9999');

  const alert = page.getByRole('dialog').getByRole('alert');

  expect(await alert.textContent()).toMatch('Enter a value from');
});
