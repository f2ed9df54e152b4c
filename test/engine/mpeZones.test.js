import {
  BEND_MAX,
  createBendRangeRpn,
  createChannelPressure,
  createMpeConfiguration,
  createPitchBend,
  noteOn,
} from './support/midi';
import {
  createMpeEngine,
  MANAGER_SHIFT,
  measureShift,
  MEMBER_SHIFT,
  playLevels,
  PRESET_SHIFT,
  QUARTER_BEND,
} from './support/mpeEngine';
import {createSettings, findPitch, playSpectrum} from './support/toneEngine';

const SHIFTS = {
  manager: MANAGER_SHIFT,
  member: MEMBER_SHIFT,
  none: PRESET_SHIFT,
};
const createLowerZone = memberCount => createMpeConfiguration(1, memberCount);
const createUpperZone = memberCount => createMpeConfiguration(16, memberCount);

test.each([
  ['the setting alone gives a full lower zone', [], {16: 'member'}],
  [
    'a channel outside all zones is plain MIDI',
    createLowerZone(3),
    {4: 'member', 5: 'none'},
  ],
  [
    'the upper zone counts down from 16',
    createUpperZone(2),
    {16: 'manager', 14: 'member'},
  ],
  [
    'the newer zone takes the overlap',
    [...createUpperZone(10), ...createLowerZone(14)],
    {16: 'none'},
  ],
  [
    'a count of 0 disables one zone',
    [...createUpperZone(2), ...createLowerZone(0)],
    {2: 'none', 15: 'member'},
  ],
  [
    'a message on a member channel is ignored',
    createMpeConfiguration(5, 0),
    {5: 'member'},
  ],
  [
    'a message resets the bend range',
    [...createBendRangeRpn(2, 4), ...createLowerZone(15)],
    {2: 'member'},
  ],
])('%s', (_, setup, rolesByChannel) => {
  Object.entries(rolesByChannel).forEach(([channel, role]) =>
    expect(measureShift(Number(channel), setup)).toBe(SHIFTS[role]),
  );
});

test("one zone's manager does not affect the other zone", () => {
  const setup = [...createUpperZone(2), ...createPitchBend(1, BEND_MAX)];
  expect(measureShift(15, setup)).toBe(MEMBER_SHIFT);
});

test('a change stops only the notes of channels that leave the zone', () => {
  expect(playLevels(createLowerZone(1))).toEqual([0.5, 0]);
});

test('a change resets the controllers of channels that leave the zone', () => {
  const levels = playLevels(
    createChannelPressure(3, 127),
    createLowerZone(1),
    noteOn(3, 79),
  );
  expect(levels).toEqual([0.5, 0.5]);
});

test.each([
  ['on', false, createLowerZone(5)],
  ['off', true, createLowerZone(0)],
])('a message turns the setting %s, with a notice', async (_, mpe, bytes) => {
  const engine = createMpeEngine({mpe});
  const listener = jest.fn();
  engine.addListener(listener);

  playSpectrum(engine, bytes);

  expect(listener.mock.calls).toEqual([
    [{type: 'mpeConfigured', isEnabled: !mpe}],
  ]);
  expect((await engine.getInstanceState()).settings.mpe).toBe(!mpe);
});

test("the view's echo of the setting keeps the configured zone", () => {
  const engine = createMpeEngine({mpe: false});
  playSpectrum(engine, createLowerZone(3));

  engine.setSettings(createSettings({mpe: true}));

  const spectrum = playSpectrum(
    engine,
    createPitchBend(9, QUARTER_BEND),
    noteOn(9, 72),
  );
  expect(findPitch(spectrum)).toBeCloseTo(72 + PRESET_SHIFT, 2);
});

describe('a restored state', () => {
  async function restoreAfter(setup, settings) {
    const engine = createMpeEngine(settings);
    playSpectrum(engine, setup);
    const restoredEngine = createMpeEngine({mpe: false});
    await restoredEngine.restoreState(await engine.saveState());
    return restoredEngine;
  }

  function measureFullBend(engine, channel) {
    const spectrum = playSpectrum(
      engine,
      createPitchBend(channel, BEND_MAX),
      noteOn(channel, 57),
    );
    return findPitch(spectrum) - 57;
  }

  test('keeps the members’ bend range', async () => {
    const engine = await restoreAfter(createBendRangeRpn(2, 24));

    expect(measureFullBend(engine, 3)).toBeCloseTo(24, 2);
  });

  test('keeps the bend range without MPE', async () => {
    const engine = await restoreAfter(createBendRangeRpn(1, 12), {mpe: false});

    expect(measureFullBend(engine, 1)).toBeCloseTo(12, 2);
  });

  test('keeps the zones', async () => {
    const engine = await restoreAfter(createUpperZone(2));

    expect(measureFullBend(engine, 16)).toBeCloseTo(2, 1);
  });

  test('keeps them when it is saved again before any audio', async () => {
    const engine = await restoreAfter(createBendRangeRpn(2, 24));

    await engine.restoreState(await engine.saveState());

    expect(measureFullBend(engine, 3)).toBeCloseTo(24, 2);
  });

  test('replaces the range that the engine had', async () => {
    const engine = createMpeEngine();
    const state = await engine.saveState();
    playSpectrum(engine, createBendRangeRpn(2, 24));

    await engine.restoreState(state);

    expect(measureFullBend(engine, 3)).toBeCloseTo(48, 2);
  });
});
