import { View, YStack } from 'tamagui';

import { AppText, Caption } from './AppText';
import { Touchable } from './Touchable';

/** A switch whose text is part of its touch target. */
export function ToggleRow({ title, description, value, onChange, ...props }) {
  return (
    <Touchable
      role="switch"
      label={title}
      isChecked={value}
      accessibilityProps={{ accessibilityHint: description }}
      onPress={() => onChange(!value)}
      flexDirection="row"
      alignItems="center"
      justifyContent="space-between"
      gap="$ms"
      {...props}
    >
      <YStack flexShrink={1}>
        <AppText>{title}</AppText>
        {description && <Caption>{description}</Caption>}
      </YStack>
      <View
        width={50}
        padding={2}
        borderRadius="$pill"
        alignItems={value ? 'flex-end' : 'flex-start'}
        backgroundColor={value ? '$primary' : '$controlBorder'}
      >
        <View width={26} height={26} borderRadius="$pill" backgroundColor="$onNight" />
      </View>
    </Touchable>
  );
}
