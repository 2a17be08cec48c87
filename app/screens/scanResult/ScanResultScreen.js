import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import {
  Bookmark,
  BookmarkCheck,
  Camera,
  CreditCard,
  Ellipsis,
  ImageOff,
  Landmark,
  ScanText,
  Signpost,
  Smartphone,
  Trash2,
  Utensils,
} from '../../components/icons';
import { MenuSheet } from '../../components/MenuSheet';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateMessage } from '../../components/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScanDeletion } from '../../hooks/useScanDeletion';
import { useScanDetail } from '../../hooks/useScanDetail';
import { SCAN_KINDS } from '../../models/scan';
import { setScanSaved } from '../../stores/scanStore';
import { ExplanationBody } from './ExplanationBody';
import { MenuBody } from './MenuBody';

const KIND_ICONS = {
  menu: Utensils,
  sign: Signpost,
  app: Smartphone,
  landmark: Landmark,
  payment: CreditCard,
};

function ResultBody({ scanId, detail, actions }) {
  const { t } = useTranslation();
  const { result, scan } = detail;
  if (result === undefined) {
    return (
      <ScreenBody>
        <SkeletonRows />
      </ScreenBody>
    );
  }
  if (result === null) {
    return (
      <ScreenBody reachesBottom>
        <StateMessage
          isAlert
          icon={ImageOff}
          tone="warning"
          title={t('result.unreadable.title')}
          text={t('result.unreadable.text')}
        >
          <PillButton
            title={t('result.unreadable.action')}
            onPress={() => actions.rescan(scan.mode)}
          />
        </StateMessage>
      </ScreenBody>
    );
  }
  const Body = result.kind === 'menu' ? MenuBody : ExplanationBody;
  return <Body scanId={scanId} detail={detail} actions={actions} />;
}

export function ScanResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const detail = useScanDetail(scanId);
  const { scan, result, isSample } = detail;
  const deleteWithUndo = useScanDeletion();
  const [openSheet, setOpenSheet] = useState(null);
  useAnnouncement(result?.title);

  const actions = {
    retake: () => navigation.navigate('Camera', { mode: scan?.mode }),
    chooseKind: () => setOpenSheet('kinds'),
    rescan: (mode) => navigation.navigate('ScanUpload', { scanId, mode }),
    deleteScan() {
      navigation.goBack();
      deleteWithUndo(scanId);
    },
  };
  const sheets = {
    actions: {
      title: t('result.actions'),
      items: [
        { icon: Camera, title: t('result.retake'), onPress: actions.retake },
        { icon: ScanText, title: t('result.rescan'), onPress: actions.chooseKind },
        { icon: Trash2, tone: 'danger', title: t('common.delete'), onPress: actions.deleteScan },
      ],
    },
    kinds: {
      title: t('result.rescanTitle'),
      items: SCAN_KINDS.filter((kind) => kind !== scan?.kind).map((kind) => ({
        icon: KIND_ICONS[kind],
        title: t(`scanKinds.${kind}`),
        onPress: () => actions.rescan(kind),
      })),
    },
  };

  return (
    <ScreenFrame>
      <ScreenHeader
        title={isSample ? t('result.sampleTitle') : scan && t(`scanKinds.${scan.kind}`)}
      >
        {scan && (
          <>
            <IconButton
              role="checkbox"
              icon={scan.saved ? BookmarkCheck : Bookmark}
              variant={scan.saved ? 'solid' : 'plain'}
              label={t('common.save')}
              isChecked={scan.saved}
              onPress={() => setScanSaved(scanId, !scan.saved)}
            />
            <IconButton
              icon={Ellipsis}
              label={t('result.actions')}
              onPress={() => setOpenSheet('actions')}
            />
          </>
        )}
      </ScreenHeader>
      <ResultBody scanId={scanId} detail={detail} actions={actions} />
      {openSheet && <MenuSheet {...sheets[openSheet]} onClose={() => setOpenSheet(null)} />}
    </ScreenFrame>
  );
}
