import { useEffect, useRef } from 'react';

import { startSyncScheduler } from '../services/SyncScheduler';
import { useAccountStore } from '../stores/accountStore';
import { listCards, useCardStore } from '../stores/cardStore';
import { useIsOffline } from '../stores/connectivityStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { synchronizeAccount } from '../stores/syncStore';
import { useForegroundChange } from './useForegroundChange';
import { useServices } from './useServices';

/** While signed in and online, sync on each local edit, live notification and foreground. */
export function useAccountSync() {
  const { api } = useServices();
  const email = useAccountStore((state) => state.email);
  const isOffline = useIsOffline();
  const schedulerRef = useRef(null);

  useEffect(() => {
    if (email === null || isOffline) return undefined;
    const scheduler = startSyncScheduler({
      synchronize: (signal) => synchronizeAccount(api, signal),
      connectLive: api.connectLive,
    });
    schedulerRef.current = scheduler;
    const unsubscribeFromPreferences = usePreferencesStore.subscribe(scheduler.requestSync);
    const unsubscribeFromCards = useCardStore.subscribe(() => {
      if (listCards().some((card) => card.isUnsynced)) scheduler.requestSync();
    });
    scheduler.requestSync();
    return () => {
      unsubscribeFromPreferences();
      unsubscribeFromCards();
      scheduler.stop();
    };
  }, [api, email, isOffline]);

  useForegroundChange({ onForeground: () => schedulerRef.current?.requestSync() });
}
