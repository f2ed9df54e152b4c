import {useContext} from 'react';
import {OpenSheetContext} from '../context/OpenSheetContext';

/**
 * Returns `openSheet(Component, props)`, which shows `<Component {...props}
 * onClose />` and returns that `onClose`. The sheet outlives its caller, which
 * a rotation may remount, so `props` keep the values that they had at the call.
 */
export function useOpenSheet() {
  return useContext(OpenSheetContext);
}
