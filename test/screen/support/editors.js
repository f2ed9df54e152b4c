import {act, fireEvent, screen} from '@testing-library/react-native';
import {patchLoaded} from '../../../src/stores/slices/patch';
import {createDefaultPatch} from '../../../src/utils/defaultPatch';
import {advanceTime} from './renderApp';

/** Loads the default patch with `modSlots` and a first `envelope`. */
export function loadPatch(store, {envelope, modSlots = []}) {
  const patch = {...createDefaultPatch(), modSlots, preset: null};
  Object.assign(patch.params.envelopes[0], envelope);
  act(() => {
    store.dispatch(patchLoaded({...patch, isInitial: true}));
  });
}

export const getSlider = name => screen.getByRole('adjustable', {name});

/** Changes fields of the fake engine's status, and waits for a poll. */
export function reportStatus({audioEngine}, changes) {
  audioEngine.state.status = {...audioEngine.state.status, ...changes};
  return advanceTime(500);
}

/** Sends one finger's `eventName`, such as 'touchMove', to a ValueSlider. */
export function fireSliderTouch(label, eventName, {x = 0, y = 0} = {}) {
  fireEvent(getSlider(label), eventName, {
    nativeEvent: {changedTouches: [{pageX: x, pageY: y}]},
  });
}

/** Calls a handler of the library's slider inside the ValueSlider `label`. */
export function fireSlider(label, handlerName, value) {
  const slider = screen.UNSAFE_getByProps({testID: `${label} input`});
  act(() => {
    slider.props[handlerName](value);
  });
}
