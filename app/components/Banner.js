import { useWindowDimensions } from 'react-native';
import { XStack } from 'tamagui';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Info } from './icons';
import { Touchable } from './Touchable';

// Below this width, the action wraps under the text.
const MIN_TEXT_WIDTH = 112;

/** A standing note, or with `isAlert` a message that the screen reader announces. */
export function Banner({
  text,
  icon: Icon = Info,
  tone = 'warning',
  isAlert = false,
  action,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(isAlert && text);
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      minHeight={40}
      paddingHorizontal="$ms"
      borderRadius="$banner"
      backgroundColor={`$${tone}Tint`}
      {...props}
    >
      <Icon size={18} color={`$${tone}`} flexShrink={0} />
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap="$sm">
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          fontWeight="500"
          color={`$${tone}`}
          flexGrow={1}
          flexBasis={MIN_TEXT_WIDTH * fontScale}
          paddingVertical={10}
        >
          {text}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} justifyContent="center">
            <AppText variant="captionStrong" color={`$${tone}`} textDecorationLine="underline">
              {action.title}
            </AppText>
          </Touchable>
        )}
      </XStack>
    </XStack>
  );
}
