import path from 'node:path';
import {FONT_FILE_NAMES} from '../../../scripts/stageAssets';
import {
  findMatches,
  findMissingFiles,
  listFiles,
  readFile,
  readPlist,
  readXml,
} from './projectFiles';

const APP_PLIST = 'ios/Sirocco/Info.plist';
const EXTENSION_PLIST = 'ios/SiroccoAudioUnit/Info.plist';

test.each(
  listFiles('ios', /\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/),
)('%s is well-formed XML', file => {
  expect(() => readXml(file)).not.toThrow();
});

describe.each([APP_PLIST, EXTENSION_PLIST])('%s', file => {
  test('registers exactly the staged fonts', () => {
    expect(readPlist(file).UIAppFonts).toEqual(
      FONT_FILE_NAMES.map(name => `fonts/${name}`),
    );
  });

  test('names the App Group of the entitlements', () => {
    const entitlements = readPlist('ios/Shared/Sirocco.entitlements');

    expect(entitlements['com.apple.security.application-groups']).toEqual([
      readPlist(file).SiroccoAppGroup,
    ]);
  });

  test('names a Swift class that exists', () => {
    const classFiles = findMatches(
      readFile(file),
      /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    ).map(name => `${path.dirname(file)}/${name}.swift`);

    expect(findMissingFiles(classFiles)).toEqual([]);
  });
});

test('the app may play in the background', () => {
  expect(readPlist(APP_PLIST).UIBackgroundModes).toEqual(['audio']);
});

test('the app says why it uses the microphone, and the plug-in never does', () => {
  expect(readPlist(APP_PLIST).NSMicrophoneUsageDescription).toMatch(/record/);
  expect(readPlist(EXTENSION_PLIST)).not.toHaveProperty(
    'NSMicrophoneUsageDescription',
  );
});

test('the component codes, which hosts save in projects, never change', () => {
  const {NSExtensionAttributes} = readPlist(EXTENSION_PLIST).NSExtension;

  expect(NSExtensionAttributes.AudioComponents).toMatchObject([
    {type: 'aumu', subtype: 'sroc', manufacturer: 'Siro'},
  ]);
});

test('every image in the asset catalog exists', () => {
  const images = listFiles('ios', /set\/Contents\.json$/).flatMap(file =>
    JSON.parse(readFile(file)).images.map(
      ({filename}) => `${path.dirname(file)}/${filename}`,
    ),
  );

  expect(images).not.toEqual([]);
  expect(findMissingFiles(images)).toEqual([]);
});

test('the icon is 1024 pixels square with no alpha, as the App Store requires', () => {
  const RGB_COLOR_TYPE = 2;
  const png = readFile(
    'ios/Sirocco/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    null,
  );

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png[25],
  }).toEqual({width: 1024, height: 1024, colorType: RGB_COLOR_TYPE});
});

test('the PluginView module exports every method that JavaScript calls', () => {
  const exportedNames = findMatches(
    readFile('ios/SiroccoAudioUnit/PluginViewModule.m'),
    /RCT_EXPORT_METHOD\((\w+)/g,
  );
  const calledNames = findMatches(
    readFile('src/services/device/pluginServices.js'),
    /pluginView\.(\w+)\(/g,
  );

  expect(exportedNames.sort()).toEqual(calledNames.sort());
});
