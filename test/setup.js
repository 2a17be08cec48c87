import { format } from 'node:util';

import { START_TIME } from './time';

let warnings = [];

for (const method of ['warn', 'error']) {
  jest.spyOn(console, method).mockImplementation((...args) => warnings.push(format(...args)));
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
});

// A warning from React or a library fails the test that causes it.
afterEach(() => {
  const message = warnings.join('\n');
  warnings = [];
  if (message) throw new Error(`Unexpected console output:\n${message}`);
});
