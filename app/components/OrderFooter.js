import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { formatFen } from '../models/order';
import { AppText, Caption } from './AppText';
import { PillButton } from './PillButton';
import { ScreenFooter } from './ScreenFrame';

/** The estimated total of `order` beside its next action. */
export function OrderFooter({ order, actionTitle, onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <ScreenFooter>
      <XStack flexWrap="wrap" alignItems="center" gap="$sm">
        <YStack flexGrow={100} flexBasis={130 * fontScale}>
          <XStack flexWrap="wrap" alignItems="baseline" columnGap={6}>
            <AppText variant="heading" fontWeight="700">
              {formatFen(order.totalFen)}
            </AppText>
            <Caption>{t('order.estimated')}</Caption>
          </XStack>
          {order.unpricedLineCount > 0 && (
            <Caption>{t('order.excludes', { lineCount: order.unpricedLineCount })}</Caption>
          )}
        </YStack>
        <PillButton
          title={actionTitle}
          isDisabled={order.lines.length === 0}
          onPress={onPress}
          flexGrow={1}
          minWidth={120}
        />
      </XStack>
    </ScreenFooter>
  );
}
