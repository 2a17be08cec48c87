import { Pressable } from 'react-native';
import { useStyle } from 'tamagui';

import { MIN_TOUCH_SIZE, PRESSED_SCALE } from '../theme/metrics';

const PRESSED_STYLE = { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] };
const DISABLED_STYLE = { opacity: 0.45 };

/**
 * The base of every control: a role, a 44 px target and a pressed state, with Tamagui style props.
 * Without `label`, screen readers read the text inside it.
 */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  isChecked,
  isSelected,
  accessibilityProps,
  onPress,
  children,
  ...styleProps
}) {
  const style = useStyle(
    { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, ...styleProps },
    { resolveValues: 'value' },
  );
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && DISABLED_STYLE]}
      {...accessibilityProps}
    >
      {children}
    </Pressable>
  );
}
