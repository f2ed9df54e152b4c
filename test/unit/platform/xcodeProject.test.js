import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {
  findMatches,
  findMissingFiles,
  listFiles,
  readFile,
} from './projectFiles';

const {objects} = parse(readFile('ios/Sirocco.xcodeproj/project.pbxproj'));

function listObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function findTarget(name) {
  return listObjects('PBXNativeTarget').find(target => target.name === name);
}

function getFilePath(fileId) {
  const group = listObjects('PBXGroup').find(({children}) =>
    children.includes(fileId),
  );
  return path.posix.join('ios', group.path ?? '', objects[fileId].path);
}

function listPhases(targetName, isa) {
  return findTarget(targetName)
    .buildPhases.map(id => objects[id])
    .filter(phase => phase.isa === isa);
}

function listPhaseFiles(targetName, isa) {
  return listPhases(targetName, isa)
    .flatMap(phase => phase.files)
    .map(id => getFilePath(objects[id].fileRef))
    .sort();
}

function getScripts(targetName) {
  return listPhases(targetName, 'PBXShellScriptBuildPhase')
    .map(phase => phase.shellScript)
    .join('\n');
}

test('every referenced file exists', () => {
  const files = Object.keys(objects)
    .filter(id => objects[id].isa === 'PBXFileReference')
    .filter(id => objects[id].sourceTree === '<group>')
    .map(getFilePath)
    // `pod install` adds references to files that it generates.
    .filter(file => !file.startsWith('ios/Pods/'));

  expect(files).toContain('ios/Sirocco/Info.plist');
  expect(findMissingFiles(files)).toEqual([]);
});

test('the app embeds the extension', () => {
  expect(listPhaseFiles('Sirocco', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/SiroccoAudioUnit.appex',
  ]);
});

test('the extension loads the bundle that its script phase writes', () => {
  const scripts = getScripts('SiroccoAudioUnit');
  const [entryName] = findMatches(scripts, /ENTRY_FILE=(\S+)\.js/g);
  const [bundleName] = findMatches(scripts, /BUNDLE_NAME=(\S+)/g);

  expect(findMissingFiles([`${entryName}.js`])).toEqual([]);
  expect(
    readFile('ios/SiroccoAudioUnit/AudioUnitViewController.swift'),
  ).toContain(`entryName: "${entryName}", bundleName: "${bundleName}"`);
});

describe.each(['Sirocco', 'SiroccoAudioUnit'])('target %s', targetName => {
  const listTargetFiles = pattern =>
    ['ios/Shared', `ios/${targetName}`].flatMap(directory =>
      listFiles(directory, pattern),
    );

  test('compiles every source in its own and the shared directory', () => {
    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listTargetFiles(/\.(m|mm|swift)$/),
    );
  });

  test('every quoted include is one of its headers or in native/', () => {
    const sources = listTargetFiles(/\.(h|m|mm)$/).map(file => readFile(file));
    const headers = [
      ...listTargetFiles(/\.h$/).map(file => path.basename(file)),
      ...listFiles('native', /\.h$/).map(file => file.replace('native/', '')),
    ];
    const includes = findMatches(
      sources.join('\n'),
      /#(?:import|include) "(.+)"/g,
    );

    expect(includes.filter(name => !headers.includes(name))).toEqual([]);
  });

  test('the files in its build settings exist', () => {
    const configurations =
      objects[findTarget(targetName).buildConfigurationList]
        .buildConfigurations;
    const files = configurations
      .map(id => objects[id].buildSettings)
      .flatMap(settings => [
        settings.INFOPLIST_FILE,
        settings.SWIFT_OBJC_BRIDGING_HEADER,
      ])
      .concat(
        findMatches(
          readFile('ios/Shared/Sirocco.xcconfig'),
          /CODE_SIGN_ENTITLEMENTS = (.+)/g,
        ),
      );

    expect(findMissingFiles(files.map(file => `ios/${file}`))).toEqual([]);
  });

  test('stages the fonts and factory files', () => {
    expect(getScripts(targetName)).toContain('/../scripts/stageAssets.js');
  });

  test('ships the privacy manifest', () => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toContain(
      'ios/Shared/PrivacyInfo.xcprivacy',
    );
  });

  test('is in the Podfile', () => {
    expect(readFile('ios/Podfile')).toContain(`target '${targetName}'`);
  });
});
