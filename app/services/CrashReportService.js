import * as Sentry from '@sentry/react-native';

const ALLOWED_EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

/**
 * Return `event` with only its build, device, exception types and stack traces.
 * Exception messages are removed too, because a parse error quotes its input.
 */
export function redactEvent(event) {
  const exceptions = (event.exception?.values ?? []).map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    ...Object.fromEntries(ALLOWED_EVENT_FIELDS.map((field) => [field, event[field]])),
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: exceptions },
  };
}

export function startCrashReports(dsn) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: redactEvent,
  });
}
