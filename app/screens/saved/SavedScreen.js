import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import { Caption, SectionTitle } from '../../components/AppText';
import { ChipRow } from '../../components/Chip';
import { Bookmark, ScanText, Search } from '../../components/icons';
import { PillButton } from '../../components/PillButton';
import { getScanRoute } from '../../components/ScanRow';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { TabHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { useScanDeletion } from '../../hooks/useScanDeletion';
import { useScanList } from '../../hooks/useScanList';
import { isDraft, MAX_RECENT_SCAN_COUNT, SCAN_KINDS } from '../../models/scan';
import { formatDay } from '../../utils/dates';
import { SwipeableScanRow } from './SwipeableScanRow';

const getGroupKey = (scan) => (isDraft(scan) ? 'draft' : new Date(scan.createdAt).toDateString());

/** Return drafts, then results by day. `startsGroup` marks the rows that get a heading. */
function buildRows(scans, kind) {
  const matches = scans.filter((scan) => kind === 'all' || (scan.kind ?? scan.mode) === kind);
  const ordered = [...matches.filter(isDraft), ...matches.filter((scan) => !isDraft(scan))];
  return ordered.map((scan, index) => ({
    scan,
    startsGroup: index === 0 || getGroupKey(ordered[index - 1]) !== getGroupKey(scan),
  }));
}

export function SavedScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const scans = useScanList();
  const deleteWithUndo = useScanDeletion();
  const [kind, setKind] = useState('all');
  const rows = useMemo(() => buildRows(scans, kind), [scans, kind]);

  const renderRow = ({ item: { scan, startsGroup } }) => (
    <>
      {startsGroup && (
        <SectionTitle paddingHorizontal={20} paddingVertical="$sm">
          {isDraft(scan) ? t('saved.drafts') : formatDay(scan.createdAt, i18n)}
        </SectionTitle>
      )}
      <SwipeableScanRow
        scan={scan}
        onOpen={() => navigation.navigate(...getScanRoute(scan))}
        onDelete={deleteWithUndo}
      />
    </>
  );

  return (
    <ScreenFrame>
      <TabHeader title={t('saved.title')} />
      {scans.length === 0 ? (
        <ScreenBody>
          <StateMessage icon={Bookmark} title={t('saved.empty.title')} text={t('saved.empty.text')}>
            <PillButton
              icon={ScanText}
              title={t('saved.empty.action')}
              onPress={() => navigation.navigate('Camera')}
            />
          </StateMessage>
        </ScreenBody>
      ) : (
        <>
          <View paddingTop="$sm">
            <ChipRow
              label={t('saved.filter')}
              options={['all', ...SCAN_KINDS].map((value) => ({
                value,
                title: t(`scanKinds.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
          </View>
          <FlashList
            data={rows}
            keyExtractor={(row) => row.scan.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={renderRow}
            ListEmptyComponent={
              <StateMessage
                padding="$xl"
                paddingTop="$xxl"
                icon={Search}
                title={t('saved.noMatch.title')}
                text={t('saved.noMatch.text')}
              >
                <PillButton
                  variant="outlined"
                  title={t('saved.noMatch.action')}
                  onPress={() => setKind('all')}
                />
              </StateMessage>
            }
            ListFooterComponent={
              rows.length > 0 && (
                <Caption padding="$md" textAlign="center">
                  {t('saved.retention', { count: MAX_RECENT_SCAN_COUNT })}
                </Caption>
              )
            }
          />
        </>
      )}
    </ScreenFrame>
  );
}
