import { createErrorResponse, installFakeServer } from '../../../test/fakeServer';
import { API_URL, createMemorySecureStorage } from '../../../test/fakeServices';
import { flushPromises } from '../../../test/time';
import { createHttpService } from '../HttpService';
import { parseReleaseApiUrl } from '../releaseConfig';

const PATH = '/translate/text';

let server;
let secureStorage;
let http;

beforeEach(() => {
  server = installFakeServer();
  secureStorage = createMemorySecureStorage();
  http = createHttpService({ apiUrl: API_URL, secureStorage });
});

const sendText = (signal) =>
  http.sendRequest('post', PATH, { body: { text: 'Hello', direction: 'toZh' }, signal });
const listSentTokens = (path = PATH) => server.listRequests(path).map(({ token }) => token);

describe('tokens', () => {
  test('one installation token is created and reused', async () => {
    await sendText();
    await sendText();

    expect(listSentTokens()).toEqual(['installation:1', 'installation:1']);
  });

  test('the account token is used from sign-in until sign-out', async () => {
    await sendText();
    await http.storeAccountToken('account:ana');
    await sendText();
    await http.deleteAccountToken();
    await sendText();

    expect(listSentTokens()).toEqual(['installation:1', 'account:ana', 'installation:1']);
  });

  test('a rejected token is renewed and the request is repeated', async () => {
    await sendText();
    server.failOnce(PATH, 401);

    await expect(sendText()).resolves.toMatchObject({ source: 'Hello' });

    expect(listSentTokens().slice(1)).toEqual(['installation:1', 'installation:2']);
  });

  test('a renewed token that is rejected too is not renewed again', async () => {
    await sendText();
    server.handlers[PATH] = () => createErrorResponse(401);

    await expect(sendText()).rejects.toMatchObject({ status: 401 });

    expect(server.listRequests('/auth/installation')).toHaveLength(2);
  });

  test('an account request is never repeated with an installation token', async () => {
    await http.storeAccountToken('expired');

    await expect(http.sendAccountRequest('delete', '/account')).rejects.toMatchObject({
      status: 401,
    });

    expect(listSentTokens('/account')).toEqual(['expired']);
  });
});

describe('errors', () => {
  test("an error has the status and the server's code", async () => {
    server.failOnce(PATH, 429, 'rate_limited');

    await expect(sendText()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });

  test("a proxy's HTML error page is an error with its status", async () => {
    server.handleOnce(PATH, () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

    await expect(sendText()).rejects.toMatchObject({ status: 502 });
  });

  test("a captive portal's page is not a result", async () => {
    server.handleOnce(PATH, () => new Response('<h1>Hotel Wi-Fi</h1>'));

    await expect(sendText()).rejects.toMatchObject({ name: 'SyntaxError' });
  });
});

describe('timeout', () => {
  test('a request is aborted after 20 s and not before', async () => {
    server.delayOnce(PATH);
    const onError = jest.fn();
    sendText().catch(onError);
    await flushPromises();

    await jest.advanceTimersByTimeAsync(19_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(server.listRequests(PATH)[0].signal.aborted).toBe(true);
  });

  test('it also bounds a keychain read that never ends', async () => {
    secureStorage.getItemAsync = () => new Promise(() => {});
    const onError = jest.fn();
    sendText().catch(onError);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("the caller's signal rejects the request at once", async () => {
    server.delayOnce(PATH);
    const controller = new AbortController();
    const request = sendText(controller.signal);
    await flushPromises();

    controller.abort();

    await expect(request).rejects.toThrow('aborted');
  });

  test('a finished request leaves no timer', async () => {
    await sendText();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the API address of a release', () => {
  test('loses its surrounding spaces and trailing slashes', () => {
    expect(parseReleaseApiUrl(` ${API_URL}/v1/ `)).toBe(`${API_URL}/v1`);
  });

  test.each([undefined, '', 'http://api.mingbai.test', 'api.mingbai.test', 'https://'])(
    'is refused when it is %p',
    (value) => {
      expect(() => parseReleaseApiUrl(value)).toThrow('must be an https:// address');
    },
  );
});
