import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { flushRecords, storageStatus } from '../services/RecordStorage';
import { Banner } from './Banner';
import { TriangleAlert } from './icons';

/** Shown under every screen while a change could not be written to the device. */
export function StorageWarning() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!useStore(storageStatus, (state) => state.hasWriteError)) return null;
  return (
    <Banner
      isAlert
      tone="danger"
      icon={TriangleAlert}
      text={t('storage.writeFailed')}
      action={{ title: t('common.tryAgain'), onPress: flushRecords }}
      borderRadius={0}
      paddingBottom={insets.bottom}
    />
  );
}
