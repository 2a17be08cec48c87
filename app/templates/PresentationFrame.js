import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Banner } from '../components/Banner';
import { ChineseText } from '../components/ChineseText';
import { MessagesSquare } from '../components/icons';
import { PlayButton } from '../components/PlayButton';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../components/ScreenFrame';
import { ScreenHeader } from '../components/ScreenHeader';
import { ToggleRow } from '../components/ToggleRow';
import { Touchable } from '../components/Touchable';
import { STAFF_ANSWERS } from '../data/staffPhrases';
import { usePresentation } from '../hooks/usePresentation';
import { updateSettings, useSettingsStore } from '../stores/settingsStore';

function StaffAnswers({ answers }) {
  const { t } = useTranslation();
  const [selectedAnswer, setSelectedAnswer] = useState(null);
  return (
    <>
      {selectedAnswer && (
        <Banner
          isAlert
          icon={MessagesSquare}
          tone={selectedAnswer.tone}
          text={t(`staff.answers.${selectedAnswer.key}`)}
        />
      )}
      <XStack role="radiogroup" aria-label={t('staff.answerGroup')} gap="$sm">
        {answers.map((answer) => {
          const isChecked = answer === selectedAnswer;
          return (
            <Touchable
              key={answer.key}
              role="radio"
              isChecked={isChecked}
              onPress={() => setSelectedAnswer(answer)}
              flex={1}
              minHeight={52}
              alignItems="center"
              justifyContent="center"
              borderRadius="$pill"
              borderWidth={1.5}
              borderColor={isChecked ? `$${answer.tone}` : '$primary'}
              backgroundColor={isChecked ? `$${answer.tone}` : 'transparent'}
            >
              <ChineseText
                size={20}
                isBold
                color={isChecked ? '$onSolid' : '$primary'}
                maxFontSizeMultiplier={1.3}
              >
                {answer.zh}
              </ChineseText>
            </Touchable>
          );
        })}
      </XStack>
    </>
  );
}

/**
 * A screen that another person reads: awake, bright and without a status bar.
 * `answerSet` is a key of STAFF_ANSWERS; `renderBody` receives whether English is shown.
 */
export function PresentationFrame({ spokenText, isChinese = true, answerSet, renderBody }) {
  const { t } = useTranslation();
  const isEnglishShown = useSettingsStore((state) => state.isStaffEnglishShown);
  usePresentation();
  return (
    <ScreenFrame backgroundColor="$card">
      <StatusBar hidden />
      <ScreenHeader isModal>
        {isChinese && (
          <ToggleRow
            title={t('staff.english')}
            value={isEnglishShown}
            onChange={(isStaffEnglishShown) => updateSettings({ isStaffEnglishShown })}
            marginRight="$sm"
          />
        )}
      </ScreenHeader>
      <ScreenBody paddingTop="$xs" gap="$md">
        {renderBody(isEnglishShown)}
      </ScreenBody>
      <ScreenFooter>
        {answerSet && <StaffAnswers answers={STAFF_ANSWERS[answerSet]} />}
        <PlayButton isWide text={spokenText} isChinese={isChinese} />
      </ScreenFooter>
    </ScreenFrame>
  );
}
