import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { MapPin, ShieldAlert, TriangleAlert, WifiOff } from '../../components/icons';
import { useServices } from '../../hooks/useServices';
import { useIsOffline } from '../../stores/connectivityStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';

function LocationConsent() {
  const { t } = useTranslation();
  const { location } = useServices();
  const isShared = useSettingsStore((state) => state.isLocationShared);

  function toggleSharing() {
    updateSettings({ isLocationShared: !isShared });
    // Without the system permission, library photos can still supply their own position.
    if (!isShared) location.requestPermission();
  }

  return (
    <Banner
      tone="secondary"
      icon={MapPin}
      text={t(isShared ? 'camera.locationOn' : 'camera.locationOff')}
      action={{ title: t(isShared ? 'camera.turnOff' : 'camera.allow'), onPress: toggleSharing }}
    />
  );
}

/** What the user should know before a photo in `mode` is taken or picked. */
export function CameraNotices({ mode, error }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <YStack gap="$sm">
      {isOffline && <Banner isAlert icon={WifiOff} text={t('upload.offline.title')} />}
      {error && (
        <Banner isAlert tone="danger" icon={TriangleAlert} text={t(`camera.errors.${error}`)} />
      )}
      {mode === 'payment' && (
        <Banner isAlert icon={ShieldAlert} text={t('camera.paymentWarning')} />
      )}
      {mode === 'landmark' && <LocationConsent />}
    </YStack>
  );
}
