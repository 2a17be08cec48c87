import { useEffect, useEffectEvent, useState } from 'react';

import { useForegroundChange } from './useForegroundChange';

/** Return an Expo permission, null until known, that refreshes on return from system settings. */
export function useDevicePermission({ getPermission, requestPermission, isRequestedOnMount }) {
  const [permission, setPermission] = useState(null);

  const loadInitialPermission = useEffectEvent(async () => {
    const current = await getPermission();
    return isRequestedOnMount && current.status === 'undetermined' ? requestPermission() : current;
  });
  useEffect(() => {
    loadInitialPermission().then(setPermission);
  }, []);
  useForegroundChange({ onForeground: () => getPermission().then(setPermission) });

  async function askForPermission() {
    const answer = await requestPermission();
    setPermission(answer);
    return answer.granted;
  }

  return { permission, askForPermission };
}
