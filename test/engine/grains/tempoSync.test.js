import {createSine} from '../harness';
import {createSettings} from '../support/toneEngine';
import {
  createGrainEngine,
  createHitEngine,
  createHits,
  expectHitsAt,
  findBursts,
  playNote,
} from './support';

const createTransport = (seconds, beatPosition, tempoBpm = 120) => ({
  seconds,
  transport: {tempoBpm, beatPosition, isPlaying: true},
});

describe('scanSync, on a two-beat loop with hits on beats 0, 0.5 and 1.5,', () => {
  const signal = createHits([0, 0.2, 0.6], 0.8);
  const SYNCED = {scanSync: true, beatCount: 2, scanSpeed: 1, position: 0};

  async function playLoop({params, tempoBpm = 120, ...options}) {
    const engine = await createHitEngine(signal, {
      ...SYNCED,
      length: 60,
      grainRate: 50,
      ...params,
    });
    engine.setSettings(createSettings({tempoBpm}));
    return playNote(engine, {seconds: 1.1, ...options}).left;
  }

  test.each([
    [120, {}, [0, 250, 750, 1000]],
    [100, {}, [0, 300, 900]],
    [120, {scanSpeed: 0.5}, [0, 500]],
    [120, {beatCount: 4}, [0, 500]],
    [120, {regionEnd: 0.5}, [0, 500, 1000]],
  ])(
    'starts at note-on at %i BPM with %j',
    async (tempoBpm, params, expectedTimesMs) => {
      expectHitsAt(await playLoop({tempoBpm, params}), expectedTimesMs);
    },
  );

  test("follows a playing host's position", async () => {
    const events = [createTransport(0, 101)];
    expectHitsAt(await playLoop({events}), [250, 500, 750]);
  });

  test("follows a jump of the host's position and tempo", async () => {
    const events = [createTransport(0, 101), createTransport(0.4, 8.25, 60)];
    expectHitsAt(await playLoop({events}), [250, 650]);
  });

  test('plays the downbeat of a note that is 5 ms late', async () => {
    const events = [createTransport(0, 100.01)];
    expectHitsAt(await playLoop({events}), [0, 245, 745, 995]);
  });

  test('does not jump when scanSpeed changes late in a song', async () => {
    const engine = await createGrainEngine({signal, params: SYNCED});
    const events = [
      createTransport(0, 1000),
      {seconds: 0.1, path: 'scanSpeed', value: 0.9995},
    ];
    playNote(engine, {seconds: 0.3, events});
    expect(engine.getStatus().playPosition).toBeCloseTo(0.3, 1);
  });
});

describe('grainRateSync at 1/8', () => {
  async function measureOnsetsMs({params, ...options}) {
    const engine = await createGrainEngine({
      signal: createSine(4000),
      params: {
        grainRateSync: true,
        grainRateDivision: '1/8',
        length: 20,
        ...params,
      },
    });
    const {left} = playNote(engine, {seconds: 0.9, ...options});
    return findBursts(left).map(({peakMs}) => Math.round(peakMs - 10) + 0);
  }

  test('counts from note-on without a host', async () => {
    expect(await measureOnsetsMs({})).toEqual([0, 250, 500, 750]);
  });

  test('ignores rateRandom', async () => {
    const params = {rateRandom: 1};
    expect(await measureOnsetsMs({params})).toEqual([0, 250, 500, 750]);
  });

  test("starts grains on a playing host's grid", async () => {
    const events = [createTransport(0, 7.3)];
    expect(await measureOnsetsMs({events})).toEqual([100, 350, 600, 850]);
  });

  test('starts each grain once when the host rounds its position', async () => {
    // At this tempo every onset falls on the edge of a block.
    const tempoBpm = 112.5;
    const events = Array.from({length: 337}, (_, block) =>
      createTransport(
        block / 375,
        block / 200 + (-1) ** (block % 3) * 1e-5,
        tempoBpm,
      ),
    );
    expect(await measureOnsetsMs({events})).toEqual([0, 267, 533, 800]);
  });
});
