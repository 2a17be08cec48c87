import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { PillButton } from './PillButton';

/** Ask before an action. `children` go between the text and the buttons. */
export function ConfirmSheet({
  title,
  text,
  confirmTitle,
  cancelTitle,
  variant = 'danger',
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <AppText color="$textSecondary">{text}</AppText>
      {children}
      <PillButton title={confirmTitle} variant={variant} isLoading={isBusy} onPress={onConfirm} />
      <PillButton title={cancelTitle ?? t('common.cancel')} variant="outlined" onPress={onCancel} />
    </BottomSheet>
  );
}

/** The question of useDiscardGuard. */
export function DiscardSheet({ guard }) {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      text={t('discard.text')}
      confirmTitle={t('discard.confirm')}
      cancelTitle={t('discard.cancel')}
      onConfirm={guard.leaveScreen}
      onCancel={guard.stayOnScreen}
    />
  );
}
