import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet, View, XStack, YStack } from 'tamagui';

import { spaceScale } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { X } from './icons';
import { ToastHost } from './ToastHost';

const MAX_CONTENT_HEIGHT_RATIO = 0.68;

/**
 * A sheet that is open while it is mounted. The Modal gives it Android's back button and keeps the
 * screen reader inside it. `header` replaces the title; `footer` does not scroll.
 */
export function BottomSheet({ title, header, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View flex={1} backgroundColor="$scrim">
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </View>
      <Sheet
        open
        onOpenChange={onClose}
        snapPointsMode="fit"
        dismissOnSnapToBottom
        animation={isMotionReduced ? 'instant' : 'spring'}
      >
        <Sheet.Frame
          backgroundColor="$card"
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          paddingBottom={Math.max(insets.bottom, spaceScale.md)}
        >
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
            <IconButton icon={X} label={t('common.close')} onPress={onClose} marginLeft="auto" />
          </XStack>
          <ScrollView style={{ maxHeight: height * MAX_CONTENT_HEIGHT_RATIO - (footer ? 64 : 0) }}>
            <YStack gap="$ms" paddingHorizontal="$md" paddingTop="$xs">
              {children}
            </YStack>
          </ScrollView>
          {footer}
        </Sheet.Frame>
      </Sheet>
      <ToastHost />
    </Modal>
  );
}
