const START_ANGLE = -0.75 * Math.PI;
const SWEEP_ANGLE = 1.5 * Math.PI;

/** A dial is drawn in a square of this many units, centred on the origin. */
export const DIAL_UNITS = 100;
export const DIAL_VIEW_BOX = '-50 -50 100 100';

/** Returns a knob position's (0 to 1) angle in radians, clockwise from the top. */
export function getDialAngle(position) {
  'worklet';
  return START_ANGLE + SWEEP_ANGLE * position;
}

function formatPoint(radius, position) {
  'worklet';
  const angle = getDialAngle(position);
  const x = radius * Math.sin(angle);
  const y = -radius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Equal positions give a very short arc, which a round cap shows as a dot. */
export function getArcPath(radius, position, otherPosition) {
  'worklet';
  const start = Math.min(position, otherPosition);
  const end = Math.max(position, otherPosition, start + 0.001);
  const largeArcFlag = (end - start) * SWEEP_ANGLE > Math.PI ? 1 : 0;
  const from = formatPoint(radius, start);
  const to = formatPoint(radius, end);
  return `M${from}A${radius} ${radius} 0 ${largeArcFlag} 1 ${to}`;
}

export function getRadialPath(innerRadius, outerRadius, position) {
  'worklet';
  return `M${formatPoint(innerRadius, position)}L${formatPoint(outerRadius, position)}`;
}
