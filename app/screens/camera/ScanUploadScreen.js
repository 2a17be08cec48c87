import { useTranslation } from 'react-i18next';

import { CloudOff, Crown, ImageOff, WifiOff } from '../../components/icons';
import { PillButton } from '../../components/PillButton';
import { ScanRow } from '../../components/ScanRow';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { resolveTiles } from '../../hooks/useScanDetail';
import { useScanUpload } from '../../hooks/useScanUpload';
import { useServices } from '../../hooks/useServices';
import { useIsOffline } from '../../stores/connectivityStore';
import { formatDayAndTime } from '../../utils/dates';
import { ScanProgress } from './ScanProgress';

const APPEARANCES = {
  offline: { icon: WifiOff },
  failed: { icon: CloudOff, tone: 'warning' },
  empty: { icon: ImageOff, tone: 'warning' },
  spent: { icon: Crown },
};

export function ScanUploadScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { files } = useServices();
  const isOffline = useIsOffline();
  const { mode, isNewPhoto } = route.params;
  const { scan, status, sendScan, discardUpload } = useScanUpload(route.params);

  if (status === 'sending') {
    return <ScanProgress tiles={resolveTiles(files, scan.images)} onCancel={discardUpload} />;
  }

  function openCamera() {
    if (!isNewPhoto) navigation.replace('Camera', { mode });
    else if (status === 'empty') discardUpload();
    else navigation.goBack();
  }

  function selectMainAction() {
    if (status === 'offline' && isOffline) {
      return {
        title: t('upload.openCards'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Cards' }),
      };
    }
    if (status === 'empty') {
      return mode === 'auto' || mode === 'landmark'
        ? null
        : { title: t('upload.tryAuto'), onPress: () => sendScan('auto') };
    }
    return {
      title: t(status === 'spent' ? 'upload.seePro' : 'common.tryAgain'),
      onPress: sendScan,
    };
  }

  const mainAction = selectMainAction();
  const messageKey = status === 'empty' && mode === 'landmark' ? 'noLandmark' : status;
  return (
    <ScreenFrame>
      <ScreenHeader title={t('home.scan')} />
      <ScreenBody>
        <StateMessage
          isAlert
          {...APPEARANCES[status]}
          title={t(`upload.${messageKey}.title`)}
          text={t(`upload.${messageKey}.text`)}
        >
          <ScanRow scan={scan} dateText={formatDayAndTime(scan.createdAt, i18n)} />
        </StateMessage>
      </ScreenBody>
      <ScreenFooter backgroundColor="$page">
        {mainAction && <PillButton {...mainAction} />}
        <PillButton
          variant={mainAction ? 'outlined' : 'primary'}
          title={t('upload.takeAnother')}
          onPress={openCamera}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
