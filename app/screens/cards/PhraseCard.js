import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ChineseText } from '../../components/ChineseText';
import { IconButton } from '../../components/IconButton';
import { Ellipsis, Maximize2 } from '../../components/icons';
import { Panel } from '../../components/Panel';
import { PlayButton } from '../../components/PlayButton';

/** A card with English, Chinese and pinyin. `onShowActions` adds its overflow button. */
export const PhraseCard = memo(function PhraseCard({ card, onOpen, onShowActions }) {
  const { t } = useTranslation();
  const isCustom = card.updatedAt !== undefined;
  return (
    <Panel gap="$xs" paddingRight="$ms" paddingBottom="$sm">
      <XStack alignItems="flex-start">
        <AppText color="$textSecondary" flex={1}>
          {card.en}
        </AppText>
        {onShowActions && (
          <IconButton
            icon={Ellipsis}
            variant="muted"
            label={t('cards.actionsFor', { text: card.en })}
            onPress={() => onShowActions(card)}
            marginVertical={-10}
          />
        )}
      </XStack>
      <ChineseText size={card.zh.length > 12 ? 24 : 28} isBold>
        {card.zh}
      </ChineseText>
      {isCustom && (
        <Badge
          tone={card.isMachineTranslated ? 'warning' : 'secondary'}
          text={t(card.isMachineTranslated ? 'cards.machineTranslated' : 'cards.custom')}
          alignSelf="flex-start"
        />
      )}
      <XStack alignItems="flex-end">
        <Caption flex={1} alignSelf="center" paddingVertical="$xs" paddingRight="$sm">
          {card.pinyin}
        </Caption>
        <IconButton
          icon={Maximize2}
          variant="tinted"
          label={t('common.largeText')}
          onPress={() => onOpen(card)}
        />
        <PlayButton text={card.zh} />
      </XStack>
    </Panel>
  );
});
