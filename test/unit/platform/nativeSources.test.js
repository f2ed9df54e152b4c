import path from 'node:path';
import {
  findMatches,
  findMissingFiles,
  listFiles,
  readFile,
} from './projectFiles';

const JNI_DIRECTORY = 'android/app/src/main/jni';
const podspec = readFile('native/SiroccoEngine.podspec');
const androidCmake = readFile(`${JNI_DIRECTORY}/CMakeLists.txt`);

/** The directories of native/ whose sources ship: all but the benchmarks. */
function listShippedDirectories() {
  const names = listFiles('native', /\.(h|cpp)$/).map(
    file => file.split('/')[1],
  );
  return [...new Set(names)].filter(name => name !== 'bench');
}

test('the podspec compiles every shipped directory', () => {
  const [names] = findMatches(
    podspec,
    /source_files = '\{(.+)\}\/\*\*\/\*\.cpp'/g,
  );

  expect(names.split(',').sort()).toEqual(listShippedDirectories());
});

test('the Android build compiles every shipped directory', () => {
  const [coreGlob] = findMatches(
    readFile('native/CMakeLists.txt'),
    /GLOB_RECURSE CORE_SOURCES ([^)]+)/g,
  );
  const names = [
    ...findMatches(coreGlob, /(\w+)\/\*\.cpp/g),
    ...findMatches(androidCmake, /NATIVE_DIRECTORY\}\/(\w+)\/\*\.cpp/g),
  ];

  expect(names.sort()).toEqual(listShippedDirectories());
});

test('every native source has the .cpp extension that the globs match', () => {
  expect(listFiles('native', /\.(c|cc|m|mm)$/)).toEqual([]);
});

test('the paths in the Podfile and the podspec exist', () => {
  const [podDirectory] = findMatches(
    readFile('ios/Podfile'),
    /pod 'SiroccoEngine', :path => '(.+)'/g,
  );
  const [miniaudioDirectory] = findMatches(
    podspec,
    /miniaudio_directory = '(.+)'/g,
  );

  expect(
    findMissingFiles([
      path.join('ios', podDirectory, 'SiroccoEngine.podspec'),
      path.join('native', miniaudioDirectory, 'miniaudio.h'),
    ]),
  ).toEqual([]);
});

test('the paths in the Gradle and CMake files exist', () => {
  const [nativeDirectory] = findMatches(
    androidCmake,
    /NATIVE_DIRECTORY \$\{CMAKE_CURRENT_SOURCE_DIR\}(.+)\)/g,
  );
  const appFiles = findMatches(
    readFile('android/app/build.gradle'),
    /file\("(.+?)"\)/g,
  );
  const includedBuilds = findMatches(
    readFile('android/settings.gradle'),
    /includeBuild\(["'](.+?)["']\)/g,
  );

  expect(
    findMissingFiles([
      path.join(JNI_DIRECTORY, nativeDirectory, 'CMakeLists.txt'),
      ...appFiles.map(file => path.join('android/app', file)),
      ...includedBuilds.map(file => path.join('android', file)),
    ]),
  ).toEqual([]);
});
