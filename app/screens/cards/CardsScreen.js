import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, YStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Copy, Pencil, Plus, ShieldAlert, Siren, Trash2 } from '../../components/icons';
import { RowCard } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import BUILT_IN_CARDS from '../../data/builtInCards.json';
import { useCustomCards } from '../../hooks/useCustomCards';
import { CARD_CATEGORIES, MAX_CUSTOM_CARD_COUNT } from '../../models/card';
import { deleteCard, saveCard } from '../../stores/cardStore';
import { showToast } from '../../stores/toastStore';
import { PhraseCard } from './PhraseCard';

const DISCLAIMER_KEYS = { dietary: 'diet', allergy: 'allergy', payment: 'payment' };

function CategoryIntro({ category, navigation }) {
  const { t } = useTranslation();
  const rowStyle = { tone: 'danger', backgroundColor: '$dangerTint' };
  return (
    <YStack gap="$ms" padding="$md" paddingBottom="$ms">
      {category in DISCLAIMER_KEYS && (
        <Banner text={t(`disclaimer.${DISCLAIMER_KEYS[category]}`)} />
      )}
      {category === 'allergy' && (
        <RowCard
          {...rowStyle}
          icon={ShieldAlert}
          title={t('allergyCard.title')}
          subtitle={t('allergyCard.source')}
          onPress={() => navigation.navigate('AllergyCard')}
        />
      )}
      {category === 'help' && (
        <RowCard
          {...rowStyle}
          icon={Siren}
          title={t('emergency.title')}
          subtitle={t('emergency.summary')}
          onPress={() => navigation.navigate('Emergency')}
        />
      )}
    </YStack>
  );
}

export function CardsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const category = route.params?.category ?? CARD_CATEGORIES[0];
  const customCards = useCustomCards();
  const [actionCard, setActionCard] = useState(null);
  const cards = useMemo(
    () => [...customCards, ...BUILT_IN_CARDS].filter((card) => card.category === category),
    [category, customCards],
  );

  const openCard = useCallback(
    (card) =>
      navigation.navigate('LargeText', {
        phrase: card,
        answerSet: card.answerSet,
        hasDisclaimer: card.category === 'allergy',
      }),
    [navigation],
  );

  function createCard({ id, ...fields }) {
    if (customCards.length >= MAX_CUSTOM_CARD_COUNT)
      showToast(t('cards.limit', { count: MAX_CUSTOM_CARD_COUNT }));
    else navigation.navigate('CardEditor', { card: fields });
  }

  function deleteWithUndo(card) {
    deleteCard(card);
    showToast(t('cards.deleted'), { onUndo: () => saveCard(card) });
  }

  function listActions(card) {
    const duplicate = { icon: Copy, title: t('cards.duplicate'), onPress: () => createCard(card) };
    if (BUILT_IN_CARDS.includes(card)) return [{ ...duplicate, subtitle: t('cards.builtInHint') }];
    return [
      {
        icon: Pencil,
        title: t('common.edit'),
        onPress: () => navigation.navigate('CardEditor', { card }),
      },
      duplicate,
      {
        icon: Trash2,
        tone: 'danger',
        title: t('common.delete'),
        onPress: () => deleteWithUndo(card),
      },
    ];
  }

  return (
    <ScreenFrame>
      <TabHeader
        title={t('cards.title')}
        actions={
          <IconButton
            icon={Plus}
            variant="tinted"
            label={t('cardEditor.newTitle')}
            onPress={() => createCard({ category })}
          />
        }
      >
        <View paddingHorizontal="$md" paddingBottom="$ms">
          <SegmentedControl
            label={t('cardEditor.category')}
            options={CARD_CATEGORIES.map((value) => ({
              value,
              title: t(`cards.categories.${value}`),
            }))}
            value={category}
            onChange={(value) => navigation.setParams({ category: value })}
          />
        </View>
      </TabHeader>
      <FlashList
        key={category}
        data={cards}
        keyExtractor={(card) => card.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<CategoryIntro category={category} navigation={navigation} />}
        renderItem={({ item }) => (
          <View paddingHorizontal="$md" paddingBottom="$ms">
            <PhraseCard card={item} onOpen={openCard} onShowActions={setActionCard} />
          </View>
        )}
      />
      {actionCard && (
        <MenuSheet
          title={t('cards.actions')}
          items={listActions(actionCard)}
          onClose={() => setActionCard(null)}
        />
      )}
    </ScreenFrame>
  );
}
