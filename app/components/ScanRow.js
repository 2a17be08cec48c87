import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { useServices } from '../hooks/useServices';
import { isDraft } from '../models/scan';
import { radiusScale } from '../theme/metrics';
import { Badge } from './Badge';
import { BookmarkCheck } from './icons';
import { RowCard } from './ListRow';

const THUMBNAIL_STYLE = { width: 44, height: 44, borderRadius: radiusScale.input };

export function Thumbnail({ source }) {
  return <Image aria-hidden source={source} resizeMethod="resize" style={THUMBNAIL_STYLE} />;
}

/** Return the route that opens `scan`: its result, or the upload of a draft. */
export function getScanRoute(scan) {
  return isDraft(scan)
    ? ['ScanUpload', { scanId: scan.id, mode: scan.mode }]
    : ['ScanResult', { scanId: scan.id }];
}

export function ScanRow({ scan, dateText, ...props }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const thumbnail = <Thumbnail source={{ uri: files.getImageUri(scan.images[0].fileName) }} />;

  if (isDraft(scan)) {
    return (
      <RowCard
        leading={thumbnail}
        title={t('saved.draftTitle', { mode: t(`scanKinds.${scan.mode}`) })}
        subtitle={dateText}
        trailing={<Badge tone="warning" text={t('saved.waiting')} />}
        {...props}
      />
    );
  }
  const dishCount = scan.dishCount > 0 && t('result.dishCount', { count: scan.dishCount });
  return (
    <RowCard
      leading={thumbnail}
      title={scan.title}
      titleLineLimit={2}
      subtitle={[t(`scanKinds.${scan.kind}`), dishCount, dateText].filter(Boolean).join(' · ')}
      trailing={
        scan.saved ? (
          <BookmarkCheck aria-label={t('saved.title')} size={20} color="$primary" flexShrink={0} />
        ) : undefined
      }
      {...props}
    />
  );
}
