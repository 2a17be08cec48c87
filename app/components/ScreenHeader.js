import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronLeft, X } from './icons';

const HEADER_HEIGHT = 52;
const MAX_TITLE_SCALE = 1.3;

/** The bar of a pushed screen. `isModal` shows Close in place of Back; `children` are its actions. */
export function ScreenHeader({
  title,
  center,
  isModal = false,
  isNight = false,
  onBack,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <XStack
      alignItems="center"
      minHeight={insets.top + HEADER_HEIGHT}
      paddingTop={insets.top}
      paddingHorizontal="$sm"
      backgroundColor={isNight ? '$night' : '$card'}
      {...props}
    >
      <XStack flexGrow={1} flexBasis={44}>
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={t(isModal ? 'common.close' : 'common.back')}
          variant={isNight ? 'night' : 'plain'}
          onPress={onBack ?? navigation.goBack}
        />
      </XStack>
      <View flexShrink={1}>
        {title ? (
          <AppText
            role="heading"
            variant="subheading"
            color={isNight ? '$onNight' : '$text'}
            textAlign="center"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
        ) : (
          center
        )}
      </View>
      <XStack flexGrow={1} flexBasis={title ? 44 : 'auto'} minWidth={44} justifyContent="flex-end">
        {children}
      </XStack>
    </XStack>
  );
}

/** The bar of a tab. `children` go under the title. */
export function TabHeader({ title, actions, children }) {
  const insets = useSafeAreaInsets();
  return (
    <YStack paddingTop={insets.top} backgroundColor="$card">
      <XStack alignItems="center" minHeight={HEADER_HEIGHT} paddingLeft="$md" paddingRight="$sm">
        <AppText
          role="heading"
          variant="title"
          flexGrow={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </AppText>
        {actions}
      </XStack>
      {children}
    </YStack>
  );
}
