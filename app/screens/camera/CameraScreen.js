import { useIsFocused } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AllowanceBadge } from '../../components/AllowanceBadge';
import { IconButton } from '../../components/IconButton';
import { CameraOff, Images, Zap, ZapOff } from '../../components/icons';
import { PermissionExplanation } from '../../components/PermissionExplanation';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDevicePermission } from '../../hooks/useDevicePermission';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useIsOffline } from '../../stores/connectivityStore';
import { CameraControls, ModeChips } from './CameraControls';
import { CameraNotices } from './CameraNotices';
import { Viewfinder } from './Viewfinder';

function CameraDenied({ mode, onModeChange, capture }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenHeader isModal title={t('home.scan')} />
      <ScreenBody>
        <CameraNotices mode={mode} error={capture.error} />
        <PermissionExplanation
          icon={CameraOff}
          title={t('camera.denied.title')}
          text={t('camera.denied.text')}
        >
          <PillButton
            variant="outlined"
            icon={Images}
            title={t('camera.library')}
            isLoading={capture.isBusy}
            onPress={capture.pickPhoto}
          />
        </PermissionExplanation>
      </ScreenBody>
      <ScreenFooter paddingHorizontal={0} backgroundColor="$page">
        <ModeChips mode={mode} onChange={onModeChange} />
      </ScreenFooter>
    </ScreenFrame>
  );
}

/** The preview is mounted only while the screen is focused, so its state starts anew each time. */
function LiveCamera({ isActive, mode, onModeChange, capture }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  return (
    <ScreenFrame backgroundColor="$night">
      {isActive && <StatusBar style="light" />}
      <ScreenHeader isModal isNight center={<AllowanceBadge kinds={['scan']} />}>
        <IconButton
          role="switch"
          icon={isTorchOn ? Zap : ZapOff}
          variant="night"
          label={t('camera.torch')}
          isChecked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </ScreenHeader>
      <Viewfinder
        ref={cameraRef}
        isActive={isActive}
        hint={t(isOffline ? 'camera.hints.offline' : `camera.hints.${mode}`)}
        zoom={zoom}
        enableTorch={isTorchOn}
        onZoomChange={setZoom}
        onCameraReady={() => setCameraStatus('ready')}
        onMountError={() => setCameraStatus('failed')}
      >
        <CameraNotices
          mode={mode}
          error={capture.error ?? (cameraStatus === 'failed' && 'unavailable')}
        />
      </Viewfinder>
      <ScreenFooter paddingHorizontal={0} gap="$ms" backgroundColor="$night">
        <ModeChips variant="night" mode={mode} onChange={onModeChange} />
        <CameraControls
          isReady={cameraStatus === 'ready'}
          isBusy={capture.isBusy}
          zoom={zoom}
          onZoomChange={setZoom}
          onShutter={() => capture.takePhoto(cameraRef.current)}
          onPick={capture.pickPhoto}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

export function CameraScreen({ route }) {
  const isFocused = useIsFocused();
  const [mode, setMode] = useState(route.params?.mode ?? 'auto');
  const capture = usePhotoCapture(mode);
  const { permission } = useDevicePermission({
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
    isRequestedOnMount: true,
  });
  const sharedProps = { mode, onModeChange: setMode, capture };

  if (permission && !permission.granted) return <CameraDenied {...sharedProps} />;
  const isActive = isFocused && permission !== null;
  return <LiveCamera key={String(isFocused)} isActive={isActive} {...sharedProps} />;
}
