import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTheme} from '../../../hooks/useTheme';

/**
 * Presents a BottomSheetModal, and returns its `ref` and `onDismiss` props.
 * The library reads the screen's height only when it presents, and misplaces
 * the keyboard after a rotation, so `avoidsKeyboard` then presents it again.
 */
export function useModal({avoidsKeyboard, onClose}) {
  const {isLandscape} = useTheme().layout;
  const ref = useRef(null);
  const isReopening = useRef(false);
  const [reopenCount, setReopenCount] = useState(0);
  useEffect(() => ref.current.present(), [reopenCount]);

  const handleRotation = useEffectEvent(() => {
    if (avoidsKeyboard) {
      isReopening.current = true;
      ref.current.dismiss();
    }
  });
  useEffect(() => handleRotation(), [isLandscape]);

  function onDismiss() {
    // The modal also reports the dismissal that follows unmounting.
    if (ref.current === null) {
      return;
    }
    if (isReopening.current) {
      isReopening.current = false;
      setReopenCount(count => count + 1);
    } else {
      onClose();
    }
  }

  return {ref, onDismiss};
}
