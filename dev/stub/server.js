const http = require('node:http');

const cors = require('cors');
const express = require('express');
const { WebSocketServer } = require('ws');

const { SCAN_FIXTURES } = require('../fixtures');
const { createCannedRoutes } = require('./cannedRoutes');

const SWITCH_VALIDATORS = {
  delayMs: (value) => /^\d+$/.test(value),
  failure: (value) => ['500', 'offline'].includes(String(value)),
  scan: (value) => Object.hasOwn(SCAN_FIXTURES, value),
};

function applySwitches({ delayMs = 0, failure }, request, response, next) {
  if (failure === 'offline') return request.socket.destroy();
  const sendFailure = () =>
    response.status(500).json({ error: 'internal_error', detail: 'The stub has failure=500.' });
  const timer = setTimeout(failure ? sendFailure : next, Number(delayMs));
  response.on('close', () => clearTimeout(timer));
}

/** Return an HTTP server with canned responses. `PUT /switches` replaces all of its switches. */
function createStubServer() {
  let switches = {};

  function replaceSwitches({ body = {} }, response) {
    const invalidEntry = Object.entries(body).find(
      ([name, value]) => !SWITCH_VALIDATORS[name]?.(value),
    );
    if (invalidEntry) {
      response.status(400).json({ error: 'invalid_switch', detail: invalidEntry.join('=') });
    } else {
      switches = body;
      response.json(switches);
    }
  }

  const app = express()
    .use(cors(), express.json({ limit: '15mb' }), express.urlencoded())
    .put('/switches', replaceSwitches)
    .use((...handlerArguments) => applySwitches(switches, ...handlerArguments))
    .use(createCannedRoutes(() => switches));
  const server = http.createServer(app);
  new WebSocketServer({ server, path: '/sync/live', verifyClient: () => !switches.failure });
  return server;
}

module.exports = { createStubServer };
