import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme, View } from 'tamagui';

import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { ScreenFooter, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TileStack } from '../../components/TileStack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { computeStackHeight } from '../../models/labelGeometry';

const SWEEP_DURATION_MS = 1400;

function ScanLine({ travelHeight }) {
  const theme = useTheme();
  const progress = useSharedValue(0.02);
  useEffect(() => {
    progress.set(withRepeat(withTiming(0.98, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travelHeight }],
  }));
  const lineStyle = {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 3,
    backgroundColor: theme.accent.val,
    boxShadow: `0 0 18px 6px ${theme.accent.val}`,
  };
  return <Animated.View style={[lineStyle, style]} />;
}

/** The photo under a moving scan line while its upload is in flight. */
export function ScanProgress({ tiles, onCancel }) {
  const { t } = useTranslation();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.min(area.width, area.height / computeStackHeight(tiles, 1));
  useAnnouncement(t('upload.sending'));
  return (
    <ScreenFrame backgroundColor="$night">
      <StatusBar style="light" />
      <ScreenHeader isNight title={t('home.scan')} />
      <View
        flex={1}
        margin="$md"
        alignItems="center"
        justifyContent="center"
        onLayout={(event) => setArea(event.nativeEvent.layout)}
      >
        <View position="absolute" borderRadius="$panel" overflow="hidden">
          <TileStack tiles={tiles} width={width} />
          <ScanLine travelHeight={computeStackHeight(tiles, width)} />
        </View>
      </View>
      <ScreenFooter gap="$md" backgroundColor="$night">
        <AppText role="status" variant="subheading" color="$onNight" textAlign="center">
          {t('upload.sending')}
        </AppText>
        <PillButton variant="night" title={t('common.cancel')} onPress={onCancel} />
      </ScreenFooter>
    </ScreenFrame>
  );
}
