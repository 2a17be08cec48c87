import { useTranslation } from 'react-i18next';

import { FREE_LIMITS, getRemainingCount } from '../models/allowance';
import { useAllowanceStore } from '../stores/allowanceStore';
import { useIsPro } from '../stores/entitlementStore';
import { Badge } from './Badge';
import { Crown } from './icons';

/** What remains of the free allowance for each of `kinds`, or the Pro mark. */
export function AllowanceBadge({ kinds, ...props }) {
  const { t } = useTranslation();
  const allowance = useAllowanceStore();
  const isPro = useIsPro();
  if (isPro) return <Badge icon={Crown} text={t('allowance.pro')} {...props} />;
  const parts = kinds.map((kind) =>
    t(`allowance.${kind}`, {
      remaining: getRemainingCount(allowance, kind),
      limit: FREE_LIMITS[kind],
    }),
  );
  return <Badge text={parts.join(' · ')} maxTextScale={1.4} {...props} />;
}
