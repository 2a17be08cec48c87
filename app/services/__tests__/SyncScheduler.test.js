import { flushPromises } from '../../../test/time';
import { startSyncScheduler } from '../SyncScheduler';

let synchronize;
let connections;
let scheduler;
let randomSpy;

function connectLive({ onChange, onClose }) {
  const connection = { onChange, onClose, isOpen: () => true, close: jest.fn(onClose) };
  connections.push(connection);
  return connection;
}

beforeEach(() => {
  randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
  synchronize = jest.fn(async () => {});
  connections = [];
  scheduler = startSyncScheduler({ synchronize, connectLive });
});

afterEach(() => randomSpy.mockRestore());

/** Advance to each of the next `count` retries and return their delays in seconds. */
async function measureRetryDelays(count) {
  const delays = [];
  while (delays.length < count) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push((Date.now() - startTime) / 1000);
  }
  return delays;
}

test('requests during a sync cause one more sync, after it', async () => {
  const firstRequest = scheduler.requestSync();
  scheduler.requestSync();
  scheduler.requestSync();
  expect(synchronize).toHaveBeenCalledTimes(1);

  await firstRequest;

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('a live notification syncs over the same connection', async () => {
  await scheduler.requestSync();

  await connections[0].onChange();

  expect(synchronize).toHaveBeenCalledTimes(2);
  expect(connections).toHaveLength(1);
});

test('the retry delay doubles up to 2 minutes', async () => {
  synchronize.mockRejectedValue(new Error('Unreachable'));

  await scheduler.requestSync();

  expect(await measureRetryDelays(8)).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

test('jitter shortens a delay by at most half', async () => {
  randomSpy.mockReturnValue(0);
  synchronize.mockRejectedValue(new Error('Unreachable'));

  await scheduler.requestSync();

  expect(await measureRetryDelays(2)).toEqual([1, 2]);
});

test('a success resets the delay', async () => {
  await scheduler.requestSync();
  synchronize.mockRejectedValueOnce(new Error('Unreachable'));
  await scheduler.requestSync();
  await measureRetryDelays(1);

  synchronize.mockRejectedValueOnce(new Error('Unreachable'));
  await scheduler.requestSync();

  expect(await measureRetryDelays(1)).toEqual([2]);
});

test('a closed connection is reopened after a delay', async () => {
  await scheduler.requestSync();

  connections[0].onClose();

  expect(await measureRetryDelays(1)).toEqual([2]);
  expect(connections).toHaveLength(2);
});

test('a server that closes each connection as it opens is retried with backoff', async () => {
  await scheduler.requestSync();

  const delays = [];
  for (let index = 0; index < 3; index += 1) {
    connections[index].onChange();
    connections[index].onClose();
    await flushPromises();
    expect(connections).toHaveLength(index + 1);
    delays.push(...(await measureRetryDelays(1)));
  }

  expect(delays).toEqual([2, 4, 8]);
});

test('stop aborts the request, closes the connection and schedules nothing', async () => {
  await scheduler.requestSync();

  scheduler.stop();

  expect(synchronize.mock.calls[0][0].aborted).toBe(true);
  expect(connections[0].close).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
