import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { AllowanceBadge } from '../../components/AllowanceBadge';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { FlipVertical2, Trash2 } from '../../components/icons';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TabHeader } from '../../components/ScreenHeader';
import { useConversation } from '../../hooks/useConversation';
import { useHoldToSpeak } from '../../hooks/useHoldToSpeak';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { useIsOffline } from '../../stores/connectivityStore';
import { clearConversation, useConversationStore } from '../../stores/conversationStore';
import { ActivityBubble } from './ActivityBubble';
import { ConversationList } from './ConversationList';
import { HoldButton } from './HoldButton';
import { MicrophoneSheet } from './MicrophoneSheet';
import { SpeakNotice } from './SpeakNotice';
import { TextComposer } from './TextComposer';

export function SpeakScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const utterances = useConversationStore((state) => state.utterances);
  const conversation = useConversation();
  const hold = useHoldToSpeak({ onClip: conversation.sendClip, onNotice: conversation.setNotice });
  const inputRef = useRef(null);
  // `replacedId` is set while the draft corrects an utterance.
  const [draft, setDraft] = useState({ text: '', direction: 'toZh' });
  const isKeyboardVisible = useKeyboardVisibility();
  const [isClearAsked, setIsClearAsked] = useState(false);
  const isTranslating = conversation.pendingDirection !== null;

  const correctUtterance = useCallback(({ id, source, direction }) => {
    setDraft({ text: source, direction, replacedId: id });
    inputRef.current.focus();
  }, []);

  async function sendDraft(text, direction) {
    inputRef.current.blur();
    if (!(await conversation.sendText(text, direction, draft.replacedId))) return;
    // Text typed during the request is kept.
    setDraft((current) => (current === draft ? { text: '', direction } : current));
  }

  function confirmClear() {
    clearConversation();
    setIsClearAsked(false);
  }

  return (
    <ScreenFrame>
      <TabHeader
        title={t('speak.title')}
        actions={
          <>
            <AllowanceBadge kinds={[isKeyboardVisible || draft.text !== '' ? 'text' : 'voice']} />
            {utterances.length > 0 && (
              <IconButton
                icon={Trash2}
                label={t('speak.clear.action')}
                onPress={() => setIsClearAsked(true)}
              />
            )}
            <IconButton
              icon={FlipVertical2}
              label={t('speak.faceToFace')}
              onPress={() => navigation.navigate('FaceToFace')}
            />
          </>
        }
      />
      <ConversationList
        utterances={utterances}
        isActive={isTranslating || hold.capturingDirection !== null}
        activity={<ActivityBubble hold={hold} pendingDirection={conversation.pendingDirection} />}
        onCorrect={correctUtterance}
      />
      <YStack gap="$sm" paddingHorizontal="$md" paddingVertical="$ms" backgroundColor="$card">
        <SpeakNotice conversation={conversation} />
        <TextComposer
          ref={inputRef}
          draft={draft}
          onChange={(next) =>
            setDraft(next.text === '' ? { text: '', direction: next.direction } : next)
          }
          onSend={sendDraft}
          isBusy={isTranslating || isOffline}
        />
        <XStack gap="$sm" display={isKeyboardVisible ? 'none' : 'flex'}>
          <HoldButton direction="toZh" hold={hold} isDisabled={isOffline || isTranslating} />
          <HoldButton direction="toUser" hold={hold} isDisabled={isOffline || isTranslating} />
        </XStack>
      </YStack>
      <MicrophoneSheet hold={hold} />
      {isClearAsked && (
        <ConfirmSheet
          title={t('speak.clear.title')}
          text={t('speak.clear.text')}
          confirmTitle={t('speak.clear.action')}
          onConfirm={confirmClear}
          onCancel={() => setIsClearAsked(false)}
        />
      )}
    </ScreenFrame>
  );
}
