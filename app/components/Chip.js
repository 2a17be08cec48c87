import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { XStack } from 'tamagui';

import { spaceScale } from '../theme/metrics';
import { AppText } from './AppText';
import { Check } from './icons';
import { Touchable } from './Touchable';

// Space kept to the left of the selected chip when its row opens scrolled.
const REVEAL_MARGIN = 160;

const VARIANTS = {
  filter: {
    on: { background: '$text', foreground: '$card' },
    off: { background: '$card', foreground: '$text' },
  },
  night: {
    on: { background: '$accent', foreground: '$onAccent' },
    off: { background: '$nightPanel', foreground: '$onNight' },
  },
  primary: {
    on: { background: '$primary', foreground: '$onSolid', hasCheck: true },
    off: { background: '$card', foreground: '$text', border: '$controlBorder' },
  },
  danger: {
    on: { background: '$danger', foreground: '$onSolid', hasCheck: true },
    off: { background: '$card', foreground: '$text', border: '$controlBorder' },
  },
};

export function Chip({ title, isChecked, onPress, role = 'radio', variant = 'filter' }) {
  const { background, foreground, border, hasCheck } = VARIANTS[variant][isChecked ? 'on' : 'off'];
  return (
    <Touchable
      role={role}
      label={title}
      isChecked={isChecked}
      onPress={onPress}
      justifyContent="center"
      maxWidth="100%"
    >
      <XStack
        alignItems="center"
        gap="$xs"
        minHeight={36}
        paddingHorizontal={14}
        borderRadius="$pill"
        borderWidth={1}
        borderColor={border ?? background}
        backgroundColor={background}
      >
        {hasCheck && <Check size={16} color={foreground} />}
        <AppText variant="captionStrong" color={foreground} flexShrink={1}>
          {title}
        </AppText>
      </XStack>
    </Touchable>
  );
}

/** One choice among `options` ({value, title}), in a row that scrolls sideways. */
export function ChipRow({ label, options, value, onChange, variant }) {
  const scrollRef = useRef(null);
  const revealChip = ({ nativeEvent: { layout } }) =>
    scrollRef.current?.scrollTo({ x: Math.max(layout.x - REVEAL_MARGIN, 0), animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: spaceScale.sm, paddingHorizontal: spaceScale.md }}
    >
      {options.map((option) => (
        <View key={option.value} onLayout={option.value === value ? revealChip : undefined}>
          <Chip
            title={option.title}
            variant={variant}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
