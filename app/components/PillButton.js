import { Spinner } from 'tamagui';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: '$primary', foreground: '$onSolid' },
  outlined: { foreground: '$primary', border: '$primary' },
  ghost: { foreground: '$primary' },
  danger: { background: '$danger', foreground: '$onSolid' },
  gold: { background: '$gold', foreground: '$onGold' },
  night: { background: '$nightControl', foreground: '$onNight' },
};

const SIZES = {
  medium: { height: 44, padding: '$md', textVariant: 'label' },
  large: { height: 52, padding: '$md', textVariant: 'subheading' },
};

export function PillButton({
  title,
  icon: Icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  ...props
}) {
  const { background = 'transparent', foreground, border = 'transparent' } = VARIANTS[variant];
  const { height, padding, textVariant } = SIZES[size];
  return (
    <Touchable
      label={title}
      isDisabled={isDisabled || isLoading}
      accessibilityProps={{ 'aria-busy': isLoading }}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      minHeight={height}
      paddingHorizontal={padding}
      paddingVertical="$sm"
      borderRadius={26}
      borderWidth={1.5}
      borderColor={border}
      backgroundColor={background}
      {...props}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        Icon && <Icon size={20} color={foreground} flexShrink={0} />
      )}
      <AppText variant={textVariant} color={foreground} textAlign="center" flexShrink={1}>
        {title}
      </AppText>
    </Touchable>
  );
}
