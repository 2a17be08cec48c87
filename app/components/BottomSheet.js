import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, View, XStack, YStack } from 'tamagui';

import { spaceScale } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { X } from './icons';
import { ToastHost } from './ToastHost';

const MAX_HEIGHT_RATIO = 0.86;
const DRAG_START_DISTANCE = 10;
const DISMISS_DISTANCE = 80;
const SPRING = { duration: 300, dampingRatio: 1 };

/** Slide up on mount, and call `onClose` after a drag down by DISMISS_DISTANCE. */
function useSheetMotion(initialOffset, onClose) {
  const offset = useSharedValue(initialOffset);
  useEffect(() => {
    offset.set(withSpring(0, SPRING));
  }, [offset]);
  const drag = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .runOnJS(true)
    .onChange(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : offset.set(withSpring(0, SPRING)),
    );
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { drag, style };
}

/**
 * A sheet that is open while it is mounted. The Modal gives it Android's back button and keeps the
 * screen reader inside it. `header` replaces the title; `footer` does not scroll;
 * `scrim` is the color token of the backdrop.
 */
export function BottomSheet({ title, header, footer, scrim = 'scrim', onClose, children }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { drag, style } = useSheetMotion(height / 2, onClose);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView
        style={{ flex: 1, overflow: 'hidden', backgroundColor: theme[scrim].val }}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={{ flex: 1 }}
          onPress={onClose}
        />
        <Animated.View style={style} onAccessibilityEscape={onClose}>
          <YStack
            maxHeight={height * MAX_HEIGHT_RATIO}
            paddingBottom={Math.max(insets.bottom, spaceScale.md)}
            borderTopLeftRadius="$sheet"
            borderTopRightRadius="$sheet"
            backgroundColor="$card"
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View
                  alignSelf="center"
                  width={40}
                  height={5}
                  marginTop="$sm"
                  borderRadius="$pill"
                  backgroundColor="$divider"
                />
                <XStack alignItems="center" gap="$sm" paddingLeft="$md" paddingRight="$sm">
                  {header ?? (
                    <AppText role="heading" variant="heading" flex={1} paddingVertical="$sm">
                      {title}
                    </AppText>
                  )}
                  <IconButton
                    icon={X}
                    label={t('common.close')}
                    onPress={onClose}
                    marginLeft="auto"
                  />
                </XStack>
              </View>
            </GestureDetector>
            <ScrollView style={{ flexGrow: 0 }}>
              <YStack gap="$ms" paddingHorizontal="$md" paddingTop="$xs">
                {children}
              </YStack>
            </ScrollView>
            {footer}
          </YStack>
        </Animated.View>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
