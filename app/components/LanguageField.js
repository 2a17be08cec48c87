import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../i18n';
import { updateSettings } from '../stores/settingsStore';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { SegmentedControl } from './SegmentedControl';

export function LanguageField() {
  const { t, i18n } = useTranslation();
  return (
    <Panel gap="$sm">
      <AppText role="heading" variant="label">
        {t('settings.language')}
      </AppText>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, title: t(`languages.${value}`) }))}
        value={i18n.language}
        onChange={(language) => updateSettings({ language })}
      />
    </Panel>
  );
}
