import { Text } from 'tamagui';

const LINE_HEIGHT_RATIO = 1.32;
const MAX_SCALED_FONT_SIZE = 44;

/** Chinese text in a Simplified Chinese font. Large sizes follow the system text size only so far. */
export function ChineseText({ size = 16, isBold = false, ...props }) {
  return (
    <Text
      fontFamily="$chinese"
      color="$text"
      fontSize={size}
      lineHeight={Math.round(size * LINE_HEIGHT_RATIO)}
      fontWeight={isBold ? '700' : '400'}
      maxFontSizeMultiplier={Math.max(MAX_SCALED_FONT_SIZE / size, 1)}
      accessibilityLanguage="zh-CN"
      {...props}
    />
  );
}
