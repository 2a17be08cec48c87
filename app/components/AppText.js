import { Text } from 'tamagui';

import { textStyles } from '../theme/textStyles';

/** @param {{variant?: keyof typeof textStyles}} props */
export function AppText({ variant = 'body', ...props }) {
  return (
    <Text fontFamily="$body" color="$text" textAlign="left" {...textStyles[variant]} {...props} />
  );
}

export function Caption(props) {
  return <AppText variant="caption" color="$textSecondary" {...props} />;
}

export function SectionTitle(props) {
  return <AppText role="heading" variant="captionStrong" color="$textSecondary" {...props} />;
}
