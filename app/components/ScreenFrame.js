import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { spaceScale } from '../theme/metrics';

/** The root of a screen. It shrinks for the keyboard, which edge-to-edge Android does not do. */
export function ScreenFrame({ children, backgroundColor = '$page' }) {
  return (
    <YStack flex={1} backgroundColor={backgroundColor}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </YStack>
  );
}

/** Scrolling content. Set `reachesBottom` when no footer or tab bar is below it. */
export function ScreenBody({ children, reachesBottom = false, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: reachesBottom ? insets.bottom : 0 }}
    >
      <YStack flexGrow={1} padding="$md" gap="$ms" {...props}>
        {children}
      </YStack>
    </ScrollView>
  );
}

/** Actions pinned above the home indicator. */
export function ScreenFooter({ backgroundColor = '$card', ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      gap="$sm"
      paddingHorizontal="$md"
      paddingTop="$ms"
      paddingBottom={Math.max(insets.bottom, spaceScale.ms)}
      borderTopWidth={backgroundColor === '$card' ? 1 : 0}
      borderColor="$divider"
      backgroundColor={backgroundColor}
      {...props}
    />
  );
}
