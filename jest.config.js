const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/dev'],
  setupFiles: ['<rootDir>/test/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  clearMocks: true,
  // Streams, which carry response bodies, need the real task queues.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render of a file compiles React Native's lazily loaded modules on a cold cache.
  testTimeout: 120_000,
};
