import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createOfflineEngine} from '../../dev/engine/createOfflineEngine';
import {createPresetFiles} from '../../src/services/presets/presetFiles';
import {createSampleLibrary} from '../../src/services/sampleLibrary';
import {loadInputs} from './loadInputs';
import {createNodeFileSystem} from './nodeFileSystem';
import {parseOptions} from './parseOptions';

const MIDI_NOTE_COUNT = 128;

function createServices(audioEngine, fileSystem) {
  const sampleLibrary = createSampleLibrary({audioEngine, fileSystem});
  const services = {audioEngine, fileSystem, sampleLibrary};
  return {...services, presetFiles: createPresetFiles(services)};
}

/** Renders the engine's latency more and drops as much from the start, as a host does. */
function compensateLatency(audioEngine, audio) {
  const latencyFrames = audioEngine.getLatencyFrames();
  const tail = audioEngine.renderFrames(latencyFrames);
  const [left, right] = ['left', 'right'].map(side => {
    const samples = new Float32Array(audio[side].length + latencyFrames);
    samples.set(audio[side]);
    samples.set(tail[side], audio[side].length);
    return samples.subarray(latencyFrames);
  });
  return {...audio, left, right};
}

function renderAudio(audioEngine, {durationSeconds, events}) {
  let maxGrainCountPerVoice = 0;
  const audio = audioEngine.render(durationSeconds, {
    events,
    onBlock() {
      const counts = audioEngine
        .getStatus()
        .voices.map(voice => voice.grainCount);
      maxGrainCountPerVoice = Math.max(maxGrainCountPerVoice, ...counts);
    },
  });
  const activeNotes = audioEngine.getStatus().voices.map(voice => voice.note);
  return {
    audio: compensateLatency(audioEngine, audio),
    activeNotes,
    maxGrainCountPerVoice,
  };
}

function createSourceReport({format, rate, channels, frames, rms}) {
  return {format, sampleRate: rate, channels, frames, rms};
}

const createAnalysisReport = ({kind, beatCount}) => ({kind, beatCount});

async function renderToFiles(services, options) {
  const {audioEngine, presetFiles} = services;
  const {document, sample, tuningCents, settings, viewState} = await loadInputs(
    services,
    options,
  );
  document.warnings.forEach(warning => console.error(warning));
  audioEngine.setSettings(settings);
  audioEngine.setTuning(tuningCents);
  audioEngine.setSound({
    ...document.patch,
    pcm: sample?.stored.pcm ?? null,
    viewState,
  });

  const {audio, activeNotes, maxGrainCountPerVoice} = renderAudio(
    audioEngine,
    options,
  );
  if (options.outputPath) {
    fs.writeFileSync(options.outputPath, audioEngine.encodeWav(audio));
  }
  if (options.savedPresetPath) {
    await presetFiles.writeFile(options.savedPresetPath, document);
  }
  if (options.savedStatePath) {
    fs.writeFileSync(options.savedStatePath, await audioEngine.saveState());
  }
  return {
    sample: sample && createSourceReport(sample.source),
    analysis: sample && createAnalysisReport(sample.stored.analysis),
    tableCents: tuningCents ?? Array(MIDI_NOTE_COUNT).fill(0),
    activeNotes: activeNotes.sort((first, second) => first - second),
    maxGrainCountPerVoice,
  };
}

/** Runs `npm run render` with `args`, and resolves with its report. */
export async function runRenderCommand(args, {wasmPath, getBundledPath}) {
  const options = parseOptions(args);
  const {sampleRate, blockSize, seed} = options;
  const wasmModule = new WebAssembly.Module(fs.readFileSync(wasmPath));
  const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'sirocco-render-'));
  try {
    const fileSystem = createNodeFileSystem({rootDirectory, getBundledPath});
    const audioEngine = createOfflineEngine({
      wasmModule,
      fileSystem,
      sampleRate,
      blockSize,
      seed,
    });
    return await renderToFiles(
      createServices(audioEngine, fileSystem),
      options,
    );
  } finally {
    fs.rmSync(rootDirectory, {recursive: true});
  }
}
