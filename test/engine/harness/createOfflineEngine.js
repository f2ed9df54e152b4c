import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createOfflineEngine as createEngine} from '../../../dev/engine/createOfflineEngine';
import {getBundledPath} from '../../../scripts/lib/bundledFiles';
import {createNodeFileSystem} from '../../../scripts/render/nodeFileSystem';
import {createWavBytes} from './signals';

const wasmModule = new WebAssembly.Module(
  fs.readFileSync(process.env.SIROCCO_WASM_PATH),
);
const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sirocco-test-'));
let fileCount = 0;

afterAll(() => fs.rmSync(rootDirectory, {recursive: true}));

/** The app's `fileSystem` service, over a directory removed after the test file. */
export const fileSystem = createNodeFileSystem({rootDirectory, getBundledPath});

export function createTemporaryPath(name = 'file') {
  return path.join(rootDirectory, `${fileCount++}-${name}`);
}

export function writeTemporaryFile(content, name) {
  const filePath = createTemporaryPath(name);
  fs.writeFileSync(filePath, content);
  return filePath;
}

/** Returns the path of one of Sonic Pi's recordings, such as `ambi_piano`. */
export function getRecordingPath(name) {
  return getBundledPath(`samples/${name}.flac`);
}

/**
 * Returns the real engine (see dev/engine/createOfflineEngine.js) with helpers
 * for tests. Options: `sampleRate`, `blockSize`, `seed`, `isPlugin`, and `params`, an
 * object of values by path.
 */
export function createOfflineEngine({params = {}, ...options} = {}) {
  const engine = createEngine({wasmModule, fileSystem, ...options});

  function setParams(valuesByPath) {
    Object.entries(valuesByPath).forEach(entry => engine.setParam(...entry));
  }

  /** Resolves with decode's result. `useRoot` also applies the detected root. */
  async function loadFile(filePath, {useRoot = false} = {}) {
    const decoded = await engine.decode(filePath);
    engine.setSample(decoded.pcm, decoded.rate);
    engine.releaseSample(decoded.pcm);
    if (useRoot) {
      setParams({rootNote: decoded.root.note, rootCents: decoded.root.cents});
    }
    return decoded;
  }

  /** `signal` is one channel's samples, or an array of channels. */
  function loadSignal(signal, {sampleRate, useRoot} = {}) {
    const wavPath = writeTemporaryFile(createWavBytes(signal, {sampleRate}));
    return loadFile(wavPath, {useRoot});
  }

  /** As when a preset is loaded, but the sample stays. */
  const setPatch = patch => engine.setSound({...patch, restartsNotes: true});

  setParams(params);
  return {...engine, setParams, setPatch, loadFile, loadSignal};
}
