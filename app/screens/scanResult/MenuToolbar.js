import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Search, X } from '../../components/icons';
import { PlainInput } from '../../components/TextField';
import { DISH_FILTERS } from '../../models/menuList';
import { usePreferencesStore } from '../../stores/preferencesStore';

export function SearchBar({ query, onChange }) {
  const { t } = useTranslation();
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      margin="$md"
      marginBottom={0}
      paddingLeft="$ms"
      borderRadius="$banner"
      backgroundColor="$card"
    >
      <Search size={18} color="$textSecondary" />
      <PlainInput
        label={t('menu.search')}
        placeholder={t('menu.searchPlaceholder')}
        value={query}
        onChangeText={onChange}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        style={{ flex: 1, minWidth: 0 }}
      />
      <IconButton
        icon={X}
        variant="muted"
        label={t('menu.closeSearch')}
        onPress={() => onChange(null)}
      />
    </XStack>
  );
}

/** The disclaimer and the filters above the dishes. `children` are further banners. */
export function MenuToolbar({ dishes, filter, onFilterChange, onSearch, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPreferences = usePreferencesStore(
    (state) => state.allergens.length + state.diets.length > 0,
  );
  const options = Object.entries(DISH_FILTERS)
    .map(([value, predicate]) => ({ value, count: dishes.filter(predicate).length }))
    .filter(({ value, count }) => value !== 'unknown' || count > 0)
    .map(({ value, count }) => ({ value, title: `${t(`menu.filters.${value}`)} ${count}` }));
  const setupAction = {
    title: t('menu.addAllergies'),
    onPress: () => navigation.navigate('Preferences'),
  };
  return (
    <YStack gap="$xs" paddingTop="$ms" paddingBottom="$sm">
      <YStack gap="$sm" paddingHorizontal="$md">
        <Banner text={t('disclaimer.menu')} action={hasPreferences ? undefined : setupAction} />
        {children}
      </YStack>
      <XStack alignItems="center" paddingRight="$ms">
        <YStack flex={1}>
          <ChipRow
            label={t('menu.filter')}
            options={options}
            value={filter}
            onChange={onFilterChange}
          />
        </YStack>
        {onSearch && <IconButton icon={Search} label={t('menu.search')} onPress={onSearch} />}
      </XStack>
    </YStack>
  );
}
