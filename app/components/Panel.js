import { styled, YStack } from 'tamagui';

/** A card-colored surface on the page. */
export const Panel = styled(YStack, {
  backgroundColor: '$card',
  borderRadius: '$panel',
  padding: '$md',
  gap: '$ms',
});
