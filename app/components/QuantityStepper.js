import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { XStack } from 'tamagui';

import { MAX_QUANTITY } from '../models/order';
import { changeQuantity, useQuantity } from '../stores/orderStore';
import { getItemName } from '../utils/menuText';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';

/** It subscribes to its own quantity, so a tap re-renders no other row. */
export function QuantityStepper({ scanId, item }) {
  const { t } = useTranslation();
  const quantity = useQuantity(scanId, item.key);
  const name = getItemName(item);

  function applyChange(change) {
    changeQuantity(scanId, item.key, change);
    AccessibilityInfo.announceForAccessibility(`${name}: ${quantity + change}`);
  }

  return (
    <XStack alignItems="center" marginRight={-4}>
      {quantity > 0 && (
        <>
          <IconButton
            icon={Minus}
            variant="tinted"
            label={t('order.remove', { name })}
            onPress={() => applyChange(-1)}
          />
          <AppText variant="label" minWidth={16} textAlign="center">
            {quantity}
          </AppText>
        </>
      )}
      <IconButton
        icon={Plus}
        variant="solid"
        label={t('order.add', { name })}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => applyChange(1)}
      />
    </XStack>
  );
}
