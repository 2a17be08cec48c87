import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { AppText, Caption, SectionTitle } from '../../components/AppText';
import { Phone } from '../../components/icons';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { EMERGENCY_NUMBERS, EMERGENCY_PHRASES } from '../../data/emergency';
import { useServices } from '../../hooks/useServices';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { showToast } from '../../stores/toastStore';
import { PhraseCard } from './PhraseCard';

function CallButton({ name, number }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const dialNumber = () =>
    linking.openURL(`tel:${number}`).catch(() => showToast(t('emergency.callFailed', { number })));
  return (
    <Touchable
      label={t('emergency.call', { name, number })}
      onPress={dialNumber}
      flexGrow={1}
      minWidth={88}
      alignItems="center"
      gap={2}
      padding="$sm"
      paddingVertical="$ms"
      borderRadius="$panel"
      backgroundColor="$danger"
    >
      <Phone size={22} color="$onSolid" />
      <AppText variant="display" color="$onSolid">
        {number}
      </AppText>
      <AppText variant="captionStrong" color="$onSolid">
        {name}
      </AppText>
    </Touchable>
  );
}

export function EmergencyScreen({ navigation }) {
  const { t } = useTranslation();
  const hasAllergy = usePreferencesStore((state) => state.allergens.length > 0);
  const { allergy, medical, police, fire } = EMERGENCY_PHRASES;
  const phrases = hasAllergy ? [allergy, medical, police, fire] : [medical, allergy, police, fire];
  return (
    <ScreenFrame>
      <ScreenHeader isModal title={t('emergency.title')} />
      <ScreenBody reachesBottom>
        <XStack flexWrap="wrap" gap="$sm">
          {EMERGENCY_NUMBERS.map(({ key, number }) => (
            <CallButton key={key} name={t(`emergency.services.${key}`)} number={number} />
          ))}
        </XStack>
        <Caption paddingHorizontal="$xs">{t('emergency.hint')}</Caption>
        <SectionTitle paddingHorizontal="$xs">{t('emergency.showSomeone')}</SectionTitle>
        {phrases.map((phrase) => (
          <PhraseCard
            key={phrase.zh}
            card={phrase}
            onOpen={() => navigation.navigate('LargeText', { phrase })}
          />
        ))}
      </ScreenBody>
    </ScreenFrame>
  );
}
