import * as fc from 'fast-check';

const SEED = 20270310;

/** Check a fast-check `property` with a fixed seed, so that every run tries the same inputs. */
export function assertProperty(property, parameters) {
  return fc.assert(property, { seed: SEED, ...parameters });
}
