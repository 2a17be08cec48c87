import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { buildDish } from '../../../test/builders';
import sampleResult from '../../data/sampleMenuResult.json';
import { buildMenuRows } from '../menuList';

const DISHES = [
  buildDish({
    id: 'flagged',
    section: 'Hot',
    flags: [{ tag: 'peanut' }],
    ingredients: ['peanuts'],
  }),
  buildDish({ id: 'plain', section: 'Hot', flags: [], zh: '米饭', pinyin: 'mǐfàn', en: 'Rice' }),
  buildDish({
    id: 'unknown',
    section: 'Cold',
    flags: [],
    zh: '口水',
    pinyin: '',
    en: '',
    isRecognized: false,
  }),
];

const listIds = (filter, query) => buildMenuRows(DISHES, filter, query).map(({ dish }) => dish.id);

test.each([
  ['all', ['flagged', 'plain', 'unknown']],
  ['flagged', ['flagged']],
  ['unknown', ['unknown']],
  ['noFlags', ['plain']],
])('the filter %s keeps %j', (filter, expectedIds) => {
  expect(listIds(filter, '')).toEqual(expectedIds);
});

test.each(['kung pao', ' CHICKEN  kung ', 'gong bao', '鸡丁', 'peanut', 'ｋｕｎｇ'])(
  'the query "%s" finds Kung Pao Chicken only',
  (query) => {
    expect(listIds('all', query)).toEqual(['flagged']);
  },
);

test('the first row of each section has its title', () => {
  const titles = buildMenuRows(DISHES, 'all', '').map((row) => row.sectionTitle);

  expect(titles).toEqual(['Hot', null, 'Cold']);
});

test('a section keeps its title when its first dish is filtered out', () => {
  expect(buildMenuRows(DISHES, 'noFlags', '')).toMatchObject([{ sectionTitle: 'Hot' }]);
});

test('any part of any name, in any case, finds its dish', () => {
  const dishes = fc.constantFrom(...sampleResult.dishes);
  const fields = fc.constantFrom('en', 'zh', 'pinyin');
  assertProperty(
    fc.property(dishes, fields, fc.nat(8), fc.nat(20), (dish, field, start, length) => {
      const query = dish[field].slice(start, start + length).toUpperCase();

      const matches = buildMenuRows(sampleResult.dishes, 'all', query).map((row) => row.dish);

      expect(matches).toContain(dish);
    }),
  );
});
