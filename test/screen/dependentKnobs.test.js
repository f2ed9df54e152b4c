import {act, screen} from '@testing-library/react-native';
import {paramsChanged} from '../../src/stores/slices/patch';
import {getSlider, loadPatch, reportStatus} from './support/editors';
import {openSection, performAction, renderPanel} from './support/panel';
import {advanceTime} from './support/renderApp';

describe("Envelope 1's last step", () => {
  async function renderVoiceSection(envelope) {
    const {store} = await renderPanel();
    loadPatch(store, {envelope});
    await openSection('Voice');
  }

  test('is no release when the loop includes it', async () => {
    await renderVoiceSection({loopStart: 0, loopEnd: 2});
    expect(
      screen.getByRole('button', {name: /^Release: none/}),
    ).toBeOnTheScreen();
  });

  test('is a decay when there is no loop', async () => {
    await renderVoiceSection({loopStart: null, loopEnd: null});
    expect(getSlider('Decay')).toHaveAccessibilityValue({text: '300 ms'});
  });
});

describe('a delay division of 8 bars', () => {
  async function renderDelay(tempoBpm) {
    const {store, services} = await renderPanel();
    act(() => {
      store.dispatch(
        paramsChanged({values: {delaySync: true, delayDivision: '8/1'}}),
      );
    });
    await openSection('FX');
    await reportStatus(services, {tempoBpm});
    return getSlider('Delay division');
  }

  test.each([
    [120, '2 bars'],
    [90, '1 bar'],
  ])('at %i BPM reads %s, which is what plays', async (tempoBpm, text) => {
    expect(await renderDelay(tempoBpm)).toHaveAccessibilityValue({text});
  });

  test('is not offered', async () => {
    performAction(await renderDelay(120), 'activate');
    await advanceTime();
    expect(screen.getAllByLabelText(/^\d bars$/)).toHaveLength(1);
  });
});
