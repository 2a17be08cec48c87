import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { AppText, Caption, SectionTitle } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ChineseText } from '../../components/ChineseText';
import { FlagBadges } from '../../components/FlagBadges';
import { MessagesSquare } from '../../components/icons';
import { NumberBadge } from '../../components/NumberBadge';
import { PillButton } from '../../components/PillButton';
import { PlayButton } from '../../components/PlayButton';
import { PriceNotes } from '../../components/PriceNotes';
import { listTagsToAsk } from '../../models/dishFlags';
import { listOrderItems } from '../../models/order';
import { composeIngredientQuestion, composePriceQuestion } from '../../models/staffNotes';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatIngredients } from '../../utils/menuText';
import { CueGroups } from './CueGroups';
import { getDishTone } from './DishRow';
import { OrderItemRow } from './OrderItemRow';
import { PhotoCrop } from './PhotoCrop';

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

export function DishSheet({ scanId, dish, label, tiles, onAsk, onClose }) {
  const { t } = useTranslation();
  const header = (
    <XStack flex={1} gap="$sm" paddingVertical="$sm">
      <NumberBadge number={dish.labelNumber} variant={getDishTone(dish)} />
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
      <YStack paddingTop="$sm" borderTopWidth={1} borderColor="$divider">
        {listOrderItems(dish).map((item) => (
          <OrderItemRow key={item.key} scanId={scanId} item={item} />
        ))}
        <PriceNotes dish={dish} />
      </YStack>
      <Caption>{t('disclaimer.menu')}</Caption>
    </BottomSheet>
  );
}
