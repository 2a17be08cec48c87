import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { AppText, Caption } from '../../components/AppText';
import { RowGroup } from '../../components/ListRow';
import { FREE_LIMITS } from '../../models/allowance';

const MAX_TEXT_SCALE = 1.4;

function PlanRow({ name, free, pro, isHeading = false }) {
  const cell = { textAlign: 'center', flex: 3, maxFontSizeMultiplier: MAX_TEXT_SCALE };
  return (
    <XStack accessible alignItems="center" gap="$xs" paddingHorizontal="$md" paddingVertical="$ms">
      <AppText variant="caption" flex={4} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {name}
      </AppText>
      <Caption {...cell} fontWeight={isHeading ? '600' : '400'}>
        {free}
      </Caption>
      <AppText {...cell} variant="captionStrong" color="$primary">
        {pro}
      </AppText>
    </XStack>
  );
}

export function PlanTable() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <PlanRow isHeading free={t('paywall.free')} pro={t('allowance.pro')} />
      {['scan', 'voice', 'text'].map((kind) => (
        <PlanRow
          key={kind}
          name={t(`paywall.features.${kind}`)}
          free={t(kind === 'scan' ? 'paywall.once' : 'paywall.daily', { count: FREE_LIMITS[kind] })}
          pro={t('paywall.unlimited')}
        />
      ))}
      <PlanRow
        name={t('paywall.features.cards')}
        free={t('paywall.included')}
        pro={t('paywall.included')}
      />
    </RowGroup>
  );
}
