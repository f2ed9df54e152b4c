import {TextInput} from 'react-native';
import {enableScreens} from 'react-native-screens';

// Hides inactive tabs, which is the default only on phones.
enableScreens();

// BottomSheetTextInput calls this, and react-native-web has only its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

Object.assign(HTMLInputElement.prototype, {
  // Bottom-sheet's web build finds a field's node this way, and warns otherwise.
  getScrollableNode() {
    return this;
  },
  // Focusing a field in a sheet that is still rising would scroll the page.
  focus() {
    HTMLElement.prototype.focus.call(this, {preventScroll: true});
  },
});

// A long press on a knob or a key must not open the browser's menu.
document.addEventListener('contextmenu', event => {
  if (!(event.target instanceof HTMLInputElement)) {
    event.preventDefault();
  }
});
