const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

function computeRetryDelay(failureCount) {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // Jitter spreads the reconnections that follow a server restart.
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Run `synchronize(signal)` one at a time: on request, on a live notification, and with
 * exponential backoff after a failure or while the live connection is down.
 */
export function startSyncScheduler({ synchronize, connectLive }) {
  const controller = new AbortController();
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer = null;
  let connection = null;

  function scheduleRetry() {
    if (controller.signal.aborted) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(requestSync, computeRetryDelay(failureCount));
    failureCount += 1;
  }

  function handleClose() {
    connection = null;
    scheduleRetry();
  }

  async function requestSync() {
    isRequested = true;
    if (isRunning || controller.signal.aborted) return;
    isRunning = true;
    clearTimeout(retryTimer);
    retryTimer = null;
    try {
      while (isRequested) {
        isRequested = false;
        await synchronize(controller.signal);
      }
      // A connection that closed during the sync is reopened by its retry, after the backoff.
      if (controller.signal.aborted || retryTimer !== null) return;
      if (connection?.isOpen()) failureCount = 0;
      connection ??= connectLive({ onChange: requestSync, onClose: handleClose });
    } catch {
      scheduleRetry();
    } finally {
      isRunning = false;
    }
  }

  return {
    requestSync,
    stop() {
      controller.abort();
      clearTimeout(retryTimer);
      connection?.close();
    },
  };
}
