import * as Sentry from '@sentry/react-native';

import { flushPromises } from '../../../test/time';
import { startCrashReports } from '../CrashReportService';

const mockSentEnvelopes = [];

// The real SDK, with a transport that records what would leave the phone.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => void mockSentEnvelopes.push(envelope),
    flush: async () => true,
  });
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({ ...options, transport, enableNative: false, patchGlobalPromise: false }),
    ),
  };
});

const DSN = 'https://key@sentry.mingbai.test/1';
const PRIVATE_VALUES = {
  photo: 'file:///documents/scans/photo_0.jpg',
  audio: 'file:///cache/clip.m4a',
  text: 'I lost my passport',
  email: 'ana@example.com',
  allergy: 'tree_nut',
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join(' ');

async function reportError(error) {
  mockSentEnvelopes.length = 0;
  Sentry.captureException(error);
  await flushPromises();
  return mockSentEnvelopes
    .flatMap(([, items]) => items)
    .filter(([header]) => header.type === 'event')
    .map(([, event]) => event);
}

test.each([undefined, ''])('reports are inactive with the DSN %p', (dsn) => {
  startCrashReports(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeAll(() => {
    // A development build symbolicates through Metro and lacks a release's integrations.
    global.__DEV__ = false;
    startCrashReports(DSN);
  });

  test('an event has the exception type and its stack trace', async () => {
    const [event] = await reportError(new TypeError('Example'));

    expect(event.exception.values).toMatchObject([
      { type: 'TypeError', stacktrace: { frames: expect.arrayContaining([expect.anything()]) } },
    ]);
  });

  test('no photo, audio, typed text, email or allergy reaches an event', async () => {
    Sentry.setUser({ email: PRIVATE_VALUES.email });
    Sentry.setTags(PRIVATE_VALUES);
    Sentry.setExtras(PRIVATE_VALUES);
    Sentry.setContext('state', PRIVATE_VALUES);
    Sentry.addBreadcrumb({ message: PRIVATE_TEXT, data: PRIVATE_VALUES });

    const events = await reportError(new Error(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) }));

    expect(events).toHaveLength(1);
    const payload = JSON.stringify(mockSentEnvelopes);
    expect(Object.values(PRIVATE_VALUES).filter((value) => payload.includes(value))).toEqual([]);
  });

  test('no breadcrumb is kept, so none can reach a native crash report', () => {
    Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });

    expect(Sentry.getIsolationScope().getScopeData().breadcrumbs).toEqual([]);
  });
});
