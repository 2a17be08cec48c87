import { buildMenuResult, buildTranslation } from './builders';
import { createFakeAccount } from './fakeAccount';

export const SIGN_IN_CODE = '482913';

const ACCOUNT_TOKEN_PREFIX = 'account:';

export function createErrorResponse(status, error = 'internal_error') {
  return Response.json({ error, detail: '' }, { status });
}

function createHandlers(server) {
  const withAccount = (handler) => (request) => {
    const email = request.token.slice(ACCOUNT_TOKEN_PREFIX.length);
    return request.token.startsWith(ACCOUNT_TOKEN_PREFIX)
      ? handler(server.getAccount(email), request)
      : createErrorResponse(401, 'invalid_token');
  };
  return {
    '/auth/installation': () => ({
      token: `installation:${server.listRequests('/auth/installation').length}`,
    }),
    '/auth/request': () => new Response(null, { status: 202 }),
    '/auth/verify': ({ body: { email, code } }) =>
      code === SIGN_IN_CODE
        ? { token: ACCOUNT_TOKEN_PREFIX + email, userId: `user:${email}`, email }
        : createErrorResponse(400, 'invalid_code'),
    '/auth/sign-out': () => new Response(null, { status: 204 }),
    '/account': withAccount(() => new Response(null, { status: 204 })),
    '/scan': () => buildMenuResult(),
    '/translate/text': ({ body }) => buildTranslation(body.direction, { source: body.text }),
    '/translate/voice': ({ body }) => buildTranslation(body.direction),
    '/sync/preferences': withAccount((account, { body, query }) =>
      account.syncPreferences(body, Object.fromEntries(query)),
    ),
    '/sync/cards': withAccount((account, { body }) => account.syncCards(body.cards)),
  };
}

async function parseRequest(request) {
  const { pathname, searchParams } = new URL(request.url);
  const contentType = request.headers.get('Content-Type') ?? '';
  let body = null;
  if (contentType.includes('json')) body = await request.json();
  if (contentType.includes('multipart')) body = Object.fromEntries(await request.formData());
  const token = request.headers.get('Authorization')?.replace('Bearer ', '');
  return { path: pathname, query: searchParams, token, body, signal: request.signal };
}

function createWebSocketClass(sockets) {
  return class FakeWebSocket {
    static OPEN = 1;
    readyState = FakeWebSocket.OPEN;
    sentMessages = [];

    constructor(url) {
      this.url = url;
      sockets.push(this);
      queueMicrotask(() => this.onopen());
    }

    send(message) {
      this.sentMessages.push(JSON.parse(message));
    }

    close() {
      this.readyState = 3;
      this.onclose();
    }
  };
}

/**
 * Replace `fetch` and `WebSocket` with an in-memory API. `handlers` maps a path to a function that
 * returns a JSON body or a Response. Like a slow network, it ignores a request's abort signal.
 */
export function installFakeServer() {
  const accounts = new Map();
  const requests = [];
  const server = {
    sockets: [],
    listRequests: (path) => requests.filter((request) => request.path === path),

    getAccount(email) {
      if (!accounts.has(email)) accounts.set(email, createFakeAccount());
      return accounts.get(email);
    },

    /** Handle the next request to `path` with `handler(request, defaultHandler)`. */
    handleOnce(path, handler) {
      const defaultHandler = server.handlers[path];
      server.handlers[path] = (request) => {
        server.handlers[path] = defaultHandler;
        return handler(request, defaultHandler);
      };
    },

    failOnce: (path, status = 500, code = undefined) =>
      server.handleOnce(path, () => createErrorResponse(status, code)),

    /** Process the next request to `path`, and return the function that delivers its response. */
    delayOnce(path) {
      let deliverResponse;
      const delivery = new Promise((resolve) => {
        deliverResponse = resolve;
      });
      server.handleOnce(path, (request, defaultHandler) => {
        const result = defaultHandler(request);
        return delivery.then(() => result);
      });
      return deliverResponse;
    },
  };
  server.handlers = createHandlers(server);

  global.WebSocket = createWebSocketClass(server.sockets);
  global.fetch = async (fetchRequest) => {
    const request = await parseRequest(fetchRequest);
    requests.push(request);
    const result = await server.handlers[request.path](request);
    return result instanceof Response ? result : Response.json(result);
  };
  return server;
}
