// Runs one clang command on a virtual file system. Clang is synchronous, so
// parallel compilation needs one worker thread per command.
const {parentPort, workerData} = require('node:worker_threads');

function createFileTree(contentsByPath) {
  const tree = {};
  for (const [filePath, content] of Object.entries(contentsByPath)) {
    const directoryNames = filePath.split('/');
    const fileName = directoryNames.pop();
    const directory = directoryNames.reduce(
      (parent, name) => (parent[name] ??= {}),
      tree,
    );
    directory[fileName] = content;
  }
  return tree;
}

async function runCommand({args, files}) {
  const {runClang} = await import('@yowasp/clang');
  // Without arguments this only loads the toolchain, here with its log silenced.
  await runClang(null, {}, {fetchProgress: () => {}});
  let diagnostics = '';
  try {
    const {output} = await runClang(
      ['clang++', ...args, '-o', 'output'],
      createFileTree(files),
      {
        decodeASCII: false,
        stderr: bytes => (diagnostics += Buffer.from(bytes ?? [])),
      },
    );
    parentPort.postMessage(output);
  } catch (error) {
    throw new Error(`clang++ ${args.join(' ')}\n${diagnostics || error}`);
  }
}

runCommand(workerData);
