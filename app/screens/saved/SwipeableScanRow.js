import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { View } from 'tamagui';

import { AppText } from '../../components/AppText';
import { Trash2 } from '../../components/icons';
import { ScanRow } from '../../components/ScanRow';
import { formatTime } from '../../utils/dates';

/** A swipe to the left deletes the scan. Screen readers get the same as an action. */
export function SwipeableScanRow({ scan, onOpen, onDelete }) {
  const { t, i18n } = useTranslation();
  const isDraggingRef = useRef(false);

  const renderDeleteHint = () => (
    <View
      aria-hidden
      width={96}
      marginLeft="$sm"
      alignItems="center"
      justifyContent="center"
      gap={2}
      borderRadius="$panel"
      backgroundColor="$danger"
    >
      <Trash2 size={20} color="$onSolid" />
      <AppText variant="captionStrong" color="$onSolid" maxFontSizeMultiplier={1.3}>
        {t('common.delete')}
      </AppText>
    </View>
  );

  return (
    <View paddingHorizontal="$md" paddingBottom="$sm">
      {/* The key resets the swipe when the list recycles this row for another scan. */}
      <ReanimatedSwipeable
        key={scan.id}
        rightThreshold={72}
        renderRightActions={renderDeleteHint}
        onSwipeableOpenStartDrag={() => (isDraggingRef.current = true)}
        onSwipeableClose={() => (isDraggingRef.current = false)}
        onSwipeableOpen={() => {
          isDraggingRef.current = false;
          onDelete(scan.id);
        }}
      >
        <ScanRow
          scan={scan}
          dateText={formatTime(scan.createdAt, i18n)}
          onPress={() => !isDraggingRef.current && onOpen(scan)}
          accessibilityProps={{
            accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
            onAccessibilityAction: () => onDelete(scan.id),
          }}
        />
      </ReanimatedSwipeable>
    </View>
  );
}
