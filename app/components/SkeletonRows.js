import { useTranslation } from 'react-i18next';
import { View, XStack, YStack } from 'tamagui';

import { Panel } from './Panel';

const BAR_STYLE = { height: 12, borderRadius: '$pill', backgroundColor: '$divider' };

export function SkeletonRows({ count = 4 }) {
  const { t } = useTranslation();
  return (
    <Panel role="progressbar" aria-label={t('common.loading')} gap="$lg">
      {Array.from({ length: count }, (_, index) => (
        <XStack key={index} gap="$ms" alignItems="center">
          <View {...BAR_STYLE} width={32} height={32} />
          <YStack flex={1} gap="$sm">
            <View {...BAR_STYLE} width="70%" />
            <View {...BAR_STYLE} width="45%" />
          </YStack>
        </XStack>
      ))}
    </Panel>
  );
}
