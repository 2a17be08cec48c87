const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const ISOLATION_FLAGS = [
  '--disable-quic',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

function findChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Cannot find ${names.join(' or ')}. Install Chromium, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Return Playwright's options for the system's Chromium, which resolves no host name. */
function createLaunchOptions(extraFlags = []) {
  return { executablePath: findChromium(), args: [...ISOLATION_FLAGS, ...extraFlags] };
}

module.exports = { createLaunchOptions };
