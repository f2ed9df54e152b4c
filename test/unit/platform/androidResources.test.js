import path from 'node:path';
import {
  findMatches,
  findMissingFiles,
  listFiles,
  readFile,
  readXml,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;

function readManifest(sourceSet) {
  return readXml(`${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`)
    .manifest[0];
}

/** Returns "type/name" for each file resource and each value. */
function listDefinedResources() {
  return listFiles(RESOURCE_DIRECTORY).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') {
      return `${type}/${path.basename(file, '.xml')}`;
    }
    return Object.entries(readXml(file).resources[0]).flatMap(
      ([valueType, values]) => values.map(({name}) => `${valueType}/${name}`),
    );
  });
}

test.each(listFiles(SOURCE_DIRECTORY, /\.xml$/))('%s is well-formed', file => {
  expect(() => readXml(file)).not.toThrow();
});

test('a release build has no network permission, even from a library', () => {
  const entries = ['main', 'release']
    .flatMap(sourceSet => readManifest(sourceSet)['uses-permission'])
    .filter(({name}) => /INTERNET|NETWORK|WIFI/.test(name));

  expect(entries).toEqual([
    {name: 'android.permission.INTERNET', node: 'remove'},
  ]);
});

test('the app may record, and installs without a microphone', () => {
  const manifest = readManifest('main');

  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.RECORD_AUDIO',
  });
  expect(manifest['uses-feature']).toContainEqual({
    name: 'android.hardware.microphone',
    required: 'false',
  });
});

test('other apps may capture the output', () => {
  const [application] = readManifest('main').application;

  expect(application.allowAudioPlaybackCapture).toBe('true');
});

test('every class in the manifest exists', () => {
  const classFiles = findMatches(
    readFile(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`),
    /android:name="\.(\w+)"/g,
  ).map(name => `${SOURCE_DIRECTORY}/main/java/app/sirocco/${name}.kt`);

  expect(findMissingFiles(classFiles)).toEqual([]);
});

test('every referenced resource is defined', () => {
  const sources = listFiles(SOURCE_DIRECTORY, /\.(xml|kt)$/).map(file =>
    readFile(file),
  );
  const references = findMatches(
    sources.join('\n'),
    /(?:[">]@|\bR\.)(\w+[/.]\w+)/g,
  ).map(reference => reference.replace('.', '/'));
  const definedResources = listDefinedResources();

  expect(references.filter(name => !definedResources.includes(name))).toEqual(
    [],
  );
});

test('the launcher icon has the paths of assets/icon.svg', () => {
  const androidPaths = findMatches(
    readFile(`${RESOURCE_DIRECTORY}/values/icon_paths.xml`),
    />(M.+)</g,
  );

  expect(androidPaths).toEqual(
    findMatches(readFile('assets/icon.svg'), / d="(.+)"/g),
  );
});

test('no signing key is in the Android project', () => {
  expect(listFiles('android', /\.(keystore|jks|p12)$/)).toEqual([]);
});
