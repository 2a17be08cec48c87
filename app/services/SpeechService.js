import * as Speech from 'expo-speech';

const MANDARIN_RATE = 0.9;

const getLanguageTag = (voice) => voice.language.replaceAll('_', '-').toLowerCase();

/** Return the best voice for the BCP 47 `language`, or undefined. Cantonese is not Mandarin. */
export function selectVoice(voices, language) {
  const pattern = language === 'zh-CN' ? /^(zh|cmn)(?!.*-(hk|mo|yue))(-|$)/ : /^en(-|$)/;
  const scoreVoice = (voice) =>
    2 * Number(!voice.identifier.includes('network')) +
    Number(getLanguageTag(voice) === language.toLowerCase());
  return voices
    .filter((voice) => pattern.test(getLanguageTag(voice)))
    .sort((first, second) => scoreVoice(second) - scoreVoice(first))[0];
}

export const deviceSpeech = {
  /** Speak `text` and resolve, when it ends, with 'ended', 'noVoice' or 'failed'. */
  async speakText(text, language) {
    // Without a matching voice the engine reports no error and reads in the device's language.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    const voice = selectVoice(voices, language);
    if (!voice) return 'noVoice';
    await Speech.stop();
    return new Promise((resolve) => {
      Speech.speak(text, {
        language: voice.language,
        voice: voice.identifier,
        rate: language === 'zh-CN' ? MANDARIN_RATE : 1,
        onDone: () => resolve('ended'),
        onStopped: () => resolve('ended'),
        onError: () => resolve('failed'),
      });
    });
  },

  stopSpeaking: () => Speech.stop(),
};
