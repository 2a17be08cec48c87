import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CloudOff, LogIn, LogOut, RefreshCw, UserRound } from '../../components/icons';
import { ListRow, RowGroup } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { signOut, useAccountStore } from '../../stores/accountStore';
import { useIsOffline } from '../../stores/connectivityStore';
import { useSyncStore } from '../../stores/syncStore';
import { showToast } from '../../stores/toastStore';
import { formatDayAndTime } from '../../utils/dates';

function SyncStatusRow({ lastSyncedAt }) {
  const { t, i18n } = useTranslation();
  const syncStatus = useSyncStore((state) => state.status);
  const status = useIsOffline() ? 'offline' : syncStatus;
  const isHealthy = status === 'idle' || status === 'syncing';
  const lastSyncText =
    lastSyncedAt && t('sync.lastSync', { date: formatDayAndTime(lastSyncedAt, i18n) });
  return (
    <ListRow
      icon={isHealthy ? RefreshCw : CloudOff}
      tone={isHealthy ? 'primary' : 'warning'}
      title={t(`sync.statuses.${status}`)}
      subtitle={
        isHealthy
          ? lastSyncText
          : t(status === 'tooManyCards' ? 'sync.deleteCards' : 'sync.willRetry')
      }
    />
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { email, lastSyncedAt, isSessionExpired } = useAccountStore();

  async function handleSignOut() {
    await signOut(api);
    showToast(t('settings.signedOut'));
  }

  if (email === null) {
    return (
      <RowGroup>
        <ListRow
          icon={LogIn}
          tone={isSessionExpired ? 'warning' : 'primary'}
          title={t('signIn.title')}
          subtitle={t(isSessionExpired ? 'settings.sessionExpired' : 'settings.signInHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow icon={UserRound} title={email} subtitle={t('settings.signedIn')} />
      <SyncStatusRow lastSyncedAt={lastSyncedAt} />
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('settings.signOut')}
        trailing={null}
        onPress={handleSignOut}
      />
    </RowGroup>
  );
}
