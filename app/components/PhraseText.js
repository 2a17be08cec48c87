import { YStack } from 'tamagui';

import { AppText } from './AppText';
import { ChineseText } from './ChineseText';

/** A note for staff: Chinese, with English under it. Without Chinese, the English is always shown. */
export function PhraseText({ phrase, size, color = '$text', isEnglishShown = true }) {
  return (
    <YStack gap="$xs">
      {phrase.zh !== '' && (
        <ChineseText size={size} isBold color={color}>
          {phrase.zh}
        </ChineseText>
      )}
      {(isEnglishShown || phrase.zh === '') && (
        <AppText
          variant={phrase.zh === '' ? 'heading' : 'caption'}
          color={color === '$text' && phrase.zh !== '' ? '$textSecondary' : color}
        >
          {phrase.en}
        </AppText>
      )}
    </YStack>
  );
}
