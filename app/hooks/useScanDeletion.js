import { useTranslation } from 'react-i18next';

import { deleteScan, setScanHidden } from '../stores/scanStore';
import { showToast } from '../stores/toastStore';
import { useServices } from './useServices';

/** Return a function that hides a scan at once and deletes it when its Undo expires. */
export function useScanDeletion() {
  const { t } = useTranslation();
  const { files } = useServices();
  return (scanId) => {
    setScanHidden(scanId, true);
    showToast(t('saved.deleted'), {
      onUndo: () => setScanHidden(scanId, false),
      onExpire: () => deleteScan(files, scanId),
    });
  };
}
