import { buildTranslation } from '../../../test/builders';
import { getUtterancePhrase, resolveDirection } from '../translation';

test.each([
  ['Where is the exit?', 'toUser', 'toZh'],
  ['出口在哪里？', 'toZh', 'toUser'],
  ['从A口出', 'toZh', 'toUser'],
  ['I want 宫保鸡丁', 'toZh', 'toZh'],
  ['可以用Visa卡', 'toUser', 'toUser'],
  ['150', 'toUser', 'toUser'],
])('"%s" with %s selected is sent %s', (text, selectedDirection, expectedDirection) => {
  expect(resolveDirection(text, selectedDirection)).toBe(expectedDirection);
});

test.each([
  ['toZh', { zh: '出口在哪里？', en: 'Where is the exit?' }],
  ['toUser', { zh: '在左边。', en: 'On the left.' }],
])('an utterance %s is split into its Chinese and English', (direction, expectedPhrase) => {
  expect(getUtterancePhrase({ ...buildTranslation(direction), direction })).toMatchObject(
    expectedPhrase,
  );
});
