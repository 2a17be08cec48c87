import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { AppText, Caption } from '../../components/AppText';
import { QuantityStepper } from '../../components/QuantityStepper';
import { formatItemPrice } from '../../utils/menuText';

export function ItemPrice({ item }) {
  const { t } = useTranslation();
  const isPriced = item.priceCny !== null;
  return (
    <AppText
      variant={isPriced ? 'label' : 'captionStrong'}
      color={isPriced ? '$text' : '$textSecondary'}
      textAlign="right"
      flexShrink={1}
    >
      {formatItemPrice(item, t)}
    </AppText>
  );
}

/** The size, price and quantity of one order item, on one line. */
export function OrderItemRow({ scanId, item }) {
  return (
    <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap="$sm">
      <XStack flexShrink={1} alignItems="baseline" gap="$sm">
        {item.variant && <Caption flexShrink={1}>{item.variant.en}</Caption>}
        <ItemPrice item={item} />
      </XStack>
      {!item.dish.isSoldOut && <QuantityStepper scanId={scanId} item={item} />}
    </XStack>
  );
}
