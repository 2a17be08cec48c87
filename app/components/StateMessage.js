import { View, YStack } from 'tamagui';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompact } from '../hooks/useIsCompact';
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
  const isCompact = useIsCompact();
  const circleSize = isCompact ? 60 : 96;
  useAnnouncement(isAlert && title);
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      padding={isCompact ? 0 : '$md'}
      {...props}
    >
      <View padding={circleSize / 8} marginBottom={isCompact ? 0 : '$sm'} position="relative">
        <View
          position="absolute"
          inset={0}
          borderRadius="$pill"
          backgroundColor={`$${tone}`}
          opacity={0.1}
        />
        <IconCircle icon={icon} tone={tone} size={circleSize} />
      </View>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} textAlign="center">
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
