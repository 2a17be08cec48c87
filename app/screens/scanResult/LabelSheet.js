import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { ChineseText } from '../../components/ChineseText';
import { ChevronLeft, ChevronRight, TriangleAlert } from '../../components/icons';
import { NumberBadge } from '../../components/NumberBadge';
import { PillButton } from '../../components/PillButton';
import { PlayButton } from '../../components/PlayButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function LabelSheet({ labels, label, onSelect, onClose }) {
  const { t } = useTranslation();
  const index = labels.indexOf(label);
  useAnnouncement(`${label.n}. ${label.translation}`);

  const header = (
    <XStack flex={1} flexWrap="wrap" alignItems="center" gap="$sm">
      <NumberBadge number={label.n} />
      <Badge tone="secondary" text={t(`labelRoles.${label.role}`)} />
      {label.isWordByWord && <Badge tone="warning" text={t('common.wordByWord')} />}
    </XStack>
  );
  const footer = (
    <XStack flexWrap="wrap" gap="$sm" paddingHorizontal="$md" paddingTop="$md">
      <PillButton
        variant="outlined"
        icon={ChevronLeft}
        title={t('common.previous')}
        isDisabled={index === 0}
        onPress={() => onSelect(labels[index - 1])}
        flexGrow={1}
        minWidth={136}
      />
      <PillButton
        variant="outlined"
        icon={ChevronRight}
        title={t('common.next')}
        isDisabled={index === labels.length - 1}
        onPress={() => onSelect(labels[index + 1])}
        flexGrow={1}
        minWidth={136}
        flexDirection="row-reverse"
      />
    </XStack>
  );
  return (
    <BottomSheet header={header} footer={footer} scrim="faintScrim" onClose={onClose}>
      <XStack gap="$sm" alignItems="flex-start">
        <YStack flex={1} gap="$xs">
          <AppText role="heading" variant="title">
            {label.translation}
          </AppText>
          <Caption>
            <ChineseText size={18}>{label.original}</ChineseText> {label.pinyin}
          </Caption>
        </YStack>
        <PlayButton text={label.original} />
      </XStack>
      {label.explanation !== '' && <AppText color="$textSecondary">{label.explanation}</AppText>}
      {Boolean(label.warning) && <Banner icon={TriangleAlert} text={label.warning} />}
    </BottomSheet>
  );
}
