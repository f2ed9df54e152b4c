// Checks the format of the portable C++, and runs clang-tidy on what builds on Linux.
// `npm run lint:platform` covers ios/ and android/.
// Usage: npm run lint:native -- [part of a unit's path, such as codec]
const {execFile} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {promisify} = require('node:util');
const {JOB_COUNT, configureNative, runCommand} = require('./lib/nativeBuild');
const {PROJECT_DIRECTORY} = require('./lib/paths');

const SOURCE_DIRECTORIES = ['dev', 'native', 'test'];
const THIRD_PARTY_UNIT = /Miniaudio\.cpp|react_common|sirocco_test_main/;

function listSourceFiles(directory) {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true})
    .filter(file => /\.(cpp|h)$/.test(file))
    .map(file => path.join(directory, file));
}

function listUnits(buildDirectory, unitFilter) {
  return require(path.join(buildDirectory, 'compile_commands.json'))
    .map(({file}) => file)
    .filter(file => file.includes(unitFilter) && !THIRD_PARTY_UNIT.test(file));
}

async function tidyUnit(buildDirectory, unit) {
  try {
    await promisify(execFile)('clang-tidy', ['-p', buildDirectory, unit]);
  } catch (error) {
    console.error(error.stdout || error.message);
    process.exitCode = 1;
  }
}

async function lintNative(unitFilter = '') {
  const buildDirectory = configureNative('lint', [
    '-DCMAKE_EXPORT_COMPILE_COMMANDS=ON',
    '-DCMAKE_UNITY_BUILD=ON',
    // Only this configuration has the TurboModule.
    '-DSIROCCO_SANITIZERS=address',
  ]);
  const queue = listUnits(buildDirectory, unitFilter);
  console.log(`Running clang-tidy on ${queue.length} units`);
  const runJobs = async () => {
    while (queue.length > 0) {
      await tidyUnit(buildDirectory, queue.shift());
    }
  };
  await Promise.all(Array.from({length: JOB_COUNT}, runJobs));

  const sourceFiles = SOURCE_DIRECTORIES.flatMap(listSourceFiles);
  runCommand('clang-format', ['--dry-run', '--Werror', ...sourceFiles]);
}

lintNative(process.argv[2]);
