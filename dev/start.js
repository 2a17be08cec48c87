// `node dev/start.js full|server|stub [options of expo start]`
const { spawnSync } = require('node:child_process');

const { concurrently } = require('concurrently');

const { API_PORT, SMTP_PORT } = require('./ports');
const {
  createApiCommand,
  createServerEnvironment,
  POETRY_RUN,
  PREPARE_DATABASE_COMMAND,
  WORKER_COMMAND,
} = require('./serverCommands');

const [mode, ...expoOptions] = process.argv.slice(2);
const serverEnvironment = createServerEnvironment(SMTP_PORT);

const SERVER_PROCESSES = [
  // Every interface, so that a phone on the same network reaches it.
  { name: 'api', command: createApiCommand('0.0.0.0', API_PORT), env: serverEnvironment },
  { name: 'worker', command: WORKER_COMMAND, env: serverEnvironment },
  { name: 'mail', command: 'node dev/smtpSink.js' },
];
const STUB_PROCESS = { name: 'stub', command: 'node dev/stub/main.js' };
const EXPO_PROCESS = {
  name: 'expo',
  command: ['expo start dev', ...expoOptions].join(' '),
  env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1' },
  // Expo inherits the terminal, for its QR code and its keys.
  raw: true,
};

const PROCESSES_BY_MODE = {
  full: [...SERVER_PROCESSES, EXPO_PROCESS],
  server: SERVER_PROCESSES,
  stub: [STUB_PROCESS, EXPO_PROCESS],
};

/** Run `command` to its end, and return whether it succeeded. */
function runCommand(command, stdio = 'inherit') {
  const env = { ...process.env, ...serverEnvironment };
  return spawnSync(command, { env, shell: true, stdio }).status === 0;
}

function prepareServer() {
  if (!runCommand(`${POETRY_RUN} python -c "import alembic, celery, uvicorn"`, 'ignore')) {
    console.error(
      "The server's packages are missing. Install Poetry 2, then run `poetry -C server install --compile`.",
    );
    process.exit(1);
  }
  // It prints what to set when PostgreSQL or Redis is unreachable.
  if (!runCommand(PREPARE_DATABASE_COMMAND)) process.exit(1);
  if (!runCommand(`${POETRY_RUN} python -m mingbai.download_models`)) {
    console.warn('Starting without those models; see docs/models.md.');
  }
}

if (mode !== 'stub') prepareServer();

concurrently(PROCESSES_BY_MODE[mode], {
  prefix: 'name',
  prefixColors: ['auto'],
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
}).result.catch(() => {
  process.exitCode = 1;
});
