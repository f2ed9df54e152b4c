/** The dark, outlined surface behind a graph. */
export function getDisplayStyle({colors, radii, sizes}) {
  return {
    overflow: 'hidden',
    backgroundColor: colors.display,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.card,
  };
}
