import {
  GRAIN_FIELDS,
  VALUES_PER_GRAIN,
} from '../../../../constants/grainMarkers';

// An ended grain's streak shrinks for about a second.
const FADE_PER_POLL = 0.03;

function readGrain(values, offset) {
  const length = values[offset + GRAIN_FIELDS.length];
  const direction = values[offset + GRAIN_FIELDS.direction];
  const progress = values[offset + GRAIN_FIELDS.progress];
  const position = values[offset + GRAIN_FIELDS.position];
  return {
    startPosition: position - direction * progress * length,
    length,
    direction,
    progress,
    level: values[offset + GRAIN_FIELDS.level],
    pitch: values[offset + GRAIN_FIELDS.pitch],
    id: values[offset + GRAIN_FIELDS.id],
    note: values[offset + GRAIN_FIELDS.note],
    touchId: values[offset + GRAIN_FIELDS.touchId],
    fade: 0,
  };
}

function groupByVoice(values) {
  const groups = new Map();
  for (let offset = 0; offset < values.length; offset += VALUES_PER_GRAIN) {
    const grain = readGrain(values, offset);
    // Touch ids are not negative, so a note's key cannot be a touch's.
    const voiceKey = grain.touchId < 0 ? -1 - grain.note : grain.touchId;
    if (!groups.has(voiceKey)) {
      groups.set(voiceKey, []);
    }
    groups.get(voiceKey).push(grain);
  }
  return groups;
}

/** Appends the `previousGrains` that have ended to `grains`, newest first. */
function appendEndedGrains(grains, previousGrains, streakCount) {
  if (grains.length >= streakCount) {
    return;
  }
  const soundingIds = new Set(grains.map(({id}) => id));
  previousGrains.forEach(grain => {
    const fade = grain.fade + FADE_PER_POLL;
    const hasRoom = grains.length < streakCount;
    if (hasRoom && fade < 1 && !soundingIds.has(grain.id)) {
      grains.push(Object.assign(grain, {fade, level: 0}));
    }
  });
}

/**
 * Returns a function that takes each result of `getGrains()` and returns a list
 * of grains for each sounding voice. A grain stays after its end, while its
 * `fade` rises from 0 to 1, to fill a sparse voice up to `streakCount`.
 */
export function createGrainHistory(streakCount) {
  let previousGroups = new Map();
  return function addPoll(values) {
    const groups = groupByVoice(values);
    previousGroups.forEach((previousGrains, voiceKey) => {
      const grains = groups.get(voiceKey) ?? [];
      appendEndedGrains(grains, previousGrains, streakCount);
      if (grains.length > 0) {
        groups.set(voiceKey, grains);
      }
    });
    previousGroups = groups;
    return [...groups.values()];
  };
}
