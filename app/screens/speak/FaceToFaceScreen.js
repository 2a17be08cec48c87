import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { AllowanceBadge } from '../../components/AllowanceBadge';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ChineseText } from '../../components/ChineseText';
import { IconButton } from '../../components/IconButton';
import { X } from '../../components/icons';
import { PlayButton } from '../../components/PlayButton';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { useConversation } from '../../hooks/useConversation';
import { useHoldToSpeak } from '../../hooks/useHoldToSpeak';
import { usePresentation } from '../../hooks/usePresentation';
import { getUtterancePhrase } from '../../models/translation';
import { useIsOffline } from '../../stores/connectivityStore';
import { useConversationStore } from '../../stores/conversationStore';
import { spaceScale } from '../../theme/metrics';
import { ActivityBubble } from './ActivityBubble';
import { HoldButton } from './HoldButton';
import { MicrophoneSheet } from './MicrophoneSheet';
import { SpeakNotice } from './SpeakNotice';

const SHORT_PHRASE_LENGTH = 16;

/** The half of the person who speaks in `direction`: `children`, then their hold button. */
function SpeakerHalf({ direction, hold, conversation, bottomInset, children, ...props }) {
  const isOffline = useIsOffline();
  const { pendingDirection } = conversation;
  const isSpeaking = (hold.capturingDirection ?? pendingDirection) === direction;
  return (
    <YStack flex={1} paddingBottom={Math.max(bottomInset, spaceScale.ms)} {...props}>
      <ScreenBody justifyContent="center" alignItems="center" paddingVertical="$sm" gap="$sm">
        {isSpeaking ? (
          <ActivityBubble hold={hold} pendingDirection={pendingDirection} alignSelf="center" />
        ) : (
          children
        )}
      </ScreenBody>
      <XStack paddingHorizontal="$md">
        <HoldButton
          direction={direction}
          hold={hold}
          isDisabled={isOffline || pendingDirection !== null}
        />
      </XStack>
    </YStack>
  );
}

/** The phone lies between two people, so the other person's half is upside down. */
export function FaceToFaceScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const utterance = useConversationStore((state) => state.utterances.at(-1));
  const conversation = useConversation();
  const hold = useHoldToSpeak({ onClip: conversation.sendClip, onNotice: conversation.setNotice });
  const phrase = utterance && getUtterancePhrase(utterance);
  const isShortPhrase = phrase?.zh.length <= SHORT_PHRASE_LENGTH;
  const glossDirection = utterance?.method === 'gloss' ? utterance.direction : null;
  usePresentation();

  return (
    <ScreenFrame>
      <StatusBar hidden />
      <SpeakerHalf
        direction="toUser"
        hold={hold}
        conversation={conversation}
        bottomInset={insets.top}
        rotate="180deg"
        backgroundColor="$secondaryTint"
      >
        {glossDirection === 'toZh' && (
          <Badge tone="warning" text={t('speak.wordByWordInChinese')} />
        )}
        <ChineseText size={isShortPhrase ? 40 : 26} isBold textAlign="center">
          {phrase?.zh ?? t('speak.faceToFaceInChinese')}
        </ChineseText>
      </SpeakerHalf>
      <XStack
        alignItems="center"
        justifyContent="space-between"
        paddingHorizontal="$sm"
        backgroundColor="$card"
      >
        <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        <AllowanceBadge kinds={['voice']} />
        <YStack width="$touch">
          {utterance && (
            <PlayButton text={utterance.target} isChinese={utterance.direction === 'toZh'} />
          )}
        </YStack>
      </XStack>
      <SpeakerHalf
        direction="toZh"
        hold={hold}
        conversation={conversation}
        bottomInset={insets.bottom}
      >
        <YStack alignSelf="stretch">
          <SpeakNotice conversation={conversation} />
        </YStack>
        {glossDirection && <Badge tone="warning" text={t('common.wordByWord')} />}
        <AppText variant={isShortPhrase ? 'display' : 'heading'} textAlign="center">
          {phrase?.en ?? t('speak.faceToFaceHint')}
        </AppText>
      </SpeakerHalf>
      <MicrophoneSheet hold={hold} />
    </ScreenFrame>
  );
}
