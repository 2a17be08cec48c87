// The server's processes in development and in the browser tests.
const POETRY_RUN = 'poetry -C server run';

const PREPARE_DATABASE_COMMAND = `${POETRY_RUN} python -m mingbai.prepare_database`;
// The solo pool also runs on macOS and Windows.
const WORKER_COMMAND = `${POETRY_RUN} celery --quiet -A mingbai.worker worker --pool=solo`;

function createApiCommand(host, port) {
  return `${POETRY_RUN} uvicorn mingbai.main:create_app --factory --host ${host} --port ${port} --no-access-log`;
}

/** Return the variables that make the worker send its mail to the sink on `smtpPort`. */
function createServerEnvironment(smtpPort) {
  return {
    MINGBAI_ENVIRONMENT: 'development',
    MINGBAI_SMTP_HOST: '127.0.0.1',
    MINGBAI_SMTP_PORT: String(smtpPort),
    MINGBAI_SMTP_TLS: 'false',
    ORT_DISABLE_TELEMETRY: '1',
  };
}

module.exports = {
  createApiCommand,
  createServerEnvironment,
  POETRY_RUN,
  PREPARE_DATABASE_COMMAND,
  WORKER_COMMAND,
};
