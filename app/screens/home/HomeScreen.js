import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { IconCircle } from '../../components/IconCircle';
import { Bookmark, Mic, ShieldAlert, WalletCards, WifiOff } from '../../components/icons';
import { RowCard } from '../../components/ListRow';
import { getScanRoute, ScanRow, Thumbnail } from '../../components/ScanRow';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { SAMPLE_MENU } from '../../data/sampleMenu';
import { useScanList } from '../../hooks/useScanList';
import { useIsOffline } from '../../stores/connectivityStore';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatDayAndTime } from '../../utils/dates';
import { HomeHeader } from './HomeHeader';
import { ScanHero } from './ScanHero';

const MIN_TILE_WIDTH = 136;

function Tile(props) {
  const { fontScale, width } = useWindowDimensions();
  const narrowStyle = width < 375 && { paddingLeft: '$sm', gap: 6 };
  return (
    <RowCard
      trailing={null}
      flexGrow={1}
      flexBasis={MIN_TILE_WIDTH * fontScale}
      paddingRight={0}
      {...narrowStyle}
      {...props}
    />
  );
}

function AllergyCardRow({ onPress }) {
  const { t } = useTranslation();
  const { allergens, diets } = usePreferencesStore();
  const names = [
    ...allergens.map((allergen) => t(`allergens.${allergen}`)),
    ...diets.map((diet) => t(`diets.${diet}`)),
  ];
  return (
    <RowCard
      icon={ShieldAlert}
      tone="danger"
      title={t('allergyCard.title')}
      subtitle={names.join(' · ') || t('allergyCard.emptyHint')}
      trailing={<Badge text={t(names.length > 0 ? 'common.show' : 'common.setUp')} />}
      onPress={onPress}
    />
  );
}

export function HomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const scans = useScanList();
  const [latestScan] = scans;
  return (
    <ScreenFrame>
      <View height={insets.top} backgroundColor="$card" />
      <ScreenBody padding={0} gap={0}>
        <HomeHeader />
        <YStack padding="$md" gap="$ms">
          {isOffline && <Banner tone="secondary" icon={WifiOff} text={t('home.offline')} />}
          <ScanHero onPress={() => navigation.navigate('Camera')} />
          <RowCard
            leading={<IconCircle icon={Mic} size={56} />}
            title={t('speak.title')}
            subtitle={t('home.speakHint')}
            minHeight={88}
            onPress={() => navigation.navigate('Speak')}
          />
          <XStack flexWrap="wrap" gap="$ms">
            <Tile
              icon={WalletCards}
              tone="warning"
              title={t('cards.title')}
              subtitle={t('home.cardsHint')}
              onPress={() => navigation.navigate('Cards')}
            />
            <Tile
              icon={Bookmark}
              tone="secondary"
              title={t('saved.title')}
              subtitle={t('home.scanCount', { count: scans.length })}
              onPress={() => navigation.navigate('Saved')}
            />
          </XStack>
          <AllergyCardRow onPress={() => navigation.navigate('AllergyCard')} />
          {latestScan && (
            <ScanRow
              scan={latestScan}
              dateText={formatDayAndTime(latestScan.createdAt, i18n)}
              onPress={() => navigation.navigate(...getScanRoute(latestScan))}
            />
          )}
          <RowCard
            leading={<Thumbnail source={SAMPLE_MENU.tiles[0].source} />}
            title={t('home.sampleMenu')}
            subtitle={t('home.sampleMenuHint')}
            onPress={() => navigation.navigate('ScanResult', { scanId: SAMPLE_MENU.id })}
          />
        </YStack>
      </ScreenBody>
    </ScreenFrame>
  );
}
