export const isSideBySide = ({layout}) => layout.isWide && layout.isLandscape;

/** Whether the view is so short that the controls start below its edge. */
export const isPageScrolled = theme =>
  theme.layout.isCompact && !isSideBySide(theme);

/** Whether a modulator's controls get no more width than a small phone has. */
export function hasNarrowControls(theme) {
  const {layout, sizes} = theme;
  return isSideBySide(theme)
    ? layout.width < 2 * sizes.modulatorControlsWidth
    : layout.isNarrow;
}
