const { once } = require('node:events');
const path = require('node:path');

const { expect, test: baseTest } = require('@playwright/test');
const express = require('express');

const { AppDriver } = require('./AppDriver');

const WEB_EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Run `server` on a free loopback port for the duration of `providePort`. */
async function runServer(server, providePort) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  await providePort(listener.address().port);
  listener.closeAllConnections();
  listener.close();
}

const test = baseTest.extend({
  apiPort: [null, { option: true }],

  webOrigin: [
    async ({}, provide) => {
      const server = express()
        .get('/blank', (_, response) => response.send(''))
        .use(express.static(WEB_EXPORT_DIRECTORY));
      await runServer(server, (port) => provide(`http://127.0.0.1:${port}`));
    },
    { scope: 'worker' },
  ],

  /** The app on one device. An uncaught error in it fails the test. */
  app: async ({ page, webOrigin, apiPort }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(new AppDriver(page, { webOrigin, apiPort }));
    expect(pageErrors).toEqual([]);
  },
});

module.exports = { expect, runServer, test };
