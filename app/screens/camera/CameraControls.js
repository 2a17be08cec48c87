import { useTranslation } from 'react-i18next';
import { Spinner, View, XStack } from 'tamagui';

import { ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Images, ZoomIn, ZoomOut } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { SCAN_MODES } from '../../models/scan';

// expo-camera's zoom is a fraction of each device's own range, so no magnification is displayed.
const ZOOM_STEP = 0.15;

export function ModeChips({ mode, onChange, variant }) {
  const { t } = useTranslation();
  return (
    <ChipRow
      label={t('camera.mode')}
      variant={variant}
      options={SCAN_MODES.map((value) => ({ value, title: t(`scanKinds.${value}`) }))}
      value={mode}
      onChange={onChange}
    />
  );
}

export function CameraControls({ isReady, isBusy, zoom, onZoomChange, onShutter, onPick }) {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" justifyContent="space-around" paddingHorizontal="$md">
      <IconButton
        icon={Images}
        variant="nightSolid"
        size={48}
        label={t('camera.library')}
        isDisabled={isBusy}
        onPress={onPick}
      />
      <Touchable
        label={t('camera.shutter')}
        isDisabled={!isReady || isBusy}
        onPress={onShutter}
        width={76}
        height={76}
        padding={3}
        borderRadius="$pill"
        borderWidth={4}
        borderColor="$onNight"
      >
        <View flex={1} justifyContent="center" borderRadius="$pill" backgroundColor="$onNight">
          {isBusy && <Spinner color="$night" />}
        </View>
      </Touchable>
      <IconButton
        icon={zoom > 0 ? ZoomOut : ZoomIn}
        variant="nightSolid"
        size={48}
        label={t(zoom > 0 ? 'camera.zoomOut' : 'camera.zoomIn')}
        onPress={() => onZoomChange(zoom > 0 ? 0 : ZOOM_STEP)}
      />
    </XStack>
  );
}
