import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { isConflict, LIKELIHOODS } from '../models/dishFlags';
import { Badge } from './Badge';
import { CircleHelp, Flame, TriangleAlert } from './icons';

/** Return for example "Contains peanut · May have egg, soy". */
function describeConflicts(conflicts, t) {
  return LIKELIHOODS.map((likelihood) => ({
    likelihood,
    names: conflicts
      .filter((flag) => flag.likelihood === likelihood)
      .map(({ tag }) => t(`tags.${tag}`)),
  }))
    .filter(({ names }) => names.length > 0)
    .map(({ likelihood, names }) => `${t(`likelihoods.${likelihood}`)} ${names.join(', ')}`)
    .join(' · ');
}

/** Return the Badge props for `flags`. Each ends with "Confirm with staff". */
export function describeFlags(flags, isRecognized, t) {
  const conflicts = flags.filter(isConflict);
  const spiceFlag = flags.find((flag) => flag.reason === 'spice');
  return [
    conflicts.length > 0 && {
      tone: 'danger',
      icon: TriangleAlert,
      text: describeConflicts(conflicts, t),
    },
    flags.some((flag) => flag.reason === 'halalCheck') && {
      tone: 'warning',
      icon: TriangleAlert,
      text: t('flags.halalCheck'),
    },
    spiceFlag && { tone: 'warning', icon: Flame, text: t(`flags.spicy.${spiceFlag.likelihood}`) },
    !isRecognized && { tone: 'neutral', icon: CircleHelp, text: t('flags.unknown') },
  ]
    .filter(Boolean)
    .map((badge) => ({ ...badge, text: `${badge.text} · ${t('flags.confirm')}` }));
}

export function FlagBadges({ flags, isRecognized = true, ...props }) {
  const { t } = useTranslation();
  const badges = describeFlags(flags, isRecognized, t);
  if (badges.length === 0) return null;
  return (
    <YStack gap="$xs" alignItems="flex-start" {...props}>
      {badges.map((badge) => (
        <Badge key={badge.text} {...badge} />
      ))}
    </YStack>
  );
}
