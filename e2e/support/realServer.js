// The real API and worker, on ports, a database and Redis keys of their own.
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const {
  createApiCommand,
  createServerEnvironment,
  PREPARE_DATABASE_COMMAND,
  WORKER_COMMAND,
} = require('../../dev/serverCommands');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const API_PORT = Number(process.env.E2E_PORT ?? 8210);
const SMTP_PORT = API_PORT + 1;
const START_TIMEOUT_MS = 180_000;

/** Return the server's DATABASE_URL with another database name. */
function createDatabaseUrl() {
  const envPath = path.join(ROOT_DIRECTORY, 'server/.env');
  const fileSettings = fs.existsSync(envPath) ? parseEnv(fs.readFileSync(envPath, 'utf8')) : {};
  const url = new URL(
    process.env.DATABASE_URL || fileSettings.DATABASE_URL || 'postgresql://localhost',
  );
  url.pathname = '/mingbai_e2e';
  return url.href;
}

const processOptions = {
  cwd: ROOT_DIRECTORY,
  timeout: START_TIMEOUT_MS,
  env: {
    ...createServerEnvironment(SMTP_PORT),
    DATABASE_URL: createDatabaseUrl(),
    MINGBAI_DOWNLOAD_MODELS: 'false',
    MINGBAI_REDIS_KEY_PREFIX: `mingbai-e2e-${API_PORT}`,
  },
};

/** The `webServer` option of Playwright. */
const SERVER_PROCESSES = [
  {
    ...processOptions,
    name: 'api',
    command: `${PREPARE_DATABASE_COMMAND} && ${createApiCommand('127.0.0.1', API_PORT)} --log-level warning`,
    url: `http://127.0.0.1:${API_PORT}/health`,
  },
  { ...processOptions, name: 'worker', command: WORKER_COMMAND },
];

module.exports = { API_PORT, SERVER_PROCESSES, SMTP_PORT };
