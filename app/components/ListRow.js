import { Children } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { AppText, Caption } from './AppText';
import { IconCircle } from './IconCircle';
import { ChevronRight } from './icons';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$ms',
  minHeight: 60,
  paddingHorizontal: '$md',
  paddingVertical: '$ms',
};

/** An icon or `leading` element, text, and a chevron or `trailing` element. */
export function ListRow({
  title,
  titleLineLimit,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : XStack;
  const chevron = onPress && <ChevronRight size={20} color="$controlBorder" flexShrink={0} />;
  return (
    <Container onPress={onPress} {...ROW_LAYOUT} {...props}>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} size={40} />)}
      <YStack flex={1}>
        <AppText variant="label" numberOfLines={titleLineLimit}>
          {title}
        </AppText>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
      </YStack>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

/** A ListRow that is a card of its own. */
export function RowCard(props) {
  return <ListRow backgroundColor="$card" borderRadius="$panel" minHeight={72} {...props} />;
}

/** Rows in one card, with a divider between them. */
export function RowGroup({ children }) {
  return (
    <Panel padding={0} gap={0} overflow="hidden">
      {Children.toArray(children).map((row, index) => (
        <YStack key={row.key}>
          {index > 0 && <View height={1} marginHorizontal="$md" backgroundColor="$divider" />}
          {row}
        </YStack>
      ))}
    </Panel>
  );
}
