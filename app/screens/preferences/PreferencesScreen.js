import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { DiscardSheet } from '../../components/ConfirmSheet';
import { DietFields } from '../../components/DietFields';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFooter, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedField } from '../../components/SegmentedField';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePreferencesForm } from '../../hooks/usePreferencesForm';
import { MAX_NOTE_LENGTH, SPICE_LEVELS } from '../../models/preferences';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const { control, isDirty, isSaving, savePreferences } = usePreferencesForm();
  const guard = useDiscardGuard(isDirty);
  return (
    <ScreenFrame>
      <ScreenHeader title={t('preferences.title')} />
      <ScreenBody>
        <AppText color="$textSecondary">{t('preferences.intro')}</AppText>
        <DietFields control={control} />
        <Panel gap="$sm">
          <SegmentedField
            control={control}
            name="spiceLevel"
            label={t('preferences.spice')}
            values={SPICE_LEVELS}
            titleKey="preferences.spiceLevels"
          />
        </Panel>
        <Panel>
          <TextField
            control={control}
            name="note"
            label={t('preferences.note')}
            placeholder={t('preferences.notePlaceholder')}
            hint={t('preferences.noteHint')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
          />
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        <PillButton
          title={t('common.save')}
          isLoading={isSaving}
          onPress={() => savePreferences(guard.leaveScreen)}
        />
      </ScreenFooter>
      <DiscardSheet guard={guard} />
    </ScreenFrame>
  );
}
