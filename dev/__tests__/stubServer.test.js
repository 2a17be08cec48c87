import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import supertest from 'supertest';

import openApi from '../../server/openapi.json';
import { SCAN_FIXTURES } from '../fixtures';
import { TEST_LOGIN_CODE } from '../stub/cannedRoutes';
import { createStubServer } from '../stub/server';

const EMAIL = 'traveler@example.com';
const CARD = {
  id: '00000000-0000-4000-8000-000000000001',
  category: 'help',
  en: 'Hello',
  zh: '你好',
  pinyin: 'nǐ hǎo',
  isMachineTranslated: false,
  updatedAt: '2025-01-01T00:00:00.000Z',
  deletedAt: null,
};

const REQUEST_BODIES = {
  'post /auth/request': { json: { email: EMAIL } },
  'post /auth/verify': { json: { email: EMAIL, code: TEST_LOGIN_CODE } },
  'put /sync/preferences': { json: { allergens: ['peanut'] } },
  'put /sync/cards': { json: { cards: [CARD] } },
  'post /scan': { form: { mode: 'auto' } },
  'post /translate/text': { json: { text: 'Hello', direction: 'toZh' } },
  'post /translate/voice': { form: { direction: 'toUser' } },
};

const OPERATIONS = Object.entries(openApi.paths).flatMap(([route, methods]) =>
  Object.keys(methods).map((method) => [method, route]),
);

const validator = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(openApi, 'api');

let client;

beforeEach(() => {
  jest.useRealTimers();
  client = supertest(createStubServer());
});

afterEach(() => jest.useFakeTimers());

function sendRequest(method, route, { json, form } = REQUEST_BODIES[`${method} ${route}`] ?? {}) {
  return form ? client[method](route).field(form) : client[method](route).send(json);
}

const setSwitches = (switches) => client.put('/switches').send(switches);

function listSchemaErrors(reference, value) {
  return validator.validate({ $ref: `api${reference}` }, value) ? [] : validator.errors;
}

function expectDocumentedResponse(method, route, response) {
  const { responses } = openApi.paths[route][method];
  expect(Object.keys(responses)).toContain(String(response.status));
  const schema = responses[response.status].content?.['application/json'].schema;
  if (schema) expect(listSchemaErrors(schema.$ref, response.body)).toEqual([]);
  else expect(response.text).toBe('');
}

test.each(OPERATIONS)('%s %s succeeds as openapi.json describes', async (method, route) => {
  const response = await sendRequest(method, route);

  expect(response.ok).toBe(true);
  expectDocumentedResponse(method, route, response);
});

test.each(Object.keys(SCAN_FIXTURES))(
  'the scan switch returns a valid result for %s',
  async (scan) => {
    await setSwitches({ scan });
    const response = await sendRequest('post', '/scan');

    expect(response.body.kind).toBe(SCAN_FIXTURES[scan].mode);
    expectDocumentedResponse('post', '/scan', response);
  },
);

test('a scan returns the kind of its mode', async () => {
  const response = await sendRequest('post', '/scan', { form: { mode: 'landmark' } });

  expect(response.body.kind).toBe('landmark');
});

test('a wrong sign-in code is refused as openapi.json describes', async () => {
  const response = await sendRequest('post', '/auth/verify', {
    json: { email: EMAIL, code: '000000' },
  });

  expect(response.status).toBe(400);
  expectDocumentedResponse('post', '/auth/verify', response);
});

test('failure=500 answers with an error body', async () => {
  await setSwitches({ failure: '500' });
  const response = await client.get('/health');

  expect(response.status).toBe(500);
  expect(listSchemaErrors('#/components/schemas/ErrorResponse', response.body)).toEqual([]);
});

test('failure=offline drops connections until the switches are cleared', async () => {
  await setSwitches({ failure: 'offline' });
  await expect(client.get('/health')).rejects.toMatchObject({ code: 'ECONNRESET' });

  await setSwitches({});
  expect((await client.get('/health')).status).toBe(200);
});

test('delayMs holds a response past the timeout of its client', async () => {
  await setSwitches({ delayMs: 600_000 });

  await expect(client.get('/health').timeout(200)).rejects.toMatchObject({ code: 'ECONNABORTED' });
});

test('an unknown switch is refused', async () => {
  expect((await setSwitches({ delay: 100 })).status).toBe(400);
});
