import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme, YStack } from 'tamagui';

import { AppText } from '../../components/AppText';
import { ChineseText } from '../../components/ChineseText';
import { IconCircle } from '../../components/IconCircle';
import { ChevronRight, ScanText } from '../../components/icons';
import { Touchable } from '../../components/Touchable';

export function ScanHero({ onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Touchable
      label={t('home.scan')}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="$ms"
      minHeight={108}
      padding="$md"
      borderRadius="$panel"
      overflow="hidden"
    >
      <LinearGradient
        colors={[theme.heroStart.val, theme.heroEnd.val]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <ChineseText
        aria-hidden
        size={116}
        isBold
        color="$night"
        opacity={0.1}
        position="absolute"
        right={32}
        top={-8}
      >
        看
      </ChineseText>
      <IconCircle icon={ScanText} size={60} background="$onNightTint" foreground="$onNight" />
      <YStack flex={1}>
        <AppText variant="title" color="$onNight">
          {t('home.scan')}
        </AppText>
        <AppText color="$onNight">{t('home.scanHint')}</AppText>
      </YStack>
      <ChevronRight size={22} color="$onNight" position="relative" />
    </Touchable>
  );
}
