/**
 * Makes a View a screen reader's slider; `onAdjust` receives 1 or -1.
 * `otherActions` are `{name, label, onAction}`.
 */
export function getAdjustableProps({
  label,
  valueText,
  onAdjust,
  otherActions = [],
}) {
  const actions = [
    {name: 'increment', onAction: () => onAdjust(1)},
    {name: 'decrement', onAction: () => onAdjust(-1)},
    ...otherActions,
  ];
  return {
    accessible: true,
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: actions.map(({onAction, ...action}) => action),
    onAccessibilityAction: ({nativeEvent: {actionName}}) =>
      actions.find(({name}) => name === actionName)?.onAction(),
  };
}
