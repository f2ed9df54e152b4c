const ACTIONS = [{name: 'activate'}];

/** Makes a View a screen reader's button, whose double tap calls `onActivate`. */
export function getActivationProps({label, isDisabled, onActivate}) {
  const handleActivation = () => !isDisabled && onActivate();
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    'aria-disabled': isDisabled,
    // TalkBack sends the action, and VoiceOver the tap.
    accessibilityActions: ACTIONS,
    onAccessibilityAction: handleActivation,
    onAccessibilityTap: handleActivation,
  };
}
