import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../stores/toastStore';
import { useServices } from './useServices';

/** Read `text` with the device's Mandarin voice, or its English one unless `isChinese`. */
export function usePlayAloud(text, isChinese = true) {
  const { t, i18n } = useTranslation();
  const { speech } = useServices();
  const [playingText, setPlayingText] = useState(null);
  const isSpeakingRef = useRef(false);
  const isPlaying = playingText === text;

  useEffect(
    () => () => {
      if (isSpeakingRef.current) speech.stopSpeaking();
    },
    [speech],
  );

  async function togglePlayback() {
    if (isPlaying) {
      speech.stopSpeaking();
      setPlayingText(null);
      return;
    }
    setPlayingText(text);
    isSpeakingRef.current = true;
    const outcome = await speech.speakText(text, isChinese ? 'zh-CN' : i18n.language);
    isSpeakingRef.current = false;
    setPlayingText(null);
    if (outcome === 'noVoice') showToast(t(isChinese ? 'play.noMandarinVoice' : 'play.noVoice'));
    if (outcome === 'failed') showToast(t('play.failed'));
  }

  return { isPlaying, togglePlayback };
}
