import {TextInput} from 'react-native';

// BottomSheetTextInput calls this, and react-native-web has only its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A long press on a knob or a key must not open the browser's menu.
document.addEventListener('contextmenu', event => {
  if (!(event.target instanceof HTMLInputElement)) {
    event.preventDefault();
  }
});
