import { XStack } from 'tamagui';

import { AppText } from './AppText';

export function Badge({ text, icon: Icon, tone = 'primary', maxTextScale, ...props }) {
  return (
    <XStack
      alignItems="center"
      gap={6}
      flexShrink={1}
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical="$xs"
      borderRadius={14}
      backgroundColor={`$${tone}Tint`}
      {...props}
    >
      {Icon && <Icon size={15} color={`$${tone}`} flexShrink={0} />}
      <AppText
        variant="captionStrong"
        color={`$${tone}`}
        flexShrink={1}
        maxFontSizeMultiplier={maxTextScale}
      >
        {text}
      </AppText>
    </XStack>
  );
}
