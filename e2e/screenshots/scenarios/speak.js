const { TRANSLATIONS } = require('../../../dev/fixtures/translations');
const { SPENT_ALLOWANCE } = require('../../support/storedState');
const { FAILING_API, SLOW_API, UNREACHABLE_TEXT } = require('./states');
const { fillField, openTab, recordClip, tapButtons, translateText } = require('./steps');

const QUESTION = { ...TRANSLATIONS.toZh, direction: 'toZh' };
const ANSWER = { ...TRANSLATIONS.toUser, direction: 'toUser' };
const GLOSS = {
  direction: 'toZh',
  method: 'gloss',
  source: 'My umbrella flew over the bridge',
  target: '我的 雨伞 飞 桥',
  pinyin: 'wǒ de yǔsǎn fēi qiáo',
};
const LONG_QUESTION = {
  ...QUESTION,
  source:
    'I left a black backpack on the train from Beijing this morning. My passport and my medicine are inside. Who can help me find it?',
  target: '今天早上我把一个黑色背包落在从北京来的火车上了。我的护照和药都在里面。谁能帮我找一下？',
  pinyin:
    'jīntiān zǎoshang wǒ bǎ yí gè hēisè bēibāo là zài cóng Běijīng lái de huǒchē shàng le. wǒ de hùzhào hé yào dōu zài lǐmiàn. shéi néng bāng wǒ zhǎo yíxià?',
};

/** Return a scenario that opens Speak with `utterances` and then runs `steps`. */
function showConversation(utterances, steps = [], scenario = {}) {
  return { state: { utterances }, steps: [openTab('Speak'), ...steps], ...scenario };
}

const EXCHANGE = [QUESTION, ANSWER];
const openLargeText = tapButtons('Show in large text');
const openFaceToFace = tapButtons('Face-to-face mode');
const startRecording = (app) => app.startRecording();
const slideAway = (app) => app.page.mouse.move(100, 100, { steps: 4 });

module.exports = {
  'speak-empty': showConversation([]),
  'speak-full': showConversation([LONG_QUESTION, GLOSS, ...EXCHANGE]),
  'speak-long-text': showConversation([GLOSS, LONG_QUESTION]),
  'speak-recording': showConversation(EXCHANGE, [startRecording]),
  'speak-cancelling': showConversation(EXCHANGE, [startRecording, slideAway], {
    text: 'Release to cancel',
  }),
  'speak-too-short': showConversation([], [tapButtons('I speak')], { text: 'Hold to speak' }),
  'speak-loading': showConversation(EXCHANGE, [recordClip()], {
    switches: SLOW_API,
    text: 'Translating…',
  }),
  'speak-typing': showConversation(EXCHANGE, [fillField('Text to translate', 'How much is this?')]),
  'speak-text-too-long': showConversation(
    [],
    [fillField('Text to translate', LONG_QUESTION.source.repeat(4))],
  ),
  'speak-text-error': showConversation([], [translateText('How much is this?')], {
    switches: FAILING_API,
    text: UNREACHABLE_TEXT,
  }),
  'speak-voice-error': showConversation(EXCHANGE, [recordClip()], {
    switches: FAILING_API,
    text: 'Send again',
  }),
  'speak-offline': showConversation(EXCHANGE, [], { isOffline: true }),
  'speak-denied': showConversation([], [tapButtons('I speak')], {
    deniesPermissions: true,
    text: 'Open settings',
  }),
  'speak-allowance-spent': { state: { allowance: SPENT_ALLOWANCE }, steps: [openTab('Speak')] },
  'speak-clear-sheet': showConversation(EXCHANGE, [tapButtons('Clear conversation')]),

  'large-text-for-staff': showConversation([QUESTION], [openLargeText]),
  'large-text-for-traveler': showConversation([ANSWER], [openLargeText]),
  'large-text-long': showConversation([LONG_QUESTION], [openLargeText], { capturesEnd: true }),
  'large-text-word-by-word': showConversation([GLOSS], [openLargeText]),

  'face-to-face-empty': showConversation([], [openFaceToFace]),
  'face-to-face-full': showConversation([QUESTION], [openFaceToFace]),
  'face-to-face-long-text': showConversation([LONG_QUESTION], [openFaceToFace]),
  'face-to-face-recording': showConversation([QUESTION], [openFaceToFace, startRecording]),
};
