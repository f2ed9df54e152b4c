const fs = require('node:fs');
const path = require('node:path');
const {once} = require('node:events');
const {Worker} = require('node:worker_threads');
const {devDependencies} = require('../../package.json');
const {ensureCachedFile, getCachePath} = require('./buildCache');
const {PROJECT_DIRECTORY} = require('./paths');

const INCLUDE_DIRECTORIES = [
  'native',
  'node_modules/miniaudio-source/cpp/whisper.cpp/examples',
];
const COMPILE_FLAGS = [
  '-std=c++20',
  '-O2',
  '-msimd128',
  '-fno-exceptions',
  '-DNDEBUG',
  ...INCLUDE_DIRECTORIES.map(directory => `-I${directory}`),
];
const LINK_FLAGS = [
  '-mexec-model=reactor',
  '-Wl,-z,stack-size=1048576,--stack-first,--strip-debug,--fatal-warnings',
];
const INCLUDE_DIRECTIVE = /^\s*#\s*include\s*["<](.+?)[">]/gm;

// Parsing the standard headers takes seconds, so each unit is a unity build of whole directories.
const SOURCE_DIRECTORIES_BY_UNIT = {
  miniaudio: ['native/io/miniaudio'],
  synthesizer: ['native/dsp', 'native/engine'],
  instrument: ['native/io', 'native/binding', 'dev/engine/wasm'],
};
// These need threads, a device, a plug-in host or POSIX files.
const PHONE_ONLY_SOURCE =
  /^native\/io\/(device\/|host\/|Instrument\.cpp|WorkerThread|FileStream)/;

const resolvePath = filePath => path.join(PROJECT_DIRECTORY, filePath);

function listSources(directory) {
  return fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .filter(name => name.endsWith('.cpp'))
    .sort()
    .map(name => `${directory}/${name}`);
}

/** Adds a file, and the project files that it includes, to `files`. */
function addWithIncludes(files, filePath, content) {
  files[filePath] = content;
  const directories = [path.posix.dirname(filePath), ...INCLUDE_DIRECTORIES];
  for (const [, name] of content.matchAll(INCLUDE_DIRECTIVE)) {
    const includePath = directories
      .map(directory => path.posix.join(directory, name))
      .find(candidate => fs.existsSync(resolvePath(candidate)));
    if (includePath && !(includePath in files)) {
      const text = fs.readFileSync(resolvePath(includePath), 'utf8');
      addWithIncludes(files, includePath, text);
    }
  }
  return files;
}

/** A source belongs to the first unit that names one of its directories. */
function findUnitName(sourcePath) {
  return Object.keys(SOURCE_DIRECTORIES_BY_UNIT).find(name =>
    SOURCE_DIRECTORIES_BY_UNIT[name].some(directory =>
      sourcePath.startsWith(`${directory}/`),
    ),
  );
}

function createUnit([name, directories]) {
  const unitySource = directories
    .flatMap(listSources)
    .filter(
      sourcePath =>
        findUnitName(sourcePath) === name &&
        !PHONE_ONLY_SOURCE.test(sourcePath),
    )
    .map(sourcePath => `#include "${sourcePath}"\n`)
    .join('');
  const command = {
    args: [...COMPILE_FLAGS, '-c', 'unity.cpp'],
    files: addWithIncludes({}, 'unity.cpp', unitySource),
  };
  const inputs = [devDependencies['@yowasp/clang'], command];
  return {name, command, objectPath: getCachePath(`${name}.o`, inputs)};
}

async function runClang(command) {
  const worker = new Worker(path.join(__dirname, 'clangWorker.js'), {
    workerData: command,
  });
  const [output] = await once(worker, 'message');
  await worker.terminate();
  return output;
}

async function compileAndLink(units, log) {
  log('Compiling the audio engine to WebAssembly; the result is cached.');
  let compiledCount = 0;
  const results = await Promise.allSettled(
    units.map(async ({name, command, objectPath}) => {
      await ensureCachedFile(objectPath, () => runClang(command));
      log(`  [${++compiledCount}/${units.length}] ${name}`);
      return [`${name}.o`, fs.readFileSync(objectPath)];
    }),
  );
  const errors = results.flatMap(({reason}) => reason?.message ?? []);
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  const files = Object.fromEntries(results.map(({value}) => value));
  return runClang({args: [...LINK_FLAGS, ...Object.keys(files)], files});
}

/** Builds the engine unless it is cached, and resolves with the .wasm file's path. */
function buildWasm({log = console.error} = {}) {
  const units = Object.entries(SOURCE_DIRECTORIES_BY_UNIT).map(createUnit);
  const objectNames = units.map(unit => path.basename(unit.objectPath));
  const wasmPath = getCachePath('engine.wasm', [LINK_FLAGS, objectNames]);
  return ensureCachedFile(wasmPath, () => compileAndLink(units, log));
}

module.exports = {buildWasm};
