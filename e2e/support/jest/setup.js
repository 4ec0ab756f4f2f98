jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock');
  return mock.default ?? mock;
});

// React Navigation's stack causes this warning on import, in every test file that renders the app.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (String(message).startsWith('InteractionManager has been deprecated')) return;
  printWarning(message, ...details);
};

// The preset's version calls `jest.now()`, which sets a failing exit code once the test file has
// ended. RTK Query requests a frame from timers that outlive the last test.
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), 0);

// Parallel requests share one AbortSignal, and Node reports a leak from its eleventh listener on.
require('node:events').setMaxListeners(100);
