/**
 * The checks of ios/ and android/ that need neither platform's SDK.
 * Needs ktlint, clang-format, g++ and a JDK in JAVA_HOME.
 */
const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {runCommand} = require('./lib/nativeBuild');
const {PROJECT_DIRECTORY} = require('./lib/paths');

function listTrackedFiles(...patterns) {
  const options = {cwd: PROJECT_DIRECTORY, encoding: 'utf8'};
  return execFileSync('git', ['ls-files', ...patterns], options)
    .trim()
    .split('\n');
}

const javaHome = process.env.JAVA_HOME;
if (!javaHome) {
  console.error('Set JAVA_HOME to a JDK: its jni.h is needed.');
  process.exit(1);
}

runCommand('ktlint', listTrackedFiles('android/*.kt'));
runCommand('clang-format', [
  ...['--dry-run', '--Werror'],
  ...listTrackedFiles('android/*.cpp', 'android/*.h'),
  ...listTrackedFiles('ios/*.h', 'ios/*.m', 'ios/*.mm'),
]);
runCommand('g++', [
  ...['-std=c++20', '-fsyntax-only', '-Wall', '-Wextra', '-Werror'],
  ...['-I', 'native'],
  ...['-isystem', path.join(javaHome, 'include')],
  ...['-isystem', path.join(javaHome, 'include', process.platform)],
  ...listTrackedFiles('android/*.cpp'),
]);
