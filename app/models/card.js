export const CARD_CATEGORIES = ['dietary', 'allergy', 'payment', 'help'];
export const MAX_CUSTOM_CARD_COUNT = 1000;
export const MAX_CARD_CHINESE_LENGTH = 1000;
