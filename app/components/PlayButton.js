import { useTranslation } from 'react-i18next';

import { usePlayAloud } from '../hooks/usePlayAloud';
import { IconButton } from './IconButton';
import { Square, Volume2 } from './icons';
import { PillButton } from './PillButton';

/** Play `text` aloud, or stop. It is a round button, or with `isWide` a labeled one. */
export function PlayButton({ text, isChinese = true, isWide = false }) {
  const { t } = useTranslation();
  const { isPlaying, togglePlayback } = usePlayAloud(text, isChinese);
  const icon = isPlaying ? Square : Volume2;
  const title = t(isPlaying ? 'play.stop' : 'play.start');
  return isWide ? (
    <PillButton icon={icon} title={title} onPress={togglePlayback} />
  ) : (
    <IconButton icon={icon} label={title} variant="solid" onPress={togglePlayback} />
  );
}
