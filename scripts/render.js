// Renders a patch offline with the app's own code; see docs/render.md.
const path = require('node:path');
const esbuild = require('esbuild');
const {ensureCachedFile, getCachePath} = require('./lib/buildCache');
const {buildWasm} = require('./lib/buildWasm');
const {getBundledPath} = require('./lib/bundledFiles');

/** Node cannot load src/ directly: its imports have no file extensions. */
async function loadRenderCommand() {
  const {outputFiles} = await esbuild.build({
    entryPoints: [path.join(__dirname, 'render/runRenderCommand.js')],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const [{text}] = outputFiles;
  const bundlePath = getCachePath('render.cjs', text);
  return require(await ensureCachedFile(bundlePath, () => text));
}

async function main() {
  const [{runRenderCommand}, wasmPath] = await Promise.all([
    loadRenderCommand(),
    buildWasm(),
  ]);
  // npm starts scripts in the project directory; paths are relative to the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');
  const args = process.argv.slice(2);
  const report = await runRenderCommand(args, {wasmPath, getBundledPath});
  console.log(JSON.stringify(report));
}

main().catch(({message, detail}) => {
  console.error([message, detail].filter(Boolean).join('\n'));
  process.exitCode = 1;
});
