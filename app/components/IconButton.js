import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', foreground: '$text', iconSize: 24 },
  muted: { background: 'transparent', foreground: '$textSecondary', iconSize: 20 },
  tinted: { background: '$primaryTint', foreground: '$primary', iconSize: 18 },
  solid: { background: '$primary', foreground: '$onSolid', iconSize: 18 },
  night: { background: 'transparent', foreground: '$onNight', iconSize: 24 },
  nightSolid: { background: '$nightControl', foreground: '$onNight', iconSize: 22 },
  overlay: { background: '$nightOverlay', foreground: '$onNight', iconSize: 18 },
};

export function IconButton({ icon, label, variant = 'plain', size = 36, ...props }) {
  return (
    <Touchable label={label} alignItems="center" justifyContent="center" {...props}>
      <IconCircle icon={icon} size={size} {...VARIANTS[variant]} />
    </Touchable>
  );
}
