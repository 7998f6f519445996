import { getAngleDegrees, getDistanceM, getOffset } from './geometry';
import type { Step } from './step';

/** Displacement over path length. */
const MIN_STRAIGHTNESS = 0.5;
const MIN_REVERSAL_DEGREES = 110;
const MAX_REVERSAL_RATIO = 0.15;

function getReversalIndexes(steps: readonly Step[]): number[] {
  const directions = steps.map(({ from, to }) => getOffset(from, to));
  return directions.flatMap((direction, index) => {
    const previous = directions[index - 1];
    return previous && getAngleDegrees(previous, direction) > MIN_REVERSAL_DEGREES ? index : [];
  });
}

/** A horse keeps its heading from one step to the next, whereas noise often reverses. */
export function hasSteadyHeading(steps: readonly Step[]): boolean {
  return getReversalIndexes(steps).length <= MAX_REVERSAL_RATIO * steps.length;
}

/** Drift before the horse sets off lengthens the path without bringing it closer to its end. */
export function dropLeadingDrift(steps: Step[]): Step[] {
  const end = steps.at(-1)?.to;
  let remainingPathM = steps.reduce((pathM, step) => pathM + step.distanceM, 0);
  for (const [index, { from, distanceM }] of steps.entries()) {
    if (end && getDistanceM(from, end) >= MIN_STRAIGHTNESS * remainingPathM)
      return steps.slice(index);
    remainingPathM -= distanceM;
  }
  return steps;
}

/** Drift after the horse has stopped begins with the first of several reversals. One is a turn. */
export function dropTrailingDrift(steps: Step[]): Step[] {
  const reversalIndexes = getReversalIndexes(steps);
  const hasDrift = reversalIndexes.length > 1 && !hasSteadyHeading(steps);
  return hasDrift ? steps.slice(0, reversalIndexes[0]) : steps;
}
