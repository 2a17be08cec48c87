import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { AppText, Caption, SectionTitle } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ChineseText } from '../../components/ChineseText';
import { FlagBadges } from '../../components/FlagBadges';
import { IconButton } from '../../components/IconButton';
import { Pencil, Trash2, Utensils } from '../../components/icons';
import { RowGroup } from '../../components/ListRow';
import { OrderFooter } from '../../components/OrderFooter';
import { Panel } from '../../components/Panel';
import { PhraseText } from '../../components/PhraseText';
import { PillButton } from '../../components/PillButton';
import { PriceNotes } from '../../components/PriceNotes';
import { QuantityStepper } from '../../components/QuantityStepper';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateMessage } from '../../components/StateMessage';
import { useOrder } from '../../hooks/useOrder';
import { useScanDetail } from '../../hooks/useScanDetail';
import { formatFen } from '../../models/order';
import {
  composeAllergyHeadline,
  composeDietNotes,
  composeOrderLine,
  composePriceRequests,
} from '../../models/staffNotes';
import { changeQuantity, clearOrder } from '../../stores/orderStore';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { showToast } from '../../stores/toastStore';
import { formatItemPrice, formatUnitPrice, getItemName } from '../../utils/menuText';

function OrderLine({ scanId, line }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <YStack padding="$md" paddingVertical="$ms" gap="$xs">
      <XStack flexWrap="wrap" justifyContent="flex-end" columnGap="$sm">
        <YStack flexGrow={1} flexBasis={140 * fontScale} gap={2}>
          <AppText variant="label">{getItemName(line)}</AppText>
          <ChineseText size={14}>{composeOrderLine(line).name}</ChineseText>
          <Caption>{formatItemPrice(line, t)}</Caption>
        </YStack>
        <YStack alignItems="flex-end">
          {line.totalFen === null ? (
            <Caption>{t('order.notCounted')}</Caption>
          ) : (
            <AppText variant="label">{formatFen(line.totalFen)}</AppText>
          )}
          <QuantityStepper scanId={scanId} item={line} />
        </YStack>
      </XStack>
      <PriceNotes dish={line.dish} />
      <FlagBadges flags={line.dish.flags} isRecognized={line.dish.isRecognized} />
    </YStack>
  );
}

function MenuConditions({ fees, notes }) {
  const { t } = useTranslation();
  const feeTexts = fees.map(({ en, priceCny, priceUnit }) =>
    priceCny === null ? en : `${en}: ${formatUnitPrice(priceCny, priceUnit, t)}`,
  );
  const texts = [...feeTexts, ...notes];
  if (texts.length === 0) return null;
  return (
    <>
      <SectionTitle paddingHorizontal="$xs">{t('order.conditions')}</SectionTitle>
      <Panel gap="$sm">
        {texts.map((text, index) => (
          <AppText key={index}>{text}</AppText>
        ))}
      </Panel>
    </>
  );
}

function DietaryNotes({ lines, onEdit }) {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const allergyHeadline = composeAllergyHeadline(preferences);
  const notes = [...composeDietNotes(preferences), ...composePriceRequests(lines)];
  return (
    <>
      <SectionTitle paddingHorizontal="$xs">{t('order.notes')}</SectionTitle>
      <Panel>
        {allergyHeadline && <PhraseText phrase={allergyHeadline} size={20} color="$danger" />}
        {notes.map((note) => (
          <PhraseText key={note.en} phrase={note} size={16} />
        ))}
        {!allergyHeadline && notes.length === 0 && <Caption>{t('order.noNotes')}</Caption>}
        <PillButton
          variant="outlined"
          size="medium"
          icon={Pencil}
          title={t('order.editNotes')}
          onPress={onEdit}
        />
      </Panel>
    </>
  );
}

export function OrderReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const { result } = useScanDetail(scanId);
  const order = useOrder(scanId, result?.dishes);

  function clearWithUndo() {
    const restoreOrder = () =>
      order.lines.forEach((line) => changeQuantity(scanId, line.key, line.qty));
    clearOrder(scanId);
    showToast(t('order.cleared'), { onUndo: restoreOrder });
  }

  function renderContent() {
    if (result === undefined) return <SkeletonRows />;
    if (order.lines.length === 0) {
      return (
        <StateMessage icon={Utensils} title={t('order.empty.title')} text={t('order.empty.text')}>
          <PillButton title={t('order.empty.action')} onPress={navigation.goBack} />
        </StateMessage>
      );
    }
    return (
      <>
        <Banner text={t('disclaimer.order')} />
        <RowGroup>
          {order.lines.map((line) => (
            <OrderLine key={line.key} scanId={scanId} line={line} />
          ))}
        </RowGroup>
        <MenuConditions fees={result.fees} notes={result.notes} />
        <DietaryNotes lines={order.lines} onEdit={() => navigation.navigate('Preferences')} />
      </>
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={t('order.title')}>
        {order.lines.length > 0 && (
          <IconButton icon={Trash2} label={t('order.clear')} onPress={clearWithUndo} />
        )}
      </ScreenHeader>
      <ScreenBody>{renderContent()}</ScreenBody>
      <OrderFooter
        order={order}
        actionTitle={t('order.showStaff')}
        onPress={() => navigation.navigate('StaffView', { scanId })}
      />
    </ScreenFrame>
  );
}
