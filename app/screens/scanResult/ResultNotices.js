import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ImageOff, ScanText } from '../../components/icons';
import { isUnclearResult } from '../../models/scan';

/** The banners that every kind of result can have. */
export function ResultNotices({ detail: { scan, result }, actions }) {
  const { t } = useTranslation();
  return (
    <>
      {isUnclearResult(result) && (
        <Banner
          isAlert
          icon={ImageOff}
          text={t('result.unclear')}
          action={{ title: t('result.retake'), onPress: actions.retake }}
        />
      )}
      {scan?.mode === 'auto' && (
        <Banner
          tone="secondary"
          icon={ScanText}
          text={t('result.autoKind', { kind: t(`scanKinds.${result.kind}`) })}
          action={{ title: t('result.changeKind'), onPress: actions.chooseKind }}
        />
      )}
    </>
  );
}
