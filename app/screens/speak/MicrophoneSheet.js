import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { MicOff } from '../../components/icons';
import { PermissionExplanation } from '../../components/PermissionExplanation';

export function MicrophoneSheet({ hold }) {
  const { t } = useTranslation();
  if (!hold.isPermissionExplained) return null;
  return (
    <BottomSheet header={false} onClose={hold.dismissPermissionExplanation}>
      <PermissionExplanation
        icon={MicOff}
        title={t('speak.denied.title')}
        text={t('speak.denied.text')}
      />
    </BottomSheet>
  );
}
