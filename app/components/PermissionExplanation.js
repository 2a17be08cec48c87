import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { Settings } from './icons';
import { PillButton } from './PillButton';
import { StateMessage } from './StateMessage';

/** Why a denied permission is needed, with "Open settings". `children` offer another way. */
export function PermissionExplanation({ icon, title, text, children }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  return (
    <StateMessage isAlert icon={icon} title={title} text={text}>
      <PillButton
        icon={Settings}
        title={t('common.openSettings')}
        onPress={() => linking.openSettings()}
      />
      {children}
    </StateMessage>
  );
}
