import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ShieldCheck, TriangleAlert } from '../../components/icons';
import { ListRow, RowGroup } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { ScreenBody } from '../../components/ScreenFrame';
import { LabelSheet } from './LabelSheet';
import { PhotoPane } from './PhotoPane';
import { ResultNotices } from './ResultNotices';
import { IngredientPanel, LandmarkPanels, NextStepsPanel, SummaryPanel } from './ResultPanels';

const PHOTO_LAYOUTS = {
  sign: { heightRatio: 0.26 },
  app: { heightRatio: 0.44, overviewScales: { lowestScale: 0.7 } },
  landmark: { heightRatio: 0.28, overviewScales: { lowestScale: 1 } },
  payment: { heightRatio: 0.2, overviewScales: { lowestScale: 0.7 } },
};

function LabelList({ labels, onSelect }) {
  const { t } = useTranslation();
  if (labels.length === 0) return null;
  return (
    <>
      <SectionTitle paddingHorizontal="$xs">{t('result.labels')}</SectionTitle>
      <RowGroup>
        {labels.map((label) => (
          <ListRow
            key={label.n}
            leading={<NumberBadge number={label.n} />}
            title={label.translation}
            subtitle={
              label.isWordByWord ? `${label.original} · ${t('common.wordByWord')}` : label.original
            }
            trailing={
              label.warning ? (
                <TriangleAlert
                  aria-label={label.warning}
                  size={20}
                  color="$warning"
                  flexShrink={0}
                />
              ) : undefined
            }
            onPress={() => onSelect(label)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The result of a sign, an app screenshot, a landmark or a payment message. */
export function ExplanationBody({ detail, actions }) {
  const { t } = useTranslation();
  const { result } = detail;
  const [selectedLabel, setSelectedLabel] = useState(null);
  return (
    <>
      {result.kind === 'payment' && (
        <Banner
          tone="secondary"
          icon={ShieldCheck}
          text={t('payment.banner')}
          borderRadius={0}
          paddingHorizontal="$md"
        />
      )}
      <PhotoPane
        tiles={detail.tiles}
        labels={result.labels}
        selectedLabel={selectedLabel}
        onSelect={setSelectedLabel}
        {...PHOTO_LAYOUTS[result.kind]}
      />
      <ScreenBody reachesBottom>
        <ResultNotices detail={detail} actions={actions} />
        {result.landmark ? (
          <LandmarkPanels title={result.title} landmark={result.landmark} />
        ) : (
          <SummaryPanel result={result} />
        )}
        {result.cues.length > 0 && <IngredientPanel cues={result.cues} />}
        <NextStepsPanel result={result} />
        {result.kind !== 'landmark' && <Banner text={t(`disclaimer.${result.kind}`)} />}
        <LabelList labels={result.labels} onSelect={setSelectedLabel} />
      </ScreenBody>
      {selectedLabel && (
        <LabelSheet
          labels={result.labels}
          label={selectedLabel}
          onSelect={setSelectedLabel}
          onClose={() => setSelectedLabel(null)}
        />
      )}
    </>
  );
}
