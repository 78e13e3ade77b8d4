import { mapValues, sum } from 'es-toolkit';

const RESOLUTION = 1_000_000;
const UNCOVERED_WEIGHT = 4;

/** Returns a key of `weights`, with a probability in proportion to its value. */
export function pickWeighted(random, weights) {
  let remaining =
    (sum(Object.values(weights)) * random.nextInteger(0, RESOLUTION - 1)) / RESOLUTION;
  return Object.keys(weights).find(key => (remaining -= weights[key]) < 0);
}

/** Adds weight to each key in `uncovered`, so that even a short run reaches the rare ones. */
export const favourUncovered = (weights, uncovered) =>
  mapValues(weights, (weight, key) => weight + (uncovered.includes(key) ? UNCOVERED_WEIGHT : 0));
