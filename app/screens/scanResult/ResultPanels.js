import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ChineseText } from '../../components/ChineseText';
import { FlagBadges } from '../../components/FlagBadges';
import {
  CircleCheck,
  CircleHelp,
  CircleX,
  Clock,
  Landmark,
  RotateCcw,
  WalletCards,
} from '../../components/icons';
import { NumberBadge } from '../../components/NumberBadge';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { PlayButton } from '../../components/PlayButton';
import BUILT_IN_CARDS from '../../data/builtInCards.json';
import { deriveFlags } from '../../models/dishFlags';

import { usePreferencesStore } from '../../stores/preferencesStore';
import { splitFirstSentence } from '../../utils/text';
import { CueGroups } from './CueGroups';

const PAYMENT_BADGES = {
  succeeded: { tone: 'primary', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleX },
  pending: { tone: 'warning', icon: Clock },
  refunded: { tone: 'secondary', icon: RotateCcw },
  unknown: { tone: 'warning', icon: CircleHelp },
};

function TitledPanel({ title, children }) {
  return (
    <Panel>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Panel>
  );
}

function StepList({ steps }) {
  return steps.map(splitFirstSentence).map(({ headline, detail }, index) => (
    <XStack key={index} gap="$ms">
      <NumberBadge number={index + 1} variant="tinted" />
      <YStack flex={1} paddingTop={2}>
        <AppText variant="label">{headline}</AppText>
        {detail !== '' && <Caption>{detail}</Caption>}
      </YStack>
    </XStack>
  ));
}

function FactRow({ name, value }) {
  return (
    <XStack
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="$md"
      paddingTop="$sm"
      borderTopWidth={1}
      borderColor="$divider"
    >
      <AppText color="$textSecondary">{name}</AppText>
      <AppText variant="label" flexShrink={1}>
        {value}
      </AppText>
    </XStack>
  );
}

export function SummaryPanel({ result: { title, summary, payment, facts } }) {
  const { t } = useTranslation();
  const hasAmount = Boolean(payment) && payment.amountCny !== null;
  return (
    <Panel gap="$sm">
      {payment && (
        <Badge
          {...PAYMENT_BADGES[payment.status]}
          text={t(`payment.statuses.${payment.status}`)}
          alignSelf="flex-start"
        />
      )}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="$textSecondary">{summary}</AppText>
      {hasAmount && (
        <FactRow name={t('payment.amount')} value={`¥${payment.amountCny.toFixed(2)}`} />
      )}
      {facts.map((fact, index) => (
        <FactRow key={index} {...fact} />
      ))}
    </Panel>
  );
}

export function LandmarkPanels({ title, landmark }) {
  const { t } = useTranslation();
  return (
    <>
      <Panel gap="$sm">
        <Badge
          tone="secondary"
          icon={Landmark}
          text={t(`landmark.evidence.${landmark.evidence}`)}
          alignSelf="flex-start"
        />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <XStack alignItems="center" gap="$sm">
          <YStack flex={1}>
            <ChineseText size={24} isBold>
              {landmark.nameZh}
            </ChineseText>
            <Caption>
              {landmark.pinyin} · {landmark.city}
            </Caption>
          </YStack>
          <PlayButton text={landmark.nameZh} />
        </XStack>
        <AppText>{landmark.history}</AppText>
      </Panel>
      <TitledPanel title={t('landmark.etiquette')}>
        <StepList steps={landmark.etiquette} />
      </TitledPanel>
    </>
  );
}

/** The cues of a printed ingredient list, against the current preferences. */
export function IngredientPanel({ cues }) {
  const { t } = useTranslation();
  const flags = deriveFlags(cues, usePreferencesStore());
  return (
    <TitledPanel title={t('result.ingredients')}>
      <FlagBadges flags={flags} />
      <CueGroups cues={cues} flags={flags} />
    </TitledPanel>
  );
}

export function NextStepsPanel({ result: { nextSteps, cardId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = BUILT_IN_CARDS.find(({ id }) => id === cardId);
  if (nextSteps.length === 0 && !card) return null;
  return (
    <TitledPanel title={t('result.nextSteps')}>
      <StepList steps={nextSteps} />
      {card && (
        <PillButton
          variant="outlined"
          size="medium"
          icon={WalletCards}
          title={t('result.showCard', { text: card.en })}
          onPress={() => navigation.navigate('LargeText', { phrase: card })}
        />
      )}
    </TitledPanel>
  );
}
