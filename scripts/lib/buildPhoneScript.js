const path = require('node:path');
const babel = require('@babel/core');
const esbuild = require('esbuild');
const {PROJECT_DIRECTORY} = require('./paths');

// What Metro passes to the Babel preset for a release on Hermes.
const BABEL_OPTIONS = {
  cwd: PROJECT_DIRECTORY,
  envName: 'production',
  caller: {name: 'metro', unstable_transformProfile: 'hermes-stable'},
};

const babelPlugin = {
  name: 'babel',
  setup(build) {
    // This module finds its files relative to its own path.
    build.onResolve({filter: /lib\/bundledFiles$/}, () => ({
      path: require.resolve('./bundledFiles'),
      external: true,
    }));
    build.onLoad({filter: /\.[cm]?js$/}, async file => ({
      contents: (await babel.transformFileAsync(file.path, BABEL_OPTIONS)).code,
    }));
  },
};

/** Bundles a module for Node, compiled as the app's release bundle is. */
async function buildPhoneScript(relativePath, outputPath) {
  await esbuild.build({
    entryPoints: [path.join(PROJECT_DIRECTORY, relativePath)],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    conditions: ['react-native'],
    define: {'process.env.NODE_ENV': '"production"'},
    plugins: [babelPlugin],
  });
}

module.exports = {buildPhoneScript};
