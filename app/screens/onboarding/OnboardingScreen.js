import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, useWindowDimensions } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { DietFields } from '../../components/DietFields';
import { LanguageField } from '../../components/LanguageField';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../../components/ScreenFrame';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePreferencesForm } from '../../hooks/usePreferencesForm';
import { updateSettings } from '../../stores/settingsStore';
import { CardsIllustration, ScanIllustration, SpeakIllustration } from './Illustrations';

const PANELS = [
  { key: 'scan', Illustration: ScanIllustration },
  { key: 'speak', Illustration: SpeakIllustration },
  { key: 'cards', Illustration: CardsIllustration, hasDisclaimer: true },
];
const SETUP_INDEX = PANELS.length;

function IntroPanel({ panel: { key, Illustration, hasDisclaimer } }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact();
  useAnnouncement(t(`onboarding.${key}.title`));
  return (
    <YStack flexGrow={1} justifyContent="center" gap="$ms" paddingHorizontal="$sm">
      <View height={height * (isCompact ? 0.27 : 0.35)} marginBottom="$sm">
        <Illustration />
      </View>
      <AppText role="heading" variant={isCompact ? 'title' : 'display'} textAlign="center">
        {t(`onboarding.${key}.title`)}
      </AppText>
      <AppText color="$textSecondary" textAlign="center">
        {t(`onboarding.${key}.text`)}
      </AppText>
      {hasDisclaimer && <Banner text={t('disclaimer.short')} />}
    </YStack>
  );
}

function SetupPanel({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="display">
        {t('onboarding.setup.title')}
      </AppText>
      <AppText color="$textSecondary">{t('onboarding.setup.text')}</AppText>
      <DietFields control={control} />
      <LanguageField />
      <Banner text={t('disclaimer.short')} />
    </>
  );
}

function StepDots({ stepIndex }) {
  return (
    <XStack aria-hidden justifyContent="center" gap="$sm" paddingBottom="$sm">
      {Array.from({ length: SETUP_INDEX + 1 }, (_, index) => (
        <View
          key={index}
          width={index === stepIndex ? 24 : 8}
          height={8}
          borderRadius="$pill"
          backgroundColor={index === stepIndex ? '$primary' : '$controlBorder'}
        />
      ))}
    </XStack>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [stepIndex, setStepIndex] = useState(0);
  const { control, savePreferences } = usePreferencesForm();
  const finishOnboarding = () => savePreferences(() => updateSettings({ hasOnboarded: true }));
  const isSetup = stepIndex === SETUP_INDEX;

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const createSwipe = (direction, nextIndex) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => setStepIndex(nextIndex));
  const swipe = Gesture.Race(
    createSwipe(Directions.LEFT, Math.min(stepIndex + 1, SETUP_INDEX)),
    createSwipe(Directions.RIGHT, Math.max(stepIndex - 1, 0)),
  );

  return (
    <ScreenFrame>
      <XStack alignItems="center" gap="$sm" minHeight={52} marginTop={insets.top} paddingLeft="$md">
        <BrandMark />
        <AppText variant="subheading" flex={1} maxFontSizeMultiplier={1.3}>
          {t('common.appName')}
        </AppText>
        {!isSetup && (
          <PillButton
            title={t('onboarding.skip')}
            variant="ghost"
            size="medium"
            onPress={() => setStepIndex(SETUP_INDEX)}
          />
        )}
      </XStack>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View flex={1} collapsable={false}>
          <ScreenBody key={stepIndex}>
            {isSetup ? <SetupPanel control={control} /> : <IntroPanel panel={PANELS[stepIndex]} />}
          </ScreenBody>
        </View>
      </GestureDetector>
      <ScreenFooter backgroundColor="$page">
        <StepDots stepIndex={stepIndex} />
        <PillButton
          title={t(isSetup ? 'onboarding.finish' : 'common.next')}
          onPress={isSetup ? finishOnboarding : () => setStepIndex(stepIndex + 1)}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
