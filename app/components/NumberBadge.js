import { View } from 'tamagui';

import { AppText } from './AppText';

const VARIANTS = {
  primary: { background: '$primary', foreground: '$onSolid' },
  danger: { background: '$danger', foreground: '$onSolid' },
  warning: { background: '$warning', foreground: '$onSolid' },
  neutral: { background: '$neutral', foreground: '$onSolid' },
  tinted: { background: '$primaryTint', foreground: '$primary' },
};

export function NumberBadge({ number, variant = 'primary' }) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <View
      minWidth={26}
      minHeight={26}
      paddingHorizontal="$xs"
      alignSelf="flex-start"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={background}
    >
      <AppText variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {number}
      </AppText>
    </View>
  );
}
