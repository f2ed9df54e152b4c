import {TurboModuleRegistry} from 'react-native';
import {createFilePicker} from '../../../src/services/device/filePicker';

// The library's real JavaScript runs over this stand-in for its native module.
jest.mock('react-native', () => {
  const nativeModule = {pick: jest.fn(), keepLocalCopy: jest.fn()};
  return {
    Platform: {OS: 'android', select: options => options.android},
    TurboModuleRegistry: {getEnforcing: () => nativeModule},
  };
});

const nativePicker = TurboModuleRegistry.getEnforcing('RNDocumentPicker');
const fileSystem = {getSize: jest.fn(), remove: jest.fn()};
const {pickFiles} = createFilePicker(fileSystem);

/** As on Android, the copy's URI is percent-encoded and an empty file fails to copy. */
function selectDocuments(...descriptions) {
  const documents = descriptions.map((description, index) => ({
    uri: `content://${index}`,
    nativeType: null,
    ...description,
  }));
  nativePicker.pick.mockResolvedValue(documents);
  nativePicker.keepLocalCopy.mockImplementation(async ({files}) =>
    files.map(({uri, fileName}) =>
      documents.find(document => document.uri === uri).size === 0
        ? {status: 'error', copyError: 'No data was copied'}
        : {status: 'success', localUri: `file:///app%20cache/${fileName}`},
    ),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  fileSystem.getSize.mockResolvedValue(42);
});

test('a picked file has its name, and the path and size of its copy', async () => {
  selectDocuments({name: 'glass.flac', size: null});

  expect(await pickFiles({kind: 'audio'})).toEqual([
    {path: '/app cache/0.flac', name: 'glass.flac', size: 42},
  ]);
});

test('a pick while the picker is open is no error', async () => {
  nativePicker.pick.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});

  expect(await pickFiles({kind: 'audio'})).toEqual([]);
});

test('files with the same name get separate copies', async () => {
  selectDocuments({name: 'pad.xml', size: 1}, {name: 'pad.xml', size: 1});

  const files = await pickFiles({kind: 'preset', allowMultiple: true});

  expect(files[0].path).not.toBe(files[1].path);
});

test('a tuning file of any type can be picked', async () => {
  selectDocuments({name: 'just.tun', size: 1});

  await pickFiles({kind: 'tuning'});

  expect(nativePicker.pick.mock.calls[0][0].type).toEqual(['*/*']);
});

test('cancelling returns no files', async () => {
  nativePicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickFiles({kind: 'audio'})).toEqual([]);
});

test('any other picker error is passed on', async () => {
  nativePicker.pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(pickFiles({kind: 'audio'})).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('a file over 2 GB is rejected before it is copied', async () => {
  selectDocuments({name: 'concert.wav', size: 2 ** 31 + 1});

  await expect(pickFiles({kind: 'audio'})).rejects.toMatchObject({
    detail: 'The file is larger than 2 GB.',
  });
  expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('a video can be picked as audio', async () => {
  selectDocuments({name: 'clip.mp4', size: 1});

  await pickFiles({kind: 'audio'});

  expect(nativePicker.pick.mock.calls[0][0].type).toContain('video/*');
});

test('a video over 2 GB is copied', async () => {
  selectDocuments({name: 'concert.mp4', type: 'video/mp4', size: 2 ** 32});

  expect(await pickFiles({kind: 'audio'})).toMatchObject([
    {path: '/app cache/0.mp4'},
  ]);
});

test('the names are reported before the copying starts', async () => {
  selectDocuments({name: 'memo.m4a', size: 1});
  const onCopyStart = jest.fn(() =>
    expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled(),
  );

  await pickFiles({kind: 'audio', onCopyStart});

  expect(onCopyStart).toHaveBeenCalledWith(['memo.m4a']);
});

test('a failed copy names its file and removes the other copies', async () => {
  selectDocuments({name: 'good.xml', size: 1}, {name: 'bad.xml', size: 0});

  await expect(pickFiles({kind: 'preset'})).rejects.toMatchObject({
    message: "Can't read this file",
    detail: 'bad.xml is empty.',
  });
  expect(fileSystem.remove.mock.calls.map(([path]) => path)).toEqual([
    '/app cache/0.xml',
  ]);
});

test('a file whose provider gives no name is Untitled', async () => {
  selectDocuments({name: null, size: null});

  expect(await pickFiles({kind: 'audio'})).toMatchObject([{name: 'Untitled'}]);
});

describe('with allowPartial', () => {
  const pickPresets = () =>
    pickFiles({kind: 'preset', allowMultiple: true, allowPartial: true});

  test.each([
    ['an empty file', 0, 'bad.xml is empty.'],
    ['a file over 2 GB', 2 ** 31 + 1, 'The file is larger than 2 GB.'],
  ])('%s fails alone', async (_, size, detail) => {
    selectDocuments({name: 'bad.xml', size}, {name: 'good.xml', size: 1});

    expect(await pickPresets()).toMatchObject([
      {name: 'bad.xml', error: {detail}},
      {name: 'good.xml', path: expect.any(String)},
    ]);
  });

  test('a copy that the system has already removed fails alone', async () => {
    selectDocuments({name: 'bad.xml', size: 1}, {name: 'good.xml', size: 1});
    fileSystem.getSize.mockRejectedValueOnce({code: 'ENOENT'});

    expect(await pickPresets()).toMatchObject([
      {error: {detail: "bad.xml couldn't be copied to this device."}},
      {name: 'good.xml', size: 42},
    ]);
  });
});
