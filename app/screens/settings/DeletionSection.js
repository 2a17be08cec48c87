import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CloudOff, Trash2, UserRoundX } from '../../components/icons';
import { ListRow, RowGroup } from '../../components/ListRow';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { deleteAccount, useAccountStore } from '../../stores/accountStore';
import { deleteLocalData } from '../../stores/localData';
import { showToast } from '../../stores/toastStore';

/** `textKey` is the locale key of the texts; `performDeletion` rejects if it fails. */
function DeletionSheet({ textKey, performDeletion, onClose }) {
  const { t } = useTranslation();
  const { isRunning, runExclusive } = useExclusiveAction();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmDeletion() {
    try {
      await performDeletion();
      onClose();
      showToast(t(`${textKey}.done`));
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <ConfirmSheet
      title={t(`${textKey}.question`)}
      text={t(`${textKey}.text`)}
      confirmTitle={t('common.delete')}
      isBusy={isRunning}
      onConfirm={() => runExclusive(confirmDeletion)}
      onCancel={onClose}
    >
      {hasFailed && <Banner isAlert tone="danger" icon={CloudOff} text={t(`${textKey}.failed`)} />}
    </ConfirmSheet>
  );
}

export function DeletionSection() {
  const { t } = useTranslation();
  const services = useServices();
  const isSignedIn = useAccountStore((state) => state.email !== null);
  const [deletion, setDeletion] = useState(null);
  const deletions = [
    {
      icon: Trash2,
      textKey: 'settings.deleteLocal',
      performDeletion: () => deleteLocalData(services),
    },
    isSignedIn && {
      icon: UserRoundX,
      textKey: 'settings.deleteAccount',
      performDeletion: () => deleteAccount(services.api),
    },
  ].filter(Boolean);
  return (
    <>
      <RowGroup>
        {deletions.map((option) => (
          <ListRow
            key={option.textKey}
            icon={option.icon}
            tone="danger"
            title={t(`${option.textKey}.title`)}
            trailing={null}
            onPress={() => setDeletion(option)}
          />
        ))}
      </RowGroup>
      {deletion && <DeletionSheet {...deletion} onClose={() => setDeletion(null)} />}
    </>
  );
}
