import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Spinner } from 'tamagui';

import { Caption, SectionTitle } from '../../components/AppText';
import { Crown, FileText, Info, RotateCcw, ShieldCheck, Utensils } from '../../components/icons';
import { LanguageField } from '../../components/LanguageField';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePurchase } from '../../hooks/usePurchase';
import { useEntitlementStore, useIsPro } from '../../stores/entitlementStore';
import { showToast } from '../../stores/toastStore';
import { formatDay } from '../../utils/dates';
import { AccountSection } from './AccountSection';
import { DeletionSection } from './DeletionSection';

const ARTICLE_ICONS = { privacy: ShieldCheck, disclaimer: Info, credits: FileText };

function ProSection({ onOpenPaywall }) {
  const { t, i18n } = useTranslation();
  const isPro = useIsPro();
  const expiresAt = useEntitlementStore((state) => state.expiresAt);
  const { operation, restorePro } = usePurchase();
  const proText = expiresAt
    ? t('settings.proUntil', { date: formatDay(expiresAt, i18n) })
    : t('settings.proActive');

  async function handleRestore() {
    const outcome = await restorePro();
    if (outcome) showToast(t(`purchase.${outcome}`));
  }

  return (
    <RowGroup>
      <ListRow
        icon={Crown}
        tone="warning"
        title={t('paywall.title')}
        subtitle={isPro ? proText : t('settings.freePlan')}
        onPress={onOpenPaywall}
      />
      <ListRow
        icon={RotateCcw}
        tone="secondary"
        title={t('purchase.restore')}
        trailing={operation && <Spinner color="$primary" />}
        onPress={handleRestore}
      />
    </RowGroup>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const renderTitle = (key) => (
    <SectionTitle paddingHorizontal="$xs" marginTop="$sm">
      {t(`settings.sections.${key}`)}
    </SectionTitle>
  );
  return (
    <ScreenFrame>
      <ScreenHeader title={t('settings.title')} />
      <ScreenBody reachesBottom gap="$sm" paddingTop="$sm">
        {renderTitle('trip')}
        <RowGroup>
          <ListRow
            icon={Utensils}
            title={t('preferences.title')}
            subtitle={t('settings.preferencesHint')}
            onPress={() => navigation.navigate('Preferences')}
          />
        </RowGroup>
        <LanguageField />
        {renderTitle('plan')}
        <ProSection onOpenPaywall={() => navigation.navigate('Paywall')} />
        {renderTitle('account')}
        <AccountSection />
        {renderTitle('about')}
        <RowGroup>
          {Object.entries(ARTICLE_ICONS).map(([article, icon]) => (
            <ListRow
              key={article}
              icon={icon}
              tone="secondary"
              title={t(`articles.${article}.title`)}
              onPress={() => navigation.navigate('Article', { article })}
            />
          ))}
        </RowGroup>
        {renderTitle('data')}
        <DeletionSection />
        <Caption textAlign="center" marginTop="$sm">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Caption>
      </ScreenBody>
    </ScreenFrame>
  );
}
