import { View } from 'tamagui';

import { ChineseText } from './ChineseText';

export function BrandMark({ size = 36 }) {
  return (
    <View
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={size * 0.28}
      backgroundColor="$primary"
    >
      <ChineseText size={Math.round(size * 0.6)} isBold color="$onSolid" maxFontSizeMultiplier={1}>
        明
      </ChineseText>
    </View>
  );
}
