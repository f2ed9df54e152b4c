const path = require('node:path');
const vm = require('node:vm');
const esbuild = require('esbuild');
const {PROJECT_DIRECTORY} = require('./paths');

/** Loads one of the app's ES modules, given its path from the project root. */
function requireSource(relativePath) {
  const {outputFiles} = esbuild.buildSync({
    entryPoints: [path.join(PROJECT_DIRECTORY, relativePath)],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const sourceModule = {};
  vm.compileFunction(outputFiles[0].text, ['module', 'require'])(
    sourceModule,
    require,
  );
  return sourceModule.exports;
}

module.exports = {requireSource};
