import {openApp, openTab} from './support/app';

const LANDSCAPE = {width: 844, height: 390};

test('a typed value survives a rotation that rearranges its control', async () => {
  const {page} = await openApp();
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Type Tempo'}).tap();
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill('93');

  await page.setViewportSize(LANDSCAPE);
  // Only the portrait tab bar has labels.
  await page
    .getByRole('tab')
    .getByText('Settings')
    .waitFor({state: 'detached'});
  await page.getByRole('button', {name: 'Set', exact: true}).tap();
  await field.waitFor({state: 'detached'});

  expect(
    await page
      .getByRole('slider', {name: 'Tempo'})
      .getAttribute('aria-valuetext'),
  ).toBe('93 BPM');
});
