import { useEffect, useRef, useState } from 'react';

/**
 * Return `runExclusive(action)`, which ignores calls while an action is running, so that a double
 * tap acts once. `action` receives a signal that aborts on `abortAction` and on unmount.
 */
export function useExclusiveAction() {
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExclusive(action) {
    if (controllerRef.current) return undefined;
    controllerRef.current = new AbortController();
    setIsRunning(true);
    try {
      return await action(controllerRef.current.signal);
    } finally {
      controllerRef.current = null;
      setIsRunning(false);
    }
  }

  return { isRunning, runExclusive, abortAction: () => controllerRef.current?.abort() };
}
