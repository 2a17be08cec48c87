import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { YStack } from 'tamagui';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ChineseText } from '../../components/ChineseText';
import { PresentationFrame } from '../../templates/PresentationFrame';
import { spaceScale } from '../../theme/metrics';

const MIN_CHINESE_SIZE = 40;
const MAX_CHINESE_SIZE = 72;

/** Return the size at which a short `text` fills one line of `lineWidth`, or else the minimum. */
function selectChineseSize(text, lineWidth) {
  return Math.min(
    Math.max(Math.floor(lineWidth / text.length), MIN_CHINESE_SIZE),
    MAX_CHINESE_SIZE,
  );
}

/**
 * One phrase, full screen. Route parameters: `phrase`, and optionally `answerSet`, `hasDisclaimer`,
 * `isWordByWord`, and `isForTraveler`, which makes the English the large text.
 */
export function LargeTextScreen({ route }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { phrase, answerSet, hasDisclaimer, isWordByWord, isForTraveler } = route.params;

  const renderForStaff = (isEnglishShown) => (
    <>
      {(isWordByWord || phrase.isMachineTranslated) && (
        <ChineseText size={20} color="$warning">
          {t(isWordByWord ? 'speak.wordByWordInChinese' : 'cards.machineTranslatedInChinese')}
        </ChineseText>
      )}
      <ChineseText size={selectChineseSize(phrase.zh, width - 2 * spaceScale.md)} isBold>
        {phrase.zh}
      </ChineseText>
      {isEnglishShown && <AppText variant="heading">{phrase.en}</AppText>}
      {isEnglishShown && <AppText color="$textSecondary">{phrase.pinyin}</AppText>}
    </>
  );
  const renderForTraveler = () => (
    <>
      <AppText variant="display" fontSize={40} lineHeight={48} maxFontSizeMultiplier={1.3}>
        {phrase.en}
      </AppText>
      <ChineseText size={24}>{phrase.zh}</ChineseText>
      <AppText color="$textSecondary">{phrase.pinyin}</AppText>
    </>
  );

  return (
    <PresentationFrame
      spokenText={isForTraveler ? phrase.en : phrase.zh}
      isChinese={!isForTraveler}
      answerSet={answerSet}
      renderBody={(isEnglishShown) => (
        <>
          {hasDisclaimer && <Banner text={t('disclaimer.allergy')} />}
          {isWordByWord && <Banner text={t('speak.wordByWordHint')} />}
          <YStack flexGrow={1} justifyContent="center" gap="$ms">
            {isForTraveler ? renderForTraveler() : renderForStaff(isEnglishShown)}
          </YStack>
        </>
      )}
    />
  );
}
