import {act} from '@testing-library/react-native';
import {selectParam} from '../../src/stores/selectors';
import {paramChanged} from '../../src/stores/slices/patch';
import {pickSample} from '../../src/stores/thunks/sample';
import {getSlider} from './support/editors';
import {openSection, performAction, renderPanel} from './support/panel';

function resetRoot(store) {
  act(() => store.dispatch(paramChanged({path: 'rootNote', value: 40})));
  openSection('Voice');
  performAction(getSlider('Root note'), 'reset');
  return selectParam(store.getState(), 'rootNote');
}

test("resetting Root returns to the sample's detected root", async () => {
  const {store, services} = await renderPanel();
  services.filePicker.queueFiles({'tone.wav': 'tone'});
  await act(() => store.dispatch(pickSample()));
  expect(resetRoot(store)).toBe(69);
});

test('resetting Root with no sample returns to C4', async () => {
  const {store} = await renderPanel();
  expect(resetRoot(store)).toBe(60);
});
