const {spawnSync} = require('node:child_process');
const os = require('node:os');
const path = require('node:path');
const {BUILD_DIRECTORY, PROJECT_DIRECTORY} = require('./paths');

/** CMAKE_BUILD_PARALLEL_LEVEL overrides the core count. */
const JOB_COUNT =
  Number(process.env.CMAKE_BUILD_PARALLEL_LEVEL) || os.availableParallelism();

/** Runs a command in the project directory, and exits the process if it fails. */
function runCommand(command, args, stdout = 'inherit') {
  const {error, status} = spawnSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['inherit', stdout, 'inherit'],
  });
  if (error) {
    console.error(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Logs to standard error, which leaves standard output to the caller's results. */
const runCmake = args => runCommand('cmake', args, process.stderr);

/** Configures native/ into build/native/<name> and returns that directory. */
function configureNative(name, cmakeOptions) {
  const directory = path.join(BUILD_DIRECTORY, 'native', name);
  runCmake([
    ...['-S', 'native', '-B', directory],
    '--log-level=WARNING',
    ...cmakeOptions,
  ]);
  return directory;
}

/** Configures and builds one target, and returns the build directory. */
function buildNative(name, cmakeOptions, target) {
  const directory = configureNative(name, cmakeOptions);
  runCmake([
    ...['--build', directory],
    ...['--target', target],
    ...['--parallel', String(JOB_COUNT)],
  ]);
  return directory;
}

module.exports = {JOB_COUNT, buildNative, configureNative, runCommand};
