import { useEffect, useState } from 'react';

import { enablePlaybackMode } from '../services/ClipRecorder';
import { flushRecords } from '../services/RecordStorage';
import { refreshAllowanceDay } from '../stores/allowanceStore';
import { setOffline } from '../stores/connectivityStore';
import { refreshEntitlement } from '../stores/entitlementStore';
import { loadLocalData } from '../stores/localData';
import { useForegroundChange } from './useForegroundChange';
import { useServices } from './useServices';

/** Load the stored data and keep it current. `status` is 'loading', 'ready' or 'failed'. */
export function useStartup() {
  const services = useServices();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadLocalData(services).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [services, status]);

  useEffect(() => {
    if (status !== 'ready') return undefined;
    enablePlaybackMode();
    return services.connectivity.subscribe((isOffline) => {
      setOffline(isOffline);
      if (!isOffline) refreshEntitlement(services.billing);
    });
  }, [services, status]);

  useForegroundChange({
    onForeground() {
      if (status !== 'ready') return;
      refreshAllowanceDay();
      refreshEntitlement(services.billing);
      flushRecords();
    },
  });

  return { status, retryStartup: () => setStatus('loading') };
}
