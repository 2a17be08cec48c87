import createClient from 'openapi-fetch';

export const REQUEST_TIMEOUT_MS = 20_000;

const ACCOUNT_TOKEN_KEY = 'accountToken';
const INSTALLATION_TOKEN_KEY = 'installationToken';

/** A response with a 4xx or 5xx status. `code` is the server's stable error code, if it sent one. */
export class HttpError extends Error {
  constructor(status, code) {
    super(`Request failed with status=${status} code=${code}`);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
  }
}

function unwrapResponse({ data, error, response }) {
  if (!response.ok) throw new HttpError(response.status, error?.error);
  return data;
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('Request was aborted'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
  });
}

/** Run `operation(signal)`, aborting it after REQUEST_TIMEOUT_MS or when `callerSignal` aborts. */
async function runWithTimeout(operation, callerSignal) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const signal = AbortSignal.any([controller.signal, callerSignal].filter(Boolean));
  try {
    // The race also bounds the steps that ignore the signal, such as a keychain read.
    return await Promise.race([rejectOnAbort(signal), operation(signal)]);
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpService({ apiUrl, secureStorage }) {
  /** @type {import('openapi-fetch').Client<import('./apiSchema').paths>} */
  const client = createClient({ baseUrl: apiUrl });
  const getAccountToken = () => secureStorage.getItemAsync(ACCOUNT_TOKEN_KEY);

  async function createInstallationToken(signal) {
    const { token } = unwrapResponse(await client.POST('/auth/installation', { signal }));
    await secureStorage.setItemAsync(INSTALLATION_TOKEN_KEY, token);
    return token;
  }

  function sendWithToken(method, path, options, token) {
    const headers = { Authorization: `Bearer ${token}` };
    return client.request(method, path, { ...options, headers });
  }

  return {
    getAccountToken,
    storeAccountToken: (token) => secureStorage.setItemAsync(ACCOUNT_TOKEN_KEY, token),
    deleteAccountToken: () => secureStorage.deleteItemAsync(ACCOUNT_TOKEN_KEY),

    /** Send a request that accepts any token. A rejected token is replaced once. */
    sendRequest: (method, path, options) =>
      runWithTimeout(async (signal) => {
        const send = (token) => sendWithToken(method, path, { ...options, signal }, token);
        const storedToken =
          (await getAccountToken()) ?? (await secureStorage.getItemAsync(INSTALLATION_TOKEN_KEY));
        const result = storedToken && (await send(storedToken));
        if (result && result.response.status !== 401) return unwrapResponse(result);
        return unwrapResponse(await send(await createInstallationToken(signal)));
      }, options.signal),

    /** Send a request that needs an account token: `token`, or by default the stored one. */
    sendAccountRequest: (method, path, { token, ...options } = {}) =>
      runWithTimeout(async (signal) => {
        const accountToken = token ?? (await getAccountToken());
        const result = await sendWithToken(method, path, { ...options, signal }, accountToken);
        return unwrapResponse(result);
      }, options.signal),
  };
}
