import {createTheme} from '../../../src/constants/theme';
import {getPanelLayout} from '../../../src/screens/Panel/panelLayout';

function getLayout(width, height, panelHeight) {
  const theme = createTheme({width, height, uiScale: 1});
  return getPanelLayout(theme, {width, height: panelHeight});
}

test.each([
  [320, 300, 'paged'],
  [390, 763, 'stacked'],
  [750, 400, 'split'],
  [800, 336, 'paged'],
  [820, 1136, 'portrait'],
  [1024, 1322, 'large'],
  [1024, 724, 'landscape'],
])('a view of %i by %i is %s', (width, height, arrangement) => {
  expect(getLayout(width, height, height / 2).arrangement).toBe(arrangement);
});

test.each([
  [380, true],
  [309, false],
])("a small phone's Panel of height %i has headers: %s", (height, expected) => {
  expect(getLayout(320, 568, height).grid.hasHeader).toBe(expected);
});
