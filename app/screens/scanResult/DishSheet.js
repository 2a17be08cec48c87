import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { AppText, Caption, SectionTitle } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BottomSheet } from '../../components/BottomSheet';
import { ChineseText } from '../../components/ChineseText';
import { FlagBadges } from '../../components/FlagBadges';
import { MessagesSquare, TriangleAlert } from '../../components/icons';
import { PillButton } from '../../components/PillButton';
import { PlayButton } from '../../components/PlayButton';
import { isConflict, LIKELIHOODS, listTagsToAsk } from '../../models/dishFlags';
import { composeIngredientQuestion, composePriceQuestion } from '../../models/staffNotes';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatIngredients } from '../../utils/menuText';
import { DishNumber } from './DishRow';
import { PhotoCrop } from './PhotoCrop';

/** `cues` grouped by likelihood, with those among `flags` marked. */
export function CueGroups({ cues, flags }) {
  const { t } = useTranslation();
  return LIKELIHOODS.map((likelihood) => {
    const tags = cues.filter((cue) => cue.likelihood === likelihood).map((cue) => cue.tag);
    if (tags.length === 0) return null;
    return (
      <XStack key={likelihood} flexWrap="wrap" gap={6}>
        <Caption minWidth={84} paddingVertical="$xs">
          {t(`likelihoods.${likelihood}`)}
        </Caption>
        <XStack flexGrow={1} flexBasis={160} flexWrap="wrap" gap={6}>
          {tags.map((tag) => {
            const isFlagged = flags.some((flag) => flag.tag === tag && isConflict(flag));
            return (
              <Badge
                key={tag}
                text={t(`tags.${tag}`)}
                tone={isFlagged ? 'danger' : 'neutral'}
                icon={isFlagged ? TriangleAlert : undefined}
              />
            );
          })}
        </XStack>
      </XStack>
    );
  });
}

function StaffQuestions({ dish, onAsk }) {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const questions = listTagsToAsk(dish, preferences).map((tag) => ({
    title: t('dish.askIngredient', { name: t(`tags.${tag}`) }),
    params: {
      phrase: composeIngredientQuestion(dish, tag),
      answerSet: 'ingredient',
      hasDisclaimer: true,
    },
  }));
  if (dish.priceCny === null) {
    questions.push({ title: t('dish.askPrice'), params: { phrase: composePriceQuestion(dish) } });
  }
  if (questions.length === 0) return null;
  return (
    <YStack gap="$sm">
      <SectionTitle>{t('dish.askStaff')}</SectionTitle>
      {questions.map(({ title, params }) => (
        <PillButton
          key={title}
          variant="outlined"
          size="medium"
          icon={MessagesSquare}
          title={title}
          onPress={() => onAsk(params)}
        />
      ))}
    </YStack>
  );
}

export function DishSheet({ dish, label, tiles, onAsk, onClose }) {
  const { t } = useTranslation();
  const header = (
    <XStack flex={1} gap="$sm" paddingVertical="$sm">
      <DishNumber dish={dish} />
      <AppText role="heading" variant="heading" flex={1}>
        {dish.en}
      </AppText>
    </XStack>
  );
  return (
    <BottomSheet header={header} onClose={onClose}>
      <PhotoCrop tiles={tiles} box={label.box} />
      <XStack alignItems="center" gap="$sm">
        <YStack flex={1}>
          <ChineseText size={28} isBold>
            {dish.zh}
          </ChineseText>
          <Caption>{dish.pinyin}</Caption>
        </YStack>
        <PlayButton text={dish.zh} />
      </XStack>
      {dish.ingredients.length > 0 && <AppText>{formatIngredients(dish)}</AppText>}
      <FlagBadges flags={dish.flags} isRecognized={dish.isRecognized} />
      <CueGroups cues={dish.cues} flags={dish.flags} />
      <StaffQuestions dish={dish} onAsk={onAsk} />
      <Caption>{t('disclaimer.menu')}</Caption>
    </BottomSheet>
  );
}
