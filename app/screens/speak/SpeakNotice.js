import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { CloudOff, Mic, MicOff, WifiOff, X } from '../../components/icons';
import { useIsOffline } from '../../stores/connectivityStore';

const APPEARANCES = {
  offline: { icon: WifiOff, tone: 'warning' },
  failed: { icon: CloudOff, tone: 'danger' },
  unsentClip: { icon: Mic, tone: 'secondary' },
  holdToSpeak: { icon: Mic, tone: 'secondary' },
  noSpeech: { icon: MicOff, tone: 'secondary' },
  noSpeechModel: { icon: MicOff, tone: 'warning' },
  microphoneFailed: { icon: MicOff, tone: 'danger' },
};

/** The latest message of a conversation, with the retry of a clip that was not sent. */
export function SpeakNotice({ conversation: { notice, unsentClip, sendClip, discardClip } }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const onlineNotice = notice === 'offline' ? null : notice;
  const key = isOffline ? 'offline' : (onlineNotice ?? (unsentClip && 'unsentClip'));
  if (!key) return null;
  const canRetry = unsentClip !== null && !isOffline;
  return (
    <XStack alignItems="center">
      <YStack flex={1}>
        <Banner
          isAlert
          {...APPEARANCES[key]}
          text={t(`speak.notices.${key}`)}
          action={canRetry && { title: t('speak.resend'), onPress: () => sendClip(unsentClip) }}
        />
      </YStack>
      {unsentClip && (
        <IconButton icon={X} variant="muted" label={t('speak.discardClip')} onPress={discardClip} />
      )}
    </XStack>
  );
}
