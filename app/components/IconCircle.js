import { View } from 'tamagui';

/** A decorative icon on its tone's tint. `background` and `foreground` override the tone. */
export function IconCircle({
  icon: Icon,
  tone = 'primary',
  size = 44,
  iconSize = Math.round(size / 2),
  background = `$${tone}Tint`,
  foreground = `$${tone}`,
}) {
  return (
    <View
      aria-hidden
      width={size}
      height={size}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor={background}
    >
      <Icon size={iconSize} color={foreground} />
    </View>
  );
}
