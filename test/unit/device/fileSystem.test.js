import {Buffer} from 'node:buffer';
import {Platform, TurboModuleRegistry} from 'react-native';
import {createFileSystem} from '../../../src/services/device/fileSystem';

jest.mock('react-native', () => {
  const platform = {};
  const nativeModule =
    require('./nativeFileSystem').createNativeFileSystem(platform);
  return {
    Platform: platform,
    TurboModuleRegistry: {getEnforcing: () => nativeModule},
  };
});

const {files, assets} = TurboModuleRegistry.getEnforcing('ReactNativeFs');
const fileSystem = createFileSystem();

test('the App Group container replaces the default document directory', () => {
  expect(fileSystem.documentDirectory).toBe('/documents');
  expect(createFileSystem('/group').documentDirectory).toBe('/group');
});

describe.each(['ios', 'android'])('on %s', platformName => {
  function addBundledFile(name, text) {
    if (platformName === 'android') {
      assets.set(name, Buffer.from(text));
    } else {
      files.set(`/bundle/${name}`, Buffer.from(text));
    }
  }

  beforeEach(() => {
    Platform.OS = platformName;
    files.clear();
    assets.clear();
  });

  test('written and appended text is read back as UTF-8', async () => {
    await fileSystem.writeText('/file', 'Écho ');
    await fileSystem.appendText('/file', '砂');

    expect(await fileSystem.readText('/file')).toBe('Écho 砂');
  });

  test('base64 is stored as the bytes that it encodes', async () => {
    await fileSystem.writeBase64('/file', 'AP+A');

    expect([...files.get('/file')]).toEqual([0x00, 0xff, 0x80]);
    expect(await fileSystem.readBase64('/file')).toBe('AP+A');
  });

  test.each([
    [{position: 2}, 'cdef'],
    [{position: 2, length: 3}, 'cde'],
    [{position: 4, length: 100}, 'ef'],
    [{position: 6, length: 100}, ''],
    [{length: 0}, ''],
  ])('readText with %j returns "%s"', async (range, expectedText) => {
    await fileSystem.writeText('/file', 'abcdef');

    expect(await fileSystem.readText('/file', range)).toBe(expectedText);
  });

  test.each([
    ['utf8', 'a\ufffd'],
    ['latin1', 'aé'],
  ])('invalid UTF-8 is readable as %s', async (encoding, expectedText) => {
    files.set('/file', Buffer.from([0x61, 0xe9]));

    expect(await fileSystem.readText('/file', {encoding})).toBe(expectedText);
  });

  test.each(['copy', 'move'])('%s never replaces a file', async operation => {
    await fileSystem.writeText('/source', 'new');
    await fileSystem.writeText('/target', 'old');

    await expect(fileSystem[operation]('/source', '/target')).rejects.toThrow(
      '/target',
    );
    expect(await fileSystem.readText('/target')).toBe('old');
  });

  test('a listing has modification times in milliseconds', async () => {
    await fileSystem.writeText('/presets/a.xml', 'abc');

    expect(await fileSystem.listDirectory('/presets')).toEqual([
      {name: 'a.xml', size: 3, modifiedAt: 1700000000500},
    ]);
  });

  test('a bundled file is read by its name', async () => {
    addBundledFile('presets/a.xml', '<preset/>');

    expect(await fileSystem.readBundledText('presets/a.xml')).toBe('<preset/>');
  });

  test('a bundled file is copied by its name', async () => {
    addBundledFile('samples/a.flac', 'fLaC');

    await fileSystem.copyBundledFile('samples/a.flac', '/copy');

    expect(await fileSystem.readText('/copy')).toBe('fLaC');
  });
});
