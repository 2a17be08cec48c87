import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { TriangleAlert } from '../../components/icons';
import { isConflict, LIKELIHOODS } from '../../models/dishFlags';

/** `cues` grouped by likelihood, with those among `flags` marked. */
export function CueGroups({ cues, flags }) {
  const { t } = useTranslation();
  return LIKELIHOODS.map((likelihood) => {
    const tags = cues.filter((cue) => cue.likelihood === likelihood).map((cue) => cue.tag);
    if (tags.length === 0) return null;
    return (
      <XStack key={likelihood} flexWrap="wrap" gap={6}>
        <Caption minWidth={84} paddingVertical="$xs">
          {t(`likelihoods.${likelihood}`)}
        </Caption>
        <XStack flexGrow={1} flexBasis={160} flexWrap="wrap" gap={6}>
          {tags.map((tag) => {
            const isFlagged = flags.some((flag) => flag.tag === tag && isConflict(flag));
            return (
              <Badge
                key={tag}
                text={t(`tags.${tag}`)}
                tone={isFlagged ? 'danger' : 'neutral'}
                icon={isFlagged ? TriangleAlert : undefined}
              />
            );
          })}
        </XStack>
      </XStack>
    );
  });
}
