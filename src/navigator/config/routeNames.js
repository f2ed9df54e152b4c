export const ROUTE_NAMES = {
  panel: 'Synth',
  modulators: 'Modulators',
  matrix: 'Matrix',
  presets: 'Presets',
  settings: 'Settings',
};
