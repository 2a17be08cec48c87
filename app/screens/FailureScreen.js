import { useTranslation } from 'react-i18next';

import { TriangleAlert } from '../components/icons';
import { PillButton } from '../components/PillButton';
import { ScreenBody, ScreenFrame } from '../components/ScreenFrame';
import { StateMessage } from '../components/StateMessage';

/** Shown in place of the app after a render error, or when stored data cannot be read. */
export function FailureScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenBody reachesBottom>
        <StateMessage
          isAlert
          icon={TriangleAlert}
          tone="warning"
          title={t('failure.title')}
          text={t('failure.text')}
        >
          <PillButton title={t('common.tryAgain')} onPress={onRetry} />
        </StateMessage>
      </ScreenBody>
    </ScreenFrame>
  );
}
