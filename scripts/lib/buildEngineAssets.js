const fs = require('node:fs/promises');
const path = require('node:path');
const esbuild = require('esbuild');
const {buildWasm} = require('./buildWasm');
const {PROJECT_DIRECTORY} = require('./paths');

/** Writes engine.wasm, worklet.js and worker.js, which the page loads by URL. */
async function buildEngineAssets(outputDirectory) {
  await esbuild.build({
    absWorkingDir: path.join(PROJECT_DIRECTORY, 'dev/engine/browser'),
    entryPoints: ['worklet.js', 'worker.js'],
    bundle: true,
    outdir: outputDirectory,
  });
  await fs.copyFile(
    await buildWasm(),
    path.join(outputDirectory, 'engine.wasm'),
  );
}

module.exports = {buildEngineAssets};
