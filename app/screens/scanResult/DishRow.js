import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { View, XStack, YStack } from 'tamagui';

import { AppText, Caption, SectionTitle } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ChineseText } from '../../components/ChineseText';
import { FlagBadges } from '../../components/FlagBadges';
import { Ban } from '../../components/icons';
import { NumberBadge } from '../../components/NumberBadge';
import { PriceNotes } from '../../components/PriceNotes';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Touchable } from '../../components/Touchable';
import { isConflict } from '../../models/dishFlags';
import { listOrderItems } from '../../models/order';
import { formatIngredients } from '../../utils/menuText';
import { ItemPrice, OrderItemRow } from './OrderItemRow';

// Below this width, the price and the stepper wrap under the name.
const MIN_NAME_WIDTH = 108;

export function getDishTone(dish) {
  if (dish.flags.some(isConflict)) return 'danger';
  if (dish.flags.length > 0) return 'warning';
  return dish.isRecognized ? 'primary' : 'neutral';
}

function DishContent({ scanId, dish, onOpen }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const items = listOrderItems(dish);
  const hasVariants = dish.variants.length > 0;
  return (
    <YStack flex={1} gap="$xs">
      <XStack flexWrap="wrap" justifyContent="flex-end" alignItems="flex-start" columnGap="$sm">
        <Touchable
          onPress={() => onOpen(dish)}
          accessibilityProps={{ accessibilityHint: t('dish.openHint') }}
          flexGrow={1}
          flexBasis={MIN_NAME_WIDTH * fontScale}
          gap={2}
        >
          <AppText variant="label">{dish.en}</AppText>
          <Caption>
            <ChineseText size={14}>{dish.zh}</ChineseText> {dish.pinyin}
          </Caption>
          {dish.ingredients.length > 0 && (
            <Caption numberOfLines={2}>{formatIngredients(dish)}</Caption>
          )}
        </Touchable>
        {!hasVariants && (
          <YStack alignItems="flex-end" maxWidth={112 * fontScale}>
            <ItemPrice item={items[0]} />
            {!dish.isSoldOut && <QuantityStepper scanId={scanId} item={items[0]} />}
          </YStack>
        )}
      </XStack>
      {hasVariants &&
        items.map((item) => <OrderItemRow key={item.key} scanId={scanId} item={item} />)}
      <PriceNotes dish={dish} />
      {dish.isSoldOut && (
        <Badge tone="neutral" icon={Ban} text={t('dish.soldOut')} alignSelf="flex-start" />
      )}
    </YStack>
  );
}

/** One row of buildMenuRows. The rows of a section join into one card. */
export const DishRow = memo(function DishRow({ scanId, row, isSelected, onOpen }) {
  const { dish, isFirst, isLast, sectionTitle } = row;
  const topRadius = isFirst ? '$panel' : 0;
  const bottomRadius = isLast ? '$panel' : 0;
  return (
    <YStack paddingHorizontal="$md" paddingBottom={isLast ? '$ms' : 0}>
      {Boolean(sectionTitle) && (
        <SectionTitle padding="$xs" paddingBottom="$sm">
          {sectionTitle}
        </SectionTitle>
      )}
      <YStack
        paddingHorizontal="$ms"
        backgroundColor={isSelected ? '$primaryTint' : '$card'}
        borderTopLeftRadius={topRadius}
        borderTopRightRadius={topRadius}
        borderBottomLeftRadius={bottomRadius}
        borderBottomRightRadius={bottomRadius}
      >
        <YStack gap="$sm" paddingVertical="$ms">
          <XStack gap={10}>
            <NumberBadge number={dish.labelNumber} variant={getDishTone(dish)} />
            <DishContent scanId={scanId} dish={dish} onOpen={onOpen} />
          </XStack>
          <FlagBadges flags={dish.flags} isRecognized={dish.isRecognized} />
        </YStack>
        {!isLast && <View height={1} backgroundColor="$divider" />}
      </YStack>
    </YStack>
  );
});
