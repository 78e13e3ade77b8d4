import { sum } from 'es-toolkit';

const RESOLUTION = 1_000_000;

/** Returns a key of `weights`, with a probability in proportion to its value. */
export function pickWeighted(random, weights) {
  let remaining =
    (sum(Object.values(weights)) * random.nextInteger(0, RESOLUTION - 1)) / RESOLUTION;
  return Object.keys(weights).find(key => (remaining -= weights[key]) < 0);
}
