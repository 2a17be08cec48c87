/** The fake clock's time at the start of each test: noon in China. */
export const START_TIME = Date.parse('2027-03-10T12:00:00+08:00');

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Return the ISO timestamp that is `offsetMs` after START_TIME. */
export function getTimestamp(offsetMs = 0) {
  return new Date(START_TIME + offsetMs).toISOString();
}

/** Run every promise callback that needs no timer. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
