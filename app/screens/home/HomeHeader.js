import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { AllowanceBadge } from '../../components/AllowanceBadge';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/IconButton';
import { Settings, Siren } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../hooks/useIsCompact';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <YStack paddingHorizontal="$md" paddingTop="$xs" paddingBottom="$sm" backgroundColor="$card">
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" marginRight={-8}>
        <XStack alignItems="center" gap="$sm">
          <BrandMark />
          <AppText role="heading" variant="subheading" maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </AppText>
        </XStack>
        <XStack alignItems="center" marginLeft="auto">
          <Touchable onPress={() => navigation.navigate('Emergency')} justifyContent="center">
            <Badge
              tone="danger"
              icon={Siren}
              text={t('emergency.title')}
              paddingVertical={7}
              borderRadius="$pill"
            />
          </Touchable>
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </XStack>
      </XStack>
      {!isCompact && (
        <AppText role="heading" variant="display" marginTop="$sm">
          {t('home.headline')}
        </AppText>
      )}
      <Touchable
        onPress={() => navigation.navigate('Paywall')}
        alignSelf="flex-start"
        justifyContent="center"
        maxWidth="100%"
      >
        <AllowanceBadge kinds={['text', 'voice', 'scan']} />
      </Touchable>
    </YStack>
  );
}
