import { localization } from '../../i18n';
import { formatDay } from '../dates';

const createI18n = (language) => ({ language, t: localization.getFixedT(language) });

test.each([
  [new Date(2027, 2, 1, 0, 0), 'en-US', 'Today'],
  [new Date(2027, 1, 28, 23, 59), 'en-US', 'Yesterday'],
  [new Date(2027, 1, 27, 23, 59), 'en-US', 'Feb 27, 2027'],
  [new Date(2027, 1, 27, 23, 59), 'en-GB', '27 Feb 2027'],
])('just after midnight on 1 March, %s in %s is "%s"', (date, language, expectedText) => {
  jest.setSystemTime(new Date(2027, 2, 1, 0, 5));

  expect(formatDay(date.toISOString(), createI18n(language))).toBe(expectedText);
});
