import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';

import { expireToast, undoToast, useToastStore } from '../stores/toastStore';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// Clears the tab bar and a footer with one button.
const BOTTOM_OFFSET = 84;

export function ToastHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <XStack
      position="absolute"
      zIndex={200_000}
      left="$md"
      right="$md"
      bottom={insets.bottom + BOTTOM_OFFSET}
      alignItems="center"
      paddingLeft="$md"
      borderRadius="$banner"
      borderWidth={1}
      borderColor="$controlBorder"
      backgroundColor="$nightControl"
    >
      <AppText role="alert" variant="caption" color="$onNight" flex={1} paddingVertical="$ms">
        {toast.message}
      </AppText>
      <Touchable
        onPress={toast.onUndo ? undoToast : expireToast}
        justifyContent="center"
        paddingHorizontal="$md"
      >
        <AppText variant="captionStrong" color="$accent">
          {t(toast.onUndo ? 'common.undo' : 'common.ok')}
        </AppText>
      </Touchable>
    </XStack>
  );
}
