import {useServices} from './useServices';

// Controls have fixed heights; the UI scale setting enlarges beyond this.
const MAX_FONT_MULTIPLIER = 1.2;

/** Returns the props that every Text and TextInput needs. */
export function useFontScalingProps() {
  const {instance} = useServices();
  return {
    // In an app extension, React Native scales every font by 0.
    allowFontScaling: !instance.isPlugin,
    maxFontSizeMultiplier: MAX_FONT_MULTIPLIER,
  };
}
