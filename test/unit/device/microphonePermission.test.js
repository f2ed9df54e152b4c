import {check, request} from 'react-native-permissions';
import {microphonePermission} from '../../../src/services/device/microphonePermission';

jest.mock('react-native', () => ({Platform: {select: ({ios}) => ios}}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])("the library's status %s is %s", async (libraryStatus, expectedStatus) => {
  check.mockResolvedValue(libraryStatus);

  expect(await microphonePermission.getStatus()).toBe(expectedStatus);
  expect(check).toHaveBeenLastCalledWith('ios.permission.MICROPHONE');
});

test('a refusal that Android would ask about again is still a refusal', async () => {
  request.mockResolvedValue('denied');

  expect(await microphonePermission.request()).toBe('denied');
});
