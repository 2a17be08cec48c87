import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { useTheme, View, YStack } from 'tamagui';

import { AppText } from '../../components/AppText';

const ZOOM_PER_PINCH = 0.3;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: 3, borderLeftWidth: 3, borderTopLeftRadius: 14 },
  { top: 0, right: 0, borderTopWidth: 3, borderRightWidth: 3, borderTopRightRadius: 14 },
  { bottom: 0, left: 0, borderBottomWidth: 3, borderLeftWidth: 3, borderBottomLeftRadius: 14 },
  { bottom: 0, right: 0, borderBottomWidth: 3, borderRightWidth: 3, borderBottomRightRadius: 14 },
];

/** The live preview with its frame, pinch zoom and `hint`. `children` are banners over its top. */
export function Viewfinder({ isActive, hint, onZoomChange, children, ...cameraProps }) {
  const theme = useTheme();
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onZoomChange((zoom) => clamp(zoom + (scaleChange - 1) * ZOOM_PER_PINCH, 0, 1)),
    );
  return (
    <GestureDetector gesture={pinch}>
      <YStack
        flex={1}
        collapsable={false}
        padding="$ms"
        gap="$ms"
        overflow="hidden"
        backgroundColor="$nightPanel"
      >
        {isActive && <CameraView facing="back" style={StyleSheet.absoluteFill} {...cameraProps} />}
        <View position="relative" zIndex={1}>
          {children}
        </View>
        {/* The shadow dims the preview outside the frame, which keeps the corners visible on paper. */}
        <View
          flex={1}
          marginHorizontal="$sm"
          position="relative"
          borderRadius={14}
          style={{ boxShadow: `0 0 0 400px ${theme.scrim.val}` }}
        >
          {CORNERS.map((corner, index) => (
            <View
              key={index}
              position="absolute"
              width={34}
              height={34}
              borderColor="$accent"
              {...corner}
            />
          ))}
        </View>
        <View
          alignSelf="center"
          position="relative"
          paddingHorizontal="$ms"
          paddingVertical={6}
          borderRadius="$panel"
          backgroundColor="$nightOverlay"
        >
          <AppText
            variant="caption"
            color="$onNight"
            textAlign="center"
            maxFontSizeMultiplier={1.4}
          >
            {hint}
          </AppText>
        </View>
      </YStack>
    </GestureDetector>
  );
}
