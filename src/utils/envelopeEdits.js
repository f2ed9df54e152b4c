import {LIMITS} from '../constants/limits';
import {ENVELOPE_STEP_FIELDS} from '../constants/parameters';
import {findNearestDivision, getDivisionMs} from './divisions';
import {clamp, clampToRange} from './parameterScale';

// An edit that changes nothing returns the same envelope.

export const NO_LOOP = {loopStart: null, loopEnd: null};

export function canAddStep({steps}) {
  return steps.length < LIMITS.maxEnvelopeSteps;
}

export function canRemoveStep({steps}) {
  return steps.length > 1;
}

function shiftLoopPoints({loopStart, loopEnd}, index, offset) {
  const shiftPoint = point => (point > index ? point + offset : point);
  return loopStart === null
    ? NO_LOOP
    : {loopStart: shiftPoint(loopStart), loopEnd: shiftPoint(loopEnd)};
}

/**
 * Adds a step after `index`, with its timing, halfway to the next level. After a
 * loop's last step it joins the loop; after a sustain it starts the release.
 */
export function addStepAfter(envelope, index) {
  if (!canAddStep(envelope)) {
    return envelope;
  }
  const steps = [...envelope.steps];
  const step = steps[index];
  const {loopStart, loopEnd} = envelope;
  const extendsLoop = index === loopEnd && loopEnd > loopStart;
  const nextLevel = (steps[extendsLoop ? loopStart : index + 1] ?? step).level;
  steps.splice(index + 1, 0, {...step, level: (step.level + nextLevel) / 2});
  return {
    ...envelope,
    steps,
    ...shiftLoopPoints(envelope, extendsLoop ? index - 1 : index, 1),
  };
}

/** Clears the loop if one of its points is on the removed step. */
export function removeStep(envelope, index) {
  if (!canRemoveStep(envelope)) {
    return envelope;
  }
  const isLoopPoint = [envelope.loopStart, envelope.loopEnd].includes(index);
  return {
    ...envelope,
    steps: envelope.steps.filter((_, stepIndex) => stepIndex !== index),
    ...(isLoopPoint ? NO_LOOP : shiftLoopPoints(envelope, index, -1)),
  };
}

export function setStepField(envelope, index, field, value) {
  const step = envelope.steps[index];
  // Undo can remove a step while another finger drags it.
  if (step === undefined || step[field] === value) {
    return envelope;
  }
  const steps = [...envelope.steps];
  steps[index] = {...step, [field]: value};
  return {...envelope, steps};
}

/** `levels` is `{[index]: level}`. */
export function setLevels(envelope, levels) {
  return Object.entries(levels).reduce(
    (edited, [index, level]) => setStepField(edited, index, 'level', level),
    envelope,
  );
}

/** Gives every step the time of the step at `index`. */
export function copyStepTime(envelope, index) {
  const {durationMs, division} = envelope.steps[index];
  return {
    ...envelope,
    steps: envelope.steps.map(step => ({...step, durationMs, division})),
  };
}

function matchStepTime(step, isSynced, tempoBpm) {
  const division = findNearestDivision(step.durationMs, tempoBpm);
  if (isSynced || division === step.division) {
    return {...step, division};
  }
  const durationMs = getDivisionMs(step.division, tempoBpm);
  return {
    ...step,
    durationMs: clampToRange(ENVELOPE_STEP_FIELDS.durationMs, durationMs),
  };
}

/** Keeps each step about as long as it was. Switching back restores an unedited time exactly. */
export function setSync(envelope, sync, tempoBpm) {
  return {
    ...envelope,
    sync,
    steps: envelope.steps.map(step => matchStepTime(step, sync, tempoBpm)),
  };
}

export function setLoop(envelope, {loopStart, loopEnd}) {
  const isUnchanged =
    loopStart === envelope.loopStart && loopEnd === envelope.loopEnd;
  return isUnchanged || loopEnd >= envelope.steps.length
    ? envelope
    : {...envelope, loopStart, loopEnd};
}

/**
 * Returns the loop with `point` ('loopStart' or 'loopEnd') at `index`. It
 * pushes the other point along, so that the start never passes the end.
 */
export function moveLoopPoint({steps, loopStart, loopEnd}, point, index) {
  const lastIndex = steps.length - 1;
  const target = clamp(index, 0, lastIndex);
  return point === 'loopStart'
    ? {loopStart: target, loopEnd: Math.max(loopEnd ?? lastIndex, target)}
    : {loopStart: Math.min(loopStart ?? 0, target), loopEnd: target};
}

/** Whether the level stays above zero for as long as a key is held. */
export function hasSustain({steps, loopStart, loopEnd}) {
  const heldSteps =
    loopStart === null ? steps.slice(-1) : steps.slice(loopStart, loopEnd + 1);
  return heldSteps.some(step => step.level > 0);
}

/** Whether any step plays after the key is released. */
export function hasRelease({steps, loopEnd}) {
  return loopEnd !== null && loopEnd < steps.length - 1;
}

export function formatLoopSteps({loopStart, loopEnd}) {
  return loopStart === loopEnd
    ? `${loopStart + 1}`
    : `${loopStart + 1}–${loopEnd + 1}`;
}

export function formatLoop(envelope) {
  if (envelope.loopStart === null) {
    return 'No loop';
  }
  const kind = envelope.loopStart === envelope.loopEnd ? 'Sustain' : 'Loop';
  return `${kind} ${formatLoopSteps(envelope)}`;
}
