import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { IconButton } from '../../components/IconButton';
import { Maximize2, X } from '../../components/icons';
import { computeStackHeight } from '../../models/labelGeometry';
import { LabeledPhoto } from './LabeledPhoto';

/** The photo above a result, at most `heightRatio` of the window, with a full-screen view. */
export function PhotoPane({ heightRatio, onSelect, ...photoProps }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  // Large text needs the room more than the photo does.
  const maxHeight = (height * heightRatio) / Math.max(fontScale, 1);
  const paneHeight = Math.min(maxHeight, computeStackHeight(photoProps.tiles, width));

  function selectFromFullScreen(label) {
    setIsExpanded(false);
    onSelect(label);
  }

  return (
    <View position="relative">
      <LabeledPhoto {...photoProps} height={Math.max(paneHeight, 64)} onSelect={onSelect} />
      <IconButton
        icon={Maximize2}
        variant="overlay"
        label={t('result.expand')}
        onPress={() => setIsExpanded(true)}
        position="absolute"
        right="$sm"
        bottom="$sm"
      />
      {isExpanded && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => setIsExpanded(false)}
        >
          <GestureHandlerRootView>
            <LabeledPhoto
              {...photoProps}
              selectedLabel={null}
              overviewScales={{ lowestScale: 1 }}
              height={height}
              onSelect={selectFromFullScreen}
            />
            <IconButton
              icon={X}
              variant="overlay"
              size={44}
              label={t('common.close')}
              onPress={() => setIsExpanded(false)}
              position="absolute"
              left="$ms"
              top={insets.top + 8}
            />
          </GestureHandlerRootView>
        </Modal>
      )}
    </View>
  );
}
