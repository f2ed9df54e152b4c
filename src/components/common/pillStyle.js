/** The outlined pill that buttons, chips and toggles share. */
export function getPillStyle({colors, radii, sizes, spacing}) {
  return {
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.borderStrong,
    borderWidth: sizes.border,
    borderRadius: radii.pill,
  };
}
