import Ajv from 'ajv';

import openApi from '../../../server/openapi.json';
import strings from '../../i18n/en-US.json';
import { CARD_CATEGORIES } from '../../models/card';
import { ALLERGENS, ALLERGY_OWNERS, DIETS } from '../../models/preferences';
import { hasChinese } from '../../utils/text';
import builtInCards from '../builtInCards.json';
import { EMERGENCY_PHRASES } from '../emergency';
import sampleResult from '../sampleMenuResult.json';
import {
  ALLERGEN_PHRASES,
  DIET_PHRASES,
  MEASURE_WORDS,
  OWNER_PHRASES,
  STAFF_ANSWERS,
  TAG_NAMES,
} from '../staffPhrases';

const { schemas } = openApi.components;

const listKeys = (object) => Object.keys(object).sort();
const isComplete = ({ zh, en }) => hasChinese(zh) && /[a-z]/i.test(en) && !hasChinese(en);
const hasPinyin = ({ pinyin }) => /[a-z]/i.test(pinyin ?? '') && !hasChinese(pinyin);

describe('built-in cards', () => {
  const cardIds = builtInCards.map((card) => card.id);

  test('there are at least 60', () => {
    expect(builtInCards.length).toBeGreaterThanOrEqual(60);
  });

  test('their ids are unique', () => {
    expect(cardIds).toEqual([...new Set(cardIds)]);
  });

  test('they cover exactly the four categories', () => {
    expect(new Set(builtInCards.map((card) => card.category))).toEqual(new Set(CARD_CATEGORIES));
  });

  test('each has English, Chinese and pinyin, and so has each emergency phrase', () => {
    const phrases = [...builtInCards, ...Object.values(EMERGENCY_PHRASES)];

    expect(phrases.filter((phrase) => !isComplete(phrase) || !hasPinyin(phrase))).toEqual([]);
  });

  test('each answerSet exists', () => {
    expect(builtInCards.filter(({ answerSet }) => answerSet && !STAFF_ANSWERS[answerSet])).toEqual(
      [],
    );
  });

  test('every cardId that the server can return exists', () => {
    const serverCardIds = schemas.ScanResponse.properties.cardId.anyOf[0].enum;

    expect(serverCardIds.filter((id) => !cardIds.includes(id))).toEqual([]);
  });
});

describe("the server's enumerations", () => {
  const tags = schemas.Cue.properties.tag.enum;
  const allergens = schemas.ScanPreferences.properties.allergens.items.enum;
  const diets = schemas.ScanPreferences.properties.diets.items.enum;
  const priceUnits = schemas.Dish.properties.priceUnit.enum;

  test('the preferences offer every allergen and diet', () => {
    expect(ALLERGENS).toEqual(allergens);
    expect(DIETS).toEqual(diets);
  });

  test.each([
    ['tag', 'a Chinese name', tags, TAG_NAMES],
    ['tag', 'an English name', tags, strings.tags],
    ['allergen', 'a phrase', allergens, ALLERGEN_PHRASES],
    ['allergen', 'an English name', allergens, strings.allergens],
    ['allergy owner', 'a phrase', ALLERGY_OWNERS, OWNER_PHRASES],
    ['diet', 'a phrase', diets, DIET_PHRASES],
    ['diet', 'an English name', diets, strings.diets],
    ['price unit', 'a measure word', priceUnits, MEASURE_WORDS],
    ['price unit', 'an English form', priceUnits, strings.prices.units],
    ['label role', 'a name', schemas.Label.properties.role.enum, strings.labelRoles],
    ['payment status', 'a name', schemas.Payment.properties.status.enum, strings.payment.statuses],
  ])('every %s has %s', (subject, property, values, table) => {
    expect(listKeys(table)).toEqual([...values].sort());
  });
});

test('every staff phrase has Chinese and English', () => {
  const phrases = [TAG_NAMES, ALLERGEN_PHRASES, DIET_PHRASES, OWNER_PHRASES].flatMap(Object.values);

  expect(phrases.filter((phrase) => !isComplete(phrase))).toEqual([]);
});

describe('the sample menu', () => {
  const { dishes, labels } = sampleResult;

  test("its result has the server's current shape", () => {
    const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(openApi, 'api');

    ajv.validate('api#/components/schemas/ScanResponse', sampleResult);

    expect(ajv.errors).toBeNull();
  });

  test('each dish has a label of its own with the same names', () => {
    expect(dishes.map(({ labelNumber, zh, en }) => [labelNumber, zh, en])).toEqual(
      labels.map(({ n, original, translation }) => [n, original, translation]),
    );
  });

  test('each label is inside the photo', () => {
    const isInside = ({ x, y, w, h }) => Math.min(x, y, w, h) >= 0 && x + w <= 1 && y + h <= 1;

    expect(labels.filter(({ box }) => !isInside(box))).toEqual([]);
  });
});
