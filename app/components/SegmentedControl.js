import { XStack } from 'tamagui';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One choice among a few `options` ({value, title}). The segments wrap at large text sizes. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      flexWrap="wrap"
      padding={2}
      borderRadius="$banner"
      backgroundColor="$neutralTint"
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            paddingHorizontal={6}
            borderRadius={10}
            backgroundColor={isChecked ? '$card' : 'transparent'}
          >
            <AppText
              variant={isChecked ? 'captionStrong' : 'caption'}
              color={isChecked ? '$text' : '$textSecondary'}
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </XStack>
  );
}
