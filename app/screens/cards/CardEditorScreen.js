import { useTranslation } from 'react-i18next';

import { AppText, Caption, SectionTitle } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { DiscardSheet } from '../../components/ConfirmSheet';
import { CloudOff, Languages, TriangleAlert } from '../../components/icons';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedField } from '../../components/SegmentedField';
import { TextField } from '../../components/TextField';
import { useCardForm } from '../../hooks/useCardForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { CARD_CATEGORIES, MAX_CARD_CHINESE_LENGTH } from '../../models/card';
import { MAX_TEXT_LENGTH } from '../../models/translation';
import { hasChinese } from '../../utils/text';

function BackTranslation({ review }) {
  const { t } = useTranslation();
  return (
    <Panel gap="$xs" padding="$ms" backgroundColor="$page">
      <Badge
        tone="warning"
        icon={Languages}
        text={t('cards.machineTranslated')}
        alignSelf="flex-start"
      />
      <SectionTitle>{t('cardEditor.backTranslation')}</SectionTitle>
      <AppText role="status" variant="subheading">
        {review.backTranslation}
      </AppText>
      <Caption>{t('cardEditor.backTranslationHint')}</Caption>
      {review.isWordByWord && (
        <Banner isAlert icon={TriangleAlert} text={t('cardEditor.wordByWord')} />
      )}
    </Panel>
  );
}

export function CardEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { card } = route.params;
  const form = useCardForm(card);
  const guard = useDiscardGuard(form.isDirty);
  const { control, review, needsTranslation } = form;
  const showCategory = (category) =>
    guard.leaveScreen(() => navigation.popTo('Tabs', { screen: 'Cards', params: { category } }));
  return (
    <ScreenFrame>
      <ScreenHeader isModal title={t(card.id ? 'cardEditor.editTitle' : 'cardEditor.newTitle')} />
      <ScreenBody>
        <Panel>
          <TextField
            control={control}
            name="en"
            rules={{ validate: (text) => text.trim() !== '' || t('cardEditor.englishRequired') }}
            label={t('cardEditor.english')}
            placeholder={t('cardEditor.englishPlaceholder')}
            hint={t('cardEditor.englishHint')}
            maxLength={MAX_TEXT_LENGTH}
            multiline
          />
          {review?.backTranslation !== undefined && <BackTranslation review={review} />}
          <TextField
            control={control}
            name="zh"
            rules={{ validate: (text) => hasChinese(text) || t('cardEditor.chineseRequired') }}
            label={t('cardEditor.chinese')}
            hint={t('cardEditor.chineseHint')}
            maxLength={MAX_CARD_CHINESE_LENGTH}
            isChinese
            multiline
          />
        </Panel>

        <Panel gap="$sm">
          <SegmentedField
            control={control}
            name="category"
            label={t('cardEditor.category')}
            values={CARD_CATEGORIES}
            titleKey="cards.categories"
          />
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        {form.failure && (
          <Banner
            isAlert
            tone="danger"
            icon={CloudOff}
            text={t(`cardEditor.errors.${form.failure}`)}
          />
        )}
        <PillButton
          icon={needsTranslation ? Languages : undefined}
          title={t(needsTranslation ? 'speak.translate' : 'cardEditor.save')}
          isLoading={form.isBusy}
          onPress={() => form.submitCard(showCategory)}
        />
      </ScreenFooter>
      <DiscardSheet guard={guard} />
    </ScreenFrame>
  );
}
