const { readFixtureResult } = require('../../../dev/fixtures');
const { createUuid, PEANUT_ALLERGY } = require('../../support/storedState');
const { ALL_PREFERENCES, LONG_TITLE } = require('./states');
const {
  fillField,
  openLatestScan,
  scanFixture,
  selectOption,
  tapButtons,
  tapListButton,
} = require('./steps');

const ORDER = { 'dish-1:0': 2, 'dish-2:0': 1, 'dish-3:0': 1 };
const LONG_ORDER = {
  ...ORDER,
  'dish-1:0': 99,
  'dish-4:0': 1,
  'dish-12:0': 3,
  'dish-18:1': 2,
  'dish-20:0': 10,
};

const MENU_DISHES = readFixtureResult('menu').dishes;
const UNUSUAL_DISHES = [
  {
    ...MENU_DISHES[0],
    zh: '招牌秘制宫保鸡丁配时令蔬菜和手工荷叶饼',
    en: 'Signature Kung Pao Chicken with Seasonal Vegetables and Handmade Lotus Leaf Buns',
    priceCny: 1288.5,
  },
  { ...MENU_DISHES[1], isRecognized: false, ingredients: [], cues: [], priceCny: null },
  { ...MENU_DISHES[2], isSoldOut: true },
  ...MENU_DISHES.slice(3),
];

/** Return a scenario that opens the stored `scan` and then runs `steps`. */
function showScan(scan, steps = [], { preferences = PEANUT_ALLERGY, ...scenario } = {}) {
  return {
    state: { scans: [scan], preferences },
    steps: [openLatestScan(), ...steps],
    ...scenario,
  };
}

const showMenu = (steps, options) => showScan({ fixture: 'menu' }, steps, options);
const showResult = (fixture) => showScan({ fixture }, [], { capturesEnd: true });

const openOrder = tapButtons(/^Order/);
const openStaffView = tapButtons(/^Order/, 'Show staff');
const openDish = tapListButton(/^Kung Pao Chicken/);
const LONG_OPTIONS = { preferences: ALL_PREFERENCES, capturesEnd: true };

module.exports = {
  'menu-sample': { steps: [tapButtons(/^Try a sample menu/)] },
  'menu-flagged': showMenu([], { capturesEnd: true }),
  'menu-auto-mode': { steps: [scanFixture('menu')], text: /^Auto chose/ },
  'menu-with-order': showScan({ fixture: 'menu', order: ORDER, saved: true }),
  'menu-long-text': showScan(
    { fixture: 'menu', result: { dishes: UNUSUAL_DISHES } },
    [],
    LONG_OPTIONS,
  ),
  'menu-unclear': showScan({ fixture: 'menu', result: { confidence: 0.4 } }),
  'menu-filtered': showMenu([selectOption(/^No flags/)]),
  'menu-search': showMenu([tapButtons('Search dishes'), fillField('Search dishes', 'beef')]),
  'menu-search-empty': showMenu([tapButtons('Search dishes'), fillField('Search dishes', 'pizza')]),
  'menu-full-screen-photo': showMenu([tapButtons('Show the photo full screen')]),
  'menu-dish-sheet': showMenu([openDish], { capturesEnd: true }),
  'menu-dish-question': showMenu([
    openDish,
    tapButtons('Does this have peanut?'),
    selectOption('有'),
  ]),
  'menu-actions-sheet': showMenu([tapButtons('Scan options')]),
  'menu-rescan-sheet': showMenu([tapButtons('Scan options', /^Scan again as/)]),

  'order-review': showScan({ fixture: 'menu', order: ORDER }, [openOrder], { capturesEnd: true }),
  'order-long-text': showScan({ fixture: 'menu', order: LONG_ORDER }, [openOrder], LONG_OPTIONS),
  'order-empty': showScan({ fixture: 'menu', order: { 'dish-1:0': 1 } }, [
    openOrder,
    tapButtons(/^Remove one/),
  ]),

  'staff-view': showScan({ fixture: 'menu', order: ORDER }, [openStaffView], { capturesEnd: true }),
  'staff-long-text': showScan(
    { fixture: 'menu', order: LONG_ORDER },
    [openStaffView],
    LONG_OPTIONS,
  ),
  'staff-answer': showScan({ fixture: 'menu', order: ORDER }, [
    openStaffView,
    (app) => app.getControl('English', 'switch').click(),
    selectOption('做不了'),
  ]),

  'result-sign': showResult('sign'),
  'result-notice': showResult('notice'),
  'result-ingredients': showResult('ingredients'),
  'result-app': showResult('app'),
  'result-long-screenshot': showResult('longScreenshot'),
  'result-landmark': showResult('landmark'),
  'result-payment-failed': showResult('paymentFailed'),
  'result-payment-succeeded': showResult('paymentSucceeded'),
  'result-payment-pending': showResult('paymentPending'),
  'result-long-text': showScan({ fixture: 'notice', result: { title: LONG_TITLE } }),
  'result-unclear': showScan({ fixture: 'unclear', result: { confidence: 0.4 } }),
  'result-label-sheet': showScan({ fixture: 'app' }, [tapButtons(/收货地址/)]),
  'result-label-warning': showScan({ fixture: 'app' }, [tapButtons(/自动续费/)]),
  'result-unreadable': {
    state: { scans: [{ fixture: 'sign' }], rawItems: { [`scanResult:${createUuid(0)}`]: '{' } },
    steps: [openLatestScan()],
    text: "This result can't be opened",
  },
};
