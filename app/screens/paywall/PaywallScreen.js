import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner, XStack } from 'tamagui';

import { AppText, Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconCircle } from '../../components/IconCircle';
import { CloudOff, Crown, WifiOff } from '../../components/icons';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOffer } from '../../hooks/useOffer';
import { usePurchase } from '../../hooks/usePurchase';
import { FREE_LIMITS } from '../../models/allowance';
import { useIsOffline } from '../../stores/connectivityStore';
import { useIsPro } from '../../stores/entitlementStore';
import { notifyPaywallClosed } from '../../stores/paywallStore';
import { showToast } from '../../stores/toastStore';
import { PlanTable } from './PlanTable';

const OUTCOME_TONES = {
  cancelled: 'secondary',
  nothingToRestore: 'secondary',
  pending: 'warning',
  unavailable: 'warning',
  failed: 'danger',
};

function PurchaseControls() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { offer, reloadOffer } = useOffer();
  const { operation, outcome, buyPro, restorePro } = usePurchase();
  const isDisabled = isOffline || operation !== null;
  return (
    <>
      {offer === undefined && (
        <Spinner aria-label={t('common.loading')} color="$gold" marginVertical="$lg" />
      )}
      {offer === null && (
        <Banner
          isAlert
          icon={CloudOff}
          text={t('purchase.unavailable')}
          action={{ title: t('common.tryAgain'), onPress: reloadOffer }}
        />
      )}
      {offer && (
        <XStack flexWrap="wrap" alignItems="baseline" columnGap="$sm">
          <AppText variant="display" color="$gold">
            {offer.priceText}
          </AppText>
          <AppText color="$onNightSecondary">{t(`paywall.periods.${offer.period}`)}</AppText>
        </XStack>
      )}
      {isOffline && <Banner icon={WifiOff} text={t('purchase.offline')} />}
      {offer !== null && outcome in OUTCOME_TONES && (
        <Banner isAlert tone={OUTCOME_TONES[outcome]} text={t(`purchase.${outcome}`)} />
      )}
      {offer && (
        <PillButton
          variant="gold"
          title={t('paywall.buy', { title: offer.title })}
          isLoading={operation === 'buy'}
          isDisabled={isDisabled}
          onPress={buyPro}
        />
      )}
      <PillButton
        variant="night"
        size="medium"
        title={t('purchase.restore')}
        isLoading={operation === 'restore'}
        isDisabled={isDisabled}
        onPress={restorePro}
      />
    </>
  );
}

/** `route.params.spentKind` names the allowance that ran out, if that opened the screen. */
export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const spentKind = route.params?.spentKind;
  const isPro = useIsPro();

  useEffect(() => notifyPaywallClosed, []);
  useEffect(() => {
    if (!isPro || !spentKind) return;
    showToast(t('purchase.active'));
    navigation.goBack();
  }, [isPro, navigation, spentKind, t]);

  const offerText = spentKind
    ? t(`paywall.spent.${spentKind}`, { count: FREE_LIMITS[spentKind] })
    : t('paywall.pitch');
  return (
    <ScreenFrame>
      <ScreenHeader isModal title={t('paywall.title')} />
      <ScreenBody reachesBottom>
        <Panel
          padding={20}
          borderRadius="$sheet"
          backgroundColor="$nightPanel"
          borderWidth={1}
          borderColor="$nightControl"
        >
          <IconCircle icon={Crown} size={48} background="$onNightTint" foreground="$gold" />
          <AppText role="heading" variant="title" color="$onNight">
            {t(isPro ? 'purchase.active' : 'paywall.headline')}
          </AppText>
          <AppText color="$onNightSecondary">{isPro ? t('paywall.activeText') : offerText}</AppText>
          {isPro ? (
            <PillButton variant="gold" title={t('common.done')} onPress={navigation.goBack} />
          ) : (
            <PurchaseControls />
          )}
        </Panel>
        <PlanTable />
        <Caption textAlign="center" paddingHorizontal="$sm">
          {t('paywall.terms')}
        </Caption>
      </ScreenBody>
    </ScreenFrame>
  );
}
