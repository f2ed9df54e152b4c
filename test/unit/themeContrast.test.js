import {COLORS} from '../../src/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES = [
  'background',
  'display',
  'card',
  'raised',
  'selected',
  'dangerSurface',
];
const SOURCE_GROUPS = Object.keys(COLORS.modulation);
const NAMED_COLORS = {...COLORS, ...COLORS.modulation};

// The relative luminance of WCAG 2.
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const listPairs = (textNames, groundNames) =>
  textNames.flatMap(text => groundNames.map(ground => [text, ground]));

test('black on white has the contrast that WCAG defines', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ...listPairs(['text', 'textActive', 'textSecondary', 'danger'], SURFACES),
  ...listPairs(['text', 'textActive'], ['glow']),
  ...listPairs(SOURCE_GROUPS, ['card']),
  ...listPairs(
    ['textOnAccent'],
    ['accentStart', 'accentEnd', 'textActive', ...SOURCE_GROUPS],
  ),
  ...listPairs(['whiteKeyLabel'], ['whiteKey']),
])('%s on %s meets WCAG AA', (text, ground) => {
  expect(
    getContrast(NAMED_COLORS[text], NAMED_COLORS[ground]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
