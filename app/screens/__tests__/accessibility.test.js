import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildMenuResult, buildScanResult, buildTranslation } from '../../../test/builders';
import { openTab, pressButton, renderApp, seedScan } from '../../../test/renderApp';
import { addUtterance } from '../../stores/conversationStore';
import { changeQuantity } from '../../stores/orderStore';
import { updatePreferences } from '../../stores/preferencesStore';
import { updateSettings } from '../../stores/settingsStore';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

// Each screen's tab, and the buttons that lead from there to the screen.
const ROUTES = [
  ['Home', 'Home', []],
  ['Camera', 'Home', ['Scan']],
  ['Paywall', 'Home', [/Text 20\/20/]],
  ['Emergency', 'Home', ['Emergency']],
  ['My allergy card', 'Home', [/My allergy card/]],
  ['Settings', 'Home', ['Settings']],
  ['Preferences', 'Home', ['Settings', /^Preferences/]],
  ['Sign in', 'Home', ['Settings', /^Sign in/]],
  ['Speak', 'Speak', []],
  ['Face-to-face', 'Speak', ['Face-to-face mode']],
  ['Cards', 'Cards', []],
  ['the card editor', 'Cards', ['New card']],
  ['Saved', 'Saved', []],
  ['a sign result', 'Saved', [/Station exit/]],
  ['a menu result', 'Saved', [/Dinner menu/]],
  ['the dish sheet', 'Saved', [/Dinner menu/, /^Kung Pao Chicken/]],
  ['Order Review', 'Saved', [/Dinner menu/, 'Order · 1']],
  ['Staff View', 'Saved', [/Dinner menu/, 'Order · 1', 'Show staff']],
];

const isPressable = ({ type, props }) =>
  ['View', 'Text'].includes(type) && props.onResponderRelease !== undefined;

function describeControl(control) {
  const { props } = control;
  const [firstText] = within(control).queryAllByText(/\S/);
  const { height, minHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    role: props.accessible ? (props.role ?? props.accessibilityRole) : undefined,
    name: props['aria-label'] ?? props.accessibilityLabel ?? firstText?.props.children,
    height: height ?? minHeight ?? 0,
  };
}

// A tab has no height of its own: it fills the tab bar.
const isTab = ({ role, name }) => role === 'tab' || /, tab, \d of \d$/.test(name);

function expectAccessibleControls() {
  const controls = screen.UNSAFE_root.findAll(isPressable)
    .filter((control) => !isHiddenFromAccessibility(control))
    .map(describeControl);
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  expect(controls.filter((control) => !isTab(control) && control.height < MIN_TOUCH_SIZE)).toEqual(
    [],
  );
}

test.each(ROUTES)(
  'every control of %s has a role, a name and a 44 px height',
  async (_, tab, buttonNames) => {
    updatePreferences({ allergens: ['peanut'] });
    addUtterance(buildTranslation('toZh'), { direction: 'toZh', mode: 'text' });
    changeQuantity(await seedScan(buildMenuResult()), 'dish-1:0', 1);
    await seedScan(buildScanResult());
    await renderApp();

    await openTab(tab);
    for (const name of buttonNames) await pressButton(name);

    expectAccessibleControls();
  },
);

test('every control of onboarding has a role, a name and a 44 px height', async () => {
  updateSettings({ hasOnboarded: false });
  await renderApp();

  await pressButton('Skip');

  expectAccessibleControls();
});
