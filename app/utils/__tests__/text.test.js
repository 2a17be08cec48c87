import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { foldForSearch, hasChinese, splitFirstSentence } from '../text';

test('hasChinese needs a Han character, not Chinese punctuation', () => {
  expect(['No 花生', 'huāshēng。', ''].map(hasChinese)).toEqual([true, false, false]);
});

test('foldForSearch removes tones, case, spaces and apostrophes', () => {
  expect(foldForSearch('Xī’ān  Liáng-pí')).toBe('xianliangpi');
});

test('foldForSearch gives one result for any Unicode normal form', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldForSearch(text.normalize('NFC'))).toBe(foldForSearch(text.normalize('NFD')));
    }),
  );
});

test.each([
  ['Offer cash.', 'Offer cash', ''],
  ['Offer cash', 'Offer cash', ''],
  ['Check the bill. Then ask staff. Wait.', 'Check the bill', 'Then ask staff. Wait.'],
  ['It shows ¥3.50. Ask staff.', 'It shows ¥3.50', 'Ask staff.'],
  ['Go to gate No. 5 now.', 'Go to gate No. 5 now', ''],
])('splitFirstSentence splits "%s"', (text, headline, detail) => {
  expect(splitFirstSentence(text)).toEqual({ headline, detail });
});
