import { View, YStack } from 'tamagui';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

/** An empty, error, offline or permission state. `children` follow the text. */
export function StateMessage({
  icon,
  tone = 'primary',
  title,
  text,
  isAlert = false,
  children,
  ...props
}) {
  useAnnouncement(isAlert && title);
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      padding="$md"
      {...props}
    >
      <View padding="$ms" marginBottom="$sm">
        <View
          position="absolute"
          inset={0}
          borderRadius="$pill"
          backgroundColor={`$${tone}`}
          opacity={0.1}
        />
        <IconCircle icon={icon} tone={tone} size={96} iconSize={44} />
      </View>
      <AppText role="heading" variant="title" textAlign="center">
        {title}
      </AppText>
      <AppText color="$textSecondary" textAlign="center">
        {text}
      </AppText>
      {children && (
        <YStack alignSelf="stretch" gap="$sm" marginTop="$md">
          {children}
        </YStack>
      )}
    </YStack>
  );
}
