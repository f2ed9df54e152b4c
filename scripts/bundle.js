/** Builds the release bundles, compiles them to bytecode and prints their sizes. */
const fs = require('node:fs');
const path = require('node:path');
const {runCommand} = require('./lib/nativeBuild');
const {BUILD_DIRECTORY, PROJECT_DIRECTORY} = require('./lib/paths');

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const EXCLUDED_DIRECTORIES = ['dev', 'test', 'scripts'];

const BUNDLES = [
  {name: 'ios', platform: 'ios', entryFile: 'index.js'},
  {name: 'android', platform: 'android', entryFile: 'index.js'},
  {name: 'plugin', platform: 'ios', entryFile: 'index.plugin.js'},
];

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Standard output is left to the sizes.
const runQuietly = (command, args) => runCommand(command, args, 'ignore');

function assertOnlyAppSources(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const excludedSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source => EXCLUDED_DIRECTORIES.includes(source.split(path.sep)[0]));
  if (excludedSources.length > 0) {
    throw new Error(`${sourceMapPath} includes ${excludedSources.join(', ')}`);
  }
}

function buildBundle({name, platform, entryFile}) {
  const basePath = path.join(OUTPUT_DIRECTORY, name);
  runQuietly(process.execPath, [
    path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${basePath}.js`,
    `--assets-dest=${basePath}-assets`,
    `--sourcemap-output=${basePath}.map`,
  ]);
  assertOnlyAppSources(`${basePath}.map`);
  runQuietly(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', `-out=${basePath}.hbc`, `${basePath}.js`],
  );
  const megabytes = fs.statSync(`${basePath}.hbc`).size / 1e6;
  console.log(`${name}: ${megabytes.toFixed(2)} MB of bytecode`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
BUNDLES.forEach(buildBundle);
