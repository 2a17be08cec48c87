const { PEANUT_ALLERGY } = require('../../support/storedState');
const { ALL_PREFERENCES, FAILING_API, SLOW_API, UNREACHABLE_TEXT } = require('./states');
const { fillField, openTab, selectOption, tapButtons, tapListButton } = require('./steps');

const CUSTOM_CARDS = [
  {
    en: 'No cilantro, please.',
    zh: '请不要放香菜。',
    pinyin: 'qǐng búyào fàng xiāngcài.',
    isMachineTranslated: true,
  },
  {
    en: 'I have diabetes, so please add no sugar to my food or my drinks, and tell me if a sauce is sweet.',
    zh: '我有糖尿病，请不要在我的饭菜和饮料里加糖。如果酱汁是甜的，请告诉我。',
  },
];

const openCards = openTab('Cards');
const openEditor = [openCards, tapButtons('New card')];
const translateCard = [
  ...openEditor,
  fillField('English', 'Where is the restroom?'),
  tapButtons('Translate'),
];
const openCustomActions = [openCards, tapListButton(/^Options for No cilantro/)];
const openAllergyCard = tapButtons(/^My allergy card/);

module.exports = {
  'cards-dietary': { steps: [openCards] },
  'cards-allergies': { steps: [openCards, selectOption('Allergies')] },
  'cards-payment': { steps: [openCards, selectOption('Payment')] },
  'cards-help': { steps: [openCards, selectOption('Help')] },
  'cards-custom': { state: { cards: CUSTOM_CARDS }, steps: [openCards] },
  'cards-built-in-sheet': { steps: [openCards, tapButtons(/^Options for I am vegetarian/)] },
  'cards-custom-sheet': { state: { cards: CUSTOM_CARDS }, steps: openCustomActions },
  'cards-undo': {
    state: { cards: CUSTOM_CARDS },
    steps: [...openCustomActions, tapButtons('Delete')],
    text: 'Card deleted',
  },
  'cards-large-text': {
    steps: [openCards, selectOption('Allergies'), tapButtons('Show in large text')],
  },

  'card-editor-empty': { steps: openEditor },
  'card-editor-invalid': {
    steps: [...openEditor, tapButtons('Translate')],
    text: 'Write what you want to say.',
  },
  'card-editor-loading': { switches: SLOW_API, steps: translateCard },
  'card-editor-review': { steps: translateCard, text: 'Save card', capturesEnd: true },
  'card-editor-error': { switches: FAILING_API, steps: translateCard, text: UNREACHABLE_TEXT },
  'card-editor-offline': {
    isOffline: true,
    steps: translateCard,
    text: /^Translation needs internet/,
  },
  'card-editor-discard-sheet': {
    steps: [...openEditor, fillField('English', 'No ice'), tapButtons('Close')],
    text: 'Keep editing',
  },

  'allergy-card-empty': { steps: [openAllergyCard] },
  'allergy-card-full': { state: { preferences: PEANUT_ALLERGY }, steps: [openAllergyCard] },
  'allergy-card-long-text': {
    state: { preferences: ALL_PREFERENCES },
    steps: [openAllergyCard],
    capturesEnd: true,
  },
  emergency: { steps: [tapButtons('Emergency')], capturesEnd: true },
};
