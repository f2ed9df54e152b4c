import {TextInput} from 'react-native';
import {enableScreens} from 'react-native-screens';

// Hides inactive tabs, which is the default only on phones.
enableScreens();

// BottomSheetTextInput calls this, and react-native-web has only its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A long press on a knob or a key must not open the browser's menu.
document.addEventListener('contextmenu', event => {
  if (!(event.target instanceof HTMLInputElement)) {
    event.preventDefault();
  }
});
