import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner, View, XStack } from 'tamagui';

import { Caption } from '../../components/AppText';
import { getBubbleStyle } from './UtteranceBubble';

const BAR_COUNT = 16;
const SAMPLE_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;

function LevelMeter({ recorder }) {
  const [meter, setMeter] = useState({ levels: Array(BAR_COUNT).fill(0), seconds: 0 });

  useEffect(() => {
    const timer = setInterval(() => {
      const { metering = SILENCE_DECIBELS, durationMillis } = recorder.getStatus();
      const level = Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1);
      const seconds = Math.floor(durationMillis / 1000);
      setMeter(({ levels }) => ({ levels: [...levels.slice(1), level], seconds }));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  return (
    <>
      <XStack aria-hidden alignItems="center" gap={3} height={30}>
        {meter.levels.map((level, index) => (
          <View
            key={index}
            width={4}
            height={4 + level * 26}
            borderRadius="$pill"
            backgroundColor="$primary"
          />
        ))}
      </XStack>
      <Caption>
        {Math.floor(meter.seconds / 60)}:{String(meter.seconds % 60).padStart(2, '0')}
      </Caption>
    </>
  );
}

/** The level meter while capturing, then a spinner while the utterance is translated. */
export function ActivityBubble({ hold, pendingDirection, ...props }) {
  const { t } = useTranslation();
  const direction = hold.capturingDirection ?? pendingDirection;
  if (!direction) return null;
  const isCapturing = hold.capturingDirection !== null;
  return (
    <XStack
      role="progressbar"
      aria-label={t(isCapturing ? 'speak.listening' : 'speak.translating')}
      {...getBubbleStyle(direction)}
      alignItems="center"
      gap="$ms"
      minHeight={56}
      paddingHorizontal="$md"
      {...props}
    >
      {isCapturing ? (
        <LevelMeter recorder={hold.recorder} />
      ) : (
        <>
          <Spinner color="$primary" />
          <Caption>{t('speak.translating')}</Caption>
        </>
      )}
    </XStack>
  );
}
