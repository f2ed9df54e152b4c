export function getRowHeight({layout, sizes}) {
  return layout.isShort ? sizes.shortPresetRow : sizes.presetRow;
}

export function getRowGap({layout, spacing}) {
  return layout.isShort ? spacing.xs : spacing.sm;
}
