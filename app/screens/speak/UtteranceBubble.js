import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ChineseText } from '../../components/ChineseText';
import { IconButton } from '../../components/IconButton';
import { Maximize2, Pencil } from '../../components/icons';
import { PlayButton } from '../../components/PlayButton';
import { getUtterancePhrase } from '../../models/translation';

/** The traveler's bubbles are green and on the right; the other person's are on the left. */
export function getBubbleStyle(direction) {
  const side =
    direction === 'toZh'
      ? { alignSelf: 'flex-end', backgroundColor: '$primaryTint', borderBottomRightRadius: 4 }
      : { alignSelf: 'flex-start', backgroundColor: '$card', borderBottomLeftRadius: 4 };
  return {
    maxWidth: '90%',
    borderRadius: '$panel',
    shadowColor: '$faintScrim',
    shadowRadius: 3,
    shadowOffset: { width: 0, height: 1 },
    ...side,
  };
}

export const UtteranceBubble = memo(function UtteranceBubble({ utterance, onCorrect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { direction, source, target, pinyin, method } = utterance;
  const isToChinese = direction === 'toZh';
  const isWordByWord = method === 'gloss';

  function openLargeText() {
    const phrase = getUtterancePhrase(utterance);
    navigation.navigate('LargeText', { phrase, isWordByWord, isForTraveler: !isToChinese });
  }

  return (
    <YStack paddingHorizontal="$md" paddingTop="$ms">
      <YStack
        {...getBubbleStyle(direction)}
        minWidth={200}
        gap="$xs"
        paddingHorizontal={14}
        paddingTop="$ms"
        paddingBottom="$xs"
      >
        {isToChinese ? (
          <Caption>{source}</Caption>
        ) : (
          <ChineseText size={15} color="$textSecondary">
            {source}
          </ChineseText>
        )}
        {isWordByWord && (
          <Badge tone="warning" text={t('common.wordByWord')} alignSelf="flex-start" />
        )}
        {isToChinese ? (
          <ChineseText size={24} isBold={!isWordByWord}>
            {target}
          </ChineseText>
        ) : (
          <AppText variant="heading" fontWeight={isWordByWord ? '400' : '600'}>
            {target}
          </AppText>
        )}
        {pinyin !== '' && <Caption>{pinyin}</Caption>}
        <XStack justifyContent="flex-end" marginRight={-8}>
          <IconButton
            icon={Pencil}
            variant="muted"
            label={t('speak.correct')}
            onPress={() => onCorrect(utterance)}
          />
          <IconButton
            icon={Maximize2}
            variant="tinted"
            label={t('common.largeText')}
            onPress={openLargeText}
          />
          <PlayButton text={target} isChinese={isToChinese} />
        </XStack>
      </YStack>
    </YStack>
  );
});
