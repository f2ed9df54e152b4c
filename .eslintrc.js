const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  'react-native-haptic-feedback',
  'react-native-share',
];

// Each layer may import only the layers after it.
const LAYERS = [
  'navigator',
  'screens',
  'components/feature',
  'components/common',
  'hooks',
  'stores',
  'services',
  'formats',
  'utils',
  'constants',
];

function restrictImports({directories = [], libraries = DEVICE_LIBRARIES}) {
  const paths = [
    ...libraries,
    {
      name: 'lucide-react-native',
      message: 'Import each icon from lucide-react-native/icons/<name>.',
    },
    {
      name: 'react-native',
      importNames: ['Alert', 'Dimensions', 'useWindowDimensions'],
      message: 'A plug-in view is not the window: use Sheet and useTheme.',
    },
  ];
  const patterns = [
    ...['dev', 'test', 'scripts', 'device', ...directories].map(
      directory => `**/${directory}/**`,
    ),
    // Any layer may name a route.
    '!**/navigator/config',
    '!**/navigator/config/routeNames',
  ];
  return {'no-restricted-imports': ['error', {paths, patterns}]};
}

function createLayerOverride(layer, index) {
  const upperLayers = LAYERS.slice(0, index).map(name => name.split('/').pop());
  const directories =
    layer === 'components/common' ? [...upperLayers, 'stores'] : upperLayers;
  return {files: [`src/${layer}/**`], rules: restrictImports({directories})};
}

const OUTSIDE_TEXT = 'JSXElement[openingElement.name.name!="Typography"]';

// A browser draws such text, even Prettier's {' '}. React Native reports an error.
const RAW_TEXT = {
  selector: `${OUTSIDE_TEXT} > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])`,
  message: 'Text must be inside Typography.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  rules: {'react/react-in-jsx-scope': 'off'},
  ignorePatterns: ['/build/', '/ios/', '/android/', '!.*.js'],
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-syntax': ['error', RAW_TEXT],
        ...restrictImports({}),
      },
    },
    ...LAYERS.map(createLayerOverride),
    {
      files: ['src/services/device/**'],
      rules: restrictImports({libraries: []}),
    },
    {files: ['dev/**'], env: {browser: true}},
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      globals: {WebAssembly: 'readonly'},
    },
    {files: ['scripts/**', 'test/**', '*.js'], env: {node: true}},
    {files: ['test/**'], env: {jest: true}},
    {files: ['test/e2e/**'], env: {browser: true}},
  ],
};
