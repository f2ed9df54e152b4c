import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {getBundledPath} from '../../scripts/lib/bundledFiles';
import {PROJECT_DIRECTORY} from '../../scripts/lib/paths';
import {runRenderCommand} from '../../scripts/render/runRenderCommand';
import {createDrumLoop} from './analysis/support';
import {
  createSine,
  createTemporaryPath,
  createWavBytes,
  findOnsetFrame,
  measureFrequency,
  measureMaxDifference,
  measurePeak,
  parseFloatWav,
  writeTemporaryFile,
} from './harness';

const runRender = (...args) =>
  runRenderCommand(['--duration-seconds', '0.5', ...args], {
    wasmPath: process.env.SIROCCO_WASM_PATH,
    getBundledPath,
  });

async function renderAudio(...args) {
  const outputPath = createTemporaryPath();
  await runRender(...args, '--output-file', outputPath);
  return parseFloatWav(readFileSync(outputPath));
}

const runScript = (...args) =>
  spawnSync(process.execPath, ['scripts/render.js', ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });

const writeEvents = events => writeTemporaryFile(JSON.stringify(events));
const writeSine = (frequencyHz, {seconds, sampleRate = 48000} = {}) =>
  writeTemporaryFile(
    createWavBytes(createSine(frequencyHz, {seconds, sampleRate}), {
      sampleRate,
    }),
  );

test('the command prints one JSON report', () => {
  const {status, stdout} = runScript('--duration-seconds', '0.01');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    sample: null,
    analysis: null,
    tableCents: Array(128).fill(0),
    activeNotes: [60],
    maxGrainCountPerVoice: expect.any(Number),
  });
});

test('a rejected file exits 1 with the app’s message', () => {
  const {status, stderr} = runScript('--sample', writeTemporaryFile('text'));
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Can't read this file\n/);
});

test('--sample reports the source file', async () => {
  const samplePath = writeSine(440, {sampleRate: 22050});
  expect((await runRender('--sample', samplePath)).sample).toEqual({
    format: 'wav',
    sampleRate: 22050,
    channels: 1,
    frames: 22050,
    rms: Array(2).fill(expect.closeTo(0.5 * Math.SQRT1_2, 3)),
  });
});

test('--sample applies the detected root, so note 60 is middle C', async () => {
  const {left, sampleRate} = await renderAudio('--sample', writeSine(440));
  expect(measureFrequency(left, sampleRate)).toBeCloseTo(261.6, 0);
});

test.each([
  ['no preset', true, []],
  ['Init', true, ['--preset', `${PROJECT_DIRECTORY}/assets/presets/init.xml`]],
  [
    'a designed sound',
    false,
    ['--preset', `${PROJECT_DIRECTORY}/assets/presets/tape-lead.xml`],
  ],
])('--sample with %s syncs a loop: %s', async (_, scanSync, args) => {
  const samplePath = writeTemporaryFile(createWavBytes(createDrumLoop()));
  const presetPath = createTemporaryPath();
  await runRender('--sample', samplePath, '--save-preset', presetPath, ...args);
  expect(readFileSync(presetPath, 'utf8')).toContain(`<scanSync>${scanSync}<`);
});

test('--sample reports the kind and the beat count', async () => {
  const samplePath = writeTemporaryFile(createWavBytes(createDrumLoop()));
  expect((await runRender('--sample', samplePath)).analysis).toEqual({
    kind: 'loop',
    beatCount: 4,
  });
});

describe('a sample over 60 s', () => {
  const longPath = writeSine(100, {seconds: 61, sampleRate: 8000});

  test('is rejected without --trim', async () => {
    await expect(runRender('--sample', longPath)).rejects.toThrow('60 s');
  });

  test('keeps its first 60 s with --trim', async () => {
    const {sample} = await runRender('--sample', longPath, '--trim');
    expect(sample.frames / sample.sampleRate).toBe(60);
  });
});

test('--set takes parameters and settings, at any --sample-rate', async () => {
  const {left, sampleRate} = await renderAudio(
    ...['--set', 'oscLevel=1', '--set', 'aRefHz=432', '--sample-rate', '44100'],
    ...['--events', writeEvents([[0, 0x90, 69, 100]])],
  );
  expect(sampleRate).toBe(44100);
  expect(measureFrequency(left, sampleRate)).toBeCloseTo(432, 0);
});

test('--tuning reports the table’s offsets', async () => {
  const scalePath = writeTemporaryFile('Quarter tones\n1\n50.0\n', 'a.scl');
  const {tableCents} = await runRender('--tuning', scalePath);
  expect(tableCents[62]).toBeCloseTo(-100, 2);
});

test('activeNotes lists, ascending, the notes that still sound', async () => {
  const events = [72, 48, 60].map(note => [0, 0x90, note, 100]);
  const eventsPath = writeEvents([...events, [0.01, 0x80, 60, 0]]);
  const {activeNotes} = await runRender('--events', eventsPath);
  expect(activeNotes).toEqual([48, 72]);
});

test('maxGrainCountPerVoice reaches the grain cap', async () => {
  const assignments = ['oscToGrain=1', 'grainRate=200', 'grainCount=12'];
  const report = await runRender(
    ...assignments.flatMap(text => ['--set', text]),
  );
  expect(report.maxGrainCountPerVoice).toBe(12);
});

test('--seed changes the random choices', async () => {
  const renderNoise = seed =>
    renderAudio('--set', 'noiseLevel=1', '--seed', seed);
  const [first, second] = await Promise.all(['1', '2'].map(renderNoise));
  expect(measureMaxDifference(first.left, second.left)).toBeGreaterThan(0.01);
});

test('a preset from --save-preset renders the same audio', async () => {
  const presetPath = createTemporaryPath('Round trip.xml');
  const original = await renderAudio(
    ...['--sample', writeSine(330), '--set', 'pitchRandom=0.3'],
    ...['--save-preset', presetPath],
  );
  const reloaded = await renderAudio('--preset', presetPath);
  expect(measurePeak(original.left)).toBeGreaterThan(0.05);
  expect(measureMaxDifference(reloaded.left, original.left)).toBe(0);
});

test("a note sounds from its event's frame, without the engine's latency", async () => {
  const {left} = await renderAudio(
    ...[
      '--set',
      'noiseLevel=1',
      '--events',
      writeEvents([[0.1, 144, 60, 100]]),
    ],
  );
  expect(findOnsetFrame(left)).toBe(4800);
});

describe('a state from --save-state', () => {
  async function saveState() {
    const statePath = createTemporaryPath();
    const audio = await renderAudio(
      ...['--sample', writeSine(330), '--set', 'aRefHz=432'],
      ...['--set', 'envelopes.0.steps.1.level=0.5', '--save-state', statePath],
    );
    return {statePath, audio};
  }

  test('renders the same audio through --state', async () => {
    const {statePath, audio} = await saveState();
    const restored = await renderAudio('--state', statePath);
    expect(measurePeak(audio.left)).toBeGreaterThan(0.05);
    expect(measureMaxDifference(restored.left, audio.left)).toBe(0);
  });

  test('is saved again unchanged', async () => {
    const {statePath} = await saveState();
    const copyPath = createTemporaryPath();
    await runRender('--state', statePath, '--save-state', copyPath);
    expect(readFileSync(copyPath).equals(readFileSync(statePath))).toBe(true);
  });

  test('yields to --set', async () => {
    const {statePath} = await saveState();
    const {left} = await renderAudio('--state', statePath, '--set', 'volume=0');
    expect(measurePeak(left)).toBe(0);
  });
});

test.each([
  [['--state', writeTemporaryFile('text')], 'has no Sirocco header'],
  [['--set', 'volume'], '--set must be PATH=VALUE'],
  [['--set', 'volume=2'], 'volume must be from 0 to 1'],
  [['--set', 'envelopes.0.steps.9.level=1'], 'a step that the patch lacks'],
  [['--block-size', '0'], '--block-size must be an integer'],
  [['--events', writeEvents([[0, 60, 100]])], '--events entry 0 must be'],
  [['--loud'], "Unknown option '--loud'"],
])('invalid options (case %#) are rejected by name', async (args, message) => {
  await expect(runRender(...args)).rejects.toThrow(message);
});
