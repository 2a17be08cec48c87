import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { YStack } from 'tamagui';

import { AppText } from '../../components/AppText';
import { Mic, X } from '../../components/icons';
import { useIsCompact } from '../../hooks/useIsCompact';
import { PRESSED_SCALE } from '../../theme/metrics';

const CANCEL_DISTANCE = 90;
const TONES = { toZh: '$primary', toUser: '$secondary' };
const MAX_TEXT_SCALE = 1.3;

/** Hold to record, slide away to cancel. A screen reader's activation starts and then stops. */
export function HoldButton({ direction, hold, isDisabled }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const pressOriginRef = useRef(null);
  // 'idle', 'pressed' or 'cancelling'.
  const [touchState, setTouchState] = useState('idle');
  const isCapturing = hold.capturingDirection === direction;
  const isCancelling = isCapturing && touchState === 'cancelling';
  const isInactive = isDisabled || (hold.capturingDirection !== null && !isCapturing);
  const captureState = isCancelling ? 'cancelling' : 'capturing';
  const hint = t(`speak.buttons.${direction}.${isCapturing ? captureState : 'idle'}`);
  const Icon = isCancelling ? X : Mic;

  function isOutsideRange({ pageX, pageY }) {
    const origin = pressOriginRef.current;
    return Math.hypot(pageX - origin.pageX, pageY - origin.pageY) > CANCEL_DISTANCE;
  }

  function handleGrant({ nativeEvent: { pageX, pageY } }) {
    pressOriginRef.current = { pageX, pageY };
    setTouchState('pressed');
    hold.startHold(direction);
  }

  function endTouch(isCancelled) {
    setTouchState('idle');
    if (isCancelled) hold.cancelHold();
    else hold.releaseHold();
  }

  function toggleCapture() {
    if (isCapturing) hold.releaseHold();
    else if (!isInactive) hold.startHold(direction);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t(`speak.buttons.${direction}.title`)}
      aria-disabled={isInactive}
      accessibilityHint={t(isCapturing ? 'speak.tapToStop' : 'speak.tapToStart')}
      // iOS reports an activation as an accessibility tap, Android as the action.
      onAccessibilityTap={toggleCapture}
      accessibilityActions={Platform.OS === 'android' ? [{ name: 'activate' }] : undefined}
      onAccessibilityAction={toggleCapture}
      onStartShouldSetResponder={() => !isInactive}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={({ nativeEvent }) =>
        setTouchState(isOutsideRange(nativeEvent) ? 'cancelling' : 'pressed')
      }
      onResponderRelease={() => endTouch(touchState === 'cancelling')}
      onResponderTerminate={() => endTouch(true)}
      style={{ flexGrow: 1, flexBasis: 0, minHeight: isCompact ? 92 : 108, userSelect: 'none' }}
    >
      <YStack
        flexGrow={1}
        alignItems="center"
        justifyContent="center"
        gap={2}
        padding="$xs"
        borderRadius="$sheet"
        borderWidth={3}
        borderColor={isCapturing ? '$accent' : 'transparent'}
        backgroundColor={isCancelling ? '$danger' : TONES[direction]}
        opacity={isInactive ? 0.45 : 1}
        scale={touchState === 'idle' ? 1 : PRESSED_SCALE}
      >
        <Icon size={26} color="$onSolid" />
        <AppText
          variant={isCompact ? 'captionStrong' : 'label'}
          color="$onSolid"
          textAlign="center"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t(`speak.buttons.${direction}.title`)}
        </AppText>
        <AppText
          variant="caption"
          color="$onSolid"
          textAlign="center"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {hint}
        </AppText>
      </YStack>
    </View>
  );
}
