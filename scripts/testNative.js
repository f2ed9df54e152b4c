// Builds and runs the C++ tests in each configuration.
// Usage: npm run test:native -- [address] [thread] [aarch64]
const {buildNative, runCommand} = require('./lib/nativeBuild');

const CONFIGURATIONS = {
  address: ['-DSIROCCO_SANITIZERS=address,undefined'],
  thread: ['-DSIROCCO_SANITIZERS=thread'],
  aarch64: [
    '-DCMAKE_SYSTEM_NAME=Linux',
    '-DCMAKE_SYSTEM_PROCESSOR=aarch64',
    '-DCMAKE_CXX_COMPILER=aarch64-linux-gnu-g++',
    '-DCMAKE_CXX_FLAGS=-O2',
    '-DCMAKE_EXE_LINKER_FLAGS=-static',
    '-DCMAKE_CROSSCOMPILING_EMULATOR=qemu-aarch64',
  ],
};

function testConfiguration(name) {
  console.log(`\n== ${name}`);
  const cmakeOptions = ['-DCMAKE_UNITY_BUILD=ON', ...CONFIGURATIONS[name]];
  const directory = buildNative(name, cmakeOptions, 'sirocco_checks');
  runCommand('ctest', [
    '--test-dir',
    directory,
    '--output-on-failure',
    '--timeout',
    '600',
  ]);
}

const requestedNames = process.argv.slice(2);
const allNames = Object.keys(CONFIGURATIONS);
const unknownName = requestedNames.find(name => !allNames.includes(name));
if (unknownName) {
  console.error(
    `Unknown configuration "${unknownName}"; expected ${allNames.join(', ')}`,
  );
  process.exit(1);
}
(requestedNames.length > 0 ? requestedNames : allNames).forEach(
  testConfiguration,
);
