import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// A warning from React or a library fails the test that caused it.
let consoleSpies;

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  consoleSpies = ['error', 'warn'].map(level =>
    jest.spyOn(console, level).mockImplementation(() => {}),
  );
});

afterEach(() => {
  const messages = consoleSpies.flatMap(spy => spy.mock.calls);
  consoleSpies.forEach(spy => spy.mockRestore());
  expect(messages).toEqual([]);
});
