import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { isDraft, isEmptyResult } from '../models/scan';
import { usePreferencesStore } from '../stores/preferencesStore';
import { completeScan, deleteScan, useScanStore } from '../stores/scanStore';
import { useExclusiveAction } from './useExclusiveAction';
import { useMeteredCall } from './useMeteredCall';
import { useServices } from './useServices';

/** Send a stored scan on mount. `status` is 'sending', 'offline', 'spent', 'failed' or 'empty'. */
export function useScanUpload({ scanId, mode, isNewPhoto }) {
  const navigation = useNavigation();
  const { api, files } = useServices();
  const { sendMeteredCall } = useMeteredCall();
  const { runExclusive, abortAction } = useExclusiveAction();
  const [scan] = useState(() => useScanStore.getState().scansById[scanId]);
  const [status, setStatus] = useState('sending');

  function openResult() {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: 'ScanResult', params: { scanId } }] });
  }

  function sendScan(scanMode = mode) {
    return runExclusive(async (signal) => {
      setStatus('sending');
      const request = { ...scan, mode: scanMode, preferences: usePreferencesStore.getState() };
      const outcome = await sendMeteredCall({
        kind: 'scan',
        signal,
        sendRequest: () => api.scanImages(request, signal),
        isEmpty: isEmptyResult,
        storeResult: (result) => completeScan(files, scanId, scanMode, result),
      });
      if (signal.aborted) return;
      if (outcome.status === 'succeeded') openResult();
      else setStatus(outcome.status);
    });
  }

  const sendOnMount = useEffectEvent(sendScan);
  useEffect(() => {
    sendOnMount();
  }, []);

  /** Go back. A photo that was just taken is deleted, unless its result has already arrived. */
  function discardUpload() {
    abortAction();
    navigation.goBack();
    const storedScan = useScanStore.getState().scansById[scanId];
    if (isNewPhoto && storedScan && isDraft(storedScan)) deleteScan(files, scanId);
  }

  return { scan, status, sendScan, discardUpload };
}
