import { YStack } from 'tamagui';

import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

/** A sheet of `items` (ListRow props). Choosing one closes the sheet first. */
export function MenuSheet({ title, items, onClose }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <YStack>
        {items.map((item) => (
          <ListRow
            key={item.title}
            trailing={null}
            paddingHorizontal={0}
            paddingVertical="$sm"
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </YStack>
    </BottomSheet>
  );
}
