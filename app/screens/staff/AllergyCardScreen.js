import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Pencil, ShieldAlert } from '../../components/icons';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StaffNotes } from '../../components/StaffNotes';
import { StateMessage } from '../../components/StateMessage';
import { composeAllergyNotes, composeDietNotes } from '../../models/staffNotes';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { PresentationFrame } from '../../templates/PresentationFrame';

export function AllergyCardScreen({ navigation }) {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const allergyNotes = composeAllergyNotes(preferences);
  const dietNotes = composeDietNotes(preferences);
  const notes = [...allergyNotes, ...dietNotes];
  const editPreferences = () => navigation.navigate('Preferences');

  if (notes.length === 0) {
    return (
      <ScreenFrame>
        <ScreenHeader isModal title={t('allergyCard.title')} />
        <ScreenBody reachesBottom>
          <Banner text={t('disclaimer.allergy')} />
          <StateMessage
            icon={ShieldAlert}
            tone="danger"
            title={t('allergyCard.empty.title')}
            text={t('allergyCard.empty.text')}
          >
            <PillButton title={t('allergyCard.empty.action')} onPress={editPreferences} />
          </StateMessage>
        </ScreenBody>
      </ScreenFrame>
    );
  }
  return (
    <PresentationFrame
      spokenText={notes.map((note) => note.zh).join('')}
      answerSet="order"
      renderBody={(isEnglishShown) => (
        <>
          <Banner text={t('disclaimer.allergy')} />
          <StaffNotes isAllergy notes={allergyNotes} isEnglishShown={isEnglishShown} />
          <StaffNotes notes={dietNotes} isEnglishShown={isEnglishShown} />
          {allergyNotes.length > 0 && (
            <Caption>{t('allergyCard.sayIt', { pinyin: allergyNotes[0].pinyin })}</Caption>
          )}
          <PillButton
            variant="outlined"
            size="medium"
            icon={Pencil}
            title={t('order.editNotes')}
            onPress={editPreferences}
          />
        </>
      )}
    />
  );
}
