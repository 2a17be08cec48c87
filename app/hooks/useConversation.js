import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { addUtterance } from '../stores/conversationStore';
import { useExclusiveAction } from './useExclusiveAction';
import { useMeteredCall } from './useMeteredCall';
import { useServices } from './useServices';

const NOTICES_BY_STATUS = { offline: 'offline', failed: 'failed', empty: 'noSpeech' };

/**
 * Translate typed text and clips into the conversation.
 * `notice` is a key under `speak.notices`; `unsentClip` is a clip that can be sent again.
 */
export function useConversation() {
  const { api, files } = useServices();
  const { sendMeteredCall } = useMeteredCall();
  const { runExclusive } = useExclusiveAction();
  const [pendingDirection, setPendingDirection] = useState(null);
  const [notice, setNotice] = useState(null);
  const [unsentClip, setUnsentClip] = useState(null);
  const clipUriRef = useRef(null);

  useEffect(
    () => () => {
      if (clipUriRef.current) files.deleteTemporaryFile(clipUriRef.current);
    },
    [files],
  );

  /** Keep at most one recording on the device: the one that may still be sent. */
  function retainClipFile(uri) {
    if (clipUriRef.current && clipUriRef.current !== uri) {
      files.deleteTemporaryFile(clipUriRef.current);
    }
    clipUriRef.current = uri;
  }

  function sendUtterance(details, sendRequest) {
    return runExclusive(async (signal) => {
      setNotice(null);
      setPendingDirection(details.direction);
      const outcome = await sendMeteredCall({
        kind: details.mode,
        signal,
        sendRequest: () => sendRequest(signal),
        isEmpty: (translation) => translation.source === '',
        storeResult(translation) {
          addUtterance(translation, details);
          AccessibilityInfo.announceForAccessibility(translation.target);
        },
      });
      setPendingDirection(null);
      const isModelMissing = outcome.errorCode === 'speech_model_unavailable';
      setNotice(isModelMissing ? 'noSpeechModel' : NOTICES_BY_STATUS[outcome.status]);
      return outcome;
    });
  }

  /** Resolves with whether the text was translated. */
  async function sendText(text, direction, replacedId) {
    const outcome = await sendUtterance({ mode: 'text', direction, replacedId }, (signal) =>
      api.translateText(text, direction, signal),
    );
    return outcome?.status === 'succeeded';
  }

  function discardClip() {
    retainClipFile(null);
    setUnsentClip(null);
    setNotice(null);
  }

  async function sendClip({ uri, direction }) {
    retainClipFile(uri);
    setUnsentClip(null);
    const outcome = await sendUtterance({ mode: 'voice', direction }, (signal) =>
      api.translateVoice(uri, direction, signal),
    );
    const isFinished = outcome?.status === 'succeeded' || outcome?.status === 'empty';
    if (isFinished) retainClipFile(null);
    setUnsentClip(isFinished ? null : { uri, direction });
  }

  return { pendingDirection, notice, setNotice, unsentClip, sendText, sendClip, discardClip };
}
