import * as Speech from 'expo-speech';

const MANDARIN_RATE = 0.9;
// iOS lists novelty and robotic voices, such as Bubbles and Grandma, before its standard ones.
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

// It changes on each request, so that an earlier request that has not started yet is dropped.
let latestRequestId = 0;

const getLanguageTag = (voice) => voice.language.replaceAll('_', '-').toLowerCase();

/** Return the best voice for the BCP 47 `language`, or undefined. Cantonese is not Mandarin. */
export function selectVoice(voices, language) {
  const pattern = language === 'zh-CN' ? /^(zh|cmn)(?!.*-(hk|mo|yue))(-|$)/ : /^en(-|$)/;
  const scoreVoice = (voice) =>
    2 * Number(!voice.identifier.includes('network')) +
    2 * Number(!NOVELTY_VOICE_PATTERN.test(voice.identifier)) +
    Number(getLanguageTag(voice) === language.toLowerCase());
  return voices
    .filter((voice) => pattern.test(getLanguageTag(voice)))
    .sort((first, second) => scoreVoice(second) - scoreVoice(first))[0];
}

export const deviceSpeech = {
  /** Speak `text` and resolve, when it ends, with 'ended', 'noVoice' or 'failed'. */
  async speakText(text, language) {
    const requestId = ++latestRequestId;
    // Without a matching voice the engine reports no error and reads in the device's language.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    const voice = selectVoice(voices, language);
    if (!voice) return 'noVoice';
    await Speech.stop();
    if (requestId !== latestRequestId) return 'ended';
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

  stopSpeaking() {
    latestRequestId += 1;
    return Speech.stop();
  },
};
