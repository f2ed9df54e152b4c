const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const DIRECTIONS = {increment: 1, decrement: -1};

/** Makes a View a screen reader's slider; `onAdjust` receives 1 or -1. */
export function getAdjustableProps({label, valueText, onAdjust}) {
  return {
    accessible: true,
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction({nativeEvent: {actionName}}) {
      if (actionName in DIRECTIONS) {
        onAdjust(DIRECTIONS[actionName]);
      }
    },
  };
}
