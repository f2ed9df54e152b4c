import {createSerialQueue} from '../../../src/utils/createSerialQueue';

// Small enough that an AudioWorklet copies one chunk well within a block.
const CHUNK_BYTE_COUNT = 256 * 1024;
const TAKE_STORE_INTERVAL_MS = 1000;
const WAV_HEADER_BYTE_COUNT = 58;

/**
 * Stands for a phone's loader thread: runs asynchronous commands one at a time.
 * Those that need the instrument run in the worklet, and the rest in the Worker.
 */
export async function createLoader({
  callWorklet,
  runInWorker,
  fileSystem,
  sampleRate,
}) {
  const runInWorklet = async (name, args) =>
    (await callWorklet('runCommand', [name, args])).value;
  const fileCommandNames = await runInWorklet('listFileCommands');
  const enqueueTask = createSerialQueue();

  /** Resolves with `{path, content}` for each argument that names a file. */
  async function openInputFiles(args) {
    const paths = args.filter(argument => typeof argument === 'string');
    const files = await Promise.all(
      paths.map(async path => ({
        path,
        content: await fileSystem.findBlob(path),
      })),
    );
    return files.filter(file => file.content);
  }

  async function storeFiles(writtenFiles) {
    for (const {path, parts} of writtenFiles) {
      await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
      await fileSystem.writeBytes(path, new Blob(parts));
    }
  }

  /** An AudioWorklet cannot read a Blob. */
  async function runInWorkletWithFiles(name, args, inputFiles) {
    const files = await Promise.all(
      inputFiles.map(async ({path, content}) => ({
        path,
        content: new Uint8Array(await content.arrayBuffer()),
      })),
    );
    const buffers = files.map(file => file.content.buffer);
    return callWorklet('runWithFiles', [name, args, files], buffers);
  }

  async function decode(_name, [path, base64Range], inputFiles) {
    const {value} = await runInWorker(
      'exportSample',
      [path, base64Range],
      inputFiles,
    );
    const {description, frameCount, bytes} = value;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      const chunk = bytes.slice(offset, offset + CHUNK_BYTE_COUNT);
      await runInWorklet('importSampleChunk', [frameCount, offset, chunk]);
    }
    const reply = await runInWorkletWithFiles(
      'finishSampleImport',
      [path, base64Range, description],
      inputFiles,
    );
    return {...reply, value: {...description, pcm: reply.value}};
  }

  async function queueAuditionSegment(_name, args, inputFiles) {
    const [playbackId, path, start, duration] = args;
    const {value} = await runInWorker(
      'exportAuditionSegment',
      [path, start, duration, sampleRate],
      inputFiles,
    );
    return callWorklet(
      'runWithFiles',
      ['importAuditionSegment', [playbackId, start, sampleRate, value.bytes]],
      [value.bytes.buffer],
    );
  }

  /** A phone writes a take as it records, so that it survives a kill. */
  function storeTakeUntilFinished(path) {
    const readRange = async (...range) =>
      (await callWorklet('readOpenFile', [path, ...range])).value.bytes;
    let audio = new Blob();
    async function storeTake() {
      const header = await readRange(0, WAV_HEADER_BYTE_COUNT);
      audio = new Blob([audio, await readRange(header.length + audio.size)]);
      await storeFiles([{path, parts: [header, audio]}]);
    }
    const timer = setInterval(
      () => enqueueTask(storeTake).catch(() => clearInterval(timer)),
      TAKE_STORE_INTERVAL_MS,
    );
  }

  async function startTake(name, args, inputFiles) {
    const reply = await runInWorkletWithFiles(name, args, inputFiles);
    storeTakeUntilFinished(args[0]);
    return reply;
  }

  async function runWithFiles(name, args) {
    const inputFiles = await openInputFiles(args);
    const runRemotely =
      {decode, queueAuditionSegment, startTake}[name] ??
      (fileCommandNames.includes(name) ? runInWorker : runInWorkletWithFiles);
    const {value, writtenFiles} = await runRemotely(name, args, inputFiles);
    await storeFiles(writtenFiles);
    return value;
  }

  return {
    runInWorklet,
    postCommand: (name, args) => enqueueTask(() => runWithFiles(name, args)),
    /** For files that the worklet finished by itself, such as a recording. */
    storeFiles: writtenFiles => enqueueTask(() => storeFiles(writtenFiles)),
  };
}
