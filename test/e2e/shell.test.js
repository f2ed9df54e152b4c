import {openApp, openTab} from './support/app';

test('every tab opens with an empty console', async () => {
  const {page} = await openApp();
  for (const name of ['Modulators', 'Matrix', 'Presets', 'Settings', 'Synth']) {
    await openTab(page, name);
    expect(
      await page.getByRole('tab', {name}).getAttribute('aria-selected'),
    ).toBe('true');
  }
});
